import type { Feature } from '#server/platform/feature';

export const clockFeature: Feature = { routes: [] };
