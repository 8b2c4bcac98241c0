import multipart from '@fastify/multipart';
import type { Feature } from '#server/platform/feature';
import { mediaRoutes } from './routes';
import { clearScratch, removeOrphans } from './sweep';

export const mediaFeature: Feature = {
  routes: mediaRoutes,
  async setUp(app) {
    await app.register(multipart);
  },
  async sweep(services) {
    await clearScratch(services);
    await removeOrphans(services);
  },
};
