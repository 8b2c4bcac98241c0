import type { TrafficDay } from './records';

export const PEAK_WINDOW_DAYS = 28;

export interface HourAverage {
  hour: number;
  average: number;
}

/** An hour's average uses only the days that have a count for it. */
export function hourlyAverages(days: readonly Pick<TrafficDay, 'hours'>[]): (number | null)[] {
  return Array.from({ length: 24 }, (_, hour) => {
    let total = 0;
    let counted = 0;
    for (const day of days) {
      const visitors = day.hours[hour];
      if (visitors == null) continue;
      total += visitors;
      counted += 1;
    }
    return counted === 0 ? null : total / counted;
  });
}

/** The three busiest hours, highest first. Ties go to the earlier hour. */
export const peakHours = (days: readonly Pick<TrafficDay, 'hours'>[]): HourAverage[] =>
  hourlyAverages(days)
    .flatMap((average, hour) => (average === null ? [] : [{ hour, average }]))
    .sort((a, b) => b.average - a.average || a.hour - b.hour)
    .slice(0, 3);
