import { seesAllBranches, seesBranch } from '@branchline/domain/accounts/roles';
import type { Assignment, CountedAssignment } from '@branchline/domain/assignments/records';
import { countStages, type Stage, type StageCounts } from '@branchline/domain/assignments/stages';
import { groupBy } from '@branchline/domain/core/collections';
import { localDate, type CalendarDate, type Instant } from '@branchline/domain/core/time';
import { sql, type RawBuilder } from 'kysely';
import type { MemberWork } from '#server/platform/http/route';
import { inScope } from '#server/platform/records/scope';

/** `stageOf` in SQL. A test holds the two equal. */
export const stageSql = (now: Instant): RawBuilder<Stage> => sql`
  case
    when tasks.done_at is not null then
      case
        when tasks.approval = 'pending' then 'awaitingApproval'
        when tasks.done_at <= tasks.due_at and not tasks.late_before then 'doneOnTime'
        else 'doneLate'
      end
    when tasks.cancelled_at is not null then 'cancelled'
    when tasks.excused_at is not null then 'excused'
    when tasks.blocked_reason is not null then 'blocked'
    when tasks.due_at < ${now} then 'overdue'
    when tasks.started_at is not null then 'inProgress'
    when tasks.seen_at is not null then 'seen'
    else 'notSeen'
  end`;

/** One task for each of the actor's branches: a redo stands for the attempt before it. `date` picks a repeat's day. */
export const isTaskOf = (
  { actor }: MemberWork,
  assignmentId: string,
  date?: CalendarDate | null,
): RawBuilder<boolean> =>
  sql`tasks.assignment_id = ${assignmentId} and tasks.redo_id is null and ${inScope(actor, 'tasks.branchId')}
      ${date ? sql`and tasks.counted_on = ${date}` : sql``}`;

/** The last day, before `before` if given, on which a repeat gave the actor's branches a task. */
export const lastRoundSql = (
  { actor }: MemberWork,
  id: RawBuilder<unknown>,
  before: RawBuilder<unknown>,
): RawBuilder<CalendarDate | null> =>
  sql`(select max(tasks.counted_on) from tasks
       where tasks.assignment_id = ${id} and tasks.counted_on < ${before} and ${inScope(actor, 'tasks.branchId')})`;

/** The latest day of a repeat. One that has begun only further east waits until it begins for most branches. */
export const currentRoundSql = (
  work: MemberWork,
  id: RawBuilder<unknown>,
  today: RawBuilder<unknown>,
): RawBuilder<CalendarDate | null> =>
  sql`coalesce(${lastRoundSql(work, id, sql`${today}::date + 1`)}, ${today}::date + 1)`;

type Countable = Pick<Assignment, 'id' | 'repeat' | 'timeZone'>;

export async function countsOf(
  work: MemberWork,
  assignments: readonly Countable[],
): Promise<(id: string) => StageCounts> {
  const ids = assignments.map(({ id }) => id);
  const todays = assignments.map(({ repeat, timeZone }) => repeat && localDate(work.now, timeZone));
  const { rows } = await sql<{ id: string; stage: Stage; count: number }>`
    with listed as materialized (
      select id, case when today is not null then ${currentRoundSql(work, sql`given.id`, sql`today`)} end as round
      from unnest(${ids}::uuid[], ${todays}::date[]) as given (id, today))
    select listed.id, stage, count from listed, lateral (
      select ${stageSql(work.now)} as stage, count(*) from tasks
      where tasks.assignment_id = listed.id and tasks.redo_id is null and ${inScope(work.actor, 'tasks.branchId')}
        and tasks.counted_on between coalesce(round, '-infinity') and coalesce(round, 'infinity')
      group by 1) as stages`.execute(work.db);
  const byAssignment = groupBy(rows, (row) => row.id);
  return (id) => countStages(byAssignment.get(id) ?? []);
}

/** An assignment as the actor may know it: with their counts, and naming only their branches. */
export async function presented(work: MemberWork, record: Assignment): Promise<CountedAssignment> {
  const { searchText, dueKey, ...assignment } = record as Assignment & Record<'searchText' | 'dueKey', unknown>;
  const counts = (await countsOf(work, [assignment]))(assignment.id);
  if (seesAllBranches(work.actor)) return { ...assignment, counts };
  const isOwn = (id: string): boolean => seesBranch(work.actor, id);
  const { branchIds, excludeBranchIds } = assignment.target;
  return {
    ...assignment,
    counts,
    target: {
      ...assignment.target,
      branchIds: branchIds?.filter(isOwn),
      excludeBranchIds: excludeBranchIds?.filter(isOwn),
    },
    moves: assignment.moves.filter((move) => isOwn(move.branchId)),
  };
}
