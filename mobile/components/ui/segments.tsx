import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, corner, size, space } from '@/src/lib/theme';
import { Tappable } from './tappable';
import { Words } from './words';

interface SegmentsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/**
 * Switches between a few views of one screen.
 * @example <Segments options={[{ value: 'mine', label: 'Mine' }, …]} value={view} onChange={setView} />
 */
export function Segments<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Words variant={selected ? 'strong' : 'body'} tone={selected ? 'accent' : 'soft'} centred>
              {option.label}
            </Words>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: corner.input, backgroundColor: color.sunken },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.tap,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: corner.input,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: color.surface, borderColor: color.lineStrong },
});
