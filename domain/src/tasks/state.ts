import { LIMITS } from '../core/limits';
import { derivedId } from '../core/ids';
import type { Instant } from '../core/time';
import type { PlanTask, StoredTask, TaskState, TaskStep } from './records';

/** Done beats overdue, and overdue beats in progress. */
export function taskState(task: Pick<StoredTask, 'doneAt' | 'dueAt' | 'startedAt'>, now: Instant): TaskState {
  if (task.doneAt) return 'done';
  if (now > task.dueAt) return 'overdue';
  return task.startedAt ? 'in_progress' : 'pending';
}

export const withState = <Task extends StoredTask>(task: Task, now: Instant): Task & Pick<PlanTask, 'state'> => ({
  ...task,
  state: taskState(task, now),
});

export const isOnTime = (task: Pick<StoredTask, 'doneAt' | 'dueAt' | 'lateBefore'>): boolean =>
  task.doneAt !== null && task.doneAt <= task.dueAt && !task.lateBefore;

/** Whether a task takes part in plan % and scores. The tasks table mirrors this in its `counted` column. */
export const isCounted = (task: Pick<StoredTask, 'doneAt' | 'cancelledAt' | 'excusedAt' | 'redoId'>): boolean =>
  task.redoId === null && (task.doneAt !== null || (task.cancelledAt === null && task.excusedAt === null));

/** Null for a day with no tasks. Only a finished plan reads 100. */
export const planPercent = (done: number, total: number): number | null =>
  total === 0 ? null : Math.min(Math.round((100 * done) / total), done === total ? 100 : 99);

/** Step ids derive from the task's, so a task made offline can be ticked offline. */
export const freshSteps = (taskId: string, texts: readonly string[], firstPosition = 0): TaskStep[] =>
  texts.map((text, index) => ({
    id: derivedId(taskId, firstPosition + index),
    text,
    done: false,
    doneBy: null,
    doneAt: null,
  }));

/** A step whose text is kept keeps its id and its tick. The others are withdrawn: a phone may hold ticks for them. */
export function revisedSteps(
  { id, steps }: Pick<StoredTask, 'id' | 'steps'>,
  texts: readonly string[],
  at?: Instant,
): TaskStep[] {
  const unmatched = [...steps];
  let position = steps.length;
  const current = texts.flatMap((text) => {
    const index = unmatched.findIndex((step) => step.text === text);
    if (index < 0) return freshSteps(id, [text], position++).map((step) => ({ ...step, addedAt: at }));
    return unmatched.splice(index, 1).map(({ withdrawn, withdrawnAt, ...step }) => step);
  });
  return [...current, ...unmatched.map((step) => ({ withdrawnAt: at, ...step, withdrawn: true }))];
}

export const liveSteps = ({ steps }: Pick<StoredTask, 'steps'>): TaskStep[] => steps.filter((step) => !step.withdrawn);

/** Still to be done: not finished, cancelled or excused. */
export const isOpen = (task: Pick<StoredTask, 'doneAt' | 'cancelledAt' | 'excusedAt' | 'redoId'>): boolean =>
  task.doneAt === null && isCounted(task);

/** The steps that a task had at a time. */
export const stepsAt = ({ steps }: Pick<StoredTask, 'steps'>, at: Instant): TaskStep[] =>
  steps.filter(({ addedAt = '', withdrawn, withdrawnAt = '' }) => addedAt <= at && (!withdrawn || withdrawnAt > at));

/** Whether missing proof stands in the way of finishing, now or at a device's earlier time. */
export const lacksProof = (
  task: Pick<StoredTask, 'proofRequired' | 'proofKeys' | 'proofAskedAt'>,
  at?: Instant,
): boolean => task.proofRequired && task.proofKeys.length === 0 && !(at && task.proofAskedAt && at < task.proofAskedAt);

export const titleFor = (input: { title?: string; description?: string; steps?: string[] }): string =>
  input.title || input.description?.split('\n')[0]?.trim().slice(0, LIMITS.titleLength) || input.steps?.[0] || 'Task';
