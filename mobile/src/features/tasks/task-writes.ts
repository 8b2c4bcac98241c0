import type { StoredTask, TaskStep } from '@branchline/domain/tasks/records';
import { taskApi } from '@branchline/domain/tasks/api';
import { feelTap } from '@/src/lib/feedback';
import { queueWrite, saveWrite } from '@/src/lib/queue/writes';

// Everything that a person does to a task. Each shows at once through the overlay, and works offline.

const on = ({ id }: StoredTask) => ({ params: { id } });
const labelled = (verb: string, { title }: StoredTask) => ({ label: `${verb}: ${title}` });

export function markStep(task: StoredTask, step: TaskStep, done: boolean): Promise<void> {
  feelTap();
  const input = { params: { id: task.id, stepId: step.id }, body: { done } };
  return queueWrite(taskApi.tick, input, { label: `${done ? 'Tick' : 'Untick'}: ${step.text}` });
}

export function markDone(task: StoredTask): Promise<void> {
  feelTap();
  return queueWrite(taskApi.complete, on(task), labelled('Finish', task));
}

export const markSeen = (task: StoredTask): Promise<void> => queueWrite(taskApi.see, on(task), labelled('Seen', task));

/** It waits for the answer, so that of two people who take a task at once the second hears so straight away. */
export const takeTask = (task: StoredTask): Promise<unknown> =>
  saveWrite(taskApi.claim, on(task), labelled('Take', task));

export const handTask = (task: StoredTask, assigneeId: string | null): Promise<void> =>
  queueWrite(taskApi.edit, { ...on(task), body: { assigneeId } }, labelled('Hand over', task));

export const callOffTask = (task: StoredTask): Promise<void> =>
  queueWrite(taskApi.edit, { ...on(task), body: { cancelled: true } }, labelled('Cancel', task));

export function setProof(task: StoredTask, keys: string[]): Promise<void> {
  const add = keys.filter((key) => !task.proofKeys.includes(key));
  const remove = task.proofKeys.filter((key) => !keys.includes(key));
  return queueWrite(
    taskApi.prove,
    { ...on(task), body: { add, remove } },
    { ...labelled('Proof', task), photoKeys: add },
  );
}

export const sendComment = (task: StoredTask, text: string): Promise<void> =>
  queueWrite(taskApi.comment, { ...on(task), body: { text } }, labelled('Comment', task));

export const reportBlocked = (task: StoredTask, reason: string): Promise<void> =>
  queueWrite(taskApi.block, { ...on(task), body: { reason } }, labelled('Can’t do', task));

export const carryOn = (task: StoredTask): Promise<void> =>
  queueWrite(taskApi.unblock, on(task), labelled('Carry on', task));
