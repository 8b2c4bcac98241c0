import type { Feature } from '#server/platform/feature';
import { feedRoutes } from './feed';
import { trafficRoutes } from './routes';

export const trafficFeature: Feature = { routes: [...trafficRoutes, ...feedRoutes] };
