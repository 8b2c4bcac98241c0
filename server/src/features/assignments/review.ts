import { seesBranch } from '@branchline/domain/accounts/roles';
import type { assignmentApi } from '@branchline/domain/assignments/api';
import { mayManage, redoOf } from '@branchline/domain/assignments/rules';
import { distinct } from '@branchline/domain/core/collections';
import type { BodyOf } from '@branchline/domain/core/endpoint';
import { againstRule, invalidField, notAllowed, notFound } from '@branchline/domain/core/refusal';
import { deviceTime } from '@branchline/domain/core/time';
import type { StoredTask } from '@branchline/domain/tasks/records';
import { branchStore } from '#server/features/branches/store';
import { logTaskEvents } from '#server/features/tasks/history';
import { issueTasks } from '#server/features/tasks/issue-tasks';
import { taskRecipients } from '#server/features/tasks/recipients';
import { taskStore } from '#server/features/tasks/store';
import { isAnyOf } from '#server/platform/database/bulk';
import type { MemberWork } from '#server/platform/http/route';
import { assigneesAt } from './dispatch';
import { tellPeople } from './tell';

/** Approves those of the tasks that await it. One that the actor may not review refuses them all. */
export async function approveTasks(
  work: MemberWork,
  { taskIds, at }: BodyOf<typeof assignmentApi.approve>,
): Promise<number> {
  const { db, actor } = work;
  const tasks = await db
    .selectFrom('tasks')
    .select(['id', 'branchId', 'assignmentId', 'assigneeId', 'title', 'dueAt', 'approval', 'doneBy', 'createdBy'])
    .where(isAnyOf('id', taskIds))
    .where('orgId', '=', work.orgId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (tasks.length < distinct(taskIds).length) throw notFound('That task');
  if (!tasks.every((task) => seesBranch(actor, task.branchId) && mayManage(actor, task))) throw notAllowed();

  const awaiting = tasks.filter((task) => task.approval === 'pending');
  const ids = awaiting.map(({ id }) => id);
  await db.updateTable('tasks').set({ approval: 'approved' }).where(isAnyOf('id', ids)).execute();
  await logTaskEvents(
    work,
    ids.map((taskId) => ({ taskId, kind: 'approved', by: actor.id, at: deviceTime(at, work.now) })),
  );
  await tellPeople(
    work,
    awaiting.flatMap((task) => (task.doneBy ? { userId: task.doneBy, task } : [])),
    { heading: 'Approved', detail: () => `Approved by ${actor.name}`, from: actor.id },
  );
  work.changed(['assignments', 'tasks'], distinct(awaiting.map((task) => task.branchId)));
  return awaiting.length;
}

/** Done never moves back: the attempt stays as it is, and a linked redo takes its place in the counts. */
export async function sendBack(
  work: MemberWork,
  id: string,
  body: BodyOf<typeof assignmentApi.sendBack>,
): Promise<StoredTask> {
  const { actor } = work;
  const attempt = await taskStore.lock(work, id);
  if (!mayManage(actor, attempt)) throw notAllowed();
  if (attempt.redoId) return taskStore.find(work, attempt.redoId);
  if (attempt.templateId) throw againstRule('scheduled', 'Only assigned work can be sent back');
  if (!attempt.doneAt) throw againstRule('not_done', 'This task is not finished yet');

  const at = deviceTime(body.at, work.now);
  const branch = await branchStore.find(work, attempt.branchId);
  const assignees = await assigneesAt(work, attempt, [branch.id]);
  const redo = {
    ...redoOf(attempt, body, branch.timeZone),
    assigneeId: assignees.get(branch.id) ?? null,
    createdAt: at,
  };
  if (redo.dueAt <= at) throw invalidField('due', 'That time has already passed');
  await taskStore.update(work, id, { approval: 'sent_back', redoId: redo.id });
  await issueTasks(work, [redo]);
  await logTaskEvents(
    work,
    [id, redo.id].map((taskId) => ({ taskId, kind: 'sent_back', by: actor.id, at, note: body.note })),
  );

  const doers = await assigneesAt(work, { assigneeId: attempt.doneBy }, [branch.id]);
  const userIds = distinct([...((await taskRecipients(work, [redo])).get(redo.id) ?? []), ...doers.values()]);
  await tellPeople(
    work,
    userIds.map((userId) => ({ userId, task: redo })),
    { heading: 'Sent back', detail: () => body.note, from: actor.id },
  );
  work.changed(['assignments', 'tasks'], [branch.id]);
  return taskStore.find(work, redo.id);
}
