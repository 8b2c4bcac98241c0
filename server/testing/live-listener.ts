import type { NotificationRecord } from '@branchline/domain/alerts/records';
import type { ChangeEvent, LiveEvents } from '@branchline/domain/core/live-events';
import { io, type Socket } from 'socket.io-client';

export interface LiveListener {
  socket: Socket<LiveEvents>;
  notifications: NotificationRecord[];
  changes: ChangeEvent[];
}

/** Connects a socket and collects what it hears. Close `socket` when done. */
export async function listenLive(url: string, token: string): Promise<LiveListener> {
  const socket: Socket<LiveEvents> = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const listener: LiveListener = { socket, notifications: [], changes: [] };
  socket.on('notification', (record) => listener.notifications.push(record));
  socket.on('changed', (change) => listener.changes.push(change));
  await new Promise<void>((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  return listener;
}
