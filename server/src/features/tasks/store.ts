import type { StoredTask } from '@branchline/domain/tasks/records';
import { sql } from 'kysely';
import { snakeCase } from '#server/platform/database/bulk';
import { recordStore } from '#server/platform/records/record-store';
import type { OrgWork } from '#server/platform/work';

export const taskStore = recordStore('tasks', { noun: 'That task' });

/** Gives each task its own values, in one statement. The first row names the columns. */
export async function updateTasks(
  { db }: OrgWork,
  rows: readonly (Partial<StoredTask> & { id: string })[],
): Promise<void> {
  if (!rows[0]) return;
  const names = Object.keys(rows[0]).map((field) => [field, snakeCase(field)] as const);
  const payload = rows.map((row) =>
    Object.fromEntries(names.map(([field, column]) => [column, row[field as keyof typeof row]])),
  );
  const settings = names.flatMap(([field, column]) =>
    field === 'id' ? [] : sql`${sql.id(column)} = fresh.${sql.id(column)}`,
  );
  await sql`
    update tasks set ${sql.join(settings)}
    from json_populate_recordset(null::tasks, ${JSON.stringify(payload)}) as fresh
    where tasks.id = fresh.id`.execute(db);
}
