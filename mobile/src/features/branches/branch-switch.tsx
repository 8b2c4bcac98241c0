import Store from 'lucide-react-native/icons/store';
import { useState, type ReactElement } from 'react';
import { OptionList } from '@/components/form/option-list';
import { Sheet } from '@/components/layout/sheet';
import { GlyphButton } from '@/components/ui/glyph-button';
import { useBranches } from './use-branches';

interface BranchSwitchProps {
  /** Empty stands for all branches. */
  value: string;
  onChange: (branchId: string) => void;
  offerAll?: boolean;
}

/** A top-bar button that chooses which branch a screen shows. It is left out when there is no choice. */
export function BranchSwitch({ value, onChange, offerAll }: BranchSwitchProps): ReactElement | null {
  const [open, setOpen] = useState(false);
  const { branches } = useBranches();
  if (branches.length < (offerAll ? 1 : 2)) return null;
  const options = () => [
    ...(offerAll ? [{ value: '', label: 'All branches' }] : []),
    ...branches.map(({ id, name, region }) => ({ value: id, label: name, detail: region ?? undefined })),
  ];
  function pick(branchId: string): void {
    setOpen(false);
    onChange(branchId);
  }
  return (
    <>
      <GlyphButton icon={Store} label="Choose branch" onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title="Branch">
        {open ? <OptionList options={options()} selected={[value]} role="radio" onPick={pick} /> : null}
      </Sheet>
    </>
  );
}
