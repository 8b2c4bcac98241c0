import { liveEvents } from './0000-live-events';
import { accounts } from './0001-accounts';
import { branches } from './0002-branches';
import { alerts } from './0003-alerts';
import { media } from './0004-media';
import { tasks } from './0005-tasks';
import { plans } from './0006-plans';
import { issues } from './0007-issues';
import { audits } from './0008-audits';
import { traffic } from './0009-traffic';
import { workforce } from './0010-workforce';
import { training } from './0011-training';
import { assignments } from './0012-assignments';
import { status } from './0013-status';
import { performance } from './0014-performance';
import { demo } from './0015-demo';

/** Applied in order of name. A released migration never changes: add a new one. */
export const MIGRATIONS: Record<string, string> = {
  '0000-live-events': liveEvents,
  '0001-accounts': accounts,
  '0002-branches': branches,
  '0003-alerts': alerts,
  '0004-media': media,
  '0005-tasks': tasks,
  '0006-plans': plans,
  '0007-issues': issues,
  '0008-audits': audits,
  '0009-traffic': traffic,
  '0010-workforce': workforce,
  '0011-training': training,
  '0012-assignments': assignments,
  '0013-status': status,
  '0014-performance': performance,
  '0015-demo': demo,
};
