import type { Cell } from '@branchline/domain/core/csv';
import { wallClock } from '@branchline/domain/core/time';
import type { Measure } from '@branchline/domain/performance/measure';
import type { Lapse, Lapses } from '@branchline/domain/performance/records';
import { lapseOutcome, type LapseKind } from '@branchline/domain/performance/wording';
import { sql, type RawBuilder } from 'kysely';
import { pageOf } from '#server/platform/records/paging';
import type { OrgWork } from '#server/platform/work';
import type { BranchView } from './branch-view';
import { auditScored, fixBy, issueLogged, issueSlow, shiftMissed } from './lapse-sql';
import { taskDecided, taskMissed, taskWeekday, within } from './lapse-sql';

type Wanted = Omit<Measure, 'kind'> & { kind: LapseKind };

function lapseRows({ now }: OrgWork, { branch, period, settings }: BranchView, wanted: Wanted): RawBuilder<Lapse> {
  const { kind, subject, weekday } = wanted;
  switch (kind) {
    case 'tasksOnTime':
    case 'task':
      return sql`(
        select tasks.id::text, tasks.id as record_id, title, counted_on as date, due_at, done_at,
               coalesce((select name from users where users.id = coalesce(done_by, assignee_id)), '') as note
        from tasks
        where branch_id = ${branch.id} and ${within('counted_on', period)} and ${taskDecided(now)} and ${taskMissed}
          ${kind === 'task' ? sql`and title = ${subject}` : sql``}
          ${kind === 'task' && weekday ? sql`and ${taskWeekday} = ${weekday}` : sql``})`;
    case 'auditScore':
    case 'auditItem':
      return sql`(
        select audit_id || '/' || item_id as id, audit_id as record_id, text as title, date,
               null::timestamptz as due_at, submitted_at as done_at, note
        from audits join audit_items on audit_id = audits.id
        where branch_id = ${branch.id} and ${within('date', period)} and ${auditScored} and result = 'fail'
          ${kind === 'auditItem' ? sql`and text = ${subject}` : sql``})`;
    case 'issuesOnTime':
    case 'issueCategory':
      return sql`(
        select id::text, id as record_id, title, date, ${fixBy(settings)} as due_at, resolved_at as done_at,
               category as note
        from issues
        where branch_id = ${branch.id} and ${within('date', period)}
          and ${kind === 'issuesOnTime' ? issueSlow(settings, now) : sql`${issueLogged} and lower(category) = lower(${subject})`})`;
    case 'punctuality':
      return sql`(
        select id::text, id as record_id, coalesce((select name from users where users.id = user_id), '') as title,
               date, start as due_at, first_in_at as done_at, '' as note
        from shifts
        where branch_id = ${branch.id} and ${within('date', period)} and ${shiftMissed(now)}
          and exists (select from clock_events where branch_id = ${branch.id} and ${within('clock_events.date', period)}))`;
  }
}

const selectLapses = (work: OrgWork, view: BranchView, wanted: Wanted) =>
  work.db.selectFrom(lapseRows(work, view, wanted).as('lapse'));

export async function countLapses(work: OrgWork, view: BranchView, wanted: Wanted): Promise<number> {
  const counting = selectLapses(work, view, wanted).select(sql<number>`count(*)`.as('total'));
  return (await counting.executeTakeFirstOrThrow()).total;
}

export async function listLapses(
  work: OrgWork,
  view: BranchView,
  query: Wanted & { limit?: number; cursor?: string },
): Promise<Lapses> {
  const page = await pageOf(selectLapses(work, view, query).selectAll(), query, ['date', 'id'], 'desc');
  return { ...page, period: view.period, total: await countLapses(work, view, query) };
}

export async function lapseSheet(work: OrgWork, view: BranchView, wanted: Wanted): Promise<[string[], Cell[][]]> {
  const { timeZone } = view.branch;
  const lapses = await selectLapses(work, view, wanted).selectAll().orderBy('date', 'desc').orderBy('id').execute();
  const local = (instant: string | null): Cell => {
    const clock = instant === null ? null : wallClock(instant, timeZone);
    return clock && `${clock.date} ${clock.time}`;
  };
  return [
    ['Date', wanted.kind === 'punctuality' ? 'Person' : 'Title', 'Outcome', 'Due', 'Done', 'Note'],
    lapses.map((lapse) => {
      const outcome = lapseOutcome(wanted.kind, lapse, timeZone);
      return [lapse.date, lapse.title, outcome, local(lapse.dueAt), local(lapse.doneAt), lapse.note];
    }),
  ];
}
