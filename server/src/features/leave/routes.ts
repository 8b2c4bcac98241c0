import { seesAllBranches, type Actor } from '@branchline/domain/accounts/roles';
import { againstRule, notAllowed } from '@branchline/domain/core/refusal';
import { deviceTime, localDate } from '@branchline/domain/core/time';
import { leaveApi } from '@branchline/domain/workforce/api';
import { mayWithdrawLeave } from '@branchline/domain/workforce/leave';
import { sql, type RawBuilder } from 'kysely';
import { branchStore } from '#server/features/branches/store';
import { route, type Route } from '#server/platform/http/route';
import { pageOf } from '#server/platform/records/paging';
import { decideLeave, leaveStore, readLeave, tellApprovers } from './requests';

/** The actor's own requests and those that `mayDecideLeave` lets them decide. */
function readable(actor: Actor): RawBuilder<boolean> {
  if (seesAllBranches(actor)) return sql`org_id = ${actor.orgId}`;
  if (actor.role !== 'manager') return sql`user_id = ${actor.id}`;
  return sql`user_id = any(${actor.id}::uuid || array(
    select id from users where role in ('staff', 'manager') and branch_ids && ${actor.branchIds}::uuid[]))`;
}

export const leaveRoutes: Route[] = [
  route(leaveApi.list, async (call) => {
    const { branchId, userId, state } = call.query;
    let select = call.db.selectFrom('leaveRequests').selectAll().where(readable(call.actor));
    if (branchId) {
      await branchStore.find(call, branchId);
      select = select.where(
        sql<boolean>`user_id in (select id from users where branch_ids @> array[${branchId}::uuid])`,
      );
    }
    if (userId) select = select.where('userId', '=', userId);
    if (state) select = select.where('state', '=', state);
    return pageOf(select, call.query, ['createdAt', 'id'], 'desc');
  }),

  route(leaveApi.read, async (call) => (await readLeave(call, call.params.id)).request),

  route(leaveApi.create, async (call) => {
    const { at, userId = call.actor.id, ...fields } = call.body;
    if (userId !== call.actor.id) throw notAllowed();
    const request = await leaveStore.createOnce(call, fields.id, async (id) => {
      const created = await leaveStore.insert(call, { ...fields, id, userId, createdAt: deviceTime(at, call.now) });
      await tellApprovers(call, created, `${call.actor.name} asks for leave`);
      return created;
    });
    if (request.userId !== userId) throw notAllowed();
    return request;
  }),

  route(leaveApi.decide, (call) => decideLeave(call, call.params.id, call.body)),

  route(leaveApi.withdraw, async (call) => {
    const request = await leaveStore.lock(call, call.params.id);
    if (request.userId !== call.actor.id) throw notAllowed();
    const [branchId] = call.actor.branchIds;
    const timeZone = branchId ? (await branchStore.find(call, branchId)).timeZone : 'UTC';
    if (!mayWithdrawLeave(request, localDate(call.now, timeZone))) {
      throw againstRule('cannot_withdraw', 'Leave that has begun or was rejected cannot be withdrawn');
    }
    await call.db.deleteFrom('leaveRequests').where('id', '=', request.id).execute();
    await tellApprovers(call, request, `${call.actor.name} withdrew their leave`);
  }),
];
