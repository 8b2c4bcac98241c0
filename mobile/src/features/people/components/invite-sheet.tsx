import { inviteApi } from '@branchline/domain/people/api';
import type { HandedLink, Invite } from '@branchline/domain/people/records';
import { useState, type ReactElement } from 'react';
import { askFirst } from '@/components/layout/ask-first';
import { Sheet } from '@/components/layout/sheet';
import { ActionButton } from '@/components/ui/action-button';
import { LineItem } from '@/components/ui/line-item';
import { Words } from '@/components/ui/words';
import { callApi } from '@/src/lib/api/http';
import { refreshReads } from '@/src/lib/api/query-client';
import { flashMessage } from '@/src/lib/feedback';
import { InviteOutcome } from './invite-outcome';

export const refreshInvites = (): void => void refreshReads({ topics: ['invites'], branchIds: null });

interface InviteSheetProps {
  invite: Invite;
  detail: string;
  onClose: () => void;
}

export function InviteSheet({ invite: { id, email }, detail, onClose }: InviteSheetProps): ReactElement {
  const [resent, setResent] = useState<Invite & HandedLink>();
  async function resend(): Promise<void> {
    setResent(await callApi(inviteApi.resend, { params: { id } }));
    refreshInvites();
  }
  async function withdraw(): Promise<void> {
    onClose();
    const message = `The link for ${email} stops working.`;
    if (!(await askFirst({ title: 'Withdraw this invite?', message, confirmLabel: 'Withdraw invite' }))) return;
    await callApi(inviteApi.withdraw, { params: { id } });
    flashMessage('Invite withdrawn');
    refreshInvites();
  }
  return (
    <Sheet open onClose={onClose} title="Invite">
      <LineItem title={email} detail={detail} />
      {resent ? (
        <InviteOutcome invite={resent} />
      ) : (
        <>
          <Words tone="soft">Resending makes a new link, and the old one stops working.</Words>
          <ActionButton label="Resend" onPress={resend} />
          <ActionButton label="Withdraw" variant="danger" onPress={withdraw} />
        </>
      )}
    </Sheet>
  );
}
