import type { QueryClient } from '@tanstack/react-query';

export interface Pace {
  isOnline: () => boolean;
  /** How long to wait after this many failures in a row, in milliseconds. */
  retryDelay: (failures: number) => number;
}

/** Spread a little, so that a chain's phones do not all return to a restarted server in the same instant. */
export const backoff: Pace['retryDelay'] = (failures) =>
  Math.min(250 * 2 ** failures, 15_000) * (0.75 + Math.random() / 4);

export interface Lane {
  /** Sends what is ready now, cutting a wait short. */
  wake: () => void;
  close: () => void;
}

interface LaneWork<Item> {
  next: () => Item | undefined;
  /** Rejects when the item must be tried again later. */
  attempt: (item: Item) => Promise<void>;
}

/**
 * Sends one item at a time, and never gives up. Each attempt is a React Query mutation, but the order and
 * the retries are kept here: its own would replay in parallel, stop in the background and forget a failure.
 */
export function openLane<Item>(client: QueryClient, pace: Pace, { next, attempt }: LaneWork<Item>): Lane {
  let [running, closed, failures] = [false, false, 0];
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function run(): Promise<void> {
    running = true;
    try {
      for (let item; !closed && pace.isOnline() && (item = next()); failures = 0) {
        await client
          .getMutationCache()
          .build(client, { mutationFn: attempt, networkMode: 'always', gcTime: 0 })
          .execute(item);
      }
    } catch {
      failures += 1;
      if (!closed) retry = setTimeout(wake, pace.retryDelay(failures));
    }
    running = false;
  }
  function wake(): void {
    clearTimeout(retry);
    if (!running) void run();
  }
  return {
    wake,
    close() {
      closed = true;
      clearTimeout(retry);
    },
  };
}
