import type { Readable } from 'node:stream';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Where files live. A file is named by its key; a photo's thumbnail by `thumbName(key)`. */
export interface MediaStore {
  /** Rejects with a 404 refusal when there is no such file. */
  read: (name: string, range?: ByteRange) => Promise<Readable>;
  /** Resolves once the file is durable. Nobody ever reads half of it. */
  write: (name: string, content: Readable | Buffer, bytes: number) => Promise<void>;
  /** Succeeds also when there is no such file. */
  remove: (name: string) => Promise<void>;
  list: () => AsyncIterable<{ name: string; bytes: number }>;
}

export const thumbName = (key: string): string => `${key}.thumb`;

export const isMediaName = (name: string): boolean => /^[0-9a-f-]{36}(\.thumb)?$/.test(name);

/** Names also come from backups, and must never lead out of the store. */
export function checkedName(name: string): string {
  if (!isMediaName(name)) throw new Error(`"${name}" is not the name of a media file`);
  return name;
}
