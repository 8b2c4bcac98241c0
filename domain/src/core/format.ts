import moment from 'moment';
import { daysBetween, DAY, HOUR, MINUTE, wallClock, type CalendarDate, type Instant } from './time';

// How dates, times and numbers read, in screens and in alerts alike.

/** Index 0 is Monday. */
export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'] as const;
export const NO_VALUE = '–';

/** "Mon 1 Jun", or any moment pattern. */
export const formatDate = (date: CalendarDate, pattern = 'ddd D MMM'): string => moment.utc(date).format(pattern);

/** "Today", "Tomorrow", "Yesterday", "Mon 1 Jun", or with the year when that is far off. */
export function formatDay(date: CalendarDate, today: CalendarDate): string {
  const days = daysBetween(today, date);
  return (
    ['Yesterday', 'Today', 'Tomorrow'][days + 1] ?? formatDate(date, Math.abs(days) > 180 ? 'D MMM YYYY' : undefined)
  );
}

/** "Today 09:30", on the clock of a time zone. */
export function formatMoment(instant: Instant, timeZone: string, now: Instant): string {
  const { date, time } = wallClock(instant, timeZone);
  return `${formatDay(date, wallClock(now, timeZone).date)} ${time}`;
}

/** "5 min", "3 h" or "2 d". */
export function formatAge(milliseconds: number): string {
  if (milliseconds < HOUR) return `${Math.max(1, Math.floor(milliseconds / MINUTE))} min`;
  return milliseconds < 2 * DAY ? `${Math.floor(milliseconds / HOUR)} h` : `${Math.floor(milliseconds / DAY)} d`;
}

export const formatHour = (hour: number): string => `${String(hour).padStart(2, '0')}:00`;

/** "1,204" or "62.5". Missing data is a dash, never zero. */
export function formatNumber(value: number | null | undefined, decimals = 0): string {
  if (value == null) return NO_VALUE;
  const [whole = '', fraction] = String(Number(value.toFixed(decimals))).split('.');
  return whole.replace(/\B(?=(\d{3})+$)/g, ',') + (fraction ? `.${fraction}` : '');
}

export const formatPercent = (value: number | null | undefined): string =>
  value == null ? NO_VALUE : `${formatNumber(value)}%`;
