import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { findPostgres, freePort, waitUntil } from './programs';

export interface TestPostgres {
  url: string;
  /** Stops it as a crash would, and starts it again. */
  restart: () => Promise<void>;
  stop: () => Promise<void>;
}

async function runSql(url: string, text: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(text).finally(() => client.end());
}

/** A throwaway PostgreSQL on loopback. Without `durable` it skips fsync, which only a power cut would show. */
export async function startPostgres({ durable = false } = {}): Promise<TestPostgres> {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed');
  const folder = mkdtempSync(join(tmpdir(), 'branchline-postgres-'));
  // PostgreSQL refuses to run as root.
  const nobody = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : undefined;
  if (nobody) chownSync(folder, nobody.uid, nobody.gid);
  const options = { ...nobody, cwd: folder, stdio: 'ignore' } as const;
  execFileSync(join(programs, 'initdb'), ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '-N'], options);

  const port = await freePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const settings = ['-p', String(port), '-h', '127.0.0.1', '-k', '', '-N', '200', ...(durable ? [] : ['-F'])];
  let server: ChildProcess;
  async function start(): Promise<void> {
    server = spawn(join(programs ?? '', 'postgres'), ['-D', folder, ...settings], options);
    await waitUntil(() => runSql(url, 'select 1'));
  }
  async function crash(): Promise<void> {
    server.kill('SIGQUIT');
    await once(server, 'exit');
  }
  await start();
  return {
    url,
    restart: () => crash().then(start),
    stop: () => crash().then(() => rmSync(folder, { recursive: true, force: true })),
  };
}

/** Makes an empty database on a server and returns its address. */
export async function freshDatabase(serverUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(serverUrl, `create database ${name}`);
  return serverUrl.replace(/[^/]*$/, name);
}
