import { shiftApi, shiftFormSchema } from '@branchline/domain/workforce/api';
import type { Shift } from '@branchline/domain/workforce/records';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormField, FormFooter } from '@/components/form/form-field';
import { PickerBox } from '@/components/form/picker-box';
import { useDraftForm } from '@/components/form/use-draft-form';
import { WhenBox } from '@/components/form/when-box';
import { askFirst } from '@/components/layout/ask-first';
import { Sheet } from '@/components/layout/sheet';
import { ActionButton } from '@/components/ui/action-button';
import { Row } from '@/components/ui/flex';
import { personOptions, useColleagues } from '@/src/features/people/use-colleagues';
import { saveWrite } from '@/src/lib/queue/writes';
import type { ShiftDraft } from '../use-planner';

export interface ShiftEditing {
  draft: Partial<ShiftDraft>;
  shift?: Shift;
}

interface ShiftSheetProps extends ShiftEditing {
  branchId: string;
  plan: (draft: ShiftDraft, existing?: Shift) => Promise<void>;
  onClose: () => void;
}

export function ShiftSheet({ draft, shift, branchId, plan, onClose }: ShiftSheetProps): ReactElement {
  const { atBranch, nameOf } = useColleagues();
  const form = useDraftForm(shiftFormSchema, { start: '09:00', end: '17:00', ...draft });
  const [start, end] = useWatch({ control: form.control, name: ['start', 'end'] });

  async function remove({ id, userId }: Shift): Promise<void> {
    const message = `It leaves ${nameOf(userId)}’s week. They are told if it is still to come.`;
    if (!(await askFirst({ title: 'Delete this shift?', message, confirmLabel: 'Delete shift' }))) return;
    await saveWrite(shiftApi.remove, { params: { id } }, { label: `Delete a shift of ${nameOf(userId)}` });
    onClose();
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={shift ? 'Edit shift' : 'New shift'}
      footer={<FormFooter form={form} label="Save shift" save={(values) => plan(values, shift).then(onClose)} />}
    >
      <FormField form={form} name="userId">
        {(field) => (
          <PickerBox
            label="Person"
            placeholder="Choose a person"
            options={personOptions(atBranch(branchId))}
            {...field}
          />
        )}
      </FormField>
      <FormField form={form} name="date">
        {(field) => <WhenBox kind="date" label="Day" {...field} />}
      </FormField>
      <Row top>
        <FormField form={form} name="start">
          {(field) => <WhenBox kind="time" label="Starts" grow {...field} />}
        </FormField>
        <FormField form={form} name="end">
          {(field) => (
            <WhenBox
              kind="time"
              label="Ends"
              hint={end && end <= start ? 'On the next day' : undefined}
              grow
              {...field}
            />
          )}
        </FormField>
      </Row>
      {shift ? <ActionButton label="Delete" variant="danger" compact onPress={() => remove(shift)} /> : null}
    </Sheet>
  );
}
