import type { Topic } from '@branchline/domain/core/endpoint';
import type { ChangeEvent } from '@branchline/domain/core/live-events';
import { QueryClient, type Query } from '@tanstack/react-query';
import { isPassing } from './failures';

export interface ReadMeta extends Record<string, unknown> {
  topics: readonly Topic[];
  /** When set, changes at other branches leave this read alone. */
  branchId?: string;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: 30_000, gcTime: Infinity, retry: (failures, error) => failures < 2 && isPassing(error) },
  },
});

/** A `staleTime` for what never needs loading twice, but is tried again on reconnecting if it failed. */
export const untilLoaded = ({ state }: { state: { data: unknown } }): 'static' | 0 => (state.data ? 'static' : 0);

function isTouchedBy({ topics, branchIds }: ChangeEvent, query: Query): boolean {
  const meta = query.meta as ReadMeta | undefined;
  if (!meta?.topics.some((topic) => topics.includes(topic))) return false;
  return !meta.branchId || !branchIds || branchIds.includes(meta.branchId);
}

/** React Query lets a first load or a prefetch run on and counts its answer as fresh, though it began before the change. */
export function markStale(predicate?: (query: Query) => boolean): Promise<void> {
  for (const query of queryClient.getQueryCache().findAll({ predicate, fetchStatus: 'fetching' })) {
    if (query.state.data !== undefined && query.isActive()) continue;
    const again = () =>
      queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true }, { cancelRefetch: false });
    query.promise?.then(
      () => setTimeout(again),
      () => undefined,
    );
  }
  return queryClient.invalidateQueries({ predicate });
}

let waiting: ChangeEvent[] = [];
let refreshing = false;

/** Refetches the reads that a change made stale. Changes that arrive during a refetch share the next one. */
export async function refreshReads(change: ChangeEvent): Promise<void> {
  waiting.push(change);
  if (refreshing) return;
  refreshing = true;
  while (waiting.length > 0) {
    const changes = waiting;
    waiting = [];
    const predicate = (query: Query): boolean => changes.some((each) => isTouchedBy(each, query));
    const pause = (milliseconds: number) => new Promise((done) => setTimeout(done, milliseconds));
    // One slow read must not hold back the news for all the others.
    await Promise.all([Promise.race([markStale(predicate), pause(5000)]), pause(200)]);
  }
  refreshing = false;
}
