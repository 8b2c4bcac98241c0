// Builds whatever is stale into dist/. `build.ts server` skips the browser app.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import manifest from '../package.json';
import { EXPO_CLI, EXPO_ENV } from './expo';

const filesUnder = (folder: string): string[] =>
  readdirSync(folder, { withFileTypes: true }).flatMap((entry) => {
    if (/^(\.|node_modules$|ios$|android$)|\.test\.tsx?$/.test(entry.name)) return [];
    return entry.isDirectory() ? filesUnder(join(folder, entry.name)) : [join(folder, entry.name)];
  });

async function whenStale(name: string, sources: string[], make: () => void | Promise<void>): Promise<void> {
  const hash = createHash('sha1');
  for (const file of ['package.json', ...['scripts', ...sources].flatMap(filesUnder).sort()]) {
    hash.update(file).update(readFileSync(file));
  }
  const [stamp, digest] = [`dist/.${name}-built`, hash.digest('hex')];
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  console.error(`Building the ${name}…`);
  await make();
  writeFileSync(stamp, digest);
}

async function buildServer(): Promise<void> {
  const workers = readdirSync('server/src/workers').filter((file) => !file.includes('.test.'));
  await build({
    entryPoints: [
      { in: 'server/src/main.ts', out: 'branchline' },
      ...workers.map((file) => ({ in: `server/src/workers/${file}`, out: `workers/${file.replace(/\.ts$/, '')}` })),
    ],
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys({ ...manifest.dependencies, ...manifest.optionalDependencies }),
  });
}

/** Keeps every file of the browser build on the device, so that any screen opens offline, also after a reload. */
async function addServiceWorker(folder: string): Promise<void> {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 20 * 2 ** 20,
    dontCacheBustURLsMatching: /[-.][0-9a-f]{32}\./,
    navigateFallback: 'index.html',
    navigateFallbackAllowlist: [/^\/app(\/[^.?]*)?(\?|$)/],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function buildApp(): Promise<void> {
  const draft = '.cache/app';
  execFileSync(process.execPath, [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', draft], {
    cwd: 'mobile',
    env: EXPO_ENV,
    // `npm pack --json` reads this script's standard output, so progress goes to standard error.
    stdio: ['ignore', 2, 2],
  });
  await addServiceWorker(join('mobile', draft));
  rmSync('dist/app', { recursive: true, force: true });
  renameSync(join('mobile', draft), 'dist/app');
  for (const file of filesUnder('dist/app').filter((path) => /\.(js|css|ttf)$/.test(path))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
}

mkdirSync('dist', { recursive: true });
await whenStale('server', ['server/src', 'domain/src'], buildServer);
if (process.argv[2] !== 'server') await whenStale('app', ['mobile', 'domain/src'], buildApp);
