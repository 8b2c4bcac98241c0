import { checklistItemSchema } from '@branchline/domain/audits/api';
import type { ItemInput } from '@branchline/domain/audits/checklist';
import { LIMITS } from '@branchline/domain/core/limits';
import type { ReactElement } from 'react';
import { ChoiceChips } from '@/components/form/choice-chips';
import { FormField } from '@/components/form/form-field';
import { TextBox } from '@/components/form/text-box';
import { useDraftForm } from '@/components/form/use-draft-form';
import { Sheet } from '@/components/layout/sheet';
import { ActionButton } from '@/components/ui/action-button';
import { Row } from '@/components/ui/flex';
import { TickRow } from '@/components/ui/tick-row';

const WEIGHTS = [1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }));

interface ItemSheetProps {
  item: ItemInput;
  /** Below zero for an item that is not in the checklist yet. */
  position: number;
  onKeep: (item: ItemInput) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function ItemSheet({ item, position, onKeep, onRemove, onClose }: ItemSheetProps): ReactElement {
  const form = useDraftForm(checklistItemSchema, item);
  const isNew = position < 0;
  const keep = (): Promise<void> =>
    form.submit(async (values) => {
      onKeep(values);
      onClose();
    });
  /** A swipe or a tap outside keeps what was typed, as Done does. */
  const dismiss = (): void => void keep().then(onClose);
  function remove(): void {
    onRemove();
    onClose();
  }
  return (
    <Sheet
      open
      onClose={dismiss}
      title={isNew ? 'New item' : `Item ${position + 1}`}
      footer={
        <Row>
          {isNew ? null : <ActionButton label="Remove item" variant="danger" grow onPress={remove} />}
          <ActionButton label="Done" grow onPress={keep} />
        </Row>
      }
    >
      <FormField form={form} name="text">
        {(field) => <TextBox label="What to check" multiline maxLength={LIMITS.titleLength} {...field} />}
      </FormField>
      <FormField form={form} name="weight">
        {(field) => (
          <ChoiceChips
            label="Weight"
            hint="Heavier items count for more. Failing a 5 puts the branch in attention."
            options={WEIGHTS}
            {...field}
          />
        )}
      </FormField>
      <FormField form={form} name="requiresPhoto">
        {(field) => <TickRow label="Needs a photo" value={field.value} onChange={field.onChange} />}
      </FormField>
    </Sheet>
  );
}
