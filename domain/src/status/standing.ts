import { closureOn, isScheduledOpen, nextScheduledChange, scheduledOpeningBefore } from '../branches/hours';
import type { BranchSchedule } from '../branches/hours';
import type { Branch, BranchStatus, HandSetStatus } from '../branches/records';
import { formatDay } from '../core/format';
import { daySpan, localDate, wallClock, type CalendarDate, type Instant } from '../core/time';

export type StatusInputs = BranchSchedule & Pick<Branch, 'handSet' | 'handSetAttention'>;

/** What the clock and the hand settings make of a branch, before issues and audits are looked at. */
export interface Standing {
  underneath: 'open' | 'closed';
  /** The branch's date. */
  date: CalendarDate;
  /** When it opened. Null for a branch that is closed or keeps no hours. */
  openedAt: Instant | null;
  /** "Open until 21:00", "Closed until Mon 8 Jun 07:00: Refit". */
  text: string;
  why: string;
  /** The hand settings that still apply. */
  handSet: HandSetStatus | null;
  handSetAttention: HandSetStatus | null;
  /** Time alone changes none of this before then. */
  holdsUntil: Instant;
}

/** With hours and no end of its own, open or closed by hand lasts until the next scheduled opening or closing. */
const endOf = (branch: BranchSchedule, { status, until, at }: HandSetStatus): Instant | null =>
  until ?? (branch.hours && status !== 'attention' ? nextScheduledChange(branch, at) : null);

function applying(branch: BranchSchedule, setting: HandSetStatus | null, now: Instant): HandSetStatus | null {
  const until = setting && endOf(branch, setting);
  return setting && (until === null || now < until) ? { ...setting, until } : null;
}

/** The fields that setting a status by hand changes. Open and closed also end attention that was set by hand. */
export function handSetFields(
  branch: BranchSchedule,
  given: HandSetStatus,
): Partial<Pick<Branch, 'handSet' | 'handSetAttention'>> {
  const setting = { ...given, until: endOf(branch, given) };
  return given.status === 'attention' ? { handSetAttention: setting } : { handSet: setting, handSetAttention: null };
}

/** "21:00", "tomorrow 07:00" or "Mon 8 Jun 07:00". */
export function formatComing(instant: Instant, timeZone: string, today: CalendarDate): string {
  const { date, time } = wallClock(instant, timeZone);
  return date === today ? time : `${formatDay(date, today).replace('Tomorrow', 'tomorrow')} ${time}`;
}

export function standingOf(branch: StatusInputs, now: Instant): Standing {
  const date = localDate(now, branch.timeZone);
  const handSet = applying(branch, branch.handSet, now);
  const handSetAttention = applying(branch, branch.handSetAttention, now);
  const open = handSet ? handSet.status === 'open' : isScheduledOpen(branch, now);
  const changesAt = handSet ? handSet.until : nextScheduledChange(branch, now);
  const closure = handSet || open ? undefined : closureOn(branch, date);
  const note = (handSet ?? closure)?.note;
  const state = `${open ? 'Open' : 'Closed'}${handSet ? ' by hand' : ''}`;
  const until = changesAt ? ` until ${formatComing(changesAt, branch.timeZone, date)}` : '';
  const ends = [daySpan(date, branch.timeZone).end, changesAt, handSetAttention?.until];
  const scheduleName = branch.hours ? 'Opening hours' : 'No opening hours are set';
  return {
    underneath: open ? 'open' : 'closed',
    date,
    openedAt: open ? (scheduledOpeningBefore(branch, now) ?? (branch.hours && handSet?.at) ?? null) : null,
    text: state + (until || (open && !handSet && !branch.hours ? ', no hours set' : '')) + (note ? `: ${note}` : ''),
    why: note || (handSet ? 'Set by hand' : closure ? 'A dated closure' : scheduleName),
    handSet,
    handSetAttention,
    holdsUntil: ends.filter((end) => end != null).reduce((first, end) => (end < first ? end : first)),
  };
}

/** Attention lies on top while it has a cause. */
export const statusOf = (underneath: Standing['underneath'], causes: readonly unknown[]): BranchStatus =>
  causes.length > 0 ? 'attention' : underneath;
