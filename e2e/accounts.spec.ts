import { randomUUID } from 'node:crypto';
import { userApi } from '@branchline/domain/people/api';
import { TEST_PASSWORD } from '#testing/franchise';
import { button, expect, expectAccessible, field, openTab, shown, snap, test } from './support/journey';

test('a newcomer signs up, creates an organisation, and the app reopens where they left it', async ({ open }) => {
  const page = await open(null, '/', { screen: 'small' });
  await expect(button(page, 'Try the demo')).toBeVisible();
  await expect(button(page, /^Continue with/)).toHaveCount(0);
  await snap(page, 'sign-in');
  await expectAccessible(page);
  await button(page, 'Sign up').click();
  await field(page, 'Name').fill('Ada Yılmaz');
  await field(page, 'Email').fill(`${randomUUID()}@example.com`);
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(shown(page, 'Use at least 8 characters')).toBeVisible();
  await field(page, 'Password').fill(TEST_PASSWORD);
  await button(page, 'Create account').click();
  await field(page, 'Organisation name').fill('Bosphorus Coffee');
  await snap(page, 'welcome');
  await button(page, 'Create organisation').click();
  await expect(shown(page, 'Add your first branch')).toBeVisible();

  await openTab(page, 'People');
  await expect(shown(page, 'Nobody else is here yet')).toBeVisible();
  const reopened = await page.context().newPage();
  await reopened.goto('/');
  await expect(shown(reopened, 'Nobody else is here yet')).toBeVisible();

  await reopened.goto('/app/no-such-screen');
  await button(reopened, 'Go to Home').click();
  await expect(shown(reopened, 'Add your first branch')).toBeVisible();
});

test('a reset link, a changed password, and a link that survives signing in', async ({ open, franchise }) => {
  const staff = await franchise.addPerson('staff', [await franchise.addBranch()]);
  const { token } = await franchise.hq.call(userApi.resetLink, { params: { id: staff.id } });
  const first = await open(null, `/reset-password?token=${token}`);
  await field(first, 'New password').fill('the second password');
  await button(first, 'Save password').click();
  await button(first, 'Profile').click();
  await button(first, 'Change password').click();
  await field(first, 'Current password').fill('the second password');
  await field(first, 'New password').fill('the third password');
  await button(first, 'Save password').click();
  await expect(shown(first, 'Password saved')).toBeVisible();

  const second = await open(null, '/alerts');
  await field(second, 'Email').fill(staff.email);
  await field(second, 'Password').fill('the second password');
  await button(second, 'Sign in').click();
  await expect(shown(second, 'Wrong email or password')).toBeVisible();
  await field(second, 'Password').fill('the third password');
  await field(second, 'Password').press('Enter');
  await expect(shown(second, 'No alerts yet')).toBeVisible();
  await button(second, 'Profile').click();
  await button(second, 'Sign out').click();
  await expect(button(second, 'Sign in')).toBeVisible();
});

test('the demo is entered from sign-in, in a chosen role', async ({ open }) => {
  test.slow();
  const page = await open(null, '/people');
  await button(page, 'Try the demo').click();
  await snap(page, 'demo-roles');
  await button(page, /^Branch manager/).click();
  await expect(page.getByRole('searchbox', { name: 'Search people' })).toBeVisible({ timeout: 200_000 });
  await snap(page, 'people-manager');
  await button(page, 'Invite').click();
  await expect(page.getByRole('radio')).toHaveText(['Staff']);
});

test('a screen that fails to draw offers a way back', async ({ page, server, franchise }) => {
  await page.route('**/notifications', (route) =>
    route.fulfill({ json: { items: [{ createdAt: 'never' }], unread: 0 } }),
  );
  await page.goto(`${server.url}/app/alerts`);
  await field(page, 'Email').fill(franchise.hq.email);
  await field(page, 'Password').fill(TEST_PASSWORD);
  await button(page, 'Sign in').click();
  await expect(shown(page, 'This screen stopped working')).toBeVisible();
  await snap(page, 'crash');
  await button(page, 'Restart the app').click();
  await expect(shown(page, 'Add your first branch')).toBeVisible();
});
