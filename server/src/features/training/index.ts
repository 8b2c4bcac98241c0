import type { Feature } from '#server/platform/feature';
import { curriculumRoutes } from './curriculum-routes';
import { learnerRoutes } from './learner-routes';
import { moduleRoutes } from './module-routes';

export const trainingFeature: Feature = { routes: [...moduleRoutes, ...curriculumRoutes, ...learnerRoutes] };
