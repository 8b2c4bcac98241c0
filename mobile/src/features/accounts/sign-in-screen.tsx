import { accountApi } from '@branchline/domain/accounts/api';
import type { ReactElement } from 'react';
import { FormField, FormFooter } from '@/components/form/form-field';
import { TextBox } from '@/components/form/text-box';
import { useDraftForm } from '@/components/form/use-draft-form';
import { GatePage } from '@/components/layout/gate-page';
import { callApi } from '@/src/lib/api/http';
import { keepSession } from '@/src/lib/session';

export function SignInScreen(): ReactElement {
  const form = useDraftForm(accountApi.signIn.body, { email: '', password: '' });
  return (
    <GatePage title="Sign in" intro="Run every branch from one place.">
      <FormField form={form} name="email">
        {(field) => <TextBox label="Email" inputMode="email" autoCapitalize="none" autoComplete="email" {...field} />}
      </FormField>
      <FormField form={form} name="password">
        {(field) => <TextBox label="Password" secureTextEntry autoComplete="current-password" {...field} />}
      </FormField>
      <FormFooter form={form} label="Sign in" save={(body) => callApi(accountApi.signIn, { body }).then(keepSession)} />
    </GatePage>
  );
}
