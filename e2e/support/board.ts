import type { Locator, Page } from '@playwright/test';
import { button } from './journey';

export const boardRow = (page: Page, name: string): Locator =>
  page.getByTestId('board-row').filter({ hasText: name, visible: true });

/** Chooses an action in the top bar's menu. */
export async function fromMenu(page: Page, action: string | RegExp): Promise<void> {
  await button(page, 'More actions').click();
  await button(page.getByRole('dialog'), action).click();
}

/** Picks a file on the import screen. */
export async function chooseFile(page: Page, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose .* file$/).click();
  await (await chooser).setFiles({ name: 'branches.csv', mimeType: 'text/csv', buffer });
}
