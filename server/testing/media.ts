import { crc32, deflateSync } from 'node:zlib';
import { Refusal } from '@branchline/domain/core/refusal';
import type { ApiClient } from './api-client';

const SIDE = 64;
const NAMED: Record<string, string> = { red: '#DC2626', green: '#16A34A', blue: '#2563EB', white: '#FFFFFF' };

const word = (value: number): Buffer => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
function pngChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([word(data.length), body, word(crc32(body))]);
}

/** A PNG of one colour: `'#1D4ED8'`, or red, green, blue or white. Made by hand, since sharp cannot answer at once. */
export function testPhoto(color = '#0D9488'): Buffer {
  const pixel = Buffer.from((NAMED[color] ?? color).slice(1).padEnd(6, '0'), 'hex');
  const row = Buffer.concat([Buffer.from([0]), Buffer.alloc(SIDE * 3, pixel.length > 0 ? pixel : 128)]);
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    pngChunk('IHDR', Buffer.concat([word(SIDE), word(SIDE), Buffer.from([8, 2, 0, 0, 0])])),
    pngChunk('IDAT', deflateSync(Buffer.alloc(SIDE * row.length, row))),
    pngChunk('IEND', Buffer.alloc(0)),
  ]);
}

/** Bytes that start like an MP4. No player can show them. */
export const testVideo = (bytes = 4096): Buffer =>
  Buffer.concat([Buffer.from('\0\0\0\x18ftypmp42', 'latin1'), Buffer.alloc(bytes - 12, '0123456789')]);

export function uploadForm(content: Buffer, id?: string): FormData {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(content)]), 'upload');
  if (id) form.append('id', id);
  return form;
}

/** Uploads any file and returns its key. It throws the server's refusal. */
export async function uploadFile(person: ApiClient, content: Buffer, id?: string): Promise<string> {
  const response = await person.send('POST', '/media', uploadForm(content, id));
  const { key, code, message } = (await response.json()) as Refusal & { key: string };
  if (!response.ok) throw new Refusal(response.status, code, message);
  return key;
}

export const uploadPhoto = (person: ApiClient, color?: string): Promise<string> => uploadFile(person, testPhoto(color));
