import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { branchApi } from '@branchline/domain/branches/api';
import { expect, test } from 'vitest';
import { builtPath } from '#server/platform/built-files';
import { openDatabase } from '#server/platform/database/database';
import { runCommand } from '#testing/server-process';
import { FOUNDER, foundOrganisation, keepWriting, scratchFolder, serverProcess, storedBranchIds } from './support';

test('a killed server restarts unaided with every acknowledged write, and a second one is refused', async () => {
  const settings = { DATA_DIR: scratchFolder() };
  const first = await serverProcess(settings);
  const { accessToken, refreshToken } = await foundOrganisation(first);
  await expect(serverProcess(settings)).rejects.toThrow('Another Branchline process is using');

  const writing = keepWriting([1, 2, 3, 4].map(() => first.as(accessToken)));
  await expect.poll(() => writing.acknowledged.length, { timeout: 60_000 }).toBeGreaterThan(100);
  await first.stop('SIGKILL');
  await writing.stop();

  const second = await serverProcess(settings);
  expect(await storedBranchIds(second.as(accessToken))).toEqual(expect.arrayContaining(writing.acknowledged));
  expect(await second.stop('SIGTERM')).toBe(0);

  const logs = [...first.output, ...second.output].filter((line) => !line.startsWith('Branchline is running'));
  expect(logs.map((line) => JSON.parse(line).level)).not.toContain(50);
  for (const secret of [accessToken, refreshToken, FOUNDER.password]) expect(logs.join()).not.toContain(secret);
});

test('every commit is synced to disk before it is acknowledged', async () => {
  const folder = scratchFolder();
  const [spy, tally] = [join(folder, 'spy.cjs'), join(folder, 'syncs')];
  writeFileSync(tally, '');
  writeFileSync(
    spy,
    `const fs = require('fs'), { fsyncSync } = fs;
     fs.fsyncSync = (descriptor) => { fsyncSync(descriptor); fs.appendFileSync(${JSON.stringify(tally)}, '.'); };
     require('module').syncBuiltinESMExports();`,
  );
  const server = await serverProcess({ DATA_DIR: folder }, [process.execPath, '-r', spy, builtPath('branchline.js')]);
  const hq = server.as((await foundOrganisation(server)).accessToken);
  for (let write = 0; write < 10; write += 1) {
    const before = readFileSync(tally).length;
    await hq.call(branchApi.create, { body: { name: 'Branch', timeZone: 'UTC' } });
    expect(readFileSync(tally).length).toBeGreaterThan(before);
  }
});

test('data from a newer version is refused', async () => {
  const DATA_DIR = scratchFolder();
  const database = await openDatabase({ folder: join(DATA_DIR, 'database') }, () => {});
  await database.pool.query(`insert into migrations values ('9999-future')`);
  await database.close();
  await expect(serverProcess({ DATA_DIR })).rejects.toThrow('written by a newer Branchline');
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number'],
  [{ DATABASE_URL: 'mysql://localhost/shop' }, 'DATABASE_URL must be an address that starts with postgres://'],
  [{ SMTP_URL: 'smtp://localhost' }, 'SMTP_URL also needs MAIL_FROM and PUBLIC_URL'],
  [{ OPEN_SIGN_UP: 'perhaps' }, 'OPEN_SIGN_UP must be true or false'],
])('a bad setting stops the start with its cause: %o', async (settings, message) => {
  await expect(runCommand([], { DATA_DIR: scratchFolder(), ...settings })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(message),
  });
});
