import type { User } from '@branchline/domain/accounts/records';
import { onlineManager } from '@tanstack/react-query';
import { refreshAccount } from '@/src/lib/api/account';
import { recoverPendingPhoto } from '@/src/features/media/capture';
import { onLive, openLiveSocket } from '@/src/lib/api/live-socket';
import { markStale, queryClient, refreshReads } from '@/src/lib/api/query-client';
import { openReadCache, type ReadCache } from '@/src/lib/api/read-cache';
import { flashError, flashMessage } from '@/src/lib/feedback';
import { backoff } from '@/src/lib/queue/lane';
import { sendersFor } from '@/src/lib/queue/senders';
import { NO_QUEUE, useQueue } from '@/src/lib/queue/use-queue';
import { openWriteQueue, type WriteQueue } from '@/src/lib/queue/write-queue';
import { useSession } from '@/src/lib/session';
import { cacheStore } from '@/src/lib/storage/cache-store';
import { deviceStore } from '@/src/lib/storage/device-store';
import { joinTabs } from '@/src/lib/storage/other-tabs';
import { loadRemembered } from '@/src/lib/storage/remembered';
import { readAhead } from './read-ahead';

const signedInUser = (): User | undefined => useSession.getState().account?.user;

const openQueue = (userId: string): Promise<WriteQueue> =>
  openWriteQueue({
    userId,
    store: deviceStore,
    client: queryClient,
    joinTabs,
    isOnline: () => onlineManager.isOnline(),
    retryDelay: backoff,
    ...sendersFor(userId),
    onChange: (contents) => useQueue.setState(contents),
    onSent: ({ topics }) => void refreshReads({ topics, branchIds: null }),
    onProblem: (message) => signedInUser()?.id === userId && flashMessage(message, 'bad'),
  });

/** A new role or a lost branch applies at once, also to what was cached under the old one. */
function forgetOnNarrowerScope(cache: ReadCache): () => void {
  return useSession.subscribe(({ account }, earlier) => {
    const [now, before] = [account?.user, earlier.account?.user];
    if (!now || now.id !== before?.id) return;
    if (now.role === before.role && before.branchIds.every((id) => now.branchIds.includes(id))) return;
    void cache.wipe().then(() => Promise.all([queryClient.resetQueries(), readAhead()]));
  });
}

const tryRefreshAccount = (): Promise<void> => refreshAccount().catch(() => undefined);

/** Opens one user's drafts, cache, queue and socket. It needs no network. Returns the function that closes them. */
export async function openWorkspace(userId: string): Promise<() => Promise<void>> {
  const [cache, queue] = await Promise.all([
    openReadCache(queryClient, cacheStore, userId),
    openQueue(userId),
    loadRemembered(userId),
  ]);
  useQueue.setState({ queue });
  recoverPendingPhoto().catch(flashError);
  void readAhead();
  const stops = [
    onLive('changed', (change) => {
      void refreshReads(change);
      if (change.topics.includes('account')) void tryRefreshAccount();
    }),
    onLive('connect', () => {
      queue.wake();
      void markStale();
      void tryRefreshAccount().then(readAhead);
    }),
    onlineManager.subscribe(queue.wake),
    forgetOnNarrowerScope(cache),
    openLiveSocket(),
    queue.close,
    cache.close,
  ];
  return async () => {
    stops.forEach((stop) => stop());
    useQueue.setState(NO_QUEUE);
    queryClient.clear();
    if (signedInUser()?.id !== userId) await Promise.all([cache.wipe(), queue.dropSent()]);
  };
}
