import type { BranchEntry } from '@branchline/domain/branches/records';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormField } from '@/components/form/form-field';
import { PickerBox } from '@/components/form/picker-box';
import { personOptions, useColleagues } from '@/src/features/people/use-colleagues';
import type { AssignmentForm } from '../assignment-form';

const MANAGER = 'manager';

/** Anyone at the branch, its manager, or someone who works at every chosen branch. */
export function AddresseeField({ form, branches }: { form: AssignmentForm; branches: BranchEntry[] }): ReactElement {
  const { control, setValue } = form;
  const [assigneeId, toManager] = useWatch({ control, name: ['assigneeId', 'toManager'] });
  const { people } = useColleagues();
  const candidates = useMemo(
    () => people.filter((person) => branches[0] && branches.every((branch) => person.branchIds.includes(branch.id))),
    [people, branches],
  );
  const isElsewhere = people.length > 0 && assigneeId && !candidates.some((person) => person.id === assigneeId);
  useEffect(() => {
    if (isElsewhere) setValue('assigneeId', null);
  }, [isElsewhere, setValue]);

  const several = branches.length > 1;
  const options = [
    { value: MANAGER, label: several ? 'Each branch’s manager' : 'The branch’s manager' },
    ...personOptions(candidates),
  ];
  function choose(choice: string | null): void {
    setValue('toManager', choice === MANAGER);
    setValue('assigneeId', choice === MANAGER ? null : choice, { shouldValidate: true });
  }
  return (
    <FormField form={form} name="assigneeId">
      {({ error }) => (
        <PickerBox
          label="Assignee"
          options={options}
          none={{ label: several ? 'Anyone at each branch' : 'Anyone at the branch', onPick: () => choose(null) }}
          value={toManager ? MANAGER : assigneeId}
          onChange={choose}
          error={error}
        />
      )}
    </FormField>
  );
}
