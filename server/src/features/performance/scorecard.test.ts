import { assignmentApi } from '@branchline/domain/assignments/api';
import { performanceApi as api } from '@branchline/domain/performance/api';
import { PARTS } from '@branchline/domain/performance/measure';
import { changeSentence } from '@branchline/domain/performance/wording';
import { taskApi } from '@branchline/domain/tasks/api';
import { beforeEach, expect, test } from 'vitest';
import { newFranchise } from '#testing/franchise';
import { scoreRecords } from '#testing/score-records';
import { serverForThisFile } from '#testing/vitest-server';

const server = await serverForThisFile();
const WEEK = { from: '2026-06-01', to: '2026-06-07' };
beforeEach(() => server.setTime('2026-06-20T12:00:00Z'));

async function oneBranch() {
  const franchise = await newFranchise(server);
  const branch = await franchise.addBranch();
  const [manager, staff] = [
    await franchise.addPerson('manager', [branch]),
    await franchise.addPerson('staff', [branch]),
  ];
  const input = { params: { id: branch.id }, query: WEEK };
  const scorecard = () => manager.call(api.scorecard, input);
  return { ...franchise, branch, manager, staff, input, scorecard, add: scoreRecords(franchise, branch) };
}

test('a worked example: the score, why it changed, and the records behind each part', async () => {
  const { add, staff, manager, input, scorecard } = await oneBranch();
  await add.tasks('2026-05-27', 100, 0);
  await add.audit('2026-05-27', [
    ['Floor', 4, 'pass'],
    ['Bins', 1, 'fail'],
  ]);

  await add.tasks('2026-06-01', 200, 20);
  await add.tasks('2026-06-07', 12, 8);
  await add.tasks('2026-06-02', 0, 3, { cancelledAt: '2026-06-02T08:00:00Z' });
  await add.tasks('2026-06-02', 0, 2, { excusedAt: '2026-06-02T08:00:00Z' });
  await add.tasks('2026-06-02', 0, 4, { createdAt: '2026-06-02T13:00:00Z' });
  await add.audit('2026-06-02', [
    ['Floor', 5, 'pass'],
    ['Bins', 3, 'fail'],
    ['Terrace', 2, 'na'],
  ]);
  await add.audit('2026-06-03', [['Floor', 5, 'pass']]);
  await add.audit('2026-06-04', [['Terrace', 2, 'na']]);
  await add.issue('2026-06-01T09:00:00Z', 3, 24);
  await add.issue('2026-06-01T09:00:00Z', 3, 25);
  await add.issue('2026-06-02T09:00:00Z', 2, 70);
  await add.issue('2026-06-02T09:00:00Z', 1, null);
  for (const [day, late] of [0, 15, -10, 16, null].entries())
    await add.shift(staff.id, `2026-06-0${day + 1}T06:00:00Z`, late);

  const card = await scorecard();
  // 0.35 × 212/240 + 0.30 × (62.5 + 100)/200 + 0.20 × 2/4 + 0.15 × 3/5 = 0.742916…
  expect(card.current.score).toBeCloseTo(74.291667, 5);
  expect(card.tally.tasksOnTime).toEqual({ good: 212, total: 240 });
  expect(card.current.parts).toMatchObject({ auditScore: 81.25, issuesOnTime: 50, punctuality: 60 });
  // (35 × 100 + 30 × 80) / 65 = 90.769…
  expect(card.previous.score).toBeCloseTo(90.769231, 5);
  expect(changeSentence(card.change!)).toBe('Down 16.5: different parts measured −12.8, tasks −4.1, audits +0.4');
  expect(card.lapses).toEqual({ tasksOnTime: 28, auditScore: 1, issuesOnTime: 2, punctuality: 2 });

  for (const kind of PARTS) {
    const list = await manager.call(api.lapses, { ...input, query: { ...WEEK, kind } });
    expect([list.items.length, list.total]).toEqual([card.lapses[kind], card.lapses[kind]]);
  }
  const query = { ...WEEK, kind: 'tasksOnTime', limit: 20 } as const;
  const first = await manager.call(api.lapses, { ...input, query });
  const second = await manager.call(api.lapses, { ...input, query: { ...query, cursor: first.nextCursor! } });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(28);
  expect(await manager.call(api.lapsesCsv, { ...input, query: { ...WEEK, kind: 'punctuality' } })).toContain(
    '2026-06-04,Test staff,"In at 09:16, 16 min late",2026-06-04 09:00,2026-06-04 09:16',
  );
});

test('missing data is null, and a branch that does not use the clock has no punctuality', async () => {
  const { add, staff, scorecard } = await oneBranch();
  await add.shift(staff.id, '2026-06-02T06:00:00Z', null);
  expect(await scorecard()).toMatchObject({
    current: { score: null, parts: { tasksOnTime: null, auditScore: null, issuesOnTime: null, punctuality: null } },
    lapses: { punctuality: 0 },
    change: null,
    rank: null,
    footfall: { visitors: null, perRosteredHour: null },
  });
});

test('a record counts only once its outcome is known', async () => {
  const { add, scorecard } = await oneBranch();
  await add.tasks('2026-06-03', 1, 1);
  await add.issue('2026-06-02T12:00:00Z', 3, null);
  server.setTime('2026-06-03T12:00:00.000Z');
  expect((await scorecard()).current.parts).toMatchObject({ tasksOnTime: 100, issuesOnTime: null });
  server.setTime('2026-06-03T12:00:00.001Z');
  expect((await scorecard()).current.parts).toMatchObject({ tasksOnTime: 50, issuesOnTime: 0 });
});

