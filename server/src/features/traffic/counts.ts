import { distinct } from '@branchline/domain/core/collections';
import type { CalendarDate, Instant } from '@branchline/domain/core/time';
import type { FedCount } from '@branchline/domain/traffic/counts';
import type { TrafficCount } from '@branchline/domain/traffic/records';
import { sql } from 'kysely';
import type { OrgWork } from '#server/platform/work';

/** A newer count replaces the old one, but a counter never replaces a manual count. */
export async function saveCounts(
  work: OrgWork,
  counts: readonly FedCount[],
  source: TrafficCount['source'],
  at: Instant,
): Promise<void> {
  if (counts.length === 0) return;
  const replaces =
    source === 'manual'
      ? sql`kept.source = 'counter' or kept.recorded_at <= excluded.recorded_at`
      : sql`kept.source = 'counter' and kept.visitors <> excluded.visitors`;
  const column = (field: keyof FedCount): string => `{${counts.map((count) => count[field]).join()}}`;
  // The last of a batch's counts for an hour wins, and rows are locked in one order.
  await sql`
    insert into traffic_counts as kept (org_id, branch_id, date, hour, visitors, source, recorded_at)
    select distinct on (branch_id, date, hour) ${work.orgId}::uuid, branch_id, date, hour, visitors, ${source}::text, ${at}::timestamptz
    from unnest(${column('branchId')}::uuid[], ${column('date')}::date[], ${column('hour')}::int[], ${column('visitors')}::int[])
      with ordinality as given (branch_id, date, hour, visitors, place)
    order by branch_id, date, hour, place desc
    on conflict (branch_id, date, hour) do update
      set visitors = excluded.visitors, source = excluded.source, recorded_at = excluded.recorded_at
      where ${replaces}`.execute(work.db);
  work.changed(['traffic'], distinct(counts.map((count) => count.branchId)));
}

export async function clearCounts(
  work: OrgWork,
  day: { branchId: string; date: CalendarDate },
  hours: number[],
  at: Instant,
): Promise<void> {
  if (hours.length === 0) return;
  const ofDay = sql`branch_id = ${day.branchId} and date = ${day.date}`;
  await sql`delete from traffic_counts where ${ofDay} and hour = any(${hours}) and recorded_at <= ${at}`.execute(
    work.db,
  );
  // The summary's trigger only merges, so the day is dropped and touching what is left builds it again.
  await sql`delete from traffic_days where ${ofDay}`.execute(work.db);
  await sql`update traffic_counts set visitors = visitors where ${ofDay}`.execute(work.db);
  work.changed(['traffic'], [day.branchId]);
}
