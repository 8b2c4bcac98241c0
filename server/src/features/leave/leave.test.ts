import { leaveApi, shiftApi } from '@branchline/domain/workforce/api';
import { beforeEach, expect, test } from 'vitest';
import { alertTitlesOf, newRota } from '#testing/rota';
import { serverForThisFile } from '#testing/vitest-server';

const server = await serverForThisFile();
beforeEach(() => server.setTime('2026-05-25T09:00:00Z'));
const APPROVE = { state: 'approved' } as const;

test('approved leave blocks any overlap with its days, on the clock of the branch', async () => {
  const { askLeave, plan, manager, ada } = await newRota(server, 'America/Los_Angeles');
  await expect(askLeave('2026-06-05', '2026-06-03')).rejects.toMatchObject({
    fields: { to: 'The last day must be on or after the first' },
  });
  const params = await askLeave('2026-06-03', '2026-06-05');
  const approve = () => manager.call(leaveApi.decide, { params, body: APPROVE });
  expect(await approve()).toEqual(await approve());
  await expect(manager.call(leaveApi.decide, { params, body: { state: 'rejected' } })).rejects.toMatchObject({
    status: 409,
  });
  const refusal = { status: 409, message: 'Ada Yılmaz is on approved leave: Wed 3 Jun – Fri 5 Jun' };
  await expect(plan('2026-06-02', '22:00-00:01')).rejects.toMatchObject(refusal);
  await expect(plan('2026-06-05', '23:59-06:00')).rejects.toMatchObject(refusal);
  await plan('2026-06-02', '16:00-00:00');
  await plan('2026-06-06', '00:00-08:00');
  await ada.call(leaveApi.withdraw, { params });
  await plan('2026-06-04', '09:00-17:00');
  expect(await alertTitlesOf(manager)).toEqual(['Ada Yılmaz asks for leave', 'Ada Yılmaz withdrew their leave']);
});

test('approving over shifts lists them, and removes them once confirmed', async () => {
  const { askLeave, plan, hq, manager } = await newRota(server);
  await plan('2026-06-02', '22:00-06:00');
  const kept = await plan('2026-06-06', '09:00-17:00');
  const params = await askLeave('2026-06-03', '2026-06-05');
  await expect(hq.call(leaveApi.decide, { params, body: APPROVE })).rejects.toMatchObject({
    status: 409,
    message: 'Approving this leave removes 1 shift:\nTue 2 Jun 22:00–06:00 at Kadıköy',
  });
  await hq.call(leaveApi.decide, { params, body: { ...APPROVE, removeShifts: true } });
  expect((await hq.call(shiftApi.list)).items).toEqual([kept]);
  expect(await alertTitlesOf(manager)).toContain('Shifts need cover');
});

test('an approval and a shift sent together never both succeed', async () => {
  const { askLeave, plan, hq } = await newRota(server);
  const params = await askLeave('2026-06-03', '2026-06-05');
  const both = await Promise.allSettled([
    hq.call(leaveApi.decide, { params, body: APPROVE }),
    plan('2026-06-04', '09:00-17:00'),
  ]);
  expect(both.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('only the author and their approvers see a reason, and nobody decides their own leave', async () => {
  const { askLeave, hq, manager, ada, branch, addPerson, addBranch } = await newRota(server);
  const request = await askLeave('2026-06-03', '2026-06-05');
  for (const person of [ada, manager, hq]) expect((await person.call(leaveApi.list)).items).toEqual([request]);
  const auditor = await addPerson('auditor', [branch]);
  for (const person of [auditor, await addPerson('staff', [branch]), await addPerson('manager', [await addBranch()])]) {
    expect((await person.call(leaveApi.list)).items).toEqual([]);
    await expect(person.call(leaveApi.read, { params: request })).rejects.toMatchObject({ status: 403 });
  }
  const { leave } = await auditor.call(shiftApi.week, { params: { id: branch.id, date: '2026-06-01' } });
  expect(leave).toEqual([{ id: request.id, userId: ada.id, from: '2026-06-03', to: '2026-06-05', state: 'pending' }]);

  const own = await manager.call(leaveApi.create, { body: { from: '2026-07-01', to: '2026-07-01' } });
  await expect(manager.call(leaveApi.decide, { params: own, body: APPROVE })).rejects.toMatchObject({ status: 403 });
  expect(await alertTitlesOf(hq)).toEqual(['Mert Kaya asks for leave']);
});
