import { accountApi } from '@branchline/domain/accounts/api';
import { ROLE_NAMES } from '@branchline/domain/accounts/roles';
import type { ReactElement } from 'react';
import { Sheet } from '@/components/layout/sheet';
import { useProfileOpen } from '@/components/layout/top-bar';
import { ActionButton } from '@/components/ui/action-button';
import { Initials } from '@/components/ui/initials';
import { LineItem } from '@/components/ui/line-item';
import { callApi } from '@/src/lib/api/http';
import { forgetSession, useActor } from '@/src/lib/session';

const close = (): void => useProfileOpen.setState(false);

async function signOut(): Promise<void> {
  close();
  callApi(accountApi.signOut).catch(() => undefined);
  await forgetSession();
}

export function AccountSheet(): ReactElement {
  const { name, role } = useActor();
  return (
    <Sheet open={useProfileOpen()} onClose={close} title="Profile">
      <LineItem leading={<Initials name={name} />} title={name} detail={ROLE_NAMES[role]} />
      <ActionButton label="Sign out" variant="secondary" onPress={signOut} />
    </Sheet>
  );
}
