import { createHash } from 'node:crypto';
import { accountApi } from '@branchline/domain/accounts/api';
import { againstRule, invalidField } from '@branchline/domain/core/refusal';
import { HOUR } from '@branchline/domain/core/time';
import type { HandedLink } from '@branchline/domain/people/records';
import { RESET_LINK_HOURS } from '@branchline/domain/people/rules';
import { hash } from '@node-rs/argon2';
import { looseRoute, type Route } from '#server/platform/http/route';
import { postLetters } from '#server/platform/mail';
import { transact, type Work } from '#server/platform/work';
import { noteAttempt, recentAttempts, withPassword } from './attempts';
import { isDemoOrg, refuseInDemo } from './demo-guard';
import { linkTo, type LinkContext } from './links';
import { endSessionsOf, startSession, type SessionWork } from './sessions';

const RESET_MAILS_PER_WINDOW = 3;

interface Holder {
  id: string;
  email: string;
  passwordHash: string | null;
}

/** A reset token names the password that it replaces, which makes it single-use. */
const fingerprintOf = ({ passwordHash }: Holder): string =>
  createHash('sha256')
    .update(passwordHash ?? '')
    .digest('base64url')
    .slice(0, 16);

/** Emails a reset link or, without SMTP, gives it to the caller. */
export async function issueResetLink(work: Work & LinkContext, user: Holder): Promise<HandedLink> {
  const emailed = work.services.config.SMTP_URL !== undefined;
  const expires = Date.parse(work.now) + RESET_LINK_HOURS * HOUR;
  const token = work.services.tokens.seal('reset', [user.id, fingerprintOf(user), expires, emailed].join('.'));
  const url = linkTo(work, 'reset-password', token);
  if (!emailed) return { token, url };
  const text = `Choose a new Branchline password here:\n\n${url}\n\nThe link works once, for ${RESET_LINK_HOURS} hours. If you did not expect it, ignore this message.`;
  await postLetters(work, [{ to: user.email, subject: 'Reset your Branchline password', text }]);
  return {};
}

/** Also lifts the limit on failed sign-ins, and ends every session but the one named. */
export async function overwritePassword(
  work: SessionWork,
  userId: string,
  passwordHash: string,
  keptSessionId?: string,
): Promise<void> {
  const { email } = await work.db
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', userId)
    .returning('email')
    .executeTakeFirstOrThrow();
  await work.db.deleteFrom('accountAttempts').where('email', '=', email).execute();
  await endSessionsOf(work, userId, keptSessionId);
}

async function redeemResetToken(work: Work, token: string): Promise<string> {
  const [id, fingerprint, expires, emailed] = work.services.tokens.unseal('reset', token)?.split('.') ?? [];
  const user =
    id && (await work.db.selectFrom('users').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst());
  if (!user || fingerprint !== fingerprintOf(user) || Number(expires) < Date.parse(work.now)) {
    throw againstRule('link_ended', 'This reset link has expired or was already used. Ask for a new one.');
  }
  if (emailed === 'true' && !user.emailProven) {
    // Whoever registered this address before its owner proved it keeps no way in.
    await work.db.deleteFrom('signOnLinks').where('userId', '=', user.id).execute();
    await work.db.updateTable('users').set({ emailProven: true }).where('id', '=', user.id).execute();
  }
  return user.id;
}

export const passwordRoutes: Route[] = [
  looseRoute(accountApi.changePassword, async ({ services, request, caller, body }) => {
    const { db } = services.database;
    await refuseInDemo(db, caller.orgId);
    const user = await db.selectFrom('users').selectAll().where('id', '=', caller.id).executeTakeFirstOrThrow();
    const passwordHash = await hash(body.password);
    const replace = (work: Work): Promise<void> => overwritePassword(work, caller.id, passwordHash, caller.sessionId);
    // An account made by single sign-on has no password to ask for.
    if (!user.passwordHash) return transact(services, replace);
    if (!body.currentPassword) throw invalidField('currentPassword', 'Enter your current password');
    const attempt = { email: user.email, password: body.currentPassword, source: request.ip };
    if (!(await withPassword(services, attempt, replace))) {
      throw invalidField('currentPassword', 'That is not your current password');
    }
  }),

  // The answer is the same for every address, so that it tells nobody who has an account.
  looseRoute(accountApi.forgotPassword, ({ services, body: { email } }) =>
    transact(services, async (work) => {
      const attempt = { email, source: 'reset-mail' };
      if (!services.config.SMTP_URL || (await recentAttempts(work, attempt)) >= RESET_MAILS_PER_WINDOW) return;
      await noteAttempt(work, attempt);
      const user = await work.db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
      if (user?.active && !(await isDemoOrg(work.db, user.orgId))) await issueResetLink(work, user);
    }),
  ),

  looseRoute(accountApi.resetPassword, async ({ services, body }) => {
    const passwordHash = await hash(body.password);
    return transact(services, async (work) => {
      const userId = await redeemResetToken(work, body.token);
      await overwritePassword(work, userId, passwordHash);
      return startSession(work, userId);
    });
  }),
];
