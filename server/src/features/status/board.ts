import { addTime, DAY, daySpan, wallClock, type Instant } from '@branchline/domain/core/time';
import { reasonFor } from '@branchline/domain/status/causes';
import type { BoardRow, Cause } from '@branchline/domain/status/records';
import { signalsOf, SILENT_HOURS, type LocalNow, type SignalFacts } from '@branchline/domain/status/signals';
import { statusOf } from '@branchline/domain/status/standing';
import { planPercent } from '@branchline/domain/tasks/state';
import { sql, type RawBuilder } from 'kysely';
import { isAnyOf } from '#server/platform/database/bulk';
import type { MemberWork } from '#server/platform/http/route';
import { inScope } from '#server/platform/records/scope';
import { clockedInAt } from './presence';
import { catchUp } from './settle';

/** All that a row is made from. */
export interface BoardFacts
  extends
    SignalFacts,
    Pick<BoardRow, 'id' | 'name' | 'code' | 'addressText' | 'region' | 'tags' | 'openingText' | 'openIssues'>,
    Pick<BoardRow, 'visitorsToday' | 'visitorsUsual'> {
  causes: Cause[];
  planTotal: number;
  planDone: number;
}

function localNow(now: Instant, timeZone: string): LocalNow {
  const { date, hour } = wallClock(now, timeZone);
  return { milliseconds: Date.parse(now), hour, dayStart: daySpan(date, timeZone).start };
}

/** Returns the function that makes a row from its facts. */
export function rowMaker(now: Instant): (facts: BoardFacts) => BoardRow {
  const clocks = new Map<string, LocalNow>();
  return (facts) => {
    const clock = clocks.get(facts.timeZone) ?? localNow(now, facts.timeZone);
    clocks.set(facts.timeZone, clock);
    return {
      id: facts.id,
      name: facts.name,
      code: facts.code,
      addressText: facts.addressText,
      region: facts.region,
      tags: facts.tags,
      timeZone: facts.timeZone,
      status: statusOf(facts.underneath, facts.causes),
      reasons: facts.causes.map((cause) => reasonFor(cause, now)),
      causes: facts.causes,
      signals: signalsOf(facts, clock),
      underneath: facts.underneath,
      openingText: facts.openingText,
      openIssues: facts.openIssues,
      planPercent: planPercent(facts.planDone, facts.planTotal),
      overdueTasks: facts.overdueTasks,
      visitorsToday: facts.visitorsToday,
      visitorsUsual: facts.visitorsUsual,
    };
  };
}

type Narrowing = (column: `${string}.${string}`) => RawBuilder<boolean>;

/** Overdue tasks by branch and plan date. Nothing in today's plan fell due more than two days ago. */
async function overdueCounts({ db, now }: MemberWork, within: Narrowing): Promise<Map<string, number>> {
  const { rows } = await sql<{ counts: Record<string, number> | null }>`
    select json_object_agg(branch_id || '/' || date, overdue) as counts from (
      select branch_id, date, count(*) as overdue from tasks
      where ${within('tasks.branchId')} and counted and done_at is null
        and due_at < ${now} and due_at > ${addTime(now, -2 * DAY)} and date >= ${addTime(now, -2 * DAY).slice(0, 10)}
      group by branch_id, date
    ) as days`.execute(db);
  return new Map(Object.entries(rows[0]?.counts ?? {}));
}

/** Branches where shifts are running, none of them was clocked into, and nobody else is in. */
async function unstaffedBranches({ db, now }: MemberWork, within: Narrowing): Promise<Map<string, Instant>> {
  const running = sql`start <= ${now} and "end" > ${now} and start > ${addTime(now, -DAY)}
    and date between ${addTime(now, -2 * DAY).slice(0, 10)} and ${addTime(now, DAY).slice(0, 10)}`;
  const { rows } = await sql<{ branchId: string; since: Instant }>`
    select branch_id, since from (
      select branch_id, min(start) as since from shifts
      where ${within('shifts.branchId')} and first_in_at is null and ${running} group by branch_id
    ) as awaited
    where coalesce(
      (select 1 from shifts where branch_id = awaited.branch_id and first_in_at is not null and ${running} limit 1),
      (select 1 from (${clockedInAt(sql`awaited.branch_id`, now)}) as present limit 1)
    ) is null`.execute(db);
  return new Map(rows.map((row) => [row.branchId, row.since]));
}

const instantOf = (time: RawBuilder<unknown>): RawBuilder<string> =>
  sql`to_char(${time} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** Facts for the caller's branches, or for these among them: one summary row each, plus what is late right now. */
export async function readBoardFacts(
  call: MemberWork,
  { branchIds, withArchived = false }: { branchIds?: string[]; withArchived?: boolean },
): Promise<BoardFacts[]> {
  const within: Narrowing = (column) =>
    branchIds ? sql`${inScope(call.actor, column)} and ${isAnyOf(column, branchIds)}` : inScope(call.actor, column);
  const wanted = sql<boolean>`${within('branches.id')} and (${withArchived} or not archived)`;
  const zones = await catchUp(call, wanted);
  const hours = Object.fromEntries(zones.map((zone) => [zone, wallClock(call.now, zone).hour]));

  // One JSON value costs the driver far less to read than thousands of rows of twenty columns.
  // The hour under way joins the usual only once today has a count for it, so that like is held against like.
  const { rows } = await sql<{ items: (BoardFacts & { day: string })[] | null }>`
    select json_agg(facts) as items from (
      select id, name, code, address_text as "addressText", region, tags, time_zone as "timeZone",
        manager_id is not null as "hasManager", id || '/' || state.date as day,
        underneath, ${instantOf(sql`opened_at`)} as "openedAt", opening_text as "openingText", causes,
        open_issues as "openIssues", had_counter as "hadCounter",
        coalesce(plan.total, 0) as "planTotal", coalesce(plan.done, 0) as "planDone",
        ${instantOf(sql`greatest(seen_at, last_done_at)`)} as "deviceSeenAt",
        traffic.total as "visitorsToday", last_counter_hour as "lastCounterHour",
        usual_totals[hour + 1 + (traffic.hours[hour + 1] is not null)::int] as "visitorsUsual",
        coalesce(usual_totals[hour + 1] > usual_totals[hour + 1 - ${sql.lit(SILENT_HOURS)}], false) as "usuallyBusy"
      from branches
      cross join lateral (select (${JSON.stringify(hours)}::jsonb -> time_zone)::int as hour) as clock
      join branch_states as state on state.branch_id = id
      left join plan_counts as plan on plan.branch_id = id and plan.date = state.date
      left join traffic_days as traffic on traffic.branch_id = id and traffic.date = state.date
      left join device_sightings as sighting on sighting.branch_id = id
      where ${wanted}
    ) as facts`.execute(call.db);
  const overdue = await overdueCounts(call, within);
  const unstaffed = await unstaffedBranches(call, within);
  const items = rows[0]?.items ?? [];
  for (const facts of items) {
    facts.overdueTasks = overdue.get(facts.day) ?? 0;
    facts.unstaffedSince = unstaffed.get(facts.id) ?? null;
  }
  return items;
}
