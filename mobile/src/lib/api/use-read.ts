import { urlOf } from '@branchline/domain/core/endpoint';
import type { AnyInput, Endpoint, InputOf, Listing, ResultOf } from '@branchline/domain/core/endpoint';
import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { useWritesSince } from '../queue/use-queue';
import { nextStamp, type QueuedWrite } from '../queue/queued-write';
import { callApi, isPassing, unreachable } from './http';
import { queryClient, type ReadMeta } from './query-client';

/** What the cache holds. `askedAt` tells which of this device's writes the answer cannot include yet. */
export interface Answer<Data> {
  data: Data;
  askedAt: number;
}

export interface Read<Data> {
  data: Data | undefined;
  /** Set only while there is nothing to show. */
  error: Error | null;
  /** When the data came from the server, in milliseconds. */
  updatedAt: number;
  refetch: () => Promise<unknown>;
}

export interface ReadOptions<Data> {
  enabled?: boolean;
  /** Ignore changes at other branches. Taken from `query.branchId` when that is one id. */
  branchId?: string;
  /** Go on showing the last answer while a new input loads, as when a filter changes. */
  keepPrevious?: boolean;
  /** Refetch this often, in milliseconds, for figures that time alone changes. */
  every?: number;
  /**
   * Applies this device's writes that the answer may not include, so that they show at once and offline.
   * `data` is undefined when the server has not answered. It must be safe to apply a write twice. Keep it stable.
   */
  overlay?: (data: Data | undefined, writes: QueuedWrite[]) => Data | undefined;
}

function optionsFor<Data>(
  endpoint: Endpoint,
  input: AnyInput,
  load: () => Promise<Data>,
  branchId?: string,
  pages?: number,
) {
  const inQuery = input.query?.branchId;
  const meta: ReadMeta = {
    topics: endpoint.topics ?? [],
    branchId: branchId ?? (typeof inQuery === 'string' ? inQuery : undefined),
  };
  return queryOptions({
    queryKey: [endpoint.path, urlOf(endpoint.path, input), ...(pages ? [pages] : [])],
    meta,
    async queryFn(): Promise<Answer<Data>> {
      const askedAt = nextStamp();
      return { data: await load(), askedAt };
    },
  });
}

const readOptions = <E extends Endpoint>(endpoint: E, input: InputOf<E> | undefined, branchId?: string) =>
  optionsFor(endpoint, (input ?? {}) as AnyInput, () => callApi(endpoint, input), branchId);

/** Fetches a read ahead of need, so that it is there offline. */
export const prefetchRead = <E extends Endpoint>(endpoint: E, input?: InputOf<E>): Promise<void> =>
  queryClient.prefetchQuery(readOptions(endpoint, input));

/** Every cached answer of an endpoint, newest first: to open a record offline from a list that held it. */
export const cachedAnswers = <E extends Endpoint>(endpoint: E): Answer<ResultOf<E>>[] =>
  queryClient
    .getQueriesData<Answer<ResultOf<E>>>({ queryKey: [endpoint.path] })
    .flatMap(([, answer]) => answer ?? [])
    .sort((a, b) => b.askedAt - a.askedAt);

function useAnswer<Data>(base: ReturnType<typeof optionsFor<Data>>, options: ReadOptions<Data>): Read<Data> {
  const { enabled = true, keepPrevious, every, overlay } = options;
  const query = useQuery({
    ...base,
    enabled,
    // Screens further back in the stack catch up when they show again.
    subscribed: useIsFocused(),
    refetchInterval: every,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  // What the server now refuses is no longer shown from the cache.
  const answer = query.error && !isPassing(query.error) ? undefined : query.data;
  const writes = useWritesSince(overlay ? (answer?.askedAt ?? 0) : null);
  const data = useMemo(() => (overlay ? overlay(answer?.data, writes) : answer?.data), [overlay, answer, writes]);
  const error = data === undefined ? (query.error ?? (query.isPaused ? unreachable() : null)) : null;
  return { data, error, updatedAt: query.dataUpdatedAt, refetch: query.refetch };
}

/**
 * Reads an endpoint: cached for offline use, and refreshed when one of its topics changes.
 * @example const branch = useRead(branchApi.read, { params: { id } });
 */
export function useRead<E extends Endpoint>(
  endpoint: E,
  input?: InputOf<E>,
  options: ReadOptions<ResultOf<E>> = {},
): Read<ResultOf<E>> {
  return useAnswer(readOptions(endpoint, input, options.branchId), options);
}

/** Reads a paged list. Pass `loadMore` to a list's `onEndReached`. */
export function usePagedRead<E extends Endpoint & { result?: Listing<unknown> }>(
  endpoint: E,
  input?: InputOf<E>,
  options: ReadOptions<ResultOf<E>> = {},
): Read<ResultOf<E>> & { loadMore: () => void } {
  const given = (input ?? {}) as AnyInput;
  const url = urlOf(endpoint.path, given);
  const [wanted, setWanted] = useState({ url, pages: 1 });
  const pages = wanted.url === url ? wanted.pages : 1;
  const pageAt = (cursor?: string) =>
    callApi(endpoint, { ...given, query: { ...given.query, cursor } } as InputOf<E>) as Promise<Listing<unknown>>;

  async function load(): Promise<ResultOf<E>> {
    let all = await pageAt();
    for (let page = 1; page < pages && all.nextCursor; page += 1) {
      const next = await pageAt(all.nextCursor);
      all = { ...all, items: [...all.items, ...next.items], nextCursor: next.nextCursor };
    }
    return all as ResultOf<E>;
  }

  const base = optionsFor(endpoint, given, load, options.branchId, pages > 1 ? pages : undefined);
  const read = useAnswer(base, { ...options, keepPrevious: options.keepPrevious || pages > 1 });
  function loadMore(): void {
    const loaded = queryClient.getQueryData<Answer<Listing<unknown>>>(base.queryKey);
    // Doubling keeps the total work in proportion to the rows shown.
    if (loaded?.data.nextCursor) setWanted({ url, pages: pages * 2 });
  }
  return { ...read, loadMore };
}
