import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/ui/tappable';
import { Words } from '@/components/ui/words';
import { useActor } from '@/src/lib/session';
import { color, corner, lift, space, tint } from '@/src/lib/theme';
import { tabAt, tabsFor } from './tabs';

export function TabBar({ unreadAlerts }: { unreadAlerts: number }): ReactElement {
  const pathname = usePathname();
  const { role } = useActor();
  function open(path: string): void {
    if (path === pathname) return;
    if (router.canDismiss()) router.dismissAll();
    router.replace(path);
  }
  return (
    <View role="navigation" aria-label="Main" style={styles.bar}>
      {tabsFor(role).map(({ label, icon: Icon, path }) => {
        const active = path === tabAt(pathname).path;
        const unread = path === '/alerts' ? unreadAlerts : 0;
        return (
          <Tappable
            key={path}
            role="link"
            aria-label={unread > 0 ? `${label}, ${unread} unread` : label}
            aria-current={active ? 'page' : undefined}
            accessibilityState={{ selected: active }}
            onPress={() => open(path)}
            style={[styles.tile, active && styles.activeTile]}
          >
            <Icon size={20} color={active ? color.accent : color.ink} />
            <Words
              variant="captionStrong"
              tone={active ? 'accent' : 'soft'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {label}
            </Words>
            {unread > 0 ? (
              <Words variant="captionStrong" tone="inverse" centred maxFontSizeMultiplier={1} style={styles.count}>
                {unread > 99 ? '99+' : unread}
              </Words>
            ) : null}
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    padding: space.xs,
    borderRadius: corner.bar,
    borderWidth: 1,
    borderColor: color.line,
    backgroundColor: color.surface,
    ...lift.bar,
  },
  tile: {
    flex: 1,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: corner.bar - space.xs,
  },
  activeTile: { backgroundColor: tint.accent.wash },
  label: { fontSize: 11 },
  count: {
    position: 'absolute',
    top: 2,
    left: '52%',
    minWidth: 16,
    paddingHorizontal: space.xs,
    fontSize: 10,
    borderRadius: space.sm,
    overflow: 'hidden',
    backgroundColor: tint.bad.ink,
  },
});
