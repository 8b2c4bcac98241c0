import type { KeyValueStore } from './key-value-store';

// A browser has no keychain. The server's content security policy keeps foreign scripts away from this.
export const secretStore: KeyValueStore = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
