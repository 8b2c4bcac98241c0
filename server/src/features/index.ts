import type { Feature } from '#server/platform/feature';
import { accountsFeature } from './accounts/index';
import { alertsFeature } from './alerts/index';
import { assignmentsFeature } from './assignments/index';
import { auditsFeature } from './audits/index';
import { branchesFeature } from './branches/index';
import { clockFeature } from './clock/index';
import { demoFeature } from './demo/index';
import { housekeepingFeature } from './housekeeping/index';
import { issuesFeature } from './issues/index';
import { leaveFeature } from './leave/index';
import { mediaFeature } from './media/index';
import { peopleFeature } from './people/index';
import { performanceFeature } from './performance/index';
import { plansFeature } from './plans/index';
import { shiftsFeature } from './shifts/index';
import { statusFeature } from './status/index';
import { tasksFeature } from './tasks/index';
import { trafficFeature } from './traffic/index';
import { trainingFeature } from './training/index';

/** Sweeps and listeners run in this order. */
export const FEATURES: Feature[] = [
  accountsFeature,
  peopleFeature,
  alertsFeature,
  mediaFeature,
  branchesFeature,
  plansFeature,
  tasksFeature,
  assignmentsFeature,
  issuesFeature,
  auditsFeature,
  statusFeature,
  trafficFeature,
  shiftsFeature,
  clockFeature,
  leaveFeature,
  trainingFeature,
  performanceFeature,
  demoFeature,
  housekeepingFeature,
];
