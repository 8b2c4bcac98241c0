import { randomUUID } from 'node:crypto';
import { branchApi } from '@branchline/domain/branches/api';
import type { Branch } from '@branchline/domain/branches/records';
import { planApi, templateApi, type TemplateInput } from '@branchline/domain/plans/api';
import { taskApi } from '@branchline/domain/tasks/api';
import { isOnTime } from '@branchline/domain/tasks/state';
import { expect, test } from 'vitest';
import { newFranchise } from '#testing/franchise';
import { serverForThisFile } from '#testing/vitest-server';

const server = await serverForThisFile();
const [MONDAY, TUESDAY] = ['2026-06-01', '2026-06-02'];
const OPEN_UP = { title: 'Open up', start: '08:00', end: '09:00', steps: ['Lights', 'Till'] };
const CLOSE_UP = { title: 'Close up', start: '22:00', end: '01:00', steps: [] };

async function chain(now: string, timeZone = 'UTC') {
  server.setTime(now);
  const franchise = await newFranchise(server);
  const { hq, inDatabase } = franchise;
  const branch = await franchise.addBranch({ timeZone });
  const body = { name: 'Daily', target: { all: true }, weekdays: [1, 2, 3, 4, 5, 6, 7], tasks: [CLOSE_UP, OPEN_UP] };
  return {
    ...franchise,
    branch,
    schedule: (fields: Partial<TemplateInput> = {}, by = hq) =>
      by.call(templateApi.create, { body: { ...body, ...fields } }),
    plan: (date: string, { id } = branch) => hq.call(planApi.read, { params: { id, date } }),
    /** The dates of the branch's tasks. Unlike opening a plan, listing generates nothing. */
    dates: async ({ id } = branch) =>
      (await hq.call(taskApi.list, { query: { branchId: id } })).items.map(({ date }) => date),
    close: (fields: Partial<Pick<Branch, 'closures' | 'handSet' | 'hours'>>) =>
      inDatabase(async (work) => {
        const values = Object.fromEntries(
          Object.entries(fields).map(([name, value]) => [name, value && JSON.stringify(value)]),
        );
        await work.db.updateTable('branches').set(values).where('id', '=', branch.id).execute();
        await work.announce('branchesChanged', { branchIds: [branch.id] });
      }),
  };
}
async function sweepAt(now: string): Promise<void> {
  server.setTime(now);
  await server.sweep();
}

test('a plan lists its tasks in order, once, however many open or generate it together', async () => {
  const { hq, branch, schedule, plan } = await chain('2026-05-31T12:00:00Z');
  await schedule({ target: undefined, branchIds: [branch.id], weekdays: [1] });
  const params = { id: branch.id, date: MONDAY };
  await Promise.all([plan(MONDAY), hq.call(planApi.generate, { params }), hq.call(planApi.generate, { params })]);
  expect(await plan(MONDAY)).toMatchObject({
    percent: 0,
    tasks: [
      { title: 'Open up', state: 'pending', dueAt: '2026-06-01T09:00:00.000Z' },
      { title: 'Close up', state: 'pending', dueAt: '2026-06-02T01:00:00.000Z', date: MONDAY },
    ],
  });
  for (const date of [TUESDAY, '2026-05-25', '2027-06-07'])
    expect(await plan(date)).toMatchObject({ tasks: [], percent: null });
});

test.each([
  ['Europe/Istanbul', '2026-05-31T21:04:00Z', '2026-05-31T21:30:00Z'],
  ['America/Los_Angeles', '2026-06-01T07:04:00Z', '2026-06-02T01:30:00Z'],
])('the sweep makes Monday’s plan after 00:05 in %s', async (timeZone, tooEarly, monday) => {
  const { schedule, dates } = await chain('2026-05-31T12:00:00Z', timeZone);
  await schedule({ weekdays: [1], tasks: [OPEN_UP] });
  await sweepAt(tooEarly);
  expect(await dates()).toEqual([]);
  await sweepAt(monday);
  expect(await dates()).toEqual([MONDAY]);
});

