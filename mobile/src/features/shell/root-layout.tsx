import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QuestionSheet } from '@/components/layout/ask-first';
import { SheetHost } from '@/components/layout/sheet';
import { AlertBanner } from '@/src/features/alerts/alert-banner';
import { watchConnectivity } from '@/src/lib/api/connectivity';
import { queryClient } from '@/src/lib/api/query-client';
import { openWhenReady } from '@/src/lib/place/destination';
import { LAUNCH_HREF, onLinkOpened } from '@/src/lib/place/launch';
import { restoreSession, useSession } from '@/src/lib/session';
import { corner, typeScale } from '@/src/lib/theme';

/** The router opens a member's link by itself, but turns anyone else away to Sign-in. */
function holdUntilSignedIn(href: string): void {
  if (!useSession.getState().account?.organisation) openWhenReady(href);
}

export function RootLayout(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts({ Inter_500Medium, Inter_700Bold });
  const restored = useSession((session) => session.restored);
  const serverAddress = useSession((session) => session.serverAddress);
  const isMember = useSession((session) => Boolean(session.account?.organisation));
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    void restoreSession().then(() => holdUntilSignedIn(LAUNCH_HREF));
    return onLinkOpened(holdUntilSignedIn);
  }, []);
  useEffect(() => (restored ? watchConnectivity(serverAddress) : undefined), [restored, serverAddress]);

  if (!restored || !(fontsLoaded || fontError)) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <SheetHost>
        <StatusBar style="dark" />
        <Stack screenOptions={{ headerShown: false, animation: 'none' }}>
          <Stack.Protected guard={isMember}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={!isMember}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </Stack>
        <AlertBanner />
        <QuestionSheet />
      </SheetHost>
      <FlashMessage
        floating
        statusBarHeight={top}
        titleStyle={typeScale.strong}
        style={{ borderRadius: corner.input }}
      />
    </QueryClientProvider>
  );
}
