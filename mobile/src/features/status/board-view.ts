import type { BranchStatus } from '@branchline/domain/branches/records';
import { groupBy, indexById } from '@branchline/domain/core/collections';
import { compareNames } from '@branchline/domain/core/text';
import { BOARD_ORDERS, statusTotals } from '@branchline/domain/status/board';
import type { BoardFilter, BoardSort, StatusTotals } from '@branchline/domain/status/board';
import type { BoardRow } from '@branchline/domain/status/records';

export interface BoardView extends BoardFilter {
  status: BranchStatus | null;
  sort: BoardSort;
  reversed: boolean;
  grouped: boolean;
}

export const NO_FILTERS = { status: null, regions: [], tags: [], signals: [] } satisfies Partial<BoardView>;
export const FIRST_VIEW: BoardView = { ...NO_FILTERS, sort: 'worst', reversed: false, grouped: false };

export const SORT_NAMES: Record<BoardSort, string> = {
  worst: 'Worst first',
  name: 'Name',
  issues: 'Most issues',
  plan: 'Lowest plan',
  visitors: 'Quietest against usual',
};

export interface BoardHeading {
  id: string;
  title: string;
  totals?: StatusTotals;
}
export type BoardItem = BoardRow | BoardHeading;

export const isRow = (item: BoardItem): item is BoardRow => 'status' in item;

export function sortRows(rows: BoardRow[], sort: BoardSort, reversed: boolean): BoardRow[] {
  const sorted = [...rows].sort(BOARD_ORDERS[sort]);
  return reversed ? sorted.reverse() : sorted;
}

/** Sorted rows under their headings: the pinned ones, then the rest or each region with its subtotals. */
export function arrangeRows(rows: BoardRow[], pinnedIds: string[], grouped: boolean): BoardItem[] {
  const pins = new Set(pinnedIds);
  const pinned = rows.filter((row) => pins.has(row.id));
  const top = pinned.length > 0 ? [{ id: 'pinned', title: 'Pinned' }, ...pinned] : [];
  const unpinned = (some: BoardRow[]): BoardRow[] => some.filter((row) => !pins.has(row.id));
  if (!grouped) {
    const hasBoth = pinned.length > 0 && pinned.length < rows.length;
    return [...top, ...(hasBoth ? [{ id: 'others', title: 'Other branches' }] : []), ...unpinned(rows)];
  }
  const regions = [...groupBy(rows, (row) => row.region ?? '')].sort(
    ([a], [b]) => Number(!a) - Number(!b) || compareNames(a, b),
  );
  return [
    ...top,
    ...regions.flatMap(([region, own]) => [
      { id: `region ${region}`, title: region || 'No region', totals: statusTotals(own) },
      ...unpinned(own),
    ]),
  ];
}

/** The places of an earlier arrangement, holding the latest figures. */
export function inHeldOrder(held: BoardItem[], fresh: BoardItem[], allRows: BoardRow[]): BoardItem[] {
  const latest = indexById([...allRows, ...fresh]);
  return held.flatMap((item) => latest.get(item.id) ?? (isRow(item) ? [] : item));
}
