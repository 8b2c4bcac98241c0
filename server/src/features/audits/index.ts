import type { Feature } from '#server/platform/feature';
import { auditRoutes } from './audit-routes';
import { checklistRoutes } from './checklist-routes';
import { checkPhoto, giveUpOnLostChecks } from './photo-check-job';
import { photoChecker } from './photo-checker';

export const auditsFeature: Feature = {
  routes: [...checklistRoutes, ...auditRoutes],
  workers: [checkPhoto],
  sweep: giveUpOnLostChecks,
  setUp: (app, services) => void app.addHook('onClose', () => photoChecker(services).close()),
};
