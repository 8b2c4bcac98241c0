import { indexById } from '@branchline/domain/core/collections';
import { Refusal } from '@branchline/domain/core/refusal';
import { blockTask, changeProof, claimTask, commentOn, finishTask, seeTask } from '@branchline/domain/tasks/actions';
import { tickStep, unblockTask, UNCHANGED, type Outcome, type TaskAction } from '@branchline/domain/tasks/actions';
import { taskApi } from '@branchline/domain/tasks/api';
import { draftTask, editTask } from '@branchline/domain/tasks/editing';
import type { PlanTask, TaskEvent } from '@branchline/domain/tasks/records';
import { withState } from '@branchline/domain/tasks/state';
import { isWriteTo, type QueuedWrite } from '@/src/lib/queue/queued-write';

export interface Writer {
  userId: string;
  zoneOf: (branchId: string) => string;
}

function actionOf(write: QueuedWrite, timeZone: string): TaskAction | undefined {
  if (isWriteTo(write, taskApi.tick)) return tickStep(write.input.params.stepId, write.input.body.done);
  if (isWriteTo(write, taskApi.complete)) return finishTask;
  if (isWriteTo(write, taskApi.see)) return seeTask;
  if (isWriteTo(write, taskApi.claim)) return claimTask;
  if (isWriteTo(write, taskApi.prove)) return changeProof(write.input.body);
  if (isWriteTo(write, taskApi.comment)) return commentOn(write.input.body.text, write.input.body.id);
  if (isWriteTo(write, taskApi.block)) return blockTask(write.input.body.reason);
  if (isWriteTo(write, taskApi.unblock)) return unblockTask;
  return isWriteTo(write, taskApi.edit) ? editTask(write.input.body, timeZone) : undefined;
}

function outcomeOf(task: PlanTask, write: QueuedWrite, { userId, zoneOf }: Writer): Outcome {
  try {
    return actionOf(write, zoneOf(task.branchId))?.(task, { by: userId, at: write.madeAt }) ?? UNCHANGED;
  } catch (error) {
    // The server will refuse it too, and the sync sheet then says why.
    if (error instanceof Refusal) return UNCHANGED;
    throw error;
  }
}

/**
 * Tasks as they will be once this device's writes have synced, by the server's own rules, with the lines that those
 * writes add to their histories. A task made on this device joins them if it `belongs`.
 */
export function withTaskWrites(
  known: readonly PlanTask[],
  writes: readonly QueuedWrite[],
  writer: Writer,
  belongs: (task: PlanTask) => boolean,
): { tasks: PlanTask[]; events: TaskEvent[] } {
  const tasks = indexById(known);
  const events: TaskEvent[] = [];
  const now = new Date().toISOString();
  for (const write of writes) {
    const stamp = { by: writer.userId, at: write.madeAt };
    const task = tasks.get(write.input.params?.id ?? '');
    if (task) {
      const outcome = outcomeOf(task, write, writer);
      if (outcome !== UNCHANGED) tasks.set(task.id, withState({ ...task, ...outcome.changes }, now));
      for (const { kind, note = '', id = write.key + kind } of outcome.events)
        events.push({ id, kind, note, ...stamp });
    } else if (isWriteTo(write, taskApi.create)) {
      const { body } = write.input;
      const made = withState(draftTask(body.id ?? write.key, body, writer.zoneOf(body.branchId), stamp), now);
      if (!tasks.has(made.id) && belongs(made)) tasks.set(made.id, made);
    }
  }
  return { tasks: [...tasks.values()], events };
}
