import { addDays, localDate, mondayOf } from '@branchline/domain/core/time';
import { planApi } from '@branchline/domain/plans/api';
import { goOffline } from './support/go-offline';
import { button, expect, expectAccessible, field, shown, snap, test } from './support/journey';

test('Check 2: a Monday schedule with two tasks fills Monday’s plan, once', async ({ open, franchise, server }) => {
  const branch = await franchise.addBranch();
  const monday = addDays(mondayOf(localDate(server.services.now(), branch.timeZone)), 14);
  const page = await open(franchise.hq, '/tasks');
  await button(page, 'Schedules').click();
  await button(page, 'Add a schedule').click();
  await button(page, 'Save schedule').click();
  await expect(shown(page, 'Enter a title for each task')).toBeVisible();
  await field(page, 'Name').fill('Monday routine');
  for (const name of ['Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun']) await page.getByRole('checkbox', { name }).click();
  await field(page, 'Title').fill('Open the shop');
  await field(page, 'Steps').pressSequentially('Lights on\nCount the till');
  await button(page, 'Add another task').click();
  await field(page, 'Title').last().fill('Order stock');
  await field(page, 'From').last().fill('14:00');
  await field(page, 'Due by').last().fill('15:00');
  await snap(page, 'schedule-form');
  await expectAccessible(page);
  await button(page, 'Save schedule').click();
  await expect(shown(page, 'Mon · Kadıköy')).toBeVisible();
  await snap(page, 'schedules');

  const staff = await open(await franchise.addPerson('staff', [branch]), `/plan?date=${addDays(monday, -1)}`, {
    timeZone: 'America/Toronto',
  });
  await expect(shown(staff, 'Nothing planned')).toBeVisible();
  await button(staff, 'Next day').click();
  await expect(staff.getByText('Pending')).toHaveCount(2);
  await expect(shown(staff, '14:00–15:00')).toBeVisible();
  await expect(staff.getByRole('checkbox')).toHaveText(['Lights on', 'Count the till']);
  const again = await franchise.hq.call(planApi.generate, { params: { id: branch.id, date: monday } });
  expect(again.tasks).toHaveLength(2);
  await snap(staff, 'plan');
  await expectAccessible(staff);

  await shown(page, 'Monday routine').click();
  await field(page, 'Title').last().fill('Order milk');
  await button(page, 'Save schedule').click();
  await expect(shown(staff, 'Order milk')).toBeVisible();
  await expect(staff.getByText('Pending')).toHaveCount(2);
});

test('a task added to the plan offline is opened and ticked offline, and then syncs', async ({
  open,
  franchise,
  server,
}) => {
  const branch = await franchise.addBranch();
  const date = addDays(localDate(server.services.now(), branch.timeZone), 2);
  const page = await open(await franchise.addPerson('manager', [branch]), `/plan?date=${date}`, { screen: 'small' });
  await expect(shown(page, 'Nothing planned')).toBeVisible();
  await goOffline(page);
  await button(page, 'Add to the plan').click();
  await field(page, 'Title').fill('Defrost the freezer');
  await field(page, 'Steps').fill('Empty it\nWipe it');
  await snap(page, 'add-to-plan');
  await button(page, 'Save task').click();
  await button(page, /^Defrost the freezer/).click();
  await expect(shown(page, 'Comments and history')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Empty it' }).click();
  await expect(shown(page, 'In progress')).toBeVisible();

  await page.context().setOffline(false);
  const saved = async () => (await franchise.hq.call(planApi.read, { params: { id: branch.id, date } })).tasks;
  await expect.poll(saved).toMatchObject([{ state: 'in_progress', steps: [{ done: true }, { done: false }] }]);
});
