import type { LiveEvents } from '@branchline/domain/core/live-events';
import { onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';
import { useSession } from '../session';
import { renewTokens } from './http';
import { checkServer } from './reachability';

/** Events that features can listen to. `connect` also fires after each reconnect: the moment to catch up. */
type Heard = LiveEvents & { connect: () => void };

const listeners: { [Name in keyof Heard]: Set<Heard[Name]> } = {
  connect: new Set(),
  changed: new Set(),
  notification: new Set(),
};

/** Returns the function that stops listening. */
export function onLive<Name extends keyof Heard>(name: Name, listener: Heard[Name]): () => void {
  listeners[name].add(listener);
  return () => listeners[name].delete(listener);
}

/** Keeps a socket open for the signed-in user. Returns the function that closes it. */
export function openLiveSocket(): () => void {
  let token: string | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let closed = false;
  const socket: Socket<LiveEvents> = io(useSession.getState().serverAddress, {
    transports: ['websocket'],
    forceNew: true,
    auth: (send) => send({ token: (token = useSession.getState().tokens?.accessToken) }),
  });
  // socket.io does not reconnect by itself after the server has turned it away.
  function reconnect(delay: number): void {
    clearTimeout(retry);
    if (!closed && !socket.active) retry = setTimeout(() => socket.connect(), delay);
  }
  socket.on('disconnect', () => {
    reconnect(0);
    if (!closed) void checkServer();
  });
  socket.on('connect_error', (error) => {
    if (error.message !== 'signed_out') return reconnect(3000);
    renewTokens(token).then(
      () => reconnect(100),
      () => reconnect(3000),
    );
  });
  socket.on('connect', () => listeners.connect.forEach((listener) => listener()));
  socket.on('changed', (change) => listeners.changed.forEach((listener) => listener(change)));
  socket.on('notification', (record) => listeners.notification.forEach((listener) => listener(record)));
  // Back in reach: connect now, and not when socket.io's own backoff ends.
  const stopWatching = onlineManager.subscribe((online) => {
    if (online && !socket.connected) socket.disconnect().connect();
  });
  return () => {
    stopWatching();
    closed = true;
    clearTimeout(retry);
    socket.close();
  };
}
