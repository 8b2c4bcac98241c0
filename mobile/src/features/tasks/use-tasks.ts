import { indexById } from '@branchline/domain/core/collections';
import type { Listing } from '@branchline/domain/core/endpoint';
import { localDate, type CalendarDate, type Instant } from '@branchline/domain/core/time';
import { planApi } from '@branchline/domain/plans/api';
import type { DailyPlan } from '@branchline/domain/plans/records';
import { compareByStart, planProgress } from '@branchline/domain/tasks/agenda';
import { taskApi, type Agenda, type OversightView } from '@branchline/domain/tasks/api';
import type { PlanTask, TaskWithHistory } from '@branchline/domain/tasks/records';
import { isOpen } from '@branchline/domain/tasks/state';
import { useCallback } from 'react';
import { newestCached } from '@/src/lib/api/newest-cached';
import { cachedAnswers, usePagedRead, useRead, type Answer, type Read } from '@/src/lib/api/use-read';
import type { QueuedWrite } from '@/src/lib/queue/queued-write';
import { withTaskWrites } from './task-overlay';
import { useWriter } from './use-writer';

function cachedTaskLists(): Answer<PlanTask[]>[] {
  const lists = [...cachedAnswers(taskApi.list), ...cachedAnswers(taskApi.mine)];
  const days = [...cachedAnswers(taskApi.agenda), ...cachedAnswers(planApi.read)];
  return [
    ...lists.map((answer) => ({ ...answer, data: answer.data.items })),
    ...days.map((answer) => ({ ...answer, data: answer.data.tasks })),
    ...cachedAnswers(taskApi.read).map((answer) => ({ ...answer, data: [answer.data] })),
  ];
}

/** One task. It opens at once, and offline, from any cached list that holds it or from the write that makes it. */
export function useTask(id: string): Read<TaskWithHistory> {
  const writer = useWriter();
  const overlay = useCallback(
    (data: TaskWithHistory | undefined, allWrites: QueuedWrite[]) => {
      const { items, writes } = newestCached(id, cachedTaskLists(), allWrites);
      const { tasks, events } = withTaskWrites(items, writes, writer, (task) => task.id === id);
      const history = [...indexById([...(data?.history ?? []), ...events]).values()];
      return tasks[0] && { ...tasks[0], history };
    },
    [id, writer],
  );
  return useRead(taskApi.read, { params: { id } }, { overlay });
}

export function usePlan(branchId: string, date: CalendarDate, enabled = true): Read<DailyPlan> {
  const writer = useWriter();
  const overlay = useCallback(
    (data: DailyPlan | undefined, writes: QueuedWrite[]) => {
      if (!data) return undefined;
      const belongs = (task: PlanTask): boolean => task.branchId === branchId && task.date === date;
      const tasks = withTaskWrites(data.tasks, writes, writer, belongs).tasks.filter(belongs).sort(compareByStart);
      return { ...data, tasks, percent: planProgress(tasks).percent };
    },
    [branchId, date, writer],
  );
  return useRead(planApi.read, { params: { id: branchId, date } }, { overlay, branchId, enabled });
}

/** What a branch has to do now. */
export function useAgenda(branchId: string, now: Instant): Read<Agenda> {
  const writer = useWriter();
  const today = localDate(now, writer.zoneOf(branchId));
  const overlay = useCallback(
    (data: Agenda | undefined, writes: QueuedWrite[]) =>
      data && {
        ...data,
        tasks: withTaskWrites(data.tasks, writes, writer, (task) => task.branchId === branchId).tasks,
      },
    [branchId, writer],
  );
  const agenda = useRead(taskApi.agenda, { query: { branchId } }, { overlay });
  // A device that has been offline since yesterday has no list for today, but it fetched today's plan ahead.
  const outdated = agenda.data ? agenda.data.date < today : agenda.error !== null;
  const plan = usePlan(branchId, today, outdated);
  if (!outdated || !plan.data) return agenda;
  const tasks = [...indexById([...(agenda.data?.tasks ?? []), ...plan.data.tasks]).values()];
  return { ...agenda, error: null, data: { date: today, tasks } };
}

/** The user's own unfinished tasks, at all their branches. */
export function useMyTasks(): Read<{ items: PlanTask[] }> {
  const writer = useWriter();
  const overlay = useCallback(
    (data: { items: PlanTask[] } | undefined, writes: QueuedWrite[]) => {
      const isMine = (task: PlanTask): boolean => task.assigneeId === writer.userId && isOpen(task);
      return data && { items: withTaskWrites(data.items, writes, writer, isMine).tasks.filter(isMine) };
    },
    [writer],
  );
  return useRead(taskApi.mine, undefined, { overlay });
}

/** Assigned work across all the user's branches. */
export function useOverseenTasks(
  view: OversightView,
  search: string,
): Read<Listing<PlanTask>> & { loadMore: () => void } {
  const writer = useWriter();
  const overlay = useCallback(
    (data: Listing<PlanTask> | undefined, writes: QueuedWrite[]) => {
      const belongs = (task: PlanTask): boolean =>
        !search && { open: true, overdue: task.state === 'overdue', waiting: task.assigneeId === writer.userId }[view];
      return data && { ...data, items: withTaskWrites(data.items, writes, writer, belongs).tasks };
    },
    [view, search, writer],
  );
  const query = { view, q: search || undefined, limit: 50 };
  return usePagedRead(taskApi.list, { query }, { overlay, keepPrevious: search !== '' });
}
