import { addDays, weekdayOf, type CalendarDate } from '../core/time';

/** The days on which a schedule template or a repeating assignment runs. With no days named it runs daily. */
export interface Recurrence {
  /** Monday is 1. */
  weekdays?: number[];
  /** A day past the end of a month means its last day, so 31 is always the last. */
  monthDay?: number;
  from?: CalendarDate;
  until?: CalendarDate | null;
}

export function runsOn({ weekdays, monthDay, from, until }: Recurrence, date: CalendarDate): boolean {
  if ((from && date < from) || (until && date > until)) return false;
  if (monthDay === undefined) return weekdays?.includes(weekdayOf(date)) ?? true;
  const day = Number(date.slice(8));
  return day === monthDay || (day < monthDay && addDays(date, 1).endsWith('-01'));
}
