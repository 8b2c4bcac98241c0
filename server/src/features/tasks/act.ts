import { winningFields } from '@branchline/domain/core/merge';
import { invalidField, notAllowed, notFound } from '@branchline/domain/core/refusal';
import { seesBranch } from '@branchline/domain/accounts/roles';
import { deviceTime, type Instant } from '@branchline/domain/core/time';
import type { TaskAction } from '@branchline/domain/tasks/actions';
import type { NewTask, TaskEdit } from '@branchline/domain/tasks/api';
import { draftTask, editTask, mayApply } from '@branchline/domain/tasks/editing';
import type { PlanTask, StoredTask } from '@branchline/domain/tasks/records';
import { withState } from '@branchline/domain/tasks/state';
import { branchStore } from '#server/features/branches/store';
import { attachMedia } from '#server/features/media/attach';
import type { MemberWork } from '#server/platform/http/route';
import { logTaskEvents } from './history';
import { taskStore } from './store';
import { announceTask, tellOfEvent } from './task-alerts';

/** Applies one action to a locked task: saves the outcome, writes its history and tells those it concerns. */
export async function act(
  work: MemberWork,
  before: StoredTask,
  at: Instant | undefined,
  action: TaskAction,
): Promise<PlanTask> {
  const stamp = { by: work.actor.id, at: deviceTime(at, work.now) };
  const { changes, events } = action(before, stamp);
  const { steps, ...plain } = changes;
  const changed = Object.keys(changes).length > 0;
  const task = changed
    ? await taskStore.update(work, before.id, { ...plain, steps: steps && JSON.stringify(steps) })
    : before;
  const logged = await logTaskEvents(
    work,
    events.map((event) => ({
      ...event,
      ...stamp,
      taskId: task.id,
      ...(event.kind === 'done' && { by: task.doneBy, at: task.doneAt ?? stamp.at }),
    })),
  );
  if (logged > 0) for (const event of events) await tellOfEvent(work, task, event);
  if (changed || logged > 0) work.changed(task.assignmentId ? ['tasks', 'assignments'] : ['tasks'], [task.branchId]);
  return withState(task, work.now);
}

async function requireColleague({ db, orgId }: MemberWork, userId: string, branchId: string): Promise<void> {
  const person = await db
    .selectFrom('users')
    .select(['role', 'branchIds', 'active'])
    .where('id', '=', userId)
    .where('orgId', '=', orgId)
    // Someone who is being deactivated must not be given work after theirs was released.
    .forShare()
    .executeTakeFirst();
  if (!person?.role) throw notFound('That person');
  if (!person.active || !seesBranch({ ...person, role: person.role }, branchId)) {
    throw invalidField('assigneeId', 'That person does not work at this branch');
  }
}

export async function addTask(work: MemberWork, input: NewTask): Promise<PlanTask> {
  const saved = await taskStore.createOnce(work, input.id, async (id) => {
    const branch = await branchStore.find(work, input.branchId);
    if (branch.archived) throw invalidField('branchId', 'That branch is archived');
    if (input.assigneeId) await requireColleague(work, input.assigneeId, branch.id);
    const draft = draftTask(id, input, branch.timeZone, { by: work.actor.id, at: deviceTime(input.at, work.now) });
    await attachMedia(work, draft.referenceKeys, { branchId: branch.id });
    const task = await taskStore.insert(work, { ...draft, steps: JSON.stringify(draft.steps) });
    await announceTask(work, task, branch.name);
    work.changed(['tasks'], [branch.id]);
    return task;
  });
  return withState(saved, work.now);
}

/** Records an edit's time on its fields, and returns those that no later edit has set. */
export async function winnersOf(
  work: MemberWork,
  id: string,
  { editedAt, state, ...fields }: TaskEdit,
): Promise<TaskEdit> {
  const row = await work.db.selectFrom('tasks').select('edited').where('id', '=', id).executeTakeFirstOrThrow();
  const { changes, edited } = winningFields(row.edited, fields, deviceTime(editedAt, work.now));
  await taskStore.update(work, id, { edited: JSON.stringify(edited) });
  return { ...changes, state };
}

export async function patchTask(work: MemberWork, id: string, edit: TaskEdit): Promise<PlanTask> {
  const task = await taskStore.lock(work, id);
  if (!mayApply(work.actor, task, edit)) throw notAllowed();
  if (edit.assigneeId) await requireColleague(work, edit.assigneeId, task.branchId);
  const { timeZone } = await branchStore.find(work, task.branchId);
  return act(work, task, edit.editedAt, editTask(await winnersOf(work, id, edit), timeZone));
}
