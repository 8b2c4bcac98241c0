import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { accountApi } from '@branchline/domain/accounts/api';
import { inviteApi, userApi } from '@branchline/domain/people/api';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { newFranchise, TEST_PASSWORD } from '#testing/franchise';
import { freePort, waitUntil } from '#testing/programs';
import { serverForThisFile } from '#testing/vitest-server';

const inbox: string[] = [];
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onData(stream, _session, done) {
    void text(stream).then((raw) => {
      inbox.push(raw.replaceAll('=\r\n', '').replaceAll('=3D', '='));
      done();
    });
  },
});
const port = await freePort();
await once(smtp.listen(port, '127.0.0.1'), 'listening');
afterAll(() => smtp.close());

const server = await serverForThisFile({
  settings: {
    SMTP_URL: `smtp://127.0.0.1:${port}`,
    MAIL_FROM: 'Branchline <ops@example.com>',
    PUBLIC_URL: 'https://ops.example.com',
    OPEN_SIGN_UP: 'false',
  },
});
const { call } = server.anonymous;
const signUp = (email: string, inviteToken?: string) =>
  call(accountApi.signUp, { body: { name: 'Ada', email, password: TEST_PASSWORD, inviteToken } });
const mailTo = (email: string): string[] => inbox.filter((mail) => mail.includes(`To: ${email}`));
const tokenSentTo = (email: string, screen: string): Promise<string> =>
  waitUntil(async () => mailTo(email).join().match(`https://ops.example.com/app/${screen}\\?token=(\\S+)`)![1]!);
const isProven = async (email: string): Promise<boolean> =>
  (
    await server.services.database.db
      .selectFrom('users')
      .selectAll()
      .where('email', '=', email)
      .executeTakeFirstOrThrow()
  ).emailProven;

test('a closed server lets in its very first account, and then only invited people', async () => {
  const outcomes = await Promise.allSettled([signUp('one@example.com'), signUp('two@example.com')]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(await call(accountApi.options)).toMatchObject({ signUp: false, mail: true });

  const { hq } = await newFranchise(server);
  const email = 'invited@example.com';
  const invite = await hq.call(inviteApi.create, { body: { email, role: 'auditor' } });
  expect([invite.token, invite.url]).toEqual([undefined, undefined]);
  await expect(signUp(email)).rejects.toMatchObject({ status: 403 });
  expect((await signUp(email, await tokenSentTo(email, 'join'))).user.role).toBe('auditor');
  expect(await isProven(email)).toBe(true);
});

test('a forgotten password is reset by mail, which proves the address; the demo sends nothing', async () => {
  const demo = await newFranchise(server);
  await demo.inDatabase(({ db }) => db.updateTable('organisations').set({ demo: true }).execute());
  const invite = await demo.hq.call(inviteApi.create, { body: { email: 'real@example.com', role: 'staff' } });
  expect((await demo.hq.call(inviteApi.resend, { params: { id: invite.id } })).token).toBeUndefined();
  await expect(demo.hq.call(userApi.resetLink, { params: { id: demo.hq.id } })).rejects.toMatchObject({ code: 'demo' });

  const { hq } = await newFranchise(server);
  const unmailed = ['real@example.com', 'nobody@example.com', demo.hq.email];
  for (const email of [...unmailed, hq.email]) await call(accountApi.forgotPassword, { body: { email } });
  const token = await tokenSentTo(hq.email, 'reset-password');
  await call(accountApi.resetPassword, { body: { token, password: 'another password' } });
  expect(await isProven(hq.email)).toBe(true);
  expect(unmailed.flatMap(mailTo)).toEqual([]);
});
