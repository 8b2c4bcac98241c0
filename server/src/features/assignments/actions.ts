import type { Assignment } from '@branchline/domain/assignments/records';
import { widenTarget } from '@branchline/domain/assignments/rules';
import { BEHIND, stageOf } from '@branchline/domain/assignments/stages';
import type { BranchTarget } from '@branchline/domain/branches/target';
import { derivedId } from '@branchline/domain/core/ids';
import { addTime, MINUTE, type CalendarDate } from '@branchline/domain/core/time';
import { logIssues } from '#server/features/issues/log-issues';
import { isAnyOf } from '#server/platform/database/bulk';
import type { MemberWork } from '#server/platform/http/route';
import { sendTo, shareReferences } from './create';
import { requireNotCancelled } from './edit';
import { lockOpenTasks, reportChange, type OpenTask } from './open-tasks';
import { asColumns, assignmentStore } from './store';
import { requireWithinLimit, resolveTarget } from './targets';
import { roundOf } from './tracking';

// A second press this soon is a double tap or a retry.
const REMINDER_REST = 10 * MINUTE;

async function withdraw(
  work: MemberWork,
  tasks: OpenTask[],
  as: 'cancelled' | 'excused',
  detail: string,
): Promise<void> {
  await work.db
    .updateTable('tasks')
    .set(as === 'cancelled' ? { cancelledAt: work.now } : { excusedAt: work.now })
    .where(
      isAnyOf(
        'id',
        tasks.map(({ id }) => id),
      ),
    )
    .execute();
  await reportChange(work, tasks, as, { heading: as === 'cancelled' ? 'Cancelled' : 'Excused', detail: () => detail });
}

export async function cancelAssignment(work: MemberWork, assignment: Assignment): Promise<Assignment> {
  await withdraw(work, await lockOpenTasks(work, assignment.id), 'cancelled', 'No longer needed');
  work.changed(['assignments'], null);
  return assignmentStore.update(work, assignment.id, { cancelledAt: assignment.cancelledAt ?? work.now });
}

export async function excuseTasks(work: MemberWork, assignment: Assignment, taskIds: string[]): Promise<void> {
  await withdraw(work, await lockOpenTasks(work, assignment.id, taskIds), 'excused', 'You need not do this');
}

/** The issue takes over from the task, so the branch is not counted late for what it could not do. */
export async function raiseIssues(work: MemberWork, assignment: Assignment, taskIds: string[]): Promise<void> {
  const blocked = (await lockOpenTasks(work, assignment.id, taskIds)).filter((task) => task.blockedReason !== null);
  await logIssues(
    work,
    blocked.map(({ id, branchId, title, blockedReason }) => ({
      id: derivedId(id, 'issue'),
      branchId,
      title: blockedReason || title,
      category: 'Other',
      severity: 2,
      description: `This stopped the task “${title}”.`,
    })),
  );
  await withdraw(work, blocked, 'excused', 'Logged as an issue');
}

export async function addBranches(work: MemberWork, before: Assignment, target: BranchTarget): Promise<Assignment> {
  requireNotCancelled(before);
  const chosen = await resolveTarget(work, target);
  const reached = before.repeat
    ? []
    : await work.db.selectFrom('tasks').select('branchId').distinct().where('assignmentId', '=', before.id).execute();
  const hasIt = new Set(reached.map((task) => task.branchId));
  const added = chosen.filter((branch) => !hasIt.has(branch.id));
  const addedIds = added.map(({ id }) => id);
  requireWithinLimit(hasIt.size + added.length);

  const assignment = await assignmentStore.update(
    work,
    before.id,
    asColumns({ target: widenTarget(before.target, addedIds) }),
  );
  await shareReferences(work, assignment, addedIds);
  if (assignment.sentAt) await sendTo(work, assignment, added);
  work.changed(['assignments'], null);
  return assignment;
}

/** Reminds the branches that are behind, and says how many had someone to remind. */
export async function remindBehind(work: MemberWork, assignment: Assignment, date?: CalendarDate): Promise<number> {
  if (assignment.remindedAt && addTime(assignment.remindedAt, REMINDER_REST) > work.now) return 0;
  const round = await roundOf(work, assignment, date);
  const behind = (await lockOpenTasks(work, assignment.id)).filter(
    (task) =>
      (round.date ?? task.countedOn) === task.countedOn && BEHIND.some((stage) => stage === stageOf(task, work.now)),
  );
  if (behind.length === 0) return 0;
  const detail = `${work.actor.name} is waiting for this`;
  const { unheard } = await reportChange(work, behind, 'reminded', { heading: 'Reminder', detail: () => detail });
  await assignmentStore.update(work, assignment.id, { remindedAt: work.now });
  return behind.length - unheard.length;
}
