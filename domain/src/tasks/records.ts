import type { CalendarDate, Instant } from '../core/time';

export const TASK_STATES = ['pending', 'in_progress', 'done', 'overdue'] as const;
export type TaskState = (typeof TASK_STATES)[number];
export const PRIORITIES = ['low', 'normal', 'high'] as const;
export type Priority = (typeof PRIORITIES)[number];

export interface TaskStep {
  id: string;
  text: string;
  done: boolean;
  doneBy: string | null;
  doneAt: Instant | null;
  /** The device time of the tick or untick that won. */
  editedAt?: Instant;
  withdrawn?: boolean;
  /** When an edit added or withdrew it, which a device that was offline cannot have known. */
  addedAt?: Instant;
  withdrawnAt?: Instant;
}

/** A task as stored. Its state depends on the time, so it is worked out on read. */
export interface StoredTask {
  id: string;
  branchId: string;
  /** The day of the plan that lists it. */
  date: CalendarDate;
  templateId: string | null;
  assignmentId: string | null;
  title: string;
  description: string;
  assigneeId: string | null;
  priority: Priority;
  startsAt: Instant | null;
  dueAt: Instant;
  steps: TaskStep[];
  referenceKeys: string[];
  proofRequired: boolean;
  /** Set when an edit asked for proof afterwards. Work that was finished before then needs none. */
  proofAskedAt?: Instant | null;
  proofKeys: string[];
  approvalRequired: boolean;
  approval: 'pending' | 'approved' | 'sent_back' | null;
  seenAt: Instant | null;
  startedAt: Instant | null;
  doneAt: Instant | null;
  doneBy: string | null;
  blockedReason: string | null;
  /** Also set when a template edit withdraws the task. Done beats cancelled and excused. */
  cancelledAt: Instant | null;
  excusedAt: Instant | null;
  /** On work that was sent back: its redo, which stands for both in counts and scores. */
  redoId: string | null;
  redoOfId: string | null;
  /** On a redo: an earlier attempt was late, so this one cannot be on time. */
  lateBefore: boolean;
  /** On a redo: the first attempt was created after its own due time, so scores leave this one out too. */
  unscored: boolean;
  /** The day it counts for in scores: its own date, or for a redo that of the first attempt. */
  countedOn: CalendarDate;
  createdBy: string | null;
  createdAt: Instant;
}

export interface PlanTask extends StoredTask {
  state: TaskState;
}

export type TaskEventKind =
  | 'seen'
  | 'claimed'
  | 'handed'
  | 'released'
  | 'ticked'
  | 'unticked'
  | 'proof_added'
  | 'proof_removed'
  | 'comment'
  | 'blocked'
  | 'unblocked'
  | 'done'
  | 'edited'
  | 'extended'
  | 'cancelled'
  | 'excused'
  | 'reminded'
  | 'approved'
  | 'sent_back'
  | 'escalated';

/** One line of a task's history. Comments are lines too. */
export interface TaskEvent {
  id: string;
  kind: TaskEventKind;
  /** Null when the server acted by itself. */
  by: string | null;
  at: Instant;
  /** A step's text, a comment, a reason, or for `handed` the id of the new assignee. */
  note: string;
}

export interface TaskWithHistory extends PlanTask {
  history: TaskEvent[];
}
