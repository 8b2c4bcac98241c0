import { createReadStream, createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { sql } from 'kysely';
import { StartupError } from '../platform/config';
import type { Db } from '../platform/database/database';
import { tablesInOrder, type TableShape } from './catalogue';

// A table is a gzipped file with one row of JSON to a line. Both ways stream, so memory stays flat.

export type RowCounts = Record<string, number>;

const BATCH_ROWS = 2000;
const fileOf = (folder: string, table: TableShape): string => join(folder, `${table.name}.jsonl.gz`);
const columnsOf = (table: TableShape) => sql.join(table.columns.map((column) => sql.id(column)));

/** Writes all tables as they stood at one moment, while servers may go on writing. */
export const dumpTables = (database: Db, folder: string): Promise<RowCounts> =>
  database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (db) => {
      const counts: RowCounts = {};
      async function* linesOf(table: TableShape): AsyncGenerator<string> {
        await sql`declare dumped cursor for
          select to_jsonb(stored)::text as line from (select ${columnsOf(table)} from ${sql.id(table.name)}) stored`.execute(
          db,
        );
        let count = 0;
        for (;;) {
          const { rows } = await sql<{ line: string }>`fetch ${sql.lit(BATCH_ROWS)} from dumped`.execute(db);
          if (rows.length === 0) break;
          count += rows.length;
          yield rows.map((row) => `${row.line}\n`).join('');
        }
        await sql`close dumped`.execute(db);
        counts[table.name] = count;
      }
      for (const table of await tablesInOrder(db)) {
        await pipeline(linesOf(table), createGzip(), createWriteStream(fileOf(folder, table), { flush: true }));
      }
      return counts;
    });

const damaged = (table: TableShape): StartupError =>
  new StartupError(`The backup is damaged: the table ${table.name} is incomplete. No records were restored.`);

async function loadTable(db: Db, folder: string, table: TableShape): Promise<number> {
  const name = sql.id(table.name);
  let [batch, count]: [string[], number] = [[], 0];
  async function flush(): Promise<void> {
    await sql`insert into ${name} (${columnsOf(table)}) overriding system value
      select ${columnsOf(table)} from json_populate_recordset(null::${name}, ${`[${batch.join()}]`})`.execute(db);
    count += batch.length;
    batch = [];
  }
  const lines = createGunzip();
  const reading = pipeline(createReadStream(fileOf(folder, table)), lines).then(
    () => true,
    () => false,
  );
  try {
    for await (const line of createInterface({ input: lines })) if (batch.push(line) === BATCH_ROWS) await flush();
  } catch (error) {
    if (!lines.errored) throw error;
  }
  if (!(await reading)) throw damaged(table);
  await flush();
  return count;
}

/** Fills the tables inside the caller's transaction. */
export async function loadTables(db: Db, folder: string, expected: RowCounts): Promise<void> {
  for (const table of await tablesInOrder(db)) {
    const name = sql.id(table.name);
    // Summaries are in the backup too, so the triggers that keep them must not count the rows again.
    await sql`alter table ${name} disable trigger user`.execute(db);
    await sql`delete from ${name}`.execute(db);
    if ((await loadTable(db, folder, table)) !== expected[table.name]) {
      throw damaged(table);
    }
    for (const column of table.numbered) {
      await sql`select setval(pg_get_serial_sequence(${table.name}, ${column}), max(${sql.id(column)})) from ${name}`.execute(
        db,
      );
    }
    await sql`alter table ${name} enable trigger user`.execute(db);
    await sql`analyze ${name}`.execute(db);
  }
}
