import { join } from 'node:path';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { StartupError, type Config } from '../config';
import { startEmbeddedEngine } from './embedded';
import { migrate } from './migrate';
import type { Tables } from './table';

export type Db = Kysely<Tables>;

export interface Database {
  db: Db;
  pool: pg.Pool;
  embedded: boolean;
  /** The role that transactions take so that row-level security binds them. */
  restrictedRole: string;
  close: () => Promise<void>;
}

/** A PostgreSQL address, or the embedded database's folder (`null` for memory). */
export type DatabasePlace = { url: string } | { folder: string | null };

// Rows come back in the shapes of the API: dates as text, instants as ISO text, counts as numbers.
const { DATE, TIMESTAMPTZ, INT8, NUMERIC } = pg.types.builtins;
pg.types.setTypeParser(DATE, (text) => text);
pg.types.setTypeParser(TIMESTAMPTZ, (text) => new Date(text).toISOString());
pg.types.setTypeParser(INT8, Number);
pg.types.setTypeParser(NUMERIC, Number);

async function connect(place: DatabasePlace): Promise<{ pool: pg.Pool; stop?: () => Promise<void> }> {
  if ('url' in place) {
    // Compiling a query costs more than it saves at our sizes.
    const options = '-c jit=off -c timezone=UTC';
    return { pool: new pg.Pool({ connectionString: place.url, max: 16, options, connectionTimeoutMillis: 20_000 }) };
  }
  const engine = await startEmbeddedEngine(place.folder);
  const pool = new pg.Pool({
    stream: engine.openSocket,
    ssl: false,
    user: 'postgres',
    max: 1,
    idleTimeoutMillis: 0,
    // The engine's one session outlives a dropped client, perhaps inside a failed transaction.
    onConnect: (client) => client.query(`rollback; set timezone = 'UTC'`),
  });
  return { pool, stop: engine.stop };
}

export const databasePlace = ({ DATABASE_URL, DATA_DIR }: Config): DatabasePlace =>
  DATABASE_URL ? { url: DATABASE_URL } : { folder: join(DATA_DIR, 'database') };

/** Connects and migrates. A restore names the `migrations` that its backup was made under. */
export async function openDatabase(
  place: DatabasePlace,
  onError: (error: Error) => void,
  migrations?: string[],
): Promise<Database> {
  const { pool, stop } = await connect(place);
  // Without listeners, a PostgreSQL restart would end this process. Failed queries report themselves.
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', () => undefined));
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  const close = async (): Promise<void> => {
    await pool.end();
    await stop?.();
  };
  try {
    await pool.query('select 1').catch((error: Error) => {
      throw new StartupError(`Cannot connect to the database: ${error.message || error.name}`);
    });
    return { db, pool, embedded: stop !== undefined, restrictedRole: await migrate(db, migrations), close };
  } catch (error) {
    await close();
    throw error;
  }
}
