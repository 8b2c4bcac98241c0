import type { AnyInput, BodyOf, Endpoint, ParamsOf, Topic } from '@branchline/domain/core/endpoint';
import type { Instant } from '@branchline/domain/core/time';

/** A write as stored on the device: plain data, so that any later release can send it. */
export interface QueuedWrite {
  /** Sent as the Idempotency-Key. */
  key: string;
  order: number;
  method: Endpoint['method'];
  path: string;
  input: AnyInput;
  topics: Topic[];
  /** What the user did, in their words. */
  label: string;
  /** Writes on one record keep their order, even when one of them waits for a photo. */
  recordId: string | null;
  /** Keys of photos that must be uploaded first. */
  photoKeys: string[];
  madeAt: Instant;
  state: 'waiting' | 'sent' | 'refused';
  sentAt?: number;
  /** Why it was refused, or why the last try failed. */
  reason?: string;
}

/** A photo taken on this device. */
export interface QueuedPhoto {
  /** Its key on the server too. */
  key: string;
  order: number;
  /** Relative to the photos folder, which may move. */
  file: string;
  state: 'waiting' | 'sent' | 'failed';
  reason?: string;
  /** The label of a write that went without this photo, until the user has seen that. */
  missedBy?: string;
}

/** Narrows a write to one endpoint's input, for an overlay. */
export const isWriteTo = <E extends Endpoint>(
  write: QueuedWrite,
  endpoint: E,
): write is QueuedWrite & { input: { params: ParamsOf<E>; body: BodyOf<E> } } =>
  write.method === endpoint.method && write.path === endpoint.path;

let lastStamp = 0;

/** Orders writes and reads on this device. It never repeats or goes back, even when the clock does. */
export const nextStamp = (notBefore = 0): number => (lastStamp = Math.max(Date.now(), lastStamp + 1, notBefore + 1));
