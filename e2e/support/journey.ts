import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type BrowserContext, type Locator, type Page } from '@playwright/test';
import { newFranchise, signedInAs, type Franchise } from '#testing/franchise';
import { startTestServer, type TestServer } from '#testing/test-server';
import { SCREENS } from './chromium';
import { plantSession } from './session';

interface OpenOptions {
  screen?: keyof typeof SCREENS;
  timeZone?: string;
  /** Another server than the shared one, for a journey that needs its own settings. */
  server?: TestServer;
}

interface Fixtures {
  franchise: Franchise;
  /** Opens a screen on a device of its own, signed in as someone or, with `null`, signed out. */
  open: (person: { id: string } | null, path?: string, options?: OpenOptions) => Promise<Page>;
}

// The browser reports these whenever a journey goes offline or is refused on purpose.
const NETWORK_NOISE = /Failed to load resource|WebSocket connection|error occurred when fetching the script/;

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  async franchise({ server }, provide) {
    await provide(await newFranchise(server));
  },
  async open({ browser, server: shared }, provide) {
    const contexts: BrowserContext[] = [];
    const complaints: string[] = [];
    await provide(
      async (person, path = '/', { screen = 'phone', timeZone = 'Europe/Istanbul', server = shared } = {}) => {
        const context = await browser.newContext({
          baseURL: server.url,
          viewport: SCREENS[screen],
          timezoneId: timeZone,
          locale: 'en-GB',
        });
        contexts.push(context);
        const page = await context.newPage();
        if (person) await plantSession(page, (await signedInAs(server, person.id)).session);
        page.on('pageerror', (error) => complaints.push(error.stack ?? error.message));
        page.on('console', (message) => {
          if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) complaints.push(message.text());
        });
        await page.goto(`/app${path}`);
        return page;
      },
    );
    await Promise.all(contexts.map((context) => context.close()));
    shared.setTime(null);
    expect(complaints, 'the browser console stays clean').toEqual([]);
  },
});

export { expect };

/** Text on the screen in front. Screens further back stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text).filter({ visible: true }).first();

export const button = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole('button', { name, exact: true });

export const field = (within: Page | Locator, label: string): Locator =>
  within.getByLabel(label, { exact: true }).filter({ visible: true });

export const openTab = (page: Page, name: string): Promise<void> =>
  page.getByRole('navigation').getByRole('link', { name }).click();

/** Chooses an option in a PickerBox. */
export async function pick(page: Page, label: string, option: string): Promise<void> {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('dialog', { name: label }).getByRole('radio', { name: option }).first().click();
}

export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`)).toEqual([]);
}

/** Saves a picture when SCREENSHOTS names a folder. The docs' pictures are made this way. */
export async function snap(page: Page, name: string): Promise<void> {
  if (!process.env.SCREENSHOTS) return;
  await page.waitForTimeout(400);
  await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });
}
