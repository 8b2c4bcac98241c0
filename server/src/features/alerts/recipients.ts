import { sql } from 'kysely';
import { isAnyOf } from '#server/platform/database/bulk';
import type { OrgWork } from '#server/platform/work';

export async function hqAdminIds({ db, orgId }: OrgWork): Promise<string[]> {
  const admins = await db
    .selectFrom('users')
    .select('id')
    .where('orgId', '=', orgId)
    .where('role', '=', 'hq_admin')
    .where('active', '=', true)
    .execute();
  return admins.map((admin) => admin.id);
}

/** Each branch's manager, by branch id. A branch with no active manager is left out. */
export async function managerIdsOf({ db }: OrgWork, branchIds: readonly string[]): Promise<Map<string, string>> {
  const rows = await db
    .selectFrom('branches')
    .innerJoin('users', 'users.id', 'branches.managerId')
    .select(['branches.id as branchId', 'users.id as userId'])
    .where(isAnyOf('branches.id', branchIds))
    .where(sql<boolean>`users.active`)
    .execute();
  return new Map(rows.map((row) => [row.branchId, row.userId]));
}
