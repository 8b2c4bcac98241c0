import type { Feature } from '#server/platform/feature';

export const trafficFeature: Feature = { routes: [] };
