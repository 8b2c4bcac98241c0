import type { Feature } from '#server/platform/feature';

export const shiftsFeature: Feature = { routes: [] };
