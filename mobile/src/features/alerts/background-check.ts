import { taskApi } from '@branchline/domain/tasks/api';
import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { callApi } from '@/src/lib/api/http';
import { restoreSession, useSession } from '@/src/lib/session';
import { syncReminders } from './due-reminders';
import { missedAlerts } from './notification-gateway';
import { systemTray } from './system-tray';
import { showInTray } from './tray-alerts';

const TASK = 'check-for-alerts';
const EVERY_MINUTES = 15;

async function checkForAlerts(): Promise<void> {
  if (!useSession.getState().restored) await restoreSession();
  const user = useSession.getState().account?.user;
  const tray = systemTray();
  if (!user?.role || !tray || !(await tray.isAllowed())) return;
  for (const alert of await missedAlerts(user.id)) await showInTray(alert);
  await syncReminders(tray, user.id, (await callApi(taskApi.mine)).items);
}

// Opened now, so that it hears a tap that wakes the app before any screen is drawn.
systemTray();

defineTask(TASK, () =>
  checkForAlerts().then(
    () => BackgroundTask.BackgroundTaskResult.Success,
    () => BackgroundTask.BackgroundTaskResult.Failed,
  ),
);

/** Asks the system to wake the app now and then. It decides when, and whether. */
export async function scheduleBackgroundCheck(): Promise<void> {
  if ((await BackgroundTask.getStatusAsync()) !== BackgroundTask.BackgroundTaskStatus.Available) return;
  await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
}
