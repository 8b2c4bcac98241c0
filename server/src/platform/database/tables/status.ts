import type { CalendarDate, Instant } from '@branchline/domain/core/time';
import type { Cause, TimelineEntry } from '@branchline/domain/status/records';
import type { TableOf } from '../table';

export interface BranchState {
  branchId: string;
  date: CalendarDate;
  holdsUntil: Instant;
  underneath: 'open' | 'closed';
  openedAt: Instant | null;
  openingText: string;
  causes: Cause[];
  openIssues: number;
  usualTotals: number[] | null;
  hadCounter: boolean;
}

export interface BranchEvent extends Pick<TimelineEntry, 'id' | 'at' | 'kind' | 'title' | 'why'> {
  branchId: string;
  by: string | null;
  routine: boolean;
  knownTo: string[] | null;
}

declare module '../table' {
  interface Tables {
    branchStates: TableOf<BranchState, never, 'causes'>;
    /** Kept by triggers on `tasks`. */
    planCounts: TableOf<{
      branchId: string;
      date: CalendarDate;
      total: number;
      done: number;
      lastDoneAt: Instant | null;
    }>;
    deviceSightings: TableOf<{ branchId: string; seenAt: Instant }>;
    branchEvents: TableOf<BranchEvent>;
  }
}
