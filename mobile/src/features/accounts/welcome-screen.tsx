import { accountApi } from '@branchline/domain/accounts/api';
import { inviteApi } from '@branchline/domain/people/api';
import { useState, type ReactElement } from 'react';
import { FormField } from '@/components/form/form-field';
import { TextBox } from '@/components/form/text-box';
import { useDraftForm } from '@/components/form/use-draft-form';
import { GatePage } from '@/components/layout/gate-page';
import { ActionButton } from '@/components/ui/action-button';
import { Segments } from '@/components/ui/segments';
import { refreshAccount } from '@/src/lib/api/account';
import { callApi } from '@/src/lib/api/http';
import { newId } from '@/src/lib/new-id';
import { useSession } from '@/src/lib/session';
import { acceptInvite, signOut } from './account-actions';
import { CardSubmit } from './components/card-submit';

const PATHS = [
  { value: 'create', label: 'Start new' },
  { value: 'join', label: 'I have an invite' },
] as const;

function OrganisationForm(): ReactElement {
  const form = useDraftForm(accountApi.createOrganisation.body, { id: newId(), name: '' });
  return (
    <>
      <FormField form={form} name="name">
        {(field) => (
          <TextBox label="Organisation name" hint="You become its HQ admin." autoCapitalize="words" {...field} />
        )}
      </FormField>
      <CardSubmit
        form={form}
        label="Create organisation"
        save={(body) => callApi(accountApi.createOrganisation, { body }).then(refreshAccount)}
      />
    </>
  );
}

function InviteLinkForm(): ReactElement {
  const form = useDraftForm(inviteApi.accept.body, { token: '' });
  return (
    <>
      <FormField form={form} name="token">
        {(field) => (
          <TextBox
            label="Invite link"
            hint="Paste the link that you were sent."
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            {...field}
          />
        )}
      </FormField>
      <CardSubmit
        form={form}
        label="Accept invite"
        save={({ token }) => acceptInvite(token.trim().replace(/^.*token=/, ''))}
      />
    </>
  );
}

/** For an account that has no organisation yet. */
export function WelcomeScreen(): ReactElement {
  const [path, setPath] = useState<'create' | 'join'>('create');
  const email = useSession(({ account }) => account?.user.email ?? 'Your account');
  return (
    <GatePage title="Welcome" intro={`${email} is not in an organisation yet.`}>
      <Segments options={PATHS} value={path} onChange={setPath} />
      {path === 'create' ? <OrganisationForm /> : <InviteLinkForm />}
      <ActionButton label="Sign out" variant="link" compact onPress={signOut} />
    </GatePage>
  );
}
