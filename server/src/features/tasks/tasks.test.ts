import { randomUUID } from 'node:crypto';
import { taskApi, type NewTask } from '@branchline/domain/tasks/api';
import type { PlanTask } from '@branchline/domain/tasks/records';
import { freshSteps } from '@branchline/domain/tasks/state';
import { expect, test } from 'vitest';
import { alertTitles } from '#testing/alerts-of';
import { newFranchise, type Person } from '#testing/franchise';
import { uploadPhoto } from '#testing/media';
import { serverForThisFile } from '#testing/vitest-server';

const server = await serverForThisFile();
const at = (time: string, day = '01'): string => `2026-06-${day}T${time}:00.000Z`;

async function shop() {
  server.setTime(at('09:00'));
  const franchise = await newFranchise(server);
  const branch = await franchise.addBranch();
  const manager = await franchise.addPerson('manager', [branch], 'Mina');
  const [ada, ben] = [
    await franchise.addPerson('staff', [branch], 'Ada'),
    await franchise.addPerson('staff', [branch], 'Ben'),
  ];
  const give = (fields: Partial<NewTask> = {}, from = franchise.hq) =>
    from.call(taskApi.create, { body: { branchId: branch.id, dueAt: at('12:00'), title: 'Posters', ...fields } });
  return { ...franchise, branch, manager, ada, ben, give, heard: (person: Person) => alertTitles(franchise, person) };
}
const tick = (person: Person, task: PlanTask, index: number, editedAt?: string, done = true) =>
  person.call(taskApi.tick, { params: { id: task.id, stepId: task.steps[index]!.id }, body: { done, editedAt } });

test('a task takes its date from the branch and its title from the description, and is announced once', async () => {
  const { give, ada, manager, heard } = await shop();
  const fields = {
    id: randomUUID(),
    title: undefined,
    description: 'Clean the oven\nAll of it',
    assigneeId: ada.id,
    steps: ['A'],
  };
  const [task] = await Promise.all([1, 2].map(() => give({ ...fields, dueAt: at('21:30') })));
  expect(task).toMatchObject({
    title: 'Clean the oven',
    date: '2026-06-02',
    state: 'pending',
    steps: freshSteps(fields.id, ['A']),
  });
  expect(await heard(ada)).toEqual(['New task: Clean the oven']);
  expect(await heard(manager)).toEqual([]);
});

test('a task for anyone reaches the manager and those on shift, or else its sender hears that nobody was told', async () => {
  const { give, ada, ben, manager, hq, branch, addBranch, inDatabase, heard } = await shop();
  const shift = {
    id: randomUUID(),
    branchId: branch.id,
    userId: ada.id,
    start: at('08:00'),
    end: at('16:00'),
    date: '2026-06-01',
  };
  await inDatabase(({ db }) => db.insertInto('shifts').values(shift).execute());
  await give();
  await give({ branchId: (await addBranch({ name: 'Empty' })).id });
  expect(await Promise.all([manager, ada, ben, hq].map(heard))).toEqual([
    ['New task: Posters'],
    ['New task: Posters'],
    [],
    ['Nobody to notify: Posters'],
  ]);
});

test('two people tick different steps offline, both ticks survive, and done never moves back', async () => {
  const { give, ada, ben, manager } = await shop();
  const task = await give({ steps: ['A', 'B', 'C'] });
  server.setTime(at('14:00'));
  await Promise.all([tick(ada, task, 0, at('10:00')), tick(ben, task, 1, at('11:00'))]);
  const read = await ada.call(taskApi.read, { params: task });
  expect(read.steps.map((step) => step.doneBy)).toEqual([ada.id, ben.id, null]);
  expect(read.state).toBe('overdue');

  expect(await tick(ada, task, 2, at('10:30'))).toMatchObject({ state: 'done', doneAt: at('11:00'), doneBy: ben.id });
  await expect(tick(ada, task, 0, undefined, false)).rejects.toMatchObject({ status: 409 });
  await expect(manager.call(taskApi.edit, { params: task, body: { state: 'pending' } })).rejects.toMatchObject({
    status: 409,
  });
  expect(await ada.call(taskApi.complete, { params: task })).toMatchObject({ doneAt: at('11:00') });
});

test('of two people who claim at once, one gets the task and can hand it on', async () => {
  const { give, ada, ben, heard } = await shop();
  const params = await give();
  const claims = await Promise.allSettled([ada, ben].map((person) => person.call(taskApi.claim, { params })));
  const [winner, loser] = claims[0]!.status === 'fulfilled' ? [ada, ben] : [ben, ada];
  expect(claims.filter((claim) => claim.status === 'rejected')).toMatchObject([{ reason: { status: 409 } }]);

  const body = { assigneeId: loser.id };
  await expect(loser.call(taskApi.edit, { params, body })).rejects.toMatchObject({ status: 403 });
  await winner.call(taskApi.edit, { params, body });
  expect(await heard(loser)).toEqual([`From ${winner.name}: Posters`]);
  expect((await loser.call(taskApi.mine)).items).toMatchObject([{ id: params.id }]);
});

