import type { BoardRow } from '@branchline/domain/status/records';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { inHeldOrder, type BoardItem } from './board-view';

const REST_MS = 1500;
const NEAR_TOP = 40;

interface HeldOrder {
  items: BoardItem[];
  /** Live changes have made another order, which `reorder` shows. */
  outdated: boolean;
  reorder: () => void;
  listRef: RefObject<FlashListRef<BoardItem> | null>;
  listProps: Partial<FlashListProps<BoardItem>>;
}

/**
 * Keeps rows in their places while the list is touched or scrolled down, as their figures go on changing.
 * A new `viewKey` is the user asking for another list, which shows at once from its top.
 */
export function useHeldOrder(fresh: BoardItem[], allRows: BoardRow[], viewKey: string): HeldOrder {
  const [hold, setHold] = useState<{ viewKey: string; items: BoardItem[] }>();
  const listRef = useRef<FlashListRef<BoardItem>>(null);
  const finger = useRef<{ down: boolean; offset: number; timer?: ReturnType<typeof setTimeout> }>({
    down: false,
    offset: 0,
  });
  if (hold && hold.viewKey !== viewKey) setHold(undefined);
  const items = useMemo(() => (hold ? inHeldOrder(hold.items, fresh, allRows) : fresh), [hold, fresh, allRows]);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [viewKey]);

  function stir(change: { down?: boolean; offset?: number }): void {
    const state = Object.assign(finger.current, change);
    const resting = !state.down && state.offset <= NEAR_TOP;
    if (!resting && !hold) setHold({ viewKey, items: fresh });
    clearTimeout(state.timer);
    if (resting) state.timer = setTimeout(() => setHold(undefined), REST_MS);
  }
  function reorder(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setHold(undefined);
  }
  const lift = (): void => stir({ down: false });
  return {
    items,
    outdated: items.length !== fresh.length || items.some((item, index) => item.id !== fresh[index]?.id),
    reorder,
    listRef,
    listProps: {
      onScroll: (event) => stir({ offset: event.nativeEvent.contentOffset.y }),
      onTouchStart: () => stir({ down: true }),
      onTouchEnd: lift,
      onTouchCancel: lift,
      onScrollEndDrag: lift,
    },
  };
}
