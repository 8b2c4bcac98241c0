import type { Feature } from '#server/platform/feature';

export const performanceFeature: Feature = { routes: [] };
