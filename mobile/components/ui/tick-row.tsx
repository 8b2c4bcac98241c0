import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, corner, size, space } from '@/src/lib/theme';
import { Column } from './flex';
import { Tappable } from './tappable';
import { Words } from './words';

interface TickRowProps {
  label: string;
  detail?: string;
  value: boolean | undefined;
  onChange: (value: boolean) => void;
  role?: 'checkbox' | 'radio';
  disabled?: boolean;
}

/**
 * A checkbox or radio button with its label: a step, a setting, or an option in a list.
 * @example <TickRow label="Photo proof needed" value={needed} onChange={setNeeded} />
 */
export function TickRow({
  label,
  detail,
  value = false,
  onChange,
  role = 'checkbox',
  disabled,
}: TickRowProps): ReactElement {
  return (
    <Tappable role={role} aria-checked={value} disabled={disabled} onPress={() => onChange(!value)} style={styles.row}>
      <View style={[styles.box, role === 'radio' && styles.round, value && styles.ticked]}>
        {value ? <Check size={16} strokeWidth={3} color={color.onAccent} /> : null}
      </View>
      <Column gap="none" grow>
        <Words>{label}</Words>
        {detail ? (
          <Words variant="caption" tone="soft">
            {detail}
          </Words>
        ) : null}
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.tap, paddingVertical: space.xs },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: color.inkQuiet,
  },
  round: { borderRadius: corner.round },
  ticked: { backgroundColor: color.accent, borderColor: color.accent },
});
