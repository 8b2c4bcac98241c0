import type { StoredTask } from '@branchline/domain/tasks/records';
import type { ReactElement } from 'react';
import { OptionList } from '@/components/form/option-list';
import { Sheet } from '@/components/layout/sheet';
import { personOptions, useColleagues } from '@/src/features/people/use-colleagues';
import { flashError } from '@/src/lib/feedback';
import { handTask } from '../task-writes';

export function HandOverSheet({ task, onClose }: { task: StoredTask; onClose: () => void }): ReactElement {
  const options = [
    { value: '', label: 'Anyone at the branch' },
    ...personOptions(useColleagues().atBranch(task.branchId)),
  ];
  const current = task.assigneeId ?? '';
  function pick(userId: string): void {
    onClose();
    if (userId !== current) handTask(task, userId || null).catch(flashError);
  }
  return (
    <Sheet open onClose={onClose} title="Hand over to">
      <OptionList options={options} selected={[current]} role="radio" onPick={pick} />
    </Sheet>
  );
}
