import { calendarDate } from '@branchline/domain/core/fields';
import { countOf } from '@branchline/domain/core/text';
import {
  lengthOf,
  periodName,
  resolvePeriod,
  type Period,
  type PeriodChoice,
} from '@branchline/domain/performance/period';
import { useState, type ReactElement } from 'react';
import { object } from 'yup';
import { FormField, FormFooter } from '@/components/form/form-field';
import { useDraftForm } from '@/components/form/use-draft-form';
import { WhenBox } from '@/components/form/when-box';
import { Sheet } from '@/components/layout/sheet';
import { Column, Row } from '@/components/ui/flex';
import { Segments } from '@/components/ui/segments';
import { Words } from '@/components/ui/words';
import { useSlow } from '@/hooks/use-slow';
import { usePeriod } from '../use-period';

const RANGE = 0;
const OPTIONS = [
  ...[7, 28, 90].map((days) => ({ value: days, label: `${days} days` })),
  { value: RANGE, label: 'Range' },
];
const rangeSchema = object({
  from: calendarDate().required('Choose the first day'),
  to: calendarDate().required('Choose the last day'),
});

function RangeForm({ initial, onDone }: { initial?: Period; onDone: (period: Period) => void }): ReactElement {
  const form = useDraftForm(rangeSchema, { ...initial });
  return (
    <>
      <Row top>
        <FormField form={form} name="from">
          {(field) => <WhenBox kind="date" label="First day" grow {...field} />}
        </FormField>
        <FormField form={form} name="to">
          {(field) => <WhenBox kind="date" label="Last day" grow {...field} />}
        </FormField>
      </Row>
      <FormFooter form={form} label="Show these days" save={async (range) => onDone(resolvePeriod(range, range.to))} />
    </>
  );
}

interface Shown {
  period: Period;
  previousPeriod?: Period;
}

/** The last answer stays on screen while another loads, or when offline. It must not pass for the one chosen. */
function Dates({ shown: { period, previousPeriod }, choice }: { shown: Shown; choice: PeriodChoice }): ReactElement {
  const isChosen = choice.days
    ? choice.days === lengthOf(period)
    : choice.from === period.from && choice.to === period.to;
  const isBehind = useSlow(!isChosen);
  const against = previousPeriod ? `, against the ${countOf(lengthOf(previousPeriod), 'day')} before` : '';
  return (
    <Words variant={isBehind ? 'captionStrong' : 'caption'} tone={isBehind ? 'caution' : 'soft'} centred>
      {isBehind ? `Not loaded yet. Still showing ${periodName(period)}` : periodName(period) + against}
    </Words>
  );
}

/** Chooses the period. `shown` holds the dates that the server answered for. */
export function PeriodBar({ shown }: { shown?: Shown }): ReactElement {
  const [choice, setChoice] = usePeriod();
  const [asking, setAsking] = useState(false);
  function chooseRange(period: Period): void {
    setChoice(period);
    setAsking(false);
  }
  return (
    <Column gap="xs">
      <Segments
        options={OPTIONS}
        value={choice.days ?? RANGE}
        onChange={(days) => (days === RANGE ? setAsking(true) : setChoice({ days }))}
      />
      {shown ? <Dates shown={shown} choice={choice} /> : null}
      <Sheet open={asking} onClose={() => setAsking(false)} title="Choose a range">
        <RangeForm initial={shown?.period} onDone={chooseRange} />
      </Sheet>
    </Column>
  );
}
