import { distinct, groupBy } from '@branchline/domain/core/collections';
import { addDays, type CalendarDate } from '@branchline/domain/core/time';
import { branchDigest, digestMonday, networkDigest } from '@branchline/domain/performance/digest';
import { daysEnding } from '@branchline/domain/performance/period';
import { sql } from 'kysely';
import { insertMany } from '#server/platform/database/bulk';
import type { Services } from '#server/platform/services';
import { forEachOrg, type OrgWork } from '#server/platform/work';
import { notify, type Alert } from '../alerts/notify';
import { liveBranches, readNetwork } from './network';
import { readSettings } from './settings';

/** Someone with branches in several zones hears once it is Monday morning in all of them. */
async function sendWeek(
  work: OrgWork,
  monday: CalendarDate,
  mondayIn: (timeZone: string) => CalendarDate,
): Promise<void> {
  const network = await readNetwork(
    work,
    await readSettings(work),
    daysEnding(addDays(monday, -1), 7),
    await liveBranches(work),
  );
  const readers = await work.db
    .selectFrom('users')
    .select(['id', 'role', 'branchIds'])
    .where('orgId', '=', work.orgId)
    .where('role', 'in', ['hq_admin', 'manager'])
    .where('active', '=', true)
    .execute();
  const alerts = readers.flatMap(({ id, role, branchIds }): Alert | [] => {
    const own =
      role === 'hq_admin'
        ? [...network.standings.values()]
        : branchIds.flatMap((each) => network.standings.get(each) ?? []);
    if (own.some(({ timeZone }) => mondayIn(timeZone) < monday)) return [];
    const only = own.length === 1 ? own[0] : undefined;
    const text = only ? branchDigest(only, network.settings, network.league('score')) : networkDigest(own);
    return text
      ? { ...text, userId: id, targetType: 'performance', targetId: only?.id ?? '', onceKey: `week/${monday}` }
      : [];
  });
  await notify(work, alerts);
}

/** Sends last week's summary from 07:00 on Monday, or as soon after as the server runs. */
export async function sendMondayDigests(services: Services): Promise<void> {
  const { rows } = await sql<{ orgId: string; timeZone: string; monday: CalendarDate | null }>`
    select org_id, time_zone, monday
    from (select distinct org_id, time_zone from branches where not archived) as zones
    left join score_digests using (org_id, time_zone)`.execute(services.database.db);
  const now = services.now();
  const mondays: Record<string, CalendarDate> = {};
  const mondayIn = (timeZone: string): CalendarDate => (mondays[timeZone] ??= digestMonday(now, timeZone));
  const due = groupBy(
    rows.filter(({ timeZone, monday }) => (monday ?? '') < mondayIn(timeZone)),
    (row) => row.orgId,
  );
  await forEachOrg(services, due.keys(), async (work) => {
    const marks = (due.get(work.orgId) ?? []).map(({ timeZone }) => ({ timeZone, monday: mondayIn(timeZone) }));
    for (const monday of distinct(marks.map((mark) => mark.monday))) await sendWeek(work, monday, mondayIn);
    await insertMany(
      work.db,
      'scoreDigests',
      marks,
      sql`on conflict (org_id, time_zone) do update set monday = excluded.monday`,
    );
  });
}
