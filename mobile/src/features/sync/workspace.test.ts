// The app's session, HTTP client, socket, cache and queue together, against a real server.
import { accountApi } from '@branchline/domain/accounts/api';
import { branchApi } from '@branchline/domain/branches/api';
import { addTime, HOUR } from '@branchline/domain/core/time';
import { issueApi } from '@branchline/domain/issues/api';
import { taskApi } from '@branchline/domain/tasks/api';
import { onlineManager } from '@tanstack/react-query';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { faultSwitch } from '../../../../server/testing/faults';
import { newFranchise, signedInAs, type Person } from '../../../../server/testing/franchise';
import { serverForThisFile } from '../../../../server/testing/vitest-server';
import { callApi, signedRequest } from '@/src/lib/api/http';
import { onLive } from '@/src/lib/api/live-socket';
import { cachedAnswers } from '@/src/lib/api/use-read';
import { useQueue } from '@/src/lib/queue/use-queue';
import { queueWrite } from '@/src/lib/queue/writes';
import { forgetSession, keepServerAddress, keepSession, restoreSession, useSession } from '@/src/lib/session';
import { cacheStore } from '@/src/lib/storage/cache-store';
import { openWorkspace } from './workspace';

const inMemory = vi.hoisted(() => async (name: string) => ({
  [name]: (await import('../../../testing/memory-store')).memoryStore(),
}));
vi.mock('@/src/lib/storage/device-store', () => inMemory('deviceStore'));
vi.mock('@/src/lib/storage/secret-store', () => inMemory('secretStore'));
vi.mock('@/src/lib/storage/cache-store', () => inMemory('cacheStore'));
vi.mock('@/src/lib/storage/photo-files', () => ({ photoFiles: {} }));
vi.mock('@/src/lib/api/default-address', () => ({ defaultAddress: () => '' }));
vi.mock('@/src/lib/new-id', () => import('@/src/lib/new-id.web'));
vi.mock('@/src/lib/feedback', () => ({ flashMessage: vi.fn(), flashError: vi.fn() }));
vi.mock('@/src/features/media/capture', () => ({ recoverPendingPhoto: async () => undefined }));
vi.mock('expo-router', () => ({}));

const faults = faultSwitch();
const server = await serverForThisFile({ extraFeatures: [faults.feature] });
await keepServerAddress(server.url);
afterEach(async () => {
  faults.clear();
  onlineManager.setOnline(true);
  await forgetSession();
});

const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 30_000 });
const expireTokens = (): void => server.setTime(addTime(server.services.now(), HOUR));
const refreshes = (): number => faults.writes.filter(({ route }) => route === 'POST /auth/refresh').length;

async function signIn({ id }: Person): Promise<() => Promise<void>> {
  await keepSession((await signedInAs(server, id)).session);
  return openWorkspace(id);
}

test('five requests that find the token expired share one refresh, and a lost refresh can be repeated', async () => {
  const { hq } = await newFranchise(server);
  await keepSession(hq.session);
  const five = () => Promise.allSettled([1, 2, 3, 4, 5].map(() => callApi(accountApi.whoAmI)));
  expireTokens();
  expect(await five()).toMatchObject(Array(5).fill({ value: { user: { id: hq.id } } }));
  expect(refreshes()).toBe(1);

  expireTokens();
  faults.set(accountApi.refresh, 'lost-reply', { times: 1 });
  await expect(callApi(accountApi.whoAmI)).rejects.toMatchObject({ code: 'unreachable' });
  expect(await five()).toMatchObject(Array(5).fill({ status: 'fulfilled' }));
});

test('a session that the server has ended returns to sign-in after one refresh', async () => {
  const { hq } = await newFranchise(server);
  await keepSession(hq.session);
  await hq.call(accountApi.signOut);
  await expect(callApi(accountApi.whoAmI)).rejects.toMatchObject({ status: 401 });
  expect([refreshes(), useSession.getState().account]).toEqual([1, null]);
});

test("a Wi-Fi portal's page does not count as an answer", async () => {
  const page = { status: 200, statusText: 'OK', data: '<p>Log in</p>', headers: { 'content-type': 'text/html' } };
  const request = signedRequest({ method: 'POST', url: '/issues', adapter: async (config) => ({ ...page, config }) });
  await expect(request).rejects.toMatchObject({ code: 'unreachable' });
});

