import type { Role } from '@branchline/domain/accounts/roles';
import { distinct } from '@branchline/domain/core/collections';
import { againstRule, notFound } from '@branchline/domain/core/refusal';
import { deviceTime } from '@branchline/domain/core/time';
import { curriculumApi } from '@branchline/domain/training/api';
import { isAnyOf } from '#server/platform/database/bulk';
import { route, type Route } from '#server/platform/http/route';
import { pageOf } from '#server/platform/records/paging';
import { recordStore } from '#server/platform/records/record-store';
import { takeTurns, type OrgWork } from '#server/platform/work';

const curriculumStore = recordStore('curricula', { noun: 'That curriculum' });

const curriculaOf = ({ db, orgId }: OrgWork, role: Role | undefined) =>
  db
    .selectFrom('curricula')
    .selectAll()
    .where((where) => where.and({ orgId, role }));

/** The ids without repeats, once each is known to be a module of this organisation. */
async function knownModules({ db, orgId }: OrgWork, given: string[]): Promise<string[]> {
  const ids = distinct(given);
  const found = await db
    .selectFrom('trainingModules')
    .select('id')
    .where('orgId', '=', orgId)
    .where(isAnyOf('id', ids))
    .execute();
  if (found.length < ids.length) throw notFound('One of those modules');
  return ids;
}

export const curriculumRoutes: Route[] = [
  route(curriculumApi.list, (call) => pageOf(curriculaOf(call, call.query.role), call.query, ['createdAt', 'id'])),

  route(curriculumApi.read, (call) => curriculumStore.find(call, call.params.id)),

  route(curriculumApi.create, (call) =>
    curriculumStore.createOnce(call, call.body.id, async (id) => {
      const { role, at } = call.body;
      const moduleIds = await knownModules(call, call.body.moduleIds);
      await takeTurns(call, `curriculum/${call.orgId}/${role}`);
      if (await curriculaOf(call, role).executeTakeFirst()) {
        throw againstRule('curriculum_exists', 'That role already has a curriculum. Edit that one instead.');
      }
      call.changed(['training'], null);
      return curriculumStore.insert(call, { id, role, moduleIds, createdAt: deviceTime(at, call.now) });
    }),
  ),

  route(curriculumApi.edit, async (call) => {
    const moduleIds = call.body.moduleIds && (await knownModules(call, call.body.moduleIds));
    const { after } = await curriculumStore.merge(call, call.params.id, { ...call.body, moduleIds });
    call.changed(['training'], null);
    return after;
  }),
];
