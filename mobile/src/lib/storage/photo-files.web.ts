import { createStore, del, get, set } from 'idb-keyval';
import { jpegUri } from '../jpeg-uri';
import type { PhotoFiles } from './photo-files';

const database = createStore('branchline-photos', 'photos');
// Bytes and not Blobs, which Safari does not always give back.
const bytesOf = (name: string): Promise<ArrayBuffer | undefined> => get<ArrayBuffer>(name, database);

export const photoFiles: PhotoFiles = {
  async keep(name, uri) {
    await set(name, await (await fetch(uri)).arrayBuffer(), database);
    URL.revokeObjectURL(uri);
  },
  forUpload: (name) => bytesOf(name).then((bytes) => bytes && new Blob([bytes], { type: 'image/jpeg' })),
  forDisplay: (name) => bytesOf(name).then((bytes) => bytes && jpegUri(bytes)),
  remove: (name) => del(name, database),
};
