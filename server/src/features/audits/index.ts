import type { Feature } from '#server/platform/feature';

export const auditsFeature: Feature = { routes: [] };
