import { accountApi } from '@branchline/domain/accounts/api';
import { RESET_LINK_HOURS } from '@branchline/domain/people/rules';
import { useState, type ReactElement } from 'react';
import { FormField } from '@/components/form/form-field';
import { useDraftForm } from '@/components/form/use-draft-form';
import { GatePage } from '@/components/layout/gate-page';
import { ActionButton } from '@/components/ui/action-button';
import { Notice } from '@/components/ui/notice';
import { callApi } from '@/src/lib/api/http';
import { goToStart } from './account-actions';
import { CardSubmit } from './components/card-submit';
import { EmailBox } from './components/credential-boxes';
import { useEntryOptions } from './use-entry';

function RequestForm(): ReactElement {
  const form = useDraftForm(accountApi.forgotPassword.body, { email: '' });
  const [sentTo, setSentTo] = useState<string>();
  if (sentTo) {
    return (
      <Notice
        tone="good"
        message={`If ${sentTo} has an account, a link is on its way. It works for ${RESET_LINK_HOURS} hours.`}
      />
    );
  }
  return (
    <>
      <FormField form={form} name="email">
        {(field) => <EmailBox {...field} />}
      </FormField>
      <CardSubmit
        form={form}
        label="Send reset link"
        save={(body) => callApi(accountApi.forgotPassword, { body }).then(() => setSentTo(body.email))}
      />
    </>
  );
}

export function ForgotPasswordScreen(): ReactElement {
  const byMail = useEntryOptions()?.mail !== false;
  return (
    <GatePage
      title="Forgot password"
      intro={
        byMail
          ? 'We email you a link to choose a new one.'
          : 'Ask an HQ admin for a reset link. They find it under People.'
      }
    >
      {byMail ? (
        <RequestForm />
      ) : (
        <Notice message="If you are the only HQ admin, ask whoever runs the server to use the command “branchline reset-password”." />
      )}
      <ActionButton label="Back to sign-in" variant="link" compact onPress={goToStart} />
    </GatePage>
  );
}
