import { signedOut } from '@branchline/domain/core/refusal';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { QueuedPhoto, QueuedWrite } from './queued-write';
import type { QueueContents, WriteQueue } from './write-queue';

export const NO_QUEUE = { queue: null, writes: [], photos: [] };

/** The signed-in user's queue. */
export const useQueue = create<QueueContents & { queue: WriteQueue | null }>(() => NO_QUEUE);

export function currentQueue(): WriteQueue {
  const { queue } = useQueue.getState();
  if (!queue) throw signedOut();
  return queue;
}

/** The writes that an answer asked for at `askedAt` may not include, oldest first. None for `null`. */
export const useWritesSince = (askedAt: number | null): QueuedWrite[] =>
  useQueue(
    useShallow(({ writes }) =>
      askedAt === null ? [] : writes.filter((write) => write.state === 'waiting' || (write.sentAt ?? 0) > askedAt),
    ),
  );

/** Set for a photo that was taken on this device lately. */
export const useQueuedPhoto = (key: string): QueuedPhoto | undefined =>
  useQueue(({ photos }) => photos.find((photo) => photo.key === key));
