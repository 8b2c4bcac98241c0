import { randomUUID } from 'node:crypto';
import { clockApi, shiftApi } from '@branchline/domain/workforce/api';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { newRota } from '#testing/rota';
import { serverForThisFile } from '#testing/vitest-server';

const server = await serverForThisFile();
beforeEach(() => server.setTime('2026-06-20T11:00:00Z'));
const ALREADY_IN = { status: 409, message: 'Already clocked in' };

test('both ends of a night belong to its shift, and so does a first clock-in after midnight', async () => {
  const { plan, punch, manager, branch } = await newRota(server);
  const night = await plan('2026-06-01', '22:00-06:00');
  await plan('2026-06-02', '15:00-20:00');
  expect(await punch('in', '2026-06-01 22:05')).toMatchObject({ shiftId: night.id, late: false });
  expect(await punch('out', '2026-06-02 06:10')).toMatchObject({ shiftId: night.id, late: false });
  const sunday = await plan('2026-06-07', '22:00-06:00');
  expect(await punch('in', '2026-06-08 00:20')).toMatchObject({ shiftId: sunday.id, late: true });
  const { items } = await manager.call(clockApi.times, { params: { id: branch.id, date: '2026-06-03' } });
  expect(items).toMatchObject([{ date: '2026-06-01', minutes: 8 * 60 + 5, late: false }]);
});

test('of two clock-ins sent together one counts, and a retry changes nothing', async () => {
  const { ada, branch } = await newRota(server);
  const clock = (type: 'in' | 'out', id = randomUUID()) =>
    ada.call(clockApi.create, { body: { id, branchId: branch.id, type } });
  const both = await Promise.allSettled([clock('in'), clock('in')]);
  expect(both.filter((each) => each.status === 'rejected')).toMatchObject([{ reason: ALREADY_IN }]);
  const id = randomUUID();
  await clock('out', id);
  await clock('in');
  await clock('out', id);
  expect((await ada.call(clockApi.list)).items.map((event) => event.type)).toEqual(['in', 'out', 'in']);
  expect(await ada.call(clockApi.state)).toMatchObject({ state: 'in', since: '2026-06-20T11:00:00.000Z' });
});

test('lateness follows the device, and returning from a break is not late', async () => {
  const { plan, punch } = await newRota(server);
  for (const date of ['2026-06-19', '2026-06-20']) await plan(date, '09:00-17:00');
  expect(await punch('in', '2026-06-19 09:16')).toMatchObject({ late: true });
  await punch('out', '2026-06-19 17:00');
  expect(await punch('in', '2026-06-20 09:15')).toMatchObject({ late: false });
  await punch('out', '2026-06-20 12:00');
  expect(await punch('in', '2026-06-20 12:30')).toMatchObject({ late: false });
  expect(await punch('out', '2026-06-20 18:00')).toMatchObject({ at: '2026-06-20T11:00:00.000Z' });
});

test('the state follows event time, and a clock-in just before another is the same arrival', async () => {
  const { punch, ada, at } = await newRota(server);
  await punch('out', '2026-06-01 17:00');
  await punch('in', '2026-06-01 09:00');
  expect(await ada.call(clockApi.state)).toMatchObject({ state: 'out', since: at('2026-06-01 17:00') });
  await expect(punch('in', '2026-06-01 12:00')).rejects.toMatchObject(ALREADY_IN);
  await expect(punch('in', '2026-06-01 08:55')).rejects.toMatchObject(ALREADY_IN);
  await punch('in', '2026-06-01 08:54');
});

test('a forgotten clock-out adds no hours until it is corrected, and the correction is logged', async () => {
  const { punch, at, ada, manager, branch, addPerson } = await newRota(server);
  const clockIn = await punch('in', '2026-06-01 09:00');
  const params = { id: branch.id, date: '2026-06-01' };
  const times = async () => (await manager.call(clockApi.times, { params })).items;
  expect(await times()).toMatchObject([{ forgotten: true, minutes: null, outAt: null }]);
  await punch('out', '2026-06-02 09:00');
  expect(await times()).toMatchObject([{ forgotten: true, minutes: null }]);

  const correct = (person: typeof ada, wall: string) =>
    person.call(clockApi.correct, { params: clockIn, body: { outAt: at(wall) } });
  const [auditor, colleague] = [await addPerson('auditor', [branch]), await addPerson('staff', [branch])];
  for (const person of [auditor, colleague])
    await expect(correct(person, '2026-06-01 17:00')).rejects.toMatchObject({ status: 403 });
  await expect(correct(ada, '2026-06-01 08:00')).rejects.toMatchObject({ status: 400 });
  expect(await correct(manager, '2026-06-01 17:30')).toEqual(await correct(manager, '2026-06-01 17:30'));
  await expect(correct(ada, '2026-06-01 17:00')).rejects.toMatchObject({ status: 409 });
  expect(await auditor.call(clockApi.timesCsv, { params })).toContain(
    'Corrected at\r\nAda Yılmaz,2026-06-01,2026-06-01 09:00,2026-06-01 17:30,8.5,No,,Mert Kaya,2026-06-20 14:00\r\n',
  );
  expect((await colleague.call(clockApi.times, { params })).items).toEqual([]);
  expect((await colleague.call(clockApi.list)).items).toEqual([]);
});

test('links and lateness come out the same in whatever order events and shift edits arrive', async () => {
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }), async (order) => {
      const { plan, punch, at, manager, ada } = await newRota(server);
      const shift = await plan('2026-06-10', '09:00-17:00');
      const steps = [
        () =>
          manager.call(shiftApi.edit, {
            params: shift,
            body: { start: at('2026-06-01 08:30'), end: at('2026-06-01 17:00') },
          }),
        // A clock-in straight after another would be refused, so the first stint arrives whole.
        () => punch('out', '2026-06-01 12:00').then(() => punch('in', '2026-06-01 09:00')),
        () => punch('in', '2026-06-01 12:30'),
        () => punch('out', '2026-06-01 17:05'),
        () => plan('2026-06-01', '06:00-08:00').then((early) => manager.call(shiftApi.remove, { params: early })),
      ];
      for (const step of order) await steps[step]!();
      const events = async () => (await ada.call(clockApi.list)).items.map(({ shiftId, late }) => [shiftId, late]);
      expect(await events()).toEqual([true, false, false, false].map((late) => [shift.id, late]));
      expect(await ada.call(shiftApi.read, { params: shift })).toMatchObject({
        firstInAt: at('2026-06-01 09:00'),
        late: true,
      });

      const moved = await manager.call(shiftApi.edit, {
        params: shift,
        body: { start: at('2026-07-20 09:00'), end: at('2026-07-20 17:00') },
      });
      expect(moved).toMatchObject({ firstInAt: null, late: false });
      expect(await events()).toEqual(Array(4).fill([null, false]));
    }),
    { seed: 8, numRuns: 8 },
  );
});
