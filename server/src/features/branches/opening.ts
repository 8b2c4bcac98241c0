import { randomUUID } from 'node:crypto';
import type { branchApi } from '@branchline/domain/branches/api';
import { formatClosureDates, summariseWeek } from '@branchline/domain/branches/hours-text';
import { BRANCH_ENTRY_FIELDS, type Closure } from '@branchline/domain/branches/records';
import { branchesInTarget, type BranchTarget } from '@branchline/domain/branches/target';
import type { BodyOf } from '@branchline/domain/core/endpoint';
import { invalidField } from '@branchline/domain/core/refusal';
import { deviceTime } from '@branchline/domain/core/time';
import { sql, type RawBuilder } from 'kysely';
import { requireOwnBranches } from '#server/features/people/branch-duties';
import { logSetting } from '#server/features/status/events';
import type { MemberWork } from '#server/platform/http/route';
import { inScope } from '#server/platform/records/scope';
import { branchesSaved } from './saved';

/** Updates those of the target's branches that meet `where`, and returns their ids. */
async function updateTarget(
  call: MemberWork,
  target: BranchTarget,
  { set, where }: Record<'set' | 'where', RawBuilder<unknown>>,
): Promise<string[]> {
  await requireOwnBranches(call, target.branchIds ?? []);
  const own = await call.db
    .selectFrom('branches')
    .select(BRANCH_ENTRY_FIELDS)
    .where(inScope(call.actor, 'branches.id'))
    .execute();
  const ids = branchesInTarget(own, target).map((branch) => branch.id);
  if (ids.length === 0) throw invalidField('target', 'Choose at least one branch');
  const { rows } = await sql<{ id: string }>`
    update branches set ${set} where id = any(${ids}) and ${where} returning id`.execute(call.db);
  return rows.map((row) => row.id);
}

async function finish(call: MemberWork, ids: string[], title: string, why: string): Promise<{ changed: number }> {
  await logSetting(call, ids, title, why);
  await branchesSaved(call, ids);
  return { changed: ids.length };
}

export async function setHours(
  call: MemberWork,
  { target, hours, editedAt }: BodyOf<typeof branchApi.setHours>,
): Promise<{ changed: number }> {
  const at = deviceTime(editedAt, call.now);
  const value = sql`${hours && JSON.stringify(hours)}::jsonb`;
  const ids = await updateTarget(call, target, {
    set: sql`hours = ${value}, edited = edited || jsonb_build_object('hours', ${at}::text)`,
    where: sql`hours is distinct from ${value} and coalesce((edited ->> 'hours')::timestamptz <= ${at}, true)`,
  });
  return finish(call, ids, 'Opening hours changed', summariseWeek(hours));
}

const hasClosure = (id: string): RawBuilder<boolean> => sql`closures @> ${JSON.stringify([{ id }])}::jsonb`;

export async function addClosure(
  call: MemberWork,
  { id = randomUUID(), target, from, to, note = '' }: BodyOf<typeof branchApi.addClosure>,
): Promise<{ id: string; changed: number }> {
  const closure: Closure = { id, from, to, note };
  const ids = await updateTarget(call, target, {
    set: sql`closures = closures || ${JSON.stringify([closure])}::jsonb`,
    where: sql`not ${hasClosure(id)}`,
  });
  const why = [formatClosureDates(closure), note].filter(Boolean).join(': ');
  return { id, ...(await finish(call, ids, 'Closure added', why)) };
}

export async function removeClosure(call: MemberWork, id: string, target: BranchTarget): Promise<{ changed: number }> {
  const holder = await call.db
    .selectFrom('branches')
    .select('closures')
    .where(inScope(call.actor, 'branches.id'))
    .where(hasClosure(id))
    .limit(1)
    .executeTakeFirst();
  const closure = holder?.closures.find((each) => each.id === id);
  const ids = await updateTarget(call, target, {
    set: sql`closures = jsonb_path_query_array(closures, '$[*] ? (@.id != $id)', ${JSON.stringify({ id })}::jsonb)`,
    where: hasClosure(id),
  });
  return finish(call, ids, 'Closure removed', closure ? formatClosureDates(closure) : '');
}
