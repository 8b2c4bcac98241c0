import { hasRole, HQ } from '@branchline/domain/accounts/roles';
import { auditStartSchema } from '@branchline/domain/audits/api';
import { CHECKLIST_TYPE_NAMES } from '@branchline/domain/audits/checklist';
import type { ChecklistTemplate } from '@branchline/domain/audits/records';
import { invalidField } from '@branchline/domain/core/refusal';
import { countOf } from '@branchline/domain/core/text';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import type { InferType } from 'yup';
import { FormField, FormFooter } from '@/components/form/form-field';
import { PickerBox } from '@/components/form/picker-box';
import { useDraftForm } from '@/components/form/use-draft-form';
import { Page } from '@/components/layout/page';
import { NothingYet, NotLoaded } from '@/components/ui/read-states';
import { BranchPicker } from '@/src/features/branches/branch-picker';
import { useBranches } from '@/src/features/branches/use-branches';
import { addChecklist } from '@/src/features/checklists/checklist-list-screen';
import { useAuditableChecklists } from '@/src/features/checklists/use-checklists';
import { useActor } from '@/src/lib/session';
import { startAudit } from './audit-writes';

const TITLE = 'New audit';
const idIfAlone = (records: { id: string }[]): string | undefined =>
  records.length === 1 ? records[0]?.id : undefined;

function StartForm({ branchId, checklists }: { branchId?: string; checklists: ChecklistTemplate[] }): ReactElement {
  const form = useDraftForm(auditStartSchema, { branchId, templateId: idIfAlone(checklists) });
  const options = checklists.map(({ id, name, type, items }) => ({
    value: id,
    label: name,
    detail: `${CHECKLIST_TYPE_NAMES[type]} · ${countOf(items.length, 'item')}`,
  }));
  async function start(values: InferType<typeof auditStartSchema>): Promise<void> {
    const checklist = checklists.find(({ id }) => id === values.templateId);
    if (!checklist) throw invalidField('templateId', 'That checklist was archived. Choose another.');
    router.replace(`/audits/${await startAudit(values.branchId, checklist)}`);
  }
  return (
    <Page
      title={TITLE}
      intro="An audit saves as you go, and works without a connection."
      footer={<FormFooter form={form} label="Start audit" save={start} />}
    >
      <FormField form={form} name="branchId">
        {(field) => <BranchPicker {...field} />}
      </FormField>
      <FormField form={form} name="templateId">
        {(field) => <PickerBox label="Checklist" placeholder="Choose a checklist" options={options} {...field} />}
      </FormField>
    </Page>
  );
}

export function AuditStartScreen({ branchId }: { branchId?: string }): ReactElement {
  const isHq = hasRole(useActor(), HQ);
  const directory = useBranches();
  const { read, checklists } = useAuditableChecklists();
  const unloaded = [read, directory.read].find(({ data }) => data === undefined);
  if (!unloaded && checklists.length > 0) {
    return <StartForm branchId={branchId ?? idIfAlone(directory.branches)} checklists={checklists} />;
  }
  return (
    <Page title={TITLE}>
      {unloaded ? (
        <NotLoaded read={unloaded} />
      ) : (
        <NothingYet
          icon={ClipboardList}
          title="No checklists yet"
          message={isHq ? 'An audit follows a checklist.' : 'An audit follows a checklist. Ask HQ to add one.'}
          action={isHq && { label: 'Add a checklist', onPress: addChecklist }}
        />
      )}
    </Page>
  );
}
