import { randomUUID } from 'node:crypto';
import { seesBranch, type Actor } from '@branchline/domain/accounts/roles';
import { winningFields, type EditTimes } from '@branchline/domain/core/merge';
import { notAllowed, notFound } from '@branchline/domain/core/refusal';
import { deviceTime, type Instant } from '@branchline/domain/core/time';
import { sql, type Insertable, type Kysely, type Selectable, type Updateable } from 'kysely';
import type { Tables } from '../database/table';
import type { MemberWork } from '../http/route';
import { takeTurns, type OrgWork } from '../work';
import { withoutEditTimes } from './paging';

type WithId = { [Name in keyof Tables]: Tables[Name] extends { id: unknown } ? Name : never }[keyof Tables];
export type RecordOf<Table extends keyof Tables> = Omit<Selectable<Tables[Table]>, 'edited'>;

interface StoreOptions<Table extends WithId> {
  /** Starts the "not found" message, such as "That issue". */
  noun: string;
  /** By default, a record with a `branchId` is for those who see that branch, and any other for every member. */
  mayRead?: (actor: Actor, record: RecordOf<Table>) => boolean;
}

export interface RecordStore<Table extends WithId> {
  /** 404 when unknown or another organisation's, 403 when outside the actor's scope. */
  find: (work: MemberWork, id: string) => Promise<RecordOf<Table>>;
  /** The same, holding the row until the transaction ends. Use it before every change. */
  lock: (work: MemberWork, id: string) => Promise<RecordOf<Table>>;
  /** Runs `create` unless a record with the client's id exists already, in which case that is the answer. */
  createOnce: (
    work: MemberWork,
    clientId: string | undefined,
    create: (id: string) => Promise<RecordOf<Table>>,
  ) => Promise<RecordOf<Table>>;
  insert: (work: OrgWork, values: Insertable<Tables[Table]>) => Promise<RecordOf<Table>>;
  update: (work: OrgWork, id: string, values: Updateable<Tables[Table]>) => Promise<RecordOf<Table>>;
  /** Locks the record and applies a PATCH, last write winning field by field. */
  merge: (
    work: MemberWork,
    id: string,
    patch: Updateable<Tables[Table]> & { editedAt?: Instant },
  ) => Promise<{ before: RecordOf<Table>; after: RecordOf<Table> }>;
}

type AnyRow = { id: string; orgId: string; branchId?: string; edited?: EditTimes };

/** Scope checks, repeat-safe creates and per-field merging for one table. */
export function recordStore<Table extends WithId>(table: Table, options: StoreOptions<Table>): RecordStore<Table> {
  // Kysely cannot follow a table name that is a type parameter, so the queries here are loosely typed.
  const loose = (work: OrgWork) => work.db as unknown as Kysely<Record<string, Record<string, unknown>>>;
  const name: string = table;
  const asRecord = (row: object) => withoutEditTimes(row) as RecordOf<Table>;

  async function read(work: MemberWork, id: string, forUpdate: boolean): Promise<AnyRow | undefined> {
    const row = (await loose(work)
      .selectFrom(name)
      .selectAll()
      .where(sql<boolean>`id = ${id} and org_id = ${work.orgId}`)
      .$if(forUpdate, (select) => select.forNoKeyUpdate())
      .executeTakeFirst()) as AnyRow | undefined;
    if (!row) return undefined;
    const visible =
      options.mayRead?.(work.actor, asRecord(row)) ?? (!row.branchId || seesBranch(work.actor, row.branchId));
    if (!visible) throw notAllowed();
    return row;
  }

  async function require(work: MemberWork, id: string, forUpdate: boolean): Promise<AnyRow> {
    const row = await read(work, id, forUpdate);
    if (!row) throw notFound(options.noun);
    return row;
  }

  const update = async (work: OrgWork, id: string, values: object): Promise<RecordOf<Table>> =>
    asRecord(
      await loose(work)
        .updateTable(name)
        .set(values)
        .where(sql<boolean>`id = ${id}`)
        .returningAll()
        .executeTakeFirstOrThrow(),
    );

  return {
    find: async (work, id) => asRecord(await require(work, id, false)),
    lock: async (work, id) => asRecord(await require(work, id, true)),
    async createOnce(work, clientId, create) {
      if (!clientId) return create(randomUUID());
      await takeTurns(work, clientId);
      const existing = await read(work, clientId, false);
      return existing ? asRecord(existing) : create(clientId);
    },
    insert: async (work, values) =>
      asRecord(await loose(work).insertInto(name).values(values).returningAll().executeTakeFirstOrThrow()),
    update,
    async merge(work, id, { editedAt, ...patch }) {
      const row = await require(work, id, true);
      const { changes, edited } = winningFields(row.edited ?? {}, patch, deviceTime(editedAt, work.now));
      return { before: asRecord(row), after: await update(work, id, { ...changes, edited: JSON.stringify(edited) }) };
    },
  };
}
