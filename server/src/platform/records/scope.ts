import { seesAllBranches, seesBranch, type Actor } from '@branchline/domain/accounts/roles';
import { notAllowed } from '@branchline/domain/core/refusal';
import { sql, type RawBuilder } from 'kysely';
import { isAnyOf } from '../database/bulk';

/**
 * The condition that keeps a query to the actor's organisation and branches.
 * @example db.selectFrom('issues').where(inScope(actor, 'issues.branchId'))
 */
export function inScope(actor: Actor, branchColumn: `${string}.${string}`): RawBuilder<boolean> {
  const inOrg = sql<boolean>`${sql.ref(branchColumn.replace(/\..*/, '.orgId'))} = ${actor.orgId}`;
  return seesAllBranches(actor) ? inOrg : sql<boolean>`${inOrg} and ${isAnyOf(branchColumn, actor.branchIds)}`;
}

export function requireBranch(actor: Actor, branchId: string): void {
  if (!seesBranch(actor, branchId)) throw notAllowed();
}
