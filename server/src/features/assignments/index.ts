import type { Feature } from '#server/platform/feature';
import { chaseTasks } from './chase';
import { sendWhatIsDue } from './create';
import { addRepeats } from './repeats';
import { assignmentRoutes } from './routes';

export const assignmentsFeature: Feature = {
  routes: assignmentRoutes,
  listeners: { plansDue: addRepeats },
  async sweep(services) {
    await sendWhatIsDue(services);
    await chaseTasks(services);
  },
};
