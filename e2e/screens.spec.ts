import { ROLES } from '@branchline/domain/accounts/roles';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/journey';

/** The text of whatever reaches past the screen's right edge without being in a strip that scrolls sideways. */
const overflowing = (page: Page): Promise<(string | null)[]> =>
  page.evaluate(() => {
    const inStrip = ({ parentElement: parent }: Element): boolean =>
      parent !== null && (getComputedStyle(parent).overflowX === 'auto' || inStrip(parent));
    return Array.from(document.querySelectorAll('#root *'))
      .filter((element) => element.getBoundingClientRect().right > innerWidth + 1 && !inStrip(element))
      .map((element) => element.textContent);
  });

for (const role of ROLES) {
  test(`every tab of an empty organisation is accessible and fits a small phone as ${role}`, async ({
    franchise,
    open,
  }) => {
    const page = await open(await franchise.addPerson(role), '/', { screen: 'small' });
    const tabs = page.getByRole('navigation').getByRole('link');
    await expect(tabs).toHaveCount(role === 'staff' ? 5 : 6);

    for (const tab of await tabs.all()) {
      await tab.click();
      await expect(tab).toHaveAttribute('aria-current', 'page');
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      await expectAccessible(page);
      expect(await overflowing(page), await tab.innerText()).toEqual([]);
    }
  });
}
