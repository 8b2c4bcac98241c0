import type { NotificationRecord } from '@branchline/domain/alerts/records';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useMyTasks } from '@/src/features/tasks/use-tasks';
import { onLive } from '@/src/lib/api/live-socket';
import { refreshReads } from '@/src/lib/api/query-client';
import { newId } from '@/src/lib/new-id';
import { useKeptPlace } from '@/src/lib/place/destination';
import { useActor, useSession } from '@/src/lib/session';
import { showBanner } from './alert-banner';
import { scheduleBackgroundCheck } from './background-check';
import { updateNote } from './device-note';
import { clearTray, syncReminders } from './due-reminders';
import { socketGateway } from './notification-gateway';
import { systemTray } from './system-tray';
import { onFreshTap, showInTray } from './tray-alerts';
import type { SystemTray, TrayTap } from './tray-types';
import { markRead } from './use-alerts';

async function present(alert: NotificationRecord): Promise<void> {
  if (!(await showInTray(alert).catch(() => false))) showBanner(alert);
}

function follow({ href, alertId }: TrayTap): void {
  if (alertId) markRead(alertId);
  router.push(href);
}

function watchAlerts(userId: string): () => void {
  const gateway = socketGateway(userId);
  const tray = systemTray();
  // Offline this fails, and the next connection registers.
  const register = (): void =>
    void updateNote('device', { token: newId() }, ({ token }) => token)
      .then(gateway.register)
      .catch(() => undefined);
  register();
  void tray?.askPermission().then(scheduleBackgroundCheck);
  const stops = [
    gateway.onReceive((alert) => void present(alert)),
    onLive('notification', () => void refreshReads({ topics: ['alerts'], branchIds: null })),
    onLive('connect', register),
    onFreshTap(userId, follow),
  ];
  return () => {
    stops.forEach((stop) => stop?.());
    showBanner(null);
    if (tray && useSession.getState().account?.user.id !== userId) void clearTray(tray);
  };
}

function DueReminders({ tray, userId }: { tray: SystemTray; userId: string }): null {
  const tasks = useMyTasks().data?.items;
  useEffect(() => {
    if (tasks) void syncReminders(tray, userId, tasks);
  }, [tray, userId, tasks]);
  return null;
}

/** Shows incoming alerts and opens what a link or a tap asked for. Mount it once the user's data is loaded. */
export function AlertsWatcher(): ReactElement | null {
  const { id } = useActor();
  useKeptPlace();
  useEffect(() => (id ? watchAlerts(id) : undefined), [id]);
  const tray = systemTray();
  return tray && id ? <DueReminders tray={tray} userId={id} /> : null;
}
