import { useMemo } from 'react';
import type { QueuedPhoto, QueuedWrite } from '@/src/lib/queue/queued-write';
import { useQueue } from '@/src/lib/queue/use-queue';

export interface Unsent {
  waiting: QueuedWrite[];
  refused: QueuedWrite[];
  uploading: QueuedPhoto[];
  /** Photos that a write had to go without. */
  missed: QueuedPhoto[];
}

/** What the server does not have from this device. */
export function useUnsent(): Unsent {
  const { writes, photos } = useQueue();
  return useMemo(
    () => ({
      waiting: writes.filter(({ state }) => state === 'waiting'),
      refused: writes.filter(({ state }) => state === 'refused'),
      uploading: photos.filter(({ state }) => state === 'waiting'),
      missed: photos.filter(({ missedBy }) => missedBy),
    }),
    [writes, photos],
  );
}
