import { randomUUID } from 'node:crypto';
import { assignmentApi } from '@branchline/domain/assignments/api';
import { planApi } from '@branchline/domain/plans/api';
import { describe, expect, test } from 'vitest';
import { FRIDAY_AT_TEN, MONDAY_MORNING, smallChain } from '#testing/assignments';
import { newFranchise } from '#testing/franchise';
import { uploadPhoto } from '#testing/media';
import { serverForThisFile } from '#testing/vitest-server';

const server = await serverForThisFile();

test('each branch gets one task in its plan, due on its own clock', async () => {
  const { hq, addBranch, assign, taskAt, kadikoy, berlin } = await smallChain(server);
  const toronto = await addBranch({ name: 'Toronto', timeZone: 'America/Toronto' });
  const assignment = await assign({ steps: ['Strip', 'Hang'] });
  expect(assignment.counts).toMatchObject({ total: 4, done: 0, overdue: 0, notSeen: 4 });
  const tasks = await Promise.all([kadikoy, berlin, toronto].map((branch) => taskAt(assignment, branch)));
  expect(tasks.map((task) => task.dueAt.slice(0, 16))).toEqual([
    '2026-06-05T07:00',
    '2026-06-05T08:00',
    '2026-06-05T14:00',
  ]);
  const plan = await hq.call(planApi.read, { params: { id: toronto.id, date: FRIDAY_AT_TEN.date } });
  expect(plan.tasks).toMatchObject([{ title: 'Put up the posters', steps: [{ text: 'Strip' }, { text: 'Hang' }] }]);

  server.setTime('2026-06-05T07:30:00Z');
  expect((await hq.call(assignmentApi.read, { params: assignment })).counts).toMatchObject({ overdue: 2, notSeen: 2 });
});

test('regions and tags narrow each other, and exclusions win', async () => {
  const { assign, tasksOf, kadikoy, moda } = await smallChain(server);
  const narrowed = await assign({ target: { regions: ['istanbul'], tags: ['mall'] } });
  expect(await tasksOf(narrowed)).toMatchObject([{ branchId: kadikoy.id }]);
  const trimmed = await assign({ target: { regions: ['Istanbul'], excludeBranchIds: [kadikoy.id] } });
  expect(await tasksOf(trimmed)).toMatchObject([{ branchId: moda.id }]);
  await expect(assign({ target: { regions: ['Mars'] } })).rejects.toMatchObject({ status: 400 });
});

test('a repeated send makes nothing twice, and each person hears once', async () => {
  const { assign, tasksOf, alertsOf, hq, manager, staff } = await smallChain(server);
  const id = randomUUID();
  await Promise.all([assign({ id }), assign({ id })]);
  expect(await assign({ id, title: 'Changed' })).toMatchObject({ title: 'Put up the posters' });
  expect(await tasksOf({ id })).toHaveLength(3);
  expect(await alertsOf(manager, '')).toEqual(['New task: Put up the posters | 2 branches · Due Fri 5 Jun 10:00']);
  expect(await alertsOf(staff, '')).toEqual([]);
  expect(await alertsOf(hq, '')).toEqual([expect.stringMatching(/^Nobody to notify.*at Berlin/)]);
});

test('work can be addressed to each manager or to one person, who may see its photos', async () => {
  const { assign, taskAt, alertsOf, hq, manager, staff, kadikoy, moda, berlin } = await smallChain(server);
  const toManagers = await assign({ toManager: true });
  expect((await taskAt(toManagers, moda)).assigneeId).toBe(manager.id);
  expect((await taskAt(toManagers, berlin)).assigneeId).toBeNull();

  const key = await uploadPhoto(hq);
  await assign({ target: { branchIds: [kadikoy.id] }, assigneeId: staff.id, referenceKeys: [key] });
  expect(await alertsOf(staff, '')).toEqual(['New task: Put up the posters | Kadıköy · Due Fri 5 Jun 10:00']);
  expect((await staff.send('GET', `/media/${key}`)).status).toBe(200);
  await expect(assign({ assigneeId: staff.id })).rejects.toMatchObject({ status: 400 });
});

test('a deactivated assignee is refused, and their waiting work goes to the branch', async () => {
  const { assign, taskAt, hq, staff, kadikoy } = await smallChain(server);
  const forStaff = { target: { branchIds: [kadikoy.id] }, assigneeId: staff.id };
  const sent = await assign(forStaff);
  const waiting = await assign({ ...forStaff, sendAt: '2026-06-02T06:00:00Z' });
  expect((await hq.send('PATCH', `/users/${staff.id}`, { active: false })).status).toBe(200);
  await expect(assign(forStaff)).rejects.toMatchObject({ fields: { assigneeId: 'Selin has been deactivated' } });
  server.setTime('2026-06-02T06:00:00Z');
  await server.sweep();
  for (const assignment of [sent, waiting]) expect((await taskAt(assignment, kadikoy)).assigneeId).toBeNull();
});

