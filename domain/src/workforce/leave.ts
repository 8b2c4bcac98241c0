import { seesAllBranches, type Actor } from '../accounts/roles';
import { formatDate } from '../core/format';
import { daySpan, overlaps, type CalendarDate, type Span } from '../core/time';
import type { LeaveRequest } from './records';

type Days = Pick<LeaveRequest, 'from' | 'to'>;
type Member = Pick<Actor, 'id' | 'role' | 'branchIds'>;

/** The code of the refusal that lists the shifts which an approval would remove. */
export const COVERS_SHIFTS = 'covers_shifts';

/** Leave days are those of the shift's branch. */
export const leaveCovers = ({ from, to }: Days, shift: Span, timeZone: string): boolean =>
  overlaps({ start: daySpan(from, timeZone).start, end: daySpan(to, timeZone).end }, shift);

export const formatLeave = ({ from, to }: Days): string =>
  from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;

/** HQ decides anyone's leave, and a manager that of the staff and managers at their branches. Nobody their own. */
export const mayDecideLeave = (actor: Member, author: Member): boolean =>
  actor.id !== author.id &&
  (seesAllBranches(actor) ||
    (actor.role === 'manager' &&
      (author.role === 'staff' || author.role === 'manager') &&
      author.branchIds.some((id) => actor.branchIds.includes(id))));

export const mayWithdrawLeave = ({ state, from }: LeaveRequest, today: CalendarDate): boolean =>
  state === 'pending' || (state === 'approved' && from > today);
