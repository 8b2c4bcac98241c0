import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type { Actor } from '@branchline/domain/accounts/roles';
import { LIMITS } from '@branchline/domain/core/limits';
import { addTime, DAY, HOUR } from '@branchline/domain/core/time';
import { mediaApi, type MediaKind } from '@branchline/domain/media/api';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { newFranchise, type Franchise, type Person } from '#testing/franchise';
import { testPhoto, testVideo, uploadFile, uploadForm, uploadPhoto } from '#testing/media';
import { serverForThisFile } from '#testing/vitest-server';
import { attachMedia, type Audience } from './attach';
import { namesIn } from './disk-store';
import { mediaStore } from './store';
import { removeOrphans } from './sweep';

const server = await serverForThisFile();

const fetchFile = async (person: Person, path: string): Promise<Buffer> =>
  Buffer.from(await (await person.send('GET', `/media/${path}`)).arrayBuffer());
async function statusFor(person: Person, key: string): Promise<number> {
  const response = await person.send('GET', `/media/${key}`);
  await response.arrayBuffer();
  return response.status;
}
const attach = (franchise: Franchise, person: Person, keys: string[], audience: Audience, kind?: MediaKind) =>
  franchise.inDatabase((work) => attachMedia({ ...work, actor: person.session.user as Actor }, keys, audience, kind));
const plain = (width: number, height: number) => sharp({ create: { width, height, channels: 3, background: 'white' } });

describe('uploads', () => {
  test("the client's id becomes the key, and sending it again changes nothing", async () => {
    const { hq, addPerson } = await newFranchise(server);
    const id = randomUUID();
    const keys = await Promise.all([1, 2, 3].map(() => uploadFile(hq, testPhoto('red'), id)));
    const first = await fetchFile(hq, id);
    expect([...keys, await uploadFile(hq, testPhoto('blue'), id)]).toEqual([id, id, id, id]);
    await expect(uploadFile(await addPerson('staff'), testPhoto('green'), id)).rejects.toMatchObject({ status: 409 });
    expect(await fetchFile(hq, id)).toEqual(first);
  });

  // For each orientation, the corner of the stored pixels that a viewer should see at the top left.
  const TOP_LEFT = 'northwest northeast southeast southwest northwest southwest southeast northeast'.split(' ');
  test.each([1, 2, 3, 4, 5, 6, 7, 8])('orientation %i comes out upright, without its location', async (orientation) => {
    const { hq } = await newFranchise(server);
    const original = await (orientation < 5 ? plain(800, 400) : plain(400, 800))
      .composite([{ input: testPhoto('#000000'), gravity: TOP_LEFT[orientation - 1] }])
      .withMetadata({ orientation })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 0/1 0/1' } })
      .jpeg()
      .toBuffer();
    expect(await sharp(original).metadata()).toMatchObject({ orientation, exif: expect.any(Buffer) });
    const key = await uploadFile(hq, original);
    for (const [size, width] of Object.entries({ full: 800, thumb: 320 })) {
      const photo = sharp(await fetchFile(hq, `${key}?size=${size}`));
      const metadata = await photo.metadata();
      expect([metadata.width, metadata.height, metadata.exif]).toEqual([width, width / 2, undefined]);
      expect((await photo.raw().toBuffer())[0]).toBeLessThan(40);
    }
  });

  test('a wrong, damaged or oversized file is refused with the reason, and leaves nothing behind', async () => {
    const { hq } = await newFranchise(server);
    const jpeg = await plain(900, 900).jpeg().toBuffer();
    const refusals: [Buffer, number, RegExp][] = [
      [Buffer.alloc(0), 400, /Use a JPEG/],
      [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 400, /Use a JPEG/],
      [Buffer.from('\0\0\0\x18ftypheic and so on', 'latin1'), 400, /Use a JPEG/],
      [jpeg.subarray(0, jpeg.length / 2), 400, /damaged/],
      [Buffer.concat([jpeg, Buffer.alloc(2 * LIMITS.photoBytes)]), 413, /15 MB/],
      [await plain(7200, 7000).jpeg({ quality: 1, optimiseCoding: false }).toBuffer(), 413, /50 megapixels/],
    ];
    for (const [content, status, message] of refusals) {
      await expect(uploadFile(hq, content)).rejects.toMatchObject({ status, message: expect.stringMatching(message) });
    }
    expect(await namesIn(join(server.services.config.DATA_DIR, 'uploads'))).toEqual([]);
  });

  test('a malformed form is a 400', async () => {
    const { hq } = await newFranchise(server);
    const twoFiles = uploadForm(testPhoto());
    twoFiles.append('file', new Blob(['more']), 'second');
    const cutShort = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n\xff';
    const answers = await Promise.all([
      hq.send('POST', '/media'),
      hq.send('POST', '/media', {}),
      hq.send('POST', '/media', new FormData()),
      hq.send('POST', '/media', twoFiles),
      hq.send('POST', '/media', uploadForm(testPhoto(), 'photo-1')),
      hq.send('POST', '/media', 'text', { 'content-type': 'multipart/form-data' }),
      hq.send('POST', '/media', cutShort, { 'content-type': 'multipart/form-data; boundary=x' }),
    ]);
    expect(answers.map(({ status }) => status)).toEqual(answers.map(() => 400));
  });
});

