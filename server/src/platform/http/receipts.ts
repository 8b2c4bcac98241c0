import type { Actor } from '@branchline/domain/accounts/roles';
import { UUID_PATTERN } from '@branchline/domain/core/fields';
import { invalidField } from '@branchline/domain/core/refusal';
import type { FastifyRequest } from 'fastify';
import type { Work } from '../work';

/**
 * A write that carries an `Idempotency-Key` happens once, and a repeat gets the first answer.
 * The app's queue sends one with every write, so a lost reply never doubles anything.
 */
export async function onceOnly(
  { db, actor, now }: Work & { actor: Actor },
  request: FastifyRequest,
  write: () => Promise<unknown>,
): Promise<unknown> {
  const key = request.headers['idempotency-key'];
  if (key === undefined || request.method === 'GET') return write();
  if (typeof key !== 'string' || !UUID_PATTERN.test(key)) {
    throw invalidField('Idempotency-Key', 'Idempotency-Key must be a UUID');
  }
  // A concurrent repeat waits here on the first one's row, and then reads its answer.
  const receipt = await db
    .insertInto('writeReceipts')
    .values({ userId: actor.id, key, createdAt: now })
    .onConflict((conflict) => conflict.columns(['userId', 'key']).doUpdateSet({ createdAt: now }))
    .returning('result')
    .executeTakeFirstOrThrow();
  if (receipt.result) return (receipt.result as { answer?: unknown }).answer;
  const answer = await write();
  await db
    .updateTable('writeReceipts')
    .set({ result: JSON.stringify({ answer }) })
    .where('userId', '=', actor.id)
    .where('key', '=', key)
    .execute();
  return answer;
}
