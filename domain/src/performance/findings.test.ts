import { expect, test } from 'vitest';
import { findingsFrom, type Evidence } from './findings';
import { EMPTY_TALLY } from './score';
import { DEFAULT_SETTINGS } from './settings';
import type { StaffingCell } from './staffing';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const NONE: Evidence = {
  days: 28,
  today: '2026-06-03',
  tally: EMPTY_TALLY,
  tasks: [],
  auditItems: [],
  issueCategories: [],
  cells: [],
};
const find = (evidence: Partial<Evidence>) => findingsFrom({ ...NONE, ...evidence }, DEFAULT_SETTINGS);
const titles = (evidence: Partial<Evidence>) => find(evidence).map(({ title }) => title);
const missedBy = (...misses: number[]): Evidence['tasks'] =>
  misses.map((missed, index) => ({ title: 'Mop', weekday: index + 1, missed, total: 4 }));

test('a task is blamed on a weekday only when that day stands out', () => {
  expect(titles({ tasks: missedBy(0, 0, 0, 0, 3, 0, 1) })).toEqual(['“Mop” is missed on Fridays']);
  expect(titles({ tasks: missedBy(2, 2, 2, 2, 3, 2, 2) })).toEqual(['“Mop” is often missed']);
  expect(titles({ tasks: missedBy(1, 0, 1, 0, 2, 0, 1) })).toEqual([]);
});

test('an audit item must fail three times, and in half of its checks', () => {
  const item = (failed: number, total: number) => ({ auditItems: [{ text: 'Bins', failed, total, lost: 0 }] });
  expect([item(3, 6), item(2, 2), item(3, 7)].map(titles)).toEqual([['“Bins” keeps failing'], [], []]);
});

test('an issue category must be frequent, and a large share of all', () => {
  const logged = (total: number, others: number, days = 28) => ({
    days,
    issueCategories: [
      { category: 'IT', total, slow: 0 },
      ...WEEKDAYS.slice(0, others).map((each) => ({ category: `Other ${each}`, total: 1, slow: 0 })),
    ],
  });
  expect(titles(logged(4, 6))).toEqual(['IT issues keep coming back']);
  expect([logged(3, 0), logged(4, 7), logged(4, 0, 90)].flatMap(titles)).toEqual([]);
});

test('a peak is understaffed against the branch’s own usual peak', () => {
  const week = (saturday: Partial<StaffingCell>) => ({
    cells: WEEKDAYS.map((weekday) => ({
      ...{ weekday, hour: 12, visitors: 60, people: 3, perPerson: 20, days: 4, rosteredDays: 4, peak: true },
      ...(weekday === 6 && saturday),
    })),
  });
  expect(find(week({ people: 2, perPerson: 30 }))).toMatchObject([
    { title: 'Too few people on Saturdays, 12:00–13:00', nextDate: '2026-06-06' },
  ]);
  expect(find(week({ people: 0, perPerson: null }))[0]?.evidence).toContain('nobody is rostered');
  const fine = [{ perPerson: 29 }, { perPerson: 60, rosteredDays: 2 }, { perPerson: 60, peak: false }];
  expect(fine.map(week).flatMap(titles)).toEqual([]);
});

test('findings are ranked by the points they cost, and a weak part yields to a cause within it', () => {
  const tally = { ...EMPTY_TALLY, tasksOnTime: { good: 21, total: 28 }, punctuality: { good: 5, total: 10 } };
  expect(find({ tally, tasks: missedBy(1, 1, 1, 0, 4, 0, 0) })).toMatchObject([
    { measure: { kind: 'punctuality' }, cost: expect.closeTo(0.3 * 50) },
    { measure: { kind: 'task', weekday: 5 }, cost: expect.closeTo((0.7 * 400) / 28) },
  ]);
  expect(titles({ tally: { ...EMPTY_TALLY, punctuality: { good: 1, total: 9 } } })).toEqual([]);
});
