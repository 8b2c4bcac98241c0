import { Refusal } from '@branchline/domain/core/refusal';
import { DAY } from '@branchline/domain/core/time';
import { NOT_UPLOADED } from '@branchline/domain/media/api';
import type { QueryClient } from '@tanstack/react-query';
import { isPassing } from '../api/failures';
import type { DeviceStore } from '../storage/key-value-store';
import type { joinTabs } from '../storage/other-tabs';
import { openLane, type Pace } from './lane';
import { openLedger } from './ledger';
import { afterOwnEdits, nextReady, withoutPhotos, withPhotoNeeds } from './ordering';
import { openPhotoLane } from './photo-lane';
import { nextStamp, type QueuedPhoto, type QueuedWrite } from './queued-write';

export type Outcome<Result = unknown> = { state: 'saved'; result: Result } | { state: 'queued' };

export interface QueueContents {
  writes: QueuedWrite[];
  photos: QueuedPhoto[];
}

export interface Surroundings extends Pace {
  userId: string;
  store: DeviceStore;
  client: QueryClient;
  joinTabs: typeof joinTabs;
  send: (write: QueuedWrite) => Promise<unknown>;
  upload: (photo: QueuedPhoto) => Promise<void>;
  removeFile: (name: string) => Promise<void>;
  onChange: (contents: QueueContents) => void;
  onSent: (write: QueuedWrite) => void;
  /** Something needs the user, and no form is waiting to say so. */
  onProblem: (message: string) => void;
}

export interface WriteQueue {
  /** Resolves once the write is safe on the device. */
  add: (write: QueuedWrite) => Promise<void>;
  /** Also waits a while for the answer. A refusal rejects and drops the write, since the form still holds its input. */
  save: (write: QueuedWrite, patienceMs: number) => Promise<Outcome>;
  addPhoto: (key: string, file: string) => Promise<void>;
  retry: (key: string) => Promise<void>;
  discard: (key: string) => Promise<void>;
  /** The user has seen that a write went without this photo. */
  dismissPhoto: (key: string) => Promise<void>;
  /** Tries now, without waiting for the backoff to end. */
  wake: () => void;
  /** Removes everything that the server already has. */
  dropSent: () => Promise<void>;
  close: () => void;
}

/** Sent writes are still laid over answers that were cached before them, and sent photos still show offline. */
const SENT_KEPT_MS = 7 * DAY;
const SENT_KEPT_COUNT = 300;
/** A write that makes the server fail this often is set aside, so that it cannot block the rest for ever. */
const SERVER_FAULTS_ALLOWED = 6;
/** A tab leaves a write to the tab that made it for this long. */
const OTHER_TAB_GRACE_MS = 3000;

const RETAKE = 'Take the photo again.';

