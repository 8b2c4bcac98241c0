import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { photoAccuracy } from '#server/commands/photo-accuracy';
import { readConfig } from '#server/platform/config';
import { writeTinyModel } from '#testing/tiny-model';
import { examinePhoto, NoModel, openPhotoChecker } from './photo-checker';

const folder = await mkdtemp(join(tmpdir(), 'branchline-model-'));
afterAll(() => rm(folder, { recursive: true }));
await writeTinyModel(join(folder, 'clip'));
await writeTinyModel(join(folder, 'siglip'), 'siglip');

const configFor = (model: string) => readConfig({ DATA_DIR: folder, PHOTO_CHECK_MODEL: join(folder, model) });
function checkerFor(model: string) {
  const checker = openPhotoChecker(configFor(model));
  onTestFinished(checker.close);
  return checker;
}
const picture = (background: string) => sharp({ create: { width: 90, height: 60, channels: 4, background } });
// More items than go through the model in one run.
const items = [...Array.from({ length: 40 }, (_, at) => `green ${at}`), 'red sign', 'blue door'].map(
  (text, position) => ({ itemId: text, position, text }),
);
const sign = items.at(-2)!;

test.each(['clip', 'siglip'])('a %s export is loaded from a folder and scores photos', async (model) => {
  const checker = checkerFor(model);
  const findingOf = async (photo: Promise<Buffer>) => (await examinePhoto(checker, await photo, items))(sign);
  expect(await findingOf(picture('red').jpeg().toBuffer())).toMatchObject({ match: 'match' });
  expect(await findingOf(picture('blue').png().toBuffer())).toMatchObject({ betterItemId: 'blue door' });
  const grey = picture('grey').toColourspace('b-w').jpeg().toBuffer();
  expect(await findingOf(grey)).toMatchObject({ match: 'mismatch', betterItemId: null });
  await expect(findingOf(Promise.resolve(Buffer.from('no image')))).rejects.not.toBeInstanceOf(NoModel);
  expect(await findingOf(picture('red').webp().toBuffer())).toMatchObject({ match: 'match' });
});

test('a folder without a model is no model', async () => {
  const photo = await picture('red').jpeg().toBuffer();
  await expect(checkerFor('missing').score(photo, ['red'])).rejects.toBeInstanceOf(NoModel);
});

test('the accuracy command counts right and wrong placements of labelled photos', async () => {
  const labelled = { 'red sign': ['red', 'red', 'blue'], 'blue door': ['blue'] };
  for (const [text, colours] of Object.entries(labelled)) {
    await mkdir(join(folder, 'photos', text), { recursive: true });
    for (const [at, colour] of colours.entries()) {
      await writeFile(join(folder, 'photos', text, `${at}.jpg`), await picture(colour).jpeg().toBuffer());
    }
  }
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());
  await photoAccuracy.run(configFor('clip'), [join(folder, 'photos')]);
  expect(log.mock.calls.flat()).toEqual([
    'blue door: 1 of 1 (100%)',
    'red sign: 2 of 3 (67%)',
    '\nAccepted on the right item: 3 of 4 (75%)',
    'Sent to Review on a wrong item: 3 of 4 (75%)',
  ]);
  await expect(photoAccuracy.run(configFor('missing'), [join(folder, 'photos')])).rejects.toThrow('No model');
});
