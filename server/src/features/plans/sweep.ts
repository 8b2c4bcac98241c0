import { groupBy } from '@branchline/domain/core/collections';
import type { PlanBranch } from '@branchline/domain/plans/records';
import { generationAt } from '@branchline/domain/plans/rules';
import { sql } from 'kysely';
import { insertMany, isAnyOf } from '#server/platform/database/bulk';
import type { Services } from '#server/platform/services';
import { forEachOrg, type OrgWork } from '#server/platform/work';
import { generatePlans, planBranches, todayAt } from './generation';

/** Branches in one transaction: few enough that requests are answered in between, even on one connection. */
const BATCH = 50;

async function takeTurn(work: OrgWork, branchIds: string[]): Promise<void> {
  const turns = (await planBranches(work, branchIds)).map((branch) => ({
    branch,
    ...generationAt(branch.timeZone, work.now),
  }));
  await generatePlans(
    work,
    turns.flatMap(({ branch, date }) => (date ? { branch, date } : [])),
  );
  await insertMany(
    work.db,
    'planTurns',
    turns.map(({ branch, nextAt }) => ({ branchId: branch.id, nextAt })),
    sql`on conflict (branch_id) do update set next_at = excluded.next_at`,
  );
}

/** Generates today's plan for every branch whose 00:05 has come since its last one. */
export async function sweepPlans(services: Services): Promise<void> {
  const due = await services.database.db
    .selectFrom('branches')
    .leftJoin('planTurns', 'planTurns.branchId', 'branches.id')
    .select(['branches.id', 'branches.orgId'])
    .where(sql<boolean>`not archived and (next_at is null or next_at <= ${services.now()})`)
    .execute();
  for (const [orgId, branches] of groupBy(due, (branch) => branch.orgId)) {
    for (let first = 0; first < branches.length; first += BATCH) {
      const ids = branches.slice(first, first + BATCH).map(({ id }) => id);
      await forEachOrg(services, [orgId], (work) => takeTurn(work, ids));
    }
  }
}

/** Brings today's plans up to date after a change: at once for a few branches, and by the next sweep for many. */
export async function catchUp(work: OrgWork, branches: readonly PlanBranch[]): Promise<void> {
  if (branches.length <= BATCH) await generatePlans(work, todayAt(branches, work.now));
  const ids = branches.map(({ id }) => id);
  await work.db.deleteFrom('planTurns').where(isAnyOf('branchId', ids)).execute();
}
