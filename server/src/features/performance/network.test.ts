import { randomUUID } from 'node:crypto';
import { performanceApi as api } from '@branchline/domain/performance/api';
import type { Measure } from '@branchline/domain/performance/measure';
import { beforeEach, expect, test } from 'vitest';
import { insertMany } from '#server/platform/database/bulk';
import { newFranchise } from '#testing/franchise';
import { scoreRecords } from '#testing/score-records';
import { serverForThisFile } from '#testing/vitest-server';
import { sendMondayDigests } from './digest';

const server = await serverForThisFile();
const query = { from: '2026-06-01', to: '2026-06-07' };
beforeEach(() => server.setTime('2026-06-20T12:00:00Z'));

/** A branch for each pair of tasks on time out of ten: in the week before, and in the week asked for. */
async function chainOf(...weeks: [before: number, now: number][]) {
  const franchise = await newFranchise(server);
  const branches = [];
  for (const [index, [before, now]] of weeks.entries()) {
    const fields = { name: `Shop ${index}`, region: index < 2 ? 'North' : 'South', tags: index % 2 ? ['Mall'] : [] };
    const branch = await franchise.addBranch(fields);
    const add = scoreRecords(franchise, branch);
    await add.tasks('2026-05-28', before, 10 - before);
    await add.tasks('2026-06-04', now, 10 - now);
    branches.push({ ...branch, add });
  }
  return { ...franchise, branches };
}
const sixShops = () => chainOf([5, 10], [9, 8], [8, 8], [10, 6], [7, 7], [4, 3]);

test('equal scores share a rank, and a thin record is scored but not ranked', async () => {
  const franchise = await sixShops();
  await scoreRecords(franchise, await franchise.addBranch({ name: 'Thin' })).tasks('2026-06-04', 4, 0);
  await franchise.addBranch({ name: 'Unused' });
  const { items } = await franchise.hq.call(api.scores, { query });
  expect(items.map(({ score }) => score)).toEqual([100, 80, 80, 70, 60, 30, 100, null]);
  expect(items.map(({ rank }) => rank)).toEqual([1, 2, 2, 4, 5, 6, null, null]);
  expect(items.map(({ previousRank }) => previousRank)).toEqual([5, 2, 3, 4, 1, 6, null, null]);
});

test('the ranking has pages, filters, region totals, risers and fallers', async () => {
  const { hq, branches } = await sixShops();
  const names = (rows: { name: string }[]) => rows.map(({ name }) => name.slice(5)).join('');
  const ranking = await hq.call(api.ranking, { query: { ...query, limit: 4 } });
  expect(ranking).toMatchObject({ total: 6, median: 75, belowTarget: 5 });
  expect(ranking.items[0]!.spark).toEqual([50, 50, 50, 100, 100, 100, 100]);
  expect([ranking.items, ranking.risers, ranking.fallers].map(names)).toEqual(['0124', '0', '351']);
  expect(ranking.regions).toMatchObject([
    { region: 'North', branches: 2, value: 90, previousValue: 70 },
    { region: 'South', branches: 4, value: 60, previousValue: 72.5 },
  ]);
  expect(names((await hq.call(api.ranking, { query: { ...query, cursor: ranking.nextCursor! } })).items)).toBe('35');

  const filter = { ...query, regions: ['south'], tags: ['Mall'], lowestFirst: true };
  expect((await hq.call(api.ranking, { query: filter })).items.map(({ rank }) => rank)).toEqual([6, 5]);
  expect((await hq.call(api.belowTarget, { query: filter })).branchIds).toEqual([branches[5]!.id, branches[3]!.id]);
  expect((await hq.call(api.ranking, { query: { ...query, by: 'auditScore' } })).ranked).toBe(0);
});

