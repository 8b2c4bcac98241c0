import type { LocalDue } from '@branchline/domain/assignments/records';
import { addDays, wallClock, type Instant } from '@branchline/domain/core/time';
import type { ReactElement } from 'react';
import { WhenBox } from '@/components/form/when-box';
import { Column, Row } from '@/components/ui/flex';
import { Words } from '@/components/ui/words';

const END_OF_DAY = '17:00';

/** The end of today's working day, or of tomorrow's once that is near. */
export function suggestedDue(now: Instant, timeZone: string): LocalDue {
  const { date, hour } = wallClock(now, timeZone);
  return { date: hour < 15 ? date : addDays(date, 1), time: END_OF_DAY };
}

interface DueFieldsProps {
  value: LocalDue;
  onChange: (due: LocalDue) => void;
  labels?: [date: string, time: string];
  hint?: string;
  error?: string;
}

/** A date and a time side by side. */
export function DueFields(props: DueFieldsProps): ReactElement {
  const { value, onChange, labels = ['Due date', 'Due time'], hint, error } = props;
  return (
    <Column gap="xs">
      <Row top>
        <WhenBox
          grow
          kind="date"
          label={labels[0]}
          value={value.date}
          onChange={(date) => onChange({ ...value, date })}
        />
        <WhenBox
          grow
          kind="time"
          label={labels[1]}
          value={value.time}
          onChange={(time) => onChange({ ...value, time })}
        />
      </Row>
      {error || hint ? (
        <Words variant="caption" tone={error ? 'bad' : 'soft'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Words>
      ) : null}
    </Column>
  );
}
