import type { FastifyInstance } from 'fastify';
import type { Listeners } from './events';
import type { Route } from './http/route';
import type { JobWorker } from './jobs';
import type { Services } from './services';

/** Everything that one folder under `features/` adds to the server. */
export interface Feature {
  routes: Route[];
  listeners?: Listeners;
  /** Runs about once a minute, on one process. It must catch up after downtime and be safe to repeat. */
  sweep?: (services: Services) => Promise<void>;
  workers?: JobWorker[];
  /** For what a route list cannot say: a body parser, a plugin, an `onClose` hook. */
  setUp?: (app: FastifyInstance, services: Services) => void | Promise<void>;
}
