import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { TabBar } from '@/components/layout/tab-bar';
import { Column } from '@/components/ui/flex';
import { useKeyboardOpen } from '@/hooks/use-keyboard-open';
import { AccountSheet } from '@/src/features/accounts/account-sheet';
import { AlertsWatcher } from '@/src/features/alerts/alerts-watcher';
import { useUnreadAlerts } from '@/src/features/alerts/use-alerts';
import { usePlansAhead } from '@/src/features/plans/use-plans-ahead';
import { useHeartbeat } from '@/src/features/status/use-heartbeat';
import { SyncBanner } from '@/src/features/sync/sync-banner';
import { useWorkspace } from '@/src/features/sync/use-workspace';
import { useSession } from '@/src/lib/session';
import { color, space } from '@/src/lib/theme';

/** Apart from the layout, so that what it listens to does not render every screen again. */
function BackgroundWork(): ReactElement {
  usePlansAhead();
  return <AlertsWatcher />;
}

function Workspace(): ReactElement {
  useHeartbeat();
  const keyboardOpen = useKeyboardOpen();
  const unreadAlerts = useUnreadAlerts();
  return (
    <SafeAreaView style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Stack screenOptions={{ headerShown: false, contentStyle: styles.fill }} />
        {keyboardOpen ? null : (
          <Column style={styles.foot}>
            <SyncBanner />
            <TabBar unreadAlerts={unreadAlerts} />
          </Column>
        )}
      </KeyboardAvoidingView>
      <AccountSheet />
      <BackgroundWork />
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
