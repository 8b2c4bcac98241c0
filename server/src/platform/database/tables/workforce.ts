import type { ClockEvent, LeaveRequest, Shift } from '@branchline/domain/workforce/records';
import type { Editable, TableOf } from '../table';

declare module '../table' {
  interface Tables {
    shifts: TableOf<Shift, 'late'> & Editable;
    clockEvents: TableOf<ClockEvent, 'late'>;
    leaveRequests: TableOf<LeaveRequest, 'reason' | 'state'> & Editable;
  }
}
