import { Directory, File, Paths } from 'expo-file-system';
import type { FormFile } from '../api/upload';

export interface PhotoFiles {
  /** Takes over the file at `uri`. */
  keep: (name: string, uri: string) => Promise<void>;
  /** These two give `undefined` when the file is gone. */
  forUpload: (name: string) => Promise<FormFile | undefined>;
  forDisplay: (name: string) => Promise<string | undefined>;
  remove: (name: string) => Promise<void>;
}

// The system may purge the cache folder, and an update may move the app's folder. So photos
// live in documents, and their full path is worked out each time and never stored.
const folder = (): Directory => new Directory(Paths.document, 'photos');
function existing(name: string): File | undefined {
  const file = new File(folder(), name);
  return file.exists ? file : undefined;
}

export const photoFiles: PhotoFiles = {
  async keep(name, uri) {
    folder().create({ idempotent: true });
    await new File(uri).move(new File(folder(), name));
  },
  async forUpload(name) {
    const file = existing(name);
    return file && { uri: file.uri, name, type: 'image/jpeg' };
  },
  forDisplay: async (name) => existing(name)?.uri,
  remove: async (name) => existing(name)?.delete(),
};
