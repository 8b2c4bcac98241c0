import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { toInstant, type Instant } from '@branchline/domain/core/time';
import { FEATURES } from '#server/features/index';
import { readConfig } from '#server/platform/config';
import type { DatabasePlace } from '#server/platform/database/database';
import type { Feature } from '#server/platform/feature';
import { startServer, type RunningServer } from '#server/server';
import { apiClient, type ApiClient } from './api-client';
import { freshDatabase } from './postgres';

export interface TestServerOptions {
  /** A PostgreSQL server to make a database on. Without it the database is embedded, in memory. */
  postgresUrl?: string;
  /** Another place for the database, such as a folder, which the caller removes. */
  database?: DatabasePlace;
  settings?: Record<string, string>;
  /** Added to the real features, for switches that exist only in tests. */
  extraFeatures?: Feature[];
}

export interface TestServer extends RunningServer {
  anonymous: ApiClient;
  /** Stops the server's clock at an instant, or with `null` returns it to the real time. */
  setTime: (instant: Instant | null) => void;
}

/** The real server on a throwaway database. Sweeps run only when a test calls `sweep()`. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'branchline-test-'));
  const defaults = { PORT: '0', LOG_LEVEL: process.env.LOG_LEVEL ?? 'error', PHOTO_CHECK_MODEL: 'off', DATA_DIR };
  let frozen: number | undefined;
  const server = await startServer(readConfig({ ...defaults, ...options.settings }), {
    database: options.database ?? (options.postgresUrl ? { url: await freshDatabase(options.postgresUrl) } : { folder: null }),
    now: () => toInstant(frozen ?? Date.now()),
    features: [...FEATURES, ...(options.extraFeatures ?? [])],
    sweepEveryMinute: false,
  });
  return {
    ...server,
    anonymous: apiClient(server.url),
    setTime: (instant) => void (frozen = instant === null ? undefined : Date.parse(instant)),
    async stop() {
      await server.stop();
      await rm(DATA_DIR, { recursive: true, force: true });
    },
  };
}
