import { readFile } from 'node:fs/promises';
import { clockApi } from '@branchline/domain/workforce/api';
import { newRota } from '#testing/rota';
import { button, expect, expectAccessible, field, shown, snap, test } from './support/journey';

test('Check 8: clocking in again, by a double tap or from a second device, says so and adds no event', async ({
  open,
  server,
}) => {
  const { ada } = await newRota(server);
  const types = async () => (await ada.call(clockApi.list)).items.map((event) => event.type);
  const [phone, tablet] = [await open(ada, '/clock'), await open(ada, '/clock', { screen: 'small' })];
  await expect(button(tablet, 'Clock in')).toBeVisible();
  await snap(tablet, 'clock-out');
  // Going offline while the browser still fetches the service worker makes it log an error.
  await tablet.evaluate(() => navigator.serviceWorker.ready.then(() => null));
  await tablet.context().setOffline(true);

  await button(phone, 'Clock in').dblclick();
  await expect(shown(phone, 'Already clocked in')).toBeVisible();
  await expect.poll(types).toEqual(['in']);
  await expectAccessible(phone);

  await button(tablet, 'Clock in').click();
  await expect(shown(tablet, /^In since/)).toBeVisible();
  await tablet.context().setOffline(false);
  await expect(shown(tablet, /Already clocked in/)).toBeVisible();
  expect(await types()).toEqual(['in']);

  await button(phone, 'Clock out').click();
  await expect(shown(phone, 'Not clocked in')).toBeVisible();
  await expect.poll(types).toEqual(['in', 'out']);
});

test('a forgotten clock-out is corrected the next day, and the manager exports the week', async ({ open, server }) => {
  const { ada, manager, plan, punch, at, branch } = await newRota(server);
  server.setTime(at('2026-06-02 08:55'));
  await plan('2026-06-01', '08:30-17:00');
  await plan('2026-06-02', '09:00-17:00');
  await punch('in', '2026-06-01 09:00');
  const page = await open(ada, '/clock');
  await page.clock.setFixedTime(at('2026-06-02 08:55'));
  await page.reload();
  await expect(shown(page, 'In since Monday 09:00')).toBeVisible();
  await snap(page, 'clock-forgotten');
  await button(page, 'Clock in').click();
  await expect(shown(page, 'Already clocked in')).toBeVisible();
  await button(page, 'Correct clock-out').click();
  await field(page, 'Left at').fill('17:20');
  await snap(page, 'clock-correction');
  await button(page, 'Save clock-out').click();
  await expect(shown(page, 'Not clocked in')).toBeVisible();

  const times = await open(manager, `/clock/times?branchId=${branch.id}&date=2026-06-01`);
  await expect(shown(times, '8 h 20 min · corrected by Ada Yılmaz')).toBeVisible();
  await expect(shown(times, 'Late')).toBeVisible();
  await snap(times, 'clock-times');
  await expectAccessible(times);
  const download = times.waitForEvent('download');
  await button(times, 'Export CSV').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('2026-06-01 17:20,8.33,Yes');
});
