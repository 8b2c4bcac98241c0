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
