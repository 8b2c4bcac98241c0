import { hasRole, LEADS, seesAllBranches, type Actor } from '../accounts/roles';
import type { BranchEntry } from '../branches/records';
import { branchesInTarget, type BranchTarget } from '../branches/target';
import { distinct } from '../core/collections';
import { formatDate, formatDay, WEEKDAY_NAMES } from '../core/format';
import { derivedId } from '../core/ids';
import { addDays, datesFrom, instantAt, type CalendarDate, type Instant } from '../core/time';
import type { StoredTask } from '../tasks/records';
import { runsOn } from '../tasks/recurrence';
import { freshSteps, isOnTime, titleFor } from '../tasks/state';
import type { AssignmentInput } from './api';
import type { Assignment, LocalDue } from './records';

/** Changing an assignment and reviewing its work are for its sender and for HQ. */
export const mayManage = (actor: Pick<Actor, 'id' | 'role'>, work: { createdBy: string | null }): boolean =>
  seesAllBranches(actor) || (hasRole(actor, LEADS) && work.createdBy === actor.id);

/** The record that a request makes: saved by the server, and shown by the app until then. */
export function draftAssignment(
  input: AssignmentInput,
  origin: Pick<Assignment, 'id' | 'createdBy' | 'createdAt' | 'timeZone'>,
): Assignment {
  return {
    ...origin,
    title: titleFor(input),
    description: input.description ?? '',
    steps: input.steps ?? [],
    priority: input.priority ?? 'normal',
    referenceKeys: input.referenceKeys ?? [],
    proofRequired: input.proofRequired ?? false,
    approvalRequired: input.approvalRequired ?? false,
    target: input.target,
    assigneeId: input.assigneeId ?? null,
    toManager: !input.assigneeId && input.toManager === true,
    due: input.due,
    moves: input.repeat ? [] : (input.moves ?? []),
    repeat: input.repeat ?? null,
    paused: false,
    measure: input.measure ?? null,
    sendAt: input.repeat ? null : (input.sendAt ?? null),
    sentAt: null,
    remindedAt: null,
    cancelledAt: null,
  };
}

type Redo = Pick<StoredTask, 'id' | 'redoOfId' | 'lateBefore' | 'date' | 'dueAt' | 'description' | 'steps'> &
  Pick<StoredTask, 'branchId' | 'assignmentId' | 'title' | 'priority' | 'countedOn' | 'createdBy'> &
  Pick<StoredTask, 'referenceKeys' | 'proofRequired' | 'approvalRequired' | 'unscored'>;

/** The task that replaces work which was sent back: the same steps afresh, under the reviewer's note. */
export function redoOf(attempt: StoredTask, { note, due }: { note: string; due: LocalDue }, timeZone: string): Redo {
  const id = derivedId(attempt.id, 'redo');
  const { branchId, assignmentId, title, priority, countedOn, createdBy } = attempt;
  const { referenceKeys, proofRequired, approvalRequired } = attempt;
  const steps = attempt.steps.flatMap((step) => (step.withdrawn ? [] : step.text));
  return {
    ...{ id, branchId, assignmentId, title, priority, countedOn, createdBy },
    ...{ referenceKeys, proofRequired, approvalRequired },
    redoOfId: attempt.id,
    lateBefore: !isOnTime(attempt),
    unscored: attempt.unscored || attempt.createdAt > attempt.dueAt,
    date: due.date,
    dueAt: instantAt(due.date, due.time, timeZone),
    description: `Sent back: ${note}\n\n${attempt.description}`.trim(),
    steps: freshSteps(id, steps),
  };
}

export const isWaiting = ({
  sendAt,
  sentAt,
  cancelledAt,
}: Pick<Assignment, 'sendAt' | 'sentAt' | 'cancelledAt'>): boolean =>
  sendAt !== null && sentAt === null && cancelledAt === null;

export const isReadyToSend = ({ sendAt }: Pick<Assignment, 'sendAt'>, now: Instant): boolean => (sendAt ?? now) <= now;

/** The target with more branches in it. Its regions and tags go on applying. */
export function widenTarget(target: BranchTarget, branchIds: readonly string[]): BranchTarget {
  const added = new Set(branchIds);
  return {
    ...target,
    branchIds: distinct([...(target.branchIds ?? []), ...added]),
    excludeBranchIds: target.excludeBranchIds?.filter((id) => !added.has(id)),
  };
}

export function commonestZone(branches: readonly Pick<BranchEntry, 'timeZone'>[]): string {
  const counts = new Map<string, number>();
  for (const { timeZone } of branches) counts.set(timeZone, (counts.get(timeZone) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0] ?? 'UTC';
}

/** The branches in a target that its sender may reach today. */
export function branchesReached<Entry extends Pick<BranchEntry, 'id' | 'region' | 'tags' | 'archived'>>(
  branches: readonly Entry[],
  target: BranchTarget,
  sender: Pick<Actor, 'role' | 'branchIds'>,
): Entry[] {
  const matching = branchesInTarget(branches, target);
  if (seesAllBranches(sender)) return matching;
  const own = new Set(hasRole(sender, LEADS) ? sender.branchIds : []);
  return matching.filter((branch) => own.has(branch.id));
}

/** The first day, on or after `from`, on which a repeat runs. */
export const firstRun = (repeat: NonNullable<Assignment['repeat']>, from: CalendarDate): CalendarDate | undefined =>
  datesFrom(from, addDays(from, 31)).find((date) => runsOn(repeat, date));

function describeDays({ weekdays, monthDay }: NonNullable<Assignment['repeat']>): string {
  if (monthDay) return monthDay === 31 ? 'Monthly on the last day' : `Monthly on day ${monthDay}`;
  const days = WEEKDAY_NAMES.filter((_, index) => weekdays?.includes(index + 1) ?? true);
  if (days.join() === WEEKDAY_NAMES.slice(0, 5).join()) return 'Weekdays';
  return days.length === 7 ? 'Daily' : `Every ${days.map((day) => day.slice(0, 3)).join(', ')}`;
}

/** "Due tomorrow 10:00", or for a repeat "Daily by 10:00 until 30 Jun". */
export function describeDue({ due, repeat }: Pick<Assignment, 'due' | 'repeat'>, today: CalendarDate): string {
  if (!repeat)
    return `Due ${formatDay(due.date, today).replace(/^(Tod|Tom|Yes)/, (start) => start.toLowerCase())} ${due.time}`;
  const from = due.date > today ? ` from ${formatDate(due.date, 'D MMM')}` : '';
  const until = repeat.until ? ` until ${formatDate(repeat.until, 'D MMM')}` : '';
  return `${describeDays(repeat)} by ${due.time}${from}${until}`;
}
