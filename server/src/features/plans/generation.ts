import { branchesInTarget, type BranchTarget } from '@branchline/domain/branches/target';
import { distinct, groupBy } from '@branchline/domain/core/collections';
import { localDate, type CalendarDate, type Instant } from '@branchline/domain/core/time';
import { PLAN_BRANCH_FIELDS, type PlanBranch, type ScheduleTemplate } from '@branchline/domain/plans/records';
import { isShutAllDay, scheduledTasks, targetOf } from '@branchline/domain/plans/rules';
import { runsOn, type Recurrence } from '@branchline/domain/tasks/recurrence';
import { sql } from 'kysely';
import { issueTasks, type TaskRow } from '#server/features/tasks/issue-tasks';
import { isAnyOf } from '#server/platform/database/bulk';
import type { OrgWork } from '#server/platform/work';

export interface PlanDay {
  branch: PlanBranch;
  date: CalendarDate;
}

declare module '#server/platform/events' {
  interface Announcements {
    /** These days' plans are being generated, perhaps not for the first time. Add to them with `generateFor`. */
    plansDue: { days: PlanDay[] };
  }
}

/** Something that gives branches work on some days: a schedule template or a repeating assignment. */
export interface TaskSource<Row extends TaskRow> {
  target: BranchTarget;
  recurrence: Recurrence;
  /** Must give the same ids each time, which is what makes generation safe to repeat. */
  tasksFor: (branch: PlanBranch, date: CalendarDate) => Row[];
}

export const todayAt = (branches: readonly PlanBranch[], now: Instant): PlanDay[] =>
  branches.map((branch) => ({ branch, date: localDate(now, branch.timeZone) }));

/** These branches, or without ids all of the organisation's. */
export const planBranches = ({ db, orgId }: OrgWork, ids?: readonly string[]): Promise<PlanBranch[]> =>
  db
    .selectFrom('branches')
    .select(PLAN_BRANCH_FIELDS)
    .where('orgId', '=', orgId)
    .$if(ids !== undefined, (select) => select.where(isAnyOf('id', ids ?? [])))
    .orderBy('id')
    .execute();

/** Saves what the sources owe these days, leaving out days when a branch is shut. It returns the tasks that are new. */
export async function generateFor<Row extends TaskRow>(
  work: OrgWork,
  sources: readonly TaskSource<Row>[],
  days: readonly PlanDay[],
): Promise<Row[]> {
  const openDays = days.filter(({ branch, date }) => !isShutAllDay(branch, date));
  const rows = [...groupBy(openDays, (day) => day.date)].flatMap(([date, sameDay]) => {
    const branches = sameDay.map((day) => day.branch);
    return sources
      .filter((source) => runsOn(source.recurrence, date))
      .flatMap((source) =>
        branchesInTarget(branches, source.target).flatMap((branch) => source.tasksFor(branch, date)),
      );
  });
  const fresh = await issueTasks(work, rows);
  if (fresh.length > 0) work.changed(['tasks'], distinct(fresh.map((task) => task.branchId)));
  return fresh;
}

/** Generation shares this lock and a change of a template takes it alone, so no plan is made from a stale template. */
export const plansLock = ({ orgId }: OrgWork): string => `plans/${orgId}`;

/** The templates in use that may reach any of these branches. */
export const templatesNear = ({ db, orgId }: OrgWork, branchIds: readonly string[]): Promise<ScheduleTemplate[]> =>
  db
    .selectFrom('scheduleTemplates')
    .selectAll()
    .where('orgId', '=', orgId)
    .where(sql<boolean>`not archived and (target <> '{}' or branch_ids && ${branchIds})`)
    .orderBy('id')
    .execute();

/** Generates plans, once for each branch, template and date. */
export async function generatePlans(work: OrgWork, days: PlanDay[]): Promise<void> {
  if (days.length === 0) return;
  await sql`select pg_advisory_xact_lock_shared(hashtextextended(${plansLock(work)}, 0))`.execute(work.db);
  const branchIds = days.map((day) => day.branch.id);
  const templates = await templatesNear(work, branchIds);
  if (templates.length > 0) {
    const { rows } = await sql<{ key: string }>`
      select distinct template_id::text || branch_id::text || to_char(date, 'YYYY-MM-DD') as key from tasks
      where ${isAnyOf('branchId', branchIds)} and ${isAnyOf('date', distinct(days.map((day) => day.date)))}
        and template_id is not null`.execute(work.db);
    const generated = new Set(rows.map((row) => row.key));
    const sources = templates.map((template) => ({
      target: targetOf(template),
      recurrence: template,
      tasksFor: (branch: PlanBranch, date: CalendarDate) =>
        generated.has(template.id + branch.id + date) ? [] : scheduledTasks(template, branch, date, work.now),
    }));
    await generateFor(work, sources, days);
  }
  await work.announce('plansDue', { days });
}
