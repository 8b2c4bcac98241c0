import { del, get, keys, set } from 'idb-keyval';
import type { DeviceStore } from './key-value-store';

// IndexedDB, since localStorage holds only about 5 MB.
export const deviceStore: DeviceStore = {
  get: async (key) => (await get<string>(key)) ?? null,
  set: (key, value) => set(key, value),
  remove: (key) => del(key),
  keys: async (prefix) => (await keys<string>()).filter((key) => key.startsWith(prefix)),
};
