import type { Instant } from '@branchline/domain/core/time';
import type { Logger } from 'pino';
import type { Config } from './config';
import type { Database } from './database/database';
import type { Listeners } from './events';
import type { Jobs } from './jobs';
import type { Live } from './live';
import type { Tokens } from './tokens';

/** What lives as long as the process. */
export interface Services {
  config: Config;
  log: Logger;
  /** The only source of the time: neither `Date.now()` nor SQL's `now()`, so that tests can move it. */
  now: () => Instant;
  database: Database;
  tokens: Tokens;
  live: Live;
  jobs: Jobs;
  listeners: Listeners[];
}

/** Makes something once per server, on first use: a mail transport, a file store, a model. */
export function oncePerServer<Thing>(make: (services: Services) => Thing): (services: Services) => Thing {
  const made = new WeakMap<Services, Thing>();
  return (services) => {
    if (!made.has(services)) made.set(services, make(services));
    return made.get(services) as Thing;
  };
}
