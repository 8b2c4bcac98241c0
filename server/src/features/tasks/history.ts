import { randomUUID } from 'node:crypto';
import type { TaskEvent } from '@branchline/domain/tasks/records';
import { sql } from 'kysely';
import { insertMany } from '#server/platform/database/bulk';
import type { OrgWork } from '#server/platform/work';

export type NewTaskEvent = Pick<TaskEvent, 'kind' | 'by' | 'at'> & { taskId: string; id?: string; note?: string };

/** Adds lines to tasks' histories, and says how many were new: one whose `id` is known is left out. */
export async function logTaskEvents(work: OrgWork, events: readonly NewTaskEvent[]): Promise<number> {
  const rows = events.map(({ id = randomUUID(), taskId, kind, by, at, note = '' }) => ({
    ...{ id, taskId, kind, by, at, note },
    receivedAt: work.now,
  }));
  return (await insertMany(work.db, 'taskEvents', rows, sql`on conflict do nothing returning 1`)).length;
}

export const historyOf = ({ db }: OrgWork, taskId: string): Promise<TaskEvent[]> =>
  db
    .selectFrom('taskEvents')
    .select(['id', 'kind', 'by', 'at', 'note'])
    .where('taskId', '=', taskId)
    .orderBy('at')
    .orderBy('position')
    .execute();
