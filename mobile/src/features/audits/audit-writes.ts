import { auditApi } from '@branchline/domain/audits/api';
import type { ChecklistVersion, ItemEdit } from '@branchline/domain/audits/draft';
import type { AuditItemResult, ChecklistTemplate } from '@branchline/domain/audits/records';
import { distinct } from '@branchline/domain/core/collections';
import { newId } from '@/src/lib/new-id';
import { queueWrite } from '@/src/lib/queue/writes';
import { recall, remember } from '@/src/lib/storage/remembered';

const versionKey = (templateId: string, version?: number): string => `checklist/${templateId}/${version}`;

/** The version that an audit began on. It is kept apart from the cache, which may move on to a newer one. */
export const keptChecklist = (templateId: string, version: number | undefined): ChecklistVersion | undefined =>
  recall(versionKey(templateId, version));

/** Returns the id of the new draft. */
export async function startAudit(branchId: string, checklist: ChecklistTemplate): Promise<string> {
  const body = { id: newId(), branchId, templateId: checklist.id, templateVersion: checklist.version };
  remember(versionKey(checklist.id, checklist.version), checklist);
  await queueWrite(auditApi.start, { body }, { label: `Start audit: ${checklist.name}` });
  return body.id;
}

export const editAuditItem = ({ auditId, itemId, position }: AuditItemResult, edit: ItemEdit): Promise<void> =>
  queueWrite(
    auditApi.mark,
    { params: { id: auditId, itemId }, body: edit },
    { label: `Audit item ${position + 1}: ${edit.photoKeys ? 'photos' : 'mark or note'}`, photoKeys: edit.photoKeys },
  );

export const addItemPhoto = (item: AuditItemResult, key: string): Promise<void> =>
  editAuditItem(item, { photoKeys: distinct([...item.photoKeys, key]) });

export const removeItemPhoto = (item: AuditItemResult, key: string): Promise<void> =>
  editAuditItem(item, { photoKeys: item.photoKeys.filter((other) => other !== key) });

/** Adds before it removes, so that an interruption never loses the photo. */
export async function moveItemPhoto(key: string, from: AuditItemResult, to: AuditItemResult): Promise<void> {
  await addItemPhoto(to, key);
  await removeItemPhoto(from, key);
}
