import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/flex';
import { Tappable } from '@/components/ui/tappable';
import { Words } from '@/components/ui/words';
import { corner, size, space, tint, type Tint } from '@/src/lib/theme';

export interface StripProps {
  icon: LucideIcon;
  tone: Tint;
  message: string;
  aside?: string;
  onPress: () => void;
}

const HEIGHT = 30;

/** One slim line above the tab bar. */
export function Strip({ icon: Icon, tone, message, aside, onPress }: StripProps): ReactElement {
  const { ink, wash, edge } = tint[tone];
  return (
    <Tappable onPress={onPress} style={styles.target}>
      <Row aria-live="polite" style={[styles.strip, { backgroundColor: wash, borderColor: edge }]}>
        <Icon size={16} color={ink} />
        <Words variant="captionStrong" tone={tone} style={styles.message}>
          {message}
        </Words>
        {aside ? (
          <Words variant="caption" tone={tone}>
            {aside}
          </Words>
        ) : null}
        <ChevronRight size={14} color={ink} />
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // Full size for a thumb, while taking only the strip's room.
  target: {
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: size.column,
    minHeight: size.tap,
    marginVertical: (HEIGHT - size.tap) / 2,
  },
  strip: { minHeight: HEIGHT, paddingHorizontal: space.md, borderRadius: corner.input, borderWidth: 1 },
  message: { flexGrow: 1 },
});
