import { object } from 'yup';
import { ROLES } from '../accounts/roles';
import { endpoint } from '../core/endpoint';
import { flag, instant, pageQuery, shortText } from '../core/fields';
import type { AlertListing, NotificationRecord } from './records';

export const alertApi = {
  list: endpoint<AlertListing>()({
    method: 'GET',
    path: '/notifications',
    summary: 'List your notifications, newest first, with the number unread',
    allow: ROLES,
    topics: ['alerts'],
    query: object({ ...pageQuery, read: flag() }),
  }),
  read: endpoint<NotificationRecord>()({
    method: 'GET',
    path: '/notifications/:id',
    summary: 'Read one of your notifications',
    allow: ROLES,
    topics: ['alerts'],
  }),
  mark: endpoint<NotificationRecord>()({
    method: 'PATCH',
    path: '/notifications/:id',
    summary: 'Mark a notification read or unread',
    allow: ROLES,
    topics: ['alerts'],
    body: object({ read: flag().required('Say whether it is read') }),
  }),
  markAllRead: endpoint<void>()({
    method: 'POST',
    path: '/notifications/read-all',
    summary: 'Mark your notifications read, all or up to a time',
    allow: ROLES,
    topics: ['alerts'],
    body: object({ upTo: instant() }),
  }),
  registerDevice: endpoint<void>()({
    method: 'POST',
    path: '/me/push-tokens',
    summary: "Keep this device's push token for as long as the session lasts",
    allow: 'account',
    body: object({ token: shortText().required('Send the token') }),
  }),
};
