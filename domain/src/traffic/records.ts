import type { CalendarDate, Instant } from '../core/time';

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

export interface FeedKey {
  id: string;
  name: string;
  createdAt: Instant;
  lastUsedAt: Instant | null;
}

export interface FeedResult {
  accepted: number;
  rejected: { index: number; message: string }[];
}

export interface BranchTraffic {
  branchId: string;
  /** Visitors a day, over the days that have counts. */
  average: number;
  days: number;
}
