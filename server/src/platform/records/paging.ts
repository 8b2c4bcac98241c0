import type { Listing } from '@branchline/domain/core/endpoint';
import { invalidField } from '@branchline/domain/core/refusal';
import { sql, type SelectQueryBuilder } from 'kysely';

const DEFAULT_PAGE = 100;

function readCursor(cursor: string, length: number): string[] {
  const values = Buffer.from(cursor, 'base64url').toString().split('\n');
  if (values.length !== length) throw invalidField('cursor', 'That cursor is not from this list');
  return values;
}

export function withoutEditTimes<Row extends object>(row: Row): Omit<Row, 'edited'> {
  const { edited: _edited, ...record } = row as Row & { edited?: unknown };
  return record;
}

/**
 * One page of a query, by keyset. The columns must be selected, never null, and together unique.
 * @example pageOf(db.selectFrom('issues').selectAll(), query, ['createdAt', 'id'], 'desc')
 */
export async function pageOf<Schema, From extends keyof Schema, Row extends object>(
  select: SelectQueryBuilder<Schema, From, Row>,
  { limit = DEFAULT_PAGE, cursor }: { limit?: number; cursor?: string },
  columns: string[],
  direction: 'asc' | 'desc' = 'asc',
): Promise<Listing<Omit<Row, 'edited'>>> {
  const refs = columns.map((column) => sql.ref(column));
  let ordered = refs.reduce((query, ref) => query.orderBy(ref, direction), select).limit(limit + 1);
  if (cursor) {
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    ordered = ordered.where(sql<boolean>`(${sql.join(refs)}) ${beyond} (${sql.join(readCursor(cursor, refs.length))})`);
  }
  const rows = (await ordered.execute()) as Row[];
  const last = rows.length > limit ? (rows[limit - 1] as Record<string, unknown>) : undefined;
  const key = last && columns.map((column) => last[column.replace(/.*\./, '')]).join('\n');
  return {
    items: rows.slice(0, limit).map(withoutEditTimes),
    nextCursor: key === undefined ? null : Buffer.from(key).toString('base64url'),
  };
}
