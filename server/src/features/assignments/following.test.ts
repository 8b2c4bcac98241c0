import { assignmentApi } from '@branchline/domain/assignments/api';
import { countStages, stageOf } from '@branchline/domain/assignments/stages';
import { issueApi } from '@branchline/domain/issues/api';
import { taskApi } from '@branchline/domain/tasks/api';
import type { PlanTask } from '@branchline/domain/tasks/records';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MONDAY_MORNING, smallChain } from '#testing/assignments';
import type { Person } from '#testing/franchise';
import { serverForThisFile } from '#testing/vitest-server';

const server = await serverForThisFile();
const TUESDAY = '2026-06-02T06:00:00.000Z';
const SATURDAY_AT_TEN = { date: '2026-06-06', time: '10:00' };

async function tickAll(person: Person, task: PlanTask, editedAt?: string): Promise<void> {
  for (const step of task.steps) {
    await person.call(taskApi.tick, { params: { id: task.id, stepId: step.id }, body: { done: true, editedAt } });
  }
}

test('the counts equal a recount from the tasks, whatever has happened to them', async () => {
  const { assign, tasksOf, inDatabase, hq } = await smallChain(server);
  const params = await assign();
  const tasks = await tasksOf(params);
  const time = fc.constantFrom('2026-05-31T00:00:00.000Z', MONDAY_MORNING, TUESDAY);
  const perhaps = fc.option(time, { freq: 2 });
  const progress = fc.record({
    ...{ dueAt: time, doneAt: perhaps, seenAt: perhaps, startedAt: perhaps, cancelledAt: perhaps, excusedAt: perhaps },
    approval: fc.constantFrom(null, 'pending' as const, 'approved' as const),
    blockedReason: fc.constantFrom(null, null, 'No ladder'),
    lateBefore: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.tuple(progress, progress, progress), async (states) => {
      await inDatabase(async ({ db }) => {
        for (const [index, state] of states.entries())
          await db.updateTable('tasks').set(state).where('id', '=', tasks[index]!.id).execute();
      });
      const recount = countStages(states.map((state) => ({ stage: stageOf(state, MONDAY_MORNING) })));
      expect((await hq.call(assignmentApi.read, { params })).counts).toEqual(recount);
      expect((await hq.call(assignmentApi.tracking, { params })).counts).toEqual(recount);
    }),
    { seed: 5, numRuns: 60 },
  );
});

test('tracking puts trouble first, by branch and by region, and exports it', async () => {
  const { assign, taskAt, addBranch, hq, staff, kadikoy, moda, berlin } = await smallChain(server);
  const odd = await addBranch({ name: '=1+1' });
  const params = await assign();
  await staff.call(taskApi.complete, { params: await taskAt(params, kadikoy) });
  server.setTime('2026-06-05T07:30:00Z');
  const branchesIn = async (query: object) =>
    (await hq.call(assignmentApi.tracking, { params, query })).items.map((task) => task.branchId);
  expect(await branchesIn({})).toEqual([odd.id, moda.id, berlin.id, kadikoy.id]);
  expect(await branchesIn({ limit: 2, cursor: '2' })).toEqual([berlin.id, kadikoy.id]);
  expect(await branchesIn({ region: 'Istanbul', stage: 'overdue' })).toEqual([moda.id]);
  expect(await branchesIn({ withoutRegion: true })).toEqual([odd.id]);
  expect(await branchesIn({ q: 'kadikoy' })).toEqual([kadikoy.id]);
  const { regions } = await hq.call(assignmentApi.tracking, { params });
  expect(regions.at(-1)).toMatchObject({ region: 'Istanbul', counts: { total: 2, done: 1, overdue: 1 } });

  const csv = await hq.call(assignmentApi.results, { params });
  expect(csv).toContain(
    'Kadıköy,,Istanbul,Europe/Istanbul,Done on time,,2026-06-05 10:00,2026-06-01 09:00,Selin,0,No,',
  );
  expect(csv).toContain(`"'=1+1"`);
});

test('work that is sent back stays done, and its redo counts in its place', async () => {
  const { assign, taskAt, tasksOf, alertsOf, hq, manager, staff, kadikoy } = await smallChain(server);
  const params = await assign({ target: { branchIds: [kadikoy.id] }, steps: ['Hang'], approvalRequired: true });
  const first = await taskAt(params, kadikoy);
  const body = { note: 'It is upside down', due: SATURDAY_AT_TEN };
  await expect(hq.call(assignmentApi.sendBack, { params: first, body })).rejects.toMatchObject({ status: 409 });
  server.setTime('2026-06-05T09:00:00Z');
  await tickAll(staff, first);
  await expect(manager.call(assignmentApi.approve, { body: { taskIds: [first.id] } })).rejects.toMatchObject({
    status: 403,
  });

  const redo = await hq.call(assignmentApi.sendBack, { params: first, body });
  expect(await hq.call(assignmentApi.sendBack, { params: first, body })).toEqual(redo);
  expect(redo).toMatchObject({ state: 'pending', redoOfId: first.id, countedOn: first.date, steps: [{ done: false }] });
  expect(await tasksOf(params)).toContainEqual(
    expect.objectContaining({ id: first.id, state: 'done', redoId: redo.id }),
  );
  expect(await alertsOf(staff, 'Sent back')).toEqual(['Sent back: Put up the posters | Kadıköy · It is upside down']);

  await tickAll(staff, redo);
  const counts = async () => (await hq.call(assignmentApi.read, { params })).counts;
  expect(await counts()).toMatchObject({ total: 1, done: 1, awaitingApproval: 1 });
  const approve = () => hq.call(assignmentApi.approve, { body: { taskIds: [first.id, redo.id] } });
  expect([await approve(), await approve()]).toEqual([{ approved: 1 }, { approved: 0 }]);
  expect(await counts()).toMatchObject({ total: 1, doneLate: 1 });
});

