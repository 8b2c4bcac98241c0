import { distinct, groupBy, indexById } from '@branchline/domain/core/collections';
import { notFound } from '@branchline/domain/core/refusal';
import { deviceTime, type Instant } from '@branchline/domain/core/time';
import type { Issue } from '@branchline/domain/issues/records';
import { CRITICAL, draftIssue, type NewIssue } from '@branchline/domain/issues/rules';
import { sql } from 'kysely';
import { notify } from '#server/features/alerts/notify';
import { hqAdminIds, managerIdsOf } from '#server/features/alerts/recipients';
import { attachMedia } from '#server/features/media/attach';
import { insertMany, isAnyOf } from '#server/platform/database/bulk';
import type { MemberWork } from '#server/platform/http/route';
import { requireBranch } from '#server/platform/records/scope';

async function branchesOf({ db, orgId }: MemberWork, records: readonly { branchId: string }[]) {
  const ids = distinct(records.map((record) => record.branchId));
  return indexById(
    await db
      .selectFrom('branches')
      .select(['id', 'name', 'timeZone'])
      .where(isAnyOf('id', ids))
      .where('orgId', '=', orgId)
      .execute(),
  );
}

/** Tells each branch's manager and HQ, once an issue. It returns who knows, by branch. */
async function raiseAlarm(work: MemberWork, critical: readonly Issue[]): Promise<Map<string, string[]>> {
  if (critical.length === 0) return new Map();
  const branches = await branchesOf(work, critical);
  const managers = await managerIdsOf(work, [...branches.keys()]);
  const hq = await hqAdminIds(work);
  const told = new Map(
    [...branches.keys()].map((id) => [id, distinct([work.actor.id, managers.get(id) ?? [], hq].flat())]),
  );
  const alerts = critical.flatMap(({ id, branchId, title }) =>
    (told.get(branchId) ?? [])
      .filter((userId) => userId !== work.actor.id)
      .map((userId) => ({
        userId,
        title: `Critical issue: ${title}`,
        body: `${branches.get(branchId)?.name} needs attention · From ${work.actor.name}`,
        targetType: 'issue' as const,
        targetId: id,
        onceKey: `critical:${id}`,
      })),
  );
  await notify(work, alerts);
  return told;
}

/** Lets status and open screens follow a change. `alarming` are those that have just become critical. */
export async function reportIssues(
  work: MemberWork,
  issues: readonly Issue[],
  alarming: readonly Issue[] = [],
): Promise<void> {
  const told = await raiseAlarm(work, alarming);
  const branchIds = distinct(issues.map((issue) => issue.branchId)).sort();
  for (const branchId of branchIds)
    await work.announce('attentionInputChanged', { branchId, alreadyTold: told.get(branchId) ?? [] });
  if (branchIds.length > 0) work.changed(['issues'], branchIds);
}

/** Logs issues and returns those that were new: one whose id is known changes nothing. */
export async function logIssues(work: MemberWork, inputs: readonly (NewIssue & { at?: Instant })[]): Promise<Issue[]> {
  if (inputs.length === 0) return [];
  const branches = await branchesOf(work, inputs);
  const drafts = inputs.map((input) => {
    const branch = branches.get(input.branchId);
    if (!branch) throw notFound('That branch');
    requireBranch(work.actor, branch.id);
    return draftIssue(input, branch.timeZone, work.actor.id, deviceTime(input.at, work.now));
  });
  const withPhotos = drafts.filter((issue) => issue.photoKeys.length > 0);
  for (const [branchId, issues] of groupBy(withPhotos, (issue) => issue.branchId)) {
    await attachMedia(work, distinct(issues.flatMap((issue) => issue.photoKeys)), { branchId });
  }
  const rows = drafts.map((issue) => ({ ...issue, receivedAt: work.now }));
  const saved = indexById(
    await insertMany<'issues', { id: string }>(work.db, 'issues', rows, sql`on conflict do nothing returning id`),
  );
  const fresh = drafts.filter(({ id }) => saved.has(id));
  await reportIssues(
    work,
    fresh,
    fresh.filter((issue) => issue.severity === CRITICAL),
  );
  return fresh;
}
