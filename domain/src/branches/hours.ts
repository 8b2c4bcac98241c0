import { addDays, daySpan, localDate, spanOn, weekdayOf } from '../core/time';
import type { CalendarDate, Instant, Span } from '../core/time';
import type { Branch, Closure } from './records';

export type BranchSchedule = Pick<Branch, 'timeZone' | 'hours' | 'closures'>;

export const closureOn = (branch: BranchSchedule, date: CalendarDate): Closure | undefined =>
  branch.closures.find((closure) => closure.from <= date && date <= closure.to);

/** The opening spans that start on a date. Empty when hours or a closure shut the branch all day. */
export function openSpansOn(branch: BranchSchedule, date: CalendarDate): Span[] {
  if (closureOn(branch, date)) return [];
  if (!branch.hours) return [daySpan(date, branch.timeZone)];
  return (branch.hours[weekdayOf(date) - 1] ?? []).map((window) => spanOn(date, window, branch.timeZone));
}

export function isScheduledOpen(branch: BranchSchedule, at: Instant): boolean {
  const date = localDate(at, branch.timeZone);
  return [date, addDays(date, -1)].some((day) =>
    openSpansOn(branch, day).some((span) => span.start <= at && at < span.end),
  );
}
