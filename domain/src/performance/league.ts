/** Below this, a median would give away a single branch's figure. */
export const FEWEST_FOR_MEDIAN = 5;

// Two routes to the same score may differ in the last bits.
const SAME = 1e-9;

/** The ranked values of many branches, for finding a place among them. */
export interface League {
  size: number;
  median: number | null;
  /** Equal values share a rank. */
  rankOf: (value: number | null) => number | null;
}

export function medianOf(values: ArrayLike<number>): number | null {
  const sorted = Float64Array.from(values).sort();
  const [low, high] = [sorted[(sorted.length - 1) >> 1], sorted[sorted.length >> 1]];
  return low === undefined || high === undefined ? null : (low + high) / 2;
}

export function leagueOf(values: readonly (number | null)[]): League {
  const sorted = Float64Array.from(values.filter((value) => value !== null)).sort();
  return {
    size: sorted.length,
    median: sorted.length < FEWEST_FOR_MEDIAN ? null : medianOf(sorted),
    rankOf: (value) => (value === null ? null : 1 + sorted.length - firstAbove(sorted, value + SAME)),
  };
}

function firstAbove(sorted: ArrayLike<number>, value: number): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sorted[middle] ?? Infinity) > value) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The `count` items nearest to a level, from a list sorted by that level. */
export function nearestTo<Item>(
  sorted: readonly Item[],
  levelOf: (item: Item) => number,
): (level: number, count: number) => Item[] {
  const levels = sorted.map(levelOf);
  return (level, count) => {
    const place = firstAbove(levels, level);
    return sorted
      .slice(Math.max(0, place - count), place + count)
      .sort((a, b) => Math.abs(levelOf(a) - level) - Math.abs(levelOf(b) - level))
      .slice(0, count);
  };
}
