import { accountApi } from '@branchline/domain/accounts/api';
import type { BodyOf } from '@branchline/domain/core/endpoint';
import type { ReactElement } from 'react';
import { FormField } from '@/components/form/form-field';
import { useDraftForm } from '@/components/form/use-draft-form';
import { callApi } from '@/src/lib/api/http';
import { flashMessage } from '@/src/lib/feedback';
import { CardSubmit } from './card-submit';
import { PasswordBox } from './credential-boxes';

export function PasswordForm({ hasPassword, onSaved }: { hasPassword: boolean; onSaved: () => void }): ReactElement {
  const form = useDraftForm(accountApi.changePassword.body, { currentPassword: '', password: '' });
  async function save(body: BodyOf<typeof accountApi.changePassword>): Promise<void> {
    await callApi(accountApi.changePassword, { body });
    flashMessage('Password saved. Your other devices are signed out.');
    onSaved();
  }
  return (
    <>
      {hasPassword ? (
        <FormField form={form} name="currentPassword">
          {(field) => <PasswordBox label="Current password" {...field} />}
        </FormField>
      ) : null}
      <FormField form={form} name="password">
        {(field) => <PasswordBox label="New password" fresh {...field} />}
      </FormField>
      <CardSubmit form={form} label="Save password" save={save} />
    </>
  );
}
