import { TEST_PASSWORD } from '#testing/franchise';
import { button, expect, expectAccessible, field, shown, snap, test } from './support/journey';

test('HQ signs in and adds a branch, which a second device sees live', async ({ open, franchise }) => {
  const page = await open(null);
  await field(page, 'Email').fill(franchise.hq.email);
  await field(page, 'Password').fill(TEST_PASSWORD);
  await snap(page, 'sign-in');
  await button(page, 'Sign in').click();
  await expect(shown(page, 'Add your first branch')).toBeVisible();
  const desk = await open(franchise.hq, '/', { screen: 'desktop' });
  await expect(shown(desk, 'Add your first branch')).toBeVisible();

  await button(page, 'Add branch').click();
  await button(page, 'Save branch').click();
  await expect(shown(page, 'Enter the name of the branch')).toBeVisible();
  await snap(page, 'form');
  await button(page, /^Time zone/).click();
  await snap(page, 'picker');
  await expectAccessible(page);
  await button(page, 'Close').click();
  await field(page, 'Name').fill('Kadıköy');
  await button(page, 'Save branch').click();
  await expect(shown(page, 'Kadıköy')).toBeVisible();
  await expect(shown(desk, 'Kadıköy')).toBeVisible();
  await snap(page, 'home');
  await expectAccessible(page);
});
