import { branchApi } from '@branchline/domain/branches/api';
import { BRANCH_ENTRY_FIELDS } from '@branchline/domain/branches/records';
import { deviceTime } from '@branchline/domain/core/time';
import { route, type Route } from '#server/platform/http/route';
import { pageOf } from '#server/platform/records/paging';
import { inScope } from '#server/platform/records/scope';
import { branchStore } from './store';

export const branchRoutes: Route[] = [
  route(branchApi.list, ({ db, actor, query }) =>
    pageOf(
      db
        .selectFrom('branches')
        .selectAll()
        .where(inScope(actor, 'branches.id'))
        .where('archived', '=', query.archived ?? false),
      query,
      ['createdAt', 'id'],
    ),
  ),

  route(branchApi.directory, async ({ db, actor }) => ({
    items: await db.selectFrom('branches').select(BRANCH_ENTRY_FIELDS).where(inScope(actor, 'branches.id')).execute(),
  })),

  route(branchApi.read, (call) => branchStore.find(call, call.params.id)),

  route(branchApi.create, (call) =>
    branchStore.createOnce(call, call.body.id, async (id) => {
      const { at, ...fields } = call.body;
      const createdAt = deviceTime(at, call.now);
      await branchStore.insert(call, { ...fields, id, createdAt, statusUpdatedAt: createdAt });
      await call.announce('branchesChanged', { branchIds: [id] });
      call.changed(['branches'], [id]);
      return branchStore.find(call, id);
    }),
  ),

  route(branchApi.edit, async (call) => {
    const { id } = call.params;
    await branchStore.merge(call, id, call.body);
    await call.announce('branchesChanged', { branchIds: [id] });
    call.changed(['branches'], [id]);
    return branchStore.find(call, id);
  }),
];
