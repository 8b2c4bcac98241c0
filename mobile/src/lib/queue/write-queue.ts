import type { QueryClient } from '@tanstack/react-query';
import type { DeviceStore } from '../storage/key-value-store';
import { nextStamp, type QueuedWrite } from './queued-write';

export type Outcome<Result = unknown> = { state: 'saved'; result: Result } | { state: 'queued' };

interface Surroundings {
  userId: string;
  store: DeviceStore;
  client: QueryClient;
  send: (write: QueuedWrite) => Promise<unknown>;
  isPassing: (error: unknown) => boolean;
  onChange: (writes: QueuedWrite[]) => void;
  onSent: (write: QueuedWrite) => void;
  onRefused: (write: QueuedWrite) => void;
}

interface Watcher {
  resolve: (outcome: Outcome) => void;
  reject: (error: unknown) => void;
}

export interface WriteQueue {
  /** Resolves once the write is safe on the device. */
  add: (write: QueuedWrite) => Promise<void>;
  /** The write's first outcome. A refusal rejects and drops the write, since the form still holds its input. */
  watch: (key: string) => Promise<Outcome>;
  /** Ends a watch with "queued". */
  release: (key: string) => void;
  close: () => void;
}

const SENT_KEPT_MS = 24 * 3_600_000;

/** One user's writes, each stored under its own key and sent one at a time, in order, until the server answers. */
export async function openWriteQueue({ userId, store, client, ...on }: Surroundings): Promise<WriteQueue> {
  const prefix = `writes/${userId}/`;
  const stored = await Promise.all((await store.keys(prefix)).map((key) => store.get(key)));
  let writes = stored
    .flatMap((text) => (text ? (JSON.parse(text) as QueuedWrite) : []))
    .sort((a, b) => a.order - b.order);
  const watchers = new Map<string, Watcher>();
  let [sending, closed] = [false, false];
  for (const write of writes) nextStamp(write.sentAt ?? write.order);

  function show(key: string, write?: QueuedWrite): void {
    writes = [...writes.filter((other) => other.key !== key), ...(write ? [write] : [])].sort(
      (a, b) => a.order - b.order,
    );
    if (!closed) on.onChange(writes);
  }
  function keep(write: QueuedWrite): Promise<void> {
    show(write.key, write);
    return store.set(prefix + write.key, JSON.stringify(write));
  }
  function drop(key: string): Promise<void> {
    show(key);
    return store.remove(prefix + key);
  }
  function takeWatcher(key: string): Watcher | undefined {
    const watcher = watchers.get(key);
    watchers.delete(key);
    return watcher;
  }
  const release = (key: string): void => takeWatcher(key)?.resolve({ state: 'queued' });

  const deliver = (write: QueuedWrite): Promise<unknown> =>
    client
      .getMutationCache()
      .build(client, {
        mutationFn: () => (closed ? Promise.reject(new Error('The queue is closed')) : on.send(write)),
        retry(_failures, error) {
          if (closed || !on.isPassing(error)) return false;
          [...watchers.keys()].forEach(release);
          return true;
        },
        retryDelay: (failures) => Math.min(500 * 2 ** failures, 15_000),
        gcTime: 0,
      })
      .execute(undefined);

  async function sendOne(write: QueuedWrite): Promise<void> {
    try {
      const result = await deliver(write);
      await keep({ ...write, state: 'sent', sentAt: nextStamp() });
      on.onSent(write);
      takeWatcher(write.key)?.resolve({ state: 'saved', result });
    } catch (error) {
      if (closed) return;
      const watcher = takeWatcher(write.key);
      if (watcher) return drop(write.key).then(() => watcher.reject(error));
      const refused: QueuedWrite = { ...write, state: 'refused', reason: (error as Error).message };
      await keep(refused);
      on.onRefused(refused);
    }
  }

  async function sendAll(): Promise<void> {
    if (sending) return;
    sending = true;
    for (let next; !closed && (next = writes.find((write) => write.state === 'waiting'));) await sendOne(next);
    sending = false;
  }

  await Promise.all(
    writes.filter(({ sentAt }) => sentAt && sentAt < Date.now() - SENT_KEPT_MS).map(({ key }) => drop(key)),
  );
  on.onChange(writes);
  void sendAll();
  return {
    async add(write) {
      await keep(write);
      void sendAll();
    },
    watch: (key) => new Promise((resolve, reject) => watchers.set(key, { resolve, reject })),
    release,
    close: () => void (closed = true),
  };
}
