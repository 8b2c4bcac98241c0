import type { Branch, BranchStatus } from '@branchline/domain/branches/records';
import { addTime, HOUR, type Instant } from '@branchline/domain/core/time';
import { causeName, type Evidence } from '@branchline/domain/status/causes';
import type { Cause } from '@branchline/domain/status/records';
import type { Standing } from '@branchline/domain/status/standing';
import { sql } from 'kysely';
import { notify } from '#server/features/alerts/notify';
import { managerIdsOf } from '#server/features/alerts/recipients';
import { isAnyOf } from '#server/platform/database/bulk';
import type { BranchState } from '#server/platform/database/tables/status';
import type { OrgWork } from '#server/platform/work';
import { logEvents, type NewEvent } from './events';

export interface Occasion {
  /** Who changed a setting, when that is what happened. */
  by?: string;
  /** People who know already, and get no alert. */
  alreadyTold?: string[];
}

export interface StatusChange {
  /** With the status that it had. */
  branch: Pick<Branch, 'id' | 'name' | 'status' | 'archived'>;
  status: BranchStatus;
  standing: Standing;
  causes: Cause[];
  evidence: Evidence;
  /** Missing for a new branch. */
  earlier: Pick<BranchState, 'causes' | 'holdsUntil'> | undefined;
}

export const attentionTitle = (name: string, status: string): string =>
  `${name} ${status === 'attention' ? 'needs attention' : 'no longer needs attention'}`;

/** Who resolved each of the issues that held these branches in attention. */
async function resolversOf({ db }: OrgWork, changes: StatusChange[]): Promise<Map<string, string>> {
  const ids = changes.flatMap(({ earlier }) => earlier?.causes ?? []).flatMap((cause) => cause.id ?? []);
  if (ids.length === 0) return new Map();
  const issues = await db.selectFrom('issues').select(['id', 'moves']).where(isAnyOf('id', ids)).execute();
  return new Map(
    issues.flatMap(({ id, moves }) => moves.filter((move) => move.to === 'resolved').map((move) => [id, move.by])),
  );
}

/** A change that the clock made is dated when it fell due, and not when it was noticed. */
function dateOf({ earlier, causes }: StatusChange, now: Instant): Instant {
  if (!earlier) return causes[0]?.since ?? now;
  return earlier.holdsUntil <= now && earlier.holdsUntil > addTime(now, -HOUR) && causes.length === 0
    ? earlier.holdsUntil
    : now;
}

function explain(change: StatusChange, resolvers: Map<string, string>): Pick<NewEvent, 'title' | 'why' | 'by'> {
  const { status, causes, standing, evidence, earlier } = change;
  const names = (list: Cause[]): string => list.map(causeName).join('; ');
  if (causes[0]) return { title: 'Needs attention', why: names(causes), by: causes[0].by };
  const last = earlier?.causes[0];
  if (!last) return { title: status === 'open' ? 'Opened' : 'Closed', why: standing.why, by: null };
  const auditor = evidence.audits.find((audit) => audit.type === last.audit?.type)?.auditorId;
  return {
    title: `Back to ${status}`,
    why: `Cleared: ${names(earlier.causes)}`,
    by: auditor ?? resolvers.get(last.id ?? '') ?? null,
  };
}

/** Saves new statuses, puts them on the timeline, and tells each manager whose branch entered or left attention. */
export async function recordChanges(work: OrgWork, changes: StatusChange[], occasion: Occasion): Promise<void> {
  const { alreadyTold = [] } = occasion;
  const resolvers = await resolversOf(work, changes);
  const logged = changes.map((change) => {
    const { branch, status } = change;
    const explained = explain(change, resolvers);
    const by = occasion.by ?? explained.by;
    const crossesAttention = status === 'attention' || branch.status === 'attention';
    const event: NewEvent = {
      ...explained,
      branchId: branch.id,
      at: occasion.by ? work.now : dateOf(change, work.now),
      kind: status,
      by,
      routine: !crossesAttention && by === null,
      knownTo: crossesAttention && !branch.archived ? alreadyTold : null,
    };
    return { name: branch.name, event, isNew: !change.earlier };
  });
  const column = <Key extends keyof NewEvent>(key: Key): NewEvent[Key][] => logged.map(({ event }) => event[key]);
  await sql`
    update branches set status = fresh.status, status_updated_at = fresh.at
    from unnest(${column('branchId')}::uuid[], ${column('kind')}::text[], ${column('at')}::timestamptz[])
      as fresh (id, status, at)
    where branches.id = fresh.id`.execute(work.db);
  await logEvents(
    work,
    logged.filter(({ event, isNew }) => !(isNew && event.routine)).map(({ event }) => event),
  );
  work.changed(['status'], column('branchId'));

  const alerting = logged.filter(({ event }) => event.knownTo !== null);
  if (alerting.length === 0) return;
  const managers = await managerIdsOf(
    work,
    alerting.map(({ event }) => event.branchId),
  );
  await notify(
    work,
    alerting.flatMap(({ name, event: { branchId, kind, why } }) => {
      const userId = managers.get(branchId);
      if (!userId || alreadyTold.includes(userId)) return [];
      return { userId, title: attentionTitle(name, kind), body: why, targetType: 'branch', targetId: branchId };
    }),
  );
}
