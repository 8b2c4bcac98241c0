import { branchApi, hoursSchema } from '@branchline/domain/branches/api';
import { countOf } from '@branchline/domain/core/text';
import type { ReactElement } from 'react';
import type { InferType } from 'yup';
import { DraftNotice, FormField, FormFooter } from '@/components/form/form-field';
import { useDraftForm } from '@/components/form/use-draft-form';
import { Page } from '@/components/layout/page';
import { flashMessage } from '@/src/lib/feedback';
import { leaveScreen } from '@/src/lib/navigation';
import { saveWrite } from '@/src/lib/queue/writes';
import { chosenTarget } from './branch-actions';
import { HoursField, STARTING_HOURS } from './components/hours-field';
import { TargetField } from './target-field';

export function HoursScreen(): ReactElement {
  const form = useDraftForm(hoursSchema, { target: chosenTarget(), hours: STARTING_HOURS }, 'branches.hours');
  async function save(body: InferType<typeof hoursSchema>): Promise<void> {
    const outcome = await saveWrite(branchApi.setHours, { body }, { label: 'Set opening hours' });
    if (outcome.state === 'saved')
      flashMessage(`Hours changed at ${countOf(outcome.result.changed, 'branch', 'branches')}`);
    leaveScreen();
  }
  return (
    <Page
      title="Set opening hours"
      intro="These replace the hours of every branch you choose, each on its own clock."
      footer={<FormFooter form={form} label="Save hours" save={save} />}
    >
      <DraftNotice form={form} />
      <FormField form={form} name="target">
        {(field) => <TargetField {...field} />}
      </FormField>
      <FormField form={form} name="hours">
        {(field) => <HoursField {...field} />}
      </FormField>
    </Page>
  );
}
