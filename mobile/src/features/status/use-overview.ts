import type { Branch } from '@branchline/domain/branches/records';
import { localDate, MINUTE } from '@branchline/domain/core/time';
import { statusApi } from '@branchline/domain/status/api';
import type { BranchOverview } from '@branchline/domain/status/records';
import { useCallback } from 'react';
import { branchesCreatedBy, branchWithWrites } from '@/src/features/branches/branch-writes';
import { useRead, type Read } from '@/src/lib/api/use-read';
import type { QueuedWrite } from '@/src/lib/queue/queued-write';
import { issueChangeBy, rowUnder, rowWithWrites } from './row-writes';

const NO_COUNTS = Array<null>(24).fill(null);

const emptyOverview = (branch: Branch): BranchOverview => ({
  branch,
  row: rowUnder(branch),
  today: localDate(branch.createdAt, branch.timeZone),
  manager: null,
  issues: [],
  plan: { done: 0, total: 0 },
  audits: [],
  traffic: { today: NO_COUNTS, usual: NO_COUNTS },
  people: [],
  deviceSeenAt: null,
});

export function useOverview(id: string): Read<BranchOverview> {
  const overlay = useCallback(
    (data: BranchOverview | undefined, writes: QueuedWrite[]) => {
      const created = branchesCreatedBy(writes).find((branch) => branch.id === id);
      const base = data ?? (created && emptyOverview(created));
      if (!base || writes.length === 0) return base;
      const branch = branchWithWrites(base.branch, writes);
      const row = branch === base.branch ? base.row : rowUnder(branch, base.row);
      return { ...base, branch, row: rowWithWrites(row, writes, issueChangeBy) };
    },
    [id],
  );
  return useRead(statusApi.overview, { params: { id } }, { branchId: id, overlay, every: 5 * MINUTE });
}
