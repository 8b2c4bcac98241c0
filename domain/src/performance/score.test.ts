import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumOf } from '../core/collections';
import { explainChange, tenths } from './change';
import { leagueOf } from './league';
import { patternPeriod, periodBefore, resolvePeriod, trendWindows } from './period';
import { EMPTY_TALLY, resultOf, targetOf, type Tally } from './score';
import { byPart, DEFAULT_SETTINGS } from './settings';
import { countedHours, nextWeekday } from './staffing';
import { changeSentence } from './wording';

const { weights } = DEFAULT_SETTINGS;
const outOf1000 = (values: Partial<Record<keyof Tally, number>>) =>
  resultOf(
    byPart((part) => (values[part] === undefined ? EMPTY_TALLY[part] : { good: values[part], total: 1000 })),
    weights,
  );

test('parts without data give their weight to the others', () => {
  expect(outOf1000({ tasksOnTime: 800, punctuality: 1000 }).score).toBe(86);
  expect(outOf1000({}).score).toBeNull();
  expect(targetOf(DEFAULT_SETTINGS, 'score')).toBe(86.5);
});

test('a change reads as its causes, largest first', () => {
  const before = outOf1000({ tasksOnTime: 950, auditScore: 900, issuesOnTime: 802, punctuality: 900 });
  const now = outOf1000({ tasksOnTime: 833, auditScore: 813, issuesOnTime: 802, punctuality: 933 });
  expect(changeSentence(explainChange(now, before, weights)!)).toBe(
    'Down 6.2: tasks −4.1, audits −2.6, punctuality +0.5',
  );
  expect(changeSentence(explainChange(now, now, weights)!)).toBe('No change');
});

test('the lines add up to the change, both exactly and as shown', () => {
  const count = fc.nat(40).chain((total) => fc.record({ total: fc.constant(total), good: fc.nat(total) }));
  const tally = fc.record(byPart(() => count));
  const property = fc.property(tally, tally, fc.record(byPart(() => fc.nat(100))), (a, b, anyWeights) => {
    const [now, before] = [resultOf(a, anyWeights), resultOf(b, anyWeights)];
    const change = explainChange(now, before, anyWeights);
    if (now.score === null || before.score === null) return expect(change).toBeNull();
    expect(sumOf(change!.lines, (line) => line.points)).toBeCloseTo(now.score - before.score, 8);
    expect(sumOf(change!.lines, (line) => tenths(line.shown))).toBe(tenths(now.score) - tenths(before.score));
    for (const line of change!.lines) expect(Math.abs(line.shown - line.points)).toBeLessThan(0.15);
  });
  fc.assert(property, { seed: 6, numRuns: 3000 });
});

test('scores that differ only by floating-point error share a rank', () => {
  const league = leagueOf([0.3, 0.1 + 0.2, 0.5, null, 0.1]);
  expect([0.5, 0.3, 0.1 + 0.2, 0.1].map(league.rankOf)).toEqual([1, 2, 2, 4]);
  expect(league.median).toBeNull();
});

test('periods', () => {
  const week = resolvePeriod({ days: 7 }, '2026-03-03');
  expect([week, periodBefore(week)]).toEqual([
    { from: '2026-02-25', to: '2026-03-03' },
    { from: '2026-02-18', to: '2026-02-24' },
  ]);
  expect(patternPeriod(week, '2026-03-01')).toEqual({ from: '2026-02-02', to: '2026-03-01' });
  expect(trendWindows(week, '2026-03-03', 3).map(({ to }) => to)).toEqual(['2026-02-25', '2026-02-28', '2026-03-03']);
  expect(trendWindows(week, '2026-01-01', 3)).toEqual([]);
  expect([nextWeekday('2026-06-06', 6), nextWeekday('2026-06-06', 7)]).toEqual(['2026-06-13', '2026-06-07']);
});

test('rostered hours follow the branch’s clock, over midnight, clock changes and odd offsets', () => {
  const hours = Array.from({ length: 24 }, (_, hour) => (hour < 4 ? 1 : null));
  const people = (date: string, start: string, end: string, zone: string) =>
    countedHours([{ date, hours }], [{ start, end }], zone).map((hour) => hour.people);
  expect(people('2026-10-25', '2026-10-24T20:00:00Z', '2026-10-25T02:30:00Z', 'Europe/Berlin')).toEqual([1, 1, 2, 0.5]);
  expect(people('2026-06-02', '2026-06-01T19:00:00Z', '2026-06-01T21:00:00Z', 'Asia/Kathmandu')).toEqual([
    0.25, 1, 0.75, 0,
  ]);
});
