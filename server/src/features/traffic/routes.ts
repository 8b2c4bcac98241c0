import { addDays, deviceTime, localDate, type CalendarDate } from '@branchline/domain/core/time';
import { trafficApi } from '@branchline/domain/traffic/api';
import { COMPARISON_DAYS } from '@branchline/domain/traffic/counts';
import { hourlyAverages, PEAK_WINDOW_DAYS, peakHours } from '@branchline/domain/traffic/peaks';
import type { BranchTraffic, TrafficDay } from '@branchline/domain/traffic/records';
import { sql } from 'kysely';
import { branchStore } from '#server/features/branches/store';
import { route, type MemberWork, type Route } from '#server/platform/http/route';
import { pageOf } from '#server/platform/records/paging';
import { inScope } from '#server/platform/records/scope';
import { clearCounts, saveCounts } from './counts';

const COUNT_FIELDS = ['branchId', 'date', 'hour', 'visitors', 'source'] as const;

/** The days behind a branch's peak hours, up to a date or to its today. */
async function peakWindow(
  work: MemberWork,
  branchId: string,
  last?: CalendarDate,
): Promise<Pick<TrafficDay, 'date' | 'hours'>[]> {
  const { timeZone } = await branchStore.find(work, branchId);
  const to = last ?? localDate(work.now, timeZone);
  return work.db
    .selectFrom('trafficDays')
    .select(['date', 'hours'])
    .where('branchId', '=', branchId)
    .where('date', '>', addDays(to, -PEAK_WINDOW_DAYS))
    .where('date', '<=', to)
    .execute();
}

export const trafficRoutes: Route[] = [
  route(trafficApi.list, async (call) => {
    const { branchId, date, from = date, to = date } = call.query;
    let select = call.db
      .selectFrom('trafficCounts')
      .select(COUNT_FIELDS)
      .where(inScope(call.actor, 'trafficCounts.branchId'));
    if (branchId) select = select.where('branchId', '=', (await branchStore.find(call, branchId)).id);
    if (from) select = select.where('date', '>=', from);
    if (to) select = select.where('date', '<=', to);
    return pageOf(select, call.query, ['branchId', 'date', 'hour']);
  }),

  route(trafficApi.enter, async (call) => {
    const { at, ...count } = call.body;
    await branchStore.find(call, count.branchId);
    await saveCounts(call, [count], 'manual', deviceTime(at, call.now));
    return call.db
      .selectFrom('trafficCounts')
      .select(COUNT_FIELDS)
      .where(sql<boolean>`branch_id = ${count.branchId} and date = ${count.date} and hour = ${count.hour}`)
      .executeTakeFirstOrThrow();
  }),

  route(trafficApi.day, async (call) => {
    const days = await peakWindow(call, call.params.id, call.params.date);
    const hours = days.find((day) => day.date === call.params.date)?.hours ?? Array<null>(24).fill(null);
    return { hours, averages: hourlyAverages(days), peaks: peakHours(days) };
  }),

  route(trafficApi.editDay, async (call) => {
    const day = { branchId: (await branchStore.find(call, call.params.id)).id, date: call.params.date };
    const { counts, editedAt } = call.body;
    const at = deviceTime(editedAt, call.now);
    await saveCounts(
      call,
      counts.flatMap(({ hour, visitors }) => (visitors === null ? [] : { ...day, hour, visitors })),
      'manual',
      at,
    );
    await clearCounts(
      call,
      day,
      counts.flatMap(({ hour, visitors }) => (visitors === null ? hour : [])),
      at,
    );
  }),

  route(trafficApi.peaks, async (call) => ({
    items: peakHours(await peakWindow(call, call.params.id, call.query.to)),
  })),

  route(trafficApi.comparison, async ({ db, orgId, params: { date } }) => {
    const { rows } = await sql<BranchTraffic>`
      select branch_id, avg(total)::float8 as average, count(*)::int as days from traffic_days
      where org_id = ${orgId} and date > ${addDays(date, -COMPARISON_DAYS)} and date <= ${date}
      group by branch_id order by average desc, branch_id`.execute(db);
    return { items: rows };
  }),
];
