import type { Feature } from '#server/platform/feature';

export const peopleFeature: Feature = { routes: [] };
