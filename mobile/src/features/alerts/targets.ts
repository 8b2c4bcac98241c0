import type { AlertTarget, NotificationRecord } from '@branchline/domain/alerts/records';

/** The screen of each kind of target. `record` ones take the target's id, when there is one. */
const SCREENS: Record<AlertTarget, { path: string; record?: true }> = {
  assignment: { path: '/assignments', record: true },
  audit: { path: '/audits', record: true },
  board: { path: '/' },
  branch: { path: '/branches', record: true },
  issue: { path: '/issues', record: true },
  leave: { path: '/leave' },
  performance: { path: '/performance', record: true },
  shifts: { path: '/shifts' },
  task: { path: '/tasks', record: true },
  tasks: { path: '/tasks' },
};

export function hrefOf({ targetType, targetId }: Pick<NotificationRecord, 'targetType' | 'targetId'>): string {
  // A newer server may know kinds that this app does not.
  const { path, record } = SCREENS[targetType] ?? { path: '/alerts' };
  return record && targetId ? `${path}/${targetId}` : path;
}
