import { indexById } from '@branchline/domain/core/collections';
import type { BodyOf, Endpoint, Listing } from '@branchline/domain/core/endpoint';
import { isWriteTo, type QueuedWrite } from './queued-write';

/**
 * An overlay for a list whose edits only set fields: queued creates join its end, and queued edits show in place.
 * @example const overlay = collectionOverlay(moduleApi, (body, write) => ({ ...body, createdAt: write.madeAt }));
 */
export const collectionOverlay =
  <Item extends { id: string }, Create extends Endpoint>(
    api: { create: Create; edit: Endpoint },
    created: (body: BodyOf<Create> & { id: string }, write: QueuedWrite) => Item,
  ) =>
  (data: Listing<Item> | undefined, writes: QueuedWrite[]): Listing<Item> | undefined => {
    const items = indexById(data?.items ?? []);
    for (const write of writes) {
      const id = write.recordId ?? '';
      const [known, body] = [items.get(id), write.input.body as BodyOf<Create> & { id: string }];
      if (!known && isWriteTo(write, api.create)) items.set(id, created(body, write));
      else if (known && isWriteTo(write, api.edit)) items.set(id, { ...known, ...(body as object) });
    }
    return data || items.size > 0 ? { nextCursor: data?.nextCursor ?? null, items: [...items.values()] } : undefined;
  };
