import type { Feature } from '#server/platform/feature';

export const plansFeature: Feature = { routes: [] };
