import { alertApi } from '@branchline/domain/alerts/api';
import { addTime, DAY, HOUR } from '@branchline/domain/core/time';
import { taskApi } from '@branchline/domain/tasks/api';
import { button, expect, expectAccessible, openTab, shown, snap, test } from './support/journey';

test('alerts arrive live, catch up after a gap with an expired token, and are read offline', async ({
  open,
  franchise,
  server,
}) => {
  const branch = await franchise.addBranch();
  const staff = await franchise.addPerson('staff', [branch], 'Deniz Kaya');
  const start = server.services.now();
  const assign = (title: string) =>
    franchise.hq.call(taskApi.create, {
      body: { branchId: branch.id, assigneeId: staff.id, title, dueAt: addTime(start, 3 * DAY) },
    });
  const page = await open(staff, '/alerts');
  await expect(shown(page, 'No alerts yet')).toBeVisible();
  await expect.poll(async () => (await staff.send('GET', '/me')).text()).toMatch(/"pushTokens":\["/);

  const posters = await assign('Put up the posters');
  const banner = page.getByRole('status', { name: 'New alert' });
  await button(banner, /Put up the posters/).click();
  await expect(page).toHaveURL(new RegExp(`/tasks/${posters.id}`));
  await openTab(page, 'Alerts');
  const dots = page.getByRole('img', { name: 'Unread' });
  await expect(dots).toHaveCount(0);
  await expect.poll(async () => (await staff.call(alertApi.list)).unread).toBe(0);

  await page.context().setOffline(true);
  server.services.live.publish([{ kind: 'reconnect', userOrSessionId: staff.id }]);
  server.setTime(addTime(start, HOUR));
  await assign('Descale the machine');
  await assign('Count the cups');
  await page.context().setOffline(false);
  await expect(dots).toHaveCount(2);
  await expect(page.getByRole('link', { name: 'Alerts, 2 unread' })).toBeVisible();
  await expect(banner).toBeHidden();
  await snap(page, 'alerts');
  await expectAccessible(page);

  await page.context().setOffline(true);
  await button(page, 'Mark all read').click();
  await expect(dots).toHaveCount(0);
  await page.context().setOffline(false);
  await expect.poll(async () => (await staff.call(alertApi.list)).unread).toBe(0);
});
