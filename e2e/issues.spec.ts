import { issueApi } from '@branchline/domain/issues/api';
import { testPhoto } from '#testing/media';
import { goOffline } from './support/go-offline';
import { button, expect, expectAccessible, field, shown, snap, test } from './support/journey';

test('an issue is logged with a photo, edited, started and resolved offline, and syncs once', async ({
  open,
  franchise,
}) => {
  const branch = await franchise.addBranch();
  const manager = await franchise.addPerson('manager', [branch], 'Mina Aydın');
  const body = { branchId: branch.id, title: 'Door sticks', category: 'Premises', severity: 1 };
  await franchise.hq.call(issueApi.create, { body });
  const page = await open(manager, '/issues');
  await expect(shown(page, 'Door sticks')).toBeVisible();
  await goOffline(page);

  await button(page, 'Log issue').click();
  await field(page, 'Title').fill('Freezer is warm');
  await button(page, 'Log issue').click();
  await expect(shown(page, 'Choose a category')).toBeVisible();
  await page.getByRole('radio', { name: 'Equipment' }).click();
  await page.getByRole('radio', { name: 'Critical' }).click();
  await snap(page, 'issue-form');
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose photo').click();
  await (await choosing).setFiles({ name: 'freezer.jpg', mimeType: 'image/jpeg', buffer: await testPhoto() });
  await expect(button(page, /^Photo 1/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Log issue').click();

  await button(page, 'Edit issue').click();
  await field(page, 'Description').fill('It reads −4 °C. The stock is in the back freezer.');
  await button(page, 'Save issue').click();
  await button(page, 'Start work').click();
  await expect(shown(page, 'Started by Mina Aydın')).toBeVisible();
  await snap(page, 'issue');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(shown(page, 'Freezer is warm')).toBeVisible();
  await snap(page, 'issues');
  await shown(page, 'Freezer is warm').click();
  await button(page, 'Resolve').click();
  await button(page, 'Resolve issue').click();
  await expect(shown(page, 'Resolved by Mina Aydın')).toBeVisible();

  await page.context().setOffline(false);
  const desk = await open(franchise.hq, '/issues', { screen: 'desktop' });
  await desk.getByRole('tab', { name: 'Resolved', exact: true }).click();
  await expect(shown(desk, 'Freezer is warm')).toBeVisible();
  expect((await manager.call(issueApi.list, { query: { severity: 3 } })).items).toMatchObject([
    {
      description: expect.stringContaining('back freezer'),
      photoKeys: [expect.any(String)],
      moves: [{ to: 'in_progress' }, { to: 'resolved' }],
    },
  ]);
  await button(desk, 'Filter issues').click();
  await desk.getByRole('radio', { name: 'Minor' }).click();
  await button(desk, 'Show issues').click();
  await expect(shown(desk, 'No issue fits these filters')).toBeVisible();
});
