import { toCsv } from '@branchline/domain/core/csv';
import { foldText } from '@branchline/domain/core/text';
import { flashError } from '@/src/lib/feedback';
import { shareFile } from '@/src/lib/share-file';
import type { Sheet } from './sheets';

/** "kadikoy-team": safe as a file name, whatever the branch is called. */
export const fileStem = (...words: string[]): string =>
  (foldText(words.join(' ')).match(/[a-z0-9]+/g) ?? []).join('-').slice(-100);

export const shareSheet = (stem: string, sheet: Sheet): Promise<void> =>
  shareFile(`${stem}.csv`, 'text/csv', toCsv(...sheet)).catch(flashError);
