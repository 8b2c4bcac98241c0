import { mayManage } from '@branchline/domain/assignments/rules';
import type { StoredTask } from '@branchline/domain/tasks/records';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '@/components/ui/action-button';
import { Row } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import { useWritesSince } from '@/src/lib/queue/use-queue';
import { useActor } from '@/src/lib/session';
import { approveWork, verdictsIn } from '../reviews';
import { SendBackSheet } from './send-back-sheet';

interface ReviewButtonsProps {
  task: Pick<StoredTask, 'id' | 'branchId' | 'title' | 'dueAt'>;
  awaitsApproval: boolean;
  onReviewed?: () => void;
}

export function ReviewButtons({ task, awaitsApproval, onReviewed }: ReviewButtonsProps): ReactElement {
  const [sendingBack, setSendingBack] = useState(false);
  return (
    <Row wrap>
      <ActionButton
        label="Send back"
        variant="secondary"
        icon={Undo2}
        compact
        grow
        onPress={() => setSendingBack(true)}
      />
      {awaitsApproval ? (
        <ActionButton
          label="Approve"
          icon={Check}
          compact
          grow
          onPress={() => approveWork([task.id]).then(onReviewed)}
        />
      ) : null}
      {sendingBack ? <SendBackSheet task={task} onClose={() => setSendingBack(false)} onSent={onReviewed} /> : null}
    </Row>
  );
}

/** Approve and send back, for the sender or HQ, on assigned work that is finished and not yet reviewed. */
export function ReviewActions({ task }: { task: StoredTask }): ReactElement | null {
  const actor = useActor();
  const verdict = verdictsIn(useWritesSince(0)).get(task.id);
  const reviewed = task.redoId !== null || task.approval === 'approved';
  if (!task.doneAt || task.templateId || reviewed || !mayManage(actor, task)) return null;
  if (verdict)
    return <Notice tone="good" message={verdict === 'approved' ? 'You approved this.' : 'You sent this back.'} />;
  return <ReviewButtons task={task} awaitsApproval={task.approval === 'pending'} />;
}
