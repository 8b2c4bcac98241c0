import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, daySpan, deviceTime, HOUR, instantAt, localDate, spanOn, toInstant, weekdayOf } from './time';

test("a date is the branch's, whatever the date in UTC", () => {
  expect(localDate('2026-05-31T21:30:00Z', 'Europe/Istanbul')).toBe('2026-06-01');
  expect(localDate('2026-06-02T01:30:00Z', 'America/Los_Angeles')).toBe('2026-06-01');
  expect([weekdayOf('2026-06-01'), weekdayOf('2026-06-07')]).toEqual([1, 7]);
});

test('a skipped wall time moves forward by the gap, and a repeated one is its first occurrence', () => {
  expect(instantAt('2026-03-29', '02:30', 'Europe/Berlin')).toBe('2026-03-29T01:30:00.000Z');
  expect(instantAt('2026-10-25', '02:30', 'Europe/Berlin')).toBe('2026-10-25T00:30:00.000Z');
  expect(instantAt('2026-04-24', '00:05', 'Africa/Cairo')).toBe('2026-04-23T22:05:00.000Z');
});

test('a night across the autumn clock change lasts an hour longer', () => {
  const { start, end } = spanOn('2026-10-24', { start: '22:00', end: '06:00' }, 'Europe/Berlin');
  expect(Date.parse(end) - Date.parse(start)).toBe(9 * HOUR);
});

test("a device's time counts unless it is ahead of the server's", () => {
  const [earlier, now, later] = [1, 2, 3].map((hour) => toInstant(hour * HOUR));
  expect([earlier, later, undefined].map((claimed) => deviceTime(claimed, now))).toEqual([earlier, now, now]);
});

test('every instant lies in the span of its own date, and days follow on without a gap', () => {
  const zones = fc.constantFrom('Africa/Cairo', 'Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe');
  const instants = fc.integer({ min: Date.UTC(2025, 0), max: Date.UTC(2028, 0) }).map(toInstant);
  fc.assert(
    fc.property(zones, instants, (zone, instant) => {
      const date = localDate(instant, zone);
      const { start, end } = daySpan(date, zone);
      expect(start <= instant && instant < end).toBe(true);
      expect(daySpan(addDays(date, 1), zone).start).toBe(end);
    }),
    { seed: 1, numRuns: 500 },
  );
});
