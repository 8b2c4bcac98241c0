import { distinct } from '@branchline/domain/core/collections';
import { formatMoment } from '@branchline/domain/core/format';
import { foldText } from '@branchline/domain/core/text';
import type { Outcome } from '@branchline/domain/tasks/actions';
import type { StoredTask } from '@branchline/domain/tasks/records';
import { sql } from 'kysely';
import { notify, type Alert } from '#server/features/alerts/notify';
import { managerIdsOf } from '#server/features/alerts/recipients';
import { branchStore } from '#server/features/branches/store';
import { isAnyOf } from '#server/platform/database/bulk';
import type { MemberWork } from '#server/platform/http/route';
import { taskRecipients } from './recipients';

const EXCERPT_LENGTH = 200;

const doersOf = async (work: MemberWork, task: StoredTask): Promise<string[]> =>
  (await taskRecipients(work, [task])).get(task.id) ?? [];

/** Tells those of the people who still see the branch, apart from whoever caused the news. */
async function tell(
  work: MemberWork,
  task: StoredTask,
  people: (string | null | undefined)[],
  heading: string,
  detail?: string,
  grouping?: Partial<Alert>,
): Promise<void> {
  const others = distinct(people.flatMap((id) => (id && id !== work.actor.id ? id : [])));
  if (others.length === 0) return;
  const hearers = await work.db
    .selectFrom('users')
    .select('id')
    .where(isAnyOf('id', others))
    .where(sql<boolean>`active and (role = 'hq_admin' or ${task.branchId} = any(branch_ids))`)
    .execute();
  const branch = await branchStore.find(work, task.branchId);
  const body = `${branch.name} · ${detail ?? `Due ${formatMoment(task.dueAt, branch.timeZone, work.now)}`}`;
  const alert = {
    title: `${heading}: ${task.title}`,
    body,
    targetType: 'task',
    targetId: task.id,
    ...grouping,
  } as const;
  await notify(
    work,
    hearers.map(({ id }) => ({ ...alert, userId: id })),
  );
}

export async function announceTask(work: MemberWork, task: StoredTask, branchName: string): Promise<void> {
  const doers = await doersOf(work, task);
  if (doers.length > 0) return tell(work, task, doers, 'New task');
  const body = `No manager and nobody on shift at ${branchName}. The task waits in the list there.`;
  await notify(work, [
    { userId: work.actor.id, title: `Nobody to notify: ${task.title}`, body, targetType: 'task', targetId: task.id },
  ]);
}

/** The same news from many branches of an assignment makes one alert an hour, which opens its tracking. */
const oncePerAssignment = ({ now }: MemberWork, { assignmentId }: StoredTask, news: string): Partial<Alert> =>
  assignmentId
    ? { targetType: 'assignment', targetId: assignmentId, onceKey: `${assignmentId}:${now.slice(0, 13)}:${news}` }
    : {};

async function conversationOf(work: MemberWork, task: StoredTask): Promise<(string | null)[]> {
  const earlier = await work.db
    .selectFrom('taskEvents')
    .select('by')
    .where('taskId', '=', task.id)
    .where('kind', '=', 'comment')
    .execute();
  return [task.createdBy, task.doneBy, ...(await doersOf(work, task)), ...earlier.map(({ by }) => by)];
}

/** Tells the people whom an event in a task's history concerns. */
export async function tellOfEvent(
  work: MemberWork,
  task: StoredTask,
  { kind, note = '' }: Outcome['events'][number],
): Promise<void> {
  const { name } = work.actor;
  if (kind === 'handed') await tell(work, task, [task.assigneeId], `From ${name}`);
  if (kind === 'comment') {
    await tell(work, task, await conversationOf(work, task), 'Comment', `${name}: ${note.slice(0, EXCERPT_LENGTH)}`);
  }
  if (kind === 'blocked') {
    const sender = task.createdBy ?? (await managerIdsOf(work, [task.branchId])).get(task.branchId);
    await tell(work, task, [sender], 'Blocked', note, oncePerAssignment(work, task, `blocked:${foldText(note)}`));
  }
  if (kind === 'done' && task.approval === 'pending') {
    const grouping = task.redoOfId ? {} : oncePerAssignment(work, task, 'approval');
    await tell(work, task, [task.createdBy], 'To approve', `Done by ${name}`, grouping);
  }
  if (kind === 'edited' && !task.doneAt) await tell(work, task, await doersOf(work, task), 'Changed');
  if (kind === 'cancelled') await tell(work, task, await doersOf(work, task), 'Cancelled', `By ${name}`);
}
