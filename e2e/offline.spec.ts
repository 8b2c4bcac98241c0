import { addTime, HOUR } from '@branchline/domain/core/time';
import { issueApi } from '@branchline/domain/issues/api';
import { taskApi } from '@branchline/domain/tasks/api';
import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { CONFLICT_MESSAGE, faultSwitch } from '#testing/faults';
import type { Franchise } from '#testing/franchise';
import { startTestServer } from '#testing/test-server';
import { button, expect, expectAccessible, field, shown, snap, test as journey } from './support/journey';

const OFFLINE = 'Offline – changes will sync';
const STEPS = ['Empty the fridge', 'Wash the shelves', 'Restock'];

const faults = faultSwitch();
const test = journey.extend({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({ extraFeatures: [faults.feature] });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
});
test.afterEach(faults.clear);

async function shop({ hq, addBranch, addPerson }: Franchise) {
  const branch = await addBranch();
  const staff = await addPerson('staff', [branch], 'Ayla Demir');
  const dueAt = addTime(new Date().toISOString(), 3 * HOUR);
  const body = { branchId: branch.id, assigneeId: staff.id, title: 'Clean the fridge', steps: STEPS, dueAt };
  const { id } = await hq.call(taskApi.create, { body });
  const ticks = async () => (await hq.call(taskApi.read, { params: { id } })).steps.map(({ done }) => done);
  const issues = async () => (await hq.call(issueApi.list)).items;
  return { staff, taskPath: `/tasks/${id}`, ticks, issues };
}

const step = (page: Page, index: number): Locator => page.getByRole('checkbox', { name: STEPS[index] });
const syncSheet = (page: Page): Locator => page.getByRole('dialog', { name: 'Sync' });
const keptOnDevice = (page: Page): Promise<unknown> =>
  page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, { timeout: 60_000 });

async function fillIssue(page: Page, title: string): Promise<void> {
  await field(page, 'Title').fill(title);
  await page.getByRole('radio', { name: 'Equipment' }).click();
  await page.getByRole('radiogroup', { name: 'Severity' }).getByRole('radio').first().click();
  await field(page, 'Description').fill('It has shown 9 °C since the morning.');
}

