import { isDeepStrictEqual } from 'node:util';
import { auditApi } from '@branchline/domain/audits/api';
import { editItem, mayWorkOn, openDraft, type ChecklistVersion } from '@branchline/domain/audits/draft';
import { pendingPhotos } from '@branchline/domain/audits/photo-check';
import type { Audit } from '@branchline/domain/audits/records';
import { winningFields } from '@branchline/domain/core/merge';
import { againstRule, notAllowed, notFound, type Refusal } from '@branchline/domain/core/refusal';
import { deviceTime } from '@branchline/domain/core/time';
import { branchStore } from '#server/features/branches/store';
import { attachMedia } from '#server/features/media/attach';
import { insertMany } from '#server/platform/database/bulk';
import { route, type MemberWork, type Route } from '#server/platform/http/route';
import { pageOf } from '#server/platform/records/paging';
import { inScope } from '#server/platform/records/scope';
import { checkPhoto } from './photo-check-job';
import { auditStore, checklistStore, lockItem, reportOf, saveItem } from './store';
import { submitAudit } from './submit';

const alreadySubmitted = (): Refusal =>
  againstRule('audit_submitted', 'This audit was submitted and can no longer be changed');

async function lockOwnAudit(call: MemberWork, id: string): Promise<Audit> {
  const audit = await auditStore.lock(call, id);
  if (!mayWorkOn(call.actor, audit)) throw notAllowed();
  return audit;
}

/** A phone names the version that it began on, which holds even if the checklist was archived meanwhile. */
async function versionToAudit(call: MemberWork, templateId: string, version?: number): Promise<ChecklistVersion> {
  const latest = await checklistStore.find(call, templateId);
  if (version === undefined && latest.archived) throw againstRule('checklist_archived', 'That checklist is archived');
  if (version === undefined || version === latest.version) return latest;
  const earlier = await call.db
    .selectFrom('checklistVersions')
    .selectAll()
    .where('templateId', '=', templateId)
    .where('version', '=', version)
    .executeTakeFirst();
  if (!earlier) throw notFound('That version of the checklist');
  return earlier;
}

export const auditRoutes: Route[] = [
  route(auditApi.list, async (call) => {
    const { branchId, auditorId, state, from, to } = call.query;
    if (branchId) await branchStore.find(call, branchId);
    let audits = call.db
      .selectFrom('audits')
      .selectAll()
      .where(inScope(call.actor, 'audits.branchId'))
      .where((where) => where.and({ branchId, auditorId, state }));
    if (from) audits = audits.where('date', '>=', from);
    if (to) audits = audits.where('date', '<=', to);
    return pageOf(audits, call.query, ['date', 'startedAt', 'id'], 'desc');
  }),

  route(auditApi.read, async (call) => reportOf(call, await auditStore.find(call, call.params.id))),

  route(auditApi.start, async (call) => {
    const { branchId, templateId, templateVersion, at } = call.body;
    const audit = await auditStore.createOnce(call, call.body.id, async (id) => {
      const { timeZone } = await branchStore.find(call, branchId);
      const checklist = await versionToAudit(call, templateId, templateVersion);
      const start = { id, branchId, templateId, auditorId: call.actor.id, startedAt: deviceTime(at, call.now) };
      const { items, issues, ...draft } = openDraft(start, checklist, timeZone);
      const saved = await auditStore.insert(call, { ...draft, receivedAt: call.now });
      await insertMany(call.db, 'auditItems', items);
      call.changed(['audits'], [branchId]);
      return saved;
    });
    return reportOf(call, audit);
  }),

  route(auditApi.mark, async (call) => {
    const { id: auditId, branchId, state } = await lockOwnAudit(call, call.params.id);
    const { itemId } = call.params;
    const stored = await lockItem(call, { auditId, itemId });
    if (!stored) throw notFound('That item');
    const { editedAt, ...patch } = call.body;
    const { changes, edited } = winningFields(stored.edited, patch, deviceTime(editedAt, call.now));
    const item = editItem(stored.item, changes);
    if (state === 'submitted') {
      // A late repeat of an edit that is already in the report is no change to it.
      if (isDeepStrictEqual(item, stored.item)) return item;
      throw alreadySubmitted();
    }
    const waiting = pendingPhotos(stored.item);
    const added = pendingPhotos(item).filter((key) => !waiting.includes(key));
    await attachMedia(call, added, { branchId, leadsOnly: true });
    await saveItem(call, item, edited);
    for (const photoKey of added) await checkPhoto.enqueue(call, { orgId: call.orgId, auditId, itemId, photoKey });
    call.changed(['auditItems'], [branchId]);
    return item;
  }),

  route(auditApi.submit, async (call) => {
    const audit = await lockOwnAudit(call, call.params.id);
    const submittedAt = deviceTime(call.body.at, call.now);
    return reportOf(call, audit.state === 'draft' ? await submitAudit(call, audit, submittedAt) : audit);
  }),

  route(auditApi.discard, async (call) => {
    const { id, branchId, state } = await lockOwnAudit(call, call.params.id);
    if (state === 'submitted') throw alreadySubmitted();
    await call.db.deleteFrom('audits').where('id', '=', id).execute();
    call.changed(['audits'], [branchId]);
  }),
];
