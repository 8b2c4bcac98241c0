import { hasRole, MANAGERS } from '@branchline/domain/accounts/roles';
import type { BodyOf } from '@branchline/domain/core/endpoint';
import { invalidField, notAllowed } from '@branchline/domain/core/refusal';
import { inviteApi } from '@branchline/domain/people/api';
import type { HandedLink, Invite } from '@branchline/domain/people/records';
import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { DraftNotice, FormField, FormFooter } from '@/components/form/form-field';
import { useDraftForm } from '@/components/form/use-draft-form';
import { Page } from '@/components/layout/page';
import { ActionButton } from '@/components/ui/action-button';
import { Row } from '@/components/ui/flex';
import { Panel } from '@/components/ui/panel';
import { NothingYet } from '@/components/ui/read-states';
import { EmailBox } from '@/src/features/accounts/components/credential-boxes';
import { BranchesPicker } from '@/src/features/branches/branch-picker';
import { useBranches } from '@/src/features/branches/use-branches';
import { callApi } from '@/src/lib/api/http';
import { leaveScreen } from '@/src/lib/navigation';
import { useActor } from '@/src/lib/session';
import { InviteOutcome } from './components/invite-outcome';
import { refreshInvites } from './components/invite-sheet';
import { RoleField } from './components/role-field';

const TITLE = 'Invite someone';

function InviteForm({ onSent }: { onSent: (invite: Invite & HandedLink) => void }): ReactElement {
  const { branchId } = useLocalSearchParams<{ branchId?: string }>();
  const own = useActor().branchIds;
  const { branches } = useBranches();
  const preset = branchId ? [branchId] : own.length === 1 ? own : [];
  const form = useDraftForm(inviteApi.create.body, { email: '', role: 'staff', branchIds: preset }, 'invite');
  const needsBranches = useWatch({ control: form.control, name: 'role' }) !== 'hq_admin';
  async function send(values: BodyOf<typeof inviteApi.create>): Promise<void> {
    const branchIds = needsBranches ? values.branchIds : [];
    if (needsBranches && !branchIds?.length && branches.length > 0)
      throw invalidField('branchIds', 'Choose at least one branch');
    onSent(await callApi(inviteApi.create, { body: { ...values, branchIds } }));
    refreshInvites();
  }
  return (
    <Page title={TITLE} footer={<FormFooter form={form} label="Send invite" save={send} />}>
      <DraftNotice form={form} />
      <FormField form={form} name="email">
        {(field) => <EmailBox autoComplete="off" {...field} />}
      </FormField>
      <FormField form={form} name="role">
        {(field) => <RoleField {...field} />}
      </FormField>
      {needsBranches ? (
        <FormField form={form} name="branchIds">
          {(field) => <BranchesPicker {...field} />}
        </FormField>
      ) : null}
    </Page>
  );
}

export function InviteScreen(): ReactElement {
  const [sent, setSent] = useState<Invite & HandedLink>();
  if (!hasRole(useActor(), MANAGERS)) {
    return (
      <Page title={TITLE}>
        <NothingYet icon={Lock} title={notAllowed().message} />
      </Page>
    );
  }
  if (!sent) return <InviteForm onSent={setSent} />;
  return (
    <Page title={TITLE}>
      <Panel title={sent.emailed ? 'Invite sent' : 'Invite ready'}>
        <InviteOutcome invite={sent} />
      </Panel>
      <Row>
        <ActionButton label="Invite another" variant="secondary" grow onPress={() => setSent(undefined)} />
        <ActionButton label="Done" variant="secondary" grow onPress={() => leaveScreen('/people')} />
      </Row>
    </Page>
  );
}
