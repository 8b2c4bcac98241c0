import { newRota } from '#testing/rota';
import { button, expect, expectAccessible, field, pick, shown, snap, test } from './support/journey';

test('Check 9: a shift inside approved leave is refused with its reason', async ({ open, server }) => {
  const { ada, manager, plan, branch } = await newRota(server);
  await plan('2026-06-05', '09:00-17:00');
  const phone = await open(ada, '/leave', { screen: 'small' });
  await button(phone, 'Request leave').first().click();
  await field(phone, 'First day').fill('2026-06-03');
  await field(phone, 'Last day').fill('2026-06-02');
  await field(phone, 'Reason').fill('A family wedding');
  await button(phone, 'Send request').click();
  await expect(shown(phone, 'The last day must be on or after the first')).toBeVisible();
  await snap(phone, 'leave-request');
  await field(phone, 'Last day').fill('2026-06-05');
  await button(phone, 'Send request').click();
  await expect(shown(phone, 'Pending')).toBeVisible();

  const page = await open(manager, '/leave');
  await expect(shown(page, 'A family wedding')).toBeVisible();
  await snap(page, 'leave-decide');
  await expectAccessible(page);
  await button(page, 'Approve').click();
  await expect(shown(page, 'Fri 5 Jun 09:00–17:00 at Kadıköy')).toBeVisible();
  await button(page, 'Approve and remove shifts').click();
  await expect(shown(phone, 'decided by Mert Kaya')).toBeVisible();

  await page.goto(`/app/shifts?branchId=${branch.id}&date=2026-06-04`);
  await expect(button(page, 'Add shift for Ada Yılmaz on Thu 4 Jun, Leave')).toBeVisible();
  await button(page, 'Add shift').click();
  await pick(page, 'Person', 'Ada Yılmaz');
  await button(page, 'Save shift').click();
  await expect(shown(page, 'Ada Yılmaz is on approved leave: Wed 3 Jun – Fri 5 Jun')).toBeVisible();
  await snap(page, 'shift-refused');
  await field(page, 'Day').fill('2026-06-06');
  await button(page, 'Save shift').click();
  await expect(button(page, 'Ada Yılmaz, Sat 6 Jun, 09:00–17:00')).toBeVisible();
});
