import { PHONE_SIGN_ON_URL, signOnApi } from '@branchline/domain/accounts/api';
import { againstRule, notFound } from '@branchline/domain/core/refusal';
import { looseRoute, type Route } from '#server/platform/http/route';
import { takeTurns, transact, type Work } from '#server/platform/work';
import { createAccount } from './create-account';
import { refuseInDemo } from './demo-guard';
import { beginSignOn, identify, type Identity } from './provider';
import { startSession } from './sessions';

async function linkedUserId(work: Work, { issuer, subject }: Identity): Promise<string | undefined> {
  await takeTurns(work, `${issuer} ${subject}`);
  const link = await work.db
    .selectFrom('signOnLinks')
    .select('userId')
    .where('issuer', '=', issuer)
    .where('subject', '=', subject)
    .executeTakeFirst();
  return link?.userId;
}

async function link({ db }: Work, { issuer, subject, provenEmail }: Identity, userId: string): Promise<void> {
  await db.insertInto('signOnLinks').values({ issuer, subject, userId }).execute();
  if (!provenEmail) return;
  await db
    .updateTable('users')
    .set({ emailProven: true })
    .where('id', '=', userId)
    .where('email', '=', provenEmail)
    .execute();
}

/** An identity links itself only where both sides have proven the address. */
async function accountFor(work: Work, identity: Identity, inviteToken?: string): Promise<string> {
  const known = await linkedUserId(work, identity);
  if (known) return known;
  const { name, provenEmail: email } = identity;
  const linkByHand = 'Sign in with your password, then link single sign-on in your profile.';
  if (!email) throw againstRule('email_unproven', `The provider has not verified your email address. ${linkByHand}`);
  const existing = await work.db
    .selectFrom('users')
    .select(['id', 'emailProven'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (existing && !existing.emailProven)
    throw againstRule('link_needed', `${email} already has an account. ${linkByHand}`);
  const userId = existing?.id ?? (await createAccount(work, { name, email }, inviteToken));
  await link(work, identity, userId);
  return userId;
}

export const signOnRoutes: Route[] = [
  looseRoute(signOnApi.start, ({ services, body }) => beginSignOn(services, body.device)),

  looseRoute(signOnApi.callback, async ({ services, request, reply }) => {
    if (!services.config.OIDC_ISSUER) throw notFound('Single sign-on');
    const answer = new URL(request.url, services.config.PUBLIC_URL).searchParams;
    const screen = answer.get('state')?.startsWith('phone-') ? PHONE_SIGN_ON_URL : '/app/sign-on';
    // Encoded whole, so that no router on the way reads or rewrites its parts.
    void reply
      .status(302)
      .header('location', `${screen}?answer=${Buffer.from(answer.toString()).toString('base64url')}`);
  }),

  looseRoute(signOnApi.finish, async ({ services, body }) => {
    const identity = await identify(services, body);
    return transact(services, async (work) => startSession(work, await accountFor(work, identity, body.inviteToken)));
  }),

  looseRoute(signOnApi.link, async ({ services, caller, body }) => {
    await refuseInDemo(services.database.db, caller.orgId);
    const identity = await identify(services, body);
    await transact(services, async (work) => {
      const known = await linkedUserId(work, identity);
      if (known && known !== caller.id)
        throw againstRule('linked_elsewhere', 'That sign-on belongs to another account');
      if (!known) await link(work, identity, caller.id);
    });
  }),
];