describe('scope', () => {
  test('a manager aiming outside their branches is refused whole', async () => {
    const { assign, hq, manager, staff, kadikoy, berlin } = await smallChain(server);
    const foreign = await (await newFranchise(server)).addBranch();
    await expect(assign({ target: { branchIds: [kadikoy.id, berlin.id] } }, manager)).rejects.toMatchObject({
      status: 403,
    });
    await expect(assign({ target: { branchIds: [kadikoy.id, foreign.id] } })).rejects.toMatchObject({ status: 404 });
    await expect(assign({}, staff)).rejects.toMatchObject({ status: 403 });
    expect((await hq.call(assignmentApi.list)).items).toEqual([]);
    expect((await assign({}, manager)).counts.total).toBe(2);
  });

  test("a manager follows HQ's assignment for their own branches only, and cannot change it", async () => {
    const { assign, manager, kadikoy, berlin } = await smallChain(server);
    const shared = await assign({ target: { branchIds: [kadikoy.id, berlin.id] } });
    const elsewhere = await assign({ target: { branchIds: [berlin.id] } });
    expect((await manager.call(assignmentApi.list)).items).toMatchObject([{ id: shared.id, counts: { total: 1 } }]);
    expect((await manager.call(assignmentApi.read, { params: shared })).target.branchIds).toEqual([kadikoy.id]);
    expect(await manager.call(assignmentApi.results, { params: shared })).not.toContain('Berlin');
    expect((await manager.call(assignmentApi.tracking, { params: shared })).regions).toHaveLength(1);
    await expect(manager.call(assignmentApi.read, { params: elsewhere })).rejects.toMatchObject({ status: 403 });
    await expect(manager.call(assignmentApi.cancel, { params: shared })).rejects.toMatchObject({ status: 403 });
    const stranger = (await newFranchise(server)).hq;
    await expect(stranger.call(assignmentApi.read, { params: shared })).rejects.toMatchObject({ status: 404 });
  });
});

test('sending later waits for its time, then goes once, to the branches there are by then', async () => {
  const { assign, tasksOf, addBranch, hq } = await smallChain(server);
  await expect(assign({ sendAt: '2026-06-06T06:00:00Z' })).rejects.toMatchObject({
    fields: { sendAt: 'Send it before it is due' },
  });
  const later = { sendAt: '2026-06-02T06:00:00Z' };
  const [kept, dropped, hurried] = [await assign(later), await assign(later), await assign(later)];
  await hq.call(assignmentApi.cancel, { params: dropped });
  await hq.call(assignmentApi.edit, { params: hurried, body: { sendAt: MONDAY_MORNING } });
  await server.sweep();
  expect(await tasksOf(kept)).toEqual([]);
  await addBranch({ name: 'Newcomer' });
  server.setTime('2026-06-02T06:05:00Z');
  await Promise.all([server.sweep(), server.sweep()]);
  expect(await Promise.all([kept, dropped, hurried].map(async (each) => (await tasksOf(each)).length))).toEqual([
    4, 0, 3,
  ]);
});

test('a repeat runs on its days, reaches a new branch in its region, pauses and ends', async () => {
  const { assign, tasksOf, addBranch, alertsOf, hq, manager } = await smallChain(server);
  const repeat = { weekdays: [1, 3, 4, 5, 6], until: '2026-06-05' };
  const params = await assign({
    target: { regions: ['Istanbul'] },
    due: { date: '2026-06-01', time: '18:00' },
    repeat,
  });
  async function tasksOn(day: number): Promise<number> {
    server.setTime(`2026-06-0${day}T04:00:00Z`);
    await server.sweep();
    await server.sweep();
    return (await tasksOf(params)).filter((task) => task.date === `2026-06-0${day}`).length;
  }
  expect(params.counts.total).toBe(2);
  expect(await tasksOn(2)).toBe(0);
  await addBranch({ name: 'Newcomer', region: 'Istanbul' });
  expect(await tasksOn(3)).toBe(3);
  await hq.call(assignmentApi.edit, { params, body: { paused: true } });
  expect(await tasksOn(4)).toBe(0);
  await hq.call(assignmentApi.edit, { params, body: { paused: false } });
  expect([await tasksOn(4), await tasksOn(5), await tasksOn(6)]).toEqual([3, 3, 0]);
  expect(await alertsOf(manager, 'New task')).toHaveLength(4);

  expect((await hq.call(assignmentApi.read, { params })).counts.total).toBe(3);
  const wednesday = await hq.call(assignmentApi.tracking, { params, query: { date: '2026-06-03' } });
  expect(wednesday.round).toEqual({ date: '2026-06-03', previous: '2026-06-01', next: '2026-06-04' });
});

