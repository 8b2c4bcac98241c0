import type { Colleague } from '@branchline/domain/accounts/records';
import type { BodyOf } from '@branchline/domain/core/endpoint';
import { userApi } from '@branchline/domain/people/api';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { DraftNotice, FormField } from '@/components/form/form-field';
import { TextBox } from '@/components/form/text-box';
import { useDraftForm } from '@/components/form/use-draft-form';
import { CardSubmit } from '@/src/features/accounts/components/card-submit';
import { BranchesPicker } from '@/src/features/branches/branch-picker';
import { saveWrite } from '@/src/lib/queue/writes';
import { useActor } from '@/src/lib/session';
import { RoleField } from './role-field';

export function PersonForm({ person, onSaved }: { person: Colleague; onSaved: () => void }): ReactElement {
  const { id, name, role, branchIds } = person;
  const isHq = useActor().role === 'hq_admin';
  const form = useDraftForm(userApi.edit.body, { name, role, branchIds }, `person.${id}`);
  const needsBranches = useWatch({ control: form.control, name: 'role' }) !== 'hq_admin';
  async function save(values: BodyOf<typeof userApi.edit>): Promise<void> {
    // Only what changed, so that someone else's edit of another field survives.
    const changes = Object.entries(values).filter(
      ([field, value]) => String(value) !== String(person[field as keyof Colleague]),
    );
    if (changes.length > 0) {
      await saveWrite(userApi.edit, { params: { id }, body: Object.fromEntries(changes) }, { label: `Edit ${name}` });
    }
    onSaved();
  }
  return (
    <>
      <DraftNotice form={form} />
      <FormField form={form} name="name">
        {(field) => <TextBox label="Name" autoCapitalize="words" {...field} />}
      </FormField>
      {isHq ? (
        <FormField form={form} name="role">
          {(field) => <RoleField {...field} />}
        </FormField>
      ) : null}
      {isHq && needsBranches ? (
        <FormField form={form} name="branchIds">
          {(field) => (
            <BranchesPicker hint="Leaving a branch releases their open tasks and future shifts there." {...field} />
          )}
        </FormField>
      ) : null}
      <CardSubmit form={form} label="Save" save={save} />
    </>
  );
}
