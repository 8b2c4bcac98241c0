import { expect, test } from 'vitest';
import { isForgotten, isLate, shiftAt } from './clock';

const at = (dayAndTime: string): string => new Date(`2026-06-${dayAndTime}Z`).toISOString();

test('late is anything past fifteen minutes', () => {
  expect(isLate(at('01T09:00'), at('01T09:15:00'))).toBe(false);
  expect(isLate(at('01T09:00'), at('01T09:15:01'))).toBe(true);
});

test('a clock-in belongs to the running shift, or to one that starts within two hours at its branch', () => {
  const shifts = [
    { id: 'morning', branchId: 'a', start: at('01T09:00'), end: at('01T13:00') },
    { id: 'afternoon', branchId: 'a', start: at('01T13:00'), end: at('01T17:00') },
  ];
  const found = ['06:59', '07:00', '12:59', '13:00', '17:00'].map((time) => shiftAt(shifts, at(`01T${time}`), 'a')?.id);
  expect(found).toEqual([undefined, 'morning', 'morning', 'afternoon', undefined]);
  expect(shiftAt(shifts, at('01T09:00'), 'b')).toBeUndefined();
});

test('a clock-out counts as forgotten by the next day, but not on a night or within a long shift', () => {
  expect(isForgotten(at('01T09:00'), at('01T23:00'), null, 'UTC')).toBe(false);
  expect(isForgotten(at('01T09:00'), at('02T00:10'), null, 'UTC')).toBe(true);
  expect(isForgotten(at('01T22:00'), at('02T06:30'), null, 'UTC')).toBe(false);
  expect(isForgotten(at('01T09:00'), at('02T09:30'), at('02T09:00'), 'UTC')).toBe(false);
});
