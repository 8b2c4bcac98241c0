import { calendarDate, shortText, wallTime } from '@branchline/domain/core/fields';
import { instantAt, wallClock, type CalendarDate } from '@branchline/domain/core/time';
import { stepTexts, taskApi } from '@branchline/domain/tasks/api';
import type { StoredTask } from '@branchline/domain/tasks/records';
import type { ReactElement } from 'react';
import { object, type InferType } from 'yup';
import { FormField, FormFooter } from '@/components/form/form-field';
import { TextBox } from '@/components/form/text-box';
import { useDraftForm } from '@/components/form/use-draft-form';
import { WhenBox } from '@/components/form/when-box';
import { Sheet } from '@/components/layout/sheet';
import { Row } from '@/components/ui/flex';
import { useBranches } from '@/src/features/branches/use-branches';
import { saveWrite } from '@/src/lib/queue/writes';
import { StepsBox } from './steps-box';

const schema = object({
  title: shortText().required('Enter a title'),
  date: calendarDate().required('Choose a date'),
  time: wallTime().required('Choose a time'),
  steps: stepTexts,
});

interface TaskFormSheetProps {
  /** The task to change, or the plan to add one to. */
  subject: StoredTask | { branchId: string; date: CalendarDate };
  onClose: () => void;
}

/** A one-off task in a branch's plan. Unlike an assignment, it can be opened and ticked before it has synced. */
export function TaskFormSheet({ subject, onClose }: TaskFormSheetProps): ReactElement {
  const { branchId } = subject;
  const task = 'id' in subject ? subject : undefined;
  const timeZone = useBranches().zoneOf(branchId);
  const { date, time } = task ? wallClock(task.dueAt, timeZone) : { date: subject.date, time: '23:59' };
  const form = useDraftForm(schema, { title: task?.title ?? '', date, time }, `task.${task?.id ?? branchId + date}`);

  async function save({ title, steps, ...due }: InferType<typeof schema>): Promise<void> {
    const dueAt = instantAt(due.date, due.time, timeZone);
    if (task) {
      const body = {
        ...(title !== task.title && { title }),
        ...((due.date !== date || due.time !== time) && { dueAt }),
      };
      await saveWrite(taskApi.edit, { params: { id: task.id }, body }, { label: `Edit task: ${title}` });
    } else {
      await saveWrite(taskApi.create, { body: { branchId, title, dueAt, steps } }, { label: `Add task: ${title}` });
    }
    onClose();
  }
  return (
    <Sheet
      open
      onClose={onClose}
      title={task ? 'Edit task' : 'Add to the plan'}
      footer={<FormFooter form={form} label="Save task" save={save} />}
    >
      <FormField form={form} name="title">
        {(field) => <TextBox label="Title" {...field} />}
      </FormField>
      <Row top>
        <FormField form={form} name="date">
          {(field) => <WhenBox kind="date" label="Due date" grow {...field} />}
        </FormField>
        <FormField form={form} name="time">
          {(field) => <WhenBox kind="time" label="Due time" grow {...field} />}
        </FormField>
      </Row>
      {task ? null : (
        <FormField form={form} name="steps">
          {(field) => <StepsBox {...field} />}
        </FormField>
      )}
    </Sheet>
  );
}
