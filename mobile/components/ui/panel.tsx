import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { color, corner, lift, space, tint, type Tint } from '@/src/lib/theme';
import { Row } from './flex';
import { Tappable } from './tappable';
import { Words } from './words';

interface PanelProps {
  children: ReactNode;
  title?: string;
  /** Sits opposite the title. */
  aside?: ReactNode;
  tone?: Tint;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/**
 * A card.
 * @example <Panel title="Open issues" aside={<Pill label="3" />}>…</Panel>
 */
export function Panel({ children, title, aside, tone, style, ...rest }: PanelProps): ReactElement {
  const Frame = rest.onPress ? Tappable : View;
  return (
    <Frame
      style={[styles.card, tone && { backgroundColor: tint[tone].wash, borderColor: tint[tone].edge }, style]}
      {...rest}
    >
      {title ? (
        <Row spread>
          <Words variant="heading" role="heading" aria-level={2}>
            {title}
          </Words>
          {aside}
        </Row>
      ) : null}
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: color.line,
    backgroundColor: color.surface,
    ...lift.card,
  },
});
