import { hasRole, LEADS, seesAllBranches, type Actor } from '../accounts/roles';
import { againstRule } from '../core/refusal';
import { localDate } from '../core/time';
import { finishTask, refuseReopening, type Outcome, type Stamp, type TaskAction } from './actions';
import type { NewTask, TaskEdit } from './api';
import type { StoredTask } from './records';
import { freshSteps, titleFor } from './state';

type Who = Pick<Actor, 'id' | 'role'>;

const isSenderOrHq = (actor: Who, task: StoredTask): boolean => seesAllBranches(actor) || task.createdBy === actor.id;

/** Staff pass on only what is theirs or nobody's. */
export const mayHandOver = (actor: Who, task: StoredTask): boolean =>
  hasRole(actor, LEADS) || task.assigneeId === null || task.assigneeId === actor.id;

/** A branch cannot reword or postpone an assignment that someone else sent it. */
export const mayReword = (actor: Who, task: StoredTask): boolean =>
  hasRole(actor, LEADS) && (task.assignmentId === null || isSenderOrHq(actor, task));

/** Scheduled tasks are withdrawn through their template. */
export const mayCancel = (actor: Who, task: StoredTask): boolean =>
  hasRole(actor, LEADS) && task.templateId === null && isSenderOrHq(actor, task);

/** Whether a person's look at a task counts as the branch having seen it. */
export const isDoer = (actor: Who, task: StoredTask): boolean =>
  task.assigneeId === actor.id ||
  (task.assigneeId === null && hasRole(actor, ['manager', 'staff']) && task.createdBy !== actor.id);

export function mayApply(actor: Who, task: StoredTask, edit: TaskEdit): boolean {
  const { editedAt, state, assigneeId, cancelled, ...wording } = edit;
  return (
    (assigneeId === undefined || assigneeId === task.assigneeId || mayHandOver(actor, task)) &&
    (cancelled === undefined || mayCancel(actor, task)) &&
    (Object.keys(wording).length === 0 || mayReword(actor, task))
  );
}

/** The record that a request makes: saved by the server, and shown by the app until then. */
export function draftTask(id: string, input: NewTask, timeZone: string, { by, at }: Stamp): StoredTask {
  const date = localDate(input.dueAt, timeZone);
  return {
    id,
    branchId: input.branchId,
    date,
    countedOn: date,
    templateId: null,
    assignmentId: null,
    title: titleFor(input),
    description: input.description ?? '',
    assigneeId: input.assigneeId ?? null,
    priority: input.priority ?? 'normal',
    startsAt: null,
    dueAt: input.dueAt,
    steps: freshSteps(id, input.steps ?? []),
    referenceKeys: input.referenceKeys ?? [],
    proofRequired: input.proofRequired ?? false,
    proofKeys: [],
    approvalRequired: input.approvalRequired ?? false,
    approval: null,
    seenAt: null,
    startedAt: null,
    doneAt: null,
    doneBy: null,
    blockedReason: null,
    cancelledAt: null,
    excusedAt: null,
    redoId: null,
    redoOfId: null,
    lateBefore: false,
    unscored: false,
    createdBy: by,
    createdAt: at,
  };
}

/** Applies the fields of a PATCH that won the merge. */
export const editTask =
  ({ editedAt, state, cancelled, ...fields }: TaskEdit, timeZone: string): TaskAction =>
  (task, stamp) => {
    if (task.doneAt && state && state !== 'done') return refuseReopening();
    const differing = Object.entries(fields).filter(
      ([field, value]) => value !== undefined && value !== task[field as keyof typeof fields],
    );
    const changes: Partial<StoredTask> = Object.fromEntries(differing);
    const events: Outcome['events'] = [];
    if (differing.some(([field]) => field !== 'assigneeId')) events.push({ kind: 'edited' });
    if (changes.assigneeId !== undefined) {
      events.push(changes.assigneeId ? { kind: 'handed', note: changes.assigneeId } : { kind: 'released' });
    }
    if (changes.dueAt && task.doneAt) throw againstRule('already_done', 'A finished task keeps its due time');
    // A scheduled task stays in the plan that made it.
    if (changes.dueAt && !task.templateId) {
      changes.date = localDate(changes.dueAt, timeZone);
      if (!task.redoOfId) changes.countedOn = changes.date;
    }
    if (cancelled !== undefined && cancelled !== (task.cancelledAt !== null) && !task.doneAt) {
      changes.cancelledAt = cancelled ? stamp.at : null;
      events.push({ kind: cancelled ? 'cancelled' : 'edited' });
    }
    if (state !== 'done') return { changes, events };
    const finished = finishTask(task, stamp);
    return { changes: { ...changes, ...finished.changes }, events: [...events, ...finished.events] };
  };
