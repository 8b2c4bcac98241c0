import { sql } from 'kysely';
import type { Db } from '../platform/database/database';

export interface TableShape {
  name: string;
  /** Those that can be written: generated columns are left out. */
  columns: string[];
  /** Those that a sequence numbers. */
  numbered: string[];
  /** The tables that its foreign keys point to. */
  parents: string[];
}

const NOT_DATA = ['migrations', 'socket_io_attachments'];

/** Every table of the product, each after the tables that it refers to. */
export async function tablesInOrder(db: Db): Promise<TableShape[]> {
  const { rows } = await sql<TableShape>`
    select relname::text as name,
           array(select attname::text from pg_attribute
                 where attrelid = t.oid and attnum > 0 and not attisdropped and attgenerated = ''
                 order by attnum) as columns,
           array(select attname::text from pg_attribute where attrelid = t.oid and attidentity <> '') as numbered,
           array(select confrelid::regclass::text from pg_constraint
                 where conrelid = t.oid and contype = 'f' and confrelid <> t.oid) as parents
    from pg_class t
    where relnamespace = 'public'::regnamespace and relkind = 'r' and relname <> all(${NOT_DATA})
    order by relname`.execute(db);
  const ordered = new Set<TableShape>();
  function place(table: TableShape): void {
    if (ordered.has(table)) return;
    rows.filter((other) => table.parents.includes(other.name)).forEach(place);
    ordered.add(table);
  }
  rows.forEach(place);
  return [...ordered];
}
