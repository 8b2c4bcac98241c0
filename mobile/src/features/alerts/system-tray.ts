// The only file that imports notifee, so that another library can take its place here.
import type * as Notifee from '@notifee/react-native';
import { isRunningInExpoGo } from 'expo';
import { AppState } from 'react-native';
import type { SystemTray, TrayItem, TrayTap } from './tray-types';

// Android reads a notification's text as HTML.
const plain = (text: string): string =>
  process.env.EXPO_OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;

function openTray(library: typeof Notifee): SystemTray {
  const { default: notifee, AndroidImportance, AuthorizationStatus, EventType, TriggerType } = library;
  let listener: ((tap: TrayTap) => void) | undefined;
  let unheard: TrayTap | undefined;

  function hear(notification: Notifee.Notification | undefined): void {
    const tap = notification?.data as TrayTap | undefined;
    if (tap?.href && listener) listener(tap);
    else if (tap?.href) unheard = tap;
  }
  async function hearEvent({ type, detail }: Notifee.Event): Promise<void> {
    if (type === EventType.PRESS) hear(detail.notification);
  }
  notifee.onBackgroundEvent(hearEvent);
  notifee.onForegroundEvent(hearEvent);
  const hearLaunch = (): void => void notifee.getInitialNotification().then((launch) => hear(launch?.notification));

  async function describe({ id, title, body, tap }: TrayItem): Promise<Notifee.Notification> {
    const channelId = await notifee.createChannel({ id: 'alerts', name: 'Alerts', importance: AndroidImportance.HIGH });
    return {
      id,
      title: plain(title),
      body: plain(body),
      data: { ...tap },
      android: { channelId, pressAction: { id: 'default' } },
      ios: { sound: 'default' },
    };
  }

  return {
    askPermission: async () => void (await notifee.requestPermission()),
    isAllowed: async () =>
      (await notifee.getNotificationSettings()).authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    show: async (item) => void (await notifee.displayNotification(await describe(item))),
    schedule: async (item, timestamp) =>
      void (await notifee.createTriggerNotification(await describe(item), { type: TriggerType.TIMESTAMP, timestamp })),
    scheduledIds: () => notifee.getTriggerNotificationIds(),
    withdraw: (id) => notifee.cancelNotification(id),
    withdrawAll: () => notifee.cancelAllNotifications(),
    onTap(next) {
      listener = next;
      if (unheard) next(unheard);
      unheard = undefined;
      hearLaunch();
      const appState = AppState.addEventListener('change', (state) => state === 'active' && hearLaunch());
      return () => {
        listener = undefined;
        appState.remove();
      };
    },
  };
}

let tray: SystemTray | undefined;

/** Null in Expo Go, which lacks notifee's native code and would crash on loading it. */
export function systemTray(): SystemTray | null {
  if (isRunningInExpoGo()) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return (tray ??= openTray(require('@notifee/react-native') as typeof Notifee));
}
