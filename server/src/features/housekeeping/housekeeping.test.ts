import { randomUUID } from 'node:crypto';
import { addTime, DAY } from '@branchline/domain/core/time';
import { expect, test } from 'vitest';
import { insertMany } from '#server/platform/database/bulk';
import { serverForThisFile } from '#testing/vitest-server';

const server = await serverForThisFile();
const { db, pool, embedded } = server.services.database;
const receipt = (createdAt) => ({ userId: randomUUID(), key: randomUUID(), result: null, createdAt });

test('old write receipts go and recent ones stay', async () => {
  const now = server.services.now();
  await insertMany(db, 'writeReceipts', [receipt(addTime(now, -31 * DAY)), receipt(now)]);
  await server.sweep();
  expect(await db.selectFrom('writeReceipts').select('createdAt').execute()).toEqual([{ createdAt: now }]);
});

test.runIf(embedded)('the embedded database learns the size of a table that grew', async () => {
  await insertMany(
    db,
    'writeReceipts',
    Array.from({ length: 1000 }, () => receipt(server.services.now())),
  );
  await pool.query('select pg_stat_force_next_flush()');
  await server.sweep();
  const { rows } = await pool.query(`select reltuples from pg_class where relname = 'write_receipts'`);
  expect(rows[0].reltuples).toBeGreaterThanOrEqual(1000);
});
