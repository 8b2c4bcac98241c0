import { isDeepStrictEqual } from 'node:util';
import type { assignmentApi } from '@branchline/domain/assignments/api';
import type { Assignment, LocalDue } from '@branchline/domain/assignments/records';
import { isReadyToSend, isWaiting } from '@branchline/domain/assignments/rules';
import type { BodyOf } from '@branchline/domain/core/endpoint';
import { formatDate } from '@branchline/domain/core/format';
import { againstRule, invalidField } from '@branchline/domain/core/refusal';
import { deviceTime, instantAt, localDate, wallClock } from '@branchline/domain/core/time';
import type { StoredTask } from '@branchline/domain/tasks/records';
import { revisedSteps, titleFor } from '@branchline/domain/tasks/state';
import { updateTasks } from '#server/features/tasks/store';
import type { MemberWork } from '#server/platform/http/route';
import { requireSoundTimes, sendToTarget, sendWaiting, shareReferences } from './create';
import { lockOpenTasks, reportChange, type OpenTask } from './open-tasks';
import { asColumns, assignmentStore } from './store';

/** The fields that reach tasks already sent, as their history names them. */
const CARRIED = {
  title: 'title',
  description: 'description',
  steps: 'steps',
  priority: 'priority',
  referenceKeys: 'reference photos',
  proofRequired: 'photo proof',
  approvalRequired: 'approval',
  due: 'due time',
} as const;
type Carried = keyof typeof CARRIED;

export function requireNotCancelled({ cancelledAt }: Assignment): void {
  if (cancelledAt) throw againstRule('cancelled', 'This assignment was cancelled');
}

/** A redo goes on counting for its first attempt's day, and a repeat's task for the day it was made for. */
function redated(
  { repeat }: Assignment,
  task: OpenTask,
  { date, time }: LocalDue,
): Pick<StoredTask, 'date' | 'countedOn' | 'dueAt'> {
  const dueAt = instantAt(date, time, task.timeZone);
  return { dueAt, date: repeat ? task.date : date, countedOn: repeat || task.redoOfId ? task.countedOn : date };
}

async function carryToTasks(work: MemberWork, before: Assignment, after: Assignment): Promise<void> {
  const differs = (field: Carried): boolean =>
    field === 'due' && after.repeat
      ? before.due.time !== after.due.time
      : !isDeepStrictEqual(before[field], after[field]);
  const changed = (Object.keys(CARRIED) as Carried[]).filter(differs);
  if (changed.length === 0) return;
  const tasks = (await lockOpenTasks(work, after.id)).filter(
    (task) => !after.repeat || task.date >= localDate(work.now, task.timeZone),
  );
  if (differs('referenceKeys'))
    await shareReferences(
      work,
      after,
      tasks.map((task) => task.branchId),
    );

  const { title, priority, referenceKeys, approvalRequired, due } = after;
  await updateTasks(
    work,
    tasks.map((task) => {
      const { id, date, countedOn, dueAt } = task;
      const keepsTime = !differs('due') || task.redoOfId !== null;
      return {
        ...{ id, title, priority, referenceKeys, approvalRequired },
        ...(keepsTime ? { date, countedOn, dueAt } : redated(after, task, { ...due, ...(after.repeat && { date }) })),
        // A redo's description carries the reviewer's note.
        description: task.redoOfId ? task.description : after.description,
        steps: differs('steps') ? revisedSteps(task, after.steps, work.now) : task.steps,
        proofRequired: after.proofRequired,
        proofAskedAt: after.proofRequired && !task.proofRequired ? work.now : task.proofAskedAt,
      };
    }),
  );
  const detail = `Changed: ${changed.map((field) => CARRIED[field]).join(', ')}`;
  await reportChange(
    work,
    tasks.map((task) => ({ ...task, title })),
    'edited',
    { heading: 'Task changed', detail: () => detail },
  );
}

export async function editAssignment(
  work: MemberWork,
  before: Assignment,
  { editedAt, ...patch }: BodyOf<typeof assignmentApi.edit>,
): Promise<Assignment> {
  requireNotCancelled(before);
  if (!before.repeat && (patch.repeat || patch.paused)) throw invalidField('repeat', 'This assignment does not repeat');
  const fields = {
    ...patch,
    ...(patch.title === '' && { title: titleFor({ ...before, ...patch }) }),
    ...(!isWaiting(before) && { sendAt: undefined }),
    ...(patch.due && !isDeepStrictEqual(patch.due, before.due) && { moves: [] }),
  };
  const { after } = await assignmentStore.merge(work, before.id, { ...asColumns(fields), editedAt });
  const goesNow = isWaiting(after) && isReadyToSend(after, work.now);
  if (!goesNow) requireSoundTimes(after);
  work.changed(['assignments'], null);
  if (after.repeat || !after.sentAt) await shareReferences(work, after, []);
  if (goesNow) return sendWaiting(work, after);
  await carryToTasks(work, before, after);
  if (after.repeat) await sendToTarget(work, after);
  return after;
}

/** Moves due times later, never earlier. Choosing tasks also unblocks them. */
export async function extendAssignment(
  work: MemberWork,
  assignment: Assignment,
  { due, taskIds, at }: BodyOf<typeof assignmentApi.extend>,
): Promise<Assignment> {
  requireNotCancelled(assignment);
  const wallOf = ({ date, time }: LocalDue): string => `${date} ${time}`;
  if (!taskIds && assignment.repeat) throw invalidField('taskIds', 'Choose the tasks of this repeat to extend');
  if (wallOf(due) < wallOf(assignment.due)) throw invalidField('due', 'Choose a later time than the current one');

  const open = await lockOpenTasks(work, assignment.id, taskIds);
  const moved = open.flatMap((task) => {
    const times = redated(assignment, task, due);
    if (times.dueAt > task.dueAt) return { ...task, ...times };
    return taskIds && task.blockedReason !== null ? task : [];
  });
  if (moved.length > 0 && moved.every((task) => task.dueAt < deviceTime(at, work.now))) {
    throw invalidField('due', 'That time has already passed');
  }
  await updateTasks(
    work,
    moved.map(({ id, date, countedOn, dueAt, blockedReason }) => ({
      ...{ id, date, countedOn, dueAt },
      blockedReason: taskIds ? null : blockedReason,
    })),
  );
  await reportChange(work, moved, 'extended', {
    heading: 'More time',
    detail({ dueAt, timeZone }) {
      const { date, time } = wallClock(dueAt, timeZone);
      return `Now due ${formatDate(date)} ${time}`;
    },
  });
  if (taskIds) return assignment;
  const moves = assignment.moves.filter((move) => wallOf(move) > wallOf(due));
  work.changed(['assignments'], null);
  return (await assignmentStore.merge(work, assignment.id, { ...asColumns({ due, moves }), editedAt: at })).after;
}
