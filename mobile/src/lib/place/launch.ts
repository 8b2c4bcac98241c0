import { reloadAppAsync } from 'expo';
import * as Linking from 'expo-linking';

/** The screen that a link names. Expo Go puts `/--` before it. */
const screenOf = (url: string | null): string =>
  url?.match(/\/--(\/.*)/)?.[1] ?? (url?.startsWith('branchline:') ? url.replace(/^branchline:\/*/, '/') : '/');

/** The screen that the app was opened at. */
export const LAUNCH_HREF = screenOf(Linking.getLinkingURL());

/** Whether the app was opened afresh with no screen in mind. */
export const IS_PLAIN_LAUNCH = LAUNCH_HREF === '/';

/** Hears links that are opened while the app runs. Returns the function that stops listening. */
export function onLinkOpened(listener: (href: string) => void): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => listener(screenOf(url)));
  return () => subscription.remove();
}

export const restartApp = (): Promise<void> => reloadAppAsync();
