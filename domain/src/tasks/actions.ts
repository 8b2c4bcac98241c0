import { distinct } from '../core/collections';
import { LIMITS } from '../core/limits';
import { againstRule, notFound } from '../core/refusal';
import type { Instant } from '../core/time';
import type { StoredTask, TaskEventKind, TaskStep } from './records';
import { lacksProof, liveSteps, stepsAt } from './state';

// What people do to one task. The server saves the outcome, and the app shows the same one until it has synced.

/** Who acts, at their device's time. */
export interface Stamp {
  by: string;
  at: Instant;
}

export interface Outcome {
  /** Empty when the action repeats an earlier one, or lost to a later one. */
  changes: Partial<StoredTask>;
  events: { kind: TaskEventKind; note?: string; id?: string }[];
}

/** It throws a Refusal when a rule forbids it. */
export type TaskAction = (task: StoredTask, stamp: Stamp) => Outcome;

export const UNCHANGED: Outcome = { changes: {}, events: [] };

/** Offered first, so that branches with the same problem use the same words and the sender sees one problem. */
export const COMMON_REASONS = [
  'Materials not delivered',
  'Equipment is broken',
  'Not enough staff',
  'Instructions are unclear',
  'Does not apply to this branch',
] as const;

export const refuseReopening = (): never => {
  throw againstRule('already_done', 'This task is done, and cannot be reopened');
};

const finishing = (task: StoredTask, { by, at }: Stamp): Partial<StoredTask> => ({
  doneAt: at,
  doneBy: by,
  startedAt: task.startedAt ?? at,
  seenAt: task.seenAt ?? at,
  blockedReason: null,
  approval: task.approvalRequired ? 'pending' : null,
});

/** Follows a change to steps or proof through: the task starts with the first, and finishes with the last. */
function progress(before: StoredTask, { changes, events }: Outcome, stamp: Stamp): Outcome {
  if (before.doneAt) return { changes, events };
  const task = { ...before, ...changes };
  const begun = task.proofKeys.length > 0 || task.steps.some((step) => step.done);
  const started = {
    ...changes,
    seenAt: task.seenAt ?? stamp.at,
    startedAt: begun ? (task.startedAt ?? stamp.at) : null,
  };
  // Ticks can arrive out of order: the work ended with the latest one.
  const last = task.steps.reduce(
    (latest, { doneAt, doneBy }) => (doneAt && doneBy && doneAt > latest.at ? { at: doneAt, by: doneBy } : latest),
    stamp,
  );
  // Work that was finished before an edit arrived stays finished.
  const finished = [liveSteps(task), stepsAt(task, last.at)].some(
    (steps) => steps.length > 0 && steps.every((step) => step.done),
  );
  if (!finished || lacksProof(task, last.at)) return { changes: started, events };
  return { changes: { ...started, ...finishing(task, last) }, events: [...events, { kind: 'done' }] };
}

const marked = (step: TaskStep, done: boolean, { by, at }: Stamp): TaskStep =>
  step.done === done
    ? { ...step, editedAt: at }
    : { ...step, done, doneBy: done ? by : null, doneAt: done ? at : null, editedAt: at };

/** Steps merge one by one, and on each the latest edit wins. */
export const tickStep =
  (stepId: string, done: boolean): TaskAction =>
  (task, stamp) => {
    const step = task.steps.find(({ id }) => id === stepId);
    if (!step) throw notFound('That step');
    if (step.editedAt && step.editedAt > stamp.at) return UNCHANGED;
    if (task.doneAt && step.done) return done ? UNCHANGED : refuseReopening();
    const steps = task.steps.map((each) => (each === step ? marked(step, done, stamp) : each));
    const events: Outcome['events'] =
      step.done === done ? [] : [{ kind: done ? 'ticked' : 'unticked', note: step.text }];
    return progress(task, { changes: { steps }, events }, stamp);
  };

export const finishTask: TaskAction = (task, stamp) => {
  if (task.doneAt) return UNCHANGED;
  if (lacksProof(task, stamp.at)) throw againstRule('proof_needed', 'Add a photo as proof before finishing this task');
  const left = stepsAt(task, stamp.at).filter((step) => !step.done);
  const steps = task.steps.map((step) => (left.includes(step) ? marked(step, true, stamp) : step));
  return { changes: { steps, ...finishing(task, stamp) }, events: [{ kind: 'done' }] };
};

export const seeTask: TaskAction = (task, { at }) =>
  task.seenAt ? UNCHANGED : { changes: { seenAt: at }, events: [{ kind: 'seen' }] };

/** The first claim to arrive wins. */
export const claimTask: TaskAction = (task, { by, at }) => {
  if (task.assigneeId === by) return UNCHANGED;
  if (task.assigneeId) throw againstRule('already_claimed', 'A colleague has already taken this task');
  if (task.doneAt) throw againstRule('already_done', 'This task is already done');
  return { changes: { assigneeId: by, seenAt: task.seenAt ?? at }, events: [{ kind: 'claimed' }] };
};

/** Photos are added and removed by key, so that two people's proof never overwrites each other. */
export const changeProof =
  ({ add = [], remove = [] }: { add?: string[]; remove?: string[] }): TaskAction =>
  (task, stamp) => {
    const kept = task.proofKeys.filter((key) => !remove.includes(key));
    const proofKeys = distinct([...kept, ...add]);
    const events: Outcome['events'] = [];
    if (kept.length < task.proofKeys.length) {
      if (task.doneAt) throw againstRule('already_done', 'Proof cannot be removed from a finished task');
      events.push({ kind: 'proof_removed' });
    }
    if (proofKeys.length > kept.length) events.push({ kind: 'proof_added' });
    if (proofKeys.length > LIMITS.photosPerRecord) {
      throw againstRule('too_many_photos', `A task holds at most ${LIMITS.photosPerRecord} photos`);
    }
    return events.length === 0 ? UNCHANGED : progress(task, { changes: { proofKeys }, events }, stamp);
  };

export const commentOn =
  (text: string, id?: string): TaskAction =>
  () => ({ changes: {}, events: [{ kind: 'comment', note: text, id }] });

export const blockTask =
  (reason: string): TaskAction =>
  (task, { at }) => {
    if (task.doneAt) return refuseReopening();
    if (task.blockedReason === reason) return UNCHANGED;
    return {
      changes: { blockedReason: reason, seenAt: task.seenAt ?? at },
      events: [{ kind: 'blocked', note: reason }],
    };
  };

export const unblockTask: TaskAction = (task) =>
  task.blockedReason === null ? UNCHANGED : { changes: { blockedReason: null }, events: [{ kind: 'unblocked' }] };
