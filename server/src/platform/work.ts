import type { Topic } from '@branchline/domain/core/endpoint';
import type { Instant } from '@branchline/domain/core/time';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from './database/database';
import type { Announcements } from './events';
import type { Delivery } from './live';
import type { Services } from './services';

/** One transaction. Never wait on the network or a file inside it: the embedded database has one connection. */
export interface Work {
  services: Services;
  db: Db;
  now: Instant;
  /** Sends a live event once the transaction has committed. */
  deliver: (delivery: Delivery) => void;
  /** Runs once the transaction has committed. */
  afterCommit: (effect: () => void) => void;
}

/** A transaction bound to one organisation: it sees only that organisation's rows, and inserts into it. */
export interface OrgWork extends Work {
  orgId: string;
  /** Tells open apps to refresh: those of these branches and HQ, or with `null` the whole organisation. */
  changed: (topics: Topic[], branchIds: readonly string[] | null) => void;
  announce: <Name extends keyof Announcements>(name: Name, details: Announcements[Name]) => Promise<void>;
}

const DEADLOCK = '40P01';
const ATTEMPTS = 3;

/** A transaction that sees every organisation: for sign-in, and for sweeps that look for what is due. */
export async function transact<Result>(services: Services, run: (work: Work) => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    const deliveries: Delivery[] = [];
    const effects: (() => void)[] = [];
    try {
      const result = await services.database.db.transaction().execute((db) =>
        run({
          services,
          db,
          now: services.now(),
          deliver: (delivery) => deliveries.push(delivery),
          afterCommit: (effect) => effects.push(effect),
        }),
      );
      services.live.publish(deliveries);
      for (const effect of effects) effect();
      return result;
    } catch (error) {
      if (attempt === ATTEMPTS || (error as { code?: string }).code !== DEADLOCK) throw error;
    }
  }
}

/** Selecting this binds the transaction to an organisation until it ends. */
export const orgBinding = (services: Services, orgId: RawBuilder<unknown>): RawBuilder<string> =>
  sql`set_config('branchline.org_id', ${orgId}::text, true)
      || set_config('role', ${services.database.restrictedRole}, true)`;

/** For a transaction that is already bound to the organisation. */
export function asOrgWork(work: Work, orgId: string): OrgWork {
  const orgWork: OrgWork = {
    ...work,
    orgId,
    changed: (topics, branchIds) => work.deliver({ kind: 'change', orgId, topics, branchIds }),
    async announce(name, details) {
      for (const listeners of work.services.listeners) await listeners[name]?.(orgWork, details);
    },
  };
  return orgWork;
}

export async function bindToOrg(work: Work, orgId: string): Promise<OrgWork> {
  await sql`select ${orgBinding(work.services, sql`${orgId}`)}`.execute(work.db);
  return asOrgWork(work, orgId);
}

export const transactInOrg = <Result>(
  services: Services,
  orgId: string,
  run: (work: OrgWork) => Promise<Result>,
): Promise<Result> => transact(services, async (work) => run(await bindToOrg(work, orgId)));

/** Makes transactions that name the same key take turns, on every process. */
export async function takeTurns({ db }: Work, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(db);
}

/** Runs a transaction for each organisation. One that fails is logged and does not stop the others. */
export async function forEachOrg(
  services: Services,
  orgIds: Iterable<string>,
  run: (work: OrgWork) => Promise<void>,
): Promise<void> {
  for (const orgId of new Set(orgIds)) {
    await transactInOrg(services, orgId, run).catch((err: unknown) =>
      services.log.error({ err, orgId }, 'Background work failed'),
    );
  }
}
