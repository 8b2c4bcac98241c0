import type { ClockEvent, LeaveRequest, Shift } from '@branchline/domain/workforce/records';
import type { Generated } from 'kysely';
import type { Editable, TableOf } from '../table';

declare module '../table' {
  interface Tables {
    shifts: TableOf<Shift, 'late'> & Editable;
    clockEvents: TableOf<ClockEvent, 'late'> & {
      /** Orders one person's events that share an instant. */
      turn: Generated<number>;
    };
    leaveRequests: TableOf<LeaveRequest, 'reason' | 'state'> & Editable;
  }
}
