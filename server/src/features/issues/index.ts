import type { Feature } from '#server/platform/feature';

export const issuesFeature: Feature = { routes: [] };
