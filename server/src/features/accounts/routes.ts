import { randomUUID } from 'node:crypto';
import { accountApi } from '@branchline/domain/accounts/api';
import { signedOut } from '@branchline/domain/core/refusal';
import { hash } from '@node-rs/argon2';
import { sql } from 'kysely';
import { alreadyInOrganisation } from '#server/features/people/joining';
import { looseRoute, type Route } from '#server/platform/http/route';
import { takeTurns, transact } from '#server/platform/work';
import { withPassword } from './attempts';
import { createAccount, isOpenToAll } from './create-account';
import { endSessions, readAccount, refreshSession, startSession } from './sessions';

export const accountRoutes: Route[] = [
  looseRoute(accountApi.options, async ({ services: { config, database } }) => ({
    demo: config.DEMO,
    signUp: await isOpenToAll(config, database.db),
    mail: config.SMTP_URL !== undefined,
    signOn: config.OIDC_ISSUER ? config.OIDC_NAME : null,
  })),

  looseRoute(accountApi.signUp, async ({ services, body: { password, inviteToken, ...person } }) => {
    const passwordHash = await hash(password);
    return transact(services, async (work) =>
      startSession(work, await createAccount(work, { ...person, passwordHash }, inviteToken)),
    );
  }),

  looseRoute(accountApi.signIn, async ({ services, request, body }) => {
    const session = await withPassword(services, { ...body, source: request.ip }, startSession);
    if (!session) throw signedOut('Wrong email or password');
    return session.result;
  }),

  looseRoute(accountApi.refresh, ({ services, body }) =>
    transact(services, (work) => refreshSession(work, body.refreshToken)),
  ),

  looseRoute(accountApi.signOut, ({ services, caller }) =>
    transact(services, (work) => endSessions(work, sql`id = ${caller.sessionId}`)),
  ),

  looseRoute(accountApi.whoAmI, ({ services, caller }) => readAccount(services.database.db, caller.id)),

  looseRoute(accountApi.signInMethods, ({ services, caller }) =>
    services.database.db
      .selectFrom('users')
      .select([
        sql<boolean>`password_hash is not null`.as('password'),
        sql<boolean>`exists (select from sign_on_links where user_id = users.id)`.as('signOn'),
      ])
      .where('id', '=', caller.id)
      .executeTakeFirstOrThrow(),
  ),

  looseRoute(accountApi.createOrganisation, ({ services, caller, body }) =>
    transact(services, async (work) => {
      await takeTurns(work, caller.id);
      const { organisation: existing } = await readAccount(work.db, caller.id);
      if (existing && existing.id === body.id) return existing;
      if (existing) throw alreadyInOrganisation();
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
];
