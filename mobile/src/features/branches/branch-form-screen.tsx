import { hasRole, MANAGERS } from '@branchline/domain/accounts/roles';
import { branchApi, branchSchema } from '@branchline/domain/branches/api';
import type { Branch } from '@branchline/domain/branches/records';
import { changedFields } from '@branchline/domain/core/changed-fields';
import { timeZoneNames } from '@branchline/domain/core/time';
import { useMemo, useState, type ReactElement } from 'react';
import type { InferType } from 'yup';
import { DraftNotice, FormField, FormFooter } from '@/components/form/form-field';
import { PickerBox } from '@/components/form/picker-box';
import { TextBox } from '@/components/form/text-box';
import { useDraftForm } from '@/components/form/use-draft-form';
import { Page } from '@/components/layout/page';
import { Row } from '@/components/ui/flex';
import { NotLoaded } from '@/components/ui/read-states';
import { personOptions, useColleagues } from '@/src/features/people/use-colleagues';
import { useOverview } from '@/src/features/status/use-overview';
import { DEVICE_ZONE } from '@/src/lib/device-zone';
import { leaveScreen } from '@/src/lib/navigation';
import { saveWrite } from '@/src/lib/queue/writes';
import { HoursField } from './components/hours-field';
import { TagsBox } from './components/tags-box';

type Values = InferType<typeof branchSchema>;

const ZONES = timeZoneNames().map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }));

function valuesOf(branch?: Branch): Values {
  const {
    name = '',
    timeZone = DEVICE_ZONE,
    addressText = '',
    tags = [],
    managerId = null,
    hours = null,
  } = branch ?? {};
  return {
    name,
    timeZone,
    addressText,
    tags,
    managerId,
    hours,
    code: branch?.code ?? '',
    region: branch?.region ?? '',
  };
}

function BranchForm({ branch }: { branch?: Branch }): ReactElement {
  const [initial] = useState(() => valuesOf(branch));
  const form = useDraftForm(branchSchema, initial, `branch.${branch?.id ?? 'new'}`);
  const { people } = useColleagues();
  const managers = useMemo(() => personOptions(people.filter((person) => hasRole(person, MANAGERS))), [people]);
  async function save(body: Values): Promise<void> {
    const label = `${branch ? 'Edit' : 'Add'} branch: ${body.name}`;
    if (branch)
      await saveWrite(branchApi.edit, { params: { id: branch.id }, body: changedFields(initial, body) }, { label });
    else await saveWrite(branchApi.create, { body }, { label });
    leaveScreen();
  }
  return (
    <Page
      title={branch ? 'Edit branch' : 'New branch'}
      label={branch?.name}
      footer={<FormFooter form={form} label="Save branch" save={save} />}
    >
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
      <Row top gap="md">
        <FormField form={form} name="code">
          {(field) => (
            <TextBox
              grow
              label="Code"
              hint="For imports and counters"
              autoCapitalize="characters"
              autoCorrect={false}
              {...field}
            />
          )}
        </FormField>
        <FormField form={form} name="region">
          {(field) => <TextBox grow label="Region" {...field} />}
        </FormField>
      </Row>
      <FormField form={form} name="tags">
        {(field) => <TagsBox {...field} />}
      </FormField>
      <FormField form={form} name="managerId">
        {(field) => (
          <PickerBox
            label="Manager"
            options={managers}
            none={{ label: 'No manager yet', onPick: () => field.onChange(null) }}
            {...field}
          />
        )}
      </FormField>
      <FormField form={form} name="hours">
        {(field) => <HoursField {...field} />}
      </FormField>
    </Page>
  );
}

export const NewBranchScreen = (): ReactElement => <BranchForm />;

export function EditBranchScreen({ id }: { id: string }): ReactElement {
  const read = useOverview(id);
  if (read.data) return <BranchForm branch={read.data.branch} />;
  return (
    <Page title="Edit branch">
      <NotLoaded read={read} />
    </Page>
  );
}
