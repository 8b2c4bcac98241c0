import type { Feature } from '#server/platform/feature';
import { sendMondayDigests } from './digest';
import { performanceRoutes } from './routes';

export const performanceFeature: Feature = { routes: performanceRoutes, sweep: sendMondayDigests };
