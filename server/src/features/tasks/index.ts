import type { Feature } from '#server/platform/feature';

export const tasksFeature: Feature = { routes: [] };
