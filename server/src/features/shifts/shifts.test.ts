import { userApi } from '@branchline/domain/people/api';
import { leaveApi, shiftApi } from '@branchline/domain/workforce/api';
import { beforeEach, expect, test } from 'vitest';
import { newFranchise } from '#testing/franchise';
import { alertTitlesOf, newRota } from '#testing/rota';
import { serverForThisFile } from '#testing/vitest-server';

const server = await serverForThisFile();
beforeEach(() => server.setTime('2026-05-25T09:00:00Z'));

test('shifts may touch but not overlap, also across branches and when sent together', async () => {
  const { plan, at, hq, ada, branch, addBranch } = await newRota(server);
  await plan('2026-06-01', '09:00-13:00');
  const message = 'Ada Yılmaz already has a shift: Mon 1 Jun 09:00–13:00';
  for (const times of ['12:59-17:00', '10:00-11:00', '08:00-18:00']) {
    await expect(plan('2026-06-01', times)).rejects.toMatchObject({ status: 409, message });
  }
  await plan('2026-06-01', '13:00-17:00');

  const together = await Promise.allSettled(
    ['09:00-13:00', '10:00-14:00', '11:00-15:00'].map((times) => plan('2026-06-02', times)),
  );
  expect(together.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);

  const other = await addBranch({ name: 'Moda' });
  const body = { branchId: other.id, userId: ada.id, start: at('2026-06-01 16:00'), end: at('2026-06-01 20:00') };
  await expect(hq.call(shiftApi.create, { body })).rejects.toMatchObject({ status: 400 });
  await hq.call(userApi.edit, { params: { id: ada.id }, body: { branchIds: [branch.id, other.id] } });
  await expect(hq.call(shiftApi.create, { body })).rejects.toThrow('already has a shift at another branch');
});

test('a night shift lasts nine hours when the clocks go back, and its copy keeps its wall times', async () => {
  const { plan, manager, branch } = await newRota(server, 'Europe/Berlin');
  const night = await plan('2026-10-24', '22:00-06:00');
  expect(night).toMatchObject({
    date: '2026-10-24',
    start: '2026-10-24T20:00:00.000Z',
    end: '2026-10-25T05:00:00.000Z',
  });
  const params = { id: branch.id, date: '2026-10-28' };
  await manager.call(shiftApi.copyWeek, { params });
  expect((await manager.call(shiftApi.week, { params })).shifts).toMatchObject([
    { start: '2026-10-31T21:00:00.000Z', end: '2026-11-01T05:00:00.000Z' },
  ]);
});

test('copying a week names what it leaves out, tells each person once, and is safe to repeat', async () => {
  const { plan, manager, ada, branch, askLeave } = await newRota(server);
  for (const day of ['18', '19', '20', '21']) await plan(`2026-05-${day}`, '14:00-22:00');
  await manager.call(leaveApi.decide, {
    params: await askLeave('2026-05-26', '2026-05-26'),
    body: { state: 'approved' },
  });
  await plan('2026-05-28', '14:00-22:00');
  const params = { id: branch.id, date: '2026-05-25' };
  const skipped = ['Tue 26 May 14:00–22:00. Ada Yılmaz is on approved leave: Tue 26 May'];
  expect(await manager.call(shiftApi.copyWeek, { params })).toEqual({ copied: 2, skipped });
  expect(await manager.call(shiftApi.copyWeek, { params })).toEqual({ copied: 0, skipped });
  expect(await alertTitlesOf(ada)).toEqual(['Leave approved', 'New shift', 'New shifts']);
});

test('people are told of edits, and edits that add up to nonsense are refused', async () => {
  const { plan, at, manager, ada, branch, addPerson } = await newRota(server);
  const can = await addPerson('staff', [branch]);
  const params = { id: (await plan('2026-06-01', '09:00-17:00')).id };
  await manager.call(shiftApi.edit, { params, body: { end: at('2026-06-01 12:00') } });
  const stale = { end: at('2026-06-01 20:00'), editedAt: '2026-05-01T00:00:00Z' };
  expect(await manager.call(shiftApi.edit, { params, body: stale })).toMatchObject({ end: at('2026-06-01 12:00') });
  await expect(
    manager.call(shiftApi.edit, { params, body: { ...stale, start: at('2026-06-01 13:00') } }),
  ).rejects.toMatchObject({ status: 400 });
  await manager.call(shiftApi.edit, { params, body: { userId: can.id } });
  await manager.call(shiftApi.remove, { params });
  expect(await alertTitlesOf(ada)).toEqual(['New shift', 'Shift changed', 'Shift removed']);
  expect(await alertTitlesOf(can)).toEqual(['New shift', 'Shift removed']);
});

test('staff read their own shifts, auditors read their branches, and neither plans', async () => {
  const { plan, manager, ada, branch, addPerson, addBranch } = await newRota(server);
  const [own, other] = [await plan('2026-06-01', '09:00-17:00'), await plan('2026-06-01', '09:00-17:00', manager)];
  const auditor = await addPerson('auditor', [branch]);
  const outsider = await addPerson('manager', [await addBranch()]);
  const stranger = (await newFranchise(server)).hq;
  const params = { id: branch.id, date: '2026-06-01' };
  expect((await ada.call(shiftApi.list, { query: { branchId: branch.id } })).items).toEqual([own]);
  expect((await ada.call(shiftApi.mine)).items).toMatchObject([{ id: own.id }]);
  expect((await auditor.call(shiftApi.week, { params })).shifts).toHaveLength(2);
  expect((await outsider.call(shiftApi.list)).items).toEqual([]);
  for (const refused of [
    () => ada.call(shiftApi.read, { params: other }),
    () => ada.call(shiftApi.week, { params }),
    () => auditor.call(shiftApi.remove, { params: own }),
    () => outsider.call(shiftApi.edit, { params: own, body: {} }),
  ]) {
    await expect(refused()).rejects.toMatchObject({ status: 403 });
  }
  await expect(stranger.call(shiftApi.read, { params: own })).rejects.toMatchObject({ status: 404 });
  await expect(plan('2026-06-02', '09:00-17:00', stranger)).rejects.toMatchObject({ status: 404 });
});

test('deactivating someone releases their future shifts and keeps the rest', async () => {
  const { plan, hq, ada } = await newRota(server);
  for (const date of ['2026-05-24', '2026-05-25', '2026-05-26']) await plan(date, '09:00-17:00');
  await hq.call(userApi.edit, { params: { id: ada.id }, body: { active: false } });
  expect((await hq.call(shiftApi.list)).items.map((shift) => shift.date)).toEqual(['2026-05-24', '2026-05-25']);
});
