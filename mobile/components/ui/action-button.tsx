import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSlow } from '@/hooks/use-slow';
import { flashError } from '@/src/lib/feedback';
import { color, corner, size, space, tint } from '@/src/lib/theme';
import { Tappable } from './tappable';
import { Words } from './words';

const LOOKS = {
  primary: { ink: color.onAccent, wash: color.accent, edge: color.accent },
  secondary: { ink: color.ink, wash: color.surface, edge: color.lineStrong },
  soft: tint.accent,
  danger: tint.bad,
  link: { ink: color.accent, wash: 'transparent', edge: 'transparent' },
};

interface ActionButtonProps {
  label: string;
  /** While a returned promise is pending the button ignores presses; if it rejects, the message is shown. */
  onPress: () => unknown;
  variant?: keyof typeof LOOKS;
  icon?: LucideIcon;
  compact?: boolean;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
}

/**
 * A button with a label.
 * @example <ActionButton label="Log issue" variant="secondary" icon={Flag} onPress={logIssue} />
 */
export function ActionButton(props: ActionButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon: Icon, compact, grow, ...rest } = props;
  const { ink, wash, edge } = LOOKS[variant];
  const [busy, setBusy] = useState(false);
  const slow = useSlow(busy);

  function press(): void {
    if (busy) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    setBusy(true);
    void result.catch(flashError).finally(() => setBusy(false));
  }

  const colours = { backgroundColor: wash, borderColor: edge };
  return (
    <Tappable
      onPress={press}
      aria-busy={busy}
      style={[styles.button, colours, compact && styles.compact, grow && styles.grow]}
      {...rest}
    >
      {slow ? (
        <ActivityIndicator size="small" color={ink} aria-label="Working" />
      ) : (
        Icon && <Icon size={18} color={ink} />
      )}
      <Words variant="strong" centred style={{ color: ink }}>
        {label}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: size.input,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: corner.input,
    borderWidth: 1,
  },
  compact: { minHeight: size.tap, paddingHorizontal: space.md },
  grow: { flexGrow: 1, flexShrink: 1 },
});
