import { auditApi } from '@branchline/domain/audits/api';
import { editItem, openDraft, submission, submitBlock, type ChecklistVersion } from '@branchline/domain/audits/draft';
import type { Audit, AuditReport } from '@branchline/domain/audits/records';
import { groupBy, indexById } from '@branchline/domain/core/collections';
import { isWriteTo, type QueuedWrite } from '@/src/lib/queue/queued-write';

/** What the device knows beside the queue, and an audit needs. */
export interface AuditSurroundings {
  auditorId: string;
  zoneOf: (branchId: string) => string;
  checklistAt: (templateId: string, version: number | undefined) => ChecklistVersion | undefined;
}

function draftFrom(id: string, writes: QueuedWrite[], around: AuditSurroundings): AuditReport | undefined {
  const start = writes.find((write) => isWriteTo(write, auditApi.start));
  if (!start) return undefined;
  const { branchId, templateId, templateVersion } = start.input.body;
  const checklist = around.checklistAt(templateId, templateVersion);
  const fields = { id, branchId, templateId, auditorId: around.auditorId, startedAt: start.madeAt };
  return checklist && openDraft(fields, checklist, around.zoneOf(branchId));
}

/** An audit as it will be once this device's writes arrive. Untouched items keep their identity. */
export function auditWithWrites(
  id: string,
  known: AuditReport | undefined,
  allWrites: QueuedWrite[],
  around: AuditSurroundings,
): AuditReport | undefined {
  const writes = allWrites.filter((write) => write.recordId === id);
  const audit = known ?? draftFrom(id, writes, around);
  if (audit?.state !== 'draft' || writes.length === 0) return audit;
  const marks = groupBy(
    writes.filter((write) => isWriteTo(write, auditApi.mark)),
    (write) => write.input.params.itemId,
  );
  const items = audit.items.map((item) =>
    (marks.get(item.itemId) ?? []).reduce((edited, write) => editItem(edited, write.input.body), item),
  );
  const submit = writes.find((write) => isWriteTo(write, auditApi.submit));
  // A photo that was lost before it uploaded reopens the draft, as the server will.
  const submitted = submit && !submitBlock(items) && submission(items, submit.madeAt, around.zoneOf(audit.branchId));
  return { ...audit, items, ...submitted };
}

const newestFirst = (a: Audit, b: Audit): number => (a.date + a.startedAt < b.date + b.startedAt ? 1 : -1);

/** A list with the audits that this device has started, submitted or discarded. */
export function auditListWithWrites(
  listed: readonly Audit[],
  writes: QueuedWrite[],
  localAudit: (id: string) => Audit | undefined,
): Audit[] {
  const audits = indexById(listed);
  for (const write of writes) {
    const id = write.recordId ?? '';
    if (isWriteTo(write, auditApi.discard)) audits.delete(id);
    else if (isWriteTo(write, auditApi.submit) || (isWriteTo(write, auditApi.start) && !audits.has(id))) {
      const local = audits.get(id)?.state === 'submitted' ? undefined : localAudit(id);
      if (local) audits.set(id, local);
    }
  }
  return [...audits.values()].sort(newestFirst);
}
