import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, type Tint } from '@/src/lib/theme';
import { Tappable } from './tappable';
import { Words } from './words';

interface FigureProps {
  label: string;
  value: string;
  detail?: string;
  tone?: Tint;
  onPress?: () => void;
}

/**
 * A number under its name. Put several in a Row.
 * @example <Figure label="Plan" value="62%" detail="2 overdue" />
 */
export function Figure({ label, value, detail, tone, onPress }: FigureProps): ReactElement {
  const Frame = onPress ? Tappable : View;
  return (
    <Frame style={styles.figure} {...(onPress && { onPress })}>
      <Words variant="caption" tone="soft">
        {label}
      </Words>
      <Words variant="heading" tone={tone}>
        {value}
      </Words>
      {detail ? (
        <Words variant="caption" tone="soft">
          {detail}
        </Words>
      ) : null}
    </Frame>
  );
}

const styles = StyleSheet.create({ figure: { flex: 1, minWidth: 0, minHeight: size.tap } });