test('a manager gets their rank and the median, and nothing of another branch', async () => {
  const { hq, branches, addPerson } = await sixShops();
  for (const { add } of branches) await add.traffic('2026-06-04', { 12: 100 });
  const [own, other] = [branches[3]!, branches[0]!];
  const manager = await addPerson('manager', [own]);
  const input = { params: { id: own.id }, query };
  const answers = await Promise.all([
    manager.call(api.scorecard, input),
    manager.call(api.peers, input),
    ...[api.scores, api.scoresCsv, api.ranking, api.belowTarget].map((each) => manager.call(each, { query })),
  ]);
  expect(answers[0]).toMatchObject({ rank: 5, previousRank: 1, ranked: 6, medians: { score: 75 } });
  expect(answers[1]).toMatchObject({ count: 5, rank: 5, medians: { score: 80 }, items: [] });
  for (const { id, name } of branches.filter((branch) => branch !== own)) {
    expect(JSON.stringify(answers)).not.toMatch(new RegExp(`${id}|${name}`));
  }
  expect((await hq.call(api.peers, input)).items).toHaveLength(5);

  const stranger = (await newFranchise(server)).hq;
  for (const each of [api.scorecard, api.findings, api.staffing, api.peers, api.team]) {
    await expect(manager.call(each, { params: { id: other.id } })).rejects.toMatchObject({ status: 403 });
    await expect(stranger.call(each, { params: { id: other.id } })).rejects.toMatchObject({ status: 404 });
  }
  const both = { query: { ...query, branchIds: [own.id, other.id] } };
  await expect(manager.call(api.compare, both)).rejects.toMatchObject({ status: 403 });
  expect((await hq.call(api.compare, both)).items.map(({ current }) => current.score)).toEqual([60, 100]);
  await expect((await addPerson('staff', [own])).call(api.scores, { query })).rejects.toMatchObject({ status: 403 });
});

test('the median is withheld when fewer than five branches are ranked', async () => {
  const { hq, branches } = await chainOf([5, 10], [9, 8], [8, 8], [10, 6]);
  expect((await hq.call(api.scorecard, { params: branches[0]!, query })).medians.score).toBeNull();
});

test('in a large network a branch’s own figures are live while the others’ are reused', async () => {
  const franchise = await chainOf([9, 9], [8, 8]);
  const blank = {
    name: 'Shop',
    timeZone: 'UTC',
    createdAt: '2026-01-01T00:00:00Z',
    statusUpdatedAt: '2026-01-01T00:00:00Z',
  };
  const crowd = Array.from({ length: 200 }, () => ({ ...blank, id: randomUUID() }));
  await franchise.inDatabase(({ db }) => insertMany(db, 'branches', crowd));
  const [own, rival] = [franchise.branches[0]!, franchise.branches[1]!];
  const scorecard = () => franchise.hq.call(api.scorecard, { params: own, query });
  expect((await scorecard()).rank).toBe(1);
  await own.add.tasks('2026-06-05', 0, 10);
  await rival.add.tasks('2026-06-05', 0, 30);
  expect(await scorecard()).toMatchObject({ current: { score: 45 }, rank: 2, ranked: 2 });
  server.setTime('2026-06-20T12:01:00Z');
  expect((await scorecard()).rank).toBe(1);
});

test('the spreadsheet keeps accents, and formulas as text', async () => {
  const franchise = await newFranchise(server);
  await scoreRecords(franchise, await franchise.addBranch({ name: 'Kadıköy' })).tasks('2026-06-04', 4, 2);
  await franchise.addBranch({ name: '=1+1' });
  const response = await franchise.hq.send('GET', `/performance.csv?from=${query.from}&to=${query.to}`);
  const lines = Buffer.from(await response.arrayBuffer())
    .toString()
    .split('\r\n');
  expect(lines[0]).toMatch(/^\uFEFFBranch,Region,Rank,Score,Tasks on time,/);
  expect(lines.slice(1, 3)).toEqual(['Kadıköy,,1,66.7,66.7,,,,,,,6', `"'=1+1",,,,,,,,,,,0`]);
});

