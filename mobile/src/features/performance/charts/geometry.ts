export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface Scale {
  x: (index: number) => number;
  y: (value: number) => number;
  ticks: number[];
}

/** Fits values from 0 to 100 on round ticks. It spans at least 20 points, so that a wobble does not look like a fall. */
export function scaleFor(values: readonly (number | null)[], plot: Plot, count: number): Scale {
  const known = values.filter((value) => value !== null);
  const high = Math.max(20, Math.ceil(Math.max(0, ...known) / 10) * 10);
  const low = Math.min(high - 20, Math.floor(Math.min(100, ...known) / 10) * 10);
  return {
    x: (index) => plot.left + (plot.right - plot.left) * (count > 1 ? index / (count - 1) : 0.5),
    y: (value) => plot.bottom - ((plot.bottom - plot.top) * (value - low)) / (high - low),
    ticks: [low, (low + high) / 2, high],
  };
}

/** A line that breaks where data is missing. With round caps, a lone value shows as a dot. */
export const linePath = (values: readonly (number | null)[], { x, y }: Scale): string =>
  values
    .map((value, index) => {
      if (value === null) return '';
      const point = `${x(index).toFixed(1)} ${y(value).toFixed(1)}`;
      return values[index - 1] == null ? `M${point}h0.01` : `L${point}`;
    })
    .join('');
