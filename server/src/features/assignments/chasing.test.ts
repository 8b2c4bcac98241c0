import { randomUUID } from 'node:crypto';
import { assignmentApi } from '@branchline/domain/assignments/api';
import { taskApi } from '@branchline/domain/tasks/api';
import { expect, test } from 'vitest';
import { insertMany } from '#server/platform/database/bulk';
import { smallChain } from '#testing/assignments';
import { serverForThisFile } from '#testing/vitest-server';

const server = await serverForThisFile();

/** Two sweeps at once, as on two processes, at a time on Friday in UTC. Istanbul's tasks are due at 07:00. */
async function sweepAt(time: string): Promise<void> {
  server.setTime(`2026-06-05T${time}:00Z`);
  await Promise.all([server.sweep(), server.sweep()]);
}

test('a single task reminds its assignee, then climbs to the manager and the sender, once each', async () => {
  const { alertsOf, inDatabase, hq, manager, staff, kadikoy } = await smallChain(server);
  const body = { branchId: kadikoy.id, assigneeId: staff.id, title: 'Count the till', dueAt: '2026-06-05T07:00:00Z' };
  const task = await hq.call(taskApi.create, { body });
  const told = () =>
    Promise.all([staff, manager, hq].map(async (person) => (await alertsOf(person, 'Overdue')).length));

  await sweepAt('05:59');
  expect(await alertsOf(staff, 'Due soon')).toEqual([]);
  await sweepAt('06:01');
  await sweepAt('07:00');
  expect(await alertsOf(staff, 'Due soon')).toEqual(['Due soon: Count the till | Kadıköy · Due at 10:00']);
  const keys = await inDatabase(({ db }) => db.selectFrom('notifications').select('onceKey').execute());
  expect(keys).toContainEqual({ onceKey: `due:${task.id}` });
  expect(await told()).toEqual([0, 0, 0]);
  await sweepAt('07:01');
  expect(await told()).toEqual([1, 0, 0]);
  await sweepAt('07:31');
  expect(await told()).toEqual([1, 1, 0]);
  await sweepAt('08:01');
  await sweepAt('12:00');
  expect(await told()).toEqual([1, 1, 1]);
});

test('200 late branches make one alert, and empty roles are skipped', async () => {
  const { assign, alertsOf, inDatabase, hq, manager } = await smallChain(server);
  await inDatabase(({ db, now }) => {
    const branch = {
      name: 'Kiosk',
      region: 'Istanbul',
      timeZone: 'Europe/Istanbul',
      createdAt: now,
      statusUpdatedAt: now,
    };
    return insertMany(
      db,
      'branches',
      Array.from({ length: 198 }, () => ({ ...branch, id: randomUUID() })),
    );
  });
  await assign({ target: { regions: ['Istanbul'] } });
  await sweepAt('07:01');
  expect(await alertsOf(manager, 'Overdue')).toEqual(['Overdue: Put up the posters | 2 branches · 1 min late']);
  expect(await alertsOf(hq, 'Overdue')).toEqual([]);
  await sweepAt('07:31');
  await sweepAt('09:00');
  expect(await alertsOf(hq, 'Overdue')).toEqual(['Overdue: Put up the posters | 200 branches · 31 min late']);
});

test('finished and cancelled work is not chased, and more time starts the reminders afresh', async () => {
  const { assign, taskAt, alertsOf, hq, staff, kadikoy } = await smallChain(server);
  const forStaff = { target: { branchIds: [kadikoy.id] }, assigneeId: staff.id };
  await staff.call(taskApi.complete, { params: await taskAt(await assign(forStaff), kadikoy) });
  await hq.call(assignmentApi.cancel, { params: await assign(forStaff) });
  const params = await assign(forStaff);
  await sweepAt('06:30');
  await sweepAt('07:01');
  await hq.call(assignmentApi.extend, { params, body: { due: { date: '2026-06-05', time: '16:00' } } });
  await sweepAt('12:30');
  await sweepAt('13:01');
  expect(await alertsOf(staff, 'Due soon')).toHaveLength(2);
  expect(await alertsOf(staff, 'Overdue')).toHaveLength(2);
  expect(await alertsOf(hq, 'Overdue')).toEqual([]);
});
