import { distinct, groupBy, indexById } from '@branchline/domain/core/collections';
import { countOf } from '@branchline/domain/core/text';
import type { StoredTask } from '@branchline/domain/tasks/records';
import { notify, type Alert } from '#server/features/alerts/notify';
import { taskRecipients } from '#server/features/tasks/recipients';
import { isAnyOf } from '#server/platform/database/bulk';
import type { OrgWork } from '#server/platform/work';

export type ToldTask = Pick<StoredTask, 'id' | 'branchId' | 'assignmentId' | 'assigneeId' | 'title' | 'dueAt'>;
type BranchNames = ReadonlyMap<string, { name: string }>;

export interface News<Task> {
  /** Goes before the task's title: "New task". */
  heading: string;
  /** A sentence without its full stop. */
  detail: (task: Task) => string;
  /** Whoever caused it, and so need not hear of it. */
  from?: string;
  onceKey?: (task: Task) => string;
  /** Saves a query when the caller has them. */
  branches?: BranchNames;
}

export interface Telling<Task> {
  userId: string;
  task: Task;
}

async function branchNamesOf({ db }: OrgWork, tasks: readonly ToldTask[]): Promise<BranchNames> {
  const ids = distinct(tasks.map((task) => task.branchId));
  return indexById(await db.selectFrom('branches').select(['id', 'name']).where(isAnyOf('id', ids)).execute());
}

/** Staff have no tracking screen, so an alert about several tasks opens their task list. */
async function staffAmong({ db }: OrgWork, userIds: string[]): Promise<Set<string>> {
  if (userIds.length === 0) return new Set();
  const staff = await db
    .selectFrom('users')
    .select('id')
    .where(isAnyOf('id', userIds))
    .where('role', '=', 'staff')
    .execute();
  return new Set(staff.map((person) => person.id));
}

/** One alert for each person and assignment, however many of its branches they answer for. */
export async function tellPeople<Task extends ToldTask>(
  work: OrgWork,
  tellings: readonly Telling<Task>[],
  news: News<Task>,
  /** What stands for the assignment of a task that has none. By default such tasks share one alert. */
  looseKey: (task: Task) => string = () => '',
): Promise<void> {
  const heard = tellings.filter(({ userId }) => userId !== news.from);
  if (heard.length === 0) return;
  const groups = [...groupBy(heard, ({ userId, task }) => userId + (task.assignmentId ?? looseKey(task))).values()];
  const firsts = groups.flatMap((group) =>
    group[0] ? { userId: group[0].userId, task: group[0].task, count: group.length } : [],
  );
  const branches =
    news.branches ??
    (await branchNamesOf(
      work,
      firsts.map(({ task }) => task),
    ));
  const staff = await staffAmong(
    work,
    firsts.flatMap(({ userId, count }) => (count > 1 ? userId : [])),
  );

  const alerts = firsts.map(({ userId, task, count }): Alert => {
    const branch = branches.get(task.branchId)?.name;
    const alert = (subject: string, body: string, targetType: Alert['targetType'], targetId = ''): Alert => ({
      userId,
      title: `${news.heading}: ${subject}`,
      body,
      targetType,
      targetId,
      onceKey: news.onceKey?.(task),
    });
    if (count === 1) return alert(task.title, `${branch} · ${news.detail(task)}`, 'task', task.id);
    if (!task.assignmentId) {
      return alert(countOf(count, 'task'), `“${task.title}” at ${branch}, and ${countOf(count - 1, 'other')}`, 'tasks');
    }
    const body = `${countOf(count, 'branch', 'branches')} · ${news.detail(task)}`;
    return staff.has(userId)
      ? alert(task.title, body, 'tasks')
      : alert(task.title, body, 'assignment', task.assignmentId);
  });
  await notify(work, alerts);
}

/** Tells whoever answers for each task: its assignee, or else the manager and those on shift. */
export async function tellBranches<Task extends ToldTask>(
  work: OrgWork,
  tasks: readonly Task[],
  news: News<Task>,
  looseKey?: (task: Task) => string,
): Promise<{ unheard: Task[] }> {
  if (tasks.length === 0) return { unheard: [] };
  const recipients = await taskRecipients(work, tasks);
  const tellings = tasks.flatMap((task) => (recipients.get(task.id) ?? []).map((userId) => ({ userId, task })));
  await tellPeople(work, tellings, news, looseKey);
  return { unheard: tasks.filter((task) => !recipients.get(task.id)?.length) };
}
