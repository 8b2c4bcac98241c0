import type { Feature } from '#server/platform/feature';
import { branchRoutes } from './routes';

export const branchesFeature: Feature = { routes: branchRoutes };
