import { trafficApi } from '@branchline/domain/traffic/api';
import { apiClient } from '#testing/api-client';
import { newRota } from '#testing/rota';
import { button, expect, expectAccessible, field, shown, snap, test } from './support/journey';

test('a manager enters counts, and HQ connects a counter and compares branches', async ({ open, server }) => {
  const { manager, hq, addBranch } = await newRota(server);
  const page = await open(manager, '/traffic?date=2026-06-02', { screen: 'small' });
  await expect(shown(page, 'No counts yet')).toBeVisible();
  await button(page, 'Enter counts').click();
  await field(page, '12:00').fill('10001');
  await field(page, '12:00').press('Enter');
  await page.keyboard.type('180');
  await button(page, 'Save counts').click();
  await expect(shown(page, 'Enter a whole number from 0 to 10,000')).toBeVisible();
  await snap(page, 'traffic-counts');
  await field(page, '12:00').fill('240');
  await button(page, 'Save counts').click();
  await expect(shown(page, '420 in all')).toBeVisible();
  await expect(button(page, /Compare branches/)).toHaveCount(0);

  await addBranch({ name: 'Moda', code: 'IST-02' });
  await addBranch({ name: 'Üsküdar' });
  const office = await open(hq, '/traffic?date=2026-06-02');
  await button(office, /^Counter keys/).click();
  await button(office, 'New key').first().click();
  await field(office, 'Name').fill('Doors');
  await button(office, 'Create key').click();
  const key = await field(office, 'Key').inputValue();
  await snap(office, 'traffic-key');
  await button(office, 'Close').click();
  const day = [20, 65, 90, 70, 110, 200, 190, 120, 85, 130, 170, 150, 80, 35];
  const counts = ['IST-01', 'IST-02'].flatMap((branchCode) =>
    [1, 2].flatMap((date) =>
      day.map((visitors, index) => ({
        branchCode,
        date: `2026-06-0${date}`,
        hour: 7 + index,
        visitors: visitors + date * (index % 3) * 12,
      })),
    ),
  );
  const feed = () => apiClient(server.url, () => key).call(trafficApi.feed, { body: { counts } });
  await feed();
  await button(office, 'Revoke Doors').click();
  await button(office, 'Revoke key').click();
  await expect(shown(office, 'No counter keys')).toBeVisible();
  await expect(feed()).rejects.toMatchObject({ status: 401 });

  await button(office, 'Back').click();
  const chart = office.getByRole('img', { name: /12:00 240, 13:00 180, 14:00 144/ });
  await chart.click({ position: { x: 40 + (((await chart.boundingBox())!.width - 40) * 12.5) / 24, y: 60 } });
  await expect(shown(office, '12:00 · 240 visitors, usually 232')).toBeVisible();
  await snap(office, 'traffic');
  await expectAccessible(office);
  await button(office, /^Compare branches/).click();
  await expect(shown(office, '1. Moda')).toBeVisible();
  await snap(office, 'traffic-compare');
  await expectAccessible(office);
});
