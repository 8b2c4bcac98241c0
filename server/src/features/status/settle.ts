import type { Instant } from '@branchline/domain/core/time';
import { causesOf } from '@branchline/domain/status/causes';
import { standingOf, statusOf, type Standing, type StatusInputs } from '@branchline/domain/status/standing';
import { usualTotals } from '@branchline/domain/status/usual';
import { sql, type RawBuilder } from 'kysely';
import { insertMany, isAnyOf } from '#server/platform/database/bulk';
import type { OrgWork } from '#server/platform/work';
import { recordChanges, type Occasion, type StatusChange } from './changes';
import { gatherEvidence } from './evidence';

/** Branches of a chain mostly share their hours, so each distinct schedule is worked out once. */
export function standingsAt(now: Instant): (branch: StatusInputs) => Standing {
  const known = new Map<string, Standing>();
  return (branch) => {
    const key = JSON.stringify([
      branch.timeZone,
      branch.hours,
      branch.closures,
      branch.handSet,
      branch.handSetAttention,
    ]);
    const standing = known.get(key) ?? standingOf(branch, now);
    known.set(key, standing);
    return standing;
  };
}

/**
 * Works out the state of these branches from their records, and logs and announces each change of status.
 * It reads only after locking them, so of two concurrent writers the later one sees the work of both.
 * @returns the branches whose status changed
 */
export async function settle(work: OrgWork, branchIds: readonly string[], occasion: Occasion = {}): Promise<string[]> {
  const { db } = work;
  const branches = await db
    .selectFrom('branches')
    .select(['id', 'name', 'status', 'archived', 'timeZone', 'hours', 'closures', 'handSet', 'handSetAttention'])
    .where(isAnyOf('id', branchIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (branches.length === 0) return [];
  // Later than `work.now` if the lock was waited for; settling at the earlier time could undo an opening.
  const now = work.services.now();
  const earlier = await db
    .selectFrom('branchStates')
    .select(['branchId', 'causes', 'holdsUntil'])
    .where(isAnyOf('branchId', branchIds))
    .execute();
  const earlierOf = new Map(earlier.map((state) => [state.branchId, state]));
  const standingFor = standingsAt(now);
  const standings = branches.map((branch) => ({ branch, standing: standingFor(branch) }));
  const evidenceOf = await gatherEvidence(
    work,
    standings.map(({ branch, standing }) => ({ branchId: branch.id, date: standing.date })),
  );

  const changes: StatusChange[] = [];
  const states = standings.map(({ branch, standing }) => {
    const evidence = evidenceOf(branch.id);
    const causes = causesOf(evidence, standing.handSetAttention);
    const status = statusOf(standing.underneath, causes);
    if (status !== branch.status) {
      changes.push({ branch, status, standing, causes, evidence, earlier: earlierOf.get(branch.id) });
    }
    const { date, holdsUntil, underneath, openedAt, text: openingText } = standing;
    const { openIssues, hadCounter } = evidence;
    const summary = { causes, openIssues, hadCounter, usualTotals: usualTotals(evidence.usualDays) };
    return { branchId: branch.id, date, holdsUntil, underneath, openedAt, openingText, ...summary };
  });
  const replaced = Object.keys(states[0] ?? {}).map(
    (field) => sql`${sql.ref(field)} = ${sql.ref(`excluded.${field}`)}`,
  );
  await insertMany(db, 'branchStates', states, sql`on conflict (branch_id) do update set ${sql.join(replaced)}`);
  if (changes.length > 0) await recordChanges({ ...work, now }, changes, occasion);
  return changes.map((change) => change.branch.id);
}

/** Settles branches that time has overtaken, and tells open apps. */
export async function settleExpired(work: OrgWork, branchIds: readonly string[]): Promise<void> {
  if (branchIds.length === 0) return;
  await settle(work, branchIds);
  work.changed(['status'], branchIds);
}

/**
 * Makes the stored status right at the moment of reading, without waiting for the sweep.
 * @returns the time zones of the branches that meet the condition.
 */
export async function catchUp(work: OrgWork, condition: RawBuilder<boolean>): Promise<string[]> {
  const { rows } = await sql<{ timeZone: string; expired: string[] | null }>`
    select time_zone, array_agg(id::text) filter (where holds_until is null or holds_until <= ${work.now}) as expired
    from branches left join branch_states on branch_id = id where ${condition} group by time_zone`.execute(work.db);
  await settleExpired(
    work,
    rows.flatMap((row) => row.expired ?? []),
  );
  return rows.map((row) => row.timeZone);
}
