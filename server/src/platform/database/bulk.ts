import { sql, type Insertable, type RawBuilder } from 'kysely';
import type { Db } from './database';
import type { Tables } from './table';

/** Like an insert's values, but JSON columns hold their values, not text. */
export type BulkRow<Table extends keyof Tables> = {
  [Column in keyof Insertable<Tables[Table]>]: Tables[Table][Column & keyof Tables[Table]] extends {
    __select__: infer Value;
  }
    ? Value
    : Insertable<Tables[Table]>[Column];
};

export const snakeCase = (name: string): string => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/**
 * Inserts any number of rows with one statement and one parameter. The first row names the columns.
 * @example insertMany<'tasks', { id: string }>(db, 'tasks', rows, sql`on conflict do nothing returning id`)
 */
export async function insertMany<Table extends keyof Tables, Returned = never>(
  db: Db,
  table: Table,
  rows: readonly BulkRow<Table>[],
  ending: RawBuilder<unknown> = sql``,
): Promise<Returned[]> {
  if (!rows[0]) return [];
  const fields = Object.keys(rows[0]);
  const columns = fields.map(snakeCase);
  const payload = (rows as readonly Record<string, unknown>[]).map((row) => {
    const record: Record<string, unknown> = {};
    fields.forEach((field, index) => (record[columns[index] ?? field] = row[field]));
    return record;
  });
  const columnList = sql.join(columns.map((column) => sql.id(column)));
  const result = await sql<Returned>`
    insert into ${sql.table(table)} (${columnList})
    select ${columnList} from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(payload)})
    ${ending}`.execute(db);
  return result.rows;
}

/** `column = any(ids)` with one parameter, however long or empty the list. */
export const isAnyOf = (column: string, ids: readonly string[]): RawBuilder<boolean> =>
  sql<boolean>`${sql.ref(column)} = any(${ids})`;
