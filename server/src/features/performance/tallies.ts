import { addDays, weekdayOf, type CalendarDate } from '@branchline/domain/core/time';
import type { Period } from '@branchline/domain/performance/period';
import { EMPTY_TALLY, type Tally } from '@branchline/domain/performance/score';
import type { ScoreSettings } from '@branchline/domain/performance/settings';
import { sql } from 'kysely';
import type { OrgWork } from '#server/platform/work';
import { fixBy, taskScored } from './lapse-sql';

/** A branch's tally for the period at an index of those asked for. */
export type Tallies = (branchId: string, slot: number) => Tally;

type Sums = [
  slot: number,
  tasks: number,
  tasksOnTime: number,
  audits: number,
  auditPoints: number,
  issues: number,
  issuesOnTime: number,
  shifts: number,
  shiftsOnTime: number,
  clockEvents: number,
  branchId: string,
];

/** The whole weeks and single days that cover a period. */
function tilesOf({ from, to }: Period, slot: number): { slot: number; days: number; starts_on: CalendarDate }[] {
  const tiles = [];
  for (let date = from; date <= to;) {
    const days = weekdayOf(date) === 1 && addDays(date, 6) <= to ? 7 : 1;
    tiles.push({ slot, days, starts_on: date });
    date = addDays(date, days);
  }
  return tiles;
}

const toTally = ([, tasks, onTime, audits, points, issues, fixed, shifts, punctual, clockEvents]: Sums): Tally => ({
  tasksOnTime: { good: onTime, total: tasks },
  auditScore: { good: audits === 0 ? 0 : points / 100, total: audits },
  issuesOnTime: { good: fixed, total: issues },
  // A branch that does not use the clock has no punctuality, rather than a bad one.
  punctuality: clockEvents === 0 ? EMPTY_TALLY.punctuality : { good: punctual, total: shifts },
});

/**
 * The counts behind the score in several periods, for some branches or, with `null`, all. One statement sums the
 * stored tallies and takes off the records whose outcome is still open: few, as they are only those not yet due.
 */
export async function readTallies(
  { db, orgId, now }: OrgWork,
  settings: ScoreSettings,
  periods: readonly Period[],
  branchIds: readonly string[] | null,
): Promise<Tallies> {
  const dates = periods.flatMap(({ from, to }) => [from, to]).sort();
  const spanned = sql`between ${dates[0] ?? null}::date and ${dates.at(-1) ?? null}::date`;
  // Row-level security keeps listed branches to the organisation, and leaves the planner only their own index.
  const wanted = branchIds ? sql`branch_id = any(${branchIds})` : sql`org_id = ${orgId}`;
  const { rows } = await sql<{ sums: Sums[] | null }>`
    select json_agg(json_build_array(slot, tasks, tasks_on_time, audits, audit_points, issues, issues_on_time,
                                     shifts, shifts_on_time, clock_events, branch_id)) as sums
    from (
      select slot, branch_id, sum(tasks) as tasks, sum(tasks_on_time) as tasks_on_time, sum(audits) as audits,
             sum(audit_points) as audit_points, sum(issues) as issues, sum(issues_on_time) as issues_on_time,
             sum(shifts) as shifts, sum(shifts_on_time) as shifts_on_time, sum(clock_events) as clock_events
      from (
        select slot, tally.*
        from json_to_recordset(${JSON.stringify(periods.flatMap(tilesOf))}) as tile (slot int, days smallint, starts_on date),
        lateral (
          select branch_id, tasks, tasks_on_time, audits, audit_points, issues, issues_on_time,
                 shifts, shifts_on_time, clock_events
          from score_tallies where ${wanted} and days = tile.days and starts_on = tile.starts_on offset 0
        ) as tally
        union all
        select slot, branch_id, -tasks, 0, 0, 0, -issues, 0, -shifts, 0, 0
        from (
          select branch_id, counted_on as date, count(*)::int as tasks, 0 as issues, 0 as shifts from tasks
          where ${wanted} and ${taskScored} and done_at is null and due_at >= ${now}
            and counted_on ${spanned}
          group by branch_id, counted_on
          union all
          select branch_id, date, 0, 1, 0 from issues
          where ${wanted} and resolved_at is null and ${fixBy(settings)} >= ${now} and date ${spanned}
          union all
          select branch_id, date, 0, 0, 1 from shifts
          where ${wanted} and first_in_at is null and "end" > ${now} and date ${spanned}
        ) as undecided
        join json_to_recordset(${JSON.stringify(periods.map((period, slot) => ({ ...period, slot })))})
          as period (slot int, "from" date, "to" date) on date between "from" and "to"
      ) as counts
      group by slot, branch_id
    ) as sums`.execute(db);

  const slots = periods.map(() => new Map<string, Tally>());
  for (const sums of rows[0]?.sums ?? []) slots[sums[0]]?.set(sums[10], toTally(sums));
  return (branchId, slot) => slots[slot]?.get(branchId) ?? EMPTY_TALLY;
}
