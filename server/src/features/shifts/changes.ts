import { distinct } from '@branchline/domain/core/collections';
import type { Shift } from '@branchline/domain/workforce/records';
import { holdRota, relinkClock } from '#server/features/clock/links';
import { isAnyOf } from '#server/platform/database/bulk';
import type { Announcements } from '#server/platform/events';
import type { OrgWork } from '#server/platform/work';

/** Follows every change: pass each shift touched, as it was and as it is. */
export async function shiftsChanged(
  work: OrgWork,
  shifts: Pick<Shift, 'userId' | 'branchId' | 'start'>[],
): Promise<void> {
  const [earliest] = shifts.map((shift) => shift.start).sort();
  if (!earliest) return;
  await relinkClock(
    work,
    shifts.map((shift) => shift.userId),
    earliest,
  );
  work.changed(['shifts'], distinct(shifts.map((shift) => shift.branchId)));
}

/** Hold the rota of their people first. */
export async function removeShifts(work: OrgWork, shifts: Shift[]): Promise<void> {
  await work.db
    .deleteFrom('shifts')
    .where(
      isAnyOf(
        'id',
        shifts.map((shift) => shift.id),
      ),
    )
    .execute();
  await shiftsChanged(work, shifts);
}

/** A shift that has begun, or that was clocked into early, is history and stays. */
export async function releaseShifts(work: OrgWork, { userId, branchIds }: Announcements['personLeft']): Promise<void> {
  await holdRota(work, [userId]);
  const coming = await work.db
    .selectFrom('shifts')
    .selectAll()
    .where('userId', '=', userId)
    .where('start', '>', work.now)
    .where('firstInAt', 'is', null)
    .execute();
  await removeShifts(
    work,
    coming.filter((shift) => branchIds?.includes(shift.branchId) ?? true),
  );
}
