import { winningFields } from '@branchline/domain/core/merge';
import { deviceTime, type Instant } from '@branchline/domain/core/time';
import { DEFAULT_SETTINGS, type ScoreSettings } from '@branchline/domain/performance/settings';
import { sql } from 'kysely';
import type { OrgWork } from '#server/platform/work';
import { fixBy } from './lapse-sql';

export async function readSettings({ db, orgId }: OrgWork): Promise<ScoreSettings> {
  const stored = db.selectFrom('scoreSettings').select(['weights', 'targets', 'fixHours']).where('orgId', '=', orgId);
  return (await stored.executeTakeFirst()) ?? DEFAULT_SETTINGS;
}

/** Whether a resolved issue was in time is stored, so a new allowance corrects the tallies that it changes. */
async function retallyIssues({ db, orgId }: OrgWork, before: ScoreSettings, after: ScoreSettings): Promise<void> {
  await sql`
    update score_tallies as tally set issues_on_time = issues_on_time + change.gained
    from (
      select branch_id, days, starts_on, sum(case when resolved_at <= ${fixBy(after)} then 1 else -1 end) as gained
      from issues, lateral (values (1, date), (7, week_start(date))) as tile (days, starts_on)
      where org_id = ${orgId} and (resolved_at <= ${fixBy(after)}) <> (resolved_at <= ${fixBy(before)})
      group by branch_id, days, starts_on
    ) as change
    where (tally.branch_id, tally.days, tally.starts_on) = (change.branch_id, change.days, change.starts_on)
  `.execute(db);
}

export async function editSettings(
  work: OrgWork,
  { editedAt, ...patch }: Partial<ScoreSettings> & { editedAt?: Instant },
): Promise<ScoreSettings> {
  const { db, orgId } = work;
  // Waits for issue writes that were tallied with the old allowance, and holds back new ones.
  await sql`select pg_advisory_xact_lock(fix_hours_lock(${orgId}))`.execute(db);
  const before = await readSettings(work);
  const stored = await db.selectFrom('scoreSettings').select('edited').where('orgId', '=', orgId).executeTakeFirst();
  const { changes, edited } = winningFields(stored?.edited ?? {}, patch, deviceTime(editedAt, work.now));
  const after = { ...before, ...changes };
  const row = {
    weights: JSON.stringify(after.weights),
    targets: JSON.stringify(after.targets),
    fixHours: JSON.stringify(after.fixHours),
    edited: JSON.stringify(edited),
  };
  await db
    .insertInto('scoreSettings')
    .values(row)
    .onConflict((conflict) => conflict.column('orgId').doUpdateSet(row))
    .execute();
  if (changes.fixHours) await retallyIssues(work, before, after);
  work.changed(['settings'], null);
  return after;
}
