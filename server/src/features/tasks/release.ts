import { distinct, groupBy } from '@branchline/domain/core/collections';
import { countOf } from '@branchline/domain/core/text';
import { notify } from '#server/features/alerts/notify';
import { managerIdsOf } from '#server/features/alerts/recipients';
import { isAnyOf } from '#server/platform/database/bulk';
import type { Announcements } from '#server/platform/events';
import type { OrgWork } from '#server/platform/work';
import { logTaskEvents } from './history';

/** Someone's unfinished tasks go back to everyone at the branch, and its manager is told. */
export async function releaseTasks(work: OrgWork, { userId, branchIds }: Announcements['personLeft']): Promise<void> {
  const released = await work.db
    .updateTable('tasks')
    .set({ assigneeId: null })
    .where('assigneeId', '=', userId)
    .where('doneAt', 'is', null)
    .where('counted', '=', true)
    .$if(branchIds !== null, (update) => update.where(isAnyOf('branchId', branchIds ?? [])))
    .returning(['id', 'branchId', 'templateId', 'dueAt'])
    .execute();
  if (released.length === 0) return;
  const { name } = await work.db.selectFrom('users').select('name').where('id', '=', userId).executeTakeFirstOrThrow();
  const note = `${name} no longer works here`;
  await logTaskEvents(
    work,
    released.map(({ id }) => ({ taskId: id, kind: 'released', by: null, at: work.now, note })),
  );

  const branches = distinct(released.map((task) => task.branchId));
  const managers = await managerIdsOf(work, branches);
  const current = released.filter((task) => !task.templateId || task.dueAt >= work.now);
  const alerts = [...groupBy(current, (task) => managers.get(task.branchId))].flatMap(([managerId, tasks]) =>
    managerId && managerId !== userId
      ? { userId: managerId, title: `${countOf(tasks.length, 'task')} to hand out`, body: `${note}.` }
      : [],
  );
  await notify(
    work,
    alerts.map((alert) => ({ ...alert, targetType: 'tasks', targetId: '' })),
  );
  work.changed(['tasks', 'assignments'], branches);
}
