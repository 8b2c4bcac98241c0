import type { Feature } from '#server/platform/feature';
import { issueRoutes } from './routes';

export const issuesFeature: Feature = { routes: issueRoutes };
