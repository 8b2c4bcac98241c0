import { formatDate } from '../core/format';
import { LIMITS } from '../core/limits';
import { invalidField } from '../core/refusal';
import { addDays, daysBetween, type CalendarDate } from '../core/time';

/** Days on a branch's calendar, both ends included. */
export interface Period {
  from: CalendarDate;
  to: CalendarDate;
}

/** A range, or a number of days ending today. The latter keeps its meaning, and its cached answer, overnight. */
export interface PeriodChoice extends Partial<Period> {
  days?: number;
}

export const USUAL_DAYS = 28;
const TREND_WINDOW_DAYS = 7;

export const lengthOf = ({ from, to }: Period): number => daysBetween(from, to) + 1;
export const daysEnding = (to: CalendarDate, days: number): Period => ({ from: addDays(to, 1 - days), to });
export const periodBefore = (period: Period): Period => daysEnding(addDays(period.from, -1), lengthOf(period));

export function resolvePeriod({ from, to, days = USUAL_DAYS }: PeriodChoice, today: CalendarDate): Period {
  const period = from ? { from, to: to ?? today } : daysEnding(to ?? today, days);
  if (period.to < period.from) throw invalidField('to', 'The last day cannot be before the first');
  if (lengthOf(period) > LIMITS.reportDays) throw invalidField('to', `Choose at most ${LIMITS.reportDays} days`);
  return period;
}

/** The period without its future, stretched back to four weeks: a weekday's pattern needs several of that weekday. */
export function patternPeriod({ from, to }: Period, today: CalendarDate): Period {
  const usual = daysEnding(to < today ? to : today, USUAL_DAYS);
  return from < usual.from ? { from, to: usual.to } : usual;
}

/** Whole weeks that end on evenly spaced days of the period, so that a trend shows no weekday effect. */
export function trendWindows({ from, to }: Period, today: CalendarDate, most: number): Period[] {
  const last = to < today ? to : today;
  const days = daysBetween(from, last) + 1;
  if (days < 1) return [];
  const step = Math.ceil(days / most);
  const count = Math.ceil(days / step);
  return Array.from({ length: count }, (_, index) =>
    daysEnding(addDays(last, (index + 1 - count) * step), TREND_WINDOW_DAYS),
  );
}

/** "4 May – 31 May 2026". */
export const periodName = ({ from, to }: Period): string =>
  `${formatDate(from, from.slice(0, 4) === to.slice(0, 4) ? 'D MMM' : 'D MMM YYYY')} – ${formatDate(to, 'D MMM YYYY')}`;
