import { isDeepStrictEqual } from 'node:util';
import { checklistApi } from '@branchline/domain/audits/api';
import { completeItems } from '@branchline/domain/audits/checklist';
import type { ChecklistTemplate } from '@branchline/domain/audits/records';
import { deviceTime } from '@branchline/domain/core/time';
import { route, type Route } from '#server/platform/http/route';
import { pageOf } from '#server/platform/records/paging';
import type { OrgWork } from '#server/platform/work';
import { checklistStore } from './store';

const contentOf = ({ name, type, items }: ChecklistTemplate) => ({ name, type, items });

/** Keeps a copy that never changes, for audits that begin on this version, perhaps offline. */
async function publishVersion({ db }: OrgWork, checklist: ChecklistTemplate): Promise<ChecklistTemplate> {
  const { id: templateId, version, name, type, items } = checklist;
  await db
    .insertInto('checklistVersions')
    .values({ templateId, version, name, type, items: JSON.stringify(items) })
    .execute();
  return checklist;
}

export const checklistRoutes: Route[] = [
  route(checklistApi.list, ({ db, orgId, query }) =>
    pageOf(
      db
        .selectFrom('checklistTemplates')
        .selectAll()
        .where('orgId', '=', orgId)
        .where('archived', '=', query.archived ?? false),
      query,
      ['createdAt', 'id'],
    ),
  ),

  route(checklistApi.read, (call) => checklistStore.find(call, call.params.id)),

  route(checklistApi.create, (call) =>
    checklistStore.createOnce(call, call.body.id, async (id) => {
      const { name, type, at } = call.body;
      const items = JSON.stringify(completeItems(call.body.items, id));
      const checklist = await checklistStore.insert(call, {
        id,
        name,
        type,
        items,
        createdAt: deviceTime(at, call.now),
      });
      call.changed(['checklists'], null);
      return publishVersion(call, checklist);
    }),
  ),

  route(checklistApi.edit, async (call) => {
    const { id, version } = await checklistStore.lock(call, call.params.id);
    const items = call.body.items && JSON.stringify(completeItems(call.body.items, `${id}/${version + 1}`));
    const { before, after } = await checklistStore.merge(call, id, { ...call.body, items });
    call.changed(['checklists'], null);
    if (isDeepStrictEqual(contentOf(before), contentOf(after))) return after;
    return publishVersion(call, await checklistStore.update(call, id, { version: version + 1 }));
  }),
];
