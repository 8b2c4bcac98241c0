import { auditApi } from '@branchline/domain/audits/api';
import type { Audit, AuditReport } from '@branchline/domain/audits/records';
import type { Listing } from '@branchline/domain/core/endpoint';
import { useCallback, useMemo } from 'react';
import { useBranches } from '@/src/features/branches/use-branches';
import { cachedAnswers, usePagedRead, useRead, type Read } from '@/src/lib/api/use-read';
import type { QueuedWrite } from '@/src/lib/queue/queued-write';
import { useQueue } from '@/src/lib/queue/use-queue';
import { useActor } from '@/src/lib/session';
import { keptChecklist } from './audit-writes';
import { auditListWithWrites, auditWithWrites, type AuditSurroundings } from './overlays';

function useSurroundings(): AuditSurroundings {
  const auditorId = useActor().id;
  const { zoneOf } = useBranches();
  return useMemo(() => ({ auditorId, zoneOf, checklistAt: keptChecklist }), [auditorId, zoneOf]);
}

export function useAudit(id: string): Read<AuditReport> {
  const around = useSurroundings();
  const overlay = useCallback(
    (known: AuditReport | undefined, writes: QueuedWrite[]) => auditWithWrites(id, known, writes, around),
    [id, around],
  );
  return useRead(auditApi.read, { params: { id } }, { overlay });
}

/** Worked out from all of this device's writes, since a list may be newer than the cached audit. */
function localAudit(id: string, around: AuditSurroundings): Audit | undefined {
  const cached = cachedAnswers(auditApi.read).find((answer) => answer.data.id === id);
  const writes = useQueue.getState().writes.filter((write) => write.state !== 'refused');
  return auditWithWrites(id, cached?.data, writes, around);
}

/** The history, or the drafts, of one branch or of all the user's. */
export function useAudits(
  state: Audit['state'],
  branchId: string | undefined,
): Read<Listing<Audit>> & { loadMore: () => void } {
  const around = useSurroundings();
  const overlay = useCallback(
    (data: Listing<Audit> | undefined, writes: QueuedWrite[]) => {
      const items = auditListWithWrites(data?.items ?? [], writes, (id) => localAudit(id, around)).filter(
        (audit) => audit.state === state && (!branchId || audit.branchId === branchId),
      );
      return data || items.length > 0 ? { items, nextCursor: data?.nextCursor ?? null } : undefined;
    },
    [state, branchId, around],
  );
  return usePagedRead(auditApi.list, { query: { state, branchId } }, { overlay });
}

/** True until every write and photo of the audit has reached the server. */
export const useUnsynced = (id: string): boolean =>
  useQueue(({ writes }) => writes.some((write) => write.recordId === id && write.state === 'waiting'));

/** True while the photo, or the write that attaches it, is still on the device. */
export const usePhotosUnsent = (photoKeys: readonly string[]): boolean =>
  useQueue(({ writes }) =>
    photoKeys.some((key) => writes.some((write) => write.state === 'waiting' && write.photoKeys.includes(key))),
  );
