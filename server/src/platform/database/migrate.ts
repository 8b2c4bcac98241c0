import { sql, type Kysely } from 'kysely';
import { StartupError } from '../config';
import { MIGRATIONS } from './migrations/index';
import type { Tables } from './table';

const RESTRICTED_ROLE = 'branchline_restricted';

/** Row-level security never binds a superuser, so one works through a plain role. Others are bound as they are. */
async function prepareRestrictedRole(db: Kysely<Tables>): Promise<string> {
  const { rows } = await sql<{ exempt: boolean }>`
    select rolsuper or rolbypassrls as exempt from pg_roles where rolname = current_user`.execute(db);
  if (!rows[0]?.exempt) return 'none';
  await sql
    .raw(
      `do $$ begin create role ${RESTRICTED_ROLE};
       exception when duplicate_object or unique_violation then null; end $$;
       grant select, insert, update, delete on all tables in schema public to ${RESTRICTED_ROLE};
       grant usage on all sequences in schema public to ${RESTRICTED_ROLE}`,
    )
    .execute(db);
  return RESTRICTED_ROLE;
}

export const MIGRATION_NAMES = Object.keys(MIGRATIONS).sort();

/** Applies the missing migrations in one transaction, one process at a time. Returns the restricted role. */
export const migrate = (database: Kysely<Tables>, names = MIGRATION_NAMES): Promise<string> =>
  database.transaction().execute(async (db) => {
    await sql`select pg_advisory_xact_lock(hashtext('branchline migrations'))`.execute(db);
    await sql`create table if not exists migrations (name text primary key)`.execute(db);
    const applied = (await sql<{ name: string }>`select name from migrations`.execute(db)).rows.map((row) => row.name);
    if (applied.some((name) => !(name in MIGRATIONS))) {
      throw new StartupError('This database was written by a newer Branchline. Update Branchline to open it.');
    }
    for (const name of names) {
      if (applied.includes(name)) continue;
      await sql.raw(MIGRATIONS[name] ?? '').execute(db);
      await sql`insert into migrations values (${name})`.execute(db);
    }
    return prepareRestrictedRole(db);
  });
