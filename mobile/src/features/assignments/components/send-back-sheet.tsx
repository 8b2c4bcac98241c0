import { assignmentApi, sendBackSchema } from '@branchline/domain/assignments/api';
import { instantAt, wallClock } from '@branchline/domain/core/time';
import type { StoredTask } from '@branchline/domain/tasks/records';
import type { ReactElement } from 'react';
import type { InferType } from 'yup';
import { FormField, FormFooter } from '@/components/form/form-field';
import { TextBox } from '@/components/form/text-box';
import { useDraftForm } from '@/components/form/use-draft-form';
import { Sheet } from '@/components/layout/sheet';
import { useNow } from '@/hooks/use-now';
import { useBranches } from '@/src/features/branches/use-branches';
import { flashMessage } from '@/src/lib/feedback';
import { saveWrite } from '@/src/lib/queue/writes';
import { DueFields, suggestedDue } from './due-fields';

interface SendBackSheetProps {
  task: Pick<StoredTask, 'id' | 'branchId' | 'title' | 'dueAt'>;
  onClose: () => void;
  onSent?: () => void;
}

export function SendBackSheet({ task, onClose, onSent }: SendBackSheetProps): ReactElement {
  const { nameOf, zoneOf } = useBranches();
  const timeZone = zoneOf(task.branchId);
  const soon = suggestedDue(useNow(), timeZone);
  const { date, time } = wallClock(task.dueAt, timeZone);
  // Work that was handed in early keeps the time it had.
  const due = task.dueAt > instantAt(soon.date, soon.time, timeZone) ? { date, time } : soon;
  const form = useDraftForm(sendBackSchema, { note: '', due }, `send-back.${task.id}`);
  async function save(body: InferType<typeof sendBackSchema>): Promise<void> {
    const label = `Send back: ${task.title}`;
    const { state } = await saveWrite(assignmentApi.sendBack, { params: { id: task.id }, body }, { label });
    if (state !== 'queued') flashMessage(`Sent back to ${nameOf(task.branchId)}`);
    onClose();
    onSent?.();
  }
  return (
    <Sheet
      open
      onClose={onClose}
      title={`Send back to ${nameOf(task.branchId)}`}
      footer={<FormFooter form={form} label="Send back" save={save} />}
    >
      <FormField form={form} name="note">
        {(field) => <TextBox label="What needs doing again?" multiline {...field} />}
      </FormField>
      <FormField form={form} name="due">
        {(field) => <DueFields hint="The branch gets a redo. Its first attempt is kept." {...field} />}
      </FormField>
    </Sheet>
  );
}