test('each date gets one plan through a missing 00:05 and downtime, and missed days are not filled in', async () => {
  const { schedule, dates } = await chain('2026-04-23T12:00:00Z', 'Africa/Cairo');
  await schedule({ tasks: [OPEN_UP] });
  for (const now of ['23T12:01', '23T21:59', '23T22:06', '23T22:07', '24T21:30', '24T21:31', '27T10:00']) {
    await sweepAt(`2026-04-${now}:00Z`);
  }
  expect(await dates()).toEqual(['2026-04-23', '2026-04-24', '2026-04-25', '2026-04-27']);
});

test('due times follow the branch’s clock through a clock change, and weekday 7 is Sunday', async () => {
  const { hq, schedule, plan } = await chain('2026-03-27T12:00:00Z', 'Europe/Berlin');
  await schedule({ tasks: [OPEN_UP] });
  await schedule({ weekdays: [7], tasks: [CLOSE_UP] });
  expect((await plan('2026-03-28')).tasks).toMatchObject([{ dueAt: '2026-03-28T08:00:00.000Z' }]);
  const { tasks } = await plan('2026-03-29');
  expect(tasks).toMatchObject([{ dueAt: '2026-03-29T07:00:00.000Z' }, { title: 'Close up' }]);

  server.setTime('2026-03-29T07:01:00Z');
  const finished = await hq.call(taskApi.complete, { params: tasks[0]! });
  expect([finished.state, isOnTime(finished), (await plan('2026-03-29')).percent]).toEqual(['done', false, 50]);
});

test('a region’s schedule reaches branches that join it later, and leaves those that move away', async () => {
  const { hq, schedule, addBranch, plan, dates } = await chain('2026-06-01T06:00:00Z');
  await schedule({ target: { regions: ['Asia'] }, tasks: [OPEN_UP] });
  const joined = await addBranch({ name: 'Moda', region: 'Asia' });
  expect([await dates(), await dates(joined)]).toEqual([[], [MONDAY]]);
  expect((await plan(TUESDAY, joined)).tasks).toHaveLength(1);
  await hq.call(branchApi.edit, { params: joined, body: { region: 'Europe' } });
  expect([(await plan(MONDAY, joined)).tasks.length, (await plan(TUESDAY, joined)).tasks.length]).toEqual([1, 0]);
});

test('a schedule for many branches is rolled out by the next sweep', async () => {
  const { hq, schedule, addBranch } = await chain('2026-06-01T06:00:00Z');
  await Promise.all(Array.from({ length: 60 }, (_, index) => addBranch({ name: `Branch ${index}` })));
  await sweepAt('2026-06-01T06:01:00Z');
  await schedule({ tasks: [OPEN_UP] });
  await sweepAt('2026-06-01T06:02:00Z');
  expect((await hq.call(taskApi.list, { query: { date: MONDAY } })).items).toHaveLength(61);
});

test('an edit changes only future, untouched tasks, and work on what it withdrew is still accepted', async () => {
  const { hq, schedule, plan } = await chain('2026-06-01T12:00:00Z');
  const template = await schedule();
  const [tuesday, wednesday] = [await plan(TUESDAY), await plan('2026-06-03')];
  const started = wednesday.tasks[0]!;
  await hq.call(taskApi.tick, { params: { id: started.id, stepId: started.steps[0]!.id }, body: { done: true } });

  const renamed = { ...OPEN_UP, id: template.tasks[1]!.id, title: 'Unlock', end: '09:30', steps: ['Till', 'Door'] };
  const added = { id: randomUUID(), title: 'Lunch', start: '13:00', end: '14:00' };
  await hq.call(templateApi.edit, { params: template, body: { tasks: [renamed, added] } });
  const titles = async (date: string) => (await plan(date)).tasks.map(({ title }) => title);
  expect(await titles(MONDAY)).toEqual(['Open up', 'Lunch']);
  expect(await titles('2026-06-03')).toEqual(['Open up', 'Lunch']);
  expect((await plan(TUESDAY)).tasks).toMatchObject([
    {
      id: tuesday.tasks[0]!.id,
      title: 'Unlock',
      dueAt: '2026-06-02T09:30:00.000Z',
      steps: [{ id: tuesday.tasks[0]!.steps[1]!.id }, { text: 'Door' }, { text: 'Lights', withdrawn: true }],
    },
    { title: 'Lunch' },
  ]);

  await hq.call(taskApi.complete, { params: tuesday.tasks[1]! });
  await hq.call(templateApi.edit, { params: template, body: { archived: true } });
  expect(await plan(TUESDAY)).toMatchObject({ percent: 100, tasks: [{ title: 'Close up' }] });
  await hq.call(templateApi.edit, { params: template, body: { archived: false } });
  expect(await titles(TUESDAY)).toEqual(['Unlock', 'Lunch', 'Close up']);
});

