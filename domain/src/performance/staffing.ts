import { groupBy, sumOf } from '../core/collections';
import { addDays, HOUR, MINUTE, toInstant, wallClock, weekdayOf, type CalendarDate, type Span } from '../core/time';
import type { TrafficDay } from '../traffic/records';

/** One hour that has a visitor count. */
export interface CountedHour {
  date: CalendarDate;
  hour: number;
  visitors: number;
  /** Person-hours rostered within it; null on a day with no roster at all. */
  people: number | null;
}

/** The averages of one hour of one weekday. */
export interface StaffingCell {
  weekday: number;
  hour: number;
  visitors: number;
  /** Null when none of the days had a roster. */
  people: number | null;
  /** Null also when nobody was rostered for this hour. */
  perPerson: number | null;
  /** How many days have a count for this hour, and how many of them a roster. */
  days: number;
  rosteredDays: number;
  /** One of this weekday's three busiest hours. */
  peak: boolean;
}

export interface Footfall {
  visitors: number | null;
  perRosteredHour: number | null;
}

const PEAKS_A_DAY = 3;

/** Person-hours by date and hour on the branch's clock. A night shift spills into the next date. */
function rosterOf(shifts: readonly Span[], timeZone: string): Map<CalendarDate, number[]> {
  const roster = new Map<CalendarDate, number[]>();
  // A roster repeats the same few hours, and reading a wall clock is the costly step.
  const clocks = new Map<number, ReturnType<typeof wallClock>>();
  for (const shift of shifts) {
    const end = Date.parse(shift.end);
    for (let at = Date.parse(shift.start); at < end;) {
      const clock = clocks.get(at) ?? wallClock(toInstant(at), timeZone);
      clocks.set(at, clock);
      const next = Math.min(end, at - (at % MINUTE) + HOUR - Number(clock.time.slice(3)) * MINUTE);
      const hours = roster.get(clock.date) ?? Array<number>(24).fill(0);
      hours[clock.hour] = (hours[clock.hour] ?? 0) + (next - at) / HOUR;
      roster.set(clock.date, hours);
      at = next;
    }
  }
  return roster;
}

export function countedHours(
  days: readonly Pick<TrafficDay, 'date' | 'hours'>[],
  shifts: readonly Span[],
  timeZone: string,
): CountedHour[] {
  const roster = rosterOf(shifts, timeZone);
  return days.flatMap(({ date, hours }) =>
    hours.flatMap((visitors, hour) =>
      visitors === null ? [] : { date, hour, visitors, people: roster.get(date)?.[hour] ?? null },
    ),
  );
}

/** Visitors per rostered hour uses only hours with a count, on days with a roster, so that gaps in either cannot skew it. */
export function footfallOf(hours: readonly CountedHour[]): Footfall {
  const people = sumOf(hours, (hour) => hour.people ?? 0);
  const served = sumOf(hours, (hour) => (hour.people === null ? 0 : hour.visitors));
  return {
    visitors: hours.length === 0 ? null : sumOf(hours, (hour) => hour.visitors),
    perRosteredHour: people === 0 ? null : served / people,
  };
}

export function staffingCells(hours: readonly CountedHour[]): StaffingCell[] {
  return [...groupBy(hours, (hour) => weekdayOf(hour.date))].flatMap(([weekday, ofDay]) =>
    [...groupBy(ofDay, ({ hour }) => hour)]
      .map(([hour, samples]) => {
        const { visitors, perRosteredHour } = footfallOf(samples);
        const rosteredDays = samples.filter((sample) => sample.people !== null).length;
        return {
          weekday,
          hour,
          visitors: (visitors ?? 0) / samples.length,
          people: rosteredDays === 0 ? null : sumOf(samples, (sample) => sample.people ?? 0) / rosteredDays,
          perPerson: perRosteredHour,
          days: samples.length,
          rosteredDays,
        };
      })
      .sort((a, b) => b.visitors - a.visitors || a.hour - b.hour)
      .map((cell, place) => ({ ...cell, peak: place < PEAKS_A_DAY && cell.visitors > 0 })),
  );
}

/** The next such weekday after today. */
export const nextWeekday = (today: CalendarDate, weekday: number): CalendarDate =>
  addDays(today, ((weekday - weekdayOf(today) + 6) % 7) + 1);
