import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { urlOf } from '@branchline/domain/core/endpoint';
import { signedOut } from '@branchline/domain/core/refusal';
import { addTime, HOUR } from '@branchline/domain/core/time';
import { mediaApi } from '@branchline/domain/media/api';
import { asActor, findCaller } from '#server/platform/caller';
import { looseRoute, type Route } from '#server/platform/http/route';
import { findFile } from './access';
import { scratchPath } from './disk-store';
import { receiveUpload } from './receive';
import { saveUpload } from './save';
import { sendFile } from './send';

/** Long enough to watch a training video with pauses. */
const LINK_LIFE = 2 * HOUR;
const sealPurpose = (key: string): string => `media/${key}`;

export const mediaRoutes: Route[] = [
  looseRoute(mediaApi.upload, async ({ services, actor, request }) => {
    const path = await scratchPath(services.config.DATA_DIR);
    try {
      const { id = randomUUID(), ...arrival } = await receiveUpload(request, path);
      return await saveUpload(services, actor, id, arrival);
    } finally {
      await rm(path, { force: true });
    }
  }),

  looseRoute(mediaApi.read, async ({ services, actor, params, query, reply }) =>
    sendFile(services, reply, await findFile(services, actor, params.key), query.size),
  ),

  looseRoute(mediaApi.link, async ({ services, actor, caller, params }) => {
    await findFile(services, actor, params.key);
    const expiresAt = addTime(services.now(), LINK_LIFE);
    const ticket = services.tokens.seal(sealPurpose(params.key), `${caller.sessionId}.${Date.parse(expiresAt)}`);
    return { url: urlOf(mediaApi.stream.path, { params, query: { ticket } }), expiresAt };
  }),

  // A ticket opens one file, and only while its session lasts and may still see that file.
  looseRoute(mediaApi.stream, async ({ services, params, query, reply }) => {
    const [sessionId, expiry] = services.tokens.unseal(sealPurpose(params.key), query.ticket)?.split('.') ?? [];
    if (!sessionId || Number(expiry) < Date.parse(services.now())) throw signedOut('This link has expired');
    const actor = asActor(await findCaller(services.database.db, sessionId));
    return sendFile(services, reply, await findFile(services, actor, params.key));
  }),
];
