import { accountApi } from '@branchline/domain/accounts/api';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormField } from '@/components/form/form-field';
import { useDraftForm } from '@/components/form/use-draft-form';
import { GatePage } from '@/components/layout/gate-page';
import { ActionButton } from '@/components/ui/action-button';
import { callApi } from '@/src/lib/api/http';
import { keepSession } from '@/src/lib/session';
import { goToStart } from './account-actions';
import { CardSubmit } from './components/card-submit';
import { PasswordBox } from './components/credential-boxes';

const schema = accountApi.resetPassword.body.pick(['password']);

export function ResetPasswordScreen(): ReactElement {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const form = useDraftForm(schema, { password: '' });
  async function save({ password }: { password: string }): Promise<void> {
    if (!token) throw new Error('This link is incomplete. Open the whole link that you were sent.');
    await keepSession(await callApi(accountApi.resetPassword, { body: { token, password } }));
    goToStart();
  }
  return (
    <GatePage title="Choose a new password" intro="This signs you out on every other device.">
      <FormField form={form} name="password">
        {(field) => <PasswordBox label="New password" fresh onSubmit={() => void form.submit(save)} {...field} />}
      </FormField>
      <CardSubmit form={form} label="Save password" save={save} />
      <ActionButton label="Cancel" variant="link" compact onPress={goToStart} />
    </GatePage>
  );
}
