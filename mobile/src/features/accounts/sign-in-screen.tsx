import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { GatePage } from '@/components/layout/gate-page';
import { ActionButton } from '@/components/ui/action-button';
import { Row } from '@/components/ui/flex';
import { DemoEntry } from './components/demo-entry';
import { ServerAddress } from './components/server-address';
import { SignInForm } from './components/sign-in-form';
import { SignOnButton } from './components/sign-on-button';
import { useEntryOptions } from './use-entry';

export function SignInScreen(): ReactElement {
  const options = useEntryOptions();
  return (
    <GatePage title="Sign in" intro="Run every branch from one place.">
      <SignInForm />
      <SignOnButton />
      {options?.demo ? <DemoEntry /> : null}
      <Row gap="none" wrap>
        {options?.signUp === false ? null : (
          <ActionButton label="Sign up" variant="link" compact grow onPress={() => router.push('/sign-up')} />
        )}
        <ActionButton
          label="Forgot password"
          variant="link"
          compact
          grow
          onPress={() => router.push('/forgot-password')}
        />
      </Row>
      {/* A browser talks to the server that it was loaded from. */}
      {Platform.OS === 'web' ? null : <ServerAddress />}
    </GatePage>
  );
}
