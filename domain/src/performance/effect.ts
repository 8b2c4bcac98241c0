import { distinct, sumOf } from '../core/collections';
import { addDays, type CalendarDate } from '../core/time';
import { FEWEST_FOR_MEDIAN, nearestTo } from './league';
import type { Measure } from './measure';
import { daysEnding, USUAL_DAYS, type Period } from './period';

export interface Reading {
  value: number;
  records: number;
}

/** A branch that has a value in both periods. */
export interface BranchReadings {
  before: Reading;
  after: Reading;
}

/** The mean over branches, with how many branches and records stand behind it. */
export interface GroupReadings extends BranchReadings {
  branches: number;
}

export interface Comparison {
  assigned: GroupReadings | null;
  /** Branches that started at a similar level and did not get the assignment. */
  similar: GroupReadings | null;
  /** How many of the assigned branches have a similar one. */
  matched: number;
}

/** With less than a week to look at, a weekday's measure would not have come round yet. */
const DAYS_BEFORE_EFFECT = 7;
const MATCHES_EACH = 5;

/** The four weeks before it was sent, and up to four weeks after it was first due. */
export function effectPeriods(
  sentOn: CalendarDate,
  dueOn: CalendarDate,
  today: CalendarDate,
): { before: Period; after: Period; readyOn: CalendarDate } {
  const start = dueOn > sentOn ? dueOn : sentOn;
  const end = addDays(start, USUAL_DAYS);
  return {
    before: daysEnding(addDays(sentOn, -1), USUAL_DAYS),
    after: { from: addDays(start, 1), to: end < today ? end : today },
    readyOn: addDays(start, DAYS_BEFORE_EFFECT),
  };
}

/** Each group of branches weighs the same, however many it holds. */
function meanOf(groups: BranchReadings[][]): GroupReadings | null {
  if (groups.length === 0) return null;
  const branches = distinct(groups.flat());
  const reading = (side: keyof BranchReadings): Reading => ({
    value: sumOf(groups, (group) => sumOf(group, (branch) => branch[side].value) / group.length) / groups.length,
    records: sumOf(branches, (branch) => branch[side].records),
  });
  return { branches: branches.length, before: reading('before'), after: reading('after') };
}

/** Weak branches rebound by chance, so each assigned branch is set beside those that started nearest to it. */
export function compareEffect(
  measure: Measure,
  assigned: BranchReadings[],
  others: BranchReadings[],
  mayIdentify: boolean,
): Comparison {
  const reach = measure.kind === 'issueCategory' ? 0.5 : 10;
  const level = (branch: BranchReadings): number => branch.before.value;
  const nearest = nearestTo(
    [...others].sort((a, b) => level(a) - level(b)),
    level,
  );
  const matches = assigned
    .map((branch) =>
      nearest(level(branch), MATCHES_EACH).filter((other) => Math.abs(level(other) - level(branch)) <= reach),
    )
    .filter((group) => group.length > 0);
  const similar = meanOf(matches);
  const isShown = similar !== null && (mayIdentify || similar.branches >= FEWEST_FOR_MEDIAN);
  return {
    assigned: meanOf(assigned.map((branch) => [branch])),
    similar: isShown ? similar : null,
    matched: isShown ? matches.length : 0,
  };
}