test("a monthly repeat finds a short month's last day", async () => {
  const { assign, tasksOf, kadikoy } = await smallChain(server);
  const due = { date: '2026-06-01', time: '18:00' };
  const monthly = await assign({ target: { branchIds: [kadikoy.id] }, due, repeat: { monthDay: 31 } });
  for (const day of [29, 30]) {
    server.setTime(`2026-06-${day}T04:00:00Z`);
    await server.sweep();
  }
  expect(await tasksOf(monthly)).toMatchObject([{ dueAt: '2026-06-30T15:00:00.000Z' }]);
});

test('the check names what stands in the way, and moves branches to open slots that the send keeps', async () => {
  const { assign, taskAt, inDatabase, hq, manager, kadikoy, moda, berlin } = await smallChain(server);
  const day = [{ start: '09:00', end: '18:00' }];
  await inDatabase(async ({ db, now }) => {
    await db
      .updateTable('branches')
      .set({ hours: JSON.stringify([day, day, day, day, [], day, []]) })
      .where('id', '=', moda.id)
      .execute();
    const counts = [10, 11, 12, 13].map((hour) => ({ hour, visitors: 100 - hour, date: '2026-05-29' }));
    await db
      .insertInto('trafficCounts')
      .values(counts.map((count) => ({ ...count, branchId: kadikoy.id, source: 'manual' as const, recordedAt: now })))
      .execute();
    const shift = { start: '2026-06-05T06:00:00Z', end: '2026-06-05T14:00:00Z', date: '2026-06-05' };
    await db
      .insertInto('shifts')
      .values({ ...shift, id: randomUUID(), branchId: kadikoy.id, userId: manager.id })
      .execute();
    const leave = { from: '2026-06-10', to: '2026-06-10', state: 'approved' as const };
    await db
      .insertInto('leaveRequests')
      .values({ ...leave, id: randomUUID(), userId: manager.id, createdAt: now })
      .execute();
  });
  const body = { target: { all: true }, due: FRIDAY_AT_TEN };
  expect((await hq.call(assignmentApi.check, { body })).warnings).toEqual([
    { kind: 'closed', branchIds: [moda.id] },
    { kind: 'nobodyRostered', branchIds: [berlin.id] },
    { kind: 'peakHour', branchIds: [kadikoy.id] },
    { kind: 'nobodyToNotify', branchIds: [berlin.id] },
  ]);
  const soon = await hq.call(assignmentApi.check, { body: { ...body, due: { date: '2026-06-01', time: '08:30' } } });
  expect(soon.warnings[0]).toEqual({ kind: 'pastDue', branchIds: expect.not.arrayContaining([berlin.id]) });
  const away = await hq.call(assignmentApi.check, {
    body: { ...body, toManager: true, due: { date: '2026-06-10', time: '15:00' } },
  });
  expect(away.warnings[0]).toEqual({ kind: 'onLeave', branchIds: expect.arrayContaining([kadikoy.id, moda.id]) });

  const { moves } = await hq.call(assignmentApi.check, {
    body: { ...body, moveBranchIds: [kadikoy.id, moda.id, berlin.id] },
  });
  const assignment = await assign({ moves });
  const tasks = await Promise.all([kadikoy, moda, berlin].map((branch) => taskAt(assignment, branch)));
  expect(tasks.map((task) => task.dueAt.slice(5, 16))).toEqual(['06-05T10:00', '06-06T07:00', '06-05T08:00']);
});

test('the list is searched, filtered, sorted and paged', async () => {
  const { assign, hq, berlin, kadikoy } = await smallChain(server);
  await assign({ title: 'Işık 100%', target: { branchIds: [berlin.id] } });
  await hq.call(assignmentApi.cancel, {
    params: await assign({ title: 'Awning', target: { branchIds: [kadikoy.id] } }),
  });
  await assign({ title: 'Menu', due: { date: '2026-06-02', time: '10:00' } });
  const titles = async (query: object) =>
    (await hq.call(assignmentApi.list, { query: { sort: 'title', ...query } })).items.map(({ title }) => title);
  expect(await titles({ q: 'ISIK' })).toEqual(['Işık 100%']);
  expect(await titles({ q: '%' })).toEqual(['Işık 100%']);
  expect(await titles({ view: 'open' })).toEqual(['Işık 100%', 'Menu']);
  expect(await titles({ branchId: kadikoy.id })).toEqual(['Awning', 'Menu']);
  expect(await titles({ sort: 'due', limit: 1 })).toEqual(['Menu']);
  const { nextCursor } = await hq.call(assignmentApi.list, { query: { sort: 'title', limit: 2 } });
  expect(await titles({ cursor: nextCursor })).toEqual(['Menu']);
});
