import type { DeviceStore } from '../src/lib/storage/key-value-store';

const ANDROID_VALUE_LIMIT = 2_000_000;

/** A device's storage in memory. Like Android's, it cannot read back a value of about 2 MB. */
export const memoryStore = (values = new Map<string, string>()): DeviceStore & { values: Map<string, string> } => ({
  values,
  async get(key) {
    const value = values.get(key) ?? null;
    if (Buffer.byteLength(value ?? '') > ANDROID_VALUE_LIMIT) throw new Error('Row too big to fit into CursorWindow');
    return value;
  },
  set: async (key, value) => void values.set(key, value),
  remove: async (key) => void values.delete(key),
  keys: async (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)),
});
