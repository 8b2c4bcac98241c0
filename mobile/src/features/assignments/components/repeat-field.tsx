import type { AssignmentInput } from '@branchline/domain/assignments/api';
import { WEEKDAY_NAMES } from '@branchline/domain/core/format';
import { addDays, type CalendarDate } from '@branchline/domain/core/time';
import type { ReactElement } from 'react';
import { ChoiceChips, MultiChips } from '@/components/form/choice-chips';
import { PickerBox } from '@/components/form/picker-box';
import { WhenBox } from '@/components/form/when-box';
import { Column } from '@/components/ui/flex';
import { TickRow } from '@/components/ui/tick-row';

type Repeat = AssignmentInput['repeat'];
type Pattern = 'never' | 'daily' | 'weekdays' | 'monthly';

const PATTERNS: { value: Pattern; label: string }[] = [
  { value: 'never', label: 'Never' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekdays', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
];
const WEEKDAYS = WEEKDAY_NAMES.map((name, index) => ({ value: index + 1, label: name.slice(0, 3) }));
const MONTH_DAYS = [
  { value: '31', label: 'The last day' },
  ...Array.from({ length: 30 }, (_, index) => ({ value: String(index + 1), label: `Day ${index + 1}` })),
];

function patternOf(repeat: Repeat): Pattern {
  if (!repeat) return 'never';
  if (repeat.monthDay) return 'monthly';
  return repeat.weekdays ? 'weekdays' : 'daily';
}

interface RepeatFieldProps {
  value: Repeat;
  onChange: (repeat: Repeat) => void;
  error?: string;
  startsOn: CalendarDate;
  /** A repeat that has been sent is paused or cancelled, never made single. */
  mustRepeat: boolean;
}

export function RepeatField({ value, onChange, error, startsOn, mustRepeat }: RepeatFieldProps): ReactElement {
  const until = value?.until ?? null;
  const fresh: Record<Pattern, Repeat> = {
    never: null,
    daily: { until },
    weekdays: { until, weekdays: [1, 2, 3, 4, 5] },
    monthly: { until, monthDay: Number(startsOn.slice(8)) || 1 },
  };
  const change = (part: Repeat): void => onChange({ ...value, ...part });
  return (
    <Column>
      <ChoiceChips
        label="Repeat"
        options={PATTERNS.slice(mustRepeat ? 1 : 0)}
        value={patternOf(value)}
        onChange={(pattern) => onChange(fresh[pattern])}
        hint={value ? 'Branches that join the region or tag later get it too. Closed days are skipped.' : undefined}
        error={error}
      />
      {value?.weekdays ? (
        <MultiChips
          label="On"
          options={WEEKDAYS}
          value={value.weekdays}
          onChange={(weekdays) => change({ weekdays })}
        />
      ) : null}
      {value?.monthDay ? (
        <PickerBox
          label="Day of the month"
          options={MONTH_DAYS}
          value={String(value.monthDay)}
          onChange={(day) => change({ monthDay: Number(day) })}
        />
      ) : null}
      {value ? (
        <TickRow
          label="Stop on a date"
          value={until !== null}
          onChange={(stops) => change({ until: stops ? startsOn && addDays(startsOn, 28) : null })}
        />
      ) : null}
      {until === null ? null : (
        <WhenBox kind="date" label="Last day" value={until} onChange={(date) => change({ until: date })} />
      )}
    </Column>
  );
}
