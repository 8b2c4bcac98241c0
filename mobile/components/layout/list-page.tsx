import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Animated, Platform, StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { SearchBox, type SearchBoxProps } from '@/components/form/search-box';
import { Column, Row } from '@/components/ui/flex';
import { NothingYet, NotLoaded, type NothingYetProps } from '@/components/ui/read-states';
import type { Read } from '@/src/lib/api/use-read';
import { color, size, space } from '@/src/lib/theme';
import { PageFrame, useGutter, type PageFrameProps } from './page-frame';

const DOCK_HEIGHT = size.tap + 2 * space.sm;

interface ListPageProps<Item> extends PageFrameProps {
  /** Decides between the loading, error and empty states. A paged read loads more at the end of the list. */
  read: Read<unknown> & { loadMore?: () => void };
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: NothingYetProps;
  /** A search field that tucks away on scrolling down. `beside` sits at its right, such as a filter button. */
  search?: SearchBoxProps & { beside?: ReactNode };
  /** Scrolls with the list, above the first item. */
  header?: ReactNode;
  listRef?: Ref<FlashListRef<Item>>;
  listProps?: Partial<FlashListProps<Item>>;
}

function useTuckAway(): { offset: Animated.Value; follow: (event: NativeSyntheticEvent<NativeScrollEvent>) => void } {
  const [offset] = useState(() => new Animated.Value(0));
  const last = useRef({ y: 0, tucked: false });
  function follow({ nativeEvent: { contentOffset } }: NativeSyntheticEvent<NativeScrollEvent>): void {
    if (Math.abs(contentOffset.y - last.current.y) < space.sm) return;
    const tucked = contentOffset.y > DOCK_HEIGHT && contentOffset.y > last.current.y;
    if (tucked !== last.current.tucked) {
      const useNativeDriver = Platform.OS !== 'web';
      Animated.timing(offset, { toValue: tucked ? -DOCK_HEIGHT : 0, duration: 160, useNativeDriver }).start();
    }
    last.current = { y: contentOffset.y, tucked };
  }
  return { offset, follow };
}

const Gap = (): ReactElement => <View style={styles.gap} />;

/**
 * A screen that is one long list, with its loading, empty and error states.
 * @example <ListPage title="Issues" read={issues} items={shown} keyOf={(issue) => issue.id} renderItem={…} empty={…} />
 */
export function ListPage<Item>(props: ListPageProps<Item>): ReactElement {
  const { read, items, keyOf, renderItem, empty, search, header, listRef, listProps, ...frame } = props;
  const paddingHorizontal = useGutter(frame.wide);
  const { offset, follow } = useTuckAway();
  const [pulling, setPulling] = useState(false);
  function pull(): void {
    setPulling(true);
    // Offline, a refetch waits for the network, and the spinner must not.
    void Promise.race([read.refetch(), new Promise((done) => setTimeout(done, 3000))]).then(() => setPulling(false));
  }
  const noMatch = search?.value ? { icon: SearchX, title: 'Nothing matches', message: 'Try other words.' } : undefined;
  return (
    <PageFrame {...frame}>
      {search ? (
        <Animated.View style={[styles.dock, { paddingHorizontal, transform: [{ translateY: offset }] }]}>
          <Row>
            <Column grow>
              <SearchBox label={search.label} value={search.value} onChange={search.onChange} />
            </Column>
            {search.beside}
          </Row>
        </Animated.View>
      ) : null}
      <FlashList
        ref={listRef}
        tabIndex={0}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => renderItem(item, index)}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={
          <Column
            gap="md"
            style={{ paddingTop: search ? DOCK_HEIGHT : space.sm, paddingBottom: header ? space.md : 0 }}
          >
            {header}
          </Column>
        }
        ListEmptyComponent={
          read.data === undefined ? <NotLoaded read={read} /> : <NothingYet {...(noMatch ?? empty)} />
        }
        contentContainerStyle={{ paddingHorizontal, paddingBottom: space.lg }}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        onEndReached={read.loadMore}
        onRefresh={pull}
        refreshing={pulling}
        {...listProps}
        onScroll={(event) => {
          follow(event);
          listProps?.onScroll?.(event);
        }}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  gap: { height: space.sm },
  dock: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingVertical: space.sm,
    backgroundColor: color.page,
  },
});