test('an assignment’s measure is compared with branches that started at a similar level', async () => {
  const { hq, branches, inDatabase, addPerson } = await chainOf([4, 9], [6, 9], [4, 6], [5, 5], [10, 10]);
  async function send(measure: Measure | null): Promise<{ params: { id: string } }> {
    const [id, sentAt, due] = [randomUUID(), '2026-05-30T09:00:00Z', { date: '2026-05-31', time: '12:00' }];
    const row = { id, title: 'Fix it', target: {}, due, measure, sentAt, createdAt: sentAt, createdBy: hq.id };
    await inDatabase(({ db }) => insertMany(db, 'assignments', [row]));
    for (const { add } of branches.slice(0, 2)) await add.tasks(due.date, 1, 0, { assignmentId: id, title: 'Fix it' });
    return { params: { id } };
  }
  const input = await send({ kind: 'tasksOnTime' });
  // Shop 0 is set beside shops 2 and 3 (45 → 55), and shop 1 beside shop 3 (50 → 50). Shop 4 is like neither.
  const comparison = {
    assigned: { branches: 2, before: { value: 50, records: 20 }, after: { value: 90, records: 20 } },
    similar: { branches: 2, before: { value: 47.5, records: 20 }, after: { value: 52.5, records: 20 } },
  };
  expect(await hq.call(api.effect, input)).toMatchObject({ ...comparison, after: { from: '2026-06-01' } });
  const thursdays = await send({ kind: 'task', subject: 'Open the shop', weekday: 4 });
  expect(await hq.call(api.effect, thursdays)).toMatchObject(comparison);
  expect(await hq.call(api.effect, await send({ kind: 'auditItem', subject: 'Bins' }))).toMatchObject({
    assigned: null,
  });
  await branches[0]!.add.issue('2026-05-20T09:00:00Z', 1, 2);
  expect(await hq.call(api.effect, await send({ kind: 'issueCategory', subject: 'equipment' }))).toMatchObject({
    assigned: { before: { value: 0.125 }, after: { value: 0 } },
  });
  expect(await hq.call(api.effect, await send(null))).toEqual({ state: 'unmeasured' });

  const manager = await addPerson('manager', [branches[1]!]);
  expect(await manager.call(api.effect, input)).toMatchObject({ assigned: { before: { value: 60 } }, similar: null });
  const outsider = await addPerson('manager', [branches[4]!]);
  await expect(outsider.call(api.effect, input)).rejects.toMatchObject({ status: 403 });
  server.setTime('2026-06-03T12:00:00Z');
  expect(await hq.call(api.effect, input)).toMatchObject({ state: 'early', readyOn: '2026-06-07' });
});

test('the Monday summary arrives once, on each reader’s own morning', async () => {
  const franchise = await chainOf([5, 10]);
  const venice = await franchise.addBranch({ name: 'Venice', timeZone: 'America/Los_Angeles' });
  await scoreRecords(franchise, venice).tasks('2026-06-04', 3, 3);
  const manager = await franchise.addPerson('manager', franchise.branches);
  async function alertsAt(now: string) {
    server.setTime(now);
    await sendMondayDigests(server.services);
    return franchise.inDatabase(({ db }) =>
      db
        .selectFrom('notifications')
        .selectAll()
        .where('onceKey', '=', 'week/2026-06-08')
        .orderBy('createdAt')
        .execute(),
    );
  }
  expect(await alertsAt('2026-06-08T03:59:00Z')).toEqual([]);
  const first = {
    userId: manager.id,
    title: 'Shop 0 scored 100.0 last week',
    body: 'Up 50.0: tasks +50.0. Ranked 1 of 2.',
  };
  expect(await alertsAt('2026-06-08T04:00:00Z')).toMatchObject([first]);
  const second = { userId: franchise.hq.id, body: '2 branches scored. Biggest rise: Shop 0 +50.0.', targetId: '' };
  expect(await alertsAt('2026-06-09T10:00:00Z')).toMatchObject([first, second]);
  expect(await alertsAt('2026-06-10T10:00:00Z')).toHaveLength(2);
});
