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

const LOOK_AHEAD_DAYS = 9;

/** When the schedule next opens or shuts the branch. Null when a whole week outside closures brings no change. */
export function nextScheduledChange(branch: BranchSchedule, at: Instant): Instant | null {
  let openUntil = isScheduledOpen(branch, at) ? at : null;
  let date = addDays(localDate(at, branch.timeZone), -1);
  for (let looked = 0; looked < LOOK_AHEAD_DAYS; date = addDays(date, 1)) {
    const spans = openSpansOn(branch, date).filter((span) => span.end > at && span.end > span.start);
    for (const span of spans.sort((a, b) => Date.parse(a.start) - Date.parse(b.start))) {
      if (openUntil === null) return span.start;
      if (span.start > openUntil) return openUntil;
      if (span.end > openUntil) openUntil = span.end;
    }
    if (openUntil !== null && openUntil < daySpan(date, branch.timeZone).end) return openUntil;
    const closure = openUntil === null && closureOn(branch, date);
    if (closure) date = closure.to;
    looked = closure ? 0 : looked + 1;
  }
  return null;
}

/** When the opening period that holds this instant began. Null for a branch that is shut or has no hours. */
export function scheduledOpeningBefore(branch: BranchSchedule, at: Instant): Instant | null {
  if (!branch.hours) return null;
  const date = localDate(at, branch.timeZone);
  const spans = [addDays(date, -1), date].flatMap((day) => openSpansOn(branch, day));
  return spans.find((span) => span.start <= at && at < span.end)?.start ?? null;
}
