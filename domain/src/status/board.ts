import type { BranchStatus } from '../branches/records';
import { compareNames, foldText, searchFor } from '../core/text';
import { SIGNAL_KINDS, type BoardRow, type SignalKind } from './records';
import { percentAgainstUsual } from './usual';

type Order = (a: BoardRow, b: BoardRow) => number;

const STATUS_RANK: Record<BranchStatus, number> = { attention: 0, open: 1, closed: 2 };
const worstSignal = ({ signals }: BoardRow): number =>
  signals[0] ? SIGNAL_KINDS.indexOf(signals[0].kind) : SIGNAL_KINDS.length;
const byName: Order = (a, b) => compareNames(a.name, b.name) || (a.id < b.id ? -1 : 1);
/** Branches with no figure come last. */
const lowestFirst = (a: number | null, b: number | null): number =>
  a === null || b === null ? Number(a === null) - Number(b === null) : a - b;

export const worstFirst: Order = (a, b) =>
  STATUS_RANK[a.status] - STATUS_RANK[b.status] ||
  b.causes.length - a.causes.length ||
  worstSignal(a) - worstSignal(b) ||
  b.overdueTasks - a.overdueTasks ||
  b.openIssues - a.openIssues ||
  lowestFirst(a.planPercent, b.planPercent) ||
  byName(a, b);

export const visitorGap = (row: BoardRow): number | null => percentAgainstUsual(row.visitorsToday, row.visitorsUsual);

export const BOARD_ORDERS = {
  worst: worstFirst,
  name: byName,
  issues: (a, b) => b.openIssues - a.openIssues || byName(a, b),
  plan: (a, b) => lowestFirst(a.planPercent, b.planPercent) || byName(a, b),
  visitors: (a, b) =>
    lowestFirst(visitorGap(a), visitorGap(b)) || lowestFirst(a.visitorsToday, b.visitorsToday) || byName(a, b),
} satisfies Record<string, Order>;
export type BoardSort = keyof typeof BOARD_ORDERS;

// Folding thousands of names on every key would make typing lag.
const foldedTexts = new WeakMap<BoardRow, string>();

function searchText(row: BoardRow): string {
  let text = foldedTexts.get(row);
  if (text === undefined) {
    text = foldText([row.name, row.code, row.addressText, row.region, ...row.tags].join(' '));
    foldedTexts.set(row, text);
  }
  return text;
}

/** Matches name, code, address, region and tags, without regard to case or accents. */
export function searchBoard(rows: BoardRow[], query: string): BoardRow[] {
  const matches = searchFor(query);
  return query.trim() ? rows.filter((row) => matches(searchText(row))) : rows;
}

export interface BoardFilter {
  regions: string[];
  tags: string[];
  signals: SignalKind[];
}

/** A row must meet each kind of filter, through any one of its values. */
export const filterBoard = (rows: BoardRow[], { regions, tags, signals }: BoardFilter): BoardRow[] =>
  rows.filter(
    (row) =>
      (regions.length === 0 || regions.includes(row.region ?? '')) &&
      (tags.length === 0 || row.tags.some((tag) => tags.includes(tag))) &&
      (signals.length === 0 || row.signals.some((signal) => signals.includes(signal.kind))),
  );

export type StatusTotals = Record<BranchStatus, number>;

export function statusTotals(rows: readonly BoardRow[]): StatusTotals {
  const totals = { attention: 0, open: 0, closed: 0 };
  for (const row of rows) totals[row.status] += 1;
  return totals;
}
