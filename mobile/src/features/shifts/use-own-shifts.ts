import { formatDay } from '@branchline/domain/core/format';
import { localDate } from '@branchline/domain/core/time';
import { shiftApi } from '@branchline/domain/workforce/api';
import type { Shift } from '@branchline/domain/workforce/records';
import { formatWindow, windowOf } from '@branchline/domain/workforce/shifts';
import { useNow } from '@/hooks/use-now';
import { useBranches } from '@/src/features/branches/use-branches';
import { useRead, type Read } from '@/src/lib/api/use-read';

export interface OwnShift extends Shift {
  /** "Today 09:00–17:00". */
  when: string;
  where: string;
}

/** The user's running and coming shifts, earliest first. */
export function useOwnShifts(): { read: Read<unknown>; shifts: OwnShift[] } {
  const read = useRead(shiftApi.mine);
  const { nameOf, zoneOf } = useBranches();
  const now = useNow();
  const shifts = (read.data?.items ?? [])
    .filter((shift) => shift.end > now)
    .map((shift) => {
      const zone = zoneOf(shift.branchId);
      const when = `${formatDay(shift.date, localDate(now, zone))} ${formatWindow(windowOf(shift, zone))}`;
      const overnight = localDate(shift.end, zone) > shift.date;
      return { ...shift, when, where: nameOf(shift.branchId) + (overnight ? ' · ends the next day' : '') };
    });
  return { read, shifts };
}
