import type { Feature } from '#server/platform/feature';

export const housekeepingFeature: Feature = { routes: [] };
