import { randomUUID } from 'node:crypto';
import type { Session } from '@branchline/domain/accounts/records';
import { signedOut } from '@branchline/domain/core/refusal';
import { addTime, DAY } from '@branchline/domain/core/time';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '#server/platform/database/database';
import type { Work } from '#server/platform/work';

/** A session that goes unused for this long ends. */
export const SESSION_LIFE = 90 * DAY;

export const USER_COLUMNS = ['id', 'orgId', 'name', 'email', 'role', 'branchIds', 'pushTokens', 'active'] as const;

export async function readAccount(db: Db, userId: string): Promise<Pick<Session, 'user' | 'organisation'>> {
  const user = await db.selectFrom('users').select(USER_COLUMNS).where('id', '=', userId).executeTakeFirstOrThrow();
  const organisation = await db.selectFrom('organisations').selectAll().where('id', '=', user.orgId).executeTakeFirst();
  return { user, organisation: organisation ?? null };
}

async function describeSession(
  { db, services }: Work,
  id: string,
  userId: string,
  generation: number,
): Promise<Session> {
  const account = await readAccount(db, userId);
  if (!account.user.active) throw signedOut('This account has been deactivated');
  return {
    accessToken: await services.tokens.signAccess(id),
    refreshToken: services.tokens.seal('refresh', `${id}.${generation}`),
    ...account,
  };
}

export async function startSession(work: Work, userId: string): Promise<Session> {
  const id = randomUUID();
  await work.db.insertInto('sessions').values({ id, userId, refreshedAt: work.now }).execute();
  return describeSession(work, id, userId, 0);
}

/** A token works until its successor has been used, so a phone that lost the reply can ask again. */
export async function refreshSession(work: Work, refreshToken: string): Promise<Session> {
  const [id, used] = work.services.tokens.unseal('refresh', refreshToken)?.split('.') ?? [];
  if (!id) throw signedOut();
  const generation = Number(used) + 1;
  const session = await work.db
    .updateTable('sessions')
    .set({ generation, refreshedAt: work.now })
    .where('id', '=', id)
    .where('generation', '<=', generation)
    .where('refreshedAt', '>', addTime(work.now, -SESSION_LIFE))
    .returning('userId')
    .executeTakeFirst();
  if (!session) throw signedOut();
  return describeSession(work, id, session.userId, generation);
}

/** As much of a transaction as a command has, with no server around it. */
export type SessionWork = Pick<Work, 'db' | 'deliver'>;

/** Ends the sessions that match, with their sockets and their devices' push tokens. */
export async function endSessions(work: SessionWork, which: RawBuilder<boolean>): Promise<void> {
  const ended = await work.db.deleteFrom('sessions').where(which).returning(['id', 'userId', 'pushToken']).execute();
  for (const { id } of ended) work.deliver({ kind: 'reconnect', userOrSessionId: id });
  await recountPushTokens(
    work,
    ended.flatMap(({ userId, pushToken }) => (pushToken ? userId : [])),
  );
}

export const endSessionsOf = (
  work: SessionWork,
  userId: string,
  exceptSessionId: string | null = null,
): Promise<void> => endSessions(work, sql`user_id = ${userId} and id is distinct from ${exceptSessionId}`);

/** A user's push tokens are those of the devices on which they are signed in. */
export async function recountPushTokens({ db }: SessionWork, userIds: string[]): Promise<void> {
  if (userIds.length === 0) return;
  await sql`
    update users
    set push_tokens = array(select distinct push_token from sessions where user_id = users.id and push_token is not null)
    where id = any(${userIds})`.execute(db);
}
