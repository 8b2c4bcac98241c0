import { router, useGlobalSearchParams, usePathname, useSegments } from 'expo-router';
import { urlOf } from '@branchline/domain/core/endpoint';
import { useEffect } from 'react';
import { create } from 'zustand';
import { recall, remember } from '../storage/remembered';
import { IS_PLAIN_LAUNCH } from './launch';

const LAST_SCREEN = 'last-screen';
const OUTSIDE_THE_TABS = /^\/(sign-in|sign-up|sign-on|forgot-password|reset-password|welcome|join)?(\?|$)/;

interface Destination {
  /** A screen that waits for the session. */
  href: string | null;
  /** With no such screen, return to where this user left off. */
  resume: boolean;
}

export const useDestination = create<Destination>(() => ({ href: null, resume: IS_PLAIN_LAUNCH }));

/** Opens a screen now or, if nobody is signed in yet, as soon as someone is. */
export function openWhenReady(href: string): void {
  if (!OUTSIDE_THE_TABS.test(href)) useDestination.setState({ href });
}

export const forgetLastScreen = (): void => remember(LAST_SCREEN, undefined);

function useCurrentHref(): string | undefined {
  const segments: string[] = useSegments();
  const pathname = usePathname();
  const query = Object.entries(useGlobalSearchParams()).filter(
    ([name, value]) => typeof value === 'string' && !segments.includes(`[${name}]`),
  );
  return segments[0] === '(app)' ? urlOf(pathname, { query: Object.fromEntries(query) }) : undefined;
}

/** Opens the waiting or the last screen, and notes each screen as the last. Use it once the user's data is loaded. */
export function useKeptPlace(): void {
  const current = useCurrentHref();
  const { href, resume } = useDestination();
  useEffect(() => {
    if (!current) return;
    if (href || resume) {
      const wanted = href ?? (current === '/' ? recall<string>(LAST_SCREEN) : undefined);
      useDestination.setState({ href: null, resume: false });
      if (wanted && wanted !== current) return router.push(wanted);
    }
    remember(LAST_SCREEN, current);
  }, [current, href, resume]);
}
