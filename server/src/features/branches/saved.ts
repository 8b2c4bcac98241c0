import type { OrgWork } from '#server/platform/work';

/** Ends every write to branches: the other features follow, and open apps refresh. */
export async function branchesSaved(work: OrgWork, branchIds: string[]): Promise<void> {
  if (branchIds.length === 0) return;
  await work.announce('branchesChanged', { branchIds });
  work.changed(['branches'], branchIds);
}
