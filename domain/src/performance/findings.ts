import { groupBy, sumOf } from '../core/collections';
import { formatHour, formatNumber, WEEKDAY_NAMES } from '../core/format';
import { compareNames, countOf } from '../core/text';
import type { CalendarDate } from '../core/time';
import { medianOf } from './league';
import { METRIC_NAMES, PARTS, type Measure, type Part } from './measure';
import { resultOf, sharesOf, type Tally } from './score';
import type { ScoreSettings } from './settings';
import { nextWeekday, type StaffingCell } from './staffing';
import { countText, formatValue } from './wording';

/** The thresholds of every rule. Each has a least sample, so that chance alone seldom raises a finding. */
const RULES = {
  taskOnWeekday: { misses: 3, rate: 0.6, timesOtherDays: 2 },
  task: { misses: 5, rate: 0.3 },
  auditItem: { fails: 3, rate: 0.5 },
  issueCategory: { issues: 4, share: 0.4, perWeek: 1 },
  peak: { days: 3, visitors: 10, timesUsual: 1.5, comparedWith: 6 },
  weakPart: { shortfall: 5, records: { tasksOnTime: 20, auditScore: 2, issuesOnTime: 5, punctuality: 10 } },
} as const;

export type Finding = {
  title: string;
  evidence: string;
  /** Points of the score that it cost. Findings are ranked by this. */
  cost: number;
} & (
  | { kind: 'measure'; measure: Measure }
  | { kind: 'understaffedPeak'; weekday: number; hours: number[]; nextDate: CalendarDate }
);

/** What a branch recorded in the period that the findings cover. */
export interface Evidence {
  days: number;
  today: CalendarDate;
  tally: Tally;
  tasks: { title: string; weekday: number; missed: number; total: number }[];
  /** `lost` is the audit points that the item's failures cost, summed over audits. */
  auditItems: { text: string; failed: number; total: number; lost: number }[];
  /** Without the issues that audits raised, which the audit items already cover. */
  issueCategories: { category: string; total: number; slow: number }[];
  cells: StaffingCell[];
}

/** Turns points lost within a part, summed over its records, into points of the score. */
type Cost = (part: Part, lost: number) => number;

const weekdays = (weekday: number): string => `${WEEKDAY_NAMES[weekday - 1]}s`;

function missedTasks({ tasks }: Evidence, cost: Cost): Finding[] {
  return [...groupBy(tasks, (row) => row.title)].flatMap(([subject, rows]): Finding | [] => {
    const [missed, total] = [sumOf(rows, (row) => row.missed), sumOf(rows, (row) => row.total)];
    const [worst] = rows.sort((a, b) => b.missed - a.missed || a.total - b.total || a.weekday - b.weekday);
    if (!worst) return [];
    const [missedElse, totalElse] = [missed - worst.missed, total - worst.total];
    const rule = RULES.taskOnWeekday;
    const rate = worst.missed / worst.total;
    if (worst.missed >= rule.misses && rate >= rule.rate && rate * totalElse >= rule.timesOtherDays * missedElse) {
      const elsewhere = totalElse > 0 ? `, against ${missedElse} of ${totalElse} on other days` : '';
      return {
        kind: 'measure',
        measure: { kind: 'task', subject, weekday: worst.weekday },
        title: `“${subject}” is missed on ${weekdays(worst.weekday)}`,
        evidence: `Late or not done on ${worst.missed} of ${worst.total} ${weekdays(worst.weekday)}${elsewhere}.`,
        cost: cost('tasksOnTime', 100 * worst.missed),
      };
    }
    if (missed < RULES.task.misses || missed / total < RULES.task.rate) return [];
    return {
      kind: 'measure',
      measure: { kind: 'task', subject },
      title: `“${subject}” is often missed`,
      evidence: `Late or not done ${missed} of ${total} times, ${worst.missed} of them on ${weekdays(worst.weekday)}.`,
      cost: cost('tasksOnTime', 100 * missed),
    };
  });
}

const failingItems = ({ auditItems }: Evidence, cost: Cost): Finding[] =>
  auditItems
    .filter(({ failed, total }) => failed >= RULES.auditItem.fails && failed / total >= RULES.auditItem.rate)
    .map(({ text, failed, total, lost }) => ({
      kind: 'measure',
      measure: { kind: 'auditItem', subject: text },
      title: `“${text}” keeps failing`,
      evidence: `Failed in ${failed} of the ${total} audits that checked it.`,
      cost: cost('auditScore', lost),
    }));

function recurringIssues({ issueCategories, days }: Evidence, cost: Cost): Finding[] {
  const all = sumOf(issueCategories, (row) => row.total);
  const { issues, share, perWeek } = RULES.issueCategory;
  return issueCategories
    .filter(({ total }) => total >= issues && total / all >= share && (7 * total) / days >= perWeek)
    .map(({ category, total, slow }) => ({
      kind: 'measure',
      measure: { kind: 'issueCategory', subject: category },
      title: `${category} issues keep coming back`,
      evidence: `${total} of the ${all} issues logged${slow > 0 ? `, and ${slow} not fixed in time` : ''}.`,
      cost: cost('issuesOnTime', 100 * slow),
    }));
}

const loadOf = (cell: StaffingCell): number => cell.perPerson ?? Infinity;

