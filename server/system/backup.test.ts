import { createHash } from 'node:crypto';
import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { accountApi } from '@branchline/domain/accounts/api';
import { expect, onTestFinished, test } from 'vitest';
import { inventChain } from '#server/features/demo/chain';
import { foundChain } from '#server/features/demo/founding';
import { openMediaStore } from '#server/features/media/store';
import { readConfig } from '#server/platform/config';
import { databasePlace, openDatabase } from '#server/platform/database/database';
import { startServer } from '#server/server';
import { startPostgres } from '#testing/postgres';
import { findPostgres, findSeaweed } from '#testing/programs';
import { startSeaweed } from '#testing/seaweed';
import { runCommand } from '#testing/server-process';
import { FOUNDER, scratchFolder, serverProcess } from './support';

/** An embedded install with three weeks of records of every kind, and its backup. */
async function backedUpInstall() {
  const settings = { DATA_DIR: scratchFolder() };
  const server = await startServer(readConfig({ ...settings, PORT: '0', LOG_LEVEL: 'error' }), {
    sweepEveryMinute: false,
  });
  await foundChain(server.services, inventChain(crypto.randomUUID(), 4), 21);
  await server.app.inject({
    method: 'POST',
    url: '/auth/sign-up',
    body: { ...FOUNDER, name: 'Çağla \\ "O\u2028Neil"\n😀' },
  });
  await server.stop();
  const backup = join(scratchFolder(), 'backup');
  await runCommand(['backup', backup], settings);
  return { settings, backup };
}

async function contentsOf(settings) {
  const config = readConfig(settings);
  const { pool, close } = await openDatabase(databasePlace(config), () => {});
  const contents = {};
  for (const { tablename } of (await pool.query(`select tablename from pg_tables where schemaname = 'public'`)).rows) {
    contents[tablename] = (await pool.query(`select * from ${tablename}`)).rows
      .map((row) => JSON.stringify(row))
      .sort();
  }
  await close();
  const store = openMediaStore(config);
  for await (const { name } of store.list()) {
    contents[name] = createHash('sha1')
      .update(await buffer(await store.read(name)))
      .digest('hex');
  }
  return contents;
}

test.skipIf(!findPostgres() || !findSeaweed())(
  'a backup moves every table and file to PostgreSQL and S3, and back',
  async () => {
    const [{ settings, backup }, postgres, bucket] = await Promise.all([
      backedUpInstall(),
      startPostgres(),
      startSeaweed(),
    ]);
    onTestFinished(async () => void (await Promise.all([postgres.stop(), bucket.stop()])));
    const original = await contentsOf(settings);
    expect(original.tasks.length).toBeGreaterThan(500);
    expect(Object.keys(original).filter((name) => name.endsWith('.thumb'))).toHaveLength(4);

    const atScale = { DATA_DIR: scratchFolder(), DATABASE_URL: postgres.url, ...bucket.settings };
    await runCommand(['restore', backup], atScale);
    expect(await contentsOf(atScale)).toEqual(original);

    const [again, embedded] = [join(scratchFolder(), 'again'), { DATA_DIR: scratchFolder() }];
    await runCommand(['backup', again], atScale);
    await runCommand(['restore', again], embedded);
    expect(await contentsOf(embedded)).toEqual(original);

    const server = await serverProcess(atScale);
    expect((await server.as().call(accountApi.signIn, { body: FOUNDER })).user.email).toBe(FOUNDER.email);
  },
);

test('nothing is overwritten, and a damaged or newer backup is refused whole', async () => {
  const { settings, backup } = await backedUpInstall();
  const refusal = (args, where) => runCommand(args, where).catch((error) => error.stderr);
  expect(await refusal(['backup', backup], settings)).toContain('is not an empty folder');
  expect(await refusal(['restore', backup], settings)).toContain('already has accounts');

  const empty = { DATA_DIR: scratchFolder() };
  expect(await refusal(['backup', join(empty.DATA_DIR, 'backup')], empty)).toContain('no Branchline data');
  truncateSync(join(backup, 'tables/tasks.jsonl.gz'), 2000);
  expect(await refusal(['restore', backup], empty)).toContain('the table tasks is incomplete');
  expect((await contentsOf(empty)).users).toEqual([]);

  const manifest = join(backup, 'manifest.json');
  writeFileSync(manifest, readFileSync(manifest, 'utf8').replace('0001-accounts', '9999-future'));
  expect(await refusal(['restore', backup], empty)).toContain('made by a newer Branchline');
});
