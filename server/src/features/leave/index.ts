import type { Feature } from '#server/platform/feature';

export const leaveFeature: Feature = { routes: [] };
