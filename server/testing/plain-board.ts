import type { Branch } from '@branchline/domain/branches/records';
import { distinct } from '@branchline/domain/core/collections';
import { wallClock } from '@branchline/domain/core/time';
import { worstFirst } from '@branchline/domain/status/board';
import { causesOf, type Evidence } from '@branchline/domain/status/causes';
import type { BoardRow } from '@branchline/domain/status/records';
import { sql } from 'kysely';
import { rowMaker, type BoardFacts } from '#server/features/status/board';
import { standingsAt } from '#server/features/status/settle';
import type { OrgWork } from '#server/platform/work';

type Counted = Branch & Omit<BoardFacts, 'underneath' | 'openedAt' | 'openingText' | 'causes'> & Evidence;

const asText = (column: string) => sql`to_char(${sql.ref(column)}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** The board counted from raw rows with no summary: what the real one must equal, and must beat. */
export async function plainBoard({ db, orgId, now }: OrgWork): Promise<BoardRow[]> {
  const zones = await db.selectFrom('branches').select('timeZone').where('orgId', '=', orgId).execute();
  const clocks = distinct(zones.map((row) => row.timeZone)).map((zone) => ({ zone, ...wallClock(now, zone) }));
  const { rows } = await sql<Counted>`
    select b.id, name, code, address_text, region, tags, time_zone, hours, closures, hand_set, hand_set_attention,
      manager_id is not null as has_manager, plan_total, plan_done, overdue_tasks, open_issues, issues, audits,
      visitors_today, last_counter_hour, visitors_usual, usually_busy,
      exists (select from traffic_counts where branch_id = b.id and source = 'counter'
              and date between clock.date - 7 and clock.date - 1 offset 0) as had_counter,
      greatest(last_done_at, (select max(received_at) from clock_events
                              where branch_id = b.id and date >= clock.date - 1 and corrected_by is null)) as device_seen_at,
      case when not staffed and not exists (
        select from (select distinct on (user_id) type from clock_events
                     where branch_id = b.id and date >= clock.date - 1 and at <= ${now}
                       and at > ${now}::timestamptz - interval '16 hours' order by user_id, at desc) as latest
        where type = 'in') then rostered_since end as unstaffed_since
    from branches as b
    join json_to_recordset(${JSON.stringify(clocks)}) as clock (zone text, date date, hour int) on zone = time_zone,
    lateral (
      select count(*) as plan_total, count(done_at) as plan_done, max(done_at) as last_done_at,
             count(*) filter (where done_at is null and due_at < ${now}) as overdue_tasks
      from tasks where branch_id = b.id and date = clock.date and counted) as plan,
    lateral (
      select count(*) as open_issues, coalesce(json_agg(json_build_object(
        'id', id, 'title', title, 'createdAt', ${asText('created_at')}, 'createdBy', created_by) order by id)
        filter (where severity = 3), '[]') as issues
      from issues where org_id = ${orgId} and branch_id = b.id and resolved_at is null) as unresolved,
    lateral (
      select coalesce(json_agg(json_build_object(
        'id', id, 'type', type, 'templateName', template_name, 'auditorId', auditor_id, 'score', score,
        'submittedAt', ${asText('submitted_at')}) order by type desc), '[]') as audits
      from (select distinct on (type) * from audits where branch_id = b.id and state = 'submitted'
            order by type, submitted_at desc, id desc) as latest) as audited,
    lateral (
      select sum(visitors) as visitors_today, max(hour) filter (where source = 'counter') as last_counter_hour,
             count(*) filter (where hour = clock.hour) as this_hour
      from traffic_counts where branch_id = b.id and date = clock.date) as today,
    lateral (
      select round(sum(mean * (hour < clock.hour + this_hour)::int), 0) as visitors_usual,
             coalesce(round(sum(mean * (hour < clock.hour)::int), 0)
               > round(sum(mean * (hour < clock.hour - 2)::int), 0), false) and clock.hour >= 2 as usually_busy
      from (select hour, avg(visitors) as mean from traffic_counts where branch_id = b.id
            and date in (clock.date - 7, clock.date - 14, clock.date - 21, clock.date - 28) group by hour) as hourly
    ) as usual,
    lateral (
      select min(start) as rostered_since, count(first_in_at) > 0 as staffed from shifts
      where branch_id = b.id and date in (clock.date - 1, clock.date) and start <= ${now} and "end" > ${now}) as roster
    where b.org_id = ${orgId} and not archived`.execute(db);
  const standingOf = standingsAt(now);
  const rowOf = rowMaker(now);
  return rows
    .map((counted) => {
      const { underneath, openedAt, text: openingText, handSetAttention } = standingOf(counted);
      return rowOf({ ...counted, underneath, openedAt, openingText, causes: causesOf(counted, handSetAttention) });
    })
    .sort(worstFirst);
}
