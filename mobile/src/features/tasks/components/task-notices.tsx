import type { StoredTask } from '@branchline/domain/tasks/records';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ui/action-button';
import { Notice } from '@/components/ui/notice';
import { carryOn } from '../task-writes';
import { openTask } from './task-card';

/** The one thing to know before starting on a task, if there is any. */
export function TaskNotice({ task }: { task: StoredTask }): ReactElement | null {
  const { redoId, redoOfId } = task;
  if (redoId) {
    return (
      <Notice tone="caution" message="This was sent back to be done again.">
        <ActionButton label="Open the redo" variant="secondary" compact onPress={() => openTask({ id: redoId })} />
      </Notice>
    );
  }
  if (task.doneAt) return null;
  if (task.cancelledAt) return <Notice tone="neutral" message="This task was cancelled. You do not need to do it." />;
  if (task.excusedAt)
    return <Notice tone="neutral" message="This task is excused. It does not count against the branch." />;
  if (task.blockedReason) {
    return (
      <Notice tone="caution" message={`Can’t be done: ${task.blockedReason}`}>
        <ActionButton label="It can be done now" variant="secondary" compact onPress={() => carryOn(task)} />
      </Notice>
    );
  }
  if (!redoOfId) return null;
  return (
    <Notice tone="caution" message="This is a redo of work that was sent back.">
      <ActionButton
        label="See the first attempt"
        variant="secondary"
        compact
        onPress={() => openTask({ id: redoOfId })}
      />
    </Notice>
  );
}
