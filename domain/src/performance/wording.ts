import { formatAge, formatNumber, formatPercent } from '../core/format';
import { countOf } from '../core/text';
import { wallClock } from '../core/time';
import { LATE_AFTER } from '../workforce/clock';
import { tenths, type Change, type ChangeLine } from './change';
import { METRIC_NAMES, PARTS, type Measure, type Part, type SubjectKind } from './measure';
import type { Lapse, Scorecard } from './records';
import { percentOf, sharesOf, type Count } from './score';

// How the figures read, on screen and in reports and alerts alike.

export const NO_DATA = 'No data';
export const PERSON_CARD_DAYS = 30;

export const formatScore = (value: number | null): string =>
  value === null ? NO_DATA : (tenths(value) / 10).toFixed(1);

export const formatAmount = (value: number | null, decimals = 0): string =>
  value === null ? NO_DATA : formatNumber(value, decimals);

/** Scores and counts a week are plain numbers; everything else is a percentage. */
export function formatValue(kind: Measure['kind'], value: number | null): string {
  if (value === null || kind === 'score') return formatScore(value);
  const number = formatNumber(tenths(value) / 10, 1);
  return kind === 'auditScore' || kind === 'issueCategory' ? number : `${number}%`;
}

/** "+0.5", "−4.1" or "0.0". */
export const formatChange = (points: number): string =>
  `${points > 0 ? '+' : points < 0 ? '−' : ''}${Math.abs(points).toFixed(1)}`;

export const formatCount = ({ good, total }: Count): string => `${formatNumber(good)} of ${formatNumber(total)}`;

export const formatShare = (count: Count): string => (count.total === 0 ? NO_DATA : formatPercent(percentOf(count)));

/** "212 of 240", or for audits "mean of 4 audits". */
export const countText = (part: Part, count: Count): string =>
  part === 'auditScore' ? `mean of ${countOf(count.total, 'audit')}` : formatCount(count);

const LAPSE_NOUNS: Record<Part | SubjectKind, [one: string, many: string]> = {
  tasksOnTime: ['late task', 'late tasks'],
  task: ['late task', 'late tasks'],
  auditScore: ['failed item', 'failed items'],
  auditItem: ['failure', 'failures'],
  issuesOnTime: ['slow issue', 'slow issues'],
  issueCategory: ['issue', 'issues'],
  punctuality: ['late or missed shift', 'late or missed shifts'],
};
export type LapseKind = keyof typeof LAPSE_NOUNS;

export const lapseCount = (kind: LapseKind, count: number): string => countOf(count, ...LAPSE_NOUNS[kind]);

/** What went wrong with a record, in a few words. */
export function lapseOutcome(kind: LapseKind, { dueAt, doneAt }: Lapse, timeZone: string): string {
  if (dueAt === null) return 'Failed';
  const delay = doneAt === null ? 0 : Date.parse(doneAt) - Date.parse(dueAt);
  if (kind === 'punctuality') {
    return doneAt === null ? 'No clock-in' : `In at ${wallClock(doneAt, timeZone).time}, ${formatAge(delay)} late`;
  }
  const isIssue = kind === 'issuesOnTime' || kind === 'issueCategory';
  if (doneAt === null) return isIssue ? 'Still open' : 'Not done';
  if (delay <= 0) return isIssue ? 'Fixed in time' : 'First attempt was late';
  return `${isIssue ? 'Fixed' : 'Done'} ${formatAge(delay)} late`;
}

export const causeName = (cause: ChangeLine['cause']): string =>
  cause === 'mix' ? 'Different parts measured' : METRIC_NAMES[cause];

const SHORT_CAUSES: Record<ChangeLine['cause'], string> = {
  tasksOnTime: 'tasks',
  auditScore: 'audits',
  issuesOnTime: 'issues',
  punctuality: 'punctuality',
  mix: 'different parts measured',
};

/** "Down 6.2", "Up 0.4" or "No change". */
export const directionText = (points: number): string =>
  points === 0 ? 'No change' : `${points > 0 ? 'Up' : 'Down'} ${Math.abs(points).toFixed(1)}`;

/** "Down 6.2: tasks −4.1, audits −2.6, punctuality +0.5". */
export function changeSentence({ shown, lines }: Change): string {
  const causes = lines.flatMap((line) =>
    line.shown === 0 ? [] : `${SHORT_CAUSES[line.cause]} ${formatChange(line.shown)}`,
  );
  return directionText(shown) + (causes.length > 0 ? `: ${causes.join(', ')}` : '');
}

const hoursText = (hours: number): string =>
  hours > 72 && hours % 24 === 0 ? countOf(hours / 24, 'day') : countOf(hours, 'hour');

/** "How is this worked out?" for each part, with the branch's own numbers. */
export function workings({ tally, current, settings }: Scorecard): { part: Part; meaning: string; sum: string }[] {
  const { severity1, severity2, severity3 } = settings.fixHours;
  const measured: Record<Part, string> = {
    tasksOnTime: `${formatCount(tally.tasksOnTime)} tasks were finished by their due time. Tasks that are cancelled, excused or not due yet are left out.`,
    auditScore: `The mean score of ${countOf(tally.auditScore.total, 'submitted audit')}.`,
    issuesOnTime: `${formatCount(tally.issuesOnTime)} issues were resolved in time: ${hoursText(severity3)} for severity 3, ${hoursText(severity2)} for 2 and ${hoursText(severity1)} for 1. Reporting a problem costs nothing; leaving it does.`,
    punctuality: `${formatCount(tally.punctuality)} shifts were clocked into within ${formatAge(LATE_AFTER)} of their start.`,
  };
  const missing: Record<Part, string> = {
    tasksOnTime: 'No task was finished or fell due in this period.',
    auditScore: 'No audit was submitted in this period.',
    issuesOnTime: 'No issue from this period has been resolved or has run out of time.',
    punctuality: 'Nobody clocked into a shift here in this period.',
  };
  const shares = sharesOf(current.parts, settings.weights);
  return PARTS.map((part) => {
    const value = current.parts[part];
    if (value === null) return { part, meaning: missing[part], sum: 'Left out: the other parts share its weight' };
    const points = formatNumber(shares[part] * value, 2);
    const sum = `${formatNumber(value, 2)} × ${formatNumber(100 * shares[part], 1)}% of the score = ${points} points`;
    return { part, meaning: measured[part], sum };
  });
}
