import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GlyphButton } from '@/components/ui/glyph-button';
import { color, size, space } from '@/src/lib/theme';
import { boxStyles } from './labelled';
import { BareInput } from './text-box';

export interface SearchBoxProps {
  /** Such as "Search branches". */
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBox({ label, value, onChange }: SearchBoxProps): ReactElement {
  return (
    <View style={styles.frame}>
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[boxStyles.box, boxStyles.text, styles.input]}
      />
      <View style={styles.glass}>
        <Search size={18} color={color.inkQuiet} />
      </View>
      {value ? (
        <View style={styles.clear}>
          <GlyphButton icon={X} label="Clear search" onPress={() => onChange('')} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { minHeight: size.tap, paddingLeft: 38, paddingRight: size.tap, borderColor: color.line },
  glass: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
