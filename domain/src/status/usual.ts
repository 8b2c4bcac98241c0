import { sumOf } from '../core/collections';

type Hours = readonly (number | null)[];

/** The usual day is the mean of the same weekday this many days back. */
export const USUAL_DAYS_BACK = [7, 14, 21, 28];

/** Each hour's mean over the days that have a count for it. */
export const usualHours = (days: readonly Hours[]): (number | null)[] =>
  Array.from({ length: 24 }, (_, hour) => {
    const counts = days.map((day) => day[hour]).filter((count) => count != null);
    return counts.length > 0 ? sumOf(counts, (count) => count) / counts.length : null;
  });

/** 25 running totals: entry n is the usual number of visitors before hour n. Null with no earlier day to go by. */
export function usualTotals(days: readonly Hours[]): number[] | null {
  if (days.length === 0) return null;
  let total = 0;
  return [0, ...usualHours(days).map((mean) => Math.round((total += mean ?? 0)))];
}

/** How far today is above or below the usual, in per cent. */
export const percentAgainstUsual = (today: number | null, usual: number | null): number | null =>
  today === null || !usual ? null : Math.round((100 * (today - usual)) / usual);
