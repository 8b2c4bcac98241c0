import { sql } from 'kysely';
import { insertMany, type BulkRow } from '#server/platform/database/bulk';
import type { OrgWork } from '#server/platform/work';

export type TaskRow = BulkRow<'tasks'>;

/** Saves tasks in one statement and returns those that were new. Every row must name the same fields. */
export async function issueTasks<Row extends TaskRow>({ db }: OrgWork, rows: readonly Row[]): Promise<Row[]> {
  const saved = await insertMany<'tasks', { id: string }>(db, 'tasks', rows, sql`on conflict do nothing returning id`);
  const ids = new Set(saved.map(({ id }) => id));
  return rows.filter(({ id }) => ids.has(id));
}
