import type { Cell } from '@branchline/domain/core/csv';
import { formatHour, WEEKDAY_NAMES } from '@branchline/domain/core/format';
import { shownChange, toOneDecimal as rounded, type Change } from '@branchline/domain/performance/change';
import type { GroupReadings } from '@branchline/domain/performance/effect';
import { measureName, METRIC_NAMES, METRICS, type Metric } from '@branchline/domain/performance/measure';
import type {
  BranchFigures,
  Peers,
  PersonFigures,
  Ranking,
  ReadyEffect,
  Scorecard,
} from '@branchline/domain/performance/records';
import { percentOf, targetOf, valueOf } from '@branchline/domain/performance/score';
import type { StaffingCell } from '@branchline/domain/performance/staffing';
import { causeName, countText } from '@branchline/domain/performance/wording';

// The tables that a screen holds in full. They are exported from the device, so that works offline too.

export type Sheet = [header: string[], rows: Cell[][]];

const metricNames = METRICS.map((metric) => METRIC_NAMES[metric]);
const movement = (now: number | null, before: number | null): Cell[] => [
  rounded(now),
  rounded(before),
  shownChange(now, before),
];

const BESIDE: [string, (figures: BranchFigures) => number | null, (figures: BranchFigures) => number | null][] = [
  ['Visitors', (each) => each.footfall.visitors, (each) => each.previousFootfall.visitors],
  [
    'Visitors per rostered hour',
    (each) => each.footfall.perRosteredHour,
    (each) => each.previousFootfall.perRosteredHour,
  ],
  ['Training progress', (each) => percentOf(each.training), () => null],
];

export function scorecardSheet(card: Scorecard): Sheet {
  const counts = (metric: Metric): Cell =>
    metric === 'score' || card.current.parts[metric] === null ? null : countText(metric, card.tally[metric]);
  return [
    ['Measure', 'Value', 'Previous period', 'Change', 'Target', 'Network median', 'Counts'],
    [
      ...METRICS.map((metric) => [
        METRIC_NAMES[metric],
        ...movement(valueOf(card.current, metric), valueOf(card.previous, metric)),
        rounded(targetOf(card.settings, metric)),
        rounded(card.medians[metric]),
        counts(metric),
      ]),
      ...BESIDE.map(([name, now, before]) => [name, ...movement(now(card), before(card)), null, null, null]),
    ],
  ];
}

export const changeSheet = ({ current, previous }: Scorecard, { lines, shown }: Change): Sheet => [
  ['Cause', 'Value', 'Previous period', 'Points of score'],
  [
    ...lines.map(({ cause, shown: points }) => [
      causeName(cause),
      ...[current, previous].map(({ parts }) => (cause === 'mix' ? null : rounded(parts[cause]))),
      points,
    ]),
    [METRIC_NAMES.score, rounded(current.score), rounded(previous.score), shown],
  ],
];

export const EFFECT_GROUPS = { assigned: 'Got this task', similar: 'Started similar, did not get it' };

export function effectSheet(effect: ReadyEffect): Sheet {
  const row = (name: string, { branches, before, after }: GroupReadings): Cell[] => [
    ...[name, measureName(effect.measure), branches],
    ...[rounded(before.value), rounded(after.value), shownChange(after.value, before.value)],
    ...[before.records, after.records],
    ...[effect.before.from, effect.before.to, effect.after.from, effect.after.to],
  ];
  return [
    [
      ...['Group', 'Measure', 'Branches', 'Before', 'After', 'Change', 'Records before', 'Records after'],
      ...['Before from', 'Before to', 'After from', 'After to'],
    ],
    (['assigned', 'similar'] as const).flatMap((key) => (effect[key] ? [row(EFFECT_GROUPS[key], effect[key])] : [])),
  ];
}

export const trendSheet = ({ trend }: BranchFigures): Sheet => [
  ['Seven days ending', ...metricNames],
  trend.map((point) => [point.date, ...METRICS.map((metric) => rounded(valueOf(point, metric)))]),
];

export const comparisonSheet = (branches: BranchFigures[]): Sheet => [
  ['Branch', ...metricNames, ...BESIDE.map(([name]) => name)],
  branches.map((branch) => [
    branch.name,
    ...METRICS.map((metric) => rounded(valueOf(branch.current, metric))),
    ...BESIDE.map(([, now]) => rounded(now(branch))),
  ]),
];

export const peerSheet = ({ current }: Scorecard, { medians }: Peers): Sheet => [
  ['Measure', 'This branch', 'Median of branches with similar traffic'],
  METRICS.map((metric) => [METRIC_NAMES[metric], rounded(valueOf(current, metric)), rounded(medians[metric])]),
];

export const regionSheet = ({ regions }: Ranking): Sheet => [
  ['Region', 'Branches', ...metricNames],
  regions.map((each) => [each.region, each.branches, ...METRICS.map((metric) => rounded(valueOf(each, metric)))]),
];

export const moverSheet = ({ risers, fallers, by }: Ranking): Sheet => [
  ['Branch', METRIC_NAMES[by], 'Previous period', 'Change', 'Rank'],
  [...risers, ...fallers].map((row) => [row.name, ...movement(row.value, row.previousValue), row.rank]),
];

export const staffingSheet = (cells: StaffingCell[]): Sheet => [
  ['Weekday', 'Hour', 'Visitors', 'People rostered', 'Visitors per person', 'Days counted', 'Peak hour'],
  [...cells]
    .sort((a, b) => a.weekday - b.weekday || a.hour - b.hour)
    .map((cell) => [
      WEEKDAY_NAMES[cell.weekday - 1] ?? null,
      formatHour(cell.hour),
      ...[cell.visitors, cell.people, cell.perPerson].map(rounded),
      cell.days,
      cell.peak ? 'Yes' : 'No',
    ]),
];

export const teamSheet = (people: PersonFigures[]): Sheet => [
  ['Name', 'Tasks on time (%)', 'Tasks', 'Late clock-ins', 'Shifts', 'Training passed', 'Branch audit score'],
  people.map((person) => [
    person.name,
    rounded(percentOf(person.tasks)),
    person.tasks.total,
    person.clockIns > 0 ? person.lateClockIns : null,
    person.clockIns,
    person.trainingPassed,
    rounded(person.branchAuditScore),
  ]),
];
