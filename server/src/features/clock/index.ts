import type { Feature } from '#server/platform/feature';
import { clockRoutes } from './routes';

export const clockFeature: Feature = { routes: clockRoutes };
