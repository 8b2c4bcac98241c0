import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { color, corner, size, space, tint, type Tint } from '@/src/lib/theme';
import { Tappable } from './tappable';
import { Words } from './words';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  tone?: Tint;
  icon?: LucideIcon;
  grow?: boolean;
}

/**
 * One option that is on or off. For a set of options use ChoiceChips or MultiChips.
 * @example <Chip label="Mine" selected={mine} onPress={toggle} />
 */
export function Chip({
  label,
  selected,
  onPress,
  role = 'checkbox',
  tone = 'accent',
  icon: Icon,
  grow,
}: ChipProps): ReactElement {
  const { ink, wash } = tint[tone];
  return (
    <Tappable
      role={role}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.chip, grow && styles.grow, selected && { backgroundColor: wash, borderColor: ink }]}
    >
      {Icon ? <Icon size={16} color={selected ? ink : color.inkSoft} /> : null}
      <Words variant={selected ? 'strong' : 'body'} tone={selected ? tone : 'soft'} numberOfLines={1}>
        {label}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minWidth: size.tap,
    minHeight: size.tap,
    paddingHorizontal: space.md,
    borderRadius: corner.input,
    borderWidth: 1,
    borderColor: color.line,
    backgroundColor: color.surface,
  },
  grow: { flexGrow: 1 },
});