test('proof, a block, comments and the finish make the history, and reach the sender once each', async () => {
  const { give, hq, ada, ben, heard } = await shop();
  const params = await give({ proofRequired: true, approvalRequired: true, assigneeId: ada.id });
  expect(await hq.call(taskApi.see, { params })).toMatchObject({ seenAt: null });
  const comment = { id: randomUUID(), text: 'Which window?' };
  const photo = await uploadPhoto(ada);
  for (let repeat = 0; repeat < 2; repeat += 1) {
    await ada.call(taskApi.see, { params });
    await ada.call(taskApi.block, { params, body: { reason: 'Materials not delivered' } });
    await ada.call(taskApi.comment, { params, body: comment });
  }
  await expect(ada.call(taskApi.complete, { params })).rejects.toMatchObject({ status: 409, code: 'proof_needed' });
  await expect(ada.call(taskApi.prove, { params, body: { add: [randomUUID()] } })).rejects.toMatchObject({
    status: 400,
  });
  await ada.call(taskApi.prove, { params, body: { add: [photo] } });
  expect(await ada.call(taskApi.complete, { params })).toMatchObject({
    state: 'done',
    approval: 'pending',
    blockedReason: null,
  });

  const { history } = await hq.call(taskApi.read, { params });
  expect(history.map(({ kind }) => kind)).toEqual(['seen', 'blocked', 'comment', 'proof_added', 'done']);
  expect(await heard(hq)).toEqual(['Blocked: Posters', 'Comment: Posters', 'To approve: Posters']);
  expect((await ben.send('GET', `/media/${photo}`)).status).toBe(200);
  expect(await hq.call(taskApi.summary)).toEqual({ waiting: 1, overdue: 0, open: 0 });
});

test('edits merge field by field, and a completion that crosses a cancel is kept', async () => {
  const { give, hq, manager, ada } = await shop();
  const params = await give();
  server.setTime(at('11:00'));
  await hq.call(taskApi.edit, { params, body: { title: 'Later', editedAt: at('10:30') } });
  const body = { title: 'Earlier', dueAt: at('12:00', '03'), editedAt: at('10:00') };
  expect(await manager.call(taskApi.edit, { params, body })).toMatchObject({ title: 'Later', date: '2026-06-03' });
  await expect(manager.call(taskApi.edit, { params, body: { cancelled: true } })).rejects.toMatchObject({
    status: 403,
  });
  await hq.call(taskApi.edit, { params, body: { cancelled: true } });
  expect(await ada.call(taskApi.complete, { params, body: { at: at('10:45') } })).toMatchObject({
    state: 'done',
    counted: true,
  });
});

test('unfinished work stays in the branch’s list on later days, and lists filter, search and page', async () => {
  const { give, hq, ada, branch } = await shop();
  const [late, finished] = [await give({ title: '100% late' }), await give({ title: 'Finished' })];
  await give({ title: 'Next week', dueAt: at('12:00', '09') });
  await ada.call(taskApi.complete, { params: finished });
  server.setTime(at('09:00', '04'));
  const titles = async (query: object) => (await hq.call(taskApi.list, { query })).items.map(({ title }) => title);
  const agenda = () => ada.call(taskApi.agenda, { query: { branchId: branch.id } });
  expect(await agenda()).toMatchObject({ date: '2026-06-04', tasks: [{ state: 'overdue' }, { title: 'Next week' }] });
  expect(await titles({ view: 'overdue' })).toEqual(['100% late']);
  expect(await titles({ q: '%' })).toEqual(['100% late']);
  expect(await titles({ q: 'KADIKOY', state: 'done' })).toEqual(['Finished']);
  expect(await titles({ cursor: (await hq.call(taskApi.list, { query: { limit: 2 } })).nextCursor })).toEqual([
    'Next week',
  ]);

  await ada.call(taskApi.complete, { params: late });
  expect((await agenda()).tasks[0]).toMatchObject({ id: late.id, state: 'done' });
});

test('someone who leaves has their open tasks released, and keeps those they finished', async () => {
  const { give, hq, manager, ada, inDatabase, heard } = await shop();
  const [open, done] = [await give({ assigneeId: ada.id }), await give({ assigneeId: ada.id })];
  await ada.call(taskApi.complete, { params: done });
  await inDatabase((work) => work.announce('personLeft', { userId: ada.id, branchIds: null }));
  expect(await hq.call(taskApi.read, { params: open })).toMatchObject({
    assigneeId: null,
    history: [{ kind: 'released' }],
  });
  expect(await hq.call(taskApi.read, { params: done })).toMatchObject({ assigneeId: ada.id });
  expect(await heard(manager)).toEqual(['1 task to hand out']);
});

test('tasks keep to their branch and organisation', async () => {
  const { give, addBranch, manager, ada } = await shop();
  const branchId = (await addBranch({ name: 'Other' })).id;
  const params = await give({ branchId });
  const stranger = (await newFranchise(server)).hq;
  const status = (call: Promise<unknown>) => call.catch((error: { status: number }) => error.status);
  expect(await status(give({}, ada))).toBe(403);
  expect(await status(give({ branchId }, manager))).toBe(403);
  expect(await status(give({ branchId, assigneeId: ada.id }))).toBe(400);
  expect(await status(give({ assigneeId: stranger.id }))).toBe(404);
  expect(await status(give({ steps: Array<string>(101).fill('Step') }))).toBe(400);
  expect(await status(ada.call(taskApi.complete, { params }))).toBe(403);
  expect(await status(stranger.call(taskApi.read, { params }))).toBe(404);
  expect((await ada.call(taskApi.list)).items).toEqual([]);
});
