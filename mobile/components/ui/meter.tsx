import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, corner, tint, type Tint } from '@/src/lib/theme';

/**
 * A progress bar from 0 to 100.
 * @example <Meter percent={62} label="Plan progress" />
 */
export function Meter({
  percent,
  label,
  tone = 'accent',
}: {
  percent: number;
  label: string;
  tone?: Tint;
}): ReactElement {
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tint[tone].ink }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: corner.round, backgroundColor: color.line, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: corner.round },
});
