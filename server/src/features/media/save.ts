import { createReadStream } from 'node:fs';
import type { Actor } from '@branchline/domain/accounts/roles';
import { againstRule, Refusal } from '@branchline/domain/core/refusal';
import type { MediaKind } from '@branchline/domain/media/api';
import type { Services } from '#server/platform/services';
import type { StoredFile } from './access';
import { thumbName } from './file-store';
import { preparePhoto } from './photos';
import type { Arrival } from './receive';
import { mediaStore } from './store';

type Owner = Pick<Actor, 'id' | 'orgId'>;
type Saved = Promise<{ key: string; kind: MediaKind }>;

/** Claims the key, then writes the files. A repeat changes nothing, unless the first try never finished. */
async function saveOnce(services: Services, owner: Owner, file: StoredFile, write: () => Promise<unknown>): Saved {
  const { db } = services.database;
  const uploadedAt = services.now();
  const claim = await db
    .insertInto('media')
    .values({ ...file, ownerId: owner.id, orgId: owner.orgId, uploadedAt })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ uploadedAt }).where('media.ownerId', '=', owner.id))
    .returning(['state', 'kind'])
    .executeTakeFirst();
  if (!claim) throw againstRule('key_taken', 'That id belongs to another upload');
  if (claim.state === 'removing') throw new Refusal(503, 'unavailable', 'Try that upload again shortly');
  if (claim.state !== 'storing') return { key: file.id, kind: claim.kind };
  await write();
  await db
    .updateTable('media')
    .set({ ...file, state: 'uploaded' })
    .where('id', '=', file.id)
    .where('state', '=', 'storing')
    .execute();
  return { key: file.id, kind: file.kind };
}

/** `source` is a path or the content. It opens its own connections, so never call it inside a transaction. */
export async function savePhoto(services: Services, owner: Owner, id: string, source: string | Buffer): Saved {
  const { full, thumb } = await preparePhoto(source);
  const store = mediaStore(services);
  const file = { id, kind: 'photo', contentType: 'image/jpeg', bytes: full.length, thumbBytes: thumb.length } as const;
  return saveOnce(services, owner, file, () =>
    Promise.all([store.write(id, full, full.length), store.write(thumbName(id), thumb, thumb.length)]),
  );
}

export function saveUpload(services: Services, owner: Owner, id: string, { path, ...file }: Arrival): Saved {
  if (file.kind === 'photo') return savePhoto(services, owner, id, path);
  return saveOnce(services, owner, { ...file, id, thumbBytes: 0 }, () =>
    mediaStore(services).write(id, createReadStream(path), file.bytes),
  );
}
