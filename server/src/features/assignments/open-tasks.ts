import type { StoredTask, TaskEventKind } from '@branchline/domain/tasks/records';
import { sql } from 'kysely';
import { logTaskEvents } from '#server/features/tasks/history';
import { isAnyOf } from '#server/platform/database/bulk';
import type { MemberWork } from '#server/platform/http/route';
import { isTaskOf } from './counts';
import { tellBranches, type News } from './tell';

export type OpenTask = StoredTask & { timeZone: string };

/**
 * An assignment's unfinished tasks at the actor's branches, held until the transaction ends.
 * One that is finished meanwhile drops out, so a change never touches finished work.
 */
export function lockOpenTasks(
  work: MemberWork,
  assignmentId: string,
  taskIds?: readonly string[],
): Promise<OpenTask[]> {
  return work.db
    .selectFrom('tasks')
    .innerJoin('branches', 'branches.id', 'tasks.branchId')
    .selectAll('tasks')
    .select('branches.timeZone')
    .where(isTaskOf(work, assignmentId))
    .where(sql<boolean>`tasks.counted and tasks.done_at is null`)
    .$if(taskIds !== undefined, (select) => select.where(isAnyOf('tasks.id', taskIds ?? [])))
    .orderBy('tasks.id')
    .forNoKeyUpdate('tasks')
    .execute();
}

/** Writes a change into each task's history, tells the people it affects, and refreshes their screens. */
export async function reportChange<Task extends OpenTask>(
  work: MemberWork,
  tasks: readonly Task[],
  kind: TaskEventKind,
  news: Pick<News<Task>, 'heading' | 'detail'>,
): Promise<{ unheard: Task[] }> {
  const by = work.actor.id;
  await logTaskEvents(
    work,
    tasks.map((task) => ({ taskId: task.id, kind, by, at: work.now, note: news.detail(task) })),
  );
  work.changed(
    ['assignments', 'tasks'],
    tasks.map((task) => task.branchId),
  );
  return tellBranches(work, tasks, { ...news, from: by });
}
