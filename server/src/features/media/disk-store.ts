import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { notFound } from '@branchline/domain/core/refusal';
import { checkedName, isMediaName, type MediaStore } from './file-store';

const isMissing = (error: unknown): boolean => (error as NodeJS.ErrnoException).code === 'ENOENT';

export const namesIn = (folder: string): Promise<string[]> =>
  readdir(folder).catch((error: unknown) => (isMissing(error) ? [] : Promise.reject(error)));

export const scratchFolder = (dataDir: string): string => join(dataDir, 'uploads');

/** A place for a file that is still arriving. The sweep clears what a crash leaves there. */
export async function scratchPath(dataDir: string): Promise<string> {
  await mkdir(scratchFolder(dataDir), { recursive: true });
  return join(scratchFolder(dataDir), randomUUID());
}

async function syncFolder(folder: string): Promise<void> {
  // Windows cannot open a folder.
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

export function diskStore(dataDir: string): MediaStore {
  const root = join(dataDir, 'media');
  // 256 folders keep each one small enough to list.
  const pathOf = (name: string): string => join(root, checkedName(name).slice(0, 2), name);
  return {
    async read(name, range) {
      const file = await open(pathOf(name)).catch((error: unknown) =>
        Promise.reject(isMissing(error) ? notFound('That file') : error),
      );
      return file.createReadStream(range);
    },
    async write(name, content) {
      const [path, draft] = [pathOf(name), await scratchPath(dataDir)];
      try {
        const file = await open(draft, 'w');
        await writeFile(file, content)
          .then(() => file.sync())
          .finally(() => file.close());
        await mkdir(dirname(path), { recursive: true });
        await rename(draft, path);
        await syncFolder(dirname(path));
      } finally {
        await rm(draft, { force: true });
      }
    },
    remove: (name) => rm(pathOf(name), { force: true }),
    async *list() {
      for (const folder of (await namesIn(root)).filter((name) => /^[0-9a-f]{2}$/.test(name))) {
        for (const name of (await namesIn(join(root, folder))).filter(isMediaName)) {
          yield { name, bytes: (await stat(pathOf(name))).size };
        }
      }
    },
  };
}
