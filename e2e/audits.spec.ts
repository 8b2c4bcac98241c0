import { join } from 'node:path';
import { auditApi } from '@branchline/domain/audits/api';
import { DAY } from '@branchline/domain/core/time';
import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { auditSetting, startedAudit } from '#testing/audits';
import { newFranchise } from '#testing/franchise';
import { testPhoto } from '#testing/media';
import { scriptPhotoCheck } from '#testing/scripted-checker';
import { startTestServer } from '#testing/test-server';
import { writeTinyModel } from '#testing/tiny-model';
import { button, expect, expectAccessible, field, openTab, shown, snap, test } from './support/journey';

const item = (page: Page, number: number): Locator => page.getByTestId(`item-${number}`).filter({ visible: true });
const mark = (page: Page, number: number, name: string): Promise<void> =>
  item(page, number).getByRole('radio', { name }).click();

async function photograph(page: Page, number: number, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(page, `Take a photo of item ${number}`).click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Waits until the browser holds the whole app, as it does a moment after a first visit. */
async function goOffline(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await expect(shown(page, 'Offline – changes will sync')).toBeVisible();
}

test('Check 4: a missing photo blocks Submit and highlights its item', async ({ open, franchise }) => {
  const { auditor, params, read } = await startedAudit(franchise);
  const page = await open(auditor, `/audits/${params.id}`);
  await mark(page, 1, 'Pass');
  await mark(page, 2, 'Fail');
  await mark(page, 3, 'N/A');
  await button(page, 'Submit audit').click();
  await expect(shown(page, 'Not submitted: 1 item needs a photo')).toBeVisible();
  await expect(item(page, 1)).toContainText('Add a photo');
  await expectAccessible(page);
  await snap(page, 'audit-blocked');
  expect((await read()).state).toBe('draft');
});

test('Check 5: weights 5 pass, 3 fail and 2 n/a score 62.5, with one linked issue', async ({ open, franchise }) => {
  const branch = await franchise.addBranch();
  const page = await open(franchise.hq, '/audits');
  await button(page, 'Start an audit').click();
  await button(page, 'Add a checklist').click();
  await field(page, 'Name').fill('Opening check');
  await page.getByRole('radio', { name: 'Opening' }).click();
  await button(page, 'Save checklist').click();
  await expect(shown(page, 'Add at least one item')).toBeVisible();
  for (const [text, weight] of Object.entries({
    'Fridge is cold': '3',
    'Floor is clean': '5',
    'Terrace is set': '2',
  })) {
    await button(page, 'Add item').click();
    await field(page, 'What to check').fill(text);
    await page.getByRole('radio', { name: weight }).click();
    if (weight === '5') await page.getByRole('checkbox', { name: 'Needs a photo' }).click();
    await snap(page, 'checklist-item');
    await button(page, 'Done').click();
  }
  await button(page, 'Move item 2 up').click();
  await expectAccessible(page);
  await snap(page, 'checklist');
  await button(page, 'Save checklist').click();
  await expect(button(page, 'Checklist: Opening check')).toBeVisible();
  await snap(page, 'audit-start');
  await button(page, 'Start audit').click();

  await mark(page, 1, 'Pass');
  await mark(page, 2, 'Fail');
  await mark(page, 3, 'N/A');
  await button(page, 'Note on item 2').click();
  await field(page, 'Note').fill('It reads 9 °C');
  await button(page, 'Done').click();

  await photograph(page, 1, Buffer.from('This is not a picture'));
  await expect(shown(page, /not a photo|could not be read/)).toBeVisible();
  await expect(item(page, 2).getByRole('radio', { name: 'Fail' })).toBeChecked();
  await photograph(page, 1, testPhoto());
  await expect(item(page, 1)).toContainText('no photo check model');
  await button(page, 'Submit audit').click();
  await expect(shown(page, '1 issue from this audit')).toBeVisible();
  await expect(shown(page, '62.5')).toBeVisible();
  await snap(page, 'audit-report');

  const manager = await open(await franchise.addPerson('manager', [branch]), '/audits', { screen: 'desktop' });
  await expect(button(manager, /Score 62.5/)).toBeVisible();
  await snap(manager, 'audit-history');
  await button(manager, /Score 62.5/).click();
  await expect(item(manager, 1).locator('img')).toHaveCount(1);
  await expectAccessible(manager);
  await snap(manager, 'audit-report-wide');
  await button(manager, /Fridge is cold/).click();
  await expect(manager).toHaveURL(/\/issues\//);
  await expect(shown(manager, 'It reads 9 °C')).toBeVisible();
});

test('Check 6: a photo with confidence 0.4 reads Checking, then Review', async ({ open, franchise, server }) => {
  const { auditor, params, read } = await startedAudit(franchise);
  const page = await open(auditor, `/audits/${params.id}`, { screen: 'small' });
  const restore = scriptPhotoCheck(server, async () => {
    await expect(item(page, 1)).toContainText('Checking');
    return { 'Floor is clean': 0.4, 'a pet': 0.6 };
  });
  await photograph(page, 1, testPhoto());
  await expect(item(page, 1)).toContainText('Review').finally(restore);
  await expect(item(page, 1)).toContainText('40% confidence');
  expect((await read()).items[0]).toMatchObject({ needsReview: true, aiConfidence: expect.closeTo(0.4) });
  await snap(page, 'audit-review');
});

test('Check 12: an audit done offline syncs, and its photos are checked by a model', async ({ open }, info) => {
  const PHOTO_CHECK_MODEL = join(info.outputDir, 'model');
  await writeTinyModel(PHOTO_CHECK_MODEL);
  const server = await startTestServer({ settings: { PHOTO_CHECK_MODEL } });
  try {
    const { auditor } = await auditSetting(await newFranchise(server), [
      { text: 'Red sign is lit', weight: 3, requiresPhoto: true },
      { text: 'Blue door is closed', weight: 1, requiresPhoto: true },
    ]);
    const page = await open(auditor, '/audits/new', { server });
    await expect(button(page, 'Checklist: Opening check')).toBeVisible();
    await goOffline(page);
    await button(page, 'Start audit').click();
    for (const [number, colour, photos] of [
      [1, 'red', 1],
      [1, '#800000', 2],
      [2, 'blue', 1],
    ] as const) {
      await photograph(page, number, testPhoto(colour));
      await expect(item(page, number).locator('img')).toHaveCount(photos);
    }
    await mark(page, 1, 'Pass');
    await mark(page, 2, 'Fail');
    await button(page, 'Submit audit').click();
    await expect(shown(page, '75')).toBeVisible();
    await snap(page, 'audit-offline');
    await openTab(page, 'Audits');
    await expect(button(page, /Score 75/)).toContainText('Waiting to sync');
    await button(page, /Score 75/).click();

    // The second upload fails twice, and the reply to the first submit is lost.
    let [uploads, submits] = [0, 0];
    await page.context().route('**/media', async (route) => {
      if (![2, 3].includes((uploads += 1))) return route.continue();
      await expect(shown(page, 'Waiting to sync')).toBeVisible();
      await route.abort();
    });
    await page.context().route('**/submit', async (route) => {
      if ((submits += 1) > 1) return route.continue();
      await route.fetch();
      await route.abort();
    });
    await page.context().setOffline(false);
    await expect(shown(page, 'Waiting to sync')).toBeHidden({ timeout: 60_000 });
    await expect(item(page, 1)).toContainText('Match');
    await expect(item(page, 2)).toContainText('Match');
    const audits = (await auditor.call(auditApi.list)).items;
    expect(audits).toMatchObject([{ state: 'submitted', score: 75 }]);
    const report = await auditor.call(auditApi.read, { params: audits[0]! });
    expect(report.items.map(({ photoKeys }) => photoKeys.length)).toEqual([2, 1]);
    expect(report.issues).toHaveLength(1);

    // In a draft, a photo on the wrong item moves with one tap.
    await openTab(page, 'Audits');
    await button(page, 'New audit').click();
    await button(page, 'Start audit').click();
    await photograph(page, 1, testPhoto('blue'));
    await expect(item(page, 1)).toContainText('The photo fits item 2 better');
    await snap(page, 'audit-misplaced');
    await button(page, 'Move the photo there').click();
    await expect(item(page, 2)).toContainText('Match');
    await expect(item(page, 1).locator('img')).toHaveCount(0);
    await page.close();
  } finally {
    await server.stop();
  }
});

test('an audit left offline for days syncs; a photo lost meanwhile is retaken, and arrives upright', async ({
  open,
  franchise,
}) => {
  const { auditor, params, read } = await startedAudit(franchise);
  const page = await open(auditor, `/audits/${params.id}`);
  await mark(page, 1, 'Pass');
  await goOffline(page);
  await photograph(page, 1, testPhoto());
  await expect(item(page, 1)).toContainText('Waiting to upload');
  await mark(page, 2, 'Fail');
  await mark(page, 3, 'N/A');
  await button(page, 'Submit audit').click();
  await expect(shown(page, '62.5')).toBeVisible();

  // The app is closed for three days, in which the photo's file disappears.
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto('/app/metadata.json');
  await page.evaluate(() => new Promise((done) => (indexedDB.deleteDatabase('branchline-photos').onsuccess = done)));
  await page.clock.setSystemTime(Date.now() + 3 * DAY);
  await page.goto(`/app/audits/${params.id}`);
  await expect(shown(page, '2 of 3 done')).toBeVisible();
  await expect.poll(async () => (await read()).items.map(({ result }) => result)).toEqual(['pass', 'fail', 'na']);
  await snap(page, 'audit-lost-photo');

  const sideways = await sharp(testPhoto())
    .resize(80, 40)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 0/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await photograph(page, 1, sideways);
  await expect(shown(page, '3 of 3 done')).toBeVisible();
  await button(page, 'Submit audit').click();
  await expect(shown(page, '1 issue from this audit')).toBeVisible();
  const stored = await auditor.send('GET', `/media/${(await read()).items[0]!.photoKeys[0]}`);
  const { width, height, exif } = await sharp(await stored.arrayBuffer()).metadata();
  expect({ width, height, exif }).toEqual({ width: 40, height: 80, exif: undefined });
});
