import { toggled } from '@branchline/domain/core/collections';
import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/flex';
import type { Tint } from '@/src/lib/theme';
import { Labelled, type LabelledProps } from './labelled';

interface ChipsProps<Value> extends LabelledProps {
  options: readonly { value: Value; label: string; tone?: Tint }[];
}

/**
 * One of a few options.
 * @example <ChoiceChips label="Severity" options={SEVERITIES} value={severity} onChange={setSeverity} />
 */
export function ChoiceChips<Value extends string | number>(
  props: ChipsProps<Value> & { value: Value | null | undefined; onChange: (value: Value) => void },
): ReactElement {
  const { options, value, onChange, ...labelled } = props;
  return (
    <Labelled {...labelled}>
      <Row wrap role="radiogroup" aria-label={labelled.label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            tone={option.tone}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Labelled>
  );
}

/**
 * Any number of a few options.
 * @example <MultiChips label="Weekdays" options={WEEKDAYS} value={days} onChange={setDays} />
 */
export function MultiChips<Value extends string | number>(
  props: ChipsProps<Value> & { value: readonly Value[] | undefined; onChange: (values: Value[]) => void },
): ReactElement {
  const { options, value = [], onChange, ...labelled } = props;
  return (
    <Labelled {...labelled}>
      <Row wrap role="group" aria-label={labelled.label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            tone={option.tone}
            selected={value.includes(option.value)}
            onPress={() => onChange(toggled(value, option.value))}
          />
        ))}
      </Row>
    </Labelled>
  );
}
