import type { Audit } from '../audits/records';
import type { Branch, BranchStatus } from '../branches/records';
import type { CalendarDate, Instant } from '../core/time';
import type { Issue } from '../issues/records';

export const STATUS_NAMES: Record<BranchStatus, string> = { attention: 'Attention', open: 'Open', closed: 'Closed' };

/** One reason why a branch needs attention. */
export interface Cause {
  kind: 'issue' | 'audit' | 'hand';
  /** The issue or the audit. */
  id: string | null;
  /** The issue's title, the checklist's name, or the note. */
  title: string;
  since: Instant;
  by: string;
  audit?: { type: Audit['type']; score: number };
}

/** Worst first. */
export const SIGNAL_KINDS = ['nobody_in', 'overdue', 'no_device', 'counter_silent', 'no_manager'] as const;
export type SignalKind = (typeof SIGNAL_KINDS)[number];

export const SIGNAL_NAMES: Record<SignalKind, string> = {
  nobody_in: 'Nobody clocked in',
  overdue: 'Overdue tasks',
  no_device: 'No device synced',
  counter_silent: 'Counter silent',
  no_manager: 'No manager',
};

/** Something worth a look. It never changes the status. */
export interface Signal {
  kind: SignalKind;
  text: string;
}

export interface BoardRow extends Pick<
  Branch,
  'id' | 'name' | 'code' | 'addressText' | 'region' | 'tags' | 'timeZone' | 'status'
> {
  /** The causes in words, as of the moment of reading. */
  reasons: string[];
  causes: Cause[];
  signals: Signal[];
  underneath: 'open' | 'closed';
  /** The same in words: "Open until 21:00". */
  openingText: string;
  openIssues: number;
  planPercent: number | null;
  /** Of today's plan. */
  overdueTasks: number;
  visitorsToday: number | null;
  /** By this hour, on the last four of this weekday. */
  visitorsUsual: number | null;
}

/** Someone who is rostered today, or is clocked in. */
export interface Presence {
  userId: string;
  name: string;
  shift: { start: Instant; end: Instant; firstInAt: Instant | null; late: boolean } | null;
  inSince: Instant | null;
}

export interface BranchOverview {
  branch: Branch;
  row: BoardRow;
  today: CalendarDate;
  manager: { id: string; name: string } | null;
  /** The worst few of the open issues. */
  issues: Pick<Issue, 'id' | 'title' | 'severity' | 'state' | 'createdAt'>[];
  plan: { done: number; total: number };
  /** The latest few, newest first. */
  audits: { id: string; templateName: string; date: CalendarDate; score: number }[];
  traffic: { today: (number | null)[]; usual: (number | null)[] };
  people: Presence[];
  deviceSeenAt: Instant | null;
}

export interface TimelineEntry {
  id: string;
  at: Instant;
  /** A status that the branch took, or the kind of event. */
  kind: BranchStatus | 'setting' | 'issue' | 'audit';
  title: string;
  why: string;
  /** Null when the clock did it. */
  byName: string | null;
  /** The issue or the audit. */
  recordId: string | null;
}
