import { demoApi } from '@branchline/domain/demo/api';
import { expect, test } from 'vitest';
import { readConfig } from '#server/platform/config';
import { enterDemo } from '#testing/demo';
import { newFranchise } from '#testing/franchise';
import { serverForThisFile } from '#testing/vitest-server';

const server = await serverForThisFile();
const get = async (person, path) => (await person.send('GET', path)).json();

test('the demo is offered on loopback only, unless asked for', async () => {
  const offered = (settings) => readConfig(settings).DEMO;
  expect(
    [{}, { HOST: '0.0.0.0' }, { PUBLIC_URL: 'https://example.com' }, { HOST: '0.0.0.0', DEMO: 'true' }].map(offered),
  ).toEqual([true, false, false, true]);
  server.services.config.DEMO = false;
  await expect(server.anonymous.call(demoApi.enter, { body: { role: 'staff' } })).rejects.toMatchObject({
    status: 404,
  });
  server.services.config.DEMO = true;
});

test('the demo is a separate chain whose history runs up to now', async () => {
  server.setTime('2026-06-10T12:00:00Z');
  const hq = await enterDemo(server, 'hq_admin');
  const board = (await get(hq, '/board')).items;
  expect(board).toHaveLength(40);
  expect(new Set(board.map((row) => row.status))).toEqual(new Set(['attention', 'open', 'closed']));
  expect((await get((await newFranchise(server)).hq, '/board')).items).toEqual([]);

  server.setTime('2026-06-15T12:00:00Z');
  await server.sweep();
  const [own] = (await get(await enterDemo(server, 'manager'), '/board')).items;
  expect(own).toMatchObject({ name: 'Kadıköy' });
  expect(own.planPercent).toBeGreaterThan(30);
  expect(own.visitorsToday).toBeGreaterThan(100);
  expect((await get(hq, `/branches/${own.id}/plans/2026-06-14`)).percent).toBeGreaterThan(60);
  const [latest, , older] = (await get(hq, '/assignments')).items.map((assignment) => assignment.counts);
  expect([latest.done > 0 && latest.done < 40, older.done]).toEqual([true, 40]);
  const scores = (await get(hq, '/performance?from=2026-05-19&to=2026-06-15')).items.map((row) => row.score);
  expect([Math.min(...scores) < 75, Math.max(...scores) > 95]).toEqual([true, true]);
});
