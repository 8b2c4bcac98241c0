import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { StartupError } from '../platform/config';
import { MIGRATION_NAMES } from '../platform/database/migrate';
import { VERSION } from '../platform/version';
import type { RowCounts } from './tables';

const FORMAT = 1;

export interface Manifest {
  format: number;
  version: string;
  migrations: string[];
  rows: RowCounts;
  /** The size of each media file, by name. */
  files: Record<string, number>;
}

const pathIn = (folder: string): string => join(folder, 'manifest.json');

/** Written last, so that a backup that was cut short is not taken for a whole one. */
export function writeManifest(folder: string, contents: Pick<Manifest, 'rows' | 'files'>): Promise<void> {
  const manifest: Manifest = { format: FORMAT, version: VERSION, migrations: MIGRATION_NAMES, ...contents };
  return writeFile(pathIn(folder), JSON.stringify(manifest, null, 2), { flush: true });
}

export async function readManifest(folder: string): Promise<Manifest> {
  const manifest = await readFile(pathIn(folder), 'utf8')
    .then((text) => JSON.parse(text) as Manifest)
    .catch(() =>
      Promise.reject(new StartupError(`${folder} is not a whole Branchline backup: its manifest.json cannot be read.`)),
    );
  if (manifest.format !== FORMAT || manifest.migrations.some((name) => !MIGRATION_NAMES.includes(name))) {
    throw new StartupError(
      `This backup was made by a newer Branchline (${manifest.version}). Update Branchline to restore it.`,
    );
  }
  return manifest;
}
