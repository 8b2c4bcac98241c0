import { branchApi } from '@branchline/domain/branches/api';
import { feedKeyApi, trafficApi } from '@branchline/domain/traffic/api';
import { expect, test } from 'vitest';
import { apiClient } from '#testing/api-client';
import { newRota } from '#testing/rota';
import { serverForThisFile } from '#testing/vitest-server';

const server = await serverForThisFile();
const date = '2026-06-28';

async function newCounter() {
  const rota = await newRota(server);
  const feedKey = await rota.hq.call(feedKeyApi.create, { body: { name: 'Doors' } });
  const counter = apiClient(server.url, () => feedKey.key!);
  const feed = (counts: unknown[]) => counter.call(trafficApi.feed, { body: { counts } });
  const hours = async () => (await rota.manager.call(trafficApi.day, { params: { id: rota.branch.id, date } })).hours;
  return { ...rota, feedKey, counter, feed, hours, row: { branchId: rota.branch.id, date, hour: 9, visitors: 10 } };
}

test('the feed keeps good rows, names bad ones, and is safe to repeat', async () => {
  const { feed, row, hours } = await newCounter();
  const foreign = (await newRota(server)).branch.id;
  const bad = [
    { visitors: 10_001 },
    { visitors: 1.5 },
    { visitors: '' },
    { visitors: null },
    { hour: 24 },
    { date: '2026-02-30' },
    { branchId: foreign },
    { branchId: 'a\u0000' },
  ];
  const good = [row, { ...row, visitors: 12 }, { branchCode: 'ist-01', date, hour: 10, visitors: 0 }];
  const batch = [...good, ...bad.map((fault) => ({ ...row, hour: 11, ...fault })), null];
  const result = await feed(batch);
  expect(result.accepted).toBe(3);
  expect(result.rejected.map(({ index }) => index)).toEqual([3, 4, 5, 6, 7, 8, 9, 10, 11]);
  expect(result.rejected[0]?.message).toBe('visitors: Enter a whole number from 0 to 10,000');
  expect(await feed(batch)).toEqual(result);
  expect((await hours()).slice(8, 12)).toEqual([null, 12, 0, null]);
  await expect(feed(Array(10_001).fill(row))).rejects.toThrow('at most 10,000 counts');
});

test('a newer count replaces an older one, but a counter never replaces a manual count', async () => {
  const { feed, row, hours, manager, ada, branch } = await newCounter();
  await feed([row]);
  expect(await manager.call(trafficApi.enter, { body: { ...row, visitors: 20 } })).toEqual({
    ...row,
    visitors: 20,
    source: 'manual',
  });
  await feed([
    { ...row, visitors: 30 },
    { ...row, hour: 10 },
  ]);
  await manager.call(trafficApi.enter, { body: { ...row, visitors: 40, at: '2020-01-01T00:00:00Z' } });
  expect((await hours()).slice(9, 11)).toEqual([20, 10]);
  const counts = [
    { hour: 9, visitors: null },
    { hour: 11, visitors: 5 },
  ];
  await manager.call(trafficApi.editDay, { params: { id: branch.id, date }, body: { counts } });
  expect((await hours()).slice(9, 12)).toEqual([null, 10, 5]);
  expect((await manager.call(trafficApi.list, { query: { branchId: branch.id, date } })).items).toHaveLength(2);
  await expect(ada.call(trafficApi.enter, { body: row })).rejects.toMatchObject({ status: 403 });
});

test('peaks average 28 days without their blanks, and ties go to the earlier hour', async () => {
  const { feed, row, manager, hq, branch } = await newCounter();
  const counts = [
    ['06-01', 8, 90],
    ['06-27', 12, 100],
    ['06-28', 12, 0],
    ['06-28', 17, 50],
    ['06-28', 18, 50],
    ['05-31', 20, 999],
    ['06-29', 21, 999],
  ];
  await feed(counts.map(([day, hour, visitors]) => ({ ...row, date: `2026-${day}`, hour, visitors })));
  expect((await manager.call(trafficApi.peaks, { params: branch, query: { to: date } })).items).toEqual([
    { hour: 8, average: 90 },
    { hour: 12, average: 50 },
    { hour: 17, average: 50 },
  ]);
  expect((await hq.call(trafficApi.comparison, { params: { date } })).items).toEqual([
    { branchId: branch.id, average: 100, days: 2 },
  ]);
  await expect(manager.call(trafficApi.comparison, { params: { date } })).rejects.toMatchObject({ status: 403 });
});

test('a key is shown once, can only feed, and stops when revoked', async () => {
  const { feed, row, hq, counter, feedKey } = await newCounter();
  const { key: _key, ...listed } = feedKey;
  expect((await hq.call(feedKeyApi.list)).items).toEqual([listed]);
  expect(await hq.call(feedKeyApi.create, { body: listed })).toEqual(listed);
  await expect(counter.call(branchApi.list)).rejects.toMatchObject({ status: 401 });
  await expect(hq.call(trafficApi.feed, { body: { counts: [row] } })).rejects.toMatchObject({ status: 401 });
  await hq.call(feedKeyApi.revoke, { params: feedKey });
  await expect(feed([row])).rejects.toMatchObject({ status: 401 });
});
