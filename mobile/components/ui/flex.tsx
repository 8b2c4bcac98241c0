import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/src/lib/theme';

interface FlexProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

const gapOf = (gap: FlexProps['gap'] = 'sm') => ({ gap: gap === 'none' ? 0 : space[gap] });

/**
 * Children one under another.
 * @example <Column gap="md">…</Column>
 */
export function Column({ gap, grow, style, ...rest }: FlexProps): ReactElement {
  return <View style={[gapOf(gap), grow && styles.grow, style]} {...rest} />;
}

/**
 * Children side by side, centred on one line unless `top`.
 * @example <Row spread wrap>…</Row>
 */
export function Row(props: FlexProps & { wrap?: boolean; spread?: boolean; top?: boolean }): ReactElement {
  const { gap, grow, wrap, spread, top, style, ...rest } = props;
  const options = [grow && styles.grow, wrap && styles.wrap, spread && styles.spread, top && styles.top];
  return <View style={[styles.row, gapOf(gap), options, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});
