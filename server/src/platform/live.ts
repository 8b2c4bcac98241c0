import type { Server as HttpServer } from 'node:http';
import { seesAllBranches } from '@branchline/domain/accounts/roles';
import type { NotificationRecord } from '@branchline/domain/alerts/records';
import type { Topic } from '@branchline/domain/core/endpoint';
import type { ChangeEvent, LiveEvents } from '@branchline/domain/core/live-events';
import { Refusal } from '@branchline/domain/core/refusal';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import { findCaller, type Caller } from './caller';
import type { Database } from './database/database';
import type { Tokens } from './tokens';

export type Delivery =
  | { kind: 'change'; orgId: string; topics: Topic[]; branchIds: readonly string[] | null }
  /** A change that concerns only these people. */
  | { kind: 'personal-change'; userIds: string[]; topics: Topic[] }
  | { kind: 'notifications'; records: NotificationRecord[] }
  /** Drops the sockets of a user or a session. They reconnect with whatever scope they now have, if any. */
  | { kind: 'reconnect'; userOrSessionId: string };

export interface Live {
  attach: (server: HttpServer) => void;
  publish: (deliveries: Delivery[]) => void;
  close: () => Promise<void>;
}

type LiveServer = Server<object, LiveEvents, { deliveries: (deliveries: Delivery[]) => void }, { rooms: string[] }>;

// Ids are unique, so a user, session, organisation or branch id names its own room.
const hqRoom = (orgId: string): string => `hq:${orgId}`;

function roomsOf({ id, sessionId, orgId, role, branchIds }: Caller): string[] {
  if (!orgId || !role) return [id, sessionId];
  return [id, sessionId, orgId, ...(seesAllBranches({ role }) ? [hqRoom(orgId)] : branchIds)];
}

function deliverHere(io: LiveServer, delivery: Delivery): void {
  const { rooms } = io.sockets.adapter;
  const emitChange = (room: string, change: ChangeEvent): void => {
    if (rooms.has(room)) io.local.to(room).emit('changed', change);
  };
  switch (delivery.kind) {
    case 'notifications':
      for (const record of delivery.records) {
        if (rooms.has(record.userId)) io.local.to(record.userId).emit('notification', record);
      }
      return;
    case 'reconnect':
      return io.local.in(delivery.userOrSessionId).disconnectSockets();
    case 'personal-change':
      return delivery.userIds.forEach((userId) => emitChange(userId, { topics: delivery.topics, branchIds: null }));
    case 'change': {
      const { orgId, topics, branchIds } = delivery;
      if (!branchIds) return emitChange(orgId, { topics, branchIds: null });
      if (branchIds.length > 0) emitChange(hqRoom(orgId), { topics, branchIds: [...branchIds] });
      for (const branchId of branchIds) emitChange(branchId, { topics, branchIds: [branchId] });
    }
  }
}

export function createLive(database: Database, tokens: Tokens, log: Logger): Live {
  const io: LiveServer = new Server({ serveClient: false, cors: { origin: '*' }, maxHttpBufferSize: 10_000 });
  const logFailure = (err: unknown): void => log.warn({ err }, 'Live events between servers failed');
  if (!database.embedded) io.adapter(createAdapter(database.pool, { errorHandler: logFailure }));

  io.use((socket, next) => {
    tokens
      .readAccess(String(socket.handshake.auth.token))
      .then((sessionId) => findCaller(database.db, sessionId))
      .then(
        (caller) => {
          socket.data.rooms = roomsOf(caller);
          next();
        },
        (error: unknown) => next(new Error(error instanceof Refusal ? error.code : 'unavailable')),
      );
  });
  io.on('connection', (socket) => void socket.join(socket.data.rooms));
  io.on('deliveries', (deliveries) => deliveries.forEach((delivery) => deliverHere(io, delivery)));

  return {
    attach: (server) => void io.attach(server),
    publish(deliveries) {
      if (deliveries.length === 0) return;
      for (const delivery of deliveries) deliverHere(io, delivery);
      // One message for the whole transaction, however many rooms it reaches.
      if (!database.embedded) io.serverSideEmit('deliveries', deliveries);
    },
    async close() {
      io.engine.close();
      await io.sockets.adapter.close();
    },
  };
}
