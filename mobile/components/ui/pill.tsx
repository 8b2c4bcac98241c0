import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space, tint, type Tint } from '@/src/lib/theme';
import { Words } from './words';

/**
 * A state in a word, never in colour alone.
 * @example <Pill label="Attention" tone="bad" dot />
 */
export function Pill({ label, tone = 'neutral', dot }: { label: string; tone?: Tint; dot?: boolean }): ReactElement {
  const { ink, wash, edge } = tint[tone];
  return (
    <View style={[styles.pill, { backgroundColor: wash, borderColor: edge }]}>
      {dot ? <View style={[styles.dot, { backgroundColor: ink }]} /> : null}
      <Words variant="captionStrong" tone={tone} numberOfLines={1}>
        {label}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs - 1,
    borderRadius: corner.round,
    borderWidth: 1,
  },
  dot: { width: 6, height: 6, borderRadius: corner.round },
});
