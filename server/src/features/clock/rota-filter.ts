import type { Actor } from '@branchline/domain/accounts/roles';
import type { QueryOf } from '@branchline/domain/core/endpoint';
import { notAllowed } from '@branchline/domain/core/refusal';
import type { shiftApi } from '@branchline/domain/workforce/api';
import { sql, type RawBuilder } from 'kysely';
import { branchStore } from '#server/features/branches/store';
import type { MemberWork } from '#server/platform/http/route';
import { inScope } from '#server/platform/records/scope';

type RotaTable = 'shifts' | 'clockEvents';

const readable = (actor: Actor, table: RotaTable): RawBuilder<boolean> =>
  actor.role === 'staff'
    ? sql`user_id = ${actor.id}`
    : sql`(user_id = ${actor.id} or ${inScope(actor, `${table}.branchId`)})`;

/** The condition for a list of shifts or clock events: what the actor may read, narrowed by the query. */
export async function rotaFilter(
  work: MemberWork,
  table: RotaTable,
  { branchId, userId, from, to }: QueryOf<typeof shiftApi.list>,
): Promise<RawBuilder<boolean>> {
  if (branchId) await branchStore.find(work, branchId);
  if (userId && userId !== work.actor.id && work.actor.role === 'staff') throw notAllowed();
  const conditions = [
    sql`org_id = ${work.orgId}`,
    readable(work.actor, table),
    branchId && sql`branch_id = ${branchId}`,
    userId && sql`user_id = ${userId}`,
    from && sql`date >= ${from}`,
    to && sql`date <= ${to}`,
  ];
  return sql`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}
