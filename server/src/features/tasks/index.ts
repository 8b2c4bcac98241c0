import type { Feature } from '#server/platform/feature';
import { releaseTasks } from './release';
import { taskRoutes } from './routes';

export const tasksFeature: Feature = { routes: taskRoutes, listeners: { personLeft: releaseTasks } };
