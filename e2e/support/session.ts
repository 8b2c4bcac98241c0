import type { Session } from '@branchline/domain/accounts/records';
import type { Page } from '@playwright/test';

/** Stores a session the way the app does, so that a journey starts signed in. */
export async function plantSession(page: Page, session: Session): Promise<void> {
  await page.goto('/app/metadata.json');
  await page.evaluate(({ accessToken, refreshToken, user, organisation }) => {
    localStorage.setItem('tokens', JSON.stringify({ accessToken, refreshToken, userId: user.id }));
    return new Promise((done) => {
      const opening = indexedDB.open('keyval-store');
      opening.addEventListener('upgradeneeded', () => opening.result.createObjectStore('keyval'));
      opening.addEventListener('success', () => {
        const transaction = opening.result.transaction('keyval', 'readwrite');
        transaction.objectStore('keyval').put(JSON.stringify({ user, organisation }), 'account');
        transaction.addEventListener('complete', () => done(null));
      });
    });
  }, session);
}
