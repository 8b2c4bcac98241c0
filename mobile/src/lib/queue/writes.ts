import type { AnyInput, Endpoint, InputOf, ResultOf } from '@branchline/domain/core/endpoint';
import { TIMEOUT_MS } from '../api/http';
import { flashMessage } from '../feedback';
import { newId } from '../new-id';
import { describeWrite, type WriteOptions } from './describe-write';
import type { QueuedWrite } from './queued-write';
import { currentQueue } from './use-queue';
import type { Outcome } from './write-queue';

export type { WriteOptions };

const madeNow = (endpoint: Endpoint, input: unknown, options: WriteOptions): QueuedWrite =>
  describeWrite(endpoint, input as AnyInput, options, { newId, madeAt: new Date().toISOString() });

/** For a tap such as a tick: it shows at once through overlays, and a later refusal goes to the sync sheet. */
export function queueWrite<E extends Endpoint>(endpoint: E, input: InputOf<E>, options: WriteOptions): Promise<void> {
  const stored = currentQueue().add(madeNow(endpoint, input, options));
  // Most taps do not wait for this, and a failure must still be seen.
  stored.catch((error: Error) => flashMessage(error.message, 'bad'));
  return stored;
}

/** For a form: waits for the server's answer and throws its refusal. Offline, or after 15 s, it is left queued. */
export async function saveWrite<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  options: WriteOptions,
): Promise<Outcome<ResultOf<E>>> {
  const outcome = await currentQueue().save(madeNow(endpoint, input, options), TIMEOUT_MS);
  if (outcome.state === 'queued') flashMessage('Saved on this device. It will sync.', 'neutral');
  return outcome as Outcome<ResultOf<E>>;
}