/** One user's writes and photos. Each lane sends one at a time, in order, until the server answers. */
export async function openWriteQueue({ userId, store, client, ...on }: Surroundings): Promise<WriteQueue> {
  const watchers = new Map<string, { resolve: (outcome: Outcome) => void; reject: (error: unknown) => void }>();
  const serverFaults = new Map<string, number>();
  const uploadedAgain = new Set<string>();
  let closed = false;

  const announce = (): void => void (closed || on.onChange({ writes: writes.all(), photos: photos.all() }));
  const shared = { store, onChange: announce, onStored: (key: string) => tabs.tell(key) };
  const writes = await openLedger<QueuedWrite>({ ...shared, prefix: `writes/${userId}/` });
  const photos = await openLedger<QueuedPhoto>({ ...shared, prefix: `photos/${userId}/` });
  const tabs = on.joinTabs(`queue/${userId}`, (key) => {
    void Promise.all([writes.reload(key), photos.reload(key)]).then(() => setTimeout(wake, OTHER_TAB_GRACE_MS));
  });
  for (const write of writes.all()) nextStamp(write.sentAt ?? write.order);

  function takeWatcher(key: string) {
    const watcher = watchers.get(key);
    watchers.delete(key);
    return watcher;
  }
  const release = (key: string): void => takeWatcher(key)?.resolve({ state: 'queued' });
  const releaseAll = (): void => [...watchers.keys()].forEach(release);
  const photosOf = (write: QueuedWrite, state: QueuedPhoto['state']): QueuedPhoto[] =>
    write.photoKeys.flatMap((key) => photos.get(key) ?? []).filter((photo) => photo.state === state);
  const retakeRefusal = (photo: QueuedPhoto): Refusal => new Refusal(400, 'retake', `${photo.reason}. ${RETAKE}`);

  async function refuse(write: QueuedWrite, error: Error): Promise<void> {
    const watcher = takeWatcher(write.key);
    if (watcher) return writes.drop(write.key).then(() => watcher.reject(error));
    await writes.change(write.key, { state: 'refused', reason: error.message });
    on.onProblem(`“${write.label}” was not saved. ${error.message}`);
  }

  /** What was typed must not wait for a photo that will never arrive. */
  async function goWithout(write: QueuedWrite, failed: QueuedPhoto[]): Promise<void> {
    const keys = failed.map(({ key }) => key);
    for (const key of keys) await photos.change(key, { missedBy: write.label });
    await writes.change(write.key, withoutPhotos(write, keys));
    on.onProblem(`A photo for “${write.label}” could not be sent. ${RETAKE}`);
  }

  /** The server clears uploads that nothing used for months. Says whether there was anything to send again. */
  async function uploadAgain(write: QueuedWrite): Promise<boolean> {
    const kept = photosOf(write, 'sent').filter(({ key }) => !uploadedAgain.has(key));
    for (const { key } of kept) {
      uploadedAgain.add(key);
      await photos.change(key, { state: 'waiting' });
    }
    photoLane.wake();
    return kept.length > 0;
  }

  async function handleFailure(write: QueuedWrite, error: Refusal): Promise<void> {
    if (closed || (error.code === NOT_UPLOADED && (await uploadAgain(write)))) return;
    const faults = (serverFaults.get(write.key) ?? 0) + (error.status === 500 ? 1 : 0);
    serverFaults.set(write.key, faults);
    if (!isPassing(error) || faults >= SERVER_FAULTS_ALLOWED) return refuse(write, error);
    releaseAll();
    if (write.reason !== error.message) await writes.change(write.key, { reason: error.message });
    throw error;
  }

  async function deliver(write: QueuedWrite, result: unknown): Promise<void> {
    await writes.change(write.key, { state: 'sent', sentAt: nextStamp(), reason: undefined });
    on.onSent(write);
    takeWatcher(write.key)?.resolve({ state: 'saved', result });
    await prune(SENT_KEPT_MS);
  }

  const writeLane = openLane<QueuedWrite>(client, on, {
    next: () => nextReady(writes.all(), (key) => photos.get(key)?.state === 'waiting'),
    async attempt({ key }) {
      await writes.reload(key);
      const write = writes.get(key);
      if (closed || write?.state !== 'waiting') return release(key);
      const failed = photosOf(write, 'failed');
      if (failed[0]) return watchers.has(key) ? refuse(write, retakeRefusal(failed[0])) : goWithout(write, failed);
      await on.send(write).then(
        (result) => deliver(write, result),
        (error: Refusal) => handleFailure(write, error),
      );
    },
  });
  const photoLane = openPhotoLane(client, on, {
    photos,
    upload: on.upload,
    onSettled: writeLane.wake,
    onDelayed: (photoKey) => writes.all().forEach(({ key, photoKeys }) => photoKeys.includes(photoKey) && release(key)),
  });
  function wake(): void {
    photoLane.wake();
    writeLane.wake();
  }

  async function prune(keptMs: number): Promise<void> {
    const isOld = (stamp: number): boolean => keptMs === 0 || stamp < Date.now() - keptMs;
    const sent = writes.all().filter(({ state }) => state === 'sent');
    const spare = sent.filter(({ sentAt = 0 }, index) => isOld(sentAt) || index < sent.length - SENT_KEPT_COUNT);
    await Promise.all(spare.map(({ key }) => writes.drop(key)));
    const needed = new Set(writes.all().flatMap(({ state, photoKeys }) => (state === 'sent' ? [] : photoKeys)));
    for (const { key, file, state, order, missedBy } of photos.all()) {
      if (state === 'waiting' || missedBy || needed.has(key) || !isOld(order)) continue;
      await on.removeFile(file).catch(() => undefined);
      await photos.drop(key);
    }
  }

  const prepared = (write: QueuedWrite): QueuedWrite =>
    withPhotoNeeds(afterOwnEdits(write, writes.all()), photos.all());
  const add = (write: QueuedWrite): Promise<void> => writes.add(prepared(write)).then(writeLane.wake);

  await prune(SENT_KEPT_MS);
  announce();
  wake();
  return {
    add,
    async save(write, patienceMs) {
      const [failed] = photosOf(prepared(write), 'failed');
      if (failed) throw retakeRefusal(failed);
      const outcome = new Promise<Outcome>((resolve, reject) => watchers.set(write.key, { resolve, reject }));
      const timer = setTimeout(() => release(write.key), on.isOnline() ? patienceMs : 0);
      const [, answer] = await Promise.all([add(write), outcome]).finally(() => clearTimeout(timer));
      return answer;
    },
    addPhoto: (key, file) => photos.add({ key, file, order: nextStamp(), state: 'waiting' }).then(photoLane.wake),
    async retry(key) {
      serverFaults.delete(key);
      if (writes.get(key)?.state === 'refused') await writes.change(key, { state: 'waiting', reason: undefined });
      wake();
    },
    discard: (key) => writes.drop(key).then(writeLane.wake),
    dismissPhoto: (key) => photos.change(key, { missedBy: undefined }),
    wake,
    dropSent: () => prune(0),
    close() {
      closed = true;
      [writeLane, photoLane, tabs].forEach((part) => part.close());
      releaseAll();
    },
  };
}
