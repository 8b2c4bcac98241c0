import { COMMON_REASONS } from '@branchline/domain/tasks/actions';
import { taskApi } from '@branchline/domain/tasks/api';
import type { StoredTask } from '@branchline/domain/tasks/records';
import { useState, type ReactElement } from 'react';
import { FormField, FormFooter } from '@/components/form/form-field';
import { TextBox } from '@/components/form/text-box';
import { useDraftForm } from '@/components/form/use-draft-form';
import { Sheet } from '@/components/layout/sheet';
import { Column } from '@/components/ui/flex';
import { TickRow } from '@/components/ui/tick-row';
import { Words } from '@/components/ui/words';
import { reportBlocked } from '../task-writes';

const isCommon = (reason: string): boolean => COMMON_REASONS.some((common) => common === reason);

function ReasonField({
  value,
  onChange,
  error,
}: {
  value: string;
  onChange: (reason: string) => void;
  error?: string;
}): ReactElement {
  const [inOwnWords, setInOwnWords] = useState(value !== '' && !isCommon(value));
  function choose(reason: string): void {
    setInOwnWords(reason === '');
    onChange(reason);
  }
  return (
    <>
      <Column gap="none" role="radiogroup" aria-label="Reason">
        {COMMON_REASONS.map((reason) => (
          <TickRow
            key={reason}
            role="radio"
            label={reason}
            value={!inOwnWords && value === reason}
            onChange={() => choose(reason)}
          />
        ))}
        <TickRow role="radio" label="Something else" value={inOwnWords} onChange={() => inOwnWords || choose('')} />
      </Column>
      {inOwnWords ? (
        <TextBox label="What is in the way?" autoFocus value={value} onChange={onChange} error={error} />
      ) : null}
    </>
  );
}

export function BlockedSheet({ task, onClose }: { task: StoredTask; onClose: () => void }): ReactElement {
  const form = useDraftForm(taskApi.block.body, { reason: '' }, `blocked.${task.id}`);
  const save = ({ reason }: { reason: string }): Promise<void> => reportBlocked(task, reason).then(onClose);
  return (
    <Sheet
      open
      onClose={onClose}
      title="Why can’t it be done?"
      footer={<FormFooter form={form} label="Send reason" save={save} />}
    >
      <Words tone="soft">
        {task.createdBy ? 'Whoever sent the task' : 'The branch manager'} is told, and can help.
      </Words>
      <FormField form={form} name="reason">
        {(field) => <ReasonField {...field} />}
      </FormField>
    </Sheet>
  );
}