/** Peak hours in which each person serves far more visitors than in the branch's usual peak hour, worst first. */
export function stretchedPeaks(cells: readonly StaffingCell[]): { usual: number; cells: StaffingCell[] } {
  const rule = RULES.peak;
  const peaks = cells.filter((cell) => cell.peak && cell.rosteredDays >= rule.days && cell.visitors >= rule.visitors);
  const loads = peaks.flatMap((cell) => cell.perPerson ?? []);
  const usual = medianOf(loads) ?? 0;
  const stretched = peaks.filter(
    (cell) => loads.length >= rule.comparedWith && loadOf(cell) >= rule.timesUsual * usual,
  );
  return { usual, cells: stretched.sort((a, b) => loadOf(b) - loadOf(a) || b.visitors - a.visitors) };
}

/** "08:00–09:00 and 12:00–14:00", from hours in order. */
function hourSpans(hours: number[]): string {
  const ends = hours.filter((hour) => !hours.includes(hour + 1));
  return hours
    .filter((hour) => !hours.includes(hour - 1))
    .map((start, index) => `${formatHour(start)}–${formatHour((ends[index] ?? start) + 1)}`)
    .join(' and ');
}

function understaffedPeaks({ cells, today }: Evidence): Finding[] {
  const { usual, cells: stretched } = stretchedPeaks(cells);
  const [worst] = stretched;
  if (!worst) return [];
  const { weekday } = worst;
  const hours = stretched.flatMap((cell) => (cell.weekday === weekday ? cell.hour : [])).sort((a, b) => a - b);
  const load =
    worst.perPerson === null
      ? 'nobody is rostered'
      : `${formatNumber(worst.people, 1)} rostered, so ${formatNumber(worst.perPerson)} each`;
  return [
    {
      kind: 'understaffedPeak',
      weekday,
      hours,
      nextDate: nextWeekday(today, weekday),
      title: `Too few people on ${weekdays(weekday)}, ${hourSpans(hours)}`,
      evidence:
        `${formatNumber(worst.visitors)} visitors at ${formatHour(worst.hour)} and ${load}, against ` +
        `${formatNumber(usual)} each in a usual peak hour. Based on ${countOf(worst.rosteredDays, WEEKDAY_NAMES[weekday - 1] ?? '')}.`,
      cost: 0,
    },
  ];
}

function weakPart(part: Part, { tally }: Evidence, { targets, weights }: ScoreSettings, cost: Cost): Finding[] {
  const count = tally[part];
  if (weights[part] === 0 || count.total < RULES.weakPart.records[part]) return [];
  const value = (100 * count.good) / count.total;
  if (value > targets[part] - RULES.weakPart.shortfall) return [];
  return [
    {
      kind: 'measure',
      measure: { kind: part },
      title: `${METRIC_NAMES[part]}: well below target`,
      evidence: `${formatValue(part, value)} (${countText(part, count)}), against a target of ${formatValue(part, targets[part])}.`,
      cost: cost(part, 100 * (count.total - count.good)),
    },
  ];
}

const costliestFirst = (findings: Finding[]): Finding[] =>
  findings.sort((a, b) => b.cost - a.cost || compareNames(a.title, b.title));

/** The worst case of each rule. A weak part is named only when no rule points to something within it. */
export function findingsFrom(evidence: Evidence, settings: ScoreSettings): Finding[] {
  const shares = sharesOf(resultOf(evidence.tally, settings.weights).parts, settings.weights);
  const cost: Cost = (part, lost) => (shares[part] * lost) / Math.max(1, evidence.tally[part].total);
  const specific: Record<Part, Finding[]> = {
    tasksOnTime: missedTasks(evidence, cost),
    auditScore: failingItems(evidence, cost),
    issuesOnTime: recurringIssues(evidence, cost),
    punctuality: [],
  };
  const worst = PARTS.flatMap((part) => costliestFirst(specific[part])[0] ?? weakPart(part, evidence, settings, cost));
  return costliestFirst([...worst, ...understaffedPeaks(evidence)]);
}

/** A starting text for an assignment that sets out to move a measure. */
export function remedyFor({ kind, subject, weekday }: Measure): { title: string; steps: string[] } {
  const remedies: Record<Measure['kind'], [string, ...string[]]> = {
    task: [
      `Get back on time${weekday ? ` on ${weekdays(weekday)}` : ''}: ${subject}`,
      'Ask the team what gets in the way',
      'Name who does it, and when',
      'Check that it was done on time',
    ],
    auditItem: [`Put right for good: ${subject}`, 'Find the cause', 'Fix it', 'Check it again after three days'],
    issueCategory: [`Stop the recurring ${subject} issues`, 'Read the recent issues', 'Find what they share', 'Fix it'],
    score: ['Raise the branch score', 'Read the findings on the scorecard', 'Agree one change with the team'],
    tasksOnTime: ['Finish tasks on time', 'Go through the late tasks with the team', 'Name who does each one'],
    auditScore: ['Put the failed audit items right', 'Go through the failed items', 'Fix each one'],
    issuesOnTime: ['Clear the slow issues', 'Go through the open issues', 'Give each an owner and a date'],
    punctuality: ['Start shifts on time', 'Talk to those who were late', 'Check that shift times are workable'],
  };
  const [title, ...steps] = remedies[kind];
  return { title, steps };
}
