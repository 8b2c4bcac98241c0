import { distinct } from '@branchline/domain/core/collections';
import { issueApi, issueSchema, type IssueInput } from '@branchline/domain/issues/api';
import type { Issue } from '@branchline/domain/issues/records';
import { CRITICAL, ISSUE_CATEGORIES } from '@branchline/domain/issues/rules';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ChoiceChips } from '@/components/form/choice-chips';
import { DraftNotice, FormField, FormFooter } from '@/components/form/form-field';
import { TextBox } from '@/components/form/text-box';
import { useDraftForm } from '@/components/form/use-draft-form';
import { Page } from '@/components/layout/page';
import { NotLoaded } from '@/components/ui/read-states';
import { BranchPicker } from '@/src/features/branches/branch-picker';
import { useBranches } from '@/src/features/branches/use-branches';
import { PhotoField } from '@/src/features/media/photo-field';
import { leaveScreen } from '@/src/lib/navigation';
import { newId } from '@/src/lib/new-id';
import { saveWrite } from '@/src/lib/queue/writes';
import { SEVERITY_OPTIONS } from './issue-looks';
import { useIssue } from './use-issues';

async function logIssue(values: IssueInput): Promise<void> {
  const body = { ...values, id: newId() };
  await saveWrite(issueApi.create, { body }, { label: `Log issue: ${body.title}`, photoKeys: body.photoKeys });
  router.replace(`/issues/${body.id}`);
}

/** Sends only the fields that changed, so that a colleague's edit of another field survives. */
async function amendIssue(issue: Issue, values: IssueInput): Promise<void> {
  const body = Object.fromEntries(
    Object.entries(values).filter(([field, value]) => String(value) !== String(issue[field as keyof IssueInput])),
  );
  const photoKeys = values.photoKeys?.filter((key) => !issue.photoKeys.includes(key));
  await saveWrite(
    issueApi.edit,
    { params: { id: issue.id }, body },
    { label: `Edit issue: ${values.title}`, photoKeys },
  );
  leaveScreen(`/issues/${issue.id}`);
}

function IssueForm({ issue, branchId }: { issue?: Issue; branchId?: string }): ReactElement {
  const { nameOf } = useBranches();
  const { title = '', category, severity, description = '', photoKeys = [] } = issue ?? {};
  const draftKey = `issue.${issue?.id ?? branchId ?? 'new'}`;
  const form = useDraftForm(issueSchema, { branchId, title, category, severity, description, photoKeys }, draftKey);
  const categories = distinct([...ISSUE_CATEGORIES, category ?? []].flat()).map((value) => ({ value, label: value }));
  const save = (values: IssueInput): Promise<void> => (issue ? amendIssue(issue, values) : logIssue(values));
  return (
    <Page
      title={issue ? 'Edit issue' : 'Log an issue'}
      label={branchId && nameOf(branchId)}
      footer={<FormFooter form={form} label={issue ? 'Save issue' : 'Log issue'} save={save} />}
    >
      <DraftNotice form={form} />
      {branchId ? null : (
        <FormField form={form} name="branchId">
          {(field) => <BranchPicker {...field} />}
        </FormField>
      )}
      <FormField form={form} name="title">
        {(field) => <TextBox label="Title" placeholder="What is wrong?" {...field} />}
      </FormField>
      <FormField form={form} name="category">
        {(field) => <ChoiceChips label="Category" options={categories} {...field} />}
      </FormField>
      <FormField form={form} name="severity">
        {(field) => (
          <ChoiceChips<number>
            label="Severity"
            options={SEVERITY_OPTIONS}
            hint={
              field.value === CRITICAL ? 'The branch will show Attention, and its manager and HQ are told.' : undefined
            }
            {...field}
          />
        )}
      </FormField>
      <FormField form={form} name="description">
        {(field) => <TextBox label="Description" hint="Optional" multiline {...field} />}
      </FormField>
      <FormField form={form} name="photoKeys">
        {({ value = [], onChange }) => (
          <PhotoField label="Photos" value={value} onChange={onChange} purpose={draftKey} />
        )}
      </FormField>
    </Page>
  );
}

export function NewIssueScreen(): ReactElement {
  const { branches } = useBranches();
  const { branchId = branches.length === 1 ? branches[0]?.id : undefined } = useLocalSearchParams<{
    branchId?: string;
  }>();
  return <IssueForm key={branchId} branchId={branchId} />;
}

export function EditIssueScreen(): ReactElement {
  const read = useIssue(useLocalSearchParams<{ id: string }>().id);
  if (read.data) return <IssueForm issue={read.data} branchId={read.data.branchId} />;
  return (
    <Page title="Edit issue">
      <NotLoaded read={read} />
    </Page>
  );
}
