import { toggled } from '@branchline/domain/core/collections';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Sheet } from '@/components/layout/sheet';
import { ActionButton } from '@/components/ui/action-button';
import type { LabelledProps } from './labelled';
import { OpenerBox } from './opener-box';
import { OptionList, type PickOption } from './option-list';

interface PickerProps extends LabelledProps {
  options: readonly PickOption[];
  placeholder?: string;
}

export interface PickerBoxProps extends PickerProps {
  value: string | null | undefined;
  onChange: (value: string) => void;
  /** Adds a first option that stands for no choice, such as "Anyone at the branch". */
  none?: { label: string; onPick: () => void };
}

/**
 * One of many options, from a searchable sheet.
 * @example <PickerBox label="Time zone" options={ZONES} value={zone} onChange={setZone} />
 */
export function PickerBox({
  options,
  value,
  onChange,
  none,
  placeholder = 'Choose',
  ...labelled
}: PickerBoxProps): ReactElement {
  const [open, setOpen] = useState(false);
  const all = none ? [{ value: '', label: none.label }, ...options] : options;
  function pick(picked: string): void {
    setOpen(false);
    if (none && picked === '') none.onPick();
    else onChange(picked);
  }
  const text = all.find((option) => option.value === (value ?? ''))?.label;
  return (
    <>
      <OpenerBox {...labelled} text={text} placeholder={placeholder} icon={ChevronDown} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={labelled.label}>
        <OptionList options={all} selected={[value ?? '']} role="radio" onPick={pick} />
      </Sheet>
    </>
  );
}

export interface MultiPickerBoxProps extends PickerProps {
  value: readonly string[] | undefined;
  onChange: (values: string[]) => void;
}

/** Any number of many options, from a searchable sheet. */
export function MultiPickerBox({
  options,
  value = [],
  onChange,
  placeholder = 'Choose',
  ...labelled
}: MultiPickerBoxProps): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const names = value.slice(0, 2).map((each) => options.find((option) => option.value === each)?.label ?? '…');
  const text = names.join(', ') + (value.length > 2 ? ` and ${value.length - 2} more` : '');
  return (
    <>
      <OpenerBox
        {...labelled}
        text={text || undefined}
        placeholder={placeholder}
        icon={ChevronDown}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={close} title={labelled.label} footer={<ActionButton label="Done" onPress={close} />}>
        <OptionList
          options={options}
          selected={value}
          role="checkbox"
          onPick={(picked) => onChange(toggled(value, picked))}
        />
      </Sheet>
    </>
  );
}
