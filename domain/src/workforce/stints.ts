import { groupBy } from '../core/collections';
import { NO_VALUE } from '../core/format';
import { MINUTE, type Instant } from '../core/time';
import { isForgotten } from './clock';
import type { ClockEvent, Stint } from './records';

export type TimedEvent = ClockEvent & { shiftEnd: Instant | null; timeZone: string };

function stintFrom(first: TimedEvent, next: TimedEvent | undefined, now: Instant): Stint {
  const inAt = first.type === 'in' ? first.at : null;
  const out = [first, next].find((event) => event?.type === 'out');
  const forgotten =
    inAt !== null &&
    !out?.correctedBy &&
    (next?.type === 'in' || isForgotten(inAt, out?.at ?? now, first.shiftEnd, first.timeZone));
  return {
    id: first.id,
    userId: first.userId,
    branchId: first.branchId,
    date: first.date,
    inAt,
    outAt: out?.at ?? null,
    minutes: inAt && out && !forgotten ? Math.round((Date.parse(out.at) - Date.parse(inAt)) / MINUTE) : null,
    late: first.late,
    forgotten,
    correctedBy: out?.correctedBy ?? null,
    correctedAt: out?.correctedBy ? out.receivedAt : null,
  };
}

/** Pairs events, given in time order, into stints. A clock-out that a correction replaced is left out. */
export const stintsOf = (events: readonly TimedEvent[], now: Instant): Stint[] =>
  [...groupBy(events, (event) => event.userId).values()].flatMap((own) =>
    own.flatMap((event, index) => {
      const before = own[index - 1];
      const endsAnother = event.type === 'out' && (before?.type === 'in' || before?.correctedBy);
      return endsAnother ? [] : stintFrom(event, own[index + 1], now);
    }),
  );

/** "8 h 05 min". */
export const formatWorked = (minutes: number | null): string =>
  minutes === null ? NO_VALUE : `${Math.floor(minutes / 60)} h ${String(minutes % 60).padStart(2, '0')} min`;

/** What a stint lacks, in words. */
export function stintNote({ inAt, outAt, forgotten }: Stint): string | null {
  if (forgotten) return 'Forgotten clock-out';
  if (!inAt) return 'No clock-in';
  return outAt ? null : 'Still in';
}
