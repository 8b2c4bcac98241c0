import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { TEST_PASSWORD } from '#testing/franchise';
import { boardRow, chooseFile, fromMenu } from './support/board';
import { button, expect, expectAccessible, field, pick, shown, snap, test } from './support/journey';

const back = (page: Page): Promise<void> => button(page, 'Back').click();

test('Check 1: a new account creates an organisation and adds its first branch', async ({ open }) => {
  const page = await open(null);
  await button(page, 'Sign up').click();
  await field(page, 'Name').fill('Deniz Aydın');
  await field(page, 'Email').fill(`${randomUUID()}@example.com`);
  await field(page, 'Password').fill(TEST_PASSWORD);
  await button(page, 'Create account').click();
  await field(page, 'Organisation name').fill('Bosphorus Coffee');
  await button(page, 'Create organisation').click();
  await expect(shown(page, 'Add your first branch')).toBeVisible();
  await snap(page, 'board-empty');

  await button(page, 'Add a branch').click();
  await button(page, 'Save branch').click();
  await expect(shown(page, 'Enter the name of the branch')).toBeVisible();
  await field(page, 'Name').fill('Kadıköy');
  await expectAccessible(page);
  await button(page, 'Save branch').click();
  await expect(boardRow(page, 'Kadıköy').getByText('Open', { exact: true })).toBeVisible();
  await expect(boardRow(page, 'Kadıköy')).toContainText('0 issues');
  await expectAccessible(page);
});

test('HQ edits a branch, sets hours and a closure for many, archives, and adds one offline', async ({
  open,
  franchise,
}) => {
  await franchise.addBranch({ name: 'Moda', code: 'M1' });
  await franchise.addBranch({ name: 'Bebek' });
  await franchise.addPerson('manager', [], 'Ece Kaya');
  const page = await open(franchise.hq, '/', { screen: 'small' });
  await boardRow(page, 'Bebek').click();
  await fromMenu(page, /^Edit branch/);
  await field(page, 'Code').fill('m1');
  await pick(page, 'Manager', 'Ece Kaya');
  await page.getByRole('checkbox', { name: 'Open and close by the clock' }).click();
  await button(page, /^Friday/).click();
  await button(page, 'Add period').click();
  await field(page, 'Closes').last().fill('02:00');
  await snap(page, 'branch-hours');
  await button(page, 'Save branch').click();
  await expect(shown(page, 'Moda already has this code')).toBeVisible();
  await field(page, 'Code').fill('B1');
  await button(page, 'Save branch').click();
  await expect(shown(page, /Fri\s+09:00–17:00, 18:00–02:00/)).toBeVisible();
  await expect(button(page, /Ece Kaya/)).toBeVisible();
  await back(page);

  await fromMenu(page, 'Set opening hours');
  await page.getByRole('tab', { name: 'All' }).click();
  await button(page, /^Monday/).click();
  await field(page, 'Opens').fill('00:00');
  await field(page, 'Closes').fill('00:00');
  await button(page, 'Use every day').click();
  await button(page, 'Save hours').click();
  await expect(page.getByRole('checkbox', { name: '2 Open' })).toBeVisible();
  await fromMenu(page, /^Select branches/);
  await button(page, 'Select all shown').click();
  await snap(page, 'board-select');
  await button(page, 'Add closure').click();
  await field(page, 'First day').fill('2020-01-01');
  await field(page, 'Last day').fill('2090-01-01');
  await field(page, 'Reason').fill('Refit');
  await snap(page, 'closure');
  await button(page, 'Save closure').click();
  await expect(boardRow(page, 'Moda')).toContainText('Refit');

  await boardRow(page, 'Moda').click();
  await button(page, 'Remove closure').click();
  await button(page, 'Remove at this branch').click();
  await expect(page.getByTestId('status-panel')).not.toContainText('Closed');
  await fromMenu(page, 'Archive branch');
  await button(page, 'Archive').click();
  await back(page);
  await expect(boardRow(page, 'Moda')).toBeHidden();
  await fromMenu(page, 'Archived branches');
  await button(page, 'Restore Moda').click();
  await back(page);
  await expect(boardRow(page, 'Moda')).toBeVisible();

  await page.context().setOffline(true);
  await expect(shown(page, 'These figures are 1 min old')).toBeVisible();
  await button(page, 'Add branch').click();
  await field(page, 'Name').fill('Nişantaşı');
  await button(page, 'Save branch').click();
  await expect(boardRow(page, 'Nişantaşı')).toBeVisible();
  await franchise.addBranch({ name: 'Missed while offline' });
  await page.context().setOffline(false);
  await expect(page.getByRole('checkbox', { name: '3 Open' })).toBeVisible({ timeout: 20_000 });
});

test('a branch list is checked, previewed, imported, exported and imported again', async ({ open, franchise }) => {
  const page = await open(franchise.hq);
  await button(page, 'Or import a list').click();
  await snap(page, 'import-start');
  const header = 'Our cafés\nCODE;Name;Address;Time zone;Manager email\n';
  await chooseFile(page, Buffer.from(`${header}1;Bürstadt;;Europe/Berlin;`, 'latin1'));
  await expect(shown(page, 'CSV UTF-8')).toBeVisible();
  await chooseFile(page, Buffer.from(`${header}1;Bürstadt;;Berlin;`));
  await expect(shown(page, 'Row 3. "Berlin" is not a time zone')).toBeVisible();
  await snap(page, 'import-problems');
  const rows = '1;Bürstadt;Weidenweg 2;Europe/Berlin;ada@example.com\n2;Moda;Moda Caddesi 14;Europe/Istanbul;';
  await chooseFile(page, Buffer.from(header + rows));
  await expect(shown(page, '1 manager will be invited')).toBeVisible();
  await snap(page, 'import-preview');
  await expectAccessible(page);
  await button(page, 'Import 2 branches').click();
  await expect(button(page, 'Get invite links')).toBeVisible();
  await button(page, 'Done').click();
  await expect(boardRow(page, 'Bürstadt')).toBeVisible();

  const download = page.waitForEvent('download');
  await fromMenu(page, 'Export branches');
  await fromMenu(page, 'Import branches');
  await chooseFile(page, await readFile(await (await download).path()));
  await expect(page.getByText('Same', { exact: true })).toHaveCount(2);
});
