import type { NotificationRecord } from '../alerts/records';
import type { Topic } from './endpoint';

/** Says that records changed, never what they hold. `branchIds` is null for organisation-wide records. */
export interface ChangeEvent {
  topics: Topic[];
  branchIds: string[] | null;
}

/** What the server emits over socket.io. */
export interface LiveEvents {
  notification: (record: NotificationRecord) => void;
  changed: (change: ChangeEvent) => void;
}
