import type { CalendarDate } from '../core/time';

export interface TrafficCount {
  branchId: string;
  date: CalendarDate;
  hour: number;
  visitors: number;
  source: 'manual' | 'counter';
}

/** A branch's counts for one day: 24 entries, null for an hour with no count. */
export interface TrafficDay {
  branchId: string;
  date: CalendarDate;
  hours: (number | null)[];
  total: number;
  lastCounterHour: number | null;
}
