import { groupBy, sumOf } from '@branchline/domain/core/collections';
import { derivedId } from '@branchline/domain/core/ids';
import type { Query, QueryClient, QueryKey, QueryMeta } from '@tanstack/react-query';
import { nextStamp } from '../queue/queued-write';
import { parseStored, type DeviceStore } from '../storage/key-value-store';
import { isPassing } from './failures';

/** Raise it when answers change shape in a way that screens cannot read. The write queue is not affected. */
const FORMAT = 1;
/** In characters, of up to three bytes each. Android cannot read a stored value of about 2 MB. */
const PART_LENGTH = 300_000;
const MAX_LENGTH = 8_000_000;
const MAX_ANSWERS = 400;
const SAVE_DELAY_MS = 50;
/** Large answers that change often are saved less often. */
const LENGTH_PER_MS = 500;

interface SavedRead {
  queryKey: QueryKey;
  meta: QueryMeta;
  data: unknown;
  dataUpdatedAt: number;
}

/** Stored under the keys `<prefix><id>/<stamp>/<length>/<part>`, so that listing the keys is the index. */
interface Entry {
  id: string;
  stamp: number;
  length: number;
}

export interface ReadCache {
  /** Forgets everything that is saved. */
  wipe: () => Promise<void>;
  close: () => void;
}

const partCount = ({ length }: Entry): number => Math.ceil(length / PART_LENGTH);
const idOf = (query: Query): string => derivedId(query.queryHash);

/** Restores one user's saved answers, removes everyone else's, and saves new ones as they come. */
export async function openReadCache(client: QueryClient, store: DeviceStore, userId: string): Promise<ReadCache> {
  const prefix = `${FORMAT}/${userId}/`;
  const keysOf = (entry: Entry): string[] =>
    Array.from(
      { length: partCount(entry) },
      (_, part) => `${prefix}${entry.id}/${entry.stamp}/${entry.length}/${part}`,
    );
  const removeKeys = (keys: string[]): Promise<unknown> => Promise.all(keys.map((key) => store.remove(key)));
  /** Oldest first. */
  const entries = new Map<string, Entry>();

  /** Returns the keys that are no longer needed. */
  function forget(id: string): string[] {
    const entry = entries.get(id);
    entries.delete(id);
    return entry ? keysOf(entry) : [];
  }
  function note(entry: Entry): string[] {
    const spare = forget(entry.id);
    entries.set(entry.id, entry);
    let total = sumOf([...entries.values()], ({ length }) => length);
    for (const { id, length } of entries.values()) {
      if (total <= MAX_LENGTH && entries.size <= MAX_ANSWERS) break;
      total -= length;
      spare.push(...forget(id));
    }
    return spare;
  }

  async function restore(entry: Entry): Promise<void> {
    nextStamp(entry.stamp);
    const saved = parseStored<SavedRead>((await Promise.all(keysOf(entry).map((key) => store.get(key)))).join(''));
    if (!saved) return;
    const { queryKey, meta, ...state } = saved;
    const query = client.getQueryCache().build(client, { queryKey, meta });
    query.setState({ ...state, status: 'success', isInvalidated: true });
  }

  async function restoreAll(): Promise<void> {
    const keys = await store.keys('');
    const own = keys.filter((key) => key.startsWith(prefix));
    const complete = [...groupBy(own, (key) => key.slice(prefix.length, key.lastIndexOf('/')))].flatMap(
      ([name, parts]) => {
        const [id = '', stamp, length] = name.split('/');
        const entry = { id, stamp: Number(stamp), length: Number(length) };
        return parts.length === partCount(entry) ? entry : [];
      },
    );
    complete.sort((a, b) => a.stamp - b.stamp).forEach(note);
    const needed = new Set([...entries.values()].flatMap(keysOf));
    await Promise.all([...[...entries.values()].map(restore), removeKeys(keys.filter((key) => !needed.has(key)))]);
  }

  /** Returns the length written. The older answer goes only once the new one is whole. */
  async function save(query: Query): Promise<number> {
    const { queryKey, meta, state } = query;
    const isRefused = state.error && !isPassing(state.error);
    const text = isRefused
      ? ''
      : JSON.stringify({ queryKey, meta, data: state.data, dataUpdatedAt: state.dataUpdatedAt });
    if (!text || text.length > MAX_LENGTH / 2) return removeKeys(forget(idOf(query))).then(() => 0);
    const entry = { id: idOf(query), stamp: nextStamp(), length: text.length };
    await Promise.all(partsOf(text).map((part, index) => store.set(keysOf(entry)[index] ?? '', part)));
    await removeKeys(note(entry));
    return text.length;
  }

  const changed = new Set<Query>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let saving: Promise<unknown> = Promise.resolve();
  async function saveChanged(): Promise<void> {
    const batch = [...changed];
    changed.clear();
    // The cache is a convenience: a full disk must not stop the app.
    const lengths = await Promise.all(batch.map((query) => save(query).catch(() => 0)));
    timer = undefined;
    if (batch.length > 0) saveAfter(sumOf(lengths, (length) => length / LENGTH_PER_MS));
  }
  function saveAfter(milliseconds: number): void {
    timer ??= setTimeout(() => (saving = saveChanged()), SAVE_DELAY_MS + milliseconds);
  }

  await restoreAll().catch(() => undefined);
  const unsubscribe = client.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || !event.query.meta?.topics) return;
    const { action } = event;
    if (action.type !== 'success' && !(action.type === 'error' && !isPassing(action.error))) return;
    changed.add(event.query);
    saveAfter(0);
  });
  return {
    async wipe() {
      changed.clear();
      await saving;
      entries.clear();
      await removeKeys(await store.keys(prefix));
    },
    close() {
      unsubscribe();
      changed.clear();
    },
  };
}

/** A cut never falls inside an emoji, whose halves could not be written to a file. */
function partsOf(text: string): string[] {
  const cut = (part: number): number => {
    const position = part * PART_LENGTH;
    return /[\udc00-\udfff]/.test(text.charAt(position)) ? position - 1 : position;
  };
  return Array.from({ length: Math.ceil(text.length / PART_LENGTH) }, (_, part) =>
    text.slice(cut(part), cut(part + 1)),
  );
}
