import { randomUUID } from 'node:crypto';
import { accountApi, signOnApi } from '@branchline/domain/accounts/api';
import { addTime, DAY, HOUR, MINUTE } from '@branchline/domain/core/time';
import { userApi } from '@branchline/domain/people/api';
import { expect, test } from 'vitest';
import { apiClient } from '#testing/api-client';
import { newFranchise, TEST_PASSWORD } from '#testing/franchise';
import { serverForThisFile } from '#testing/vitest-server';

const server = await serverForThisFile();
const { call } = server.anonymous;
const signIn = (email: string, password = TEST_PASSWORD) => call(accountApi.signIn, { body: { email, password } });
const refresh = ({ refreshToken }: { refreshToken: string }) => call(accountApi.refresh, { body: { refreshToken } });
const later = (gap: number): void => server.setTime(addTime(server.services.now(), gap));

test('an address is one account whatever its case, and its token acts as HQ once it has an organisation', async () => {
  const body = { name: 'Ada', email: ` Ada.${randomUUID()}@Example.com `, password: TEST_PASSWORD };
  const { accessToken, user } = await call(accountApi.signUp, { body });
  await expect(call(accountApi.signUp, { body: { ...body, email: user.email } })).rejects.toMatchObject({
    status: 409,
  });
  const ada = apiClient(server.url, () => accessToken);
  await expect(ada.call(userApi.list)).rejects.toMatchObject({ status: 403 });
  await ada.call(accountApi.createOrganisation, { body: { name: 'Cafés' } });
  expect((await ada.call(userApi.list)).items).toMatchObject([{ id: user.id, role: 'hq_admin' }]);
});

test('ten failed sign-ins, even in parallel, lock that account for 15 minutes and no other', async () => {
  const { hq, addPerson } = await newFranchise(server);
  const statuses = await Promise.all(
    Array.from({ length: 12 }, () => signIn(hq.email, 'wrong').catch(({ status }) => status)),
  );
  expect(statuses.sort()).toEqual([...Array(10).fill(401), 429, 429]);
  await expect(signIn(hq.email)).rejects.toMatchObject({ status: 429 });
  await signIn((await addPerson('staff')).email);
  later(16 * MINUTE);
  await signIn(hq.email);
});

test('a refresh token works until its successor is used, and not after sign-out or 90 idle days', async () => {
  const { hq, addPerson } = await newFranchise(server);
  await refresh(hq.session);
  const newest = await refresh(await refresh(hq.session));
  await expect(refresh(hq.session)).rejects.toMatchObject({ status: 401 });
  await hq.call(accountApi.signOut);
  await expect(refresh(newest)).rejects.toMatchObject({ status: 401 });

  const idle = await addPerson('staff');
  later(91 * DAY);
  await expect(refresh(idle.session)).rejects.toMatchObject({ status: 401 });
  await server.sweep();
  expect(await server.services.database.db.selectFrom('sessions').select('id').execute()).toEqual([]);
});

test('changing a password needs the current one and ends the other sessions', async () => {
  const { hq } = await newFranchise(server);
  const other = await signIn(hq.email);
  const change = (currentPassword?: string) =>
    hq.call(accountApi.changePassword, { body: { currentPassword, password: 'another password' } });
  for (const wrong of [undefined, 'wrong']) await expect(change(wrong)).rejects.toMatchObject({ status: 400 });
  await change(TEST_PASSWORD);
  await expect(refresh(other)).rejects.toMatchObject({ status: 401 });
  await refresh(hq.session);
  await signIn(hq.email, 'another password');
});

test('only HQ gets a reset link, which works once and expires', async () => {
  const { hq, addPerson, addBranch } = await newFranchise(server);
  const branches = [await addBranch()];
  const [manager, staff] = [await addPerson('manager', branches), await addPerson('staff', branches)];
  const params = { id: staff.id };
  const reset = ({ token = '' }) => call(accountApi.resetPassword, { body: { token, password: 'another password' } });
  await expect(manager.call(userApi.resetLink, { params })).rejects.toMatchObject({ status: 403 });
  const link = await hq.call(userApi.resetLink, { params });
  expect(link.url).toBe(`${server.url}/app/reset-password?token=${link.token}`);
  await reset(link);
  await expect(reset(link)).rejects.toMatchObject({ code: 'link_ended' });
  await expect(staff.call(accountApi.whoAmI)).rejects.toMatchObject({ status: 401 });
  const stale = await hq.call(userApi.resetLink, { params });
  later(3 * HOUR);
  await expect(reset(stale)).rejects.toMatchObject({ code: 'link_ended' });
});

test('single sign-on is neither offered nor served until it is set up', async () => {
  expect(await call(accountApi.options)).toEqual({ demo: true, signUp: true, mail: false, signOn: null });
  await expect(call(signOnApi.start, { body: { device: 'browser' } })).rejects.toMatchObject({ status: 404 });
});
