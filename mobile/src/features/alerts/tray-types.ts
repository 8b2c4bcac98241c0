/** What a tapped system notification opens. */
export interface TrayTap {
  /** Unique to one showing, so that a tap which the system repeats is acted on once. */
  key: string;
  userId: string;
  href: string;
  /** Empty for a reminder that the phone scheduled itself. */
  alertId: string;
}

export interface TrayItem {
  id: string;
  title: string;
  body: string;
  tap: TrayTap;
}

/** The phone's own notifications. */
export interface SystemTray {
  /** The system asks the user only the first time. */
  askPermission: () => Promise<void>;
  isAllowed: () => Promise<boolean>;
  show: (item: TrayItem) => Promise<void>;
  schedule: (item: TrayItem, atMilliseconds: number) => Promise<void>;
  scheduledIds: () => Promise<string[]>;
  /** Takes back a notification, whether it is showing or still scheduled. */
  withdraw: (id: string) => Promise<void>;
  withdrawAll: () => Promise<void>;
  /** Hears taps, including the one that launched the app. Returns the function that stops listening. */
  onTap: (listener: (tap: TrayTap) => void) => () => void;
}
