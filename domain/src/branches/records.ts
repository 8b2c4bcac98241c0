import type { CalendarDate, Instant, TimeWindow } from '../core/time';

export const BRANCH_STATUSES = ['attention', 'open', 'closed'] as const;
export type BranchStatus = (typeof BRANCH_STATUSES)[number];

/** Seven lists of opening windows, Monday first. An empty list is a closed day. */
export type WeeklyHours = TimeWindow[][];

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
