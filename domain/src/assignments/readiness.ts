import { isScheduledOpen, openSpansOn, type BranchSchedule } from '../branches/hours';
import type { Branch } from '../branches/records';
import { addDays, addTime, HOUR, localDate, MINUTE, toInstant, wallClock } from '../core/time';
import type { CalendarDate, Instant, Span } from '../core/time';
import type { DueMove, LocalDue } from './records';

export const WARNINGS = ['pastDue', 'closed', 'onLeave', 'nobodyRostered', 'peakHour', 'nobodyToNotify'] as const;
export type Warning = (typeof WARNINGS)[number];

/** Another due time can cure any warning but this one. */
export const isMovable = (warning: Warning): boolean => warning !== 'nobodyToNotify';

export interface Readiness {
  total: number;
  warnings: { kind: Warning; branchIds: string[] }[];
  /** The moves that were sent, with those that were asked for. */
  moves: DueMove[];
}

/** What is known about a branch around a due time. */
export interface BranchOutlook extends BranchSchedule, Pick<Branch, 'handSet'> {
  shifts: Span[];
  /** The approved leave of whoever would get the task. */
  leave: { from: CalendarDate; to: CalendarDate }[];
  peaks: number[];
}

export const SLOT_SEARCH_DAYS = 31;

function isOpenAt(branch: BranchOutlook, at: Instant): boolean {
  const { handSet } = branch;
  if (handSet && (handSet.until === null || at < handSet.until)) return handSet.status === 'open';
  // Work that is due at closing time is done while the branch is open.
  return isScheduledOpen(branch, at) || isScheduledOpen(branch, addTime(at, -MINUTE));
}

/** What is wrong with a due time. A time that has passed, or a closed branch, makes the other warnings moot. */
export function warningsAt(branch: BranchOutlook, dueAt: Instant, now: Instant): Warning[] {
  if (dueAt < now) return ['pastDue'];
  if (!isOpenAt(branch, dueAt)) return ['closed'];
  const { date, hour } = wallClock(dueAt, branch.timeZone);
  const warnings: Warning[] = [];
  if (branch.leave.some((leave) => leave.from <= date && date <= leave.to)) warnings.push('onLeave');
  if (!branch.shifts.some((shift) => shift.start <= dueAt && dueAt <= shift.end)) warnings.push('nobodyRostered');
  if (branch.peaks.includes(hour)) warnings.push('peakHour');
  return warnings;
}

const HALF_HOUR = 30 * MINUTE;

/** Half-hourly times from `earliest` at which the branch has been open for an hour, or is about to close. */
function* openSlots(branch: BranchOutlook, earliest: Instant): Generator<Instant> {
  const firstDay = localDate(earliest, branch.timeZone);
  const notBefore = Math.ceil(Date.parse(earliest) / HALF_HOUR) * HALF_HOUR;
  for (let day = -1; day <= SLOT_SEARCH_DAYS; day += 1) {
    for (const span of openSpansOn(branch, addDays(firstDay, day))) {
      const end = Date.parse(span.end);
      const first = Math.max(Math.min(Date.parse(span.start) + HOUR, end), notBefore);
      for (let slot = first; slot <= end; slot += HALF_HOUR) yield toInstant(slot);
    }
  }
}

/**
 * The first time, no earlier than `dueAt` and at least an hour away, that draws no warning.
 * Beyond the last planned shift the roster is not held against a time.
 */
export function nextOpenSlot(branch: BranchOutlook, dueAt: Instant, now: Instant): LocalDue | undefined {
  const soonest = addTime(now, HOUR);
  for (const slot of openSlots(branch, dueAt > soonest ? dueAt : soonest)) {
    const rosterRunsOn = branch.shifts.some((shift) => shift.end >= slot);
    if (warningsAt(branch, slot, now).some((warning) => rosterRunsOn || warning !== 'nobodyRostered')) continue;
    const { date, time } = wallClock(slot, branch.timeZone);
    return slot === dueAt ? undefined : { date, time };
  }
  return undefined;
}
