import { toCsv } from '@branchline/domain/core/csv';
import { explainChange } from '@branchline/domain/performance/change';
import type { Scorecard } from '@branchline/domain/performance/records';
import { EMPTY_TALLY, resultOf } from '@branchline/domain/performance/score';
import { byPart, DEFAULT_SETTINGS } from '@branchline/domain/performance/settings';
import { expect, test } from 'vitest';
import { linePath, scaleFor } from './charts/geometry';
import { branchReport } from './report';
import { changeSheet, comparisonSheet, effectSheet, scorecardSheet } from './sheets';

const period = { from: '2026-06-01', to: '2026-06-07' };
const tally = { ...EMPTY_TALLY, tasksOnTime: { good: 212, total: 240 } };
const current = resultOf(tally, DEFAULT_SETTINGS.weights);
const footfall = { visitors: null, perRosteredHour: null };
const card: Scorecard = {
  ...{ branchId: '', name: '=Kadıköy <b>x</b>', period, previousPeriod: period, settings: DEFAULT_SETTINGS },
  ...{ tally, current, previous: current, change: null, trend: [], lapses: byPart(() => 0) },
  ...{ footfall, previousFootfall: footfall, training: { good: 0, total: 0 } },
  ...{ rank: 1, previousRank: 1, ranked: 1, medians: { score: null, ...byPart(() => null) } },
};

test('the exported lines of a change add up to its last row', () => {
  const before = { ...tally, tasksOnTime: { good: 10, total: 10 }, punctuality: { good: 5, total: 10 } };
  const previous = resultOf(before, DEFAULT_SETTINGS.weights);
  const [, rows] = changeSheet({ ...card, previous }, explainChange(current, previous, DEFAULT_SETTINGS.weights)!);
  expect(rows).toEqual([
    ['Different parts measured', null, null, 15],
    ['Tasks on time', 88.3, 100, -11.7],
    ['Score', 88.3, 85, 3.3],
  ]);
});

test('an assignment’s effect exports a row for each group that is shown', () => {
  const assigned = { branches: 2, before: { value: 50.04, records: 20 }, after: { value: 90, records: 18 } };
  const periods = { before: period, after: { from: '2026-06-10', to: '2026-06-20' } };
  const effect = { state: 'ready', measure: { kind: 'tasksOnTime' }, ...periods, sentTo: 2, matched: 0 } as const;
  expect(toCsv(...effectSheet({ ...effect, assigned, similar: null }))).toContain(
    'Got this task,Tasks on time,2,50,90,40,20,18,2026-06-01,2026-06-07,2026-06-10,2026-06-20',
  );
  const [, rows] = effectSheet({ ...effect, assigned, similar: assigned });
  expect(rows.map(([group]) => group)).toEqual(['Got this task', 'Started similar, did not get it']);
});

test('the report keeps users’ text as text, and says where there is no data', () => {
  const finding = {
    kind: 'measure',
    measure: { kind: 'task' },
    title: '<i>Mop</i>',
    evidence: '<u>',
    cost: 1,
  } as const;
  const page = branchReport(card, { period, items: [finding] });
  expect(page).not.toMatch(/<b>x|<i>|<u>/);
  expect(page).toContain('<td>88.3%</td><td>212 of 240</td>');
  expect(page).toContain('<td>Audits</td><td>No data</td>');
});

test('exported tables leave missing data blank and formulas inert', () => {
  expect(toCsv(...scorecardSheet(card))).toContain('Tasks on time,88.3,88.3,0,90,,212 of 240\r\nAudits,,,,85,,\r\n');
  expect(toCsv(...comparisonSheet([card]))).toContain(`"'=Kadıköy <b>x</b>",88.3`);
});

test('a trend line breaks at missing data', () => {
  const values = [100, 90, null, 80];
  const scale = scaleFor(values, { left: 0, right: 30, top: 0, bottom: 20 }, values.length);
  expect(linePath(values, scale)).toBe('M0.0 0.0h0.01L10.0 10.0M30.0 20.0h0.01');
});
