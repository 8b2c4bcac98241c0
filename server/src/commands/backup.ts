import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, readdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { sumOf } from '@branchline/domain/core/collections';
import { countOf } from '@branchline/domain/core/text';
import { writeManifest, type Manifest } from '../backup/manifest';
import { dumpTables } from '../backup/tables';
import { openMediaStore } from '../features/media/store';
import { StartupError } from '../platform/config';
import { databasePlace, openDatabase } from '../platform/database/database';
import type { Command } from './command';

export const describeContents = ({ rows, files }: Pick<Manifest, 'rows' | 'files'>): string =>
  `${countOf(sumOf(Object.values(rows), Number), 'row')} and ${countOf(Object.keys(files).length, 'file')}`;

export const backup: Command = {
  usage: '<folder>',
  summary: 'Copy the database and all media into a new folder',
  async run(config, [target]) {
    if (!target) throw new StartupError('Name the folder to write: branchline backup <folder>');
    const [folder, place] = [resolve(target), databasePlace(config)];
    if ('folder' in place && !existsSync(place.folder ?? '')) {
      throw new StartupError(`There is no Branchline data in ${config.DATA_DIR}. Set DATA_DIR or DATABASE_URL.`);
    }
    if (existsSync(folder) && (await readdir(folder).catch(() => [folder])).length > 0) {
      throw new StartupError(`${folder} exists and is not an empty folder. Name a new one.`);
    }
    const database = await openDatabase(place, () => undefined);
    try {
      // A backup holds password hashes and the signing key.
      for (const part of ['tables', 'media']) await mkdir(join(folder, part), { recursive: true, mode: 0o700 });
      const rows = await dumpTables(database.db, join(folder, 'tables'));
      // Files come second: each is stored before the row that names it, so none that the tables need is missed.
      const [store, files]: [ReturnType<typeof openMediaStore>, Manifest['files']] = [openMediaStore(config), {}];
      for await (const { name, bytes } of store.list()) {
        await pipeline(await store.read(name), createWriteStream(join(folder, 'media', name), { flush: true }));
        files[name] = bytes;
      }
      await writeManifest(folder, { rows, files });
      console.log(`Backed up ${describeContents({ rows, files })} to ${folder}`);
    } finally {
      await database.close();
    }
  },
};
