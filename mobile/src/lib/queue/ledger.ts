import { parseStored, type DeviceStore } from '../storage/key-value-store';

/** A durable list, with each item under a key of its own. A change shows at once, and resolves when it is stored. */
export interface Ledger<Item> {
  /** Oldest first. */
  all: () => Item[];
  get: (key: string) => Item | undefined;
  /** If the device cannot store the item, it is taken back and this rejects. */
  add: (item: Item) => Promise<void>;
  /** Does nothing to an item that is gone. */
  change: (key: string, changes: Partial<Item>) => Promise<void>;
  drop: (key: string) => Promise<void>;
  /** Reads an item again, since another tab may have changed it. */
  reload: (key: string) => Promise<void>;
}

interface LedgerOptions {
  store: DeviceStore;
  prefix: string;
  onChange: () => void;
  onStored: (key: string) => void;
}

export async function openLedger<Item extends { key: string; order: number }>(
  options: LedgerOptions,
): Promise<Ledger<Item>> {
  const { store, prefix, onChange, onStored } = options;
  const texts = await Promise.all((await store.keys(prefix)).map((key) => store.get(key)));
  const items = new Map(texts.flatMap((text) => parseStored<Item>(text) ?? []).map((item) => [item.key, item]));
  /** Changes that the store does not hold yet, which a reload must not undo. */
  const unstored = new Map<string, Item | undefined>();
  let sorted: Item[] | undefined;

  function show(key: string, item: Item | undefined): void {
    if (item) items.set(key, item);
    else items.delete(key);
    sorted = undefined;
    onChange();
  }
  async function put(key: string, item: Item | undefined): Promise<void> {
    show(key, item);
    unstored.set(key, item);
    await (item ? store.set(prefix + key, JSON.stringify(item)) : store.remove(prefix + key));
    if (unstored.get(key) === item) unstored.delete(key);
    onStored(key);
  }
  // If only an outcome fails to be stored, the item is sent again after a restart, which is harmless.
  const putIfPossible = (key: string, item?: Item): Promise<void> => put(key, item).catch(() => undefined);

  return {
    all: () => (sorted ??= [...items.values()].sort((a, b) => a.order - b.order)),
    get: (key) => items.get(key),
    add: (item) =>
      put(item.key, item).catch(() => {
        show(item.key, undefined);
        throw new Error('Not saved. This device has no storage space left.');
      }),
    async change(key, changes) {
      const item = items.get(key);
      if (item) await putIfPossible(key, { ...item, ...changes });
    },
    drop: (key) => putIfPossible(key),
    async reload(key) {
      const before = items.get(key);
      const text = await store.get(prefix + key);
      const isNews = text !== (before ? JSON.stringify(before) : null);
      if (isNews && items.get(key) === before && !unstored.has(key)) show(key, parseStored<Item>(text));
    },
  };
}
