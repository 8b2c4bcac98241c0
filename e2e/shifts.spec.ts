import { leaveApi, shiftApi } from '@branchline/domain/workforce/api';
import type { Locator, Page } from '@playwright/test';
import { newRota, type Rota } from '#testing/rota';
import { button, expect, expectAccessible, shown, snap, test } from './support/journey';

const WEEK = '/shifts?date=2026-06-03';
const cell = (page: Page, name: string, day: string): Locator =>
  page.getByRole('button', { name: `Add shift for ${name} on ${day}` });
const datesOf = async ({ ada }: Rota): Promise<string[]> =>
  (await ada.call(shiftApi.list)).items.map((shift) => shift.date);

async function centreOf(target: Locator): Promise<{ x: number; y: number }> {
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragByMouse(page: Page, from: Locator, to: Locator): Promise<void> {
  await from.hover();
  await page.mouse.down();
  const { x, y } = await centreOf(to);
  await page.mouse.move(x, y, { steps: 6 });
  await page.mouse.up();
}

/** Real touch input, which the browser may also take for scrolling. */
async function dragByFinger(page: Page, from: Locator, to: Locator, hold?: () => Promise<void>): Promise<void> {
  const input = await page.context().newCDPSession(page);
  const [start, end] = [await centreOf(from), await centreOf(to)];
  const pointAt = (share: number) => [
    { x: start.x + (end.x - start.x) * share, y: start.y + (end.y - start.y) * share },
  ];
  await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: pointAt(0) });
  await hold?.();
  for (const share of [0.25, 0.5, 0.75, 1])
    await input.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: pointAt(share) });
  if (hold) await snap(page, 'shifts-dragging');
  await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a manager drags shifts with a mouse, also offline, then copies the week and deletes one', async ({
  open,
  server,
}) => {
  const rota = await newRota(server);
  await rota.plan('2026-05-31', '22:00-06:00', rota.manager);
  await rota.manager.call(leaveApi.decide, {
    params: await rota.askLeave('2026-06-05', '2026-06-05'),
    body: { state: 'approved' },
  });
  const page = await open(rota.manager, WEEK, { screen: 'desktop' });
  await expect(shown(page, 'until 06:00')).toBeVisible();
  await dragByMouse(page, button(page, 'Add a 09:00–17:00 shift'), cell(page, 'Ada Yılmaz', 'Tue'));
  await expect.poll(() => datesOf(rota)).toEqual(['2026-06-02']);

  // Going offline while the browser still fetches the service worker makes it log an error.
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => null));
  await page.context().setOffline(true);
  const tuesday = button(page, 'Ada Yılmaz, Tue 2 Jun, 09:00–17:00');
  await dragByMouse(page, tuesday, cell(page, 'Ada Yılmaz', 'Fri'));
  await expect(shown(page, 'Ada Yılmaz is on approved leave: Fri 5 Jun')).toBeVisible();
  await dragByMouse(page, tuesday, cell(page, 'Ada Yılmaz', 'Thu'));
  await expect(button(page, 'Ada Yılmaz, Thu 4 Jun, 09:00–17:00')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(() => datesOf(rota)).toEqual(['2026-06-04']);
  await snap(page, 'shifts-desktop');

  await button(page, 'Next week').click();
  await button(page, 'More actions').click();
  await button(page, 'Copy last week').click();
  await button(page, 'Copy shifts').click();
  await button(page, 'Ada Yılmaz, Thu 11 Jun, 09:00–17:00').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete shift').click();
  await expect(cell(page, 'Ada Yılmaz', 'Thu')).toBeVisible();
  await expect.poll(() => datesOf(rota)).toEqual(['2026-06-04']);
});

test('on a phone a finger drags a held shift to a colleague, and an auditor only reads', async ({ open, server }) => {
  const rota = await newRota(server);
  const names = [
    'Burak Demir',
    'Ceren Aydın',
    'Deniz Koç',
    'Elif Şahin',
    'Fatma Çelik',
    'Gül Arslan',
    'Hakan Öz',
    'İpek Tan',
  ];
  for (const [index, name] of names.entries()) {
    const person = await rota.addPerson('staff', [rota.branch], name);
    for (const day of [1, 2, 4])
      await rota.plan(
        `2026-06-0${day + (index % 3)}`,
        ['06:00-14:00', '22:00-06:00', '14:00-22:00'][index % 3]!,
        person,
      );
  }
  await rota.askLeave('2026-06-06', '2026-06-07');
  const page = await open(rota.manager, WEEK);
  await dragByFinger(page, button(page, 'Add a 14:00–22:00 shift'), cell(page, 'Ada Yılmaz', 'Mon'));
  await expect.poll(() => datesOf(rota)).toEqual(['2026-06-01']);

  const lifted = () => expect(page.getByText('14:00–22:00')).toHaveCount(2);
  await dragByFinger(page, button(page, 'Deniz Koç, Wed 3 Jun, 14:00–22:00'), cell(page, 'Ada Yılmaz', 'Wed'), lifted);
  await expect.poll(() => datesOf(rota)).toEqual(['2026-06-01', '2026-06-03']);
  await expectAccessible(page);

  const reader = await open(await rota.addPerson('auditor', [rota.branch]), WEEK, { screen: 'small' });
  await expect(shown(reader, 'Burak Demir')).toBeVisible();
  await expect(reader.getByRole('button', { name: 'Add' })).toHaveCount(0);
  await snap(reader, 'shifts-auditor');
  await expectAccessible(reader);
});
