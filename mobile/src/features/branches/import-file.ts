import { branchApi } from '@branchline/domain/branches/api';
import type { ImportResult } from '@branchline/domain/branches/records';
import { LIMITS } from '@branchline/domain/core/limits';
import { tooLarge } from '@branchline/domain/core/refusal';
import { getDocumentAsync } from 'expo-document-picker';
import { callApi } from '@/src/lib/api/http';
import { readPickedFile } from './read-picked-file';

/** Kept as bytes: decoding here would garble a file in another encoding before the server could refuse it. */
export interface PickedFile {
  name: string;
  bytes: ArrayBuffer;
}

/** Any type may be picked, because Android gives CSV files several. */
export async function pickImportFile(): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return undefined;
  if ((asset.size ?? 0) > LIMITS.importBytes) {
    throw tooLarge(`The limit for an import is ${LIMITS.importBytes / 1024 / 1024} MB. Split the file.`);
  }
  return { name: asset.name, bytes: await readPickedFile(asset) };
}

export const sendImport = ({ bytes }: PickedFile, dryRun: boolean): Promise<ImportResult> =>
  callApi(
    branchApi.importFile,
    { query: { dryRun } },
    { data: bytes, headers: { 'Content-Type': 'text/csv' }, timeout: 120_000 },
  );
