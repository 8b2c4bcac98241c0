import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useDestination } from '@/src/lib/place/destination';
import { useSession } from '@/src/lib/session';

export function SignedOutLayout(): ReactElement {
  const hasAccount = useSession(({ account }) => account !== null);
  // Someone whose session ran out carries on where they were.
  useEffect(() => useDestination.setState({ resume: true }), []);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={!hasAccount}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-up" />
        <Stack.Screen name="forgot-password" />
      </Stack.Protected>
      <Stack.Protected guard={hasAccount}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </Stack>
  );
}
