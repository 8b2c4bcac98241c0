import type { Feature } from '#server/platform/feature';
import { leaveRoutes } from './routes';

export const leaveFeature: Feature = { routes: leaveRoutes };
