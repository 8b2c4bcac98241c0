import type { CalendarDate } from '@branchline/domain/core/time';
import { leaveApi, leaveSchema } from '@branchline/domain/workforce/api';
import { formatLeave } from '@branchline/domain/workforce/leave';
import type { ReactElement } from 'react';
import type { InferType } from 'yup';
import { DraftNotice, FormField, FormFooter } from '@/components/form/form-field';
import { TextBox } from '@/components/form/text-box';
import { useDraftForm } from '@/components/form/use-draft-form';
import { WhenBox } from '@/components/form/when-box';
import { Sheet } from '@/components/layout/sheet';
import { Row } from '@/components/ui/flex';
import { saveWrite } from '@/src/lib/queue/writes';

export function RequestSheet({
  today,
  onClose,
  onSent,
}: {
  today: CalendarDate;
  onClose: () => void;
  onSent: () => void;
}): ReactElement {
  const form = useDraftForm(leaveSchema, { from: today, to: today, reason: '' }, 'leave.new');
  async function save(body: InferType<typeof leaveSchema>): Promise<void> {
    await saveWrite(leaveApi.create, { body }, { label: `Ask for leave: ${formatLeave(body)}` });
    onSent();
    onClose();
  }
  return (
    <Sheet
      open
      onClose={onClose}
      title="Request leave"
      footer={<FormFooter form={form} label="Send request" save={save} />}
    >
      <DraftNotice form={form} />
      <Row top>
        <FormField form={form} name="from">
          {(field) => <WhenBox kind="date" label="First day" grow {...field} />}
        </FormField>
        <FormField form={form} name="to">
          {(field) => <WhenBox kind="date" label="Last day" grow {...field} />}
        </FormField>
      </Row>
      <FormField form={form} name="reason">
        {(field) => (
          <TextBox label="Reason" hint="Optional. Only those who decide your leave see it." multiline {...field} />
        )}
      </FormField>
    </Sheet>
  );
}
