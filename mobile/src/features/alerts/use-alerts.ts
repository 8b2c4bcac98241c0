import { alertApi } from '@branchline/domain/alerts/api';
import type { AlertListing, NotificationRecord } from '@branchline/domain/alerts/records';
import { router } from 'expo-router';
import { usePagedRead, type Read } from '@/src/lib/api/use-read';
import { flashError } from '@/src/lib/feedback';
import { isWriteTo, type QueuedWrite } from '@/src/lib/queue/queued-write';
import { queueWrite } from '@/src/lib/queue/writes';
import { hrefOf } from './targets';

function withRead(listing: AlertListing, matches: (alert: NotificationRecord) => boolean): AlertListing {
  const marked = listing.items.filter((alert) => !alert.read && matches(alert)).length;
  const items = listing.items.map((alert) => (matches(alert) ? { ...alert, read: true } : alert));
  return { ...listing, items, unread: listing.unread - marked };
}

function applyMark(listing: AlertListing, write: QueuedWrite): AlertListing {
  if (isWriteTo(write, alertApi.mark)) return withRead(listing, ({ id }) => id === write.input.params.id);
  if (!isWriteTo(write, alertApi.markAllRead)) return listing;
  const { items } = withRead(listing, ({ createdAt }) => createdAt <= (write.input.body.upTo ?? createdAt));
  // Alerts on later pages are older, so they are read too.
  return { ...listing, items, unread: items.filter((alert) => !alert.read).length };
}

const overlay = (listing: AlertListing | undefined, writes: QueuedWrite[]): AlertListing | undefined =>
  listing && writes.reduce(applyMark, listing);

export const useAlerts = (): Read<AlertListing> & { loadMore: () => void } =>
  usePagedRead(alertApi.list, {}, { overlay });

export const useUnreadAlerts = (): number => useAlerts().data?.unread ?? 0;

export function markRead(id: string): void {
  queueWrite(alertApi.mark, { params: { id }, body: { read: true } }, { label: 'Mark an alert read' }).catch(
    flashError,
  );
}

/** Up to the newest alert on screen, so that one which arrives before this syncs stays unread. */
export const markAllRead = (newest: NotificationRecord): Promise<void> =>
  queueWrite(alertApi.markAllRead, { body: { upTo: newest.createdAt } }, { label: 'Mark all alerts read' });

export function openAlert(alert: NotificationRecord): void {
  if (!alert.read) markRead(alert.id);
  router.push(hrefOf(alert));
}
