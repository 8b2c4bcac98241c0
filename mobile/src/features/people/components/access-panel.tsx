import type { Colleague } from '@branchline/domain/accounts/records';
import { userApi } from '@branchline/domain/people/api';
import { RESET_LINK_HOURS } from '@branchline/domain/people/rules';
import { useState, type ReactElement } from 'react';
import { askFirst } from '@/components/layout/ask-first';
import { Sheet } from '@/components/layout/sheet';
import { ActionButton } from '@/components/ui/action-button';
import { Row } from '@/components/ui/flex';
import { Panel } from '@/components/ui/panel';
import { callApi } from '@/src/lib/api/http';
import { flashMessage } from '@/src/lib/feedback';
import { saveWrite } from '@/src/lib/queue/writes';
import { LinkHandover } from './link-handover';

/** HQ's controls over whether and how someone signs in. */
export function AccessPanel({ person: { id, name, active } }: { person: Colleague }): ReactElement {
  const [resetUrl, setResetUrl] = useState<string>();
  const setActive = (next: boolean): Promise<unknown> =>
    saveWrite(
      userApi.edit,
      { params: { id }, body: { active: next } },
      { label: `${next ? 'Reactivate' : 'Deactivate'} ${name}` },
    );
  async function deactivate(): Promise<void> {
    const message =
      'They are signed out everywhere, and their open tasks and future shifts are released. Their history stays.';
    if (await askFirst({ title: `Deactivate ${name}?`, message, confirmLabel: 'Deactivate' })) await setActive(false);
  }
  async function resetPassword(): Promise<void> {
    const { url } = await callApi(userApi.resetLink, { params: { id } });
    if (url) setResetUrl(url);
    else flashMessage(`A reset link is on its way to ${name}`);
  }
  return (
    <Panel title="Access">
      {active ? (
        <Row wrap>
          <ActionButton label="Reset password" variant="secondary" compact grow onPress={resetPassword} />
          <ActionButton label="Deactivate" variant="danger" compact grow onPress={deactivate} />
        </Row>
      ) : (
        <ActionButton label="Reactivate" variant="secondary" compact onPress={() => setActive(true)} />
      )}
      <Sheet open={resetUrl !== undefined} onClose={() => setResetUrl(undefined)} title="Reset password">
        <LinkHandover
          label="Reset link"
          url={resetUrl ?? ''}
          note={`Give this link to ${name} and nobody else. It works once, for ${RESET_LINK_HOURS} hours.`}
        />
      </Sheet>
    </Panel>
  );
}