test('branches blocked for one reason are one problem, to extend, excuse or log', async () => {
  const { assign, taskAt, inDatabase, hq, kadikoy, moda, berlin } = await smallChain(server);
  const params = await assign();
  const [first, second, third] = await Promise.all(
    [kadikoy, moda, berlin].map(async (branch) => (await taskAt(params, branch)).id),
  );
  await inDatabase(async ({ db }) => {
    await db.updateTable('tasks').set({ blockedReason: 'Posters not delivered' }).execute();
    await db.updateTable('tasks').set({ blockedReason: 'posters not delivered!' }).where('id', '=', second!).execute();
  });
  const { blockers } = await hq.call(assignmentApi.tracking, { params });
  expect(blockers).toEqual([{ reason: 'Posters not delivered', taskIds: [third, first, second] }]);

  await hq.call(assignmentApi.extend, { params, body: { taskIds: [first!], due: SATURDAY_AT_TEN } });
  expect(await taskAt(params, kadikoy)).toMatchObject({ blockedReason: null, dueAt: '2026-06-06T07:00:00.000Z' });
  await hq.call(assignmentApi.excuse, { params, body: { taskIds: [second!] } });
  const raise = () => hq.call(assignmentApi.raiseIssues, { params, body: { taskIds: [third!] } });
  await raise();
  expect((await raise()).counts).toMatchObject({ blocked: 0, excused: 2 });
  expect((await hq.call(issueApi.list)).items).toMatchObject([{ branchId: berlin.id, title: 'Posters not delivered' }]);
});

test('work finished offline before a cancel is kept', async () => {
  const { assign, taskAt, alertsOf, hq, manager, staff, kadikoy } = await smallChain(server);
  const params = await assign({ steps: ['Strip', 'Hang'] });
  const held = await taskAt(params, kadikoy);
  server.setTime(TUESDAY);
  await hq.call(assignmentApi.cancel, { params });
  await hq.call(assignmentApi.cancel, { params });
  await tickAll(staff, held, MONDAY_MORNING);
  expect((await hq.call(assignmentApi.read, { params })).counts).toMatchObject({ doneOnTime: 1, cancelled: 2 });
  expect(await alertsOf(manager, 'Cancelled')).toHaveLength(1);
  await expect(hq.call(assignmentApi.edit, { params, body: { title: 'New' } })).rejects.toMatchObject({ status: 409 });
});

test('an edit leaves finished work alone, also work that was finished offline before it', async () => {
  const { assign, taskAt, alertsOf, hq, manager, staff, kadikoy, moda, berlin } = await smallChain(server);
  const params = await assign({ steps: ['Strip', 'Hang'] });
  const held = await taskAt(params, kadikoy);
  await tickAll(hq, await taskAt(params, berlin));
  server.setTime(TUESDAY);
  const body = { title: 'Hang the posters', steps: ['Hang', 'Light'], proofRequired: true };
  await hq.call(assignmentApi.edit, { params, body });
  await hq.call(assignmentApi.edit, { params, body });
  await tickAll(staff, held, MONDAY_MORNING);

  expect(await taskAt(params, berlin)).toMatchObject({ title: 'Put up the posters', state: 'done' });
  expect(await taskAt(params, kadikoy)).toMatchObject({ state: 'done', doneAt: MONDAY_MORNING, doneBy: staff.id });
  const open = await taskAt(params, moda);
  expect(open.steps.filter((step) => !step.withdrawn).map((step) => step.text)).toEqual(['Hang', 'Light']);
  expect(await alertsOf(manager, 'Task changed')).toEqual([
    'Task changed: Hang the posters | 2 branches · Changed: title, steps, photo proof',
  ]);
});

test('extending, adding branches and reminding reach only those they concern', async () => {
  const { assign, taskAt, tasksOf, alertsOf, hq, manager, staff, kadikoy, moda, berlin } = await smallChain(server);
  const params = await assign({ target: { regions: ['Istanbul'] } });
  await staff.call(taskApi.complete, { params: await taskAt(params, kadikoy) });
  const earlier = { due: { date: '2026-06-02', time: '10:00' } };
  await expect(hq.call(assignmentApi.extend, { params, body: earlier })).rejects.toMatchObject({ status: 400 });
  for (let attempt = 0; attempt < 2; attempt += 1) {
    await hq.call(assignmentApi.extend, { params, body: { due: SATURDAY_AT_TEN } });
    await hq.call(assignmentApi.addBranches, { params, body: { target: { all: true } } });
    await hq.call(assignmentApi.remind, { params });
  }
  expect(await tasksOf(params)).toHaveLength(3);
  const dates = await Promise.all([kadikoy, moda, berlin].map(async (branch) => (await taskAt(params, branch)).date));
  expect(dates).toEqual(['2026-06-05', '2026-06-06', '2026-06-06']);
  expect(await alertsOf(manager, 'More time')).toEqual([
    'More time: Put up the posters | Moda · Now due Sat 6 Jun 10:00',
  ]);
  expect(await alertsOf(manager, 'Reminder')).toEqual([expect.stringContaining('| Moda ·')]);
});

test('of two people claiming at once, one gets the task', async () => {
  const { assign, taskAt, manager, staff, kadikoy } = await smallChain(server);
  const params = await taskAt(await assign(), kadikoy);
  const claims = await Promise.allSettled([manager, staff].map((person) => person.call(taskApi.claim, { params })));
  expect(claims.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});