test('a day that is shut gets no tasks, and closing excuses the unstarted ones that fall due within it', async () => {
  const { hq, schedule, plan, close } = await chain('2026-06-01T06:00:00Z');
  await schedule({ tasks: [OPEN_UP, { ...OPEN_UP, title: 'Stock' }, { ...CLOSE_UP, end: '23:00' }] });
  const excused = async (date: string) => (await plan(date)).tasks.map((task) => task.excusedAt !== null);
  const [first] = (await plan(MONDAY)).tasks;
  await plan(TUESDAY);
  await hq.call(taskApi.tick, { params: { id: first!.id, stepId: first!.steps[0]!.id }, body: { done: true } });

  const by = { note: '', by: hq.id, at: '2026-06-01T06:00:00.000Z', until: '2026-06-01T12:00:00.000Z' };
  await close({
    handSet: { status: 'closed', ...by },
    closures: [{ id: randomUUID(), from: TUESDAY, to: '2026-06-03', note: '' }],
  });
  expect(await excused(MONDAY)).toEqual([false, true, false]);
  expect(await plan(TUESDAY)).toMatchObject({ closed: true, percent: null });
  expect(await excused('2026-06-03')).toEqual([]);

  server.setTime('2026-06-01T10:00:00Z');
  await close({ handSet: null, closures: [], hours: [[OPEN_UP], [OPEN_UP], [OPEN_UP], [], [], [], []] });
  expect(await excused(MONDAY)).toEqual([false, true, false]);
  expect(await excused(TUESDAY)).toEqual([false, false, false]);
  expect(await plan('2026-06-04')).toMatchObject({ closed: true, tasks: [] });
});

test('a manager schedules only within their branches, and sees no other branch in HQ’s schedules', async () => {
  const { hq, branch, addBranch, addPerson, schedule } = await chain('2026-06-01T06:00:00Z');
  const other = await addBranch({ name: 'Other' });
  const manager = await addPerson('manager', [branch]);
  const both = { target: undefined, branchIds: [branch.id, other.id] };
  await expect(schedule(both, manager)).rejects.toMatchObject({ status: 403 });
  await expect(schedule({ branchIds: [randomUUID()] })).rejects.toMatchObject({ status: 404 });
  await expect(schedule({ target: {} })).rejects.toMatchObject({ status: 400 });
  expect(await schedule({}, manager)).toMatchObject({ branchIds: [branch.id], editable: true });

  const [shared, foreign] = [await schedule(both), await schedule({ ...both, branchIds: [other.id] })];
  expect(await manager.call(templateApi.read, { params: shared })).toMatchObject({
    branchIds: [branch.id],
    editable: false,
  });
  await expect(manager.call(templateApi.edit, { params: shared, body: { name: 'Mine' } })).rejects.toMatchObject({
    status: 403,
  });
  await expect(manager.call(templateApi.read, { params: foreign })).rejects.toMatchObject({ status: 403 });
  await expect(manager.call(planApi.read, { params: { id: other.id, date: MONDAY } })).rejects.toMatchObject({
    status: 403,
  });
  expect([(await manager.call(templateApi.list)).items.length, (await hq.call(templateApi.list)).items.length]).toEqual(
    [2, 3],
  );
});
