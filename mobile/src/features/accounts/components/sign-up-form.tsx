import { accountApi } from '@branchline/domain/accounts/api';
import type { BodyOf } from '@branchline/domain/core/endpoint';
import type { ReactElement } from 'react';
import { FormField } from '@/components/form/form-field';
import { TextBox } from '@/components/form/text-box';
import { useDraftForm } from '@/components/form/use-draft-form';
import { callApi } from '@/src/lib/api/http';
import { keepSession } from '@/src/lib/session';
import { goToStart } from '../account-actions';
import { CardSubmit } from './card-submit';
import { EmailBox, PasswordBox } from './credential-boxes';

export function SignUpForm({ invite }: { invite?: { token: string; email: string } }): ReactElement {
  const form = useDraftForm(accountApi.signUp.body, { name: '', email: invite?.email ?? '', password: '' });
  async function signUp(body: BodyOf<typeof accountApi.signUp>): Promise<void> {
    await keepSession(await callApi(accountApi.signUp, { body: { ...body, inviteToken: invite?.token } }));
    if (invite) goToStart();
  }
  return (
    <>
      <FormField form={form} name="name">
        {(field) => <TextBox label="Name" autoComplete="name" autoCapitalize="words" {...field} />}
      </FormField>
      <FormField form={form} name="email">
        {(field) => <EmailBox {...field} />}
      </FormField>
      <FormField form={form} name="password">
        {(field) => <PasswordBox label="Password" fresh onSubmit={() => void form.submit(signUp)} {...field} />}
      </FormField>
      <CardSubmit form={form} label="Create account" save={signUp} />
    </>
  );
}
