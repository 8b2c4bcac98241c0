import { randomUUID } from 'node:crypto';
import { insertMany } from '#server/platform/database/bulk';
import { TEST_PASSWORD } from '#testing/franchise';
import { button, expect, expectAccessible, field, openTab, shown, snap, test } from './support/journey';

test('HQ invites someone, promotes them and deactivates them, each at once', async ({ open, franchise }) => {
  await franchise.addBranch();
  const hq = await open(franchise.hq, '/people');
  await button(hq, 'Invite').click();
  await field(hq, 'Email').fill(`deniz.${randomUUID().slice(0, 6)}@example.com`);
  await button(hq, /^Branches:/).click();
  await hq.getByRole('checkbox', { name: 'Kadıköy' }).click();
  await button(hq, 'Done').click();
  await snap(hq, 'invite');
  await button(hq, 'Send invite').click();
  await expect(field(hq, 'Invite link')).toBeVisible();
  await button(hq, 'Done').click();
  await hq.getByRole('tab', { name: 'Invited 1' }).click();
  await button(hq, /^deniz/).click();
  await button(hq, 'Resend').click();
  const link = await field(hq, 'Invite link').inputValue();
  await snap(hq, 'invite-link');
  await button(hq, 'Close').click();

  const deniz = await open(null, link.replace(/.*\/app/, ''));
  await field(deniz, 'Name').fill('Deniz Kaya');
  await field(deniz, 'Password').fill(TEST_PASSWORD);
  await snap(deniz, 'join');
  await button(deniz, 'Create account').click();
  await openTab(deniz, 'People');
  await expect(button(deniz, 'Clock')).toBeVisible();
  await snap(deniz, 'people-staff');
  const auditsTab = deniz.getByRole('link', { name: 'Audits' });
  await expect(auditsTab).toHaveCount(0);

  await expectAccessible(hq);
  await button(hq, /Deniz Kaya/).click();
  await button(hq, 'Edit').click();
  await hq.getByRole('radio', { name: 'Branch manager' }).click();
  await button(hq, 'Save').click();
  await expect(auditsTab).toBeVisible();
  await snap(hq, 'person');
  await expectAccessible(hq);
  await button(hq, 'Deactivate').click();
  await button(hq.getByRole('dialog'), 'Deactivate').click();
  await expect(button(deniz, 'Sign in')).toBeVisible();
  await expect(button(hq, 'Reactivate')).toBeVisible();
});

test('a roster of 5,000 draws only what is in view, and is searched without accents', async ({ open, franchise }) => {
  const branch = await franchise.addBranch();
  await franchise.addPerson('manager', [branch], 'Işıl Öztürk');
  await franchise.inDatabase(({ db, orgId, now }) => {
    const people = Array.from({ length: 5000 }, (_, index) => {
      const id = randomUUID();
      const post = { role: 'staff' as const, branchIds: [branch.id] };
      return { id, orgId, name: `Barista ${index + 1}`, email: `${id}@example.com`, createdAt: now, ...post };
    });
    return insertMany(db, 'users', people);
  });
  const page = await open(franchise.hq, '/people', { screen: 'desktop' });
  await expect(shown(page, 'Barista 1')).toBeVisible();
  expect(await page.getByText(/^Barista/).count()).toBeLessThan(100);
  await snap(page, 'roster');
  await page.getByRole('searchbox').fill('isil ozturk');
  await expect(shown(page, 'Işıl Öztürk')).toBeVisible();
});
