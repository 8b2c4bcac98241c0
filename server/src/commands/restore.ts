import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { readManifest } from '../backup/manifest';
import { loadTables } from '../backup/tables';
import { checkedName } from '../features/media/file-store';
import { openMediaStore } from '../features/media/store';
import { StartupError } from '../platform/config';
import { databasePlace, openDatabase } from '../platform/database/database';
import { describeContents } from './backup';
import type { Command } from './command';

export const restore: Command = {
  usage: '<folder>',
  summary: 'Fill an empty database and media store from a backup',
  async run(config, [source]) {
    if (!source) throw new StartupError('Name the backup to read: branchline restore <folder>');
    const folder = resolve(source);
    const manifest = await readManifest(folder);
    // The tables are made as they were at the backup. The server's next start migrates them on.
    const { db, close } = await openDatabase(databasePlace(config), () => undefined, manifest.migrations);
    try {
      if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
        throw new StartupError('This database already has accounts. Restore into an empty DATA_DIR or database.');
      }
      const store = openMediaStore(config);
      for (const [name, bytes] of Object.entries(manifest.files)) {
        const path = join(folder, 'media', checkedName(name));
        if ((await stat(path).catch(() => undefined))?.size !== bytes) {
          throw new StartupError(`The backup is damaged: ${path} is missing or incomplete. No records were restored.`);
        }
        await store.write(name, createReadStream(path), bytes);
      }
      await db.transaction().execute((transaction) => loadTables(transaction, join(folder, 'tables'), manifest.rows));
      console.log(`Restored ${describeContents(manifest)}`);
    } finally {
      await close();
    }
  },
};
