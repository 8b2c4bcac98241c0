import { againstRule, notAllowed, Refusal } from '@branchline/domain/core/refusal';
import type { FastifyRequest } from 'fastify';
import type { Feature } from '#server/platform/feature';

/**
 * `timeout` never answers, `dropped` cuts the connection before the request runs,
 * and `lost-reply` cuts it after the request has been saved.
 */
export type Fault = 403 | 409 | 500 | 'timeout' | 'dropped' | 'lost-reply';

export interface FaultSwitch {
  /** Pass it to a test server in `extraFeatures`. */
  feature: Feature;
  /** Makes a route such as `POST /issues` fail, after letting `skip` requests through. */
  set: (route: { method: string; path: string }, fault: Fault, options?: { times?: number; skip?: number }) => void;
  /** Ends every fault, and cuts the requests that are still hanging. */
  clear: () => void;
  /** Every request that changes something, in order of arrival, since the last `clear`. */
  writes: { route: string; key: string | undefined }[];
}

export const CONFLICT_MESSAGE = 'Someone else has already changed this';
const REFUSALS = {
  403: notAllowed,
  409: () => againstRule('conflict', CONFLICT_MESSAGE),
  500: () => new Refusal(500, 'server_error', 'Something went wrong on the server'),
};

/** Turns the real server into the stand-in that can be told to fail. It is never part of a build. */
export function faultSwitch(): FaultSwitch {
  const rules = new Map<string, { fault: Fault; times: number; skip: number }>();
  const struck = new WeakMap<FastifyRequest, Fault>();
  const hanging: FastifyRequest[] = [];
  const writes: FaultSwitch['writes'] = [];
  const cut = (request: FastifyRequest): void => void request.raw.socket.destroy();

  function faultFor(request: FastifyRequest): Fault | undefined {
    const route = `${request.method} ${request.routeOptions.url}`;
    if (request.method !== 'GET') writes.push({ route, key: request.headers['idempotency-key'] as string | undefined });
    const rule = rules.get(route);
    return rule && rule.skip-- <= 0 && rule.times-- > 0 ? rule.fault : undefined;
  }
  function clear(): void {
    rules.clear();
    writes.length = 0;
    hanging.splice(0).forEach(cut);
  }

  const setUp: Feature['setUp'] = (app) => {
    app.addHook('onRequest', (request, _reply, proceed) => {
      const fault = faultFor(request);
      if (fault === 'timeout') return void hanging.push(request);
      if (fault === 'dropped') return cut(request);
      if (fault) struck.set(request, fault);
      proceed(typeof fault === 'number' ? REFUSALS[fault]() : undefined);
    });
    app.addHook('onSend', async (request) => (struck.get(request) === 'lost-reply' ? cut(request) : undefined));
    app.addHook('preClose', async () => clear());
  };
  return {
    feature: { routes: [], setUp },
    set: ({ method, path }, fault, { times = Infinity, skip = 0 } = {}) =>
      void rules.set(`${method} ${path}`, { fault, times, skip }),
    clear,
    writes,
  };
}
