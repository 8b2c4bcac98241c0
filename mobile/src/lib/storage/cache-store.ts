import { Directory, File, Paths } from 'expo-file-system';
import type { DeviceStore } from './key-value-store';

const folder = (): Directory => new Directory(Paths.document, 'reads');
const fileOf = (key: string): File => new File(folder(), key.replaceAll('/', '_'));

/** Files, since AsyncStorage holds only 6 MB on Android and that room is the write queue's. Keys hold no `_`. */
export const cacheStore: DeviceStore = {
  get: async (key) => (fileOf(key).exists ? fileOf(key).text() : null),
  async set(key, value) {
    folder().create({ idempotent: true });
    fileOf(key).write(value);
  },
  async remove(key) {
    if (fileOf(key).exists) fileOf(key).delete();
  },
  keys: async (prefix) =>
    (folder().exists ? folder().list() : [])
      .map(({ name }) => name.replaceAll('_', '/'))
      .filter((key) => key.startsWith(prefix)),
};
