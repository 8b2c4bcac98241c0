import { randomUUID } from 'node:crypto';
import { branchApi } from '@branchline/domain/branches/api';
import { expect, test } from 'vitest';
import { newFranchise } from '#testing/franchise';
import { listenLive } from '#testing/live-listener';
import { serverForThisFile } from '#testing/vitest-server';

const server = await serverForThisFile();

test('a repeated create changes nothing', async () => {
  const { hq, addBranch } = await newFranchise(server);
  const id = randomUUID();
  await Promise.all([addBranch({ id, name: 'First' }), addBranch({ id, name: 'First' })]);
  await addBranch({ id, name: 'Second' });
  expect((await hq.call(branchApi.list)).items).toMatchObject([{ id, name: 'First', status: 'open' }]);
});

test('edits merge field by field, and the later edit wins', async () => {
  const { hq, addBranch } = await newFranchise(server);
  const params = { id: (await addBranch()).id };
  await hq.call(branchApi.edit, { params, body: { name: 'Later', editedAt: '2026-01-02T00:00:00Z' } });
  const body = { name: 'Earlier', region: 'Asia', editedAt: '2026-01-01T00:00:00Z' };
  expect(await hq.call(branchApi.edit, { params, body })).toMatchObject({ name: 'Later', region: 'Asia' });
});

test('lists come in pages', async () => {
  const { hq, addBranch } = await newFranchise(server);
  for (const name of ['A', 'B', 'C']) await addBranch({ name });
  const first = await hq.call(branchApi.list, { query: { limit: 2 } });
  const second = await hq.call(branchApi.list, { query: { limit: 2, cursor: first.nextCursor! } });
  expect([...first.items, ...second.items].map((branch) => branch.name)).toEqual(['A', 'B', 'C']);
  expect(second.nextCursor).toBeNull();
});

test('a branch, and news of it, reach only those in its scope', async () => {
  const { addBranch, addPerson, hq } = await newFranchise(server);
  const [own, other] = [await addBranch(), await addBranch()];
  const manager = await addPerson('manager', [own]);
  const stranger = (await newFranchise(server)).hq;
  await expect(manager.call(branchApi.read, { params: other })).rejects.toMatchObject({ status: 403 });
  await expect(stranger.call(branchApi.read, { params: own })).rejects.toMatchObject({ status: 404 });

  const { socket, changes } = await listenLive(server.url, await manager.token());
  for (const { id } of [other, own]) await hq.call(branchApi.edit, { params: { id }, body: { name: 'New' } });
  await expect.poll(() => changes.length).toBeGreaterThan(0);
  expect(new Set(changes.flatMap((change) => change.branchIds))).toEqual(new Set([own.id]));
  socket.close();
});

test('bad input names its fields', async () => {
  const { addBranch } = await newFranchise(server);
  await expect(addBranch({ name: ' ', timeZone: 'Mars/Base' })).rejects.toMatchObject({
    status: 400,
    fields: { name: 'Enter the name of the branch', timeZone: 'Choose a time zone, such as Europe/Berlin' },
  });
  await expect(addBranch({ name: 'a\u0000b' })).rejects.toMatchObject({ status: 400 });
});

test('a code that is taken, and a manager who cannot be one, are named at their fields', async () => {
  const { addBranch, addPerson } = await newFranchise(server);
  await addBranch({ name: 'Moda', code: 'ist-1' });
  await expect(addBranch({ code: 'IST-1' })).rejects.toMatchObject({ fields: { code: 'Moda already has this code' } });
  await Promise.all([addBranch({ code: '' }), addBranch({ code: '' })]);
  for (const { id } of [await addPerson('staff'), (await newFranchise(server)).hq]) {
    await expect(addBranch({ managerId: id })).rejects.toMatchObject({ fields: { managerId: expect.any(String) } });
  }
  const manager = await addPerson('manager');
  const params = await addBranch({ managerId: manager.id });
  expect(await manager.call(branchApi.read, { params })).toMatchObject({ managerId: manager.id });
});

test('hours are set for many branches at once, and an older edit loses', async () => {
  const { hq, addBranch } = await newFranchise(server);
  for (const region of ['Asia', 'Asia', 'Europe']) await addBranch({ region });
  const target = { regions: ['asia'] };
  const neverOpen = Array.from({ length: 7 }, () => []);
  expect(await hq.call(branchApi.setHours, { body: { target, hours: neverOpen } })).toEqual({ changed: 2 });
  const older = { target, hours: null, editedAt: '2020-01-01T00:00:00Z' };
  expect(await hq.call(branchApi.setHours, { body: older })).toEqual({ changed: 0 });
  const { items } = await hq.call(branchApi.list);
  expect(items.map((branch) => branch.status).sort()).toEqual(['closed', 'closed', 'open']);
});
