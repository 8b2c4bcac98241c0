import { USUAL_DAYS, type PeriodChoice } from '@branchline/domain/performance/period';
import { useRemembered } from '@/src/lib/storage/remembered';

/** The period that every performance screen shows. */
export const usePeriod = (): [PeriodChoice, (choice: PeriodChoice) => void] =>
  useRemembered<PeriodChoice>('performance.period', { days: USUAL_DAYS });

/** For figures that the clock, or other branches, change without an event reaching this screen. */
export const RENEWED = { keepPrevious: true, every: 60_000 } as const;
