import { randomUUID } from 'node:crypto';
import { accountApi } from '@branchline/domain/accounts/api';
import type { Role } from '@branchline/domain/accounts/roles';
import { branchApi } from '@branchline/domain/branches/api';
import type { BodyOf } from '@branchline/domain/core/endpoint';
import { addTime, DAY } from '@branchline/domain/core/time';
import { inviteApi, userApi } from '@branchline/domain/people/api';
import { taskApi } from '@branchline/domain/tasks/api';
import { expect, test } from 'vitest';
import { apiClient } from '#testing/api-client';
import { newFranchise, TEST_PASSWORD, type Person } from '#testing/franchise';
import { listenLive } from '#testing/live-listener';
import { serverForThisFile } from '#testing/vitest-server';

const server = await serverForThisFile();
const invite = (by: Person, role: Role, branchIds: string[], email = `${randomUUID()}@example.com`) =>
  by.call(inviteApi.create, { body: { email, role, branchIds } });
const signUp = ({ email, token }: { email: string; token?: string }) =>
  server.anonymous.call(accountApi.signUp, {
    body: { name: 'Deniz', email, password: TEST_PASSWORD, inviteToken: token },
  });
const edit = (by: Person, { id }: Person, body: BodyOf<typeof userApi.edit>) =>
  by.call(userApi.edit, { params: { id }, body });

test('an invite works once, for its own address, and a joining manager takes an unmanaged branch', async () => {
  const { hq, addBranch } = await newFranchise(server);
  const { id } = await addBranch();
  const sent = await invite(hq, 'manager', [id]);
  expect(await invite(hq, 'manager', [id], sent.email)).toEqual(sent);
  await expect(signUp({ ...sent, email: `x${sent.email}` })).rejects.toMatchObject({ code: 'other_address' });
  const { user } = await signUp(sent);
  await expect(signUp({ ...sent, email: `x${sent.email}` })).rejects.toMatchObject({ code: 'invite_ended' });
  await signUp(await invite(hq, 'manager', [id]));
  expect((await hq.call(branchApi.read, { params: { id } })).managerId).toBe(user.id);
  await expect(invite(hq, 'staff', [id], sent.email)).rejects.toMatchObject({ code: 'already_member' });
});

test('registering an invited address gains nothing without the token', async () => {
  const { hq, orgId } = await newFranchise(server);
  const { email, token = '' } = await invite(hq, 'hq_admin', []);
  const { accessToken, user } = await signUp({ email });
  expect(user.orgId).toBeNull();
  const accept = () => apiClient(server.url, () => accessToken).call(inviteApi.accept, { body: { token } });
  expect([await accept(), await accept()]).toMatchObject([{ orgId }, { orgId }]);
});

test('a link ends when it is resent, withdrawn or seven days old', async () => {
  const { hq } = await newFranchise(server);
  const [first, withdrawn] = [await invite(hq, 'staff', []), await invite(hq, 'staff', [])];
  const resent = await hq.call(inviteApi.resend, { params: { id: first.id } });
  await hq.call(inviteApi.withdraw, { params: { id: withdrawn.id } });
  for (const ended of [first, withdrawn]) await expect(signUp(ended)).rejects.toMatchObject({ code: 'invite_ended' });
  expect((await hq.call(inviteApi.list)).items).toMatchObject([{ id: first.id }]);
  server.setTime(addTime(server.services.now(), 7 * DAY));
  await expect(signUp(resent)).rejects.toThrow('expired');
});

test('nobody grants or sees more than they hold', async () => {
  const { hq, addBranch, addPerson } = await newFranchise(server);
  const [own, other] = [await addBranch(), await addBranch()];
  const [manager, staff] = [await addPerson('manager', [own]), await addPerson('staff', [own, other])];
  const refused = [
    () => invite(manager, 'manager', [own.id]),
    () => invite(manager, 'staff', [other.id]),
    () => invite(manager, 'staff', []),
    () => edit(manager, manager, { role: 'hq_admin' }),
    () => edit(manager, staff, { name: 'Renamed' }),
    () => staff.call(userApi.read, { params: { id: manager.id } }),
  ];
  for (const attempt of refused) await expect(attempt()).rejects.toMatchObject({ status: 403 });
  const foreign = await (await newFranchise(server)).addBranch();
  await expect(edit(hq, staff, { branchIds: [foreign.id] })).rejects.toMatchObject({ status: 404 });
  const seen = await manager.call(userApi.read, { params: { id: staff.id } });
  expect(seen).toEqual({ ...staff.session.user, branchIds: [own.id] });
  expect((await staff.call(userApi.list)).items).toMatchObject([{ id: staff.id }]);

  const sent = await invite(manager, 'staff', [own.id]);
  await edit(hq, manager, { role: 'staff' });
  await expect(signUp(sent)).rejects.toMatchObject({ code: 'invite_ended' });
});

test('a move or a deactivation applies to the next request and to open sockets, and releases work', async () => {
  const { hq, addBranch, addPerson } = await newFranchise(server);
  const [old, next] = [await addBranch(), await addBranch()];
  const manager = await addPerson('manager', [old]);
  const { socket } = await listenLive(server.url, await manager.token());
  await edit(hq, manager, { branchIds: [next.id] });
  await expect.poll(() => socket.connected, { timeout: 30_000 }).toBe(false);
  await expect(manager.call(branchApi.read, { params: { id: old.id } })).rejects.toMatchObject({ status: 403 });
  const managerOf = async ({ id }: { id: string }) => (await hq.call(branchApi.read, { params: { id } })).managerId;
  expect([await managerOf(old), await managerOf(next)]).toEqual([null, manager.id]);

  const dueAt = addTime(server.services.now(), DAY);
  const { id } = await hq.call(taskApi.create, {
    body: { branchId: next.id, assigneeId: manager.id, title: 'Order milk', dueAt },
  });
  await edit(hq, manager, { active: false });
  await expect(manager.call(accountApi.whoAmI)).rejects.toMatchObject({ status: 401 });
  expect([await managerOf(next), (await hq.call(taskApi.read, { params: { id } })).assigneeId]).toEqual([null, null]);
});

test('of two admins who step down together, one stays', async () => {
  const { hq, addPerson } = await newFranchise(server);
  await expect(edit(hq, hq, { active: false })).rejects.toMatchObject({ code: 'last_admin' });
  const admins = [hq, await addPerson('hq_admin')];
  const outcomes = await Promise.allSettled(admins.map((admin) => edit(admin, admin, { role: 'staff' })));
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});
