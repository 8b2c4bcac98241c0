import { Refusal } from '@branchline/domain/core/refusal';
import type { QueryClient } from '@tanstack/react-query';
import { isPassing } from '../api/failures';
import { openLane, type Lane, type Pace } from './lane';
import type { Ledger } from './ledger';
import type { QueuedPhoto } from './queued-write';

export const photoGone = (): Refusal => new Refusal(410, 'photo_gone', 'The photo is no longer on this device');

interface PhotoLaneOptions {
  photos: Ledger<QueuedPhoto>;
  /** Throws `photoGone()` when the file is missing. */
  upload: (photo: QueuedPhoto) => Promise<void>;
  /** The photo is up, or never will be: writes need not wait for it any longer. */
  onSettled: () => void;
  onDelayed: (key: string) => void;
}

export function openPhotoLane(client: QueryClient, pace: Pace, options: PhotoLaneOptions): Lane {
  const { photos, upload, onSettled, onDelayed } = options;
  const failures = new Map<string, number>();
  const failuresOf = ({ key }: QueuedPhoto): number => failures.get(key) ?? 0;
  return openLane(client, pace, {
    // One photo that keeps failing lets the others go first.
    next: () =>
      photos
        .all()
        .filter(({ state }) => state === 'waiting')
        .sort((a, b) => failuresOf(a) - failuresOf(b))[0],
    async attempt(photo) {
      await photos.reload(photo.key);
      if (photos.get(photo.key)?.state !== 'waiting') return onSettled();
      try {
        await upload(photo);
        await photos.change(photo.key, { state: 'sent' });
      } catch (error) {
        if (isPassing(error)) {
          failures.set(photo.key, failuresOf(photo) + 1);
          onDelayed(photo.key);
          throw error;
        }
        await photos.change(photo.key, { state: 'failed', reason: (error as Error).message });
      }
      onSettled();
    },
  });
}
