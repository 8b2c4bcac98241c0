import type { AnyInput, Endpoint } from '@branchline/domain/core/endpoint';
import type { Instant } from '@branchline/domain/core/time';
import { ObjectSchema } from 'yup';
import { nextStamp, type QueuedWrite } from './queued-write';

export interface WriteOptions {
  /** What the user did, for the sync sheet: "Log issue: Freezer failure". */
  label: string;
  /** Defaults to `params.id`, or to the id of the record being created. */
  recordId?: string;
  /** Photos that must be uploaded before this write is sent. */
  photoKeys?: string[];
}

/** Fills in the client id and the device time wherever the endpoint takes them. */
export function describeWrite(
  endpoint: Endpoint,
  input: AnyInput,
  options: WriteOptions,
  { newId, madeAt }: { newId: () => string; madeAt: Instant },
): QueuedWrite {
  const body = endpoint.body && ({ ...(input.body as object) } as Record<string, unknown>);
  const fields = endpoint.body instanceof ObjectSchema ? (endpoint.body.fields as object) : {};
  for (const [field, value] of Object.entries({ id: newId(), at: madeAt, editedAt: madeAt })) {
    if (body && field in fields) body[field] ??= value;
  }
  return {
    key: newId(),
    order: nextStamp(),
    method: endpoint.method,
    path: endpoint.path,
    input: { ...input, body },
    topics: [...(endpoint.topics ?? [])],
    label: options.label,
    recordId: options.recordId ?? input.params?.id ?? (body?.id as string | undefined) ?? null,
    photoKeys: options.photoKeys ?? [],
    madeAt,
    state: 'waiting',
  };
}
