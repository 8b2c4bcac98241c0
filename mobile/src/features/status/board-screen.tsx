import { toggled } from '@branchline/domain/core/collections';
import { filterBoard, searchBoard, statusTotals } from '@branchline/domain/status/board';
import type { BoardRow } from '@branchline/domain/status/records';
import { router } from 'expo-router';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Store from 'lucide-react-native/icons/store';
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { ListPage } from '@/components/layout/list-page';
import { ActionButton } from '@/components/ui/action-button';
import type { NothingYetProps } from '@/components/ui/read-states';
import { useNow } from '@/hooks/use-now';
import { useWideScreen } from '@/hooks/use-wide-screen';
import { useActor } from '@/src/lib/session';
import { useRemembered } from '@/src/lib/storage/remembered';
import { arrangeRows, FIRST_VIEW, isRow, NO_FILTERS, sortRows, type BoardItem, type BoardView } from './board-view';
import { BoardActions } from './components/board-actions';
import { BoardCard } from './components/board-card';
import { BoardFilters } from './components/board-filters';
import { FilterSummary, GroupHeading, Totals } from './components/board-header';
import { TableHead, TableLine } from './components/board-table';
import { FiguresAge } from './components/figures-age';
import { SelectionBar } from './components/selection-bar';
import { useBoard } from './use-board';
import { useHeldOrder } from './use-held-order';
import { usePins } from './use-pins';

const NO_ROWS: BoardRow[] = [];

const FIRST_BRANCH: NothingYetProps = {
  icon: Store,
  title: 'Add your first branch',
  message: 'Each one shows here with its status, issues, plan and visitors.',
  action: { label: 'Add a branch', onPress: () => router.push('/branches/new') },
};
const NO_BRANCHES: NothingYetProps = { icon: Store, title: 'No branches yet', message: 'Ask HQ to give you a branch.' };

const itemType = (item: BoardItem): string => (isRow(item) ? 'row' : 'heading');

export function BoardScreen(): ReactElement {
  const isHq = useActor().role === 'hq_admin';
  const wide = useWideScreen();
  const now = useNow(60_000);
  const read = useBoard();
  const all = read.data?.items ?? NO_ROWS;
  const [view, setView] = useRemembered('board.view', FIRST_VIEW);
  const change = (part: Partial<BoardView>): void => setView({ ...view, ...part });
  const [pins] = usePins();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  /** Undefined unless the user is choosing branches. */
  const [selected, setSelected] = useState<string[]>();

  // Sorting comes first, so that a key in the search field costs one pass over the rows.
  const sorted = useMemo(() => sortRows(all, view.sort, view.reversed), [all, view.sort, view.reversed]);
  const matching = useMemo(() => searchBoard(filterBoard(sorted, view), query), [sorted, view, query]);
  const shown = useMemo(
    () => matching.filter((row) => !view.status || row.status === view.status),
    [matching, view.status],
  );
  const arranged = useMemo(() => arrangeRows(shown, pins, view.grouped), [shown, pins, view.grouped]);
  const held = useHeldOrder(arranged, all, JSON.stringify([view, query]));

  const toggle = useCallback((id: string) => setSelected((ids = []) => toggled(ids, id)), []);
  const openBranch = useCallback((id: string) => router.push(`/branches/${id}`), []);
  const Line = wide ? TableLine : BoardCard;
  const shownIds = (): string[] => shown.map((row) => row.id);
  const filteredOut: NothingYetProps = {
    icon: ListFilter,
    title: view.status === 'attention' ? 'Nothing here needs attention' : 'No branch matches these filters',
    action: { label: 'Show all branches', onPress: () => change(NO_FILTERS) },
  };

  return (
    <ListPage
      wide
      title="Branches"
      actions={<BoardActions hasBranches={all.length > 0} onSelect={() => setSelected([])} />}
      read={read}
      search={
        all.length > 0
          ? {
              label: 'Search branches',
              value: typed,
              onChange: setTyped,
              beside: <BoardFilters rows={all} view={view} onChange={change} />,
            }
          : undefined
      }
      header={
        all.length > 0 ? (
          <>
            <FiguresAge updatedAt={read.updatedAt} />
            <Totals totals={statusTotals(matching)} value={view.status} onChange={(status) => change({ status })} />
            {shown.length < all.length ? (
              <FilterSummary
                view={view}
                shown={shown}
                total={all.length}
                onClear={() => {
                  setTyped('');
                  change(NO_FILTERS);
                }}
              />
            ) : null}
            {wide ? <TableHead view={view} onChange={change} /> : null}
          </>
        ) : null
      }
      items={held.items}
      keyOf={(item) => item.id}
      renderItem={(item) =>
        isRow(item) ? (
          <Line
            row={item}
            now={now}
            selected={selected?.includes(item.id)}
            onPress={selected ? toggle : openBranch}
            onLongPress={toggle}
          />
        ) : (
          <GroupHeading heading={item} />
        )
      }
      listRef={held.listRef}
      listProps={{
        ...held.listProps,
        getItemType: itemType,
        ListFooterComponent:
          isHq && read.data && all.length === 0 ? (
            <ActionButton variant="link" label="Or import a list" onPress={() => router.push('/branches/import')} />
          ) : null,
      }}
      empty={all.length > 0 ? filteredOut : isHq ? FIRST_BRANCH : NO_BRANCHES}
      footer={
        selected ? (
          <SelectionBar ids={selected} onAll={() => setSelected(shownIds())} onDone={() => setSelected(undefined)} />
        ) : held.outdated ? (
          <ActionButton
            compact
            variant="soft"
            icon={ArrowUp}
            label="The order has changed. Show it"
            onPress={held.reorder}
          />
        ) : null
      }
    />
  );
}
