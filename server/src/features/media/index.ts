import type { Feature } from '#server/platform/feature';

export const mediaFeature: Feature = { routes: [] };
