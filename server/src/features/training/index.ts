import type { Feature } from '#server/platform/feature';

export const trainingFeature: Feature = { routes: [] };
