import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { color, corner, size, tint } from '@/src/lib/theme';
import { Tappable } from './tappable';

const LOOKS = {
  plain: { ink: color.ink, wash: 'transparent' },
  /** Something is switched on, such as a filter. */
  active: tint.accent,
  primary: { ink: color.onAccent, wash: color.accent },
};

interface GlyphButtonProps {
  icon: LucideIcon;
  /** Read aloud in place of the icon. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  disabled?: boolean;
}

/**
 * A button with only an icon.
 * @example <GlyphButton icon={Plus} label="Add branch" variant="primary" onPress={add} />
 */
export function GlyphButton({ icon: Icon, label, variant = 'plain', ...rest }: GlyphButtonProps): ReactElement {
  const { ink, wash } = LOOKS[variant];
  return (
    <Tappable aria-label={label} style={[styles.button, { backgroundColor: wash }]} {...rest}>
      <Icon size={20} color={ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.tap,
    height: size.tap,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.card,
  },
});
