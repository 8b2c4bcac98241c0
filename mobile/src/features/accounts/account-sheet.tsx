import { accountApi } from '@branchline/domain/accounts/api';
import { ROLE_NAMES } from '@branchline/domain/accounts/roles';
import { countOf } from '@branchline/domain/core/text';
import { router } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { askFirst } from '@/components/layout/ask-first';
import { Sheet } from '@/components/layout/sheet';
import { useProfileOpen } from '@/components/layout/top-bar';
import { ActionButton } from '@/components/ui/action-button';
import { Column } from '@/components/ui/flex';
import { Initials } from '@/components/ui/initials';
import { LineItem } from '@/components/ui/line-item';
import { Pill } from '@/components/ui/pill';
import { useRead } from '@/src/lib/api/use-read';
import { flashError } from '@/src/lib/feedback';
import { useQueue } from '@/src/lib/queue/use-queue';
import { useActor, useSession } from '@/src/lib/session';
import { signOut } from './account-actions';
import { PasswordForm } from './components/password-form';
import { startSignOn } from './sign-on';
import { useEntryOptions } from './use-entry';

const close = (): void => useProfileOpen.setState(false);

async function leave(): Promise<void> {
  close();
  const unsent = useQueue.getState().writes.filter((write) => write.state === 'waiting').length;
  const message = `${countOf(unsent, 'change')} will wait on this device until you sign in here again.`;
  if (unsent === 0 || (await askFirst({ title: 'Sign out before syncing?', message, confirmLabel: 'Sign out' }))) {
    await signOut();
  }
}

function SignOnRow({ linked, userId }: { linked: boolean; userId: string }): ReactElement | null {
  const provider = useEntryOptions()?.signOn;
  if (!provider) return null;
  if (linked) return <LineItem icon={KeyRound} title={`Linked to ${provider}`} />;
  function link(): void {
    close();
    startSignOn({ linkTo: userId }).catch(flashError);
  }
  return <LineItem icon={KeyRound} title={`Link ${provider}`} detail="Sign in without your password" onPress={link} />;
}

export function AccountSheet(): ReactElement {
  const open = useProfileOpen();
  const [changingPassword, setChangingPassword] = useState(false);
  const { id, name, role } = useActor();
  const account = useSession((session) => session.account);
  const isDemo = account?.organisation?.demo ?? false;
  const read = useRead(accountApi.signInMethods, {}, { enabled: open && !isDemo });
  const hasPassword = read.data?.password ?? true;
  const passwordTitle = hasPassword ? 'Change password' : 'Set a password';
  function closeThen(next: () => void): void {
    close();
    next();
  }
  function endPasswordChange(): void {
    setChangingPassword(false);
    void read.refetch();
  }
  return (
    <>
      <Sheet open={open} onClose={close} title="Profile">
        <LineItem
          leading={<Initials name={name} diameter={48} />}
          title={name}
          detail={account?.user.email}
          trailing={<Pill label={ROLE_NAMES[role]} tone="accent" />}
        />
        <Column gap="xs">
          <LineItem
            icon={IdCard}
            title="Your card and details"
            onPress={() => closeThen(() => router.push(`/people/${id}`))}
          />
          {isDemo ? null : (
            <LineItem icon={Lock} title={passwordTitle} onPress={() => closeThen(() => setChangingPassword(true))} />
          )}
          {read.data && !isDemo ? <SignOnRow linked={read.data.signOn} userId={id} /> : null}
        </Column>
        <ActionButton label="Sign out" variant="secondary" icon={LogOut} onPress={leave} />
      </Sheet>
      <Sheet open={changingPassword} onClose={endPasswordChange} title={passwordTitle}>
        <PasswordForm hasPassword={hasPassword} onSaved={endPasswordChange} />
      </Sheet>
    </>
  );
}
