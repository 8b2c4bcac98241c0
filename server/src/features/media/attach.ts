import { distinct } from '@branchline/domain/core/collections';
import { notAllowed, Refusal } from '@branchline/domain/core/refusal';
import { NOT_UPLOADED, type MediaKind } from '@branchline/domain/media/api';
import { sql } from 'kysely';
import { isAnyOf } from '#server/platform/database/bulk';
import type { MemberWork } from '#server/platform/http/route';
import { READY_STATES, readableBy } from './access';

/** Who can see the record. `leadsOnly` is for a record that staff cannot open, such as an audit. */
export type Audience = (({ branchId: string } | { branchIds: string[] }) & { leadsOnly?: boolean }) | 'organisation';

function grantTo(audience: Audience) {
  if (audience === 'organisation') return { forEveryone: true };
  const added = 'branchId' in audience ? [audience.branchId] : audience.branchIds;
  const column = audience.leadsOnly ? 'leadBranchIds' : 'branchIds';
  return { [column]: sql<string[]>`array(select distinct unnest(${sql.ref(column)} || ${added}::uuid[]))` };
}

/** Call it whenever a record takes keys: it refuses those that the caller cannot use, and shares the rest. */
export async function attachMedia(
  { db, actor }: MemberWork,
  keys: readonly string[],
  audience: Audience,
  kind: MediaKind = 'photo',
): Promise<void> {
  if (keys.length === 0) return;
  const files = await db
    .selectFrom('media')
    .select(['kind', readableBy(actor).as('readable')])
    .where(isAnyOf('id', keys))
    .where('state', 'in', READY_STATES)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (files.length < distinct(keys).length) {
    throw new Refusal(400, NOT_UPLOADED, `A ${kind} has not been uploaded. Remove it and add it again.`);
  }
  if (files.some((file) => !file.readable)) throw notAllowed();
  if (files.some((file) => file.kind !== kind)) throw new Refusal(400, 'invalid', `That file is not a ${kind}`);
  await db
    .updateTable('media')
    .set({ state: 'attached', ...grantTo(audience) })
    .where(isAnyOf('id', keys))
    .execute();
}
