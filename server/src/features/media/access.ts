import { hasRole, LEADS, seesAllBranches, type Actor } from '@branchline/domain/accounts/roles';
import { notAllowed, notFound } from '@branchline/domain/core/refusal';
import { sql, type RawBuilder } from 'kysely';
import type { MediaRow } from '#server/platform/database/tables/media';
import type { Services } from '#server/platform/services';

export const READY_STATES = ['uploaded', 'attached'] as const;

/** A file is for its uploader, for HQ, and for those who can see a record that holds it. */
export const readableBy = (actor: Actor): RawBuilder<boolean> => sql<boolean>`(
  ${seesAllBranches(actor)} or owner_id = ${actor.id} or for_everyone or branch_ids && ${actor.branchIds}::uuid[]
  or (${hasRole(actor, LEADS)} and lead_branch_ids && ${actor.branchIds}::uuid[]))`;

export type StoredFile = Pick<MediaRow, 'id' | 'kind' | 'contentType' | 'bytes' | 'thumbBytes'>;

/** 404 when unknown or another organisation's, 403 when outside the actor's scope. */
export async function findFile({ database }: Services, actor: Actor, key: string): Promise<StoredFile> {
  const file = await database.db
    .selectFrom('media')
    .select(['id', 'kind', 'contentType', 'bytes', 'thumbBytes', readableBy(actor).as('readable')])
    .where('id', '=', key)
    .where('orgId', '=', actor.orgId)
    .where('state', 'in', READY_STATES)
    .executeTakeFirst();
  if (!file) throw notFound('That file');
  if (!file.readable) throw notAllowed();
  return file;
}
