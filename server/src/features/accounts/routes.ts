import { randomUUID } from 'node:crypto';
import { accountApi } from '@branchline/domain/accounts/api';
import type { Colleague } from '@branchline/domain/accounts/records';
import { seesAllBranches, seesBranch } from '@branchline/domain/accounts/roles';
import { againstRule, Refusal, signedOut } from '@branchline/domain/core/refusal';
import { hash, verify } from '@node-rs/argon2';
import { sql } from 'kysely';
import { looseRoute, route, type Route } from '#server/platform/http/route';
import { takeTurns, transact } from '#server/platform/work';
import { endSession, readAccount, refreshSession, startSession } from './sessions';

export const accountRoutes: Route[] = [
  looseRoute(accountApi.signUp, async ({ services, body: { name, email, password } }) => {
    const passwordHash = await hash(password);
    return transact(services, async (work) => {
      const user = await work.db
        .insertInto('users')
        .values({ id: randomUUID(), name, email, passwordHash, createdAt: work.now })
        .onConflict((conflict) => conflict.column('email').doNothing())
        .returning('id')
        .executeTakeFirst();
      const taken = 'An account with this email already exists';
      if (!user) throw new Refusal(409, 'email_taken', taken, { email: taken });
      return startSession(work, user.id);
    });
  }),

  looseRoute(accountApi.signIn, async ({ services, body: { email, password } }) => {
    const user = await services.database.db
      .selectFrom('users')
      .select(['id', 'passwordHash'])
      .where('email', '=', email)
      .executeTakeFirst();
    if (!user?.passwordHash || !(await verify(user.passwordHash, password))) throw signedOut('Wrong email or password');
    return transact(services, (work) => startSession(work, user.id));
  }),

  looseRoute(accountApi.refresh, ({ services, body }) =>
    transact(services, (work) => refreshSession(work, body.refreshToken)),
  ),

  looseRoute(accountApi.signOut, ({ services, caller }) =>
    transact(services, (work) => endSession(work, caller.sessionId)),
  ),

  looseRoute(accountApi.whoAmI, ({ services, caller }) => readAccount(services.database.db, caller.id)),

  looseRoute(accountApi.createOrganisation, ({ services, caller, body }) =>
    transact(services, async (work) => {
      await takeTurns(work, caller.id);
      const { organisation: existing } = await readAccount(work.db, caller.id);
      if (existing && existing.id === body.id) return existing;
      if (existing) throw againstRule('has_organisation', 'You already belong to an organisation');
      const organisation = await work.db
        .insertInto('organisations')
        .values({ id: body.id ?? randomUUID(), name: body.name, createdAt: work.now })
        .returningAll()
        .executeTakeFirstOrThrow();
      await work.db
        .updateTable('users')
        .set({ orgId: organisation.id, role: 'hq_admin' })
        .where('id', '=', caller.id)
        .execute();
      work.deliver({ kind: 'reconnect', userOrSessionId: caller.id });
      return organisation;
    }),
  ),

  route(accountApi.colleagues, async ({ db, actor }) => {
    const people = await db
      .selectFrom('users')
      .select(['id', 'name', 'role', 'branchIds', 'active'])
      .where('orgId', '=', actor.orgId)
      .$if(!seesAllBranches(actor), (select) =>
        select.where(sql<boolean>`(role = 'hq_admin' or id = ${actor.id} or branch_ids && ${actor.branchIds})`),
      )
      .$castTo<Colleague>()
      .execute();
    return {
      items: people.map((person) => ({ ...person, branchIds: person.branchIds.filter((id) => seesBranch(actor, id)) })),
    };
  }),
];
