import type { AddressInfo } from 'node:net';
import type { Instant } from '@branchline/domain/core/time';
import type { FastifyInstance } from 'fastify';
import { pino, type Logger } from 'pino';
import { FEATURES } from './features/index';
import { StartupError, type Config } from './platform/config';
import { databasePlace, openDatabase, type DatabasePlace } from './platform/database/database';
import type { Feature } from './platform/feature';
import { buildApp } from './platform/http/app';
import { createJobs } from './platform/jobs';
import { createLive } from './platform/live';
import type { Services } from './platform/services';
import { loadTokens } from './platform/tokens';

const LONGEST_GOODBYE_MS = 10_000;

export interface ServerOptions {
  database?: DatabasePlace;
  now?: () => Instant;
  features?: Feature[];
  /** When false, sweeps run only through `sweep()`. */
  sweepEveryMinute?: boolean;
}

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  services: Services;
  sweep: () => Promise<void>;
  stop: () => Promise<void>;
}

/** Database errors carry the values of the failed row, so only the safe parts of an error are logged. */
const createLog = (config: Config): Logger =>
  pino({
    level: config.LOG_LEVEL,
    serializers: { err: ({ name, code, message, stack }: NodeJS.ErrnoException) => ({ name, code, message, stack }) },
  });

export async function startServer(config: Config, options: ServerOptions = {}): Promise<RunningServer> {
  const { now = () => new Date().toISOString(), features = FEATURES, sweepEveryMinute = true } = options;
  const log = createLog(config);
  const database = await openDatabase(options.database ?? databasePlace(config), (err) =>
    log.warn({ err }, 'A database connection was lost'),
  );
  const tokens = await loadTokens(database.db, now);
  const live = createLive(database, tokens, log);
  const jobs = createJobs(database, log);
  const listeners = features.flatMap((feature) => feature.listeners ?? []);
  const services: Services = { config, log, now, database, tokens, live, jobs, listeners };

  async function sweep(): Promise<void> {
    for (const feature of features) {
      await feature.sweep?.(services).catch((err: unknown) => log.error({ err }, 'A sweep failed'));
    }
  }

  const app = await buildApp(services, features);
  live.attach(app.server);
  // Requests under way finish first; jobs and the database outlast them.
  app.addHook('preClose', live.close);
  async function stop(): Promise<void> {
    // A connection that finishes its request after closing began would otherwise idle until its keep-alive ends.
    const reaper = setInterval(() => app.server.closeIdleConnections(), 100);
    const deadline = setTimeout(() => app.server.closeAllConnections(), LONGEST_GOODBYE_MS);
    await app.close();
    clearInterval(reaper);
    clearTimeout(deadline);
    await jobs.stop();
    await database.close();
  }

  const workers = features.flatMap((feature) => feature.workers ?? []);
  await jobs.start(services, workers, sweepEveryMinute ? sweep : undefined);
  await app.listen({ port: config.PORT, host: config.HOST }).catch(async (error: NodeJS.ErrnoException) => {
    await stop();
    throw new StartupError(`Cannot listen on ${config.HOST}:${config.PORT} (${error.code}). Set PORT or HOST.`);
  });
  const host = ['0.0.0.0', '::', '::1'].includes(config.HOST) ? 'localhost' : config.HOST;
  return { url: `http://${host}:${(app.server.address() as AddressInfo).port}`, app, services, sweep, stop };
}
