import { hasRole, type Actor, type Role } from '@branchline/domain/accounts/roles';
import type { BodyOf, Endpoint, ParamsOf, QueryOf, ResultOf } from '@branchline/domain/core/endpoint';
import { notAllowed } from '@branchline/domain/core/refusal';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { asActor, findCaller, type Caller } from '../caller';
import type { Services } from '../services';
import { asOrgWork, orgBinding, transact, type OrgWork } from '../work';
import { readInput } from './input';
import { onceOnly } from './receipts';

export interface Route {
  endpoint: Endpoint;
  /** Overrides the JSON body limit. */
  bodyLimit?: number;
  handle: (services: Services, request: FastifyRequest, reply: FastifyReply) => Promise<unknown>;
}

/** A transaction on behalf of a member. */
export interface MemberWork extends OrgWork {
  actor: Actor;
}

interface Incoming<E extends Endpoint> {
  params: ParamsOf<E>;
  query: QueryOf<E>;
  body: BodyOf<E>;
  request: FastifyRequest;
  reply: FastifyReply;
}

type ForMembers = Endpoint & { allow: readonly Role[] };
type Answer<E extends Endpoint> = Promise<ResultOf<E> | (void extends E['result'] ? void : never)>;

function admit(caller: Caller, roles: readonly Role[]): Actor {
  const actor = asActor(caller);
  if (!hasRole(actor, roles)) throw notAllowed();
  return actor;
}

/** The usual route: the role is checked, the input validated, and the handler runs in one transaction. */
export const route = <E extends ForMembers>(
  endpoint: E,
  handler: (call: MemberWork & Incoming<E>) => Answer<E>,
): Route => ({
  endpoint,
  handle: (services, request, reply) =>
    transact(services, async (work) => {
      const caller = await findCaller(work.db, request.sessionId, orgBinding(services, sql`users.org_id`));
      const actor = admit(caller, endpoint.allow);
      const call = { ...asOrgWork(work, actor.orgId), actor, ...readInput(endpoint, request), request, reply };
      return onceOnly(call, request, () => handler(call));
    }),
});

type Who<E extends Endpoint> = E['allow'] extends 'anyone'
  ? unknown
  : E['allow'] extends 'account'
    ? { caller: Caller }
    : { caller: Caller; actor: Actor };

/** A route that opens its own transactions: one with no member behind it, or one that waits on files or mail. */
export const looseRoute = <E extends Endpoint>(
  endpoint: E,
  handler: (call: { services: Services } & Incoming<E> & Who<E>) => Answer<E>,
): Route => ({
  endpoint,
  async handle(services, request, reply) {
    const { allow } = endpoint;
    const caller = allow === 'anyone' ? undefined : await findCaller(services.database.db, request.sessionId);
    const actor = caller && typeof allow !== 'string' ? admit(caller, allow) : undefined;
    return handler({
      services,
      ...readInput(endpoint, request),
      request,
      reply,
      ...({ caller, actor } as Who<E> & object),
    });
  },
});
