import { ISSUE_CATEGORIES } from '@branchline/domain/issues/rules';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { ChoiceChips } from '@/components/form/choice-chips';
import { Sheet } from '@/components/layout/sheet';
import { ActionButton } from '@/components/ui/action-button';
import { GlyphButton } from '@/components/ui/glyph-button';
import { SEVERITY_OPTIONS } from '../issue-looks';

/** 0 and the empty text stand for any. */
export interface IssueChoices {
  severity: number;
  category: string;
}
export const ANY_ISSUE: IssueChoices = { severity: 0, category: '' };

const SEVERITIES = [{ value: 0, label: 'Any' }, ...SEVERITY_OPTIONS];
const CATEGORIES = [{ value: '', label: 'Any' }, ...ISSUE_CATEGORIES.map((value) => ({ value, label: value }))];

export function IssueFilters({
  value,
  onChange,
}: {
  value: IssueChoices;
  onChange: (choices: IssueChoices) => void;
}): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const variant = value.severity || value.category ? 'active' : 'plain';
  return (
    <>
      <GlyphButton icon={SlidersHorizontal} label="Filter issues" variant={variant} onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        onClose={close}
        title="Filter issues"
        footer={<ActionButton label="Show issues" onPress={close} />}
      >
        <ChoiceChips<number>
          label="Severity"
          options={SEVERITIES}
          value={value.severity}
          onChange={(severity) => onChange({ ...value, severity })}
        />
        <ChoiceChips
          label="Category"
          options={CATEGORIES}
          value={value.category}
          onChange={(category) => onChange({ ...value, category })}
        />
      </Sheet>
    </>
  );
}
