import { groupBy } from '@branchline/domain/core/collections';
import type { Instant } from '@branchline/domain/core/time';
import {
  AGENDA_GROUPS,
  agendaGroup,
  compareByDue,
  compareByPriority,
  type AgendaGroup,
} from '@branchline/domain/tasks/agenda';
import type { PlanTask } from '@branchline/domain/tasks/records';

export type TaskOrder = 'due' | 'priority';
export type AgendaRow = { id: string; heading: string } | PlanTask;

const HEADINGS: Record<AgendaGroup, string> = {
  overdue: 'Overdue',
  today: 'Today',
  upcoming: 'Upcoming',
  done: 'Done today',
};

/** What a person can pick up: their own tasks, and those that are for anyone at the branch. */
export const isForMe = ({ doneBy, assigneeId }: PlanTask, userId: string): boolean =>
  (doneBy ?? assigneeId ?? userId) === userId;

/** Tasks under their headings, most urgent first. */
export function agendaRows(
  tasks: readonly PlanTask[],
  zoneOf: (branchId: string) => string,
  now: Instant,
  order: TaskOrder = 'due',
): AgendaRow[] {
  const sorted = [...tasks].sort((a, b) => (order === 'priority' && compareByPriority(a, b)) || compareByDue(a, b));
  const groups = groupBy(sorted, (task) => agendaGroup(task, zoneOf(task.branchId), now));
  return AGENDA_GROUPS.flatMap((group) => {
    const members = groups.get(group);
    return members ? [{ id: group, heading: `${HEADINGS[group]} · ${members.length}` }, ...members] : [];
  });
}
