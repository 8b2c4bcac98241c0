import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

/** A path in the build output, the same whether the server runs from source or from its bundle. */
export const builtPath = (relative: string): string =>
  join(dirname(createRequire(import.meta.url).resolve('#dist/branchline.js')), relative);