test('a task created after its due time stays out of the score, however often it is sent back', async () => {
  const { add, hq, staff, branch, scorecard } = await oneBranch();
  await add.tasks('2026-06-02', 1, 0);
  server.setTime('2026-06-03T12:00:00.000Z');
  const body = { branchId: branch.id, title: 'Mop', dueAt: '2026-06-03T09:00:00.000Z' };
  let { id } = await hq.call(taskApi.create, { body });
  const onlyTheOther = { tally: { tasksOnTime: { good: 1, total: 1 } }, lapses: { tasksOnTime: 0 } };
  for (const date of ['2026-06-04', '2026-06-05']) {
    await staff.call(taskApi.complete, { params: { id }, body: {} });
    expect(await scorecard()).toMatchObject(onlyTheOther);
    const due = { date, time: '12:00' };
    ({ id } = await hq.call(assignmentApi.sendBack, { params: { id }, body: { note: 'Again', due } }));
    expect(await scorecard()).toMatchObject(onlyTheOther);
  }
  server.setTime('2026-06-06T12:00:00.000Z');
  expect(await scorecard()).toMatchObject(onlyTheOther);
});

test('new weights and targets apply to the past too, and only HQ sets them', async () => {
  const { add, hq, manager, scorecard } = await oneBranch();
  await add.tasks('2026-06-03', 4, 0);
  await add.issue('2026-06-02T12:00:00Z', 3, 30);
  expect((await scorecard()).current.score).toBeCloseTo(3500 / 55);

  const weights = { tasksOnTime: 1, auditScore: 0, issuesOnTime: 3, punctuality: 0 };
  await expect(manager.call(api.editSettings, { body: { weights } })).rejects.toMatchObject({ status: 403 });
  await hq.call(api.editSettings, { body: { weights } });
  expect((await scorecard()).current.score).toBe(25);

  const fixHours = { severity1: 168, severity2: 72, severity3: 48 };
  await Promise.all([hq.call(api.editSettings, { body: { fixHours } }), add.issue('2026-06-03T12:00:00Z', 3, 40)]);
  expect(await scorecard()).toMatchObject({ current: { score: 100 }, settings: { weights, fixHours } });

  const none = { tasksOnTime: 0, auditScore: 0, issuesOnTime: 0, punctuality: 0 };
  await expect(hq.call(api.editSettings, { body: { weights: none } })).rejects.toMatchObject({ status: 400 });
});

test('concurrent writers to one day lose no count', async () => {
  const { add, scorecard } = await oneBranch();
  await Promise.all(Array.from({ length: 12 }, () => add.tasks('2026-06-03', 2, 1)));
  expect((await scorecard()).tally.tasksOnTime).toEqual({ good: 24, total: 36 });
});

test('visitors are set against the people rostered in the same hours', async () => {
  const { add, staff, manager, input, scorecard } = await oneBranch();
  await add.shift(staff.id, '2026-06-01T06:00:00Z', 0);
  await add.shift(manager.id, '2026-06-01T09:30:00Z', 0);
  await add.traffic('2026-06-01', { 9: 10, 12: 60 });
  await add.traffic('2026-06-02', { 9: 30 });
  // Monday has 1 person at 09:00 and 1.5 at 12:00. Tuesday has no roster, so it is left out of the ratio.
  expect((await scorecard()).footfall).toEqual({ visitors: 100, perRosteredHour: 28 });
  const { cells } = await manager.call(api.staffing, input);
  expect(cells).toContainEqual(expect.objectContaining({ weekday: 1, hour: 12, people: 1.5, perPerson: 40 }));
  expect(cells).toContainEqual(expect.objectContaining({ weekday: 2, hour: 9, people: null, perPerson: null }));
});

test('a person’s card is for themselves, their managers and HQ', async () => {
  const { add, branch, hq, staff, manager, addBranch, addPerson } = await oneBranch();
  const colleague = await addPerson('staff', [branch]);
  await add.tasks('2026-06-10', 3, 1, { assigneeId: staff.id });
  await add.tasks('2026-06-10', 2, 0, { assigneeId: staff.id, doneBy: colleague.id });
  await add.shift(staff.id, '2026-06-10T06:00:00Z', 30);
  await add.shift(staff.id, '2026-05-10T06:00:00Z', 30);
  await add.audit('2026-06-11', [
    ['Floor', 3, 'pass'],
    ['Bins', 1, 'fail'],
  ]);

  const input = { params: { id: staff.id } };
  const card = { tasks: { good: 3, total: 4 }, lateClockIns: 1, trainingPassed: 0, branchAuditScore: 75 };
  for (const reader of [staff, manager, hq]) expect(await reader.call(api.person, input)).toMatchObject(card);
  const team = await manager.call(api.team, { params: { id: branch.id } });
  expect(team.items.find(({ userId }) => userId === staff.id)).toMatchObject(card);
  expect(team.items).toHaveLength(3);

  const outsiders = [colleague, await addPerson('auditor', [branch]), await addPerson('manager', [await addBranch()])];
  for (const reader of outsiders) await expect(reader.call(api.person, input)).rejects.toMatchObject({ status: 403 });
  await expect((await newFranchise(server)).hq.call(api.person, input)).rejects.toMatchObject({ status: 404 });
});

test('a period must be in order and at most 366 days long', async () => {
  const { hq } = await oneBranch();
  const ask = (from: string, to: string) => hq.call(api.scores, { query: { from, to } });
  await expect(ask('2026-06-02', '2026-06-01')).rejects.toMatchObject({ status: 400 });
  await expect(ask('2025-06-01', '2026-06-02')).rejects.toMatchObject({ message: 'Choose at most 366 days' });
  expect((await ask('2026-06-01', '2027-06-01')).items).toHaveLength(1);
});
