import type { Config } from '#server/platform/config';
import { oncePerServer } from '#server/platform/services';
import { diskStore } from './disk-store';
import type { MediaStore } from './file-store';
import { s3Store } from './s3-store';

/** The store that the settings name, for commands that run with no server. */
export const openMediaStore = (config: Config): MediaStore =>
  config.S3_BUCKET ? s3Store(config, config.S3_BUCKET) : diskStore(config.DATA_DIR);

export const mediaStore = oncePerServer(({ config }) => openMediaStore(config));
