import { hasRole, MANAGERS, ROLE_NAMES } from '@branchline/domain/accounts/roles';
import type { User } from '@branchline/domain/accounts/records';
import { invalidField } from '@branchline/domain/core/refusal';
import { sql } from 'kysely';
import type { OrgWork } from '#server/platform/work';

/** Why a member cannot manage a branch, if they cannot. */
export function whyNotManager({ name, role, active }: Pick<User, 'name' | 'role' | 'active'>): string | undefined {
  if (!active || !role) return `${name} is deactivated`;
  if (hasRole({ role }, MANAGERS)) return undefined;
  return `${name} has the role ${ROLE_NAMES[role]}. Make them a branch manager first`;
}

export async function requireManager({ db, orgId }: OrgWork, userId: string): Promise<void> {
  const person = await db
    .selectFrom('users')
    .select(['name', 'role', 'active'])
    .where('id', '=', userId)
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  const problem = person ? whyNotManager(person) : 'Choose a manager from your organisation';
  if (problem) throw invalidField('managerId', problem);
}

/** Brings each of these branches into the scope of its manager. */
export async function letManagersIn(work: OrgWork, branchIds: readonly string[]): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    update users set branch_ids = array(select distinct unnest(users.branch_ids || managed.ids))
    from (select manager_id, array_agg(id) as ids from branches where id = any(${branchIds}) group by manager_id) as managed
    where users.id = managed.manager_id and users.role = 'manager' and not users.branch_ids @> managed.ids
    returning users.id`.execute(work.db);
  if (rows.length === 0) return;
  const userIds = rows.map((user) => user.id);
  work.changed(['people'], null);
  work.deliver({ kind: 'personal-change', userIds, topics: ['account'] });
  for (const id of userIds) work.deliver({ kind: 'reconnect', userOrSessionId: id });
}
