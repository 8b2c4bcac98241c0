import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { accountApi } from '@branchline/domain/accounts/api';
import type { Session } from '@branchline/domain/accounts/records';
import { branchApi } from '@branchline/domain/branches/api';
import { onTestFinished } from 'vitest';
import type { ApiClient } from '#testing/api-client';
import { spawnServer, type ServerProcess } from '#testing/server-process';

export const FOUNDER = { name: 'Founder', email: 'founder@example.com', password: 'a long test password' };

export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'branchline-system-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A server process that is killed when the test ends. */
export async function serverProcess(...args: Parameters<typeof spawnServer>): Promise<ServerProcess> {
  const server = await spawnServer(...args);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

export async function foundOrganisation(server: ServerProcess): Promise<Session> {
  const session = await server.as().call(accountApi.signUp, { body: FOUNDER });
  await server.as(session.accessToken).call(accountApi.createOrganisation, { body: { name: 'Test Cafés' } });
  return session;
}

/** Adds branches through each client at once, through failures, and notes every write that was acknowledged. */
export function keepWriting(clients: ApiClient[]): { acknowledged: string[]; stop: () => Promise<unknown> } {
  const acknowledged: string[] = [];
  const deadline = Date.now() + 120_000;
  let stopped = false;
  const loops = clients.map(async (client) => {
    while (!stopped && Date.now() < deadline) {
      await client.call(branchApi.create, { body: { id: randomUUID(), name: 'Branch', timeZone: 'UTC' } }).then(
        ({ id }) => acknowledged.push(id),
        () => setTimeout(50),
      );
    }
  });
  return {
    acknowledged,
    stop() {
      stopped = true;
      return Promise.all(loops);
    },
  };
}

export const storedBranchIds = async (client: ApiClient): Promise<string[]> =>
  (await client.call(branchApi.directory)).items.map((branch) => branch.id);
