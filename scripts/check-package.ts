// Installs the product as an operator would, from a tarball and from a git URL, and checks that it serves.
// It downloads dependencies, so it runs in CI and not among the tests.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { accountApi } from '@branchline/domain/accounts/api';
import { spawnServer } from '#testing/server-process';

const scratch = mkdtempSync(join(tmpdir(), 'branchline-package-'));
const npm = (cwd: string, ...args: string[]): string =>
  execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

async function checkInstall(name: string, source: string): Promise<void> {
  const folder = join(scratch, name);
  mkdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, 'install', '--loglevel=error', source);
  const server = await spawnServer({ DATA_DIR: join(folder, 'data') }, [join(folder, 'node_modules/.bin/branchline')]);
  try {
    const page = await (await fetch(server.url)).text();
    const script = /<script src="([^"]+)"/.exec(page)?.[1];
    assert.equal((await fetch(`${server.url}${script}`)).status, 200);
    const body = { name: 'Founder', email: 'founder@example.com', password: 'a long test password' };
    assert.equal((await server.as().call(accountApi.signUp, { body })).user.email, body.email);
    console.log(`The ${name} install serves the API and the app.`);
  } finally {
    await server.stop();
  }
}

try {
  const tarball = npm('.', 'pack', '--silent', '--pack-destination', scratch).trim().split('\n').at(-1) ?? '';
  await checkInstall('tarball', join(scratch, tarball));
  await checkInstall('git', `git+${pathToFileURL('.').href}`);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
