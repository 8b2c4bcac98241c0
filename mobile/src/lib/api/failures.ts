import { Refusal } from '@branchline/domain/core/refusal';

/** No answer came. A refusal with status 0, so that every failure has one shape. */
export const unreachable = (): Refusal =>
  new Refusal(0, 'unreachable', 'Cannot reach the server. Check your connection and try again.');

/** Whether the same request may succeed later. */
export const isPassing = (error: unknown): boolean =>
  !(error instanceof Refusal) || [0, 401, 408, 429].includes(error.status) || error.status >= 500;
