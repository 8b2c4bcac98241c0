import { assignmentApi } from '@branchline/domain/assignments/api';
import type { Assignment } from '@branchline/domain/assignments/records';
import { branchesInTarget } from '@branchline/domain/branches/target';
import { changedFields } from '@branchline/domain/core/changed-fields';
import { invalidField } from '@branchline/domain/core/refusal';
import { countOf } from '@branchline/domain/core/text';
import { validated } from '@branchline/domain/core/validate';
import { titleFor } from '@branchline/domain/tasks/state';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { DraftNotice, FormField, FormFooter } from '@/components/form/form-field';
import { TextBox } from '@/components/form/text-box';
import { useDraftForm } from '@/components/form/use-draft-form';
import { Page } from '@/components/layout/page';
import { Notice } from '@/components/ui/notice';
import { NotLoaded } from '@/components/ui/read-states';
import { useNow } from '@/hooks/use-now';
import { TargetField } from '@/src/features/branches/target-field';
import { useBranches } from '@/src/features/branches/use-branches';
import { flashMessage } from '@/src/lib/feedback';
import { leaveScreen } from '@/src/lib/navigation';
import { newId } from '@/src/lib/new-id';
import { saveWrite } from '@/src/lib/queue/writes';
import { formSchema, toFormValues, toRequest, type FormValues } from './assignment-form';
import { AddresseeField } from './components/addressee-field';
import { DueFields, suggestedDue } from './components/due-fields';
import { ExtraFields } from './components/extra-fields';
import { ReadinessPanel } from './components/readiness-panel';
import { PREFILLED_DRAFT, prefilledFields } from './compose';
import { useAssignment } from './use-assignments';

async function send(values: FormValues): Promise<void> {
  const body = { ...toRequest(values), id: newId() };
  const options = { label: `Assign: ${titleFor(body)}`, photoKeys: body.referenceKeys };
  const { state } = await saveWrite(assignmentApi.create, { body }, options);
  if (state !== 'queued') flashMessage(body.repeat || body.sendAt ? 'Scheduled' : 'Sent');
  router.replace(`/assignments/${body.id}`);
}

async function saveChanges(original: Assignment, values: FormValues): Promise<void> {
  const before = { ...toRequest(validated(formSchema, toFormValues(original))), title: original.title };
  const changes = changedFields(before, { ...toRequest(values), title: titleFor(values) });
  const body = validated(assignmentApi.edit.body, changes);
  const options = { label: `Edit: ${original.title}`, photoKeys: body.referenceKeys };
  await saveWrite(assignmentApi.edit, { params: { id: original.id }, body }, options);
  leaveScreen(`/assignments/${original.id}`);
}

interface ComposerProps {
  defaults: FormValues;
  draftKey: string;
  /** Set when editing. Who it is for is then fixed. */
  original?: Assignment;
}

function Composer({ defaults, draftKey, original }: ComposerProps): ReactElement {
  const form = useDraftForm(formSchema, defaults, draftKey);
  const [target, repeat, later] = useWatch({ control: form.control, name: ['target', 'repeat', 'later'] });
  const { branches } = useBranches();
  const reached = useMemo(() => branchesInTarget(branches, target), [branches, target]);

  async function save(values: FormValues): Promise<void> {
    if (original) return saveChanges(original, values);
    if (reached.length === 0) throw invalidField('target', 'Choose at least one branch');
    return send(values);
  }
  const verb = repeat || later ? 'Schedule' : 'Send';
  const reach =
    reached.length > 1 ? `${verb === 'Send' ? 'to' : 'for'} ${countOf(reached.length, 'branch', 'branches')}` : 'task';
  return (
    <Page
      title={original ? 'Edit assignment' : 'Assign task'}
      intro={original?.sentAt ? 'Changes reach the branches that have not finished. Finished work is kept.' : undefined}
      footer={<FormFooter form={form} label={original ? 'Save changes' : `${verb} ${reach}`} save={save} />}
    >
      <DraftNotice form={form} />
      {branches.length === 0 ? (
        <Notice tone="caution" message="You need a branch before you can assign a task." />
      ) : null}
      <FormField form={form} name="description">
        {(field) => <TextBox label="Description" placeholder="What needs doing?" multiline {...field} />}
      </FormField>
      {original ? null : (
        <>
          <FormField form={form} name="target">
            {(field) => <TargetField {...field} />}
          </FormField>
          <AddresseeField form={form} branches={reached} />
        </>
      )}
      <FormField form={form} name="due">
        {({ onChange, ...field }) => (
          <DueFields
            {...field}
            labels={repeat ? ['Starts on', 'Due time'] : undefined}
            hint={reached.length > 1 ? 'On each branch’s own clock.' : undefined}
            onChange={(due) => {
              form.setValue('moves', []);
              onChange(due);
            }}
          />
        )}
      </FormField>
      {original || reached.length === 0 ? null : <ReadinessPanel form={form} />}
      <ExtraFields form={form} original={original} />
    </Page>
  );
}

export function NewAssignmentScreen(): ReactElement {
  const { branchId, prefilled } = useLocalSearchParams<{ branchId?: string; prefilled?: string }>();
  const { branches, zoneOf, read } = useBranches();
  const now = useNow();
  if (read.data === undefined) {
    return (
      <Page title="Assign task">
        <NotLoaded read={read} />
      </Page>
    );
  }
  const onlyId = branchId ?? (branches.length === 1 ? branches[0]?.id : undefined);
  const defaults = {
    target: onlyId ? { branchIds: [onlyId] } : {},
    due: suggestedDue(now, zoneOf(onlyId)),
    ...(prefilled && prefilledFields()),
  };
  return <Composer defaults={defaults} draftKey={prefilled ? PREFILLED_DRAFT : `assignment.new.${branchId ?? ''}`} />;
}

export function EditAssignmentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useAssignment(id);
  if (read.data)
    return <Composer defaults={toFormValues(read.data)} draftKey={`assignment.${id}`} original={read.data} />;
  return (
    <Page title="Edit assignment">
      <NotLoaded read={read} />
    </Page>
  );
}
