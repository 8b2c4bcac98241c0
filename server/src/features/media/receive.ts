import { createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { UUID_PATTERN } from '@branchline/domain/core/fields';
import { LIMITS } from '@branchline/domain/core/limits';
import { invalidField, Refusal, tooLarge } from '@branchline/domain/core/refusal';
import type { FastifyRequest } from 'fastify';
import { SIGNATURE_BYTES, typeOfContent, type FileType } from './file-type';

export interface Arrival extends FileType {
  path: string;
  bytes: number;
}

const CAPS = {
  photo: { bytes: LIMITS.photoBytes, message: `A photo can be at most ${LIMITS.photoBytes / 2 ** 20} MB` },
  video: { bytes: LIMITS.videoBytes, message: `A video can be at most ${LIMITS.videoBytes / 2 ** 30} GB` },
};
const FORM_OVERHEAD = 64 * 1024;
const FORM_LIMITS = { fileSize: LIMITS.videoBytes + FORM_OVERHEAD, files: 1, fields: 10, fieldSize: 1000 };

const noFile = (): Refusal => invalidField('file', 'Send one file in the multipart field "file"');

/** Stops at the first bytes that show a wrong type or size. */
async function streamToDisk(content: Readable, path: string): Promise<Arrival> {
  let [start, bytes] = [Buffer.alloc(0), 0];
  let type: FileType | undefined;
  async function* checked(chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
    for await (const chunk of chunks) {
      bytes += chunk.length;
      if (!type) start = Buffer.concat([start, chunk]);
      if (bytes >= SIGNATURE_BYTES) type ??= typeOfContent(start);
      if (type && bytes > CAPS[type.kind].bytes) throw tooLarge(CAPS[type.kind].message);
      yield chunk;
    }
  }
  await pipeline(content, checked, createWriteStream(path));
  return { ...typeOfContent(start), path, bytes };
}

async function readForm(request: FastifyRequest, path: string): Promise<Arrival & { id?: string }> {
  if (!request.isMultipart()) throw noFile();
  if (Number(request.headers['content-length']) > FORM_LIMITS.fileSize) throw tooLarge(CAPS.video.message);
  let arrival: Arrival | undefined;
  let id: string | undefined;
  for await (const part of request.parts({ limits: FORM_LIMITS })) {
    if (part.type === 'file' && part.fieldname !== 'file') throw noFile();
    if (part.type === 'file') arrival = await streamToDisk(part.file, path);
    else if (part.fieldname === 'id') id = String(part.value).toLowerCase();
  }
  if (!arrival) throw noFile();
  if (id !== undefined && !UUID_PATTERN.test(id)) throw invalidField('id', 'The id must be a UUID');
  return { ...arrival, id };
}

/** Streams the request's file to `path`, holding only a chunk of it in memory. */
export async function receiveUpload(request: FastifyRequest, path: string): Promise<Arrival & { id?: string }> {
  try {
    return await readForm(request, path);
  } catch (error) {
    // A client that is still sending hears the refusal only if the rest of its body is read.
    request.raw.unpipe().resume();
    const { syscall } = error as NodeJS.ErrnoException;
    // A failing disk is the server's fault; anything else is a broken or interrupted form.
    throw error instanceof Refusal || syscall === 'write' || syscall === 'open' ? error : noFile();
  }
}
