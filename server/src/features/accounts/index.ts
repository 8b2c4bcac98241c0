import type { Feature } from '#server/platform/feature';
import { accountRoutes } from './routes';

export const accountsFeature: Feature = { routes: accountRoutes };
