import type { CalendarDate, Instant, TimeWindow } from '../core/time';

export const BRANCH_STATUSES = ['attention', 'open', 'closed'] as const;
export type BranchStatus = (typeof BRANCH_STATUSES)[number];

/** Seven lists of opening windows, Monday first. An empty list is a closed day. */
export type WeeklyHours = TimeWindow[][];
export const MOST_WINDOWS_A_DAY = 4;

/** Whole days, both ends included. */
export interface Closure {
  id: string;
  from: CalendarDate;
  to: CalendarDate;
  note: string;
}

export interface HandSetStatus {
  status: BranchStatus;
  note: string;
  by: string;
  at: Instant;
  /** When it stops applying; null lasts until someone changes it. */
  until: Instant | null;
}

export interface Branch {
  id: string;
  orgId: string;
  name: string;
  code: string | null;
  addressText: string;
  region: string | null;
  tags: string[];
  timeZone: string;
  managerId: string | null;
  /** Null means no opening hours: the branch is open unless closed otherwise. */
  hours: WeeklyHours | null;
  closures: Closure[];
  /** Open or closed, set by hand. */
  handSet: HandSetStatus | null;
  /** Attention set by hand, which lies on top of open or closed. */
  handSetAttention: HandSetStatus | null;
  status: BranchStatus;
  statusUpdatedAt: Instant;
  archived: boolean;
  createdAt: Instant;
}

export const BRANCH_ENTRY_FIELDS = [
  'id',
  'name',
  'code',
  'region',
  'tags',
  'timeZone',
  'managerId',
  'archived',
] as const;
/** Enough of a branch to show its name, tell its time, or target it. */
export type BranchEntry = Pick<Branch, (typeof BRANCH_ENTRY_FIELDS)[number]>;

export interface ImportProblem {
  /** As a spreadsheet numbers it. */
  row: number;
  message: string;
}

export interface ImportResult {
  created: number;
  /** Rows whose code is already known, including those that change nothing. */
  updated: number;
  unchanged: number;
  /** With any problem nothing is saved, and the counts are 0. */
  problems: ImportProblem[];
  /** Headings of columns that hold nothing that a branch has. */
  ignoredColumns: string[];
  /** Managers who have no account here. The link is given once they are invited, when there is no mail server. */
  invites: { email: string; url?: string }[];
  /** The first rows as they were understood, new and changed ones first. */
  sample: (Pick<Branch, 'name' | 'code' | 'addressText' | 'region' | 'timeZone' | 'hours' | 'archived'> & {
    outcome: 'new' | 'changed' | 'unchanged';
  })[];
}
