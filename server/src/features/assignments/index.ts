import type { Feature } from '#server/platform/feature';

export const assignmentsFeature: Feature = { routes: [] };
