import type { ReactElement } from 'react';
import { GatePage } from '@/components/layout/gate-page';
import { ActionButton } from '@/components/ui/action-button';
import { goToStart } from './account-actions';
import { SignUpForm } from './components/sign-up-form';

export function SignUpScreen(): ReactElement {
  return (
    <GatePage title="Sign up" intro="Next, you set up your organisation or join one.">
      <SignUpForm />
      <ActionButton label="I already have an account" variant="link" compact onPress={goToStart} />
    </GatePage>
  );
}
