import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tappable } from '@/components/ui/tappable';
import { Words } from '@/components/ui/words';
import { color, corner, space, tint, type Tint } from '@/src/lib/theme';

interface ClockButtonProps {
  label: string;
  icon: LucideIcon;
  tone: Tint;
  tall?: boolean;
  onPress: () => void;
}

export function ClockButton({ label, icon: Icon, tone, tall, onPress }: ClockButtonProps): ReactElement {
  return (
    <Tappable onPress={onPress} style={[styles.button, tall && styles.tall, { backgroundColor: tint[tone].ink }]}>
      <Icon size={tall ? 36 : 24} color={color.onAccent} />
      <Words variant={tall ? 'title' : 'heading'} tone="inverse" centred>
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
    minHeight: 64,
    padding: space.md,
    borderRadius: corner.card,
  },
  tall: { flexDirection: 'column', minHeight: 160 },
});
