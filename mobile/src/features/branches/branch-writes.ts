import { branchApi } from '@branchline/domain/branches/api';
import { type Branch, type BranchEntry } from '@branchline/domain/branches/records';
import { branchesInTarget, type BranchTarget } from '@branchline/domain/branches/target';
import { statusApi } from '@branchline/domain/status/api';
import { handSetFields } from '@branchline/domain/status/standing';
import { isWriteTo, type QueuedWrite } from '@/src/lib/queue/queued-write';
import { useSession } from '@/src/lib/session';

// What this device's queued writes make of branches, so that they show at once and offline.

function createdBy(write: QueuedWrite): Branch | undefined {
  if (!isWriteTo(write, branchApi.create)) return undefined;
  const { id = '', name, timeZone, code, addressText = '', region, tags = [], managerId, hours } = write.input.body;
  return {
    id,
    name,
    timeZone,
    addressText,
    tags,
    code: code || null,
    region: region || null,
    managerId: managerId ?? null,
    hours: hours ?? null,
    closures: [],
    handSet: null,
    handSetAttention: null,
    orgId: useSession.getState().account?.user.orgId ?? '',
    status: 'open',
    statusUpdatedAt: write.madeAt,
    archived: false,
    createdAt: write.madeAt,
  };
}

export const branchesCreatedBy = (writes: QueuedWrite[]): Branch[] => writes.flatMap((write) => createdBy(write) ?? []);

/** The fields that an edit of this branch sets. */
export function fieldsEditedBy(write: QueuedWrite, id: string): Partial<Branch> | undefined {
  if (!isWriteTo(write, branchApi.edit) || write.input.params.id !== id) return undefined;
  const { editedAt: _editedAt, ...fields } = write.input.body;
  return fields;
}

function changeBy(write: QueuedWrite, branch: Branch): Partial<Branch> | undefined {
  const isTargeted = (target: BranchTarget): boolean => branchesInTarget([branch], target).length > 0;
  const closuresBut = (id?: string): Branch['closures'] => branch.closures.filter((closure) => closure.id !== id);
  if (isWriteTo(write, branchApi.setHours) && isTargeted(write.input.body.target)) {
    return { hours: write.input.body.hours };
  }
  if (isWriteTo(write, branchApi.addClosure) && isTargeted(write.input.body.target)) {
    const { id = '', from, to, note = '' } = write.input.body;
    return { closures: [...closuresBut(id), { id, from, to, note }] };
  }
  if (isWriteTo(write, branchApi.removeClosure) && isTargeted(write.input.body.target)) {
    return { closures: closuresBut(write.input.params.id) };
  }
  if (write.recordId !== branch.id) return undefined;
  if (isWriteTo(write, statusApi.set)) {
    const { status, note = '', until = null } = write.input.body;
    const by = useSession.getState().account?.user.id ?? '';
    return handSetFields(branch, { status, note, until, by, at: write.madeAt });
  }
  return isWriteTo(write, statusApi.clear)
    ? { handSet: null, handSetAttention: null }
    : fieldsEditedBy(write, branch.id);
}

/** The same object when no write concerns the branch. */
export const branchWithWrites = (branch: Branch, writes: QueuedWrite[]): Branch =>
  writes.reduce((current, write) => {
    const change = changeBy(write, current);
    return change ? { ...current, ...change } : current;
  }, branch);

export function overlayDirectory(
  data: { items: BranchEntry[] } | undefined,
  writes: QueuedWrite[],
): { items: BranchEntry[] } | undefined {
  const own = writes.filter((write) => isWriteTo(write, branchApi.create) || isWriteTo(write, branchApi.edit));
  if (own.length === 0) return data;
  const known = data?.items ?? [];
  const added = branchesCreatedBy(own).filter((branch) => !known.some((entry) => entry.id === branch.id));
  return {
    items: [...known, ...added].map((entry) =>
      own.reduce((current, write) => ({ ...current, ...fieldsEditedBy(write, entry.id) }), entry),
    ),
  };
}
