import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, size, space, tint, type Tint } from '@/src/lib/theme';
import { Column } from './flex';
import { Tappable } from './tappable';
import { Words } from './words';

interface LineItemProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  tone?: Tint;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
}

/**
 * A row inside a card or a sheet. With `onPress` it ends in a chevron.
 * @example <LineItem icon={Clock} title="Opening hours" detail="07:00–21:00" onPress={edit} />
 */
export function LineItem({ title, detail, icon: Icon, tone, leading, trailing, onPress }: LineItemProps): ReactElement {
  const Frame = onPress ? Tappable : View;
  return (
    <Frame style={styles.row} {...(onPress && { onPress })}>
      {Icon ? <Icon size={20} color={tint[tone ?? 'neutral'].ink} /> : leading}
      <Column gap="none" grow>
        <Words variant="strong" tone={tone}>
          {title}
        </Words>
        {detail ? (
          <Words variant="caption" tone="soft">
            {detail}
          </Words>
        ) : null}
      </Column>
      {trailing}
      {onPress ? <ChevronRight size={18} color={color.inkQuiet} /> : null}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.tap, paddingVertical: space.xs },
});
