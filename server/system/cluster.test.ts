import { accountApi } from '@branchline/domain/accounts/api';
import { auditApi, checklistApi } from '@branchline/domain/audits/api';
import { branchApi } from '@branchline/domain/branches/api';
import { addTime, localDate, MINUTE, wallClock } from '@branchline/domain/core/time';
import { templateApi } from '@branchline/domain/plans/api';
import { taskApi } from '@branchline/domain/tasks/api';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { listenLive } from '#testing/live-listener';
import { uploadPhoto } from '#testing/media';
import { freshDatabase, startPostgres } from '#testing/postgres';
import { findPostgres, findSeaweed } from '#testing/programs';
import { startSeaweed } from '#testing/seaweed';
import { FOUNDER, foundOrganisation, keepWriting, scratchFolder, serverProcess, storedBranchIds } from './support';

const patiently = { timeout: 150_000, interval: 250 };

describe.skipIf(!findPostgres() || !findSeaweed())('two servers on one PostgreSQL and one S3 store', () => {
  let postgres, bucket;
  beforeAll(
    async () => void ([postgres, bucket] = await Promise.all([startPostgres({ durable: true }), startSeaweed()])),
  );
  afterAll(() => Promise.all([postgres.stop(), bucket.stop()]));

  /** Both start at once on an empty database, so they also race to migrate it. */
  async function startPair() {
    const DATABASE_URL = await freshDatabase(postgres.url);
    const start = () => serverProcess({ DATABASE_URL, DATA_DIR: scratchFolder(), ...bucket.settings });
    const [a, b] = await Promise.all([start(), start()]);
    const { accessToken } = await foundOrganisation(a);
    async function query(text, values) {
      const client = new pg.Client(DATABASE_URL);
      await client.connect();
      return (await client.query(text, values).finally(() => client.end())).rows;
    }
    return { a, b, accessToken, query, onA: a.as(accessToken), onB: b.as(accessToken) };
  }
  async function listenOn(server, token) {
    const listener = await listenLive(server.url, token);
    onTestFinished(() => void listener.socket.close());
    return listener;
  }
  const hears = (listener, client) =>
    expect
      .poll(async () => {
        const { id } = await client.call(branchApi.create, { body: { name: 'Heard', timeZone: 'UTC' } });
        await new Promise((done) => setTimeout(done, 500));
        return listener.changes.some((change) => change.branchIds?.includes(id));
      }, patiently)
      .toBe(true);

  test('events, files, sign-in limits and sign-out cross between them', async () => {
    const { a, b, accessToken, onA, onB } = await startPair();
    const listener = await listenOn(b, accessToken);
    await hears(listener, onA);
    const rows = Array.from({ length: 400 }, (_, index) => `C${index},Branch,UTC`);
    await onA.send('POST', '/branches/import', ['Code,Name,Time zone', ...rows].join('\n'), {
      'content-type': 'text/csv',
    });
    await expect
      .poll(() => listener.changes.some(({ branchIds }) => branchIds === null || branchIds.length === 400), patiently)
      .toBe(true);
    expect((await onB.send('GET', `/media/${await uploadPhoto(onA)}`)).status).toBe(200);

    const statuses = [];
    for (let attempt = 0; attempt < 11; attempt += 1) {
      statuses.push(
        (await [a, b][attempt % 2].as().send('POST', '/auth/sign-in', { ...FOUNDER, password: 'wrong' })).status,
      );
    }
    expect(statuses).toEqual([...Array(10).fill(401), 429]);

    await onA.call(accountApi.signOut);
    expect((await onB.send('GET', '/branches')).status).toBe(401);
    await expect.poll(() => listener.socket.connected, patiently).toBe(false);
  });

  test('each plan, reminder and photo check happens once', async () => {
    const { onA, onB, query } = await startPair();
    const now = new Date().toISOString();
    // A zone in which midnight is hours away, whenever this runs.
    const timeZone = ['UTC', 'Asia/Bangkok', 'America/Chicago'].find(
      (zone) => Math.abs(wallClock(now, zone).hour - 12) < 9,
    );
    const { id: branchId } = await onA.call(branchApi.create, { body: { name: 'Branch', timeZone } });
    const tasks = ['Open', 'Close'].map((title) => ({ title, start: '23:00', end: '23:30' }));
    await onB.call(templateApi.create, {
      body: { name: 'Daily', branchIds: [branchId], weekdays: [1, 2, 3, 4, 5, 6, 7], tasks },
    });
    // As if the day had only just begun: the sweep owes this plan.
    await query('delete from tasks; delete from plan_turns');

    const { user } = await onA.call(accountApi.whoAmI);
    const due = {
      branchId,
      title: 'Soon',
      assigneeId: user.id,
      dueAt: addTime(now, 30 * MINUTE),
      at: addTime(now, -120 * MINUTE),
    };
    await onA.call(taskApi.create, { body: due });

    const checklist = await onA.call(checklistApi.create, {
      body: { name: 'Check', type: 'general', items: [{ text: 'Clean', requiresPhoto: true, weight: 1 }] },
    });
    const { id } = await onA.call(auditApi.start, { body: { branchId, templateId: checklist.id } });
    await onB.call(auditApi.mark, {
      params: { id, itemId: checklist.items[0].id },
      body: { photoKeys: [await uploadPhoto(onA)] },
    });

    const tally = async () => ({
      planned: (
        await query('select from tasks where template_id is not null and date = $1', [localDate(now, timeZone)])
      ).length,
      reminders: (await query(`select from notifications where title like 'Due soon%'`)).length,
      checks: await query(`select state, retry_count from pgboss.job where name like '%photo%'`),
    });
    const once = { planned: 2, reminders: 1, checks: [{ state: 'completed', retry_count: 0 }] };
    await expect.poll(tally, patiently).toEqual(once);
    const sweeps = async () =>
      (await query(`select from pgboss.job where name = 'sweep' and state = 'completed'`)).length;
    const before = await sweeps();
    await query(`insert into pgboss.job (name, policy) values ('sweep', 'stately') on conflict do nothing`);
    await expect.poll(sweeps, patiently).toBeGreaterThan(before);
    expect(await tally()).toEqual(once);
  });

  test('killing one, or restarting PostgreSQL under load, loses no acknowledged write', async () => {
    const { a, b, accessToken, onA, onB } = await startPair();
    const writing = keepWriting([onA, onA, onB, onB]);
    async function moreAreAcknowledged() {
      const before = writing.acknowledged.length;
      await expect.poll(() => writing.acknowledged.length, patiently).toBeGreaterThan(before + 50);
    }
    await moreAreAcknowledged();
    await postgres.restart();
    await moreAreAcknowledged();
    expect([a.child.exitCode, b.child.exitCode]).toEqual([null, null]);
    await hears(await listenOn(b, accessToken), onA);
    await a.stop('SIGKILL');
    await moreAreAcknowledged();
    await writing.stop();
    expect(await storedBranchIds(onB)).toEqual(expect.arrayContaining(writing.acknowledged));
  });
});
