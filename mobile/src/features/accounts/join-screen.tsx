import { ROLE_NAMES } from '@branchline/domain/accounts/roles';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { GatePage } from '@/components/layout/gate-page';
import { ActionButton } from '@/components/ui/action-button';
import { Notice } from '@/components/ui/notice';
import { Waiting } from '@/components/ui/read-states';
import { useSession, type Account } from '@/src/lib/session';
import { acceptInvite, goToStart, signOut } from './account-actions';
import { SignInForm } from './components/sign-in-form';
import { SignOnButton } from './components/sign-on-button';
import { SignUpForm } from './components/sign-up-form';
import { useInvitePreview } from './use-entry';

interface Offer {
  token: string;
  email: string;
}

function SignedOutChoices({ token, email }: Offer): ReactElement {
  const [returning, setReturning] = useState(false);
  return (
    <>
      {returning ? <SignInForm email={email} /> : <SignUpForm invite={{ token, email }} />}
      <SignOnButton inviteToken={token} />
      <ActionButton
        label={returning ? 'I need an account' : 'I already have an account'}
        variant="link"
        compact
        onPress={() => setReturning(!returning)}
      />
    </>
  );
}

function SignedInChoices({
  token,
  email,
  account: { user, organisation },
}: Offer & { account: Account }): ReactElement {
  if (user.email !== email) {
    return (
      <>
        <Notice tone="caution" message={`This invite is for ${email}, and you are signed in as ${user.email}.`} />
        <ActionButton label="Sign out" onPress={signOut} />
        <ActionButton label="Stay signed in" variant="secondary" onPress={goToStart} />
      </>
    );
  }
  if (!organisation) return <ActionButton label="Accept invite" onPress={() => acceptInvite(token).then(goToStart)} />;
  return (
    <>
      <Notice message={`You belong to ${organisation.name}. An account can be in only one organisation.`} />
      <ActionButton label="Continue" onPress={goToStart} />
    </>
  );
}

/** Where an invite's link leads. */
export function JoinScreen(): ReactElement {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const { data: invite, error } = useInvitePreview(token);
  const account = useSession((session) => session.account);
  if (!invite) {
    const problem = token ? error?.message : 'This link is incomplete. Open the whole link from your invite.';
    return (
      <GatePage title="Your invite" intro={problem ?? 'Looking it up.'}>
        {error ? <ActionButton label="Continue" onPress={goToStart} /> : <Waiting />}
      </GatePage>
    );
  }
  const offer = { token, email: invite.email };
  return (
    <GatePage title={`Join ${invite.organisationName}`} intro={`You are invited as ${ROLE_NAMES[invite.role]}.`}>
      {account ? <SignedInChoices {...offer} account={account} /> : <SignedOutChoices {...offer} />}
    </GatePage>
  );
}
