import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, addTime, HOUR, MINUTE } from '../core/time';
import { isScheduledOpen, nextScheduledChange } from './hours';
import { readDayHours, formatDayHours } from './hours-text';

test('an overnight period belongs to the day on which it starts', () => {
  const hours = [[{ start: '18:00', end: '02:00' }], [], [], [], [], [], []];
  const branch = { timeZone: 'UTC', hours, closures: [{ id: '', from: '2026-06-02', to: '2026-06-08', note: '' }] };
  expect(nextScheduledChange(branch, '2026-06-02T01:00:00.000Z')).toBe('2026-06-02T02:00:00.000Z');
  expect(nextScheduledChange(branch, '2026-06-02T02:00:00.000Z')).toBe('2026-06-15T18:00:00.000Z');
});

test('the next scheduled change is the first moment at which open or closed differs', () => {
  const time = fc.constantFrom('00:00', '02:30', '03:00', '09:00', '12:00', '23:30');
  const day = fc.array(fc.record({ start: time, end: time }), { maxLength: 2 });
  const week = fc.option(fc.array(day, { minLength: 7, maxLength: 7 }));
  const closure = fc
    .nat(6)
    .map((days) => addDays('2026-03-26', days))
    .map((from) => ({ id: '', from, to: addDays(from, 1), note: '' }));
  const property = fc.property(week, fc.array(closure, { maxLength: 2 }), fc.nat(72), (hours, closures, offset) => {
    const branch = { timeZone: 'Europe/Berlin', hours, closures };
    const at = addTime('2026-03-27T00:00:00.000Z', offset * HOUR);
    const moments = Array.from({ length: 6 * 48 }, (_, index) => addTime(at, index * 30 * MINUTE));
    const open = isScheduledOpen(branch, at);
    const first = moments.find((moment) => isScheduledOpen(branch, moment) !== open);
    if (first) expect(nextScheduledChange(branch, at)).toBe(first);
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});

test.each([
  ['7:00 – 21:00', '07:00–21:00'],
  ['07.00-12.00 / 1400-1830', '07:00–12:00, 14:00–18:30'],
  ['9am to 5:30 PM', '09:00–17:30'],
  ['18:00-02:00', '18:00–02:00'],
  ['00:00-24:00', '24 hours'],
  ['CLOSED', 'Closed'],
])('hours typed as %s are read', (typed, meant) => expect(formatDayHours(readDayHours(typed)!)).toBe(meant));

test.each(['9-5', '1-5pm', '25:00-26:00', '09:00', 'late'])('hours typed as %s are not guessed at', (typed) =>
  expect(readDayHours(typed)).toBeNull(),
);