async function choosePhoto(page: Page, content?: Buffer): Promise<void> {
  const create = { width: 3200, height: 2400, channels: 3, background: '#7DA7C4' } as const;
  const buffer = content ?? (await sharp({ create }).jpeg().toBuffer());
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose photo').click()]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

test('work done offline survives a reload, shows in a second tab, and syncs once', async ({ open, franchise }) => {
  const { staff, taskPath, ticks, issues } = await shop(franchise);
  const page = await open(staff, taskPath);
  await expect(step(page, 0)).toBeVisible();
  await keptOnDevice(page);
  await page.context().setOffline(true);
  await expect(shown(page, OFFLINE)).toBeVisible();
  await step(page, 0).click();

  await page.goto('/app/issues/new');
  await fillIssue(page, 'Freezer is warm');
  await choosePhoto(page, Buffer.from('not a photo'));
  await expect(shown(page, 'not a photo that can be read')).toBeVisible();
  await choosePhoto(page);
  await expect(button(page, 'Photo 1: Waiting')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Title')).toHaveValue('Freezer is warm');
  await button(page, 'Photo 1: Waiting').scrollIntoViewIfNeeded();
  await snap(page, 'offline-form');
  await button(page, 'Log issue').click();
  await expect(page).toHaveURL(/issues\/[0-9a-f-]{36}/);

  const secondTab = await page.context().newPage();
  await secondTab.goto('/app');
  await expect(shown(secondTab, OFFLINE)).toBeVisible();
  await page.goto(`/app${taskPath}`);
  await secondTab.goto(`/app${taskPath}`);
  await step(secondTab, 1).click();
  await expect(step(page, 0)).toBeChecked();
  await expect(step(page, 1)).toBeChecked();
  await snap(page, 'offline-task');
  await shown(page, OFFLINE).click();
  await expect(syncSheet(page)).toContainText('Waiting for its photos');
  await snap(page, 'sync-waiting');
  await expectAccessible(page);

  // The read answers before the writes do, and must not take the ticks away.
  faults.set(taskApi.tick, 'dropped');
  const reread = page.waitForResponse((response) => response.url().endsWith(taskPath) && response.ok());
  await page.context().setOffline(false);
  await reread;
  await button(syncSheet(page), 'Close').click();
  await expect(shown(page, 'waiting to sync')).toBeVisible();
  expect([await step(page, 0).isChecked(), await step(page, 1).isChecked()]).toEqual([true, true]);
  faults.clear();
  await expect.poll(ticks, { timeout: 30_000 }).toEqual([true, true, false]);
  await expect.poll(issues).toMatchObject([{ title: 'Freezer is warm', photoKeys: [expect.any(String)] }]);
  await expect(shown(page, /waiting to sync|Syncing/)).toBeHidden();

  const desk = await open(franchise.hq, `/issues/${(await issues())[0].id}`, { screen: 'desktop' });
  await button(desk, 'Photo 1').click();
  await expect(desk.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 1600);
  await snap(desk, 'photo-desktop');
  await expectAccessible(desk);
});

test('a 409 on a tick is explained, takes the tick back, and can be discarded', async ({ open, franchise }) => {
  const { staff, taskPath, ticks } = await shop(franchise);
  const page = await open(staff, taskPath, { screen: 'small' });
  faults.set(taskApi.tick, 409, { times: 1 });
  await step(page, 0).click();
  await step(page, 1).click();
  await expect(shown(page, '1 change not saved')).toBeVisible();
  await expect(step(page, 0)).not.toBeChecked();
  await expect.poll(ticks).toEqual([false, true, false]);
  await snap(page, 'refused-banner');
  await shown(page, '1 change not saved').click();
  await expect(syncSheet(page)).toContainText(CONFLICT_MESSAGE);
  await button(syncSheet(page), 'Discard').click();
  await button(page, 'Discard change').click();
  await expect(syncSheet(page)).toContainText('Everything is synced');
});

test('a 403 says "Not allowed" and keeps the input, in the form or in the sync sheet', async ({ open, franchise }) => {
  const { staff, issues } = await shop(franchise);
  const page = await open(staff, '/issues/new');
  faults.set(issueApi.create, 403);
  await fillIssue(page, 'Freezer is warm');
  await choosePhoto(page);
  await expect(button(page, /^Photo 1/)).toBeVisible();
  await button(page, 'Log issue').click();
  await expect(shown(page, 'Not allowed')).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Freezer is warm');

  await keptOnDevice(page);
  await page.context().setOffline(true);
  await button(page, 'Log issue').click();
  await expect(shown(page, 'Saved on this device')).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, '1 change not saved')).toBeVisible();
  await page.goto('/app/tasks');
  await shown(page, '1 change not saved').click();
  await expect(syncSheet(page)).toContainText('Not allowed');
  await expect(syncSheet(page)).toContainText('It has shown 9 °C since the morning.');
  await snap(page, 'sync-refused');
  await expectAccessible(page);
  faults.clear();
  await button(syncSheet(page), 'Retry').click();
  await expect(syncSheet(page)).toContainText('Everything is synced');
  expect(await issues()).toHaveLength(1);
});

test('a silent server shows a spinner, and the write times out into the queue', async ({ open, franchise }) => {
  const { staff, issues } = await shop(franchise);
  const page = await open(staff, '/issues/new');
  faults.set(issueApi.create, 'timeout');
  await fillIssue(page, 'Freezer is warm');
  await button(page, 'Log issue').click();
  await expect(page.getByLabel('Working')).toBeVisible();
  await expect(shown(page, 'Syncing…')).toBeVisible();
  await snap(page, 'slow');
  await expect(shown(page, '1 change waiting to sync')).toBeVisible({ timeout: 30_000 });
  await expect(shown(page, 'Freezer is warm')).toBeVisible();
  faults.clear();
  await expect.poll(issues, { timeout: 30_000 }).toHaveLength(1);
  await expect(shown(page, 'waiting to sync')).toBeHidden();
});
