import { closureOn, openSpansOn } from '../branches/hours';
import type { BranchTarget } from '../branches/target';
import { distinct } from '../core/collections';
import { derivedId } from '../core/ids';
import { addDays, daysBetween, instantAt, localDate, spanOn, type CalendarDate, type Instant } from '../core/time';
import type { StoredTask } from '../tasks/records';
import { freshSteps } from '../tasks/state';
import type { TaskSpecInput, TemplateInput } from './api';
import type { PlanBranch, ScheduleTemplate, TaskSpec } from './records';

const GENERATION_TIME = '00:05';
const DAYS_AHEAD = 366;

/** The day whose plan is due, if 00:05 has come, and when the next one falls due. */
export function generationAt(timeZone: string, now: Instant): { date: CalendarDate | null; nextAt: Instant } {
  const today = localDate(now, timeZone);
  const dueAt = instantAt(today, GENERATION_TIME, timeZone);
  if (now < dueAt) return { date: null, nextAt: dueAt };
  return { date: today, nextAt: instantAt(addDays(today, 1), GENERATION_TIME, timeZone) };
}

/** Past days are never filled in afterwards. */
export const mayGenerate = (date: CalendarDate, today: CalendarDate): boolean =>
  date >= today && daysBetween(today, date) <= DAYS_AHEAD;

export const isShutAllDay = (branch: PlanBranch, date: CalendarDate): boolean => openSpansOn(branch, date).length === 0;

/** Whether a scheduled task falls due while the branch is closed by a closure or by hand. */
export function fallsInClosure(branch: PlanBranch, dueAt: Instant): boolean {
  const { handSet } = branch;
  if (handSet?.status === 'closed' && handSet.at <= dueAt && (!handSet.until || dueAt <= handSet.until)) return true;
  return branch.closures.length > 0 && closureOn(branch, localDate(dueAt, branch.timeZone)) !== undefined;
}

export const hasFilter = ({ all, regions, tags }: BranchTarget): boolean =>
  Boolean(all || regions?.length || tags?.length);

export const targetOf = ({ target, branchIds }: Pick<ScheduleTemplate, 'target' | 'branchIds'>): BranchTarget => ({
  ...target,
  branchIds: distinct([...branchIds, ...(target.branchIds ?? [])]),
});

/** Splits the branches that a request names into those picked and the filter that finds the rest. */
export function reachOf(input: Partial<TemplateInput>): Pick<ScheduleTemplate, 'target' | 'branchIds'> {
  const { branchIds: picked = [], ...filter } = targetOf({
    target: input.target ?? {},
    branchIds: input.branchIds ?? [],
  });
  const excluded = new Set(filter.excludeBranchIds);
  return { branchIds: picked.filter((id) => !excluded.has(id)), target: hasFilter(filter) ? filter : {} };
}

export const withSpecIds = (specs: readonly TaskSpec[]): Required<TaskSpec>[] =>
  specs.map((spec, index) => ({ ...spec, id: spec.id ?? String(index) }));

/** Gives each edited task the id of the one it was: found by id, then by title, then by position. */
export function revisedSpecs(
  before: readonly TaskSpec[],
  inputs: readonly TaskSpecInput[],
  newId: () => string,
): TaskSpec[] {
  const earlier = withSpecIds(before);
  const free = new Set(earlier.map((spec) => spec.id));
  const ids: (string | undefined)[] = inputs.map(() => undefined);
  const guesses = [
    (input: TaskSpecInput) => input.id,
    (input: TaskSpecInput) => earlier.find(({ id, title }) => title === input.title && free.has(id))?.id,
    (input: TaskSpecInput, index: number) => (input.id ? undefined : earlier[index]?.id),
  ];
  for (const guess of guesses) {
    inputs.forEach((input, index) => {
      const id = ids[index] ? undefined : guess(input, index);
      if (id && free.delete(id)) ids[index] = id;
    });
  }
  return inputs.map(({ title, start, end, steps = [] }, index) => ({
    id: ids[index] ?? newId(),
    title,
    start,
    end,
    steps,
  }));
}

type Scheduled = 'id' | 'branchId' | 'templateId' | 'date' | 'countedOn' | 'title' | 'dueAt' | 'steps';
export type ScheduledTask = Pick<StoredTask, Scheduled | 'excusedAt' | 'createdAt'> & { startsAt: Instant };

/** The tasks that a template gives a branch on a date. Their ids are the same on every run. */
export const scheduledTasks = (
  template: Pick<ScheduleTemplate, 'id' | 'tasks'>,
  branch: PlanBranch,
  date: CalendarDate,
  now: Instant,
): ScheduledTask[] =>
  withSpecIds(template.tasks).map((spec) => {
    const id = derivedId(template.id, branch.id, date, spec.id);
    const { start, end } = spanOn(date, spec, branch.timeZone);
    return {
      id,
      branchId: branch.id,
      templateId: template.id,
      date,
      countedOn: date,
      title: spec.title,
      startsAt: start,
      dueAt: end,
      steps: freshSteps(id, spec.steps),
      excusedAt: fallsInClosure(branch, end) ? now : null,
      createdAt: now,
    };
  });
