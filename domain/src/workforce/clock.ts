import { addTime, HOUR, localDate, MINUTE, type Instant } from '../core/time';
import type { ClockEvent, ClockState, Shift } from './records';
import { LONGEST_SHIFT } from './shifts';

export const LATE_AFTER = 15 * MINUTE;
/** How long before a shift a clock-in belongs to it. */
export const EARLY_ARRIVAL = 2 * HOUR;
/** Two clock-ins this close together are the same arrival. */
export const SAME_ARRIVAL = 5 * MINUTE;
export const ALREADY_IN = 'Already clocked in';

type Punch = Pick<ClockEvent, 'type' | 'at'>;
type Slot = Pick<Shift, 'id' | 'branchId' | 'start' | 'end'>;

export const isLate = (shiftStart: Instant, clockedInAt: Instant): boolean =>
  clockedInAt > addTime(shiftStart, LATE_AFTER);

/** The state follows event time, not arrival. Of events at one instant, the later in the list wins. */
export function clockState(events: readonly Punch[]): ClockState {
  const last = events.reduce<Punch | undefined>(
    (best, event) => (best && best.at > event.at ? best : event),
    undefined,
  );
  return { state: last?.type ?? 'out', since: last?.at ?? null };
}

export const isAlreadyIn = (events: readonly Punch[], at: Instant): boolean =>
  clockState(events.filter((event) => event.at <= at)).state === 'in' ||
  events.some((event) => event.type === 'in' && event.at > at && event.at <= addTime(at, SAME_ARRIVAL));

/** Of one person's shifts in time order, the one that is running or else starts within two hours. */
export function shiftAt<Item extends Slot>(shifts: readonly Item[], at: Instant, branchId?: string): Item | undefined {
  const horizon = addTime(at, EARLY_ARRIVAL);
  return shifts.find(
    (shift) => at < shift.end && shift.start <= horizon && (branchId ?? shift.branchId) === shift.branchId,
  );
}

/** One person's events and shifts, each in time order, with the fields that tie them together worked out. */
export function linkClock<Event extends Punch & { branchId: string }, Item extends Slot>(
  events: readonly Event[],
  shifts: readonly Item[],
): { events: (Event & Pick<ClockEvent, 'shiftId' | 'late'>)[]; shifts: (Item & Pick<Shift, 'firstInAt' | 'late'>)[] } {
  const arrivals = new Map<string, Pick<Shift, 'firstInAt' | 'late'>>();
  let openShiftId: string | null = null;
  const linked = events.map((event) => {
    if (event.type === 'out') {
      const shiftId = openShiftId;
      openShiftId = null;
      return { ...event, shiftId, late: false };
    }
    const shift = shiftAt(shifts, event.at, event.branchId);
    openShiftId = shift?.id ?? null;
    if (!shift || arrivals.has(shift.id)) return { ...event, shiftId: openShiftId, late: false };
    const late = isLate(shift.start, event.at);
    arrivals.set(shift.id, { firstInAt: event.at, late });
    return { ...event, shiftId: shift.id, late };
  });
  return {
    events: linked,
    shifts: shifts.map((shift) => ({ ...shift, firstInAt: null, late: false, ...arrivals.get(shift.id) })),
  };
}

/** Whether being clocked in until then is too long to believe: 16 hours, or 12 into another day, outside a shift. */
export function isForgotten(since: Instant, until: Instant, shiftEnd: Instant | null, timeZone: string): boolean {
  if (shiftEnd && until <= addTime(shiftEnd, 2 * HOUR)) return false;
  const sameDay = localDate(since, timeZone) === localDate(until, timeZone);
  return until > addTime(since, (sameDay ? 16 : 12) * HOUR);
}

/** Why a corrected clock-out cannot be right, if it cannot. */
export function correctionProblem(inAt: Instant, outAt: Instant, now: Instant): string | null {
  if (outAt <= inAt) return 'The clock-out must come after the clock-in';
  if (outAt > now) return 'The clock-out cannot be in the future';
  return outAt > addTime(inAt, LONGEST_SHIFT) ? 'The clock-out must be within a day of the clock-in' : null;
}
