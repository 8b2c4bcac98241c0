import { distinct, groupBy } from '@branchline/domain/core/collections';
import { addDays } from '@branchline/domain/core/time';
import type { StoredTask } from '@branchline/domain/tasks/records';
import { managerIdsOf } from '#server/features/alerts/recipients';
import { isAnyOf } from '#server/platform/database/bulk';
import type { OrgWork } from '#server/platform/work';

/** Who hears of each task, by task id: its assignee, or else the branch's manager and whoever is on shift now. */
export async function taskRecipients(
  work: OrgWork,
  tasks: readonly Pick<StoredTask, 'id' | 'branchId' | 'assigneeId'>[],
): Promise<Map<string, string[]>> {
  const branchIds = distinct(tasks.flatMap((task) => (task.assigneeId ? [] : task.branchId)));
  const atBranch = branchIds.length > 0 ? await peopleAt(work, branchIds) : undefined;
  return new Map(
    tasks.map((task) => [task.id, task.assigneeId ? [task.assigneeId] : (atBranch?.(task.branchId) ?? [])]),
  );
}

async function peopleAt(work: OrgWork, branchIds: string[]): Promise<(branchId: string) => string[]> {
  const managers = await managerIdsOf(work, branchIds);
  const shifts = await work.db
    .selectFrom('shifts')
    .innerJoin('users', 'users.id', 'shifts.userId')
    .select(['shifts.branchId', 'shifts.userId'])
    .where('shifts.orgId', '=', work.orgId)
    .where(isAnyOf('shifts.branchId', branchIds))
    // A shift that is running began within these dates in every time zone. The range lets the index do the work.
    .where('shifts.date', '>=', addDays(work.now.slice(0, 10), -2))
    .where('shifts.date', '<=', addDays(work.now.slice(0, 10), 1))
    .where('shifts.start', '<=', work.now)
    .where('shifts.end', '>', work.now)
    .where('users.active', '=', true)
    .execute();
  const onShift = groupBy(shifts, (shift) => shift.branchId);
  return (id) => distinct([managers.get(id) ?? [], (onShift.get(id) ?? []).map((shift) => shift.userId)].flat());
}
