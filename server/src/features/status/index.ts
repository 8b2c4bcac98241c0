import type { Feature } from '#server/platform/feature';
import { statusRoutes } from './routes';
import { settle } from './settle';
import { sweepStatus } from './sweep';

export const statusFeature: Feature = {
  routes: statusRoutes,
  sweep: sweepStatus,
  listeners: {
    attentionInputChanged: async (work, { branchId, alreadyTold }) =>
      void (await settle(work, [branchId], { alreadyTold })),
    branchesChanged: async (work, { branchIds }) => void (await settle(work, branchIds)),
  },
};
