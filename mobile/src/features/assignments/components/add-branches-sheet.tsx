import { assignmentApi } from '@branchline/domain/assignments/api';
import type { Assignment } from '@branchline/domain/assignments/records';
import type { ReactElement } from 'react';
import { FormField, FormFooter } from '@/components/form/form-field';
import { useDraftForm } from '@/components/form/use-draft-form';
import { Sheet } from '@/components/layout/sheet';
import { Words } from '@/components/ui/words';
import { TargetField } from '@/src/features/branches/target-field';
import { saveWrite } from '@/src/lib/queue/writes';

const schema = assignmentApi.addBranches.body.pick(['target']);

export function AddBranchesSheet({
  assignment,
  onClose,
}: {
  assignment: Assignment;
  onClose: () => void;
}): ReactElement {
  const { id, title } = assignment;
  const form = useDraftForm(schema, { target: {} });
  const save: Parameters<typeof form.submit>[0] = (body) =>
    saveWrite(assignmentApi.addBranches, { params: { id }, body }, { label: `Add branches: ${title}` }).then(onClose);
  return (
    <Sheet
      open
      onClose={onClose}
      title="Add branches"
      footer={<FormFooter form={form} label="Add branches" save={save} />}
    >
      <Words tone="soft">Branches that already have it do not get it again.</Words>
      <FormField form={form} name="target">
        {(field) => <TargetField {...field} />}
      </FormField>
    </Sheet>
  );
}
