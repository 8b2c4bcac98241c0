import { DUE_SOON, escalationTimes, ladderOf, REMINDER_LEAD, RUNGS } from '@branchline/domain/assignments/chasing';
import type { Ladder, Rung } from '@branchline/domain/assignments/chasing';
import { groupBy } from '@branchline/domain/core/collections';
import { formatAge } from '@branchline/domain/core/format';
import { addTime, DAY, wallClock, type Instant } from '@branchline/domain/core/time';
import { sql, type RawBuilder } from 'kysely';
import { logTaskEvents } from '#server/features/tasks/history';
import { insertMany, type BulkRow } from '#server/platform/database/bulk';
import type { Services } from '#server/platform/services';
import { forEachOrg, takeTurns, type OrgWork } from '#server/platform/work';
import { tellBranches, tellPeople, type Telling, type ToldTask } from './tell';

// After a longer downtime than this, lateness is old news.
const CATCH_UP = 7 * DAY;

interface Chased extends ToldTask, Ladder {
  timeZone: string;
  createdAt: Instant;
  /** Null when nobody has been told anything about this due time. */
  rungsTold: number | null;
  /** It was chased before, for another due time. */
  redated: boolean;
}
type Chase = BulkRow<'taskChases'>;

/** Assigned tasks whose next reminder has come. A blocked one waits for its sender, and is not chased. */
const wantingAttention = (now: Instant, joins: RawBuilder<unknown> = sql``): RawBuilder<unknown> => sql`
  from tasks left join task_chases as chase on chase.task_id = tasks.id ${joins}
  where tasks.template_id is null and tasks.counted and tasks.done_at is null and tasks.blocked_reason is null
    and tasks.due_at between ${addTime(now, -CATCH_UP)} and ${addTime(now, REMINDER_LEAD)}
    and (chase.due_at is distinct from tasks.due_at or chase.next_at <= ${now})`;

async function chasedIn({ db, now, orgId }: OrgWork): Promise<Chased[]> {
  const active = (column: string) => sql`(select id from users where users.id = ${sql.ref(column)} and active)`;
  const { rows } = await sql<Chased>`
    select tasks.id, tasks.branch_id, tasks.assignment_id, tasks.assignee_id, tasks.title, tasks.due_at,
           tasks.created_at, branches.time_zone,
           ${active('tasks.assigneeId')} as assignee, ${active('branches.managerId')} as manager,
           ${active('tasks.createdBy')} as sender,
           case when chase.due_at = tasks.due_at then chase.rungs_told end as rungs_told,
           coalesce(chase.due_at <> tasks.due_at, false) as redated
    ${wantingAttention(now, sql`join branches on branches.id = tasks.branch_id and not branches.archived`)}
      and tasks.org_id = ${orgId}
    order by tasks.id`.execute(db);
  return rows.map((row) => ({ ...row, ...ladderOf(row) }));
}

async function remindBeforeDue(work: OrgWork, tasks: Chased[]): Promise<Chase[]> {
  // Work that arrived within the hour has only just been announced.
  const forewarned = tasks.filter((task) => task.createdAt < addTime(task.dueAt, -REMINDER_LEAD));
  await tellBranches(
    work,
    forewarned,
    {
      heading: DUE_SOON,
      detail: (task) => `Due at ${wallClock(task.dueAt, task.timeZone).time}`,
      onceKey: (task) => (task.redated ? `due:${task.id}:${task.dueAt}` : `due:${task.id}`),
    },
    (task) => task.id,
  );
  return tasks.map(({ id, dueAt }) => ({ taskId: id, dueAt, rungsTold: 0, nextAt: addTime(dueAt, 1) }));
}

const lateSince = ({ dueAt, createdAt }: Chased): Instant => (createdAt > dueAt ? createdAt : dueAt);

async function escalate(work: OrgWork, tasks: Chased[]): Promise<Chase[]> {
  const tellings: (Telling<Chased> & { rung: Rung })[] = [];
  const chases: Chase[] = [];
  for (const [first, ...others] of groupBy(tasks, (task) => `${task.assignmentId}/${lateSince(task)}`).values()) {
    if (!first) continue;
    const timetable = escalationTimes([first, ...others], lateSince(first));
    const reached = timetable.filter(({ at }) => at <= work.now).map(({ rung }) => rung);
    const nextAt = timetable.find(({ at }) => at > work.now)?.at ?? null;
    for (const task of [first, ...others]) {
      let rungsTold = task.rungsTold ?? 0;
      for (const rung of reached) {
        const userId = task[rung];
        if (RUNGS.indexOf(rung) < rungsTold) continue;
        rungsTold = RUNGS.indexOf(rung) + 1;
        if (userId) tellings.push({ userId, task, rung });
      }
      chases.push({ taskId: task.id, dueAt: task.dueAt, rungsTold, nextAt });
    }
  }
  const detail = (task: Chased): string => `${formatAge(Date.parse(work.now) - Date.parse(task.dueAt))} late`;
  await tellPeople(work, tellings, { heading: 'Overdue', detail });
  await logTaskEvents(
    work,
    tellings.map(({ task, rung }) => ({
      taskId: task.id,
      kind: 'escalated',
      by: null,
      at: work.now,
      note: `The ${rung} was told`,
    })),
  );
  return chases;
}

/** Reminds before the due time, and once it has passed tells the assignee, the manager and the sender in turn. */
export async function chaseTasks(services: Services): Promise<void> {
  const { rows } = await sql<{ orgId: string }>`
    select distinct tasks.org_id ${wantingAttention(services.now())}`.execute(services.database.db);
  await forEachOrg(
    services,
    rows.map((row) => row.orgId),
    async (work) => {
      await takeTurns(work, `chase/${work.orgId}`);
      const tasks = await chasedIn(work);
      const chases = [
        ...(await remindBeforeDue(
          work,
          tasks.filter((task) => task.dueAt >= work.now),
        )),
        ...(await escalate(
          work,
          tasks.filter((task) => task.dueAt < work.now),
        )),
      ];
      await insertMany(
        work.db,
        'taskChases',
        chases,
        sql`on conflict (task_id) do update
          set due_at = excluded.due_at, rungs_told = excluded.rungs_told, next_at = excluded.next_at`,
      );
    },
  );
}
