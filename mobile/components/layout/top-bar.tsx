import { usePathname } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';
import { Column, Row } from '@/components/ui/flex';
import { GlyphButton } from '@/components/ui/glyph-button';
import { Initials } from '@/components/ui/initials';
import { Tappable } from '@/components/ui/tappable';
import { Words } from '@/components/ui/words';
import { leaveScreen } from '@/src/lib/navigation';
import { useActor, useSession } from '@/src/lib/session';
import { color, corner, lift, size, space } from '@/src/lib/theme';
import { tabAt } from './tabs';

export const useProfileOpen = create<boolean>(() => false);

export interface TopBarProps {
  title: string;
  /** The small accent line above the title. By default the organisation, or the tab that the screen belongs to. */
  label?: string;
  /** Up to three GlyphButtons. */
  actions?: ReactNode;
}

/** The floating bar: the avatar on a tab's own screen and a back button elsewhere, the title, the screen's actions. */
export function TopBar({ title, label, actions }: TopBarProps): ReactElement {
  // The path this screen opened at; `usePathname` follows whichever screen is in front.
  const [pathname] = useState(usePathname());
  const tab = tabAt(pathname);
  const isTabRoot = tab.path === pathname;
  const { name } = useActor();
  const organisation = useSession(({ account }) => account?.organisation?.name);
  return (
    <Row style={styles.bar}>
      {isTabRoot ? (
        <Tappable aria-label="Profile" onPress={() => useProfileOpen.setState(true)}>
          <Initials name={name} diameter={size.tap} />
        </Tappable>
      ) : (
        <GlyphButton icon={ArrowLeft} label="Back" onPress={() => leaveScreen(tab.path)} />
      )}
      <Column gap="none" grow>
        <Words variant="label" tone="accent" numberOfLines={1}>
          {label ?? (isTabRoot || tab.path === '/' ? organisation : tab.label)}
        </Words>
        <Words variant="heading" role="heading" aria-level={1} numberOfLines={1}>
          {title}
        </Words>
      </Column>
      <Row gap="none">{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    padding: 6,
    borderRadius: corner.bar,
    borderWidth: 1,
    borderColor: color.line,
    backgroundColor: color.surface,
    marginTop: space.sm,
    ...lift.card,
  },
});
