import { checklistApi } from '@branchline/domain/audits/api';
import { completeItems } from '@branchline/domain/audits/checklist';
import type { ChecklistTemplate } from '@branchline/domain/audits/records';
import type { Listing } from '@branchline/domain/core/endpoint';
import { LIMITS } from '@branchline/domain/core/limits';
import { compareNames } from '@branchline/domain/core/text';
import { useRead, type Read } from '@/src/lib/api/use-read';
import { collectionOverlay } from '@/src/lib/queue/collection-overlay';
import { isWriteTo, type QueuedWrite } from '@/src/lib/queue/queued-write';

type Checklists = Listing<ChecklistTemplate>;
const ACTIVE_CHECKLISTS = { query: { limit: LIMITS.pageSize } };

const withWrites = collectionOverlay(checklistApi, ({ id, name, type, items }, write): ChecklistTemplate => ({
  id,
  orgId: '',
  name,
  type,
  version: 1,
  items: completeItems(items, id),
  archived: false,
  createdAt: write.madeAt,
}));

/** Only the server numbers versions, so an audit cannot begin on an edit that is still queued. */
const withCreates = (data: Checklists | undefined, writes: QueuedWrite[]): Checklists | undefined =>
  withWrites(
    data,
    writes.filter((write) => isWriteTo(write, checklistApi.create)),
  );

interface ChecklistsRead {
  read: Read<Checklists>;
  checklists: ChecklistTemplate[];
}

const byName = (read: Read<Checklists>, archived: boolean): ChecklistsRead => ({
  read,
  checklists: (read.data?.items ?? [])
    .filter((checklist) => checklist.archived === archived)
    .sort((a, b) => compareNames(a.name, b.name)),
});

/** Checklists as their editor sees them, with this device's queued edits. */
export function useChecklists(archived = false): ChecklistsRead {
  const input = archived ? { query: { ...ACTIVE_CHECKLISTS.query, archived } } : ACTIVE_CHECKLISTS;
  return byName(useRead(checklistApi.list, input, { overlay: withWrites }), archived);
}

/** The checklists that an audit can begin on, also offline. */
export const useAuditableChecklists = (): ChecklistsRead =>
  byName(useRead(checklistApi.list, ACTIVE_CHECKLISTS, { overlay: withCreates }), false);
