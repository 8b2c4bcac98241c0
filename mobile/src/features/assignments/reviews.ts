import { assignmentApi } from '@branchline/domain/assignments/api';
import { countOf } from '@branchline/domain/core/text';
import { isWriteTo, type QueuedWrite } from '@/src/lib/queue/queued-write';
import { queueWrite } from '@/src/lib/queue/writes';

export const approveWork = (taskIds: string[]): Promise<void> =>
  queueWrite(assignmentApi.approve, { body: { taskIds } }, { label: `Approve ${countOf(taskIds.length, 'task')}` });

/** The reviews made on this device, by task id. */
export function verdictsIn(writes: readonly QueuedWrite[]): Map<string, 'approved' | 'sent_back'> {
  const verdicts = new Map<string, 'approved' | 'sent_back'>();
  for (const write of writes) {
    if (isWriteTo(write, assignmentApi.sendBack)) verdicts.set(write.input.params.id, 'sent_back');
    if (isWriteTo(write, assignmentApi.approve)) write.input.body.taskIds.forEach((id) => verdicts.set(id, 'approved'));
  }
  return verdicts;
}
