import type { Feature } from '#server/platform/feature';
import { inviteRoutes } from './invite-routes';
import { userRoutes } from './user-routes';

export const peopleFeature: Feature = { routes: [...userRoutes, ...inviteRoutes] };
