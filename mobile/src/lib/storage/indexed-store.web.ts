import { del, get, keys, set, type UseStore } from 'idb-keyval';
import type { DeviceStore } from './key-value-store';

export const indexedStore = (database?: UseStore): DeviceStore => ({
  get: async (key) => (await get<string>(key, database)) ?? null,
  set: (key, value) => set(key, value, database),
  remove: (key) => del(key, database),
  keys: async (prefix) => (await keys<string>(database)).filter((key) => key.startsWith(prefix)),
});
