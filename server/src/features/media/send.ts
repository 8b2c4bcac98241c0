import type { Readable } from 'node:stream';
import { notFound, Refusal } from '@branchline/domain/core/refusal';
import type { PhotoSize } from '@branchline/domain/media/api';
import type { FastifyReply } from 'fastify';
import type { Services } from '#server/platform/services';
import type { StoredFile } from './access';
import { thumbName, type ByteRange } from './file-store';
import { mediaStore } from './store';

/** One range. Anything else gets the whole file, as HTTP allows. */
function askedRange(header: string | undefined, bytes: number): ByteRange | undefined {
  const [, from, to] = /^bytes=(\d*)-(\d*)$/.exec(header ?? '') ?? [];
  if (!from) return to ? { start: Math.max(0, bytes - Number(to)), end: bytes - 1 } : undefined;
  return { start: Number(from), end: Math.min(to ? Number(to) : bytes, bytes - 1) };
}

export async function sendFile(
  services: Services,
  reply: FastifyReply,
  file: StoredFile,
  size: PhotoSize = 'full',
): Promise<Readable> {
  if (size === 'thumb' && file.kind !== 'photo') throw notFound('A thumbnail of that file');
  const [name, bytes] = size === 'thumb' ? [thumbName(file.id), file.thumbBytes] : [file.id, file.bytes];
  const range = askedRange(reply.request.headers.range, bytes);
  if (range && range.start > range.end) {
    reply.header('content-range', `bytes */${bytes}`);
    throw new Refusal(416, 'invalid', 'That range lies outside the file');
  }
  const content = await mediaStore(services).read(name, range);
  reply.type(file.contentType).header('accept-ranges', 'bytes');
  reply.header('content-length', range ? range.end - range.start + 1 : bytes);
  if (range) reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${bytes}`);
  return content;
}