describe('who can read a file', () => {
  test('its uploader and HQ, and then those who can see a record that holds it', async () => {
    const franchise = await newFranchise(server);
    const [here, there] = [await franchise.addBranch(), await franchise.addBranch({ name: 'Moda' })];
    const auditor = await franchise.addPerson('auditor', [here]);
    const stranger = await franchise.addPerson('manager', [there]);
    const readers = [
      auditor,
      franchise.hq,
      await franchise.addPerson('manager', [here]),
      await franchise.addPerson('staff', [here]),
      stranger,
      (await newFranchise(server)).hq,
    ];
    const key = await uploadPhoto(auditor);
    const statuses = () => Promise.all(readers.map((reader) => statusFor(reader, key)));

    expect(await statuses()).toEqual([200, 200, 403, 403, 403, 404]);
    await attach(franchise, auditor, [key], { branchId: here.id, leadsOnly: true });
    expect(await statuses()).toEqual([200, 200, 200, 403, 403, 404]);
    await attach(franchise, auditor, [key], { branchIds: [here.id] });
    expect(await statuses()).toEqual([200, 200, 200, 200, 403, 404]);
    await expect(attach(franchise, stranger, [key], { branchId: there.id })).rejects.toMatchObject({ status: 403 });
    await attach(franchise, franchise.hq, [key], 'organisation');
    expect(await statuses()).toEqual([200, 200, 200, 200, 200, 404]);
    expect((await server.anonymous.send('GET', `/media/${key}`)).status).toBe(401);
  });

  test("a record takes no key that is unknown, another organisation's or of the wrong kind", async () => {
    const franchise = await newFranchise(server);
    const foreign = await uploadPhoto((await newFranchise(server)).hq);
    for (const key of [randomUUID(), foreign, await uploadFile(franchise.hq, testVideo())]) {
      await expect(attach(franchise, franchise.hq, [key], 'organisation')).rejects.toMatchObject({ status: 400 });
    }
  });

  test('a link opens one video, in ranges, until it expires or its session ends', async () => {
    const { hq, inDatabase } = await newFranchise(server);
    const video = testVideo(10_000);
    const [key, otherKey] = [await uploadFile(hq, video), await uploadFile(hq, video)];
    const { url, expiresAt } = await hq.call(mediaApi.link, { params: { key } });
    const play = (range = '', path = url) => server.anonymous.send('GET', path, undefined, { range });

    const ranges = { '100-199': [100, 200], '9990-': [9990, 10_000], '-5': [9995, 10_000], '0-99999': [0, 10_000] };
    for (const [range, [start, end]] of Object.entries(ranges)) {
      const part = await play(`bytes=${range}`);
      expect([part.status, part.headers.get('content-type')]).toEqual([206, 'video/mp4']);
      expect(part.headers.get('content-range')).toBe(`bytes ${start}-${end - 1}/10000`);
      expect(Buffer.from(await part.arrayBuffer())).toEqual(video.subarray(start, end));
    }
    expect((await play('bytes=10000-')).status).toBe(416);
    expect((await play('', url.replace(key, otherKey))).status).toBe(401);
    server.setTime(addTime(expiresAt, HOUR));
    expect((await play()).status).toBe(401);
    server.setTime(null);
    expect((await play()).status).toBe(200);
    await inDatabase(({ db }) => db.deleteFrom('sessions').where('userId', '=', hq.id).execute());
    expect((await play()).status).toBe(401);
  });
});

test('the sweep removes only uploads that no record took in 90 days, and their keys can be used again', async () => {
  const franchise = await newFranchise(server);
  const { hq } = franchise;
  const start = server.services.now();
  const [orphan, held] = [await uploadPhoto(hq), await uploadPhoto(hq)];
  await attach(franchise, hq, [held], 'organisation');
  server.setTime(addTime(start, 10 * DAY));
  const waitedFor = await uploadPhoto(hq);
  server.setTime(addTime(start, 91 * DAY));
  await removeOrphans(server.services);

  expect(await Promise.all([orphan, held, waitedFor].map((key) => statusFor(hq, key)))).toEqual([404, 200, 200]);
  await expect(mediaStore(server.services).read(`${orphan}.thumb`)).rejects.toMatchObject({ status: 404 });
  await uploadFile(hq, testPhoto(), orphan);
  expect(await statusFor(hq, orphan)).toBe(200);
});
