import { seesAllBranches, seesBranch } from '@branchline/domain/accounts/roles';
import { localDate, type CalendarDate, type Instant } from '@branchline/domain/core/time';
import { compareEffect, effectPeriods, type BranchReadings, type Reading } from '@branchline/domain/performance/effect';
import { isSubjectKind, type Measure, type SubjectKind } from '@branchline/domain/performance/measure';
import { lengthOf, type Period } from '@branchline/domain/performance/period';
import type { Effect } from '@branchline/domain/performance/records';
import { percentOf, resultOf, valueOf, type Count } from '@branchline/domain/performance/score';
import { sql, type RawBuilder } from 'kysely';
import type { MemberWork } from '#server/platform/http/route';
import { findAssignment } from '../assignments/store';
import { auditScored, issueLogged, taskDecided, taskMissed, taskWeekday, within } from './lapse-sql';
import { latestToday, liveBranches } from './network';
import { readSettings } from './settings';
import { readTallies } from './tallies';

/** One task or item is counted from raw rows, so similar branches are looked for among at most this many. */
const MOST_CANDIDATES = 500;

type Readings = (branchId: string) => Reading | null;

function subjectCounts(
  now: Instant,
  { subject, weekday }: Measure,
  kind: SubjectKind,
  period: Period,
): RawBuilder<unknown> {
  if (kind === 'task') {
    return sql`count(*) filter (where not ${taskMissed}) as good from tasks
      where ${within('counted_on', period)} and title = ${subject} and ${taskDecided(now)}
        ${weekday ? sql`and ${taskWeekday} = ${weekday}` : sql``}`;
  }
  if (kind === 'auditItem') {
    return sql`count(*) filter (where result = 'pass') as good from audits join audit_items on audit_id = audits.id
      where ${within('date', period)} and ${auditScored} and text = ${subject} and result <> 'na'`;
  }
  return sql`0 as good from issues
    where ${within('date', period)} and ${issueLogged} and lower(category) = lower(${subject})`;
}

async function readReadings(
  work: MemberWork,
  measure: Measure,
  period: Period,
  branchIds: string[],
): Promise<Readings> {
  const { kind } = measure;
  if (!isSubjectKind(kind)) {
    const settings = await readSettings(work);
    const tallyOf = await readTallies(work, settings, [period], null);
    return (branchId) => {
      const tally = tallyOf(branchId, 0);
      const result = resultOf(tally, settings.weights);
      const value = valueOf(result, kind);
      return value === null ? null : { value, records: kind === 'score' ? result.records : tally[kind].total };
    };
  }
  const { rows } = await sql<Count & { branchId: string }>`
    select branch_id, count(*) as total, ${subjectCounts(work.now, measure, kind, period)}
      and branch_id = any(${branchIds})
    group by branch_id`.execute(work.db);
  const counts = new Map(rows.map((row) => [row.branchId, row]));
  return (branchId) => {
    const count = counts.get(branchId) ?? { good: 0, total: 0 };
    const value = kind === 'issueCategory' ? (7 * count.total) / lengthOf(period) : percentOf(count);
    return value === null ? null : { value, records: count.total };
  };
}

export async function readEffect(work: MemberWork, assignmentId: string): Promise<Effect> {
  const { actor, db, now } = work;
  const { measure, sentAt } = await findAssignment(work, assignmentId);
  if (!measure || !sentAt) return { state: 'unmeasured' };
  const { rows } = await sql<{ branchIds: string[] | null; dueOn: CalendarDate | null }>`
    select json_agg(distinct branch_id) as branch_ids, min(counted_on) as due_on
    from tasks where assignment_id = ${assignmentId}`.execute(db);
  const sentTo = new Set(rows[0]?.branchIds);
  const ownIds = new Set([...sentTo].filter((id) => seesBranch(actor, id)));

  const branches = await liveBranches(work);
  const own = branches.filter(({ id }) => ownIds.has(id));
  const today = latestToday(own, now);
  const sentOn = localDate(sentAt, own[0]?.timeZone ?? 'UTC');
  const { before, after, readyOn } = effectPeriods(sentOn, rows[0]?.dueOn ?? today, today);
  if (today < readyOn) return { state: 'early', measure, readyOn };

  const otherIds = branches
    .flatMap(({ id }) => (sentTo.has(id) ? [] : id))
    .sort()
    .slice(0, isSubjectKind(measure.kind) ? MOST_CANDIDATES : undefined);
  const ids = [...ownIds, ...otherIds];
  const [earlier, later] = [
    await readReadings(work, measure, before, ids),
    await readReadings(work, measure, after, ids),
  ];
  const readingsOf = (id: string): BranchReadings | [] => {
    const [first, second] = [earlier(id), later(id)];
    return first && second ? { before: first, after: second } : [];
  };
  const comparison = compareEffect(
    measure,
    [...ownIds].flatMap(readingsOf),
    otherIds.flatMap(readingsOf),
    seesAllBranches(actor),
  );
  return { state: 'ready', measure, before, after, sentTo: ownIds.size, ...comparison };
}
