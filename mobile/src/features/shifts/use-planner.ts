import type { BranchEntry } from '@branchline/domain/branches/records';
import { distinct } from '@branchline/domain/core/collections';
import { addDays, datesFrom, spanOn, type CalendarDate } from '@branchline/domain/core/time';
import { shiftApi, type shiftFormSchema } from '@branchline/domain/workforce/api';
import type { Shift, ShiftWeek } from '@branchline/domain/workforce/records';
import { formatShift, shiftRefusal } from '@branchline/domain/workforce/shifts';
import { useCallback, useMemo } from 'react';
import type { InferType } from 'yup';
import { useColleagues } from '@/src/features/people/use-colleagues';
import { useRead, type Read } from '@/src/lib/api/use-read';
import { newId } from '@/src/lib/new-id';
import type { QueuedWrite } from '@/src/lib/queue/queued-write';
import { saveWrite } from '@/src/lib/queue/writes';
import { weekRows, withQueuedShifts, type PersonWeek } from './week-rows';

export type ShiftDraft = InferType<typeof shiftFormSchema>;

interface Planner {
  read: Read<ShiftWeek>;
  dates: CalendarDate[];
  rows: PersonWeek[];
  /** Adds a shift, or changes the given one. It throws the reason for a refusal, also while offline. */
  plan: (draft: ShiftDraft, existing?: Shift) => Promise<void>;
}

export function usePlanner(branch: BranchEntry, monday: CalendarDate): Planner {
  const { id: branchId, timeZone } = branch;
  const overlay = useCallback(
    (week: ShiftWeek | undefined, writes: QueuedWrite[]) =>
      week && withQueuedShifts(week, writes, { id: branchId, timeZone }),
    [branchId, timeZone],
  );
  const read = useRead(shiftApi.week, { params: { id: branchId, date: monday } }, { branchId, overlay });
  const week = read.data;
  const colleagues = useColleagues();
  const dates = useMemo(() => datesFrom(monday, addDays(monday, 6)), [monday]);
  const rows = useMemo(() => {
    if (!week) return [];
    // Someone who has left keeps a row in the weeks that they worked.
    const team = colleagues.atBranch(branchId).filter((person) => person.role !== 'auditor');
    const ids = distinct([...team.map((person) => person.id), ...week.shifts.map((shift) => shift.userId)]);
    return weekRows(
      week,
      ids.map((id) => ({ id, name: colleagues.nameOf(id) })),
      dates,
      timeZone,
    );
  }, [week, colleagues, branchId, dates, timeZone]);

  const plan = useCallback<Planner['plan']>(
    async ({ userId, date, ...window }, existing) => {
      const shift = { id: existing?.id ?? newId(), branchId, userId, ...spanOn(date, window, timeZone) };
      const name = colleagues.nameOf(userId);
      const refusal = shiftRefusal(shift, { name, timeZone, shifts: [], leave: [], ...week });
      if (refusal) throw refusal;
      const options = { label: `Shift for ${name}: ${formatShift(shift, timeZone)}` };
      if (!existing) return void (await saveWrite(shiftApi.create, { body: shift }, options));
      const moved = shift.start !== existing.start || shift.end !== existing.end;
      const body = {
        ...(userId !== existing.userId && { userId }),
        ...(moved && { start: shift.start, end: shift.end }),
      };
      if (Object.keys(body).length > 0) await saveWrite(shiftApi.edit, { params: { id: shift.id }, body }, options);
    },
    [branchId, timeZone, colleagues, week],
  );
  return { read, dates, rows, plan };
}
