import type { NotificationRecord } from '@branchline/domain/alerts/records';
import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Column, Row } from '@/components/ui/flex';
import { GlyphButton } from '@/components/ui/glyph-button';
import { Tappable } from '@/components/ui/tappable';
import { Words } from '@/components/ui/words';
import { color, corner, lift, size, space, tint } from '@/src/lib/theme';
import { openAlert } from './use-alerts';

const SHOWN_MS = 5000;
const useBanner = create<NotificationRecord | null>(() => null);

/** Shows an alert inside the app, or with `null` takes it down. */
export const showBanner = (alert: NotificationRecord | null): void => useBanner.setState(alert, true);

export function AlertBanner(): ReactElement | null {
  const alert = useBanner();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    const timer = alert ? setTimeout(() => showBanner(null), SHOWN_MS) : undefined;
    return () => clearTimeout(timer);
  }, [alert]);
  if (!alert) return null;
  const open = (): void => {
    showBanner(null);
    openAlert(alert);
  };
  return (
    <View style={[styles.layer, { top: top + space.sm }]}>
      <Row gap="none" role="status" aria-label="New alert" style={styles.banner}>
        <Tappable onPress={open} style={styles.body}>
          <BellRing size={20} color={color.accent} />
          <Column gap="none" grow>
            <Words variant="strong" numberOfLines={1}>
              {alert.title}
            </Words>
            <Words variant="caption" tone="soft" numberOfLines={2}>
              {alert.body}
            </Words>
          </Column>
        </Tappable>
        <GlyphButton icon={X} label="Dismiss" onPress={() => showBanner(null)} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: space.md, right: space.md, alignItems: 'center', pointerEvents: 'box-none' },
  banner: {
    width: '100%',
    maxWidth: size.column,
    padding: 6,
    borderRadius: corner.bar,
    borderWidth: 1,
    borderColor: tint.accent.edge,
    backgroundColor: tint.accent.wash,
    ...lift.bar,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.tap,
    paddingLeft: space.md,
  },
});
