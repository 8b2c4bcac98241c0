import { assignmentApi } from '@branchline/domain/assignments/api';
import type { Assignment, Tracking } from '@branchline/domain/assignments/records';
import { BEHIND } from '@branchline/domain/assignments/stages';
import { sumOf } from '@branchline/domain/core/collections';
import { countOf } from '@branchline/domain/core/text';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { askFirst } from '@/components/layout/ask-first';
import { ActionButton } from '@/components/ui/action-button';
import { Row } from '@/components/ui/flex';
import { flashMessage } from '@/src/lib/feedback';
import { saveWrite } from '@/src/lib/queue/writes';
import { approveWork } from '../reviews';

export const behindIn = ({ counts }: Tracking): number => sumOf(BEHIND, (stage) => counts[stage]);

interface TrackingFooterProps {
  assignment: Assignment;
  tracking: Tracking;
  /** The tasks ticked on the proof wall. */
  selected: string[];
}

export function TrackingFooter({ assignment: { id, title }, tracking, selected }: TrackingFooterProps): ReactElement {
  const behind = behindIn(tracking);
  const awaiting = tracking.awaitingApprovalIds;

  async function remind(): Promise<void> {
    const input = { params: { id }, body: { date: tracking.round.date ?? undefined } };
    const outcome = await saveWrite(assignmentApi.remind, input, { label: `Remind: ${title}` });
    if (outcome.state === 'queued') return;
    const { reminded } = outcome.result;
    if (reminded > 0) flashMessage(`Reminded ${countOf(reminded, 'branch', 'branches')}`);
    else flashMessage('Nobody new to remind: they were told just now, or have nobody to notify.', 'neutral');
  }
  async function approveAll(): Promise<void> {
    const confirmLabel = `Approve ${countOf(awaiting.length, 'task')}`;
    const message = 'This covers all the work that awaits approval, also any that you have not looked at.';
    if (await askFirst({ title: `${confirmLabel}?`, message, confirmLabel, danger: false }))
      await approveWork(awaiting);
  }

  if (selected.length > 0) {
    return (
      <ActionButton
        label={`Approve ${selected.length} selected`}
        icon={CheckCheck}
        onPress={() => approveWork(selected)}
      />
    );
  }
  const alone = behind === 0 || awaiting.length === 0;
  return (
    <Row>
      {behind > 0 ? (
        <ActionButton
          label={`Remind ${behind} behind`}
          icon={alone ? BellRing : undefined}
          variant="soft"
          grow
          onPress={remind}
        />
      ) : null}
      {awaiting.length > 0 ? (
        <ActionButton
          label={awaiting.length === 1 ? 'Approve 1' : `Approve all ${awaiting.length}`}
          icon={alone ? CheckCheck : undefined}
          grow
          onPress={approveAll}
        />
      ) : null}
    </Row>
  );
}
