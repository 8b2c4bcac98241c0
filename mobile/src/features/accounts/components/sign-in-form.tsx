import { accountApi } from '@branchline/domain/accounts/api';
import type { BodyOf } from '@branchline/domain/core/endpoint';
import type { ReactElement } from 'react';
import { FormField } from '@/components/form/form-field';
import { useDraftForm } from '@/components/form/use-draft-form';
import { callApi } from '@/src/lib/api/http';
import { keepSession } from '@/src/lib/session';
import { CardSubmit } from './card-submit';
import { EmailBox, PasswordBox } from './credential-boxes';

const signIn = (body: BodyOf<typeof accountApi.signIn>): Promise<void> =>
  callApi(accountApi.signIn, { body }).then(keepSession);

export function SignInForm({ email = '' }: { email?: string }): ReactElement {
  const form = useDraftForm(accountApi.signIn.body, { email, password: '' });
  return (
    <>
      <FormField form={form} name="email">
        {(field) => <EmailBox {...field} />}
      </FormField>
      <FormField form={form} name="password">
        {(field) => <PasswordBox label="Password" onSubmit={() => void form.submit(signIn)} {...field} />}
      </FormField>
      <CardSubmit form={form} label="Sign in" save={signIn} />
    </>
  );
}
