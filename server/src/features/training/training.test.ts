import { randomUUID } from 'node:crypto';
import { curriculumApi, learnerApi, moduleApi } from '@branchline/domain/training/api';
import { expect, test } from 'vitest';
import { newFranchise } from '#testing/franchise';
import { uploadPhoto } from '#testing/media';
import { serverForThisFile } from '#testing/vitest-server';

const server = await serverForThisFile();
const quiz = Array.from({ length: 5 }, (_, at) => ({ q: `Question ${at}`, options: ['Yes', 'No'], answer: 0 }));
const MODULE = { title: 'Hygiene', kind: 'theory' as const, body: '# Wash', quiz, passMark: 70 };

async function school() {
  const franchise = await newFranchise(server);
  const { hq } = franchise;
  const branch = await franchise.addBranch();
  const second = await hq.call(moduleApi.create, { body: { ...MODULE, title: 'Till' } });
  const first = await hq.call(moduleApi.create, { body: MODULE });
  const curriculum = await hq.call(curriculumApi.create, { body: { role: 'staff', moduleIds: [first.id, second.id] } });
  const staff = await franchise.addPerson('staff', [branch]);
  const attempt = (answers: number[]) => staff.call(moduleApi.attempt, { params: first, body: { answers } });
  const course = () => staff.call(learnerApi.course, { params: { id: staff.id } });
  return { ...franchise, branch, first, second, curriculum, staff, attempt, course };
}

test('the server marks quizzes, and a pass and the best score stay', async () => {
  const { staff, first, attempt, course } = await school();
  expect(await course()).toMatchObject({ passed: 0, modules: [{ title: 'Hygiene', state: 'not_started' }, {}] });
  expect(await staff.call(moduleApi.begin, { params: first })).toMatchObject({ state: 'in_progress' });
  expect(await attempt([0, 0, 0, 1, 1])).toMatchObject({ state: 'in_progress', bestScore: 60 });
  expect(await attempt([0, 0, 0, 0, 1])).toMatchObject({ state: 'passed', bestScore: 80 });
  expect(await attempt([1, 1, 1, 1, 1])).toMatchObject({ state: 'passed', bestScore: 80, score: 0, passed: false });
  await expect(attempt([0])).rejects.toMatchObject({ status: 400 });
  expect(await course()).toMatchObject({ passed: 1, total: 2 });
});

test('only HQ receives answers', async () => {
  const { hq, staff, first, addPerson } = await school();
  for (const person of [staff, await addPerson('manager'), await addPerson('auditor')]) {
    const received = [await person.call(moduleApi.list), await person.call(moduleApi.read, { params: first })];
    expect(JSON.stringify(received)).not.toContain('answer');
    await expect(person.call(moduleApi.edit, { params: first, body: {} })).rejects.toMatchObject({ status: 403 });
  }
  expect((await hq.call(moduleApi.read, { params: first })).quiz).toEqual(quiz);
});

test('a curriculum keeps its order, leaves out archived modules and is the only one of its role', async () => {
  const { hq, first, second, curriculum, course } = await school();
  const setModules = (moduleIds: string[]) => hq.call(curriculumApi.edit, { params: curriculum, body: { moduleIds } });
  await setModules([second.id, first.id]);
  expect((await course()).modules).toMatchObject([{ title: 'Till' }, { title: 'Hygiene' }]);
  await hq.call(moduleApi.edit, { params: second, body: { archived: true } });
  expect(await course()).toMatchObject({ total: 1 });
  await expect(setModules([(await school()).first.id])).rejects.toMatchObject({ status: 404 });
  const another = hq.call(curriculumApi.create, { body: { role: 'staff', moduleIds: [] } });
  await expect(another).rejects.toMatchObject({ status: 409 });
});

test("managers follow their own branches' learners, and HQ everyone", async () => {
  const { hq, staff, branch, attempt, addBranch, addPerson } = await school();
  const manager = await addPerson('manager', [branch]);
  const other = await addPerson('staff', [await addBranch()]);
  await attempt([0, 0, 0, 0, 0]);
  const own = [{ id: staff.id, passed: 1, total: 2 }];
  expect((await manager.call(learnerApi.list)).items).toMatchObject(own);
  expect((await hq.call(learnerApi.list, { query: { branchId: branch.id } })).items).toMatchObject(own);
  expect((await hq.call(learnerApi.list)).items).toHaveLength(2);
  for (const person of [manager, staff]) {
    await expect(person.call(learnerApi.course, { params: { id: other.id } })).rejects.toMatchObject({ status: 403 });
  }
  const stranger = (await newFranchise(server)).hq;
  await expect(stranger.call(learnerApi.course, { params: { id: staff.id } })).rejects.toMatchObject({ status: 404 });
});

test('a module needs a quiz that can be answered, and a video module an uploaded video', async () => {
  const { hq, first } = await school();
  const faults = [
    { quiz: [] },
    { quiz: [{ q: 'Which?', options: ['Yes', 'No'], answer: 2 }] },
    { quiz: [{ q: 'Which?', options: ['Yes'], answer: 0 }] },
    { passMark: 101 },
    { kind: 'video' as const },
    { kind: 'video' as const, videoKey: randomUUID() },
    { kind: 'video' as const, videoKey: await uploadPhoto(hq) },
  ];
  for (const body of faults) {
    await expect(hq.call(moduleApi.create, { body: { ...MODULE, ...body } })).rejects.toMatchObject({ status: 400 });
    await expect(hq.call(moduleApi.edit, { params: first, body })).rejects.toMatchObject({ status: 400 });
  }
});
