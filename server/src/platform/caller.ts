import type { User } from '@branchline/domain/accounts/records';
import type { Actor } from '@branchline/domain/accounts/roles';
import { notAllowed, signedOut } from '@branchline/domain/core/refusal';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from './database/database';

/** A signed-in account, which may have no organisation yet. */
export type Caller = Pick<User, 'id' | 'orgId' | 'name' | 'role' | 'branchIds'> & { sessionId: string };

/** Read on every request, so that a change of role or a deactivation applies at once. */
export async function findCaller(
  db: Db,
  sessionId: string | undefined,
  alsoSelect: RawBuilder<unknown> = sql`null`,
): Promise<Caller> {
  if (!sessionId) throw signedOut();
  const { rows } = await sql<Caller>`
    select users.id, users.org_id, users.name, users.role, users.branch_ids, sessions.id as session_id,
           ${alsoSelect} as binding
    from sessions join users on users.id = sessions.user_id
    where sessions.id = ${sessionId} and users.active`.execute(db);
  if (!rows[0]) throw signedOut();
  return rows[0];
}

export function asActor({ id, orgId, name, role, branchIds }: Caller): Actor {
  if (!orgId || !role) throw notAllowed();
  return { id, orgId, name, role, branchIds };
}
