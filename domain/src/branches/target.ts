import { object, type InferType } from 'yup';
import { branchIdList, flag, listOf, shortText } from '../core/fields';
import { foldText } from '../core/text';
import type { BranchEntry } from './records';

export const targetSchema = object({
  all: flag(),
  branchIds: branchIdList(),
  regions: listOf(shortText().required(), 1000, 'regions'),
  tags: listOf(shortText().required(), 1000, 'tags'),
  excludeBranchIds: branchIdList(),
});
/** Which branches get a schedule or an assignment. */
export type BranchTarget = InferType<typeof targetSchema>;

/** Picked branches plus those that match the filter. Regions and tags together narrow the filter. */
export function branchesInTarget<Entry extends Pick<BranchEntry, 'id' | 'region' | 'tags' | 'archived'>>(
  branches: readonly Entry[],
  target: BranchTarget,
): Entry[] {
  const picked = new Set(target.branchIds);
  const excluded = new Set(target.excludeBranchIds);
  const regions = new Set(target.regions?.map(foldText));
  const tags = new Set(target.tags?.map(foldText));
  const hasFilter = target.all === true || regions.size > 0 || tags.size > 0;
  const matchesFilter = (branch: Entry): boolean =>
    (regions.size === 0 || regions.has(foldText(branch.region ?? ''))) &&
    (tags.size === 0 || branch.tags.some((tag) => tags.has(foldText(tag))));
  return branches.filter(
    (branch) =>
      !branch.archived && !excluded.has(branch.id) && (picked.has(branch.id) || (hasFilter && matchesFilter(branch))),
  );
}
