import { mondayOf } from '@branchline/domain/core/time';
import { clockApi } from '@branchline/domain/workforce/api';
import { clockState } from '@branchline/domain/workforce/clock';
import { branchStore } from '#server/features/branches/store';
import { asCsvFile } from '#server/platform/http/csv';
import { route, type Route } from '#server/platform/http/route';
import { pageOf } from '#server/platform/records/paging';
import { clockInOrOut, clockStore, correctClockOut } from './punches';
import { rotaFilter } from './rota-filter';
import { TIMES_HEADER, timesRows, weekTimes } from './times';

export const clockRoutes: Route[] = [
  route(clockApi.state, async ({ db, actor }) => {
    const latest = await db
      .selectFrom('clockEvents as events')
      .leftJoin('shifts', 'shifts.id', 'events.shiftId')
      .select(['events.id', 'events.branchId', 'events.late', 'type', 'at', 'shifts.end as shiftEnd'])
      .where('events.userId', '=', actor.id)
      .orderBy('at', 'desc')
      .orderBy('turn', 'desc')
      .limit(1)
      .execute();
    const [last] = latest;
    return {
      ...clockState(latest),
      last: last ? { id: last.id, branchId: last.branchId, late: last.late } : null,
      shiftEnd: last?.shiftEnd ?? null,
    };
  }),

  route(clockApi.list, async (call) => {
    const filter = await rotaFilter(call, 'clockEvents', call.query);
    return pageOf(call.db.selectFrom('clockEvents').selectAll().where(filter), call.query, ['at', 'turn', 'id']);
  }),

  route(clockApi.read, (call) => clockStore.find(call, call.params.id)),

  route(clockApi.create, (call) =>
    clockStore.createOnce(call, call.body.id, (id) => clockInOrOut(call, id, call.body)),
  ),

  route(clockApi.correct, (call) => correctClockOut(call, call.params.id, call.body.outAt)),

  route(clockApi.times, async (call) => ({
    items: await weekTimes(call, await branchStore.find(call, call.params.id), call.params.date),
  })),

  route(clockApi.timesCsv, async (call) => {
    const branch = await branchStore.find(call, call.params.id);
    const rows = await timesRows(call, branch, await weekTimes(call, branch, call.params.date));
    return asCsvFile(call.reply, `times-${mondayOf(call.params.date)}.csv`, TIMES_HEADER, rows);
  }),
];
