import { randomUUID } from 'node:crypto';
import { seesBranch } from '@branchline/domain/accounts/roles';
import type { Assignment, LocalDue } from '@branchline/domain/assignments/records';
import { describeDue } from '@branchline/domain/assignments/rules';
import { indexById } from '@branchline/domain/core/collections';
import { instantAt, localDate } from '@branchline/domain/core/time';
import { countOf } from '@branchline/domain/core/text';
import type { StoredTask } from '@branchline/domain/tasks/records';
import { freshSteps } from '@branchline/domain/tasks/state';
import { notify } from '#server/features/alerts/notify';
import { managerIdsOf } from '#server/features/alerts/recipients';
import { issueTasks } from '#server/features/tasks/issue-tasks';
import type { OrgWork } from '#server/platform/work';
import type { TargetBranch } from './targets';
import { tellBranches } from './tell';

type Inherited = 'title' | 'description' | 'priority' | 'referenceKeys' | 'proofRequired' | 'approvalRequired';
type Own = 'id' | 'branchId' | 'assignmentId' | 'assigneeId' | 'date' | 'countedOn' | 'dueAt' | 'steps';
export type IssuedTask = Pick<StoredTask, Inherited | Own | 'createdBy' | 'createdAt'>;

/** Who gets the task at each branch. Where that person has gone, it is for anyone there. */
export async function assigneesAt(
  work: OrgWork,
  { assigneeId, toManager }: Partial<Pick<Assignment, 'assigneeId' | 'toManager'>>,
  branchIds: readonly string[],
): Promise<Map<string, string>> {
  if (!assigneeId) return toManager ? managerIdsOf(work, branchIds) : new Map();
  const { role, branchIds: own = [] } =
    (await work.db
      .selectFrom('users')
      .select(['role', 'branchIds'])
      .where('id', '=', assigneeId)
      .where('active', '=', true)
      .executeTakeFirst()) ?? {};
  const worksAt = branchIds.filter((id) => role && seesBranch({ role, branchIds: own }, id));
  return new Map(worksAt.map((id) => [id, assigneeId]));
}

/** Each branch's deadline: its own if it was moved, or else the assignment's. */
export function duesOf({ due, moves }: Pick<Assignment, 'due' | 'moves'>): (branchId: string) => LocalDue {
  const moved = new Map(moves.map((move) => [move.branchId, move]));
  return (branchId) => moved.get(branchId) ?? due;
}

export function taskOf(
  assignment: Assignment,
  branch: Pick<TargetBranch, 'id' | 'timeZone'>,
  { date, time }: LocalDue,
  { id, assigneeId, createdAt }: Pick<StoredTask, 'id' | 'assigneeId' | 'createdAt'>,
): IssuedTask {
  const { title, description, priority, referenceKeys, proofRequired, approvalRequired, createdBy } = assignment;
  return {
    id,
    title,
    description,
    priority,
    referenceKeys,
    proofRequired,
    approvalRequired,
    assigneeId,
    createdBy,
    createdAt,
    branchId: branch.id,
    assignmentId: assignment.id,
    date,
    countedOn: date,
    dueAt: instantAt(date, time, branch.timeZone),
    steps: freshSteps(id, assignment.steps),
  };
}

/** Tells the branches of their new tasks, and the sender of the branches where nobody could be told. */
export async function announceTasks(
  work: OrgWork,
  assignment: Assignment,
  tasks: readonly IssuedTask[],
  branches: readonly Pick<TargetBranch, 'id' | 'name' | 'timeZone'>[],
  onceKey?: (task: IssuedTask) => string,
): Promise<void> {
  if (tasks.length === 0) return;
  const byId = indexById(branches);
  const dueFor = duesOf(assignment);
  // Thousands of alerts share a handful of deadlines, and wording one is slow.
  const worded = new Map<string, string>();
  const detail = ({ branchId, date, dueAt }: IssuedTask): string => {
    const timeZone = byId.get(branchId)?.timeZone ?? assignment.timeZone;
    const due = { date, time: dueFor(branchId).time };
    const words = worded.get(timeZone + dueAt) ?? describeDue({ due, repeat: null }, localDate(work.now, timeZone));
    worded.set(timeZone + dueAt, words);
    return words;
  };
  const news = { heading: 'New task', detail, from: assignment.createdBy, branches: byId, onceKey };
  const { unheard } = await tellBranches(work, tasks, news);
  if (!unheard[0]) return;
  const where =
    unheard.length === 1 ? byId.get(unheard[0].branchId)?.name : countOf(unheard.length, 'branch', 'branches');
  await notify(work, [
    {
      userId: assignment.createdBy,
      title: `Nobody to notify: ${assignment.title}`,
      body: `No manager and nobody on shift at ${where}. The task waits in the list there.`,
      targetType: 'assignment',
      targetId: assignment.id,
      // Once a day would be a nag.
      onceKey: assignment.repeat ? `unheard:${assignment.id}` : undefined,
    },
  ]);
}

/** Gives each branch its task for an assignment that does not repeat. */
export async function sendOnce(
  work: OrgWork,
  assignment: Assignment,
  branches: readonly TargetBranch[],
): Promise<void> {
  const branchIds = branches.map((branch) => branch.id);
  const assignees = await assigneesAt(work, assignment, branchIds);
  const dueFor = duesOf(assignment);
  const tasks = branches.map((branch) =>
    taskOf(assignment, branch, dueFor(branch.id), {
      id: randomUUID(),
      assigneeId: assignees.get(branch.id) ?? null,
      createdAt: work.now,
    }),
  );
  await issueTasks(work, tasks);
  await announceTasks(work, assignment, tasks, branches);
}
