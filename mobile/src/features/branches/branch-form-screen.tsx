import { branchApi, branchSchema } from '@branchline/domain/branches/api';
import { timeZoneNames } from '@branchline/domain/core/time';
import type { ReactElement } from 'react';
import type { InferType } from 'yup';
import { DraftNotice, FormField, FormFooter } from '@/components/form/form-field';
import { PickerBox } from '@/components/form/picker-box';
import { TextBox } from '@/components/form/text-box';
import { useDraftForm } from '@/components/form/use-draft-form';
import { Page } from '@/components/layout/page';
import { DEVICE_ZONE } from '@/src/lib/device-zone';
import { leaveScreen } from '@/src/lib/navigation';
import { saveWrite } from '@/src/lib/queue/writes';

const ZONES = timeZoneNames().map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }));

export function BranchFormScreen(): ReactElement {
  const form = useDraftForm(branchSchema, { name: '', timeZone: DEVICE_ZONE }, 'branch.new');
  async function save(body: InferType<typeof branchSchema>): Promise<void> {
    await saveWrite(branchApi.create, { body }, { label: `Add branch: ${body.name}` });
    leaveScreen();
  }
  return (
    <Page title="New branch" footer={<FormFooter form={form} label="Save branch" save={save} />}>
      <DraftNotice form={form} />
      <FormField form={form} name="name">
        {(field) => <TextBox label="Name" {...field} />}
      </FormField>
      <FormField form={form} name="addressText">
        {(field) => <TextBox label="Address" {...field} />}
      </FormField>
      <FormField form={form} name="timeZone">
        {(field) => <PickerBox label="Time zone" options={ZONES} {...field} />}
      </FormField>
    </Page>
  );
}
