import type { Assignment } from '@branchline/domain/assignments/records';
import { addDays, localDate } from '@branchline/domain/core/time';
import { measureName } from '@branchline/domain/performance/measure';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceChips } from '@/components/form/choice-chips';
import { FormField } from '@/components/form/form-field';
import { TextBox } from '@/components/form/text-box';
import { Column } from '@/components/ui/flex';
import { LineItem } from '@/components/ui/line-item';
import { Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { TickRow } from '@/components/ui/tick-row';
import { useNow } from '@/hooks/use-now';
import { PhotoField } from '@/src/features/media/photo-field';
import { StepsBox } from '@/src/features/tasks/components/steps-box';
import { DEVICE_ZONE } from '@/src/lib/device-zone';
import type { AssignmentForm, FormValues } from '../assignment-form';
import { DueFields } from './due-fields';
import { RepeatField } from './repeat-field';

const PRIORITY_OPTIONS = [
  { value: 'low', label: 'Low' },
  { value: 'normal', label: 'Normal' },
  { value: 'high', label: 'High', tone: 'bad' },
] as const;

const usesExtras = (values: FormValues): boolean =>
  Boolean(values.title || values.steps?.length || values.referenceKeys?.length || values.repeat || values.later) ||
  Boolean(values.proofRequired || values.approvalRequired || (values.priority ?? 'normal') !== 'normal');

interface ExtraFieldsProps {
  form: AssignmentForm;
  original?: Assignment;
}

function TimingFields({ form, original }: ExtraFieldsProps): ReactElement | null {
  const [due, repeat, later] = useWatch({ control: form.control, name: ['due', 'repeat', 'later'] });
  const tomorrow = { date: addDays(localDate(useNow(), DEVICE_ZONE), 1), time: '08:00' };
  if (original && !repeat && !later) return null;
  return (
    <Panel title="When">
      {original && !repeat ? null : (
        <FormField form={form} name="repeat">
          {({ onChange, ...field }) => (
            <RepeatField
              {...field}
              startsOn={due.date}
              mustRepeat={original !== undefined}
              onChange={(chosen) => {
                form.setValue('later', null);
                form.setValue('moves', []);
                onChange(chosen);
              }}
            />
          )}
        </FormField>
      )}
      <FormField form={form} name="later">
        {({ value, onChange, error }) => (
          <>
            {original || repeat ? null : (
              <TickRow label="Send later" value={Boolean(value)} onChange={(on) => onChange(on ? tomorrow : null)} />
            )}
            {value ? (
              <DueFields labels={['Send on', 'Send at']} hint="On your clock." {...{ value, onChange, error }} />
            ) : null}
          </>
        )}
      </FormField>
    </Panel>
  );
}

/** Everything beyond the short form, folded away until it is asked for or used. */
export function ExtraFields({ form, original }: ExtraFieldsProps): ReactElement {
  const [open, setOpen] = useState(() => original !== undefined || usesExtras(form.getValues()));
  const measure = useWatch({ control: form.control, name: 'measure' });
  const measured = measure ? <Notice message={`You will see whether it worked, by: ${measureName(measure)}.`} /> : null;
  if (!open) {
    return (
      <>
        {measured}
        <Panel>
          <LineItem
            icon={SlidersHorizontal}
            title="More options"
            detail="Steps, proof, approval, repeat and more"
            onPress={() => setOpen(true)}
          />
        </Panel>
      </>
    );
  }
  return (
    <>
      {measured}
      <Panel title="Details">
        <FormField form={form} name="title">
          {(field) => <TextBox label="Title" hint="Left empty, it is the description’s first line." {...field} />}
        </FormField>
        <FormField form={form} name="steps">
          {(field) => <StepsBox {...field} />}
        </FormField>
        <FormField form={form} name="priority">
          {(field) => (
            <ChoiceChips label="Priority" options={PRIORITY_OPTIONS} {...field} value={field.value ?? 'normal'} />
          )}
        </FormField>
        <FormField form={form} name="referenceKeys">
          {({ value = [], onChange }) => (
            <PhotoField label="Reference photos" purpose="assignment" value={value} onChange={onChange} />
          )}
        </FormField>
        <Column gap="none">
          <FormField form={form} name="proofRequired">
            {({ value, onChange }) => (
              <TickRow
                label="Photo proof needed"
                detail="It cannot be finished without a photo"
                {...{ value, onChange }}
              />
            )}
          </FormField>
          <FormField form={form} name="approvalRequired">
            {({ value, onChange }) => (
              <TickRow label="Needs approval" detail="You approve the work or send it back" {...{ value, onChange }} />
            )}
          </FormField>
        </Column>
      </Panel>
      <TimingFields form={form} original={original} />
    </>
  );
}
