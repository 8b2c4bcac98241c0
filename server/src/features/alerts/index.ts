import type { Feature } from '#server/platform/feature';

export const alertsFeature: Feature = { routes: [] };
