import { assignmentApi } from '@branchline/domain/assignments/api';
import type { Assignment } from '@branchline/domain/assignments/records';
import { addDays, localDate } from '@branchline/domain/core/time';
import type { ReactElement } from 'react';
import { FormField, FormFooter } from '@/components/form/form-field';
import { useDraftForm } from '@/components/form/use-draft-form';
import { Sheet } from '@/components/layout/sheet';
import { useNow } from '@/hooks/use-now';
import { saveWrite } from '@/src/lib/queue/writes';
import { DueFields } from './due-fields';

const schema = assignmentApi.extend.body.pick(['due']);

interface ExtendSheetProps {
  assignment: Assignment;
  /** Without them, every unfinished branch gets the time. */
  taskIds?: string[];
  onClose: () => void;
}

export function ExtendSheet({
  assignment: { id, title, due, timeZone },
  taskIds,
  onClose,
}: ExtendSheetProps): ReactElement {
  const today = localDate(useNow(), timeZone);
  const form = useDraftForm(schema, { due: { ...due, date: addDays(due.date > today ? due.date : today, 1) } });
  const save: Parameters<typeof form.submit>[0] = (values) =>
    saveWrite(
      assignmentApi.extend,
      { params: { id }, body: { ...values, taskIds } },
      { label: `Extend: ${title}` },
    ).then(onClose);
  const who = taskIds ? 'These branches are unblocked and told' : 'Every branch that has not finished is told';
  return (
    <Sheet open onClose={onClose} title="Give more time" footer={<FormFooter form={form} label="Extend" save={save} />}>
      <FormField form={form} name="due">
        {(field) => <DueFields hint={`${who}. The time is each branch’s own.`} {...field} />}
      </FormField>
    </Sheet>
  );
}
