import { addTime } from '@branchline/domain/core/time';
import { statusApi } from '@branchline/domain/status/api';
import { searchBoard, worstFirst } from '@branchline/domain/status/board';
import { DEVICE_GRACE } from '@branchline/domain/status/signals';
import { branchStore } from '#server/features/branches/store';
import { isAnyOf } from '#server/platform/database/bulk';
import { route, type Route } from '#server/platform/http/route';
import { readBoardFacts, rowMaker } from './board';
import { clearByHand, setByHand } from './by-hand';
import { readOverview } from './overview';
import { catchUp } from './settle';
import { readTimeline } from './timeline';

export const statusRoutes: Route[] = [
  route(statusApi.board, async (call) => {
    const facts = await readBoardFacts(call, { branchIds: call.query.branchId });
    return { items: searchBoard(facts.map(rowMaker(call.now)), call.query.q ?? '').sort(worstFirst) };
  }),

  route(statusApi.overview, (call) => readOverview(call, call.params.id)),

  route(statusApi.timeline, async (call) => {
    const { id } = await branchStore.find(call, call.params.id);
    await catchUp(call, isAnyOf('id', [id]));
    return readTimeline(call, id, call.query);
  }),

  route(statusApi.set, (call) => setByHand(call, call.params.id, call.body)),

  route(statusApi.clear, (call) => clearByHand(call, call.params.id, call.body.at)),

  route(statusApi.heartbeat, async ({ db, actor, now, changed }) => {
    const [branchId, ...others] = actor.branchIds;
    // The phone of someone who covers several branches says nothing about any one of them.
    if (!branchId || others.length > 0) return;
    const before = await db.selectFrom('deviceSightings').select('seenAt').where('branchId', '=', branchId).execute();
    await db
      .insertInto('deviceSightings')
      .values({ branchId, seenAt: now })
      .onConflict((conflict) => conflict.column('branchId').doUpdateSet({ seenAt: now }))
      .execute();
    if ((before[0]?.seenAt ?? '') <= addTime(now, -DEVICE_GRACE)) changed(['status'], [branchId]);
  }),
];
