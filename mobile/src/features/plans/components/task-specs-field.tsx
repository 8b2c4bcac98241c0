import { TASKS_PER_TEMPLATE, type TaskSpecInput, type TemplateInput } from '@branchline/domain/plans/api';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { FormField } from '@/components/form/form-field';
import { TextBox } from '@/components/form/text-box';
import type { KeptForm } from '@/components/form/use-draft-form';
import { WhenBox } from '@/components/form/when-box';
import { askFirst } from '@/components/layout/ask-first';
import { ActionButton } from '@/components/ui/action-button';
import { Row } from '@/components/ui/flex';
import { GlyphButton } from '@/components/ui/glyph-button';
import { Panel } from '@/components/ui/panel';
import { StepsBox } from '@/src/features/tasks/components/steps-box';
import { newId } from '@/src/lib/new-id';

/** Its own id tells the server that it is new, and not an earlier task renamed. */
export const blankSpec = (): TaskSpecInput => ({ id: newId(), title: '', start: '09:00', end: '10:00', steps: [] });

/** A template's tasks. The plan orders them by time, so they need no order here. */
export function TaskSpecsField({ form }: { form: KeptForm<TemplateInput> }): ReactElement {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'tasks', keyName: 'key' });
  async function confirmRemove(index: number): Promise<void> {
    const { title, steps = [] } = form.getValues(`tasks.${index}`);
    const question = {
      title: `Remove ${title || 'this task'}?`,
      message: 'Its steps go with it.',
      confirmLabel: 'Remove task',
    };
    if ((!title && steps.length === 0) || (await askFirst(question))) remove(index);
  }
  return (
    <>
      {fields.map(({ key }, index) => (
        <Panel
          key={key}
          title={`Task ${index + 1}`}
          aside={
            fields.length > 1 && (
              <GlyphButton icon={Trash2} label={`Remove task ${index + 1}`} onPress={() => void confirmRemove(index)} />
            )
          }
        >
          <FormField form={form} name={`tasks.${index}.title`}>
            {(field) => <TextBox label="Title" {...field} />}
          </FormField>
          <Row top>
            <FormField form={form} name={`tasks.${index}.start`}>
              {(field) => <WhenBox kind="time" label="From" grow {...field} />}
            </FormField>
            <FormField form={form} name={`tasks.${index}.end`}>
              {(field) => <WhenBox kind="time" label="Due by" grow {...field} />}
            </FormField>
          </Row>
          <FormField form={form} name={`tasks.${index}.steps`}>
            {(field) => <StepsBox {...field} />}
          </FormField>
        </Panel>
      ))}
      {fields.length < TASKS_PER_TEMPLATE ? (
        <ActionButton label="Add another task" icon={Plus} variant="secondary" onPress={() => append(blankSpec())} />
      ) : null}
    </>
  );
}
