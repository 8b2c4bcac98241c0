import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tappable } from '@/components/ui/tappable';
import { Words } from '@/components/ui/words';
import { color } from '@/src/lib/theme';
import { boxStyles, Labelled, type LabelledProps } from './labelled';

interface OpenerBoxProps extends LabelledProps {
  text: string | undefined;
  placeholder: string;
  icon: LucideIcon;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function OpenerBox({ text, placeholder, icon: Icon, onPress, ...labelled }: OpenerBoxProps): ReactElement {
  return (
    <Labelled {...labelled}>
      <Tappable
        aria-label={`${labelled.label}: ${text ?? placeholder}`}
        onPress={onPress}
        style={[boxStyles.box, boxStyles.row, labelled.error ? boxStyles.invalid : null]}
      >
        <Words tone={text ? 'plain' : 'quiet'} numberOfLines={1} style={styles.text}>
          {text ?? placeholder}
        </Words>
        <Icon size={18} color={color.inkQuiet} />
      </Tappable>
    </Labelled>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, fontSize: 16 } });
