import { addTime, DAY } from '@branchline/domain/core/time';
import { tendEmbeddedDatabase } from '#server/platform/database/upkeep';
import type { Feature } from '#server/platform/feature';

// A phone repeats a write only until it hears the answer. Later than this, ids and device times still keep it single.
const RECEIPTS_KEPT = 30 * DAY;

export const housekeepingFeature: Feature = {
  routes: [],
  async sweep({ database, now }) {
    await database.db.deleteFrom('writeReceipts').where('createdAt', '<', addTime(now(), -RECEIPTS_KEPT)).execute();
    if (database.embedded) await tendEmbeddedDatabase(database.db);
  },
};
