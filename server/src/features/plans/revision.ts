import { branchesInTarget } from '@branchline/domain/branches/target';
import { distinct, groupBy, indexById } from '@branchline/domain/core/collections';
import type { CalendarDate } from '@branchline/domain/core/time';
import type { PlanBranch, ScheduleTemplate } from '@branchline/domain/plans/records';
import { isShutAllDay, scheduledTasks, targetOf, type ScheduledTask } from '@branchline/domain/plans/rules';
import type { StoredTask } from '@branchline/domain/tasks/records';
import { runsOn } from '@branchline/domain/tasks/recurrence';
import { liveSteps, revisedSteps } from '@branchline/domain/tasks/state';
import { sql } from 'kysely';
import { issueTasks } from '#server/features/tasks/issue-tasks';
import { updateTasks } from '#server/features/tasks/store';
import { isAnyOf } from '#server/platform/database/bulk';
import type { OrgWork } from '#server/platform/work';

type Revisable = Pick<StoredTask, 'id' | 'title' | 'startsAt' | 'dueAt' | 'steps' | 'cancelledAt' | 'excusedAt'>;
type Generated = Revisable & Pick<StoredTask, 'branchId' | 'templateId' | 'date'> & { touched: boolean };

const texts = (task: Pick<StoredTask, 'steps'>): string[] => liveSteps(task).map((step) => step.text);
const looks = (task: Pick<Revisable, 'title' | 'startsAt' | 'dueAt' | 'steps'>): string =>
  JSON.stringify([task.title, task.startsAt, task.dueAt, texts(task)]);

/** The task's new values, or nothing if it is right already. With no `wanted` it is withdrawn. */
function revise(task: Revisable, wanted: ScheduledTask | undefined, now: string): Revisable[] {
  const { id, title, startsAt, dueAt, steps, cancelledAt, excusedAt } = { ...task, ...wanted, id: task.id };
  if (!wanted) return cancelledAt ? [] : [{ id, title, startsAt, dueAt, steps, excusedAt, cancelledAt: now }];
  if (!cancelledAt && looks(task) === looks(wanted)) return [];
  return [{ id, title, startsAt, dueAt, steps: revisedSteps(task, texts(wanted)), excusedAt, cancelledAt: null }];
}

/**
 * Brings plans that are already generated, from each branch's given date on, into line with their templates.
 * Only a task whose window has not begun, and that nobody has touched, changes.
 */
export async function revisePlans(
  work: OrgWork,
  templates: readonly ScheduleTemplate[],
  from: readonly { branch: PlanBranch; date: CalendarDate }[],
): Promise<void> {
  if (templates.length === 0) return;
  const { rows } = await sql<Generated>`
    select tasks.id, branch_id, template_id, date, title, starts_at, due_at, steps, cancelled_at, excused_at,
           started_at is not null or done_at is not null or assignee_id is not null
             or exists (select from task_events where task_id = tasks.id and kind <> 'seen') as touched
    from unnest(${from.map((day) => day.branch.id)}::uuid[], ${from.map((day) => day.date)}::date[]) as since (id, day)
    join tasks on branch_id = since.id and date >= since.day
    where ${isAnyOf(
      'templateId',
      templates.map(({ id }) => id),
    )}
    order by tasks.id for no key update of tasks`.execute(work.db);

  const branches = indexById(from.map((day) => day.branch));
  const changed: Revisable[] = [];
  const added: ScheduledTask[] = [];
  const byTemplate = groupBy(rows, (task) => task.templateId);
  for (const template of templates) {
    const reached = indexById(template.archived ? [] : branchesInTarget([...branches.values()], targetOf(template)));
    for (const tasks of groupBy(byTemplate.get(template.id) ?? [], (task) => task.branchId + task.date).values()) {
      const [{ branchId, date }] = tasks as [Generated];
      const branch = runsOn(template, date) ? reached.get(branchId) : undefined;
      const wanted = indexById(branch ? scheduledTasks(template, branch, date, work.now) : []);
      const known = indexById(tasks);
      for (const task of tasks) {
        // Tasks that came from an import have ids of their own, and are known by their titles.
        const match =
          wanted.get(task.id) ?? [...wanted.values()].find(({ id, title }) => title === task.title && !known.has(id));
        if (match) wanted.delete(match.id);
        if (!task.touched && (task.startsAt ?? task.dueAt) > work.now) changed.push(...revise(task, match, work.now));
      }
      if (branch && !isShutAllDay(branch, date))
        added.push(...[...wanted.values()].filter((task) => task.dueAt > work.now));
    }
  }
  await updateTasks(work, changed);
  await issueTasks(work, added);
  if (changed.length + added.length > 0) work.changed(['tasks'], distinct(rows.map((task) => task.branchId)));
}
