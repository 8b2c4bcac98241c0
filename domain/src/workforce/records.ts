import type { CalendarDate, Instant } from '../core/time';

export interface Shift {
  id: string;
  branchId: string;
  userId: string;
  start: Instant;
  end: Instant;
  /** The branch's date of `start`. */
  date: CalendarDate;
  /** The shift's first clock-in, by device time. */
  firstInAt: Instant | null;
  /** Whether that clock-in was late. */
  late: boolean;
}

export interface ClockEvent {
  id: string;
  userId: string;
  branchId: string;
  type: 'in' | 'out';
  at: Instant;
  /** The branch's date of `at`. */
  date: CalendarDate;
  shiftId: string | null;
  late: boolean;
  /** Who entered this event afterwards, as a correction. */
  correctedBy: string | null;
  receivedAt: Instant;
}

export interface LeaveRequest {
  id: string;
  userId: string;
  from: CalendarDate;
  to: CalendarDate;
  reason: string;
  state: 'pending' | 'approved' | 'rejected';
  decidedBy: string | null;
  createdAt: Instant;
}

/** Leave as the planner shows it, without its reason. */
export type Absence = Omit<LeaveRequest, 'reason' | 'decidedBy' | 'createdAt'>;

export interface ShiftWeek {
  /** Includes the Sunday before, whose overnight shifts end on Monday. */
  shifts: Shift[];
  leave: Absence[];
}

export interface WeekCopy {
  copied: number;
  /** Why each of the other shifts was left out. */
  skipped: string[];
}

export interface ClockState {
  state: 'in' | 'out';
  since: Instant | null;
}

export interface OwnClock extends ClockState {
  /** The event that the state comes from. */
  last: Pick<ClockEvent, 'id' | 'branchId' | 'late'> | null;
  /** When the shift of that event ends. */
  shiftEnd: Instant | null;
}

/** A stretch of work from a clock-in to its clock-out. Either may be missing. */
export interface Stint {
  /** The id of its first event. */
  id: string;
  userId: string;
  branchId: string;
  date: CalendarDate;
  inAt: Instant | null;
  outAt: Instant | null;
  /** Null until both ends are known and believable. */
  minutes: number | null;
  late: boolean;
  forgotten: boolean;
  correctedBy: string | null;
  correctedAt: Instant | null;
}
