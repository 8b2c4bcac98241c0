import { branchApi } from '@branchline/domain/branches/api';
import { addTime, DAY, toInstant } from '@branchline/domain/core/time';
import { statusApi } from '@branchline/domain/status/api';
import { boardRow } from './support/board';
import { button, expect, expectAccessible, field, openTab, shown, snap, test } from './support/journey';

test('Check 7: a critical issue brings attention until it is resolved, live on HQ’s board', async ({
  open,
  franchise,
  server,
}) => {
  const branch = await franchise.addBranch();
  const desk = await open(franchise.hq, '/', { screen: 'desktop' });
  const phone = await open(await franchise.addPerson('manager', [branch], 'Ece Kaya'));
  const [row, status] = [boardRow(desk, 'Kadıköy'), phone.getByTestId('status-panel')];
  await expect(row).toContainText('Open');
  const boardReads: string[] = [];
  desk.on('request', (request) => request.url().includes('/board') && boardReads.push(request.url()));

  await button(phone, 'Log issue').click();
  await field(phone, 'Title').fill('Freezer failure');
  await phone.getByRole('radio', { name: 'Equipment' }).click();
  await phone.getByRole('radio', { name: '3 · Critical' }).click();
  await button(phone, 'Log issue').click();
  await expect(row).toContainText(/Attention.*Freezer failure, 1 min/);
  expect(boardReads.at(-1)).toContain(`branchId=${branch.id}`);
  await server.sweep();

  await openTab(phone, 'Home');
  await expect(status).toContainText('Clears when this issue is resolved');
  await expectAccessible(phone);
  await button(status, /Freezer failure/).click();
  await button(phone, 'Resolve').click();
  await button(phone.getByRole('dialog'), /^Resolve/).click();
  await expect(row).not.toContainText('Attention');
  await expect(row).toContainText('Open');
  await server.sweep();

  await row.click();
  await expect(shown(desk, /Cleared: Freezer failure\s.*Ece Kaya/)).toBeVisible();
  await openTab(desk, 'Alerts');
  await expect(shown(desk, 'Kadıköy no longer needs attention')).toBeVisible();
});

test('a status by hand shows with its note until its end, and each role has its own Home', async ({
  open,
  franchise,
  server,
}) => {
  const branch = await franchise.addBranch();
  const phone = await open(await franchise.addPerson('manager', [branch]));
  const auditor = await open(await franchise.addPerson('auditor', [branch]));
  await button(phone, 'Set status').click();
  await field(phone, 'Note').fill('Power cut');
  await phone.getByRole('checkbox', { name: 'End at a set time' }).click();
  await snap(phone, 'set-status');
  await expectAccessible(phone);
  await button(phone, 'Save status').click();
  await expect(boardRow(auditor, 'Kadıköy')).toContainText(/Closed by hand until .*: Power cut/);

  const staff = await open(await franchise.addPerson('staff', [branch]));
  await expect(staff.getByRole('heading', { name: 'My day' })).toBeVisible();
  await expectAccessible(staff);
  await expect
    .poll(async () => (await franchise.hq.call(statusApi.overview, { params: branch })).deviceSeenAt)
    .not.toBeNull();

  server.setTime(addTime(toInstant(Date.now()), DAY));
  await server.sweep();
  await expect(boardRow(auditor, 'Kadıköy')).not.toContainText('Closed');
});

test('the board searches, filters, groups and pins, and keeps its place', async ({ open, franchise }) => {
  const { hq, addBranch, addPerson } = franchise;
  const shops = [];
  for (let number = 1; number <= 24; number += 1) {
    shops.push(await addBranch({ name: `Shop ${number}`, region: number % 2 ? 'Asia' : 'Europe' }));
  }
  await addPerson('manager', shops);
  const izmir = await addBranch({ name: 'İzmir Alsancak' });
  const page = await open(hq);
  await page.getByRole('searchbox').fill('izmir');
  await expect(shown(page, '1 of 25 shown')).toBeVisible();
  await button(page, 'Clear filters').click();

  await button(page, 'Sort and filter').click();
  await page.getByRole('checkbox', { name: 'No manager (1)' }).click();
  await snap(page, 'board-filters');
  await button(page, 'Show branches').click();
  await boardRow(page, izmir.name).click();
  await button(page, /^Pin/).click();
  await button(page, 'Back').click();
  await expect(shown(page, '1 of 25 shown')).toBeVisible();
  await button(page, 'Assign task').click();
  await expect(button(page, /^Branches: İzmir/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Clear filters').click();
  await expect(shown(page, 'Pinned')).toBeVisible();

  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 1200);
  const watched = boardRow(page, 'Shop 10');
  await expect(watched).toBeInViewport();
  const place = async (): Promise<number | undefined> => (await watched.boundingBox())?.y;
  await page.waitForTimeout(300);
  const before = await place();
  await hq.call(statusApi.set, { params: shops[9]!, body: { status: 'attention', note: 'Complaint' } });
  await expect(watched).toContainText('Complaint');
  expect(await place()).toBe(before);
  await watched.click();
  await button(page, 'Back').click();
  await expect.poll(place).toBe(before);
  await button(page, /^The order has changed/).click();

  await page.getByRole('checkbox', { name: '1 Attention' }).click();
  await expect(shown(page, '1 of 25 shown')).toBeVisible();
  await button(page, 'Clear filters').click();
  await button(page, 'Sort and filter').click();
  await page.getByRole('checkbox', { name: 'Group by region' }).click();
  await button(page, 'Show branches').click();
  await expect(shown(page, '12 open')).toBeVisible();
  await snap(page, 'board-grouped');
  await expectAccessible(page);

  await hq.call(branchApi.edit, { params: izmir, body: { archived: true } });
  const desk = await open(hq, '/', { screen: 'desktop' });
  await button(desk, 'Sort by branch').click();
  await button(desk, 'Sort by branch').click();
  await expect(boardRow(desk, 'Shop 24')).toBeInViewport();
  await expectAccessible(desk);
});
