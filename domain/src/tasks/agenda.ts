import { compareNames } from '../core/text';
import { localDate, type Instant } from '../core/time';
import { PRIORITIES, type StoredTask } from './records';
import { isCounted, isOpen, planPercent } from './state';

export const AGENDA_GROUPS = ['overdue', 'today', 'upcoming', 'done'] as const;
export type AgendaGroup = (typeof AGENDA_GROUPS)[number];

/**
 * Where a task stands in the branch's list, or null once it has left it. Assigned work stays until it is finished.
 * Scheduled work shows from its day until that day ends or it falls due, whichever is later.
 */
export function agendaGroup(task: StoredTask, timeZone: string, now: Instant): AgendaGroup | null {
  const today = localDate(now, timeZone);
  if (!isCounted(task)) return null;
  if (task.doneAt) return task.date === today || localDate(task.doneAt, timeZone) >= today ? 'done' : null;
  if (task.dueAt < now) return task.templateId && task.date < today ? null : 'overdue';
  if (task.date <= today) return 'today';
  return task.templateId ? null : 'upcoming';
}

export const compareByPriority = (a: StoredTask, b: StoredTask): number =>
  PRIORITIES.indexOf(b.priority) - PRIORITIES.indexOf(a.priority);

export const compareByDue = (a: StoredTask, b: StoredTask): number =>
  a.dueAt.localeCompare(b.dueAt) || compareByPriority(a, b) || compareNames(a.title, b.title);

/** The order of a day's plan: by the start of each task's window, or else its due time. */
export const compareByStart = (a: StoredTask, b: StoredTask): number =>
  (a.startsAt ?? a.dueAt).localeCompare(b.startsAt ?? b.dueAt) || compareByDue(a, b);

export function planProgress(tasks: readonly StoredTask[]): { done: number; total: number; percent: number | null } {
  const total = tasks.filter(isCounted).length;
  const done = total - tasks.filter(isOpen).length;
  return { done, total, percent: planPercent(done, total) };
}