test("a queue survives a cold start offline and a sign-out, and is never the next user's", async () => {
  const { hq, addBranch, addPerson } = await newFranchise(server);
  const branch = await addBranch();
  const [ayla, deniz] = [await addPerson('staff', [branch]), await addPerson('staff', [branch])];
  let close = await signIn(ayla);
  const stored = async () => (await Promise.all((await cacheStore.keys('')).map(cacheStore.get))).join();
  await eventually(async () => expect(await stored()).toContain(branchApi.directory.path));
  onlineManager.setOnline(false);
  for (const title of ['Freezer', 'Oven']) {
    const body = { branchId: branch.id, title, category: 'Equipment', severity: 1 };
    await queueWrite(issueApi.create, { body }, { label: title });
  }
  await close();

  expireTokens();
  useSession.setState({ tokens: null, account: null });
  await restoreSession();
  close = await openWorkspace(ayla.id);
  expect(useSession.getState().account?.user.id).toBe(ayla.id);
  expect(cachedAnswers(branchApi.directory)).toMatchObject([{ data: { items: [{ id: branch.id }] } }]);
  expect(useQueue.getState().writes).toMatchObject([{ state: 'waiting' }, { state: 'waiting' }]);
  await forgetSession();
  await close();
  expect(await cacheStore.keys('')).toEqual([]);

  onlineManager.setOnline(true);
  close = await signIn(deniz);
  await eventually(() => expect(cachedAnswers(branchApi.directory)).toHaveLength(1));
  expect([useQueue.getState().writes, (await hq.call(issueApi.list)).items]).toEqual([[], []]);
  await close();

  onTestFinished(await signIn(ayla));
  const byAyla = { createdBy: ayla.id };
  await eventually(async () => expect((await hq.call(issueApi.list)).items).toMatchObject([byAyla, byAyla]));
});

test('a dropped socket comes back with a fresh token, and finds the two alerts it missed', async () => {
  const { hq, addBranch, addPerson } = await newFranchise(server);
  const branch = await addBranch();
  const staff = await addPerson('staff', [branch]);
  const [connected, heard] = [vi.fn(), vi.fn()];
  onTestFinished(onLive('connect', connected));
  onTestFinished(onLive('notification', heard));
  onTestFinished(await signIn(staff));
  await eventually(() => expect(connected).toHaveBeenCalledTimes(1));

  faults.set(accountApi.refresh, 'timeout');
  expireTokens();
  server.services.live.publish([{ kind: 'reconnect', userOrSessionId: staff.id }]);
  await eventually(() => expect(refreshes()).toBe(1));
  const dueAt = addTime(server.services.now(), 5 * HOUR);
  const assign = (title: string) =>
    hq.call(taskApi.create, { body: { branchId: branch.id, assigneeId: staff.id, title, dueAt } });
  await Promise.all(['Mop', 'Dust'].map(assign));
  faults.clear();

  await eventually(() => expect(connected).toHaveBeenCalledTimes(2));
  expect(await signedRequest({ url: '/notifications' })).toMatchObject({ items: [{ read: false }, { read: false }] });
  await assign('Sweep');
  await eventually(() => expect(heard).toHaveBeenCalledTimes(1));
});

test('a change of role and branches reaches the stored account and empties the cache of the lost branch', async () => {
  const { hq, addBranch, addPerson } = await newFranchise(server);
  const [kept, lost] = [await addBranch(), await addBranch({ name: 'Moda' })];
  const manager = await addPerson('manager', [kept, lost]);
  const cachedBranches = () => cachedAnswers(branchApi.directory)[0]?.data.items;
  onTestFinished(await signIn(manager));
  await eventually(() => expect(cachedBranches()).toHaveLength(2));
  await hq.send('PATCH', `/users/${manager.id}`, { role: 'staff', branchIds: [kept.id] });
  await eventually(() => expect(useSession.getState().account?.user.role).toBe('staff'));
  await eventually(() => expect(cachedBranches()).toMatchObject([{ id: kept.id }]));
});
