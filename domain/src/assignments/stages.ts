import { groupBy } from '../core/collections';
import { foldText } from '../core/text';
import type { Instant } from '../core/time';
import type { StoredTask } from '../tasks/records';
import { isOnTime } from '../tasks/state';

/** In the order in which they need the sender. */
export const STAGES = [
  'blocked',
  'overdue',
  'awaitingApproval',
  'notSeen',
  'seen',
  'inProgress',
  'doneLate',
  'doneOnTime',
  'excused',
  'cancelled',
] as const;
export type Stage = (typeof STAGES)[number];

export const STAGE_NAMES: Record<Stage, string> = {
  blocked: 'Blocked',
  overdue: 'Overdue',
  awaitingApproval: 'Awaiting approval',
  notSeen: 'Not seen',
  seen: 'Seen',
  inProgress: 'In progress',
  doneLate: 'Done late',
  doneOnTime: 'Done on time',
  excused: 'Excused',
  cancelled: 'Cancelled',
};

/** The stages add up to `total`. `done` includes work that awaits approval. */
export type StageCounts = Record<Stage | 'total' | 'done', number>;

type Progress = 'approval' | 'doneAt' | 'dueAt' | 'lateBefore' | 'startedAt' | 'seenAt';

/** The first stage that fits. The server's `stageSql` mirrors this. */
export function stageOf(
  task: Pick<StoredTask, Progress | 'cancelledAt' | 'excusedAt' | 'blockedReason'>,
  now: Instant,
): Stage {
  if (task.doneAt && task.approval === 'pending') return 'awaitingApproval';
  if (task.doneAt) return isOnTime(task) ? 'doneOnTime' : 'doneLate';
  if (task.cancelledAt) return 'cancelled';
  if (task.excusedAt) return 'excused';
  if (task.blockedReason !== null) return 'blocked';
  if (now > task.dueAt) return 'overdue';
  if (task.startedAt) return 'inProgress';
  return task.seenAt ? 'seen' : 'notSeen';
}

export function countStages(rows: readonly { stage: Stage; count?: number }[]): StageCounts {
  const counts = Object.fromEntries(['total', 'done', ...STAGES].map((key) => [key, 0])) as StageCounts;
  for (const { stage, count = 1 } of rows) {
    counts[stage] += count;
    counts.total += count;
  }
  return { ...counts, done: counts.awaitingApproval + counts.doneOnTime + counts.doneLate };
}

/** How many branches are expected to finish. */
export const expectedOf = (counts: StageCounts): number => counts.total - counts.cancelled - counts.excused;

export const unfinishedOf = (counts: StageCounts): number => expectedOf(counts) - counts.done;

/** Those worth a reminder: overdue or not started. Blocked branches wait for the sender. */
export const BEHIND = ['overdue', 'notSeen', 'seen'] as const satisfies Stage[];

/** Replies that differ only in case, accents, spacing or punctuation are one reason. The commonest comes first. */
export function groupByReason<Task extends { blockedReason: string | null }>(tasks: readonly Task[]): Task[][] {
  const keyOf = ({ blockedReason }: Task): string =>
    foldText(blockedReason ?? '')
      .replace(/[\s.,;:!?'’"“”()-]+/g, ' ')
      .trim();
  return [...groupBy(tasks, keyOf).values()].sort((a, b) => b.length - a.length);
}
