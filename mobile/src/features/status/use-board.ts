import type { ChangeEvent } from '@branchline/domain/core/live-events';
import { MINUTE } from '@branchline/domain/core/time';
import { BOARD_TOPICS, MOST_ROWS_BY_ID, statusApi } from '@branchline/domain/status/api';
import type { BoardRow } from '@branchline/domain/status/records';
import { useEffect } from 'react';
import { callApi } from '@/src/lib/api/http';
import { onLive } from '@/src/lib/api/live-socket';
import { markStale, queryClient } from '@/src/lib/api/query-client';
import { useRead, type Answer, type Read } from '@/src/lib/api/use-read';
import { nextStamp } from '@/src/lib/queue/queued-write';
import { overlayBoard } from './row-writes';

type Board = { items: BoardRow[] };

const BOARD = { queryKey: [statusApi.board.path, statusApi.board.path], exact: true };
const PAUSE_MS = { rows: 100, all: 1000 };

let waiting: Set<string> | 'all' | undefined;
let working = false;

/** Replaces these branches' rows and keeps every other as it is. One that is not in the answer has left the board. */
async function refreshRows(ids: Set<string>): Promise<void> {
  const query = queryClient.getQueryCache().find<Answer<Board>>(BOARD);
  // A whole board that is on its way was asked for earlier, and must not land on top of fresher rows.
  if (query?.state.fetchStatus === 'fetching') await query.promise;
  const askedAt = nextStamp();
  const { items } = await callApi(statusApi.board, { query: { branchId: [...ids] } });
  const before = query?.state.data;
  if (!before || before.askedAt > askedAt) return;
  const fresh = new Map(items.map((row) => [row.id, row]));
  const kept = before.data.items.flatMap((row) => {
    const replacement = ids.has(row.id) ? (fresh.get(row.id) ?? []) : row;
    fresh.delete(row.id);
    return replacement;
  });
  query.setData({ askedAt, data: { items: [...kept, ...fresh.values()] } }, { manual: true });
}

async function followChange({ topics, branchIds }: ChangeEvent): Promise<void> {
  if (!BOARD_TOPICS.some((topic) => topics.includes(topic))) return;
  waiting = waiting === 'all' || !branchIds ? 'all' : new Set([...(waiting ?? []), ...branchIds]);
  if (working) return;
  working = true;
  while (waiting) {
    const ids = waiting;
    waiting = undefined;
    const board = queryClient.getQueryCache().find(BOARD);
    const onShow = board?.isActive();
    const byRow = ids !== 'all' && ids.size <= MOST_ROWS_BY_ID && onShow && board?.state.data;
    // Out of sight, the board is only marked stale, and is fetched when it shows again.
    const refreshAll = (): Promise<void> => markStale((query) => query === board);
    await (byRow ? refreshRows(ids).catch(refreshAll) : refreshAll());
    if (onShow) await new Promise((done) => setTimeout(done, PAUSE_MS[byRow ? 'rows' : 'all']));
  }
  working = false;
}

const listener = (change: ChangeEvent): void => void followChange(change);

/** The board, kept live row by row. */
export function useBoard(): Read<Board> {
  // It goes on listening after the screen has gone, so that the cached board is known to be stale.
  useEffect(() => void onLive('changed', listener), []);
  return useRead(statusApi.board, undefined, { overlay: overlayBoard, every: 5 * MINUTE });
}
