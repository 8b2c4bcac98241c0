import type { Page } from '@playwright/test';
import { inviteApi } from '@branchline/domain/people/api';
import { newFranchise } from '#testing/franchise';
import { startIdentityProvider } from '#testing/identity-provider';
import { startTestServer } from '#testing/test-server';
import { button, expect, shown, snap, test } from './support/journey';

async function passProvider(page: Page, email: string): Promise<void> {
  await page.locator('[name=login]').fill(email);
  await page.locator('[name=password]').fill('anything');
  await page.getByRole('button', { name: 'Sign-in' }).click();
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
}

test('single sign-on brings in an invited person, and links an unproven account only by hand', async ({
  open,
  browser,
}) => {
  const provider = await startIdentityProvider();
  const server = await startTestServer({ settings: provider.settings });
  try {
    const { hq } = await newFranchise(server);
    async function signOn(email: string, path = '/'): Promise<Page> {
      const page = await open(null, path, { server });
      await button(page, 'Continue with Acme ID').click();
      await passProvider(page, email);
      return page;
    }

    const { token } = await hq.call(inviteApi.create, { body: { email: 'sam@example.com', role: 'staff' } });
    const sam = await signOn('sam@example.com', `/join?token=${token}`);
    await button(sam, 'Profile').click();
    await expect(shown(sam, 'Linked to Acme ID')).toBeVisible();
    await snap(sam, 'profile');

    await expect(shown(await signOn('unverified@example.com'), 'has not verified your email address')).toBeVisible();
    await expect(shown(await signOn(hq.email), 'already has an account')).toBeVisible();

    const own = await open(hq, '/', { server });
    await button(own, 'Profile').click();
    await button(own, /^Link Acme ID/).click();
    await passProvider(own, hq.email);
    await expect(shown(own, 'Single sign-on is linked')).toBeVisible();
    await expect(shown(await signOn(hq.email, '/alerts'), 'No alerts yet')).toBeVisible();
  } finally {
    // A page that outlives its server complains.
    await Promise.all(browser.contexts().map((context) => context.close()));
    await server.stop();
    provider.stop();
  }
});
