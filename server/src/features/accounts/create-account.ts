import { randomUUID } from 'node:crypto';
import { Refusal } from '@branchline/domain/core/refusal';
import { sql } from 'kysely';
import { acceptInvite } from '#server/features/people/joining';
import type { Config } from '#server/platform/config';
import type { Db } from '#server/platform/database/database';
import { takeTurns, type Work } from '#server/platform/work';

/** A server that is closed to sign-ups still lets its very first account in. The demo's do not count. */
export async function isOpenToAll(config: Config, db: Db): Promise<boolean> {
  if (config.OPEN_SIGN_UP) return true;
  const someone = await db
    .selectFrom('users')
    .leftJoin('organisations', 'organisations.id', 'users.orgId')
    .select('users.id')
    .where(sql<boolean>`organisations.demo is not true`)
    .limit(1)
    .executeTakeFirst();
  return someone === undefined;
}

interface Newcomer {
  name: string;
  email: string;
  passwordHash?: string;
  emailProven?: boolean;
}

/** Gives the new account's id. With a bad invite, no account is made. */
export async function createAccount(work: Work, newcomer: Newcomer, inviteToken?: string): Promise<string> {
  const { config } = work.services;
  if (!inviteToken && !config.OPEN_SIGN_UP) {
    await takeTurns(work, 'first-account');
    if (!(await isOpenToAll(config, work.db))) {
      throw new Refusal(403, 'invite_needed', 'You need an invite to create an account on this server');
    }
  }
  const user = await work.db
    .insertInto('users')
    .values({ ...newcomer, id: randomUUID(), createdAt: work.now })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  const taken = 'An account with this email already exists';
  if (!user) throw new Refusal(409, 'email_taken', taken, { email: taken });
  if (inviteToken) await acceptInvite(work, user.id, inviteToken);
  return user.id;
}
