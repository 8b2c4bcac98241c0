import { randomUUID } from 'node:crypto';
import { branchApi } from '@branchline/domain/branches/api';
import { expect, test } from 'vitest';
import { newFranchise } from '#testing/franchise';
import { serverForThisFile } from '#testing/vitest-server';
import { defineJob } from './jobs';

const ran: string[] = [];
const job = defineJob<{ word: string }>('test-job', async (_services, { word }) => void ran.push(word));
const server = await serverForThisFile({ extraFeatures: [{ routes: [], workers: [job] }] });

test('row-level security hides another organisation from a query with no scope check', async () => {
  const [ours, theirs] = [await newFranchise(server), await newFranchise(server)];
  const own = await ours.addBranch();
  await theirs.addBranch();
  expect(await ours.inDatabase(({ db }) => db.selectFrom('branches').select('id').execute())).toEqual([{ id: own.id }]);
  await expect(
    ours.inDatabase(({ db }) => db.updateTable('branches').set({ orgId: theirs.orgId }).execute()),
  ).rejects.toThrow(/row-level security/);
});

test('a write with an Idempotency-Key happens once', async () => {
  const { hq } = await newFranchise(server);
  const headers = { 'idempotency-key': randomUUID() };
  const send = async () => (await hq.send('POST', '/branches', { name: 'A', timeZone: 'UTC' }, headers)).json();
  const [first, second] = await Promise.all([send(), send()]);
  expect(second).toEqual(first);
  expect((await hq.call(branchApi.list)).items).toHaveLength(1);
});

test('a job runs only if its transaction commits', async () => {
  const { inDatabase } = await newFranchise(server);
  const failing = inDatabase(async (work) => {
    await job.enqueue(work, { word: 'rolled back' });
    throw new Error('no');
  });
  await expect(failing).rejects.toThrow('no');
  await inDatabase((work) => job.enqueue(work, { word: 'committed' }));
  await expect.poll(() => ran, { timeout: 10_000 }).toEqual(['committed']);
});

test('the database serves on after a failed statement', async () => {
  const { pool } = server.services.database;
  await expect(pool.query('begin; select 1 / 0; commit')).rejects.toThrow('division by zero');
  await expect(pool.query('select $1::int', ['x'])).rejects.toThrow('invalid input');
  expect((await pool.query('select $1::int as one', [1])).rows).toEqual([{ one: 1 }]);
});

test('the OpenAPI document describes request bodies from their schemas', async () => {
  const { paths } = await (await server.anonymous.send('GET', '/openapi.json')).json();
  const { schema } = paths['/branches'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(expect.arrayContaining(['name', 'timeZone']));
  expect(schema.properties.name.maxLength).toBe(300);
});
