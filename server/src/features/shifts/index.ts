import type { Feature } from '#server/platform/feature';
import { releaseShifts } from './changes';
import { shiftRoutes } from './routes';

export const shiftsFeature: Feature = { routes: shiftRoutes, listeners: { personLeft: releaseShifts } };
