import type { BranchTarget } from '../branches/target';
import type { Listing } from '../core/endpoint';
import type { CalendarDate, Instant, WallTime } from '../core/time';
import type { Measure } from '../performance/measure';
import type { Priority, StoredTask } from '../tasks/records';
import type { Recurrence } from '../tasks/recurrence';
import type { Stage, StageCounts } from './stages';

/** A deadline on each branch's own clock. */
export interface LocalDue {
  date: CalendarDate;
  time: WallTime;
}

/** A branch with a deadline of its own. */
export interface DueMove extends LocalDue {
  branchId: string;
}

export interface Assignment {
  id: string;
  title: string;
  description: string;
  steps: string[];
  priority: Priority;
  referenceKeys: string[];
  proofRequired: boolean;
  approvalRequired: boolean;
  target: BranchTarget;
  /** With neither this nor `toManager`, the work is for anyone at the branch. */
  assigneeId: string | null;
  toManager: boolean;
  /** For a repeat, the day it starts and the time on each of its days. */
  due: LocalDue;
  moves: DueMove[];
  repeat: Omit<Recurrence, 'from'> | null;
  paused: boolean;
  measure: Measure | null;
  /** The zone of most of its branches. It decides which day of a repeat is the current one. */
  timeZone: string;
  sendAt: Instant | null;
  /** Null while it waits for `sendAt`. */
  sentAt: Instant | null;
  remindedAt: Instant | null;
  cancelledAt: Instant | null;
  createdBy: string;
  createdAt: Instant;
}

export interface CountedAssignment extends Assignment {
  /** Of the reader's branches; for a repeat, on its current day. */
  counts: StageCounts;
}

/** Without the lists that grow with the number of branches. */
export type AssignmentEntry = Omit<CountedAssignment, 'target' | 'moves'>;

export const TRACKED_FIELDS = [
  'id',
  'branchId',
  'title',
  'assigneeId',
  'dueAt',
  'doneAt',
  'doneBy',
  'proofKeys',
  'blockedReason',
  'redoOfId',
] as const;
export type TrackedTask = Pick<StoredTask, (typeof TRACKED_FIELDS)[number]> & { stage: Stage };

/** Branches that are stuck for the same reason. */
export interface Blocker {
  reason: string;
  taskIds: string[];
}

/** The items follow the filters; the rest covers all the reader's branches. */
export interface Tracking extends Listing<TrackedTask> {
  /** Which day of a repeat this is, and its neighbours. All null for a single assignment. */
  round: Record<'date' | 'previous' | 'next', CalendarDate | null>;
  counts: StageCounts;
  /** Furthest behind first. Branches with no region are under an empty name. */
  regions: { region: string; counts: StageCounts }[];
  blockers: Blocker[];
  awaitingApprovalIds: string[];
}
