import moment from 'moment-timezone';

/** An ISO 8601 instant in UTC with milliseconds, so that two compare as text. */
export type Instant = string;
/** YYYY-MM-DD. */
export type CalendarDate = string;
/** HH:mm. */
export type WallTime = string;
export interface TimeWindow {
  start: WallTime;
  end: WallTime;
}
export interface Span {
  start: Instant;
  end: Instant;
}

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toInstant = (milliseconds: number): Instant => new Date(milliseconds).toISOString();
export const addTime = (instant: Instant, milliseconds: number): Instant =>
  toInstant(Date.parse(instant) + milliseconds);
export const addDays = (date: CalendarDate, days: number): CalendarDate => addTime(date, days * DAY).slice(0, 10);
export const daysBetween = (from: CalendarDate, to: CalendarDate): number => (Date.parse(to) - Date.parse(from)) / DAY;
export const datesFrom = (from: CalendarDate, to: CalendarDate): CalendarDate[] =>
  Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, index) => addDays(from, index));
/** Monday is 1 and Sunday is 7. */
export const weekdayOf = (date: CalendarDate): number => new Date(date).getUTCDay() || 7;
export const mondayOf = (date: CalendarDate): CalendarDate => addDays(date, 1 - weekdayOf(date));

export const timeZoneNames = (): string[] => moment.tz.names();
export const isTimeZone = (name: string): boolean => moment.tz.zone(name) !== null;

function zoneNamed(name: string): moment.MomentZone {
  const zone = moment.tz.zone(name);
  if (!zone) throw new RangeError(`Unknown time zone ${name}`);
  return zone;
}

/** What the calendar and the clock on a branch's wall read at an instant. */
export function wallClock(instant: Instant, timeZone: string): { date: CalendarDate; time: WallTime; hour: number } {
  const milliseconds = Date.parse(instant);
  const wall = toInstant(milliseconds - zoneNamed(timeZone).utcOffset(milliseconds) * MINUTE);
  return { date: wall.slice(0, 10), time: wall.slice(11, 16), hour: Number(wall.slice(11, 13)) };
}

export const localDate = (instant: Instant, timeZone: string): CalendarDate => wallClock(instant, timeZone).date;

/** A time that a clock change skips moves forward by the gap; one that repeats is its first occurrence. */
export function instantAt(date: CalendarDate, time: WallTime, timeZone: string): Instant {
  const wall = Date.parse(`${date}T${time}:00Z`);
  return toInstant(wall + zoneNamed(timeZone).parse(wall) * MINUTE);
}

/** A window whose end is not after its start ends on the next day. */
export function spanOn(date: CalendarDate, { start, end }: TimeWindow, timeZone: string): Span {
  return {
    start: instantAt(date, start, timeZone),
    end: instantAt(end > start ? date : addDays(date, 1), end, timeZone),
  };
}

export const daySpan = (date: CalendarDate, timeZone: string): Span =>
  spanOn(date, { start: '00:00', end: '00:00' }, timeZone);

/** Spans that only touch do not overlap. */
export const overlaps = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;

/** A missing device time, or one ahead of the server's, counts as the server's. */
export const deviceTime = (claimed: Instant | undefined, now: Instant): Instant =>
  claimed !== undefined && claimed < now ? claimed : now;
