import { distinct, groupBy } from '@branchline/domain/core/collections';
import { countOf } from '@branchline/domain/core/text';
import { addTime, DAY, HOUR, MINUTE, wallClock, type Instant } from '@branchline/domain/core/time';
import { DEVICE_GRACE, SILENT_HOURS } from '@branchline/domain/status/signals';
import { sql } from 'kysely';
import { notify, type Alert } from '#server/features/alerts/notify';
import { hqAdminIds } from '#server/features/alerts/recipients';
import { oncePerServer, type Services } from '#server/platform/services';
import { forEachOrg, type OrgWork } from '#server/platform/work';
import { attentionTitle } from './changes';
import { settleExpired } from './settle';

const ROUTINE_EVENTS_KEPT = 35 * DAY;
const NAMES_SHOWN = 3;

type Located = { orgId: string; branchId: string };
type Crossing = { branchId: string; name: string; managerId: string | null; kind: string; why: string };

const branchIdsByOrg = (rows: Located[]): Map<string, string[]> =>
  new Map([...groupBy(rows, (row) => row.orgId)].map(([orgId, own]) => [orgId, own.map((row) => row.branchId)]));

async function settleWhatExpired(services: Services): Promise<void> {
  const expired = branchIdsByOrg(
    await services.database.db
      .selectFrom('branchStates')
      .select(['orgId', 'branchId'])
      .where('holdsUntil', '<=', services.now())
      .execute(),
  );
  await forEachOrg(services, expired.keys(), (work) => settleExpired(work, expired.get(work.orgId) ?? []));
}

// Kept in memory: a process that has not swept lately only announces a few rows twice.
const lastLook = oncePerServer((): { at?: Instant } => ({}));

/** Tells open apps of rows that changed with no write: tasks went overdue, a shift began, an hour turned. */
async function announceTimePassing(services: Services): Promise<void> {
  const { db } = services.database;
  const now = services.now();
  const look = lastLook(services);
  const since = look.at ?? addTime(now, -5 * MINUTE);
  const passed = (column: string, delay = 0) =>
    sql`${sql.ref(column)} between ${addTime(since, -delay)} and ${addTime(now, -delay)}`;
  const zones = await db.selectFrom('branches').select('timeZone').distinct().execute();
  const hourOf = (instant: Instant, zone: string): string => JSON.stringify({ ...wallClock(instant, zone), time: '' });
  const turned = zones.map((row) => row.timeZone).filter((zone) => hourOf(since, zone) !== hourOf(now, zone));
  const { rows } = await sql<Located>`
    select org.id as org_id, due.branch_id from organisations as org, lateral (
      select branch_id from tasks where org_id = org.id and counted and done_at is null and ${passed('due_at')}
      union select branch_id from shifts where org_id = org.id and first_in_at is null and ${passed('start')}
      union select branch_id from shifts where org_id = org.id and ${passed('end')}
    ) as due
    union select org_id, branch_id from branch_states
      where ${passed('opened_at', DEVICE_GRACE)} or ${passed('opened_at', SILENT_HOURS * HOUR)}
    union select org_id, id from branches where time_zone = any(${turned}) and not archived`.execute(db);
  services.live.publish(
    [...branchIdsByOrg(rows)].map(([orgId, branchIds]) => ({ kind: 'change', orgId, topics: ['status'], branchIds })),
  );
  look.at = now;
}

function groupedAlert(userId: string, crossings: Crossing[]): Alert[] {
  const [first] = crossings;
  if (!first) return [];
  if (crossings.length === 1) {
    const title = attentionTitle(first.name, first.kind);
    return [{ userId, title, body: first.why, targetType: 'branch', targetId: first.branchId }];
  }
  const names = crossings.slice(0, NAMES_SHOWN).map((crossing) => crossing.name);
  const more = crossings.length - names.length;
  const branches = countOf(crossings.length, 'branch', 'branches');
  const title = `${branches} ${first.kind === 'attention' ? 'need' : 'no longer need'} attention`;
  const body = names.join(', ') + (more > 0 ? ` and ${more.toLocaleString('en')} more` : '');
  return [{ userId, title, body, targetType: 'board', targetId: '' }];
}

/** One alert for all that entered attention since the last sweep, and one for all that left it. */
async function alertHq(work: OrgWork): Promise<void> {
  const { rows } = await sql<Crossing & { knownTo: string[]; status: string }>`
    with waiting as (
      select id, known_to from branch_events where org_id = ${work.orgId} and known_to is not null for update
    ), taken as (
      update branch_events set known_to = null from waiting where branch_events.id = waiting.id
      returning branch_id, kind, why, at, waiting.known_to::text[]
    )
    select taken.*, name, manager_id, status from taken join branches on branches.id = branch_id order by at`.execute(
    work.db,
  );
  // Each branch counts once, as it stands now. One that came and went between two sweeps is no news.
  const news = [...groupBy(rows, (row) => row.branchId).values()].flatMap((own) =>
    own.length % 2 === 0
      ? []
      : (own.findLast((row) => (row.kind === 'attention') === (row.status === 'attention')) ?? []),
  );
  const alerts = (await hqAdminIds(work)).flatMap((userId) => {
    const unheard = news.filter((row) => !row.knownTo.includes(userId) && row.managerId !== userId);
    return [...groupBy(unheard, (row) => row.kind === 'attention').values()].flatMap((group) =>
      groupedAlert(userId, group),
    );
  });
  await notify(work, alerts);
}

export async function sweepStatus(services: Services): Promise<void> {
  const { db } = services.database;
  await settleWhatExpired(services);
  await announceTimePassing(services);
  const waiting = await db.selectFrom('branchEvents').select('orgId').where('knownTo', 'is not', null).execute();
  await forEachOrg(services, distinct(waiting.map((row) => row.orgId)), alertHq);
  const oldest = addTime(services.now(), -ROUTINE_EVENTS_KEPT);
  await sql`delete from branch_events where routine and at < ${oldest}`.execute(db);
}
