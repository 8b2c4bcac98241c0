import { useMemo, type ReactElement } from 'react';
import type { PickOption } from '@/components/form/option-list';
import { MultiPickerBox, PickerBox, type MultiPickerBoxProps, type PickerBoxProps } from '@/components/form/picker-box';
import { useBranches } from './use-branches';

type Preset<Props> = Omit<Props, 'options' | 'label'> & { label?: string };

function useBranchOptions(): PickOption[] {
  const { branches } = useBranches();
  return useMemo(
    () =>
      branches.map(({ id, name, code, region }) => ({
        value: id,
        label: name,
        detail: [region, code].filter(Boolean).join(' · '),
      })),
    [branches],
  );
}

export function BranchPicker(props: Preset<PickerBoxProps>): ReactElement {
  return <PickerBox label="Branch" placeholder="Choose a branch" options={useBranchOptions()} {...props} />;
}

export function BranchesPicker(props: Preset<MultiPickerBoxProps>): ReactElement {
  return <MultiPickerBox label="Branches" placeholder="Choose branches" options={useBranchOptions()} {...props} />;
}
