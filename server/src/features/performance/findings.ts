import { findingsFrom, type Evidence } from '@branchline/domain/performance/findings';
import { lengthOf, patternPeriod } from '@branchline/domain/performance/period';
import type { Findings } from '@branchline/domain/performance/records';
import { staffingCells } from '@branchline/domain/performance/staffing';
import { sql } from 'kysely';
import type { OrgWork } from '#server/platform/work';
import { readCountedHours, type BranchView } from './branch-view';
import { auditScored, issueLogged, issueSlow, taskDecided, taskMissed, taskWeekday, within } from './lapse-sql';
import { readTallies } from './tallies';

export async function readFindings(work: OrgWork, { branch, today, settings, ...view }: BranchView): Promise<Findings> {
  const { db, now } = work;
  const period = patternPeriod(view.period, today);
  const tasks = await sql<Evidence['tasks'][number]>`
    select title, ${taskWeekday} as weekday, count(*) filter (where ${taskMissed}) as missed, count(*) as total
    from tasks where branch_id = ${branch.id} and ${within('counted_on', period)} and ${taskDecided(now)}
    group by 1, 2`.execute(db);
  const auditItems = await sql<Evidence['auditItems'][number]>`
    select text, count(*) filter (where result = 'fail') as failed, count(*) as total,
           coalesce(sum(points) filter (where result = 'fail'), 0) as lost
    from (
      select text, result, 100.0 * weight / sum(weight) over (partition by audit_id) as points
      from audits join audit_items on audit_id = audits.id
      where branch_id = ${branch.id} and ${within('date', period)} and ${auditScored} and result <> 'na'
    ) as marked
    group by text`.execute(db);
  const issueCategories = await sql<Evidence['issueCategories'][number]>`
    select mode() within group (order by category) as category, count(*) as total,
           count(*) filter (where ${issueSlow(settings, now)}) as slow
    from issues where branch_id = ${branch.id} and ${within('date', period)} and ${issueLogged}
    group by lower(category)`.execute(db);
  const tallyOf = await readTallies(work, settings, [period], [branch.id]);
  const evidence: Evidence = {
    days: lengthOf(period),
    today,
    tally: tallyOf(branch.id, 0),
    tasks: tasks.rows,
    auditItems: auditItems.rows,
    issueCategories: issueCategories.rows,
    cells: staffingCells(await readCountedHours(work, branch, period)),
  };
  return { period, items: findingsFrom(evidence, settings) };
}
