import type { Page } from '@playwright/test';

/** Cuts the network once the service worker holds the app, so that screens not yet visited can still open. */
export async function goOffline(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, { timeout: 60_000 });
  await page.context().setOffline(true);
}
