import { seesBranch, type Actor } from '@branchline/domain/accounts/roles';
import { distinct } from '@branchline/domain/core/collections';
import { notAllowed, notFound } from '@branchline/domain/core/refusal';
import { sql } from 'kysely';
import { isAnyOf } from '#server/platform/database/bulk';
import type { MemberWork } from '#server/platform/http/route';
import type { OrgWork } from '#server/platform/work';

/** 404 for a branch that is unknown or another organisation's, 403 for one outside the actor's scope. */
export async function requireOwnBranches({ db, actor }: MemberWork, branchIds: string[]): Promise<void> {
  const wanted = distinct(branchIds);
  const found = await db
    .selectFrom('branches')
    .select('id')
    .where('orgId', '=', actor.orgId)
    .where(isAnyOf('id', wanted))
    .execute();
  if (found.length < wanted.length) throw notFound('That branch');
  if (!wanted.every((id) => seesBranch(actor, id))) throw notAllowed();
}

/** Makes a manager the manager of those of `joined` that have none, and takes them off the branches in `left`. */
export async function updateManagedBranches(
  work: OrgWork,
  person: Pick<Actor, 'id' | 'role'>,
  { joined, left = [] }: { joined: string[]; left?: string[] },
): Promise<void> {
  const taken = person.role === 'manager' ? joined : [];
  const { rows } = await sql<{ id: string }>`
    update branches set manager_id = case when manager_id is null then ${person.id}::uuid end
    where (manager_id is null and id = any(${taken})) or (manager_id = ${person.id} and id = any(${left}))
    returning id`.execute(work.db);
  work.changed(
    ['branches', 'status'],
    rows.map((branch) => branch.id),
  );
}
