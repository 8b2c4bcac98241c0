import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { color, size, space } from '@/src/lib/theme';
import { TopBar, type TopBarProps } from './top-bar';

export interface PageFrameProps extends TopBarProps {
  /** The main action, pinned above the tab bar. */
  footer?: ReactNode;
  /** Lets tables and grids use a desktop's width. */
  wide?: boolean;
}

/** The side padding that keeps content in a readable column, while the whole width still scrolls. */
export function useGutter(wide?: boolean): number {
  const { width } = useWindowDimensions();
  return Math.max(space.md, (width - (wide ? size.wideColumn : size.column)) / 2);
}

/** The top bar and the footer around content that scrolls by itself. Most screens use Page or ListPage. */
export function PageFrame({ footer, wide, children, ...bar }: PageFrameProps & { children: ReactNode }): ReactElement {
  const paddingHorizontal = useGutter(wide);
  return (
    <View role="main" style={styles.page}>
      <View style={[styles.top, { paddingHorizontal }]}>
        <TopBar {...bar} />
      </View>
      <View style={styles.content}>{children}</View>
      {footer ? <View style={[styles.footer, { paddingHorizontal }]}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: color.page },
  top: { zIndex: 1, paddingBottom: space.xs },
  content: { flex: 1, overflow: 'hidden' },
  footer: { gap: space.sm, paddingVertical: space.sm },
});
