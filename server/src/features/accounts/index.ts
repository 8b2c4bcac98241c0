import { addTime } from '@branchline/domain/core/time';
import { sql } from 'kysely';
import type { Feature } from '#server/platform/feature';
import { mailJob } from '#server/platform/mail';
import { transact } from '#server/platform/work';
import { ATTEMPT_WINDOW } from './attempts';
import { passwordRoutes } from './passwords';
import { accountRoutes } from './routes';
import { endSessions, SESSION_LIFE } from './sessions';
import { signOnRoutes } from './sign-on';

export const accountsFeature: Feature = {
  routes: [...accountRoutes, ...passwordRoutes, ...signOnRoutes],
  workers: [mailJob],
  sweep: (services) =>
    transact(services, async (work) => {
      await endSessions(work, sql`refreshed_at < ${addTime(work.now, -SESSION_LIFE)}`);
      await work.db.deleteFrom('accountAttempts').where('at', '<', addTime(work.now, -ATTEMPT_WINDOW)).execute();
    }),
};
