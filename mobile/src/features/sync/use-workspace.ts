import { urlOf } from '@branchline/domain/core/endpoint';
import { useEffect, useState } from 'react';
import { isPassing, signedRequest } from '@/src/lib/api/http';
import { onLive, openLiveSocket } from '@/src/lib/api/live-socket';
import { queryClient, refreshReads } from '@/src/lib/api/query-client';
import { flashMessage } from '@/src/lib/feedback';
import { useQueue } from '@/src/lib/queue/use-queue';
import { openWriteQueue } from '@/src/lib/queue/write-queue';
import { deviceStore } from '@/src/lib/storage/device-store';
import { loadRemembered } from '@/src/lib/storage/remembered';

async function openWorkspace(userId: string): Promise<() => void> {
  await loadRemembered(userId);
  const queue = await openWriteQueue({
    userId,
    store: deviceStore,
    client: queryClient,
    isPassing,
    send: ({ key, method, path, input }) =>
      signedRequest({ method, url: urlOf(path, input), data: input.body, headers: { 'Idempotency-Key': key } }),
    onChange: (writes) => useQueue.setState({ writes }),
    onSent: ({ topics }) => void refreshReads({ topics, branchIds: null }),
    onRefused: ({ label, reason }) => flashMessage(`${label}: ${reason}`, 'bad'),
  });
  useQueue.setState({ queue });
  const stops = [
    onLive('changed', (change) => void refreshReads(change)),
    onLive('connect', () => void queryClient.invalidateQueries()),
    openLiveSocket(),
    queue.close,
  ];
  return () => {
    stops.forEach((stop) => stop());
    useQueue.setState({ queue: null, writes: [] });
    queryClient.clear();
  };
}

/** Opens one user's cache, drafts, write queue and socket, and says when they are ready. */
export function useWorkspace(userId: string | undefined): boolean {
  const [readyFor, setReadyFor] = useState<string>();
  useEffect(() => {
    if (!userId) return;
    const opening = openWorkspace(userId);
    void opening.then(() => setReadyFor(userId));
    return () => {
      setReadyFor(undefined);
      void opening.then((close) => close());
    };
  }, [userId]);
  return userId !== undefined && readyFor === userId;
}
