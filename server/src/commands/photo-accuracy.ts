import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { wantsReview } from '@branchline/domain/audits/photo-check';
import { formatPercent } from '@branchline/domain/core/format';
import { examinePhoto, NoModel, openPhotoChecker, type PhotoChecker } from '../features/audits/photo-checker';
import { StartupError } from '../platform/config';
import type { Command } from './command';

const PHOTO_FILE = /\.(jpe?g|png|webp)$/i;

interface LabelledItem {
  itemId: string;
  position: number;
  text: string;
  files: string[];
}

/** Each subfolder is one checklist item: its name is the item's text, and it holds photos of that item. */
async function readLabelled(folder: string): Promise<LabelledItem[]> {
  const entries = await readdir(folder, { withFileTypes: true }).catch(() => {
    throw new StartupError(`Cannot read the folder ${folder}`);
  });
  const names = entries.filter((entry) => entry.isDirectory()).map((entry) => entry.name);
  return Promise.all(
    names.sort().map(async (text, position) => {
      const photos = (await readdir(join(folder, text))).filter((file) => PHOTO_FILE.test(file));
      return { itemId: text, position, text, files: photos.map((file) => join(folder, text, file)) };
    }),
  );
}

const share = (part: number, whole: number): string =>
  `${part} of ${whole} (${formatPercent(whole > 0 ? (100 * part) / whole : null)})`;

/** Tries every photo on its own item, where it should pass, and on each other item, where it should not. */
async function measure(checker: PhotoChecker, items: LabelledItem[]): Promise<void> {
  const all = { photos: 0, accepted: 0, misplaced: 0, flagged: 0 };
  for (const item of items) {
    const before = { ...all };
    for (const file of item.files) {
      const findingOn = await examinePhoto(checker, await readFile(file), items).catch((error: Error) => {
        if (error instanceof NoModel) throw new StartupError(`No model could be loaded: ${error.message}`);
        console.error(`Skipped ${file}: ${error.message}`);
      });
      if (!findingOn) continue;
      const others = items.filter((other) => other !== item);
      all.photos += 1;
      all.accepted += wantsReview(findingOn(item)) ? 0 : 1;
      all.misplaced += others.length;
      all.flagged += others.filter((other) => wantsReview(findingOn(other))).length;
    }
    console.log(`${item.text}: ${share(all.accepted - before.accepted, all.photos - before.photos)}`);
  }
  console.log(`\nAccepted on the right item: ${share(all.accepted, all.photos)}`);
  console.log(`Sent to Review on a wrong item: ${share(all.flagged, all.misplaced)}`);
}

export const photoAccuracy: Command = {
  usage: '<folder>',
  summary: 'Measure the photo check on your own photos, kept in one subfolder for each checklist item',
  async run(config, [folder]) {
    if (!folder) throw new StartupError('Name the folder of labelled photos');
    const items = await readLabelled(folder);
    if (items.every((item) => item.files.length === 0)) {
      throw new StartupError(`No photos found. Put them in subfolders of ${folder}, each named after its item.`);
    }
    const checker = openPhotoChecker(config);
    await measure(checker, items).finally(checker.close);
  },
};
