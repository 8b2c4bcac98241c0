import type { Assignment } from '@branchline/domain/assignments/records';
import { branchesReached } from '@branchline/domain/assignments/rules';
import { derivedId } from '@branchline/domain/core/ids';
import { localDate } from '@branchline/domain/core/time';
import { runsOn } from '@branchline/domain/tasks/recurrence';
import { generateFor, planBranches, todayAt, type PlanDay } from '#server/features/plans/generation';
import type { OrgWork } from '#server/platform/work';
import { announceTasks, assigneesAt, taskOf, type IssuedTask } from './dispatch';
import { senderOf } from './store';

async function generateRound(work: OrgWork, assignment: Assignment, days: readonly PlanDay[]): Promise<IssuedTask[]> {
  const recurrence = { ...assignment.repeat, from: assignment.due.date };
  const running = days.filter(({ date }) => runsOn(recurrence, date)).map(({ branch }) => branch);
  if (assignment.paused || running.length === 0) return [];
  const reached = new Set(
    branchesReached(running, assignment.target, await senderOf(work, assignment)).map(({ id }) => id),
  );
  const assignees = await assigneesAt(work, assignment, [...reached]);

  function tasksFor(branch: PlanDay['branch'], date: string): IssuedTask[] {
    const task = taskOf(
      assignment,
      branch,
      { date, time: assignment.due.time },
      {
        id: derivedId(assignment.id, branch.id, date),
        assigneeId: assignees.get(branch.id) ?? null,
        createdAt: work.now,
      },
    );
    // A repeat that is set up in the afternoon does not begin with this morning's deadline missed.
    return task.dueAt < assignment.createdAt ? [] : [task];
  }
  const source = { target: assignment.target, recurrence, tasksFor };
  return generateFor(
    work,
    [source],
    days.filter(({ branch }) => reached.has(branch.id)),
  );
}

/** Gives branches today's task of a repeat, unless they have it: after it is made, resumed or widened. */
export async function sendTodaysRound(
  work: OrgWork,
  assignment: Assignment,
  to: readonly { id: string }[],
): Promise<void> {
  const branches = await planBranches(
    work,
    to.map(({ id }) => id),
  );
  await announceTasks(work, assignment, await generateRound(work, assignment, todayAt(branches, work.now)), branches);
}

/** Adds the repeats to plans as they are generated. A task is made on its day, from the assignment as it is then. */
export async function addRepeats(work: OrgWork, { days }: { days: PlanDay[] }): Promise<void> {
  const todays = days.filter(({ branch, date }) => date === localDate(work.now, branch.timeZone));
  if (todays.length === 0) return;
  const repeats = await work.db
    .selectFrom('assignments')
    .selectAll()
    .where('orgId', '=', work.orgId)
    .where('repeat', 'is not', null)
    .where('cancelledAt', 'is', null)
    .orderBy('id')
    .execute();
  const branches = todays.map(({ branch }) => branch);
  for (const assignment of repeats) {
    const tasks = await generateRound(work, assignment, todays);
    // Plans are generated in batches, and an area manager's branches may lie in several.
    await announceTasks(work, assignment, tasks, branches, ({ date }) => `round:${assignment.id}:${date}`);
  }
}
