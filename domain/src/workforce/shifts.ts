import { seesBranch, type Actor } from '../accounts/roles';
import { formatDate } from '../core/format';
import { againstRule, invalidField, type Refusal } from '../core/refusal';
import { addTime, HOUR, localDate, overlaps, wallClock, type Span, type TimeWindow } from '../core/time';
import { formatLeave, leaveCovers } from './leave';
import type { Absence, Shift } from './records';

/** A whole day, on the night when the clocks go back. */
export const LONGEST_SHIFT = 25 * HOUR;

export type PlannedShift = Pick<Shift, 'id' | 'branchId' | 'userId' | 'start' | 'end'>;

/** Staff read only their own shifts and clock events; everyone else also those of their branches. */
export const mayReadRota = (actor: Actor, record: { userId: string; branchId: string }): boolean =>
  record.userId === actor.id || (actor.role !== 'staff' && seesBranch(actor, record.branchId));

export const windowOf = ({ start, end }: Span, timeZone: string): TimeWindow => ({
  start: wallClock(start, timeZone).time,
  end: wallClock(end, timeZone).time,
});

export const formatWindow = ({ start, end }: TimeWindow): string => `${start}–${end}`;

/** "Mon 1 Jun 09:00–17:00". */
export const formatShift = (shift: Span, timeZone: string): string =>
  `${formatDate(localDate(shift.start, timeZone))} ${formatWindow(windowOf(shift, timeZone))}`;

export interface ShiftSetting {
  name: string;
  timeZone: string;
  /** These two may hold other people's records as well. */
  shifts: readonly PlannedShift[];
  leave: readonly Absence[];
}

/** Why a shift cannot be planned, if it cannot. */
export function shiftRefusal(shift: PlannedShift, { name, timeZone, shifts, leave }: ShiftSetting): Refusal | null {
  if (shift.end <= shift.start) return invalidField('end', 'A shift must end after it starts');
  if (shift.end > addTime(shift.start, LONGEST_SHIFT)) return invalidField('end', 'A shift can last a day at most');
  const away = leave.find(
    (each) => each.userId === shift.userId && each.state === 'approved' && leaveCovers(each, shift, timeZone),
  );
  if (away) return againstRule('on_leave', `${name} is on approved leave: ${formatLeave(away)}`);
  const clash = shifts.find(
    (other) => other.userId === shift.userId && other.id !== shift.id && overlaps(other, shift),
  );
  if (!clash) return null;
  const where = clash.branchId === shift.branchId ? '' : ' at another branch';
  return againstRule('shift_overlap', `${name} already has a shift${where}: ${formatShift(clash, timeZone)}`);
}
