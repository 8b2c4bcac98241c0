import { groupBy, sumOf } from '@branchline/domain/core/collections';
import { addDays, HOUR, localDate, type CalendarDate, type TimeWindow } from '@branchline/domain/core/time';
import { shiftApi } from '@branchline/domain/workforce/api';
import type { Absence, Shift, ShiftWeek } from '@branchline/domain/workforce/records';
import { formatWindow, windowOf } from '@branchline/domain/workforce/shifts';
import { isWriteTo, type QueuedWrite } from '@/src/lib/queue/queued-write';

export interface DrawnShift extends Shift {
  window: TimeWindow;
  /** It runs past midnight. */
  overnight: boolean;
}

export interface DayCell {
  date: CalendarDate;
  shifts: DrawnShift[];
  /** When the previous day's overnight shift ends. */
  carriedUntil?: string;
  leave?: Absence['state'];
}

export interface PersonWeek {
  id: string;
  name: string;
  hours: number;
  days: DayCell[];
}

function draw(shift: Shift, timeZone: string): DrawnShift {
  const window = windowOf(shift, timeZone);
  return { ...shift, window, overnight: window.end !== '00:00' && localDate(shift.end, timeZone) > shift.date };
}

export function weekRows(
  week: ShiftWeek,
  people: { id: string; name: string }[],
  dates: CalendarDate[],
  timeZone: string,
): PersonWeek[] {
  const drawn = week.shifts.map((shift) => draw(shift, timeZone)).sort((a, b) => (a.start < b.start ? -1 : 1));
  const shiftsOf = groupBy(drawn, (shift) => shift.userId);
  const leaveOf = groupBy(week.leave, (leave) => leave.userId);
  return people.map(({ id, name }) => {
    const own = groupBy(shiftsOf.get(id) ?? [], (shift) => shift.date);
    const days = dates.map((date) => {
      const away = (leaveOf.get(id) ?? []).filter(({ from, to }) => from <= date && date <= to);
      return {
        date,
        shifts: own.get(date) ?? [],
        carriedUntil: own.get(addDays(date, -1))?.find((shift) => shift.overnight)?.window.end,
        leave: (away.find((leave) => leave.state === 'approved') ?? away[0])?.state,
      };
    });
    const hours = sumOf(
      days.flatMap((day) => day.shifts),
      ({ start, end }) => (Date.parse(end) - Date.parse(start)) / HOUR,
    );
    return { id, name, hours, days };
  });
}

const USUAL_WINDOWS = [
  { start: '09:00', end: '17:00' },
  { start: '06:00', end: '14:00' },
  { start: '14:00', end: '22:00' },
];

/** The three times that the week uses most, topped up with usual ones, in the order of the day. */
export function commonWindows(rows: PersonWeek[]): TimeWindow[] {
  const used = rows.flatMap((row) => row.days.flatMap((day) => day.shifts.map((shift) => shift.window)));
  return [...groupBy([...used, ...USUAL_WINDOWS], formatWindow).values()]
    .sort((a, b) => b.length - a.length)
    .flatMap((same) => same.slice(0, 1))
    .slice(0, 3)
    .sort((a, b) => formatWindow(a).localeCompare(formatWindow(b)));
}

export function withQueuedShifts(
  week: ShiftWeek,
  writes: QueuedWrite[],
  branch: { id: string; timeZone: string },
): ShiftWeek {
  if (writes.length === 0) return week;
  const shifts = new Map(week.shifts.map((shift) => [shift.id, shift]));
  const put = (shift: Omit<Shift, 'date'>): unknown =>
    shifts.set(shift.id, { ...shift, date: localDate(shift.start, branch.timeZone) });
  for (const write of writes) {
    if (isWriteTo(write, shiftApi.create)) {
      const { id = write.key, ...fields } = write.input.body;
      if (fields.branchId === branch.id && !shifts.has(id)) put({ ...fields, id, firstInAt: null, late: false });
    } else if (isWriteTo(write, shiftApi.edit)) {
      const shift = shifts.get(write.input.params.id);
      if (shift) put({ ...shift, ...write.input.body });
    } else if (isWriteTo(write, shiftApi.remove)) {
      shifts.delete(write.input.params.id);
    }
  }
  return { ...week, shifts: [...shifts.values()] };
}
