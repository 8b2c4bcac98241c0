import { rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { addTime, DAY } from '@branchline/domain/core/time';
import { isAnyOf } from '#server/platform/database/bulk';
import type { Services } from '#server/platform/services';
import { namesIn, scratchFolder } from './disk-store';
import { thumbName } from './file-store';
import { mediaStore } from './store';

/**
 * As long as a session can lie idle with its queue. A device that comes back even later is told that
 * the photo is not uploaded, and sends the copy that it keeps for as long as a write needs it.
 */
const UNATTACHED_LIFE = 90 * DAY;
const BATCH = 200;

/** Removes uploads that no record ever took. */
export async function removeOrphans(services: Services): Promise<void> {
  const { db } = services.database;
  const orphans = db
    .selectFrom('media')
    .select('id')
    .where('state', '<>', 'attached')
    .where('uploadedAt', '<', addTime(services.now(), -UNATTACHED_LIFE))
    .limit(BATCH)
    .forUpdate()
    .skipLocked();
  const doomed = await db
    .updateTable('media')
    .set({ state: 'removing' })
    .where((where) => where.or([where('id', 'in', orphans), where('state', '=', 'removing')]))
    .where('state', '<>', 'attached')
    .returning('id')
    .execute();
  const keys = doomed.map(({ id }) => id);
  if (keys.length === 0) return;
  for (const name of [...keys, ...keys.map(thumbName)]) await mediaStore(services).remove(name);
  await db.deleteFrom('media').where(isAnyOf('id', keys)).execute();
}

/** Removes what a killed process left of uploads that were under way. */
export async function clearScratch({ config, now }: Services): Promise<void> {
  const folder = scratchFolder(config.DATA_DIR);
  for (const name of await namesIn(folder)) {
    const file = await stat(join(folder, name)).catch(() => undefined);
    if (file && file.mtimeMs < Date.parse(now()) - DAY) await rm(join(folder, name), { force: true });
  }
}
