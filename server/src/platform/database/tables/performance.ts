import type { CalendarDate } from '@branchline/domain/core/time';
import type { ScoreSettings } from '@branchline/domain/performance/settings';
import type { Editable, TableOf } from '../table';

// `score_tallies` is written by triggers and read with plain SQL, so it needs no type here.
declare module '../table' {
  interface Tables {
    scoreSettings: TableOf<ScoreSettings, never, keyof ScoreSettings> & Editable;
    scoreDigests: TableOf<{ timeZone: string; monday: CalendarDate }>;
  }
}
