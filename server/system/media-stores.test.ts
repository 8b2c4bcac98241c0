import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import type { MediaStore } from '#server/features/media/file-store';
import { openMediaStore } from '#server/features/media/store';
import { readConfig } from '#server/platform/config';
import { findSeaweed } from '#testing/programs';
import { startSeaweed } from '#testing/seaweed';

async function listed(store: MediaStore): Promise<Record<string, number>> {
  const sizes: Record<string, number> = {};
  for await (const { name, bytes } of store.list()) sizes[name] = bytes;
  return sizes;
}

async function expectWorkingStore(store: MediaStore): Promise<void> {
  const [key, content] = [randomUUID(), randomBytes(300_000)];
  const thumb = `${key}.thumb`;
  expect(await listed(store)).toEqual({});
  await store.write(key, Readable.from([content]), content.length);
  await store.write(thumb, Buffer.from('small'), 5);

  expect((await buffer(await store.read(key))).equals(content)).toBe(true);
  expect(await buffer(await store.read(key, { start: 10, end: 19 }))).toEqual(content.subarray(10, 20));
  expect(await listed(store)).toEqual({ [key]: 300_000, [thumb]: 5 });
  await store.remove(key);
  await store.remove(key);
  await expect(store.read(key)).rejects.toMatchObject({ status: 404 });
  await expect(store.write('notes.txt', content, content.length)).rejects.toThrow('not the name of a media file');
  expect(await listed(store)).toEqual({ [thumb]: 5 });
}

test('files on disk are written, read in ranges, listed and removed', async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'branchline-media-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  await expectWorkingStore(openMediaStore(readConfig({ DATA_DIR })));
});

test.skipIf(!findSeaweed())('so are files in an S3 bucket', async () => {
  const { settings, stop } = await startSeaweed();
  onTestFinished(stop);
  await expectWorkingStore(openMediaStore(readConfig(settings)));
});
