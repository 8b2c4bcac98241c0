import { seesBranch } from '@branchline/domain/accounts/roles';
import type { AssignmentInput } from '@branchline/domain/assignments/api';
import { branchesReached } from '@branchline/domain/assignments/rules';
import type { Branch } from '@branchline/domain/branches/records';
import type { BranchTarget } from '@branchline/domain/branches/target';
import { LIMITS } from '@branchline/domain/core/limits';
import { invalidField, notAllowed, notFound } from '@branchline/domain/core/refusal';
import { countOf } from '@branchline/domain/core/text';
import { isAnyOf } from '#server/platform/database/bulk';
import type { MemberWork } from '#server/platform/http/route';
import type { OrgWork } from '#server/platform/work';

const TARGET_FIELDS = ['id', 'name', 'region', 'tags', 'archived', 'timeZone', 'managerId'] as const;
export type TargetBranch = Pick<Branch, (typeof TARGET_FIELDS)[number]>;

/** Every branch that a target could match. A picked list reads only its own rows. */
export function candidatesFor({ db, orgId }: OrgWork, target: BranchTarget): Promise<TargetBranch[]> {
  const filters = target.all === true || Boolean(target.regions?.length || target.tags?.length);
  return db
    .selectFrom('branches')
    .select(TARGET_FIELDS)
    .where('orgId', '=', orgId)
    .$if(!filters, (select) => select.where(isAnyOf('id', target.branchIds ?? [])))
    .execute();
}

/** The actor's branches in a target. Naming one that is unknown or not theirs refuses the whole request. */
export async function resolveTarget(work: MemberWork, target: BranchTarget): Promise<TargetBranch[]> {
  const candidates = await candidatesFor(work, target);
  const known = new Set(candidates.map((branch) => branch.id));
  const picked = target.branchIds ?? [];
  if (picked.some((id) => !known.has(id))) throw notFound('That branch');
  if (picked.some((id) => !seesBranch(work.actor, id))) throw notAllowed();
  const branches = branchesReached(candidates, target, work.actor);
  if (branches.length === 0) throw invalidField('target', 'Choose at least one branch');
  requireWithinLimit(branches.length);
  return branches;
}

export function requireWithinLimit(branchCount: number): void {
  if (branchCount <= LIMITS.targetBranches) return;
  throw invalidField('target', `Use at most ${countOf(LIMITS.targetBranches, 'branch', 'branches')}`);
}

/** A named person must be active, and work at every one of the branches. */
export async function requireAssignee(
  { db, orgId }: OrgWork,
  { assigneeId }: Pick<AssignmentInput, 'assigneeId'>,
  branches: readonly TargetBranch[],
): Promise<void> {
  if (!assigneeId) return;
  const person = await db
    .selectFrom('users')
    .select(['name', 'role', 'branchIds', 'active'])
    .where('id', '=', assigneeId)
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  if (!person?.role) throw notFound('That person');
  const { name, role, branchIds, active } = person;
  if (!active) throw invalidField('assigneeId', `${name} has been deactivated`);
  const elsewhere = branches.find((branch) => !seesBranch({ role, branchIds }, branch.id));
  if (elsewhere) throw invalidField('assigneeId', `That person does not work at ${elsewhere.name}`);
}
