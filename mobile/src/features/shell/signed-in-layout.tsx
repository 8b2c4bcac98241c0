import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { TabBar } from '@/components/layout/tab-bar';
import { Column } from '@/components/ui/flex';
import { useKeyboardOpen } from '@/hooks/use-keyboard-open';
import { AccountSheet } from '@/src/features/accounts/account-sheet';
import { SyncBanner } from '@/src/features/sync/sync-banner';
import { useWorkspace } from '@/src/features/sync/use-workspace';
import { useSession } from '@/src/lib/session';
import { color, space } from '@/src/lib/theme';

function Workspace(): ReactElement {
  const keyboardOpen = useKeyboardOpen();
  return (
    <SafeAreaView style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Stack screenOptions={{ headerShown: false, contentStyle: styles.fill }} />
        {keyboardOpen ? null : (
          <Column gap="xs" style={styles.foot}>
            <SyncBanner />
            <TabBar unreadAlerts={0} />
          </Column>
        )}
      </KeyboardAvoidingView>
      <AccountSheet />
    </SafeAreaView>
  );
}

export function SignedInLayout(): ReactElement | null {
  const userId = useSession(({ account }) => account?.user.id);
  return useWorkspace(userId) ? <Workspace /> : null;
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: color.page },
  foot: { paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.sm },
});
