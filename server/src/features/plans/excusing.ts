import { distinct, indexById } from '@branchline/domain/core/collections';
import { addDays, localDate, type CalendarDate, type Instant } from '@branchline/domain/core/time';
import type { PlanBranch } from '@branchline/domain/plans/records';
import { fallsInClosure, isShutAllDay } from '@branchline/domain/plans/rules';
import type { StoredTask } from '@branchline/domain/tasks/records';
import { sql } from 'kysely';
import { updateTasks } from '#server/features/tasks/store';
import type { OrgWork } from '#server/platform/work';

/** The first day whose tasks a closure can reach. A task can fall due on the day after its own. */
function firstDayAffected({ closures, handSet, timeZone }: PlanBranch, now: Instant): CalendarDate {
  const since = localDate(handSet?.status === 'closed' ? handSet.at : now, timeZone);
  return addDays(
    closures.reduce((first, { from }) => (from < first ? from : first), since),
    -1,
  );
}

/** Excuses unstarted scheduled tasks that fall due while a branch is closed. Reopening restores those not yet due. */
export async function excuseClosedTime(work: OrgWork, branches: readonly PlanBranch[]): Promise<void> {
  const days = branches.map((branch) => firstDayAffected(branch, work.now));
  const { rows } = await sql<Pick<StoredTask, 'id' | 'branchId' | 'date' | 'dueAt' | 'startedAt' | 'excusedAt'>>`
    select tasks.id, branch_id, date, due_at, started_at, excused_at
    from unnest(${branches.map(({ id }) => id)}::uuid[], ${days}::date[]) as since (id, day)
    join tasks on branch_id = since.id and date >= since.day
    where template_id is not null and done_at is null and cancelled_at is null`.execute(work.db);
  const byId = indexById(branches);
  const flipped = rows.filter(({ branchId, date, dueAt, startedAt, excusedAt }) => {
    const branch = byId.get(branchId) as PlanBranch;
    const ahead = dueAt > work.now;
    const closed = fallsInClosure(branch, dueAt) || (ahead && isShutAllDay(branch, date));
    return excusedAt ? !closed && ahead : closed && !startedAt;
  });
  if (flipped.length === 0) return;
  await updateTasks(
    work,
    flipped.map(({ id, excusedAt }) => ({ id, excusedAt: excusedAt ? null : work.now })),
  );
  work.changed(['tasks'], distinct(flipped.map((task) => task.branchId)));
}
