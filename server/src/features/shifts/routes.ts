import { addDays, addTime, mondayOf } from '@branchline/domain/core/time';
import { shiftApi } from '@branchline/domain/workforce/api';
import { LONGEST_SHIFT } from '@branchline/domain/workforce/shifts';
import { sql } from 'kysely';
import { branchStore } from '#server/features/branches/store';
import { rotaFilter } from '#server/features/clock/rota-filter';
import { route, type Route } from '#server/platform/http/route';
import { pageOf } from '#server/platform/records/paging';
import { addShift, copyLastWeek, deleteShift, editShift, shiftStore } from './planning';

const SHIFT_FIELDS = ['id', 'branchId', 'userId', 'start', 'end', 'date', 'firstInAt', 'late'] as const;

export const shiftRoutes: Route[] = [
  route(shiftApi.list, async (call) => {
    const filter = await rotaFilter(call, 'shifts', call.query);
    return pageOf(call.db.selectFrom('shifts').selectAll().where(filter), call.query, ['start', 'id']);
  }),

  route(shiftApi.mine, async ({ db, actor, now }) => ({
    items: await db
      .selectFrom('shifts')
      .select(SHIFT_FIELDS)
      .where('userId', '=', actor.id)
      .where('start', '>', addTime(now, -LONGEST_SHIFT))
      .where('end', '>', now)
      .orderBy('start')
      .execute(),
  })),

  route(shiftApi.week, async (call) => {
    const { id } = await branchStore.find(call, call.params.id);
    const monday = mondayOf(call.params.date);
    const shifts = await call.db
      .selectFrom('shifts')
      .select(SHIFT_FIELDS)
      .where('branchId', '=', id)
      .where('date', '>=', addDays(monday, -1))
      .where('date', '<=', addDays(monday, 6))
      .execute();
    const leave = await call.db
      .selectFrom('leaveRequests')
      .select(['id', 'userId', 'from', 'to', 'state'])
      .where(sql<boolean>`user_id in (select id from users where branch_ids @> array[${id}::uuid])`)
      .where('to', '>=', monday)
      .where('from', '<=', addDays(monday, 7))
      .where('state', '!=', 'rejected')
      .execute();
    return { shifts, leave };
  }),

  route(shiftApi.copyWeek, async (call) =>
    copyLastWeek(call, await branchStore.find(call, call.params.id), call.params.date),
  ),

  route(shiftApi.read, (call) => shiftStore.find(call, call.params.id)),

  route(shiftApi.create, (call) =>
    shiftStore.createOnce(call, call.body.id, (id) => addShift(call, { ...call.body, id })),
  ),

  route(shiftApi.edit, (call) => editShift(call, call.params.id, call.body)),

  route(shiftApi.remove, (call) => deleteShift(call, call.params.id)),
];
