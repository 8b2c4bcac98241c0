import type { assignmentApi } from '@branchline/domain/assignments/api';
import { TRACKED_FIELDS, type Assignment, type Tracking } from '@branchline/domain/assignments/records';
import { countStages, expectedOf, groupByReason, STAGE_NAMES, STAGES } from '@branchline/domain/assignments/stages';
import type { Stage, StageCounts } from '@branchline/domain/assignments/stages';
import { groupBy, indexById } from '@branchline/domain/core/collections';
import type { Cell } from '@branchline/domain/core/csv';
import type { QueryOf } from '@branchline/domain/core/endpoint';
import { invalidField } from '@branchline/domain/core/refusal';
import { compareNames, foldText, searchFor } from '@branchline/domain/core/text';
import { localDate, wallClock, type CalendarDate, type Instant } from '@branchline/domain/core/time';
import { sql } from 'kysely';
import { isAnyOf } from '#server/platform/database/bulk';
import type { MemberWork } from '#server/platform/http/route';
import { currentRoundSql, isTaskOf, lastRoundSql, stageSql } from './counts';

type Filter = QueryOf<typeof assignmentApi.tracking>;
const PAGE = 100;

export async function roundOf(
  work: MemberWork,
  assignment: Assignment,
  date?: CalendarDate,
): Promise<Tracking['round']> {
  const none = { date: null, previous: null, next: null };
  if (!assignment.repeat) return none;
  const id = sql`${assignment.id}`;
  const today = sql`${localDate(work.now, assignment.timeZone)}`;
  const { rows } = await sql<Tracking['round']>`
    select day as date, ${lastRoundSql(work, id, sql`day`)} as previous,
           (select min(counted_on) from tasks where ${isTaskOf(work, assignment.id)} and counted_on > day) as next
    from (select coalesce(${date ?? null}::date, ${currentRoundSql(work, id, today)}) as day) as chosen`.execute(
    work.db,
  );
  return rows[0] ?? none;
}

interface Standing {
  id: string;
  name: string;
  region: string;
  stage: Stage;
  hasProof: boolean;
  blockedReason: string | null;
}

/** A few facts about every branch. They come as one JSON value, which is several times quicker to read than rows. */
async function standingsOf(work: MemberWork, assignmentId: string, date: CalendarDate | null): Promise<Standing[]> {
  const { rows } = await sql<{ standings: [string, string, string | null, Stage, boolean, string | null][] | null }>`
    select json_agg(json_build_array(tasks.id, branches.name, branches.region, ${stageSql(work.now)},
                                     tasks.proof_keys <> '{}', tasks.blocked_reason)
                    order by branches.name collate "C", tasks.id) as standings
    from tasks join branches on branches.id = tasks.branch_id
    where ${isTaskOf(work, assignmentId, date)}`.execute(work.db);
  return (rows[0]?.standings ?? []).map(([id, name, region, stage, hasProof, blockedReason]) => ({
    ...{ id, name, stage, hasProof, blockedReason },
    region: region ?? '',
  }));
}

function matching(standings: Standing[], { stage, region, withoutRegion, withProof, q }: Filter): Standing[] {
  const inRegion = withoutRegion ? '' : region;
  const isSought = searchFor(q ?? '');
  return standings.filter(
    (each) =>
      (!stage || each.stage === stage) &&
      (inRegion === undefined || each.region === inRegion) &&
      (!withProof || each.hasProof) &&
      (!q || isSought(foldText(each.name))),
  );
}

/** The first `count` by stage and then by name. Stages past them are not sorted. */
function firstInOrder<Row extends Pick<Standing, 'stage' | 'name'>>(rows: Row[], count: number): Row[] {
  const byStage = groupBy(rows, (row) => row.stage);
  let ordered: Row[] = [];
  for (const stage of STAGES) {
    if (ordered.length >= count) break;
    ordered = ordered.concat((byStage.get(stage) ?? []).sort((a, b) => compareNames(a.name, b.name)));
  }
  return ordered.slice(0, count);
}

const shareDone = (counts: StageCounts): number => (expectedOf(counts) === 0 ? 1 : counts.done / expectedOf(counts));

export async function trackAssignment(work: MemberWork, assignment: Assignment, filter: Filter): Promise<Tracking> {
  const { cursor = '0', limit = PAGE } = filter;
  if (!/^\d{1,6}$/.test(cursor)) throw invalidField('cursor', 'That cursor is not from this list');
  const end = Number(cursor) + limit;
  const round = await roundOf(work, assignment, filter.date);
  const standings = await standingsOf(work, assignment.id, round.date);
  const found = matching(standings, filter);
  const page = firstInOrder(found, end).slice(Number(cursor));
  const pageIds = page.map(({ id }) => id);
  const tasks = indexById(
    await work.db.selectFrom('tasks').select(TRACKED_FIELDS).where(isAnyOf('id', pageIds)).execute(),
  );
  const inStage = (stage: Stage): Standing[] => standings.filter((each) => each.stage === stage);

  return {
    round,
    counts: countStages(standings),
    regions: [...groupBy(standings, (each) => each.region)]
      .map(([region, members]) => ({ region, counts: countStages(members) }))
      .sort((a, b) => shareDone(a.counts) - shareDone(b.counts) || compareNames(a.region, b.region)),
    blockers: groupByReason(inStage('blocked')).map((group) => ({
      reason: group[0]?.blockedReason ?? '',
      taskIds: group.map(({ id }) => id),
    })),
    awaitingApprovalIds: inStage('awaitingApproval').map(({ id }) => id),
    items: page.flatMap(({ id, stage }) => {
      const task = tasks.get(id);
      return task ? { ...task, stage } : [];
    }),
    nextCursor: found.length > end ? String(end) : null,
  };
}

export const RESULT_HEADER = [
  ...['Branch', 'Code', 'Region', 'Time zone', 'Status', 'Assignee', 'Due', 'Done', 'Done by'],
  ...['Photos', 'Redo', 'Blocked because'],
];

/** A row for each branch, with times on its own clock. */
export async function resultRows(work: MemberWork, assignment: Assignment, date?: CalendarDate): Promise<Cell[][]> {
  const round = await roundOf(work, assignment, date);
  const rows = await work.db
    .selectFrom('tasks')
    .innerJoin('branches', 'branches.id', 'tasks.branchId')
    .leftJoin('users as assignee', 'assignee.id', 'tasks.assigneeId')
    .leftJoin('users as doer', 'doer.id', 'tasks.doneBy')
    .select([
      'branches.name',
      'code',
      'region',
      'timeZone',
      'dueAt',
      'doneAt',
      'proofKeys',
      'redoOfId',
      'blockedReason',
    ])
    .select(['assignee.name as assignee', 'doer.name as doer', stageSql(work.now).as('stage')])
    .where(isTaskOf(work, assignment.id, round.date))
    .execute();
  return firstInOrder(rows, rows.length).map((row) => {
    const local = (at: Instant): string => {
      const clock = wallClock(at, row.timeZone);
      return `${clock.date} ${clock.time}`;
    };
    return [
      ...[row.name, row.code, row.region, row.timeZone, STAGE_NAMES[row.stage], row.assignee],
      ...[local(row.dueAt), row.doneAt && local(row.doneAt), row.doer],
      ...[row.proofKeys.length, row.redoOfId ? 'Yes' : 'No', row.blockedReason],
    ];
  });
}
