import type { Listing } from '../core/endpoint';
import type { Instant } from '../core/time';

/** What a notification opens. The app maps each to a screen. */
export type AlertTarget =
  'assignment' | 'audit' | 'board' | 'branch' | 'issue' | 'leave' | 'performance' | 'shifts' | 'task' | 'tasks';

export interface NotificationRecord {
  id: string;
  userId: string;
  title: string;
  body: string;
  targetType: AlertTarget;
  /** Empty when the target is a whole screen. */
  targetId: string;
  createdAt: Instant;
  read: boolean;
}

export interface AlertListing extends Listing<NotificationRecord> {
  /** On every page, not only this one. */
  unread: number;
}
