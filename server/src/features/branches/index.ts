import type { Feature } from '#server/platform/feature';
import { branchRoutes } from './routes';

export const branchesFeature: Feature = {
  routes: branchRoutes,
  // As bytes, so that a file in another encoding is refused and not garbled.
  setUp: (app) =>
    void app.addContentTypeParser('text/csv', { parseAs: 'buffer' }, (_request, body, done) => done(null, body)),
};
