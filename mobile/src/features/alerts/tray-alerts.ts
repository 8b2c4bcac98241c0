import type { NotificationRecord } from '@branchline/domain/alerts/records';
import { isDueReminder } from '@branchline/domain/assignments/chasing';
import { updateNote } from './device-note';
import { showReminderOnce } from './due-reminders';
import { systemTray } from './system-tray';
import { hrefOf } from './targets';
import type { TrayTap } from './tray-types';

const TAPS_KEPT = 50;

/** False where the system cannot show it: in a browser, in Expo Go, or when the user declined. */
export async function showInTray(alert: NotificationRecord): Promise<boolean> {
  const tray = systemTray();
  if (!tray || !(await tray.isAllowed())) return false;
  const { id, userId, title, body } = alert;
  const item = { id, title, body, tap: { key: id, userId, href: hrefOf(alert), alertId: id } };
  await (isDueReminder(alert) ? showReminderOnce(tray, alert.targetId, item) : tray.show(item));
  return true;
}

/** Hears each of this user's taps once, although Android repeats the launching one on every return to the app. */
export function onFreshTap(userId: string, listener: (tap: TrayTap) => void): (() => void) | undefined {
  return systemTray()?.onTap((tap) => {
    void updateNote('alerts-tapped', { keys: [] as string[] }, (tapped) => {
      if (tap.userId !== userId || tapped.keys.includes(tap.key)) return;
      tapped.keys = [...tapped.keys, tap.key].slice(-TAPS_KEPT);
      listener(tap);
    });
  });
}
