import type { Feature } from '#server/platform/feature';

export const statusFeature: Feature = { routes: [] };
