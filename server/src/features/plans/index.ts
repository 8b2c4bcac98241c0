import { addDays } from '@branchline/domain/core/time';
import type { Feature } from '#server/platform/feature';
import { excuseClosedTime } from './excusing';
import { planBranches, templatesNear, todayAt } from './generation';
import { revisePlans } from './revision';
import { planRoutes } from './routes';
import { catchUp, sweepPlans } from './sweep';

export const plansFeature: Feature = {
  routes: planRoutes,
  sweep: sweepPlans,
  listeners: {
    async branchesChanged(work, { branchIds }) {
      const branches = await planBranches(work, branchIds);
      // A new time zone, region or tag leaves the day under way as it is.
      const tomorrow = todayAt(branches, work.now).map(({ branch, date }) => ({ branch, date: addDays(date, 1) }));
      await revisePlans(work, await templatesNear(work, branchIds), tomorrow);
      await excuseClosedTime(work, branches);
      await catchUp(work, branches);
    },
  },
};
