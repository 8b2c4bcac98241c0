import type { Branch } from '@branchline/domain/branches/records';
import { performanceApi as api } from '@branchline/domain/performance/api';
import { PARTS, type Part } from '@branchline/domain/performance/measure';
import type { Period } from '@branchline/domain/performance/period';
import type { ScoreSettings } from '@branchline/domain/performance/settings';
import { expect } from 'vitest';
import type { Franchise } from './franchise';

// The score worked out again from raw rows. It shares no code with the product, and ignores the columns that
// the product derives for its tallies: `counted`, `countedOn`, `lateBefore`, `late` and all but a task's `date`.

const readRaw = ({ inDatabase }: Franchise) =>
  inDatabase(async ({ db, now }) => ({
    now,
    tasks: await db.selectFrom('tasks').selectAll().execute(),
    audits: await db.selectFrom('audits').selectAll().execute(),
    items: await db.selectFrom('auditItems').selectAll().execute(),
    issues: await db.selectFrom('issues').selectAll().execute(),
    shifts: await db.selectFrom('shifts').selectAll().execute(),
    clockEvents: await db.selectFrom('clockEvents').selectAll().execute(),
  }));
type Raw = Awaited<ReturnType<typeof readRaw>>;

const sum = (values: number[]): number => values.reduce((a, b) => a + b, 0);
const minutes = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / 60_000;
const near = (value: number | null): unknown => (value === null ? null : expect.closeTo(value, 7));

function recount(raw: Raw, branch: Branch, { from, to }: Period, { weights, fixHours }: ScoreSettings) {
  const { now } = raw;
  const calendar = new Intl.DateTimeFormat('en-CA', { timeZone: branch.timeZone });
  const isOurs = (row: { branchId: string }, at: string | null, date = at && calendar.format(new Date(at))): boolean =>
    row.branchId === branch.id && date !== null && from <= date && date <= to;
  const marksOf = (id: string) => raw.items.filter((item) => item.auditId === id && item.result !== 'na');
  const audits = raw.audits.filter((audit) => isOurs(audit, audit.submittedAt) && marksOf(audit.id).length > 0);
  const usesClock = raw.clockEvents.some((event) => isOurs(event, event.at));

  // Each record that counts, as a mark out of 100.
  const marks: Record<Part, number[]> = {
    tasksOnTime: raw.tasks.flatMap((first) => {
      if (first.redoOfId || !isOurs(first, null, first.date) || first.createdAt > first.dueAt) return [];
      const attempts = [first];
      for (const attempt of attempts) attempts.push(...raw.tasks.filter((task) => task.redoOfId === attempt.id));
      const last = attempts.at(-1) ?? first;
      if (!last.doneAt && (last.cancelledAt || last.excusedAt || now <= last.dueAt)) return [];
      return attempts.every((attempt) => attempt.doneAt && attempt.doneAt <= attempt.dueAt) ? 100 : 0;
    }),
    auditScore: audits.map(({ id }) => {
      const passed = marksOf(id).filter((item) => item.result === 'pass');
      return (100 * sum(passed.map((item) => item.weight))) / sum(marksOf(id).map((item) => item.weight));
    }),
    issuesOnTime: raw.issues.flatMap((issue) => {
      const allowed = 60 * ([fixHours.severity1, fixHours.severity2, fixHours.severity3][issue.severity - 1] ?? 0);
      if (!isOurs(issue, issue.createdAt)) return [];
      if (minutes(issue.createdAt, issue.resolvedAt ?? now) > allowed) return 0;
      return issue.resolvedAt ? 100 : [];
    }),
    punctuality: raw.shifts.flatMap((shift) => {
      if (!usesClock || !isOurs(shift, shift.start)) return [];
      if (shift.firstInAt) return minutes(shift.start, shift.firstInAt) <= 15 ? 100 : 0;
      return shift.end <= now ? 0 : [];
    }),
  };
  const mean = (part: Part): number | null => (marks[part].length ? sum(marks[part]) / marks[part].length : null);
  const measured = PARTS.filter((part) => marks[part].length > 0 && weights[part] > 0);
  const weight = sum(measured.map((part) => weights[part]));
  const failedItems = audits.flatMap(({ id }) => marksOf(id)).filter((item) => item.result === 'fail').length;
  return {
    score: weight === 0 ? null : sum(measured.map((part) => weights[part] * (mean(part) ?? 0))) / weight,
    parts: Object.fromEntries(PARTS.map((part) => [part, near(mean(part))])),
    records: sum(measured.map((part) => marks[part].length)),
    total: (part: Part) => marks[part].length,
    lapses: (part: Part) => (part === 'auditScore' ? failedItems : marks[part].filter((mark) => mark === 0).length),
  };
}

/** Holds the ranking, and one branch's scorecard and lists, equal to a recount. */
export async function expectRecount(
  franchise: Franchise,
  branches: Branch[],
  focus: Branch,
  query: Period,
): Promise<void> {
  const { hq } = franchise;
  const raw = await readRaw(franchise);
  const input = { params: { id: focus.id }, query };
  const card = await hq.call(api.scorecard, input);
  const at = (branch: Branch, period: Period) => recount(raw, branch, period, card.settings);
  function rankOf(branch: Branch, period: Period): number | null {
    const { score, records } = at(branch, period);
    const rivals = branches.map((each) => at(each, period)).filter((each) => each.records >= 5);
    return score === null || records < 5 ? null : 1 + rivals.filter((each) => (each.score ?? 0) > score + 1e-9).length;
  }
  const standingOf = (branch: Branch) => ({
    rank: rankOf(branch, query),
    previousRank: rankOf(branch, card.previousPeriod),
  });

  const { items } = await hq.call(api.scores, { query });
  for (const branch of branches) {
    const { score, parts } = at(branch, query);
    const previousScore = near(at(branch, card.previousPeriod).score);
    const expected = { branchId: branch.id, score: near(score), parts, previousScore, ...standingOf(branch) };
    expect(items.find((item) => item.branchId === branch.id)).toEqual(expected);
  }

  const [now, before] = [at(focus, query), at(focus, card.previousPeriod)];
  expect(card).toMatchObject({
    current: { parts: now.parts },
    previous: { parts: before.parts },
    ...standingOf(focus),
  });
  for (const { date, score } of card.trend) {
    const from = new Date(Date.parse(date) - 6 * 86_400_000).toISOString().slice(0, 10);
    expect(score).toEqual(near(at(focus, { from, to: date }).score));
  }
  for (const kind of PARTS) {
    const list = await hq.call(api.lapses, { ...input, query: { ...query, kind } });
    expect([card.tally[kind].total, card.lapses[kind], list.items.length]).toEqual([
      now.total(kind),
      now.lapses(kind),
      now.lapses(kind),
    ]);
  }
  const change = now.score === null || before.score === null ? null : now.score - before.score;
  expect(card.change && sum(card.change.lines.map((line) => line.points))).toEqual(near(change));
}
