import { randomUUID } from 'node:crypto';
import type { Session } from '@branchline/domain/accounts/records';
import { signedOut } from '@branchline/domain/core/refusal';
import type { Db } from '#server/platform/database/database';
import type { Work } from '#server/platform/work';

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
    .returning('userId')
    .executeTakeFirst();
  if (!session) throw signedOut();
  return describeSession(work, id, session.userId, generation);
}

export async function endSession(work: Work, sessionId: string): Promise<void> {
  await work.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  work.deliver({ kind: 'reconnect', userOrSessionId: sessionId });
}
