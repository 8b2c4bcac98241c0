import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { QueuedWrite } from './queued-write';
import type { WriteQueue } from './write-queue';

/** The signed-in user's queue. */
export const useQueue = create<{ queue: WriteQueue | null; writes: QueuedWrite[] }>(() => ({
  queue: null,
  writes: [],
}));

/** The writes that an answer asked for at `askedAt` may not include, oldest first. None for `null`. */
export const useWritesSince = (askedAt: number | null): QueuedWrite[] =>
  useQueue(
    useShallow(({ writes }) =>
      askedAt === null ? [] : writes.filter((write) => write.state === 'waiting' || (write.sentAt ?? 0) > askedAt),
    ),
  );
