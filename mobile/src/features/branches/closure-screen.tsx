import { branchApi, closureSchema } from '@branchline/domain/branches/api';
import { formatClosureDates } from '@branchline/domain/branches/hours-text';
import { countOf } from '@branchline/domain/core/text';
import type { ReactElement } from 'react';
import type { InferType } from 'yup';
import { DraftNotice, FormField, FormFooter } from '@/components/form/form-field';
import { TextBox } from '@/components/form/text-box';
import { useDraftForm } from '@/components/form/use-draft-form';
import { WhenBox } from '@/components/form/when-box';
import { Page } from '@/components/layout/page';
import { Row } from '@/components/ui/flex';
import { flashMessage } from '@/src/lib/feedback';
import { leaveScreen } from '@/src/lib/navigation';
import { saveWrite } from '@/src/lib/queue/writes';
import { chosenTarget } from './branch-actions';
import { TargetField } from './target-field';

export function ClosureScreen(): ReactElement {
  const form = useDraftForm(closureSchema, { target: chosenTarget(), from: '', to: '', note: '' }, 'branches.closure');
  async function save(body: InferType<typeof closureSchema>): Promise<void> {
    const dates = formatClosureDates(body);
    const outcome = await saveWrite(branchApi.addClosure, { body }, { label: `Add closure: ${dates}` });
    if (outcome.state === 'saved')
      flashMessage(`${countOf(outcome.result.changed, 'branch', 'branches')} closed ${dates}`);
    leaveScreen();
  }
  function chooseFirstDay(from: string): void {
    // The last day follows the first until it is set apart: most closures are of one day.
    const { from: earlier, to } = form.getValues();
    if (to === earlier || to < from) form.setValue('to', from);
    form.setValue('from', from, { shouldValidate: form.formState.isSubmitted });
  }
  return (
    <Page
      title="Add closure"
      intro="Closed for whole days, such as a holiday or a refit. Scheduled tasks that nobody has started are excused."
      footer={<FormFooter form={form} label="Save closure" save={save} />}
    >
      <DraftNotice form={form} />
      <FormField form={form} name="target">
        {(field) => <TargetField {...field} />}
      </FormField>
      <Row top gap="md">
        <FormField form={form} name="from">
          {(field) => <WhenBox grow kind="date" label="First day" {...field} onChange={chooseFirstDay} />}
        </FormField>
        <FormField form={form} name="to">
          {(field) => <WhenBox grow kind="date" label="Last day" {...field} />}
        </FormField>
      </Row>
      <FormField form={form} name="note">
        {(field) => <TextBox label="Reason" hint="Shown on the board" {...field} />}
      </FormField>
    </Page>
  );
}
