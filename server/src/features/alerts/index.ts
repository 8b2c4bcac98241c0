import { addTime, DAY } from '@branchline/domain/core/time';
import { sql } from 'kysely';
import type { Feature } from '#server/platform/feature';
import { alertRoutes } from './routes';

const READ_ALERTS_KEPT = 90 * DAY;
const DELETED_PER_SWEEP = 10_000;

export const alertsFeature: Feature = {
  routes: alertRoutes,
  async sweep({ database, now }) {
    await sql`
      delete from notifications where id = any(array(
        select id from notifications where read and created_at < ${addTime(now(), -READ_ALERTS_KEPT)}
        limit ${DELETED_PER_SWEEP}))`.execute(database.db);
  },
};
