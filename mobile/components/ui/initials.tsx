import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, tint } from '@/src/lib/theme';
import { Words } from './words';

/**
 * A person, as a disc with their initials.
 * @example <Initials name="Ada Yılmaz" />
 */
export function Initials({ name, diameter = 40 }: { name: string; diameter?: number }): ReactElement {
  const letters = name
    .trim()
    .split(/\s+/, 2)
    .map((word) => [...word][0]);
  return (
    <View aria-hidden style={[styles.disc, { width: diameter, height: diameter }]}>
      <Words variant={diameter < 36 ? 'captionStrong' : 'strong'} tone="accent" maxFontSizeMultiplier={1}>
        {letters.join('').toUpperCase()}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: tint.accent.wash,
  },
});
