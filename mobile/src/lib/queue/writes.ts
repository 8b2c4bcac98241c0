import type { AnyInput, Endpoint, InputOf, ResultOf } from '@branchline/domain/core/endpoint';
import { signedOut } from '@branchline/domain/core/refusal';
import { onlineManager } from '@tanstack/react-query';
import { ObjectSchema } from 'yup';
import { TIMEOUT_MS } from '../api/http';
import { flashMessage } from '../feedback';
import { newId } from '../new-id';
import { nextStamp, type QueuedWrite } from './queued-write';
import { useQueue } from './use-queue';
import type { Outcome, WriteQueue } from './write-queue';

export interface WriteOptions {
  /** What the user did, for the sync sheet: "Log issue: Freezer failure". */
  label: string;
  /** Defaults to `params.id`, or to the id of the record being created. */
  recordId?: string;
  /** Photos that must be uploaded before this write is sent. */
  photoKeys?: string[];
}

/** Fills in the client id and the device time wherever the endpoint takes them. */
function describeWrite(endpoint: Endpoint, input: AnyInput, options: WriteOptions): QueuedWrite {
  const madeAt = new Date().toISOString();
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

function currentQueue(): WriteQueue {
  const { queue } = useQueue.getState();
  if (!queue) throw signedOut();
  return queue;
}

/** For a tap such as a tick: it shows at once through overlays, and a later refusal goes to the sync sheet. */
export const queueWrite = <E extends Endpoint>(endpoint: E, input: InputOf<E>, options: WriteOptions): Promise<void> =>
  currentQueue().add(describeWrite(endpoint, input as AnyInput, options));

/** For a form: waits for the server's answer and throws its refusal. Offline, or after 15 s, it is left queued. */
export async function saveWrite<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  options: WriteOptions,
): Promise<Outcome<ResultOf<E>>> {
  const queue = currentQueue();
  const write = describeWrite(endpoint, input as AnyInput, options);
  const watched = queue.watch(write.key);
  await queue.add(write);
  const timer = setTimeout(() => queue.release(write.key), onlineManager.isOnline() ? TIMEOUT_MS : 0);
  const outcome = await watched.finally(() => clearTimeout(timer));
  if (outcome.state === 'queued') flashMessage('Saved on this device. It will sync.', 'neutral');
  return outcome as Outcome<ResultOf<E>>;
}
