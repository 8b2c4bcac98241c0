import type { ReactElement, ReactNode } from 'react';
import { Image, KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import icon from '@/assets/icon.png';
import { Column } from '@/components/ui/flex';
import { Panel } from '@/components/ui/panel';
import { Words } from '@/components/ui/words';
import { color, corner, space } from '@/src/lib/theme';

/** One centred card, for the screens before the tabs. */
export function GatePage({
  title,
  intro,
  children,
}: {
  title: string;
  intro: string;
  children: ReactNode;
}): ReactElement {
  return (
    <SafeAreaView role="main" style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
          <Panel style={styles.card}>
            <Image source={icon} aria-hidden style={styles.icon} />
            <Column gap="xs">
              <Words variant="label" tone="accent">
                Branchline
              </Words>
              <Words variant="title" role="heading" aria-level={1}>
                {title}
              </Words>
              <Words tone="soft">{intro}</Words>
            </Column>
            {children}
          </Panel>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: color.page },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.md },
  card: { width: '100%', maxWidth: 420, gap: space.md, padding: space.xl },
  icon: { width: 48, height: 48, borderRadius: corner.input },
});
