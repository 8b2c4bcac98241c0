import { pendingPhotos } from '@branchline/domain/audits/photo-check';
import type { Audit, AuditItemResult, AuditReport } from '@branchline/domain/audits/records';
import type { EditTimes } from '@branchline/domain/core/merge';
import { withoutEditTimes } from '#server/platform/records/paging';
import { recordStore } from '#server/platform/records/record-store';
import type { OrgWork } from '#server/platform/work';

export const checklistStore = recordStore('checklistTemplates', { noun: 'That checklist' });
export const auditStore = recordStore('audits', { noun: 'That audit' });

export type ItemKey = Pick<AuditItemResult, 'auditId' | 'itemId'>;

const ITEM_FIELDS = [
  'auditId',
  'itemId',
  'position',
  'text',
  'requiresPhoto',
  'weight',
  'result',
  'note',
  'photoKeys',
  'checks',
  'aiMatch',
  'aiConfidence',
  'aiNote',
  'needsReview',
] as const;

export const itemsOf = ({ db }: OrgWork, auditId: string): Promise<AuditItemResult[]> =>
  db.selectFrom('auditItems').select(ITEM_FIELDS).where('auditId', '=', auditId).orderBy('position').execute();

export async function lockItem(
  { db }: OrgWork,
  { auditId, itemId }: ItemKey,
): Promise<{ item: AuditItemResult; edited: EditTimes } | undefined> {
  const row = await db
    .selectFrom('auditItems')
    .select([...ITEM_FIELDS, 'edited'])
    .where('auditId', '=', auditId)
    .where('itemId', '=', itemId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return row && { item: withoutEditTimes(row), edited: row.edited };
}

export async function saveItem({ db, now }: OrgWork, item: AuditItemResult, edited: EditTimes): Promise<void> {
  const { auditId, itemId, checks, ...fields } = item;
  await db
    .updateTable('auditItems')
    .set({
      ...fields,
      checks: JSON.stringify(checks),
      checkingSince: pendingPhotos(item).length > 0 ? now : null,
      edited: JSON.stringify(edited),
    })
    .where('auditId', '=', auditId)
    .where('itemId', '=', itemId)
    .execute();
}

export async function reportOf(work: OrgWork, audit: Audit): Promise<AuditReport> {
  const issues = await work.db
    .selectFrom('issues')
    .selectAll()
    .where('sourceAuditId', '=', audit.id)
    .orderBy('severity', 'desc')
    .orderBy('id')
    .execute();
  return { ...audit, items: await itemsOf(work, audit.id), issues: issues.map(withoutEditTimes) };
}
