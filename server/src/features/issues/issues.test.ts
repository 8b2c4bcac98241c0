import { randomUUID } from 'node:crypto';
import { issueApi, type IssueFilter, type IssueInput } from '@branchline/domain/issues/api';
import type { Issue, IssueState } from '@branchline/domain/issues/records';
import { expect, test } from 'vitest';
import { alertTitles } from '#testing/alerts-of';
import { newFranchise } from '#testing/franchise';
import { uploadPhoto } from '#testing/media';
import { serverForThisFile } from '#testing/vitest-server';

const server = await serverForThisFile();

async function kitchen() {
  const franchise = await newFranchise(server);
  const branch = await franchise.addBranch();
  const [manager, staff] = [
    await franchise.addPerson('manager', [branch]),
    await franchise.addPerson('staff', [branch]),
  ];
  const usual = { branchId: branch.id, title: 'Freezer', category: 'Equipment', severity: 1 };
  return {
    ...franchise,
    manager,
    staff,
    log: (fields: Partial<IssueInput & { id: string; at: string }> = {}, by = staff) =>
      by.call(issueApi.create, { body: { ...usual, ...fields } }),
    move: (params: Issue, to: IssueState, at?: string, by = manager) =>
      by.call(issueApi.move, { params, body: { to, at } }),
  };
}

test('an issue records who moved it and when, and never moves back from resolved', async () => {
  const { log, move, manager, staff } = await kitchen();
  const issue = await log({ at: '2026-05-31T21:30:00Z' });
  expect(issue).toMatchObject({ state: 'open', date: '2026-06-01', createdBy: staff.id });
  await expect(move(issue, 'resolved', undefined, staff)).rejects.toMatchObject({ status: 403 });
  await move(issue, 'in_progress', '2026-06-01T08:00:00Z');
  expect(await move(issue, 'open', '2026-06-01T07:00:00Z')).toMatchObject({ state: 'in_progress' });
  await move(issue, 'resolved', '2026-06-01T09:00:00Z');
  expect(await move(issue, 'resolved')).toMatchObject({
    resolvedAt: '2026-06-01T09:00:00.000Z',
    moves: [{ to: 'in_progress', by: manager.id, at: '2026-06-01T08:00:00.000Z' }, { to: 'resolved' }],
  });
  await expect(move(issue, 'in_progress')).rejects.toMatchObject({ status: 409 });
  await expect(manager.call(issueApi.edit, { params: issue, body: { state: 'open' } })).rejects.toMatchObject({
    status: 409,
  });
});

test('a critical issue tells the manager and HQ once, also when it becomes critical later', async () => {
  const franchise = await kitchen();
  const { log, hq, manager, staff } = franchise;
  const id = randomUUID();
  await Promise.all([log({ id, severity: 3 }), log({ id, severity: 3 })]);
  const params = await log({ title: 'Leak' });
  await staff.call(issueApi.edit, { params, body: { severity: 3 } });
  for (const person of [hq, manager]) {
    expect(await alertTitles(franchise, person)).toEqual(['Critical issue: Freezer', 'Critical issue: Leak']);
  }
  expect(await alertTitles(franchise, staff)).toEqual([]);
});

test('lists filter and search, and an issue and its photos keep to its branch', async () => {
  const { log, move, hq, manager, staff, addBranch, addPerson } = await kitchen();
  const other = await addBranch({ name: 'Işıklar' });
  const outsider = await addPerson('manager', [other]);
  const photo = await uploadPhoto(staff);
  const issue = await log({ photoKeys: [photo], severity: 2 });
  await move(await log({ title: 'Fixed' }), 'resolved');
  await log({ title: 'Elsewhere', branchId: other.id }, outsider);

  const titles = async (query: IssueFilter, by = hq) =>
    (await by.call(issueApi.list, { query })).items.map(({ title }) => title);
  expect(await titles({ unresolved: true }, staff)).toEqual(['Freezer']);
  expect(await titles({ state: 'resolved' })).toEqual(['Fixed']);
  expect(await titles({ severity: 2, category: 'Equipment' })).toEqual(['Freezer']);
  expect(await titles({ q: 'isiklar' })).toEqual(['Elsewhere']);
  await expect(outsider.call(issueApi.read, { params: issue })).rejects.toMatchObject({ status: 403 });
  await expect(log({}, outsider)).rejects.toMatchObject({ status: 403 });
  await expect(log({ severity: 4 })).rejects.toMatchObject({ status: 400 });
  const fetched = await Promise.all([manager, outsider].map((person) => person.send('GET', `/media/${photo}`)));
  expect(fetched.map(({ ok }) => ok)).toEqual([true, false]);
});
