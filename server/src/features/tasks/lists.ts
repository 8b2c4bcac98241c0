import { seesAllBranches } from '@branchline/domain/accounts/roles';
import type { Listing, QueryOf } from '@branchline/domain/core/endpoint';
import { LIMITS } from '@branchline/domain/core/limits';
import { addDays, daySpan, localDate, type Instant } from '@branchline/domain/core/time';
import { agendaGroup, compareByDue } from '@branchline/domain/tasks/agenda';
import type { Agenda, OversightView, taskApi } from '@branchline/domain/tasks/api';
import type { PlanTask, TaskState } from '@branchline/domain/tasks/records';
import { withState } from '@branchline/domain/tasks/state';
import { sql, type RawBuilder } from 'kysely';
import { branchStore } from '#server/features/branches/store';
import { generatePlans } from '#server/features/plans/generation';
import type { MemberWork } from '#server/platform/http/route';
import { pageOf, withoutEditTimes } from '#server/platform/records/paging';
import { inScope } from '#server/platform/records/scope';
import { titleOrBranchHas } from './title-search';

type Condition = RawBuilder<boolean>;

const ASSIGNED_AND_OPEN = sql<boolean>`(template_id is null and counted and done_at is null)`;
/** How far back the list of what was finished today looks for tasks that had been overdue. */
const FINISHED_LATE_DAYS = 31;

const inState = (state: TaskState, now: Instant): Condition =>
  ({
    done: sql<boolean>`done_at is not null`,
    overdue: sql<boolean>`done_at is null and due_at < ${now}`,
    in_progress: sql<boolean>`done_at is null and due_at >= ${now} and started_at is not null`,
    pending: sql<boolean>`done_at is null and due_at >= ${now} and started_at is null`,
  })[state];

function inView({ actor, now }: MemberWork, view: OversightView): Condition {
  const isReviewer = seesAllBranches(actor) ? sql`true` : sql`created_by = ${actor.id}`;
  return {
    open: ASSIGNED_AND_OPEN,
    overdue: sql<boolean>`(${ASSIGNED_AND_OPEN} and due_at < ${now})`,
    waiting: sql<boolean>`((approval = 'pending' and ${isReviewer})
      or (${ASSIGNED_AND_OPEN} and (assignee_id = ${actor.id} or blocked_reason is not null)))`,
  }[view];
}

const tasksInScope = ({ db, actor }: MemberWork) => db.selectFrom('tasks').where(inScope(actor, 'tasks.branchId'));

export async function listTasks(work: MemberWork, query: QueryOf<typeof taskApi.list>): Promise<Listing<PlanTask>> {
  const { limit, cursor, state, view, q, ...exact } = query;
  if (exact.branchId) await branchStore.find(work, exact.branchId);
  let select = tasksInScope(work)
    .selectAll()
    .where((where) => where.and(exact));
  if (state) select = select.where(inState(state, work.now));
  if (view) select = select.where(inView(work, view));
  if (q) select = select.where(await titleOrBranchHas(work, q));
  const page = await pageOf(select, query, view ? ['dueAt', 'id'] : ['date', 'dueAt', 'id']);
  return { ...page, items: page.items.map((task) => withState(task, work.now)) };
}

export function countViews(work: MemberWork): Promise<Record<OversightView, number>> {
  const count = <View extends OversightView>(view: View) =>
    sql<number>`count(*) filter (where ${inView(work, view)})`.as(view);
  return tasksInScope(work)
    .select([count('waiting'), count('overdue'), count('open')])
    .where(sql<boolean>`(${ASSIGNED_AND_OPEN} or approval = 'pending')`)
    .executeTakeFirstOrThrow();
}

export async function agendaOf(work: MemberWork, branchId: string): Promise<Agenda> {
  const branch = await branchStore.find(work, branchId);
  const date = localDate(work.now, branch.timeZone);
  await generatePlans(work, [{ branch, date }]);
  const atBranch = tasksInScope(work).selectAll().where('branchId', '=', branchId);
  const recent = await atBranch
    .where('date', '>=', addDays(date, -FINISHED_LATE_DAYS))
    .where(
      sql<boolean>`(date = ${date} or done_at >= ${daySpan(date, branch.timeZone).start}
        or (date < ${date} and template_id is not null and due_at >= ${work.now}))`,
    )
    .execute();
  const otherDays = await atBranch
    .where(ASSIGNED_AND_OPEN)
    .where('date', '<>', date)
    .orderBy(sql`abs(date - ${date}::date)`)
    .limit(LIMITS.pageSize)
    .execute();
  const tasks = [...recent, ...otherDays].filter((task) => agendaGroup(task, branch.timeZone, work.now));
  return { date, tasks: tasks.sort(compareByDue).map((task) => withState(withoutEditTimes(task), work.now)) };
}

export async function ownTasks(work: MemberWork): Promise<PlanTask[]> {
  const rows = await tasksInScope(work)
    .innerJoin('branches', 'branches.id', 'tasks.branchId')
    .selectAll('tasks')
    .select('branches.timeZone')
    .where('assigneeId', '=', work.actor.id)
    .where(sql<boolean>`counted and done_at is null and not branches.archived`)
    .where(sql<boolean>`(template_id is null or date >= ${addDays(work.now.slice(0, 10), -2)})`)
    .orderBy('dueAt')
    .limit(LIMITS.pageSize)
    .execute();
  return rows.flatMap(({ timeZone, ...task }) =>
    agendaGroup(task, timeZone, work.now) ? withState(withoutEditTimes(task), work.now) : [],
  );
}
