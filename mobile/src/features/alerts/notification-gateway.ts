import { alertApi } from '@branchline/domain/alerts/api';
import type { NotificationRecord } from '@branchline/domain/alerts/records';
import { callApi } from '@/src/lib/api/http';
import { onLive } from '@/src/lib/api/live-socket';
import { updateNote } from './device-note';

/** All that the app knows of push. A hosted push service would be another implementation of this. */
export interface NotificationGateway {
  /** Tells the server that this device is one of the user's. */
  register: (token: string) => Promise<void>;
  /** Hands over each new notification once. Returns the function that stops listening. */
  onReceive: (handler: (notification: NotificationRecord) => void) => () => void;
}

const CATCH_UP = 30;
const IDS_KEPT = 200;

function takeUnseen(userId: string, alerts: NotificationRecord[], catchingUp: boolean): Promise<NotificationRecord[]> {
  return updateNote(`alerts-seen/${userId}`, { ids: [] as string[], caughtUp: false }, (seen) => {
    const unseen = alerts.filter((alert) => alert.userId === userId && !seen.ids.includes(alert.id));
    // What was there before this device's first look is history, not news.
    const isHistory = catchingUp && !seen.caughtUp;
    seen.ids = [...seen.ids, ...unseen.map((alert) => alert.id)].slice(-IDS_KEPT);
    seen.caughtUp ||= catchingUp;
    return isHistory ? [] : unseen.filter((alert) => !alert.read);
  });
}

/** The unread alerts that came while this device was not listening, oldest first. */
export async function missedAlerts(userId: string): Promise<NotificationRecord[]> {
  const { items } = await callApi(alertApi.list, { query: { limit: CATCH_UP } });
  return takeUnseen(userId, items.reverse(), true);
}

export const socketGateway = (userId: string): NotificationGateway => ({
  register: (token) => callApi(alertApi.registerDevice, { body: { token } }),
  onReceive(handler) {
    let listening = true;
    // Whatever fails here is caught up with on the next connection.
    const handOver = (taking: Promise<NotificationRecord[]>): void =>
      void taking.then(
        (alerts) => alerts.forEach((alert) => listening && handler(alert)),
        () => undefined,
      );
    const catchUp = (): void => handOver(missedAlerts(userId));
    const stops = [
      onLive('notification', (alert) => handOver(takeUnseen(userId, [alert], false))),
      onLive('connect', catchUp),
    ];
    catchUp();
    return () => {
      listening = false;
      stops.forEach((stop) => stop());
    };
  },
});
