import { formatMoment } from '@branchline/domain/core/format';
import { invalidField } from '@branchline/domain/core/refusal';
import { instantAt, wallClock, type Instant } from '@branchline/domain/core/time';
import { clockApi, correctionFormSchema } from '@branchline/domain/workforce/api';
import { correctionProblem } from '@branchline/domain/workforce/clock';
import type { ReactElement } from 'react';
import type { InferType } from 'yup';
import { FormField, FormFooter } from '@/components/form/form-field';
import { useDraftForm } from '@/components/form/use-draft-form';
import { WhenBox } from '@/components/form/when-box';
import { Sheet } from '@/components/layout/sheet';
import { Row } from '@/components/ui/flex';
import { Words } from '@/components/ui/words';
import { useNow } from '@/hooks/use-now';
import { saveWrite } from '@/src/lib/queue/writes';

interface CorrectionSheetProps {
  clockIn: { id: string; at: Instant };
  /** Suggested as the time of leaving. */
  shiftEnd?: Instant | null;
  timeZone: string;
  onClose: () => void;
}

export function CorrectionSheet({ clockIn, shiftEnd, timeZone, onClose }: CorrectionSheetProps): ReactElement {
  const now = useNow();
  const { date, time } = wallClock(shiftEnd ?? clockIn.at, timeZone);
  const form = useDraftForm(correctionFormSchema, { date, time: shiftEnd ? time : '' }, `clock-out.${clockIn.id}`);
  async function save(values: InferType<typeof correctionFormSchema>): Promise<void> {
    const outAt = instantAt(values.date, values.time, timeZone);
    const problem = correctionProblem(clockIn.at, outAt, new Date().toISOString());
    if (problem) throw invalidField('time', problem);
    await saveWrite(
      clockApi.correct,
      { params: { id: clockIn.id }, body: { outAt } },
      { label: 'Correct a clock-out' },
    );
    onClose();
  }
  return (
    <Sheet
      open
      onClose={onClose}
      title="Correct the clock-out"
      footer={<FormFooter form={form} label="Save clock-out" save={save} />}
    >
      <Words tone="soft">
        Clocked in: {formatMoment(clockIn.at, timeZone, now)}. The correction is logged with your name.
      </Words>
      <Row top>
        <FormField form={form} name="date">
          {(field) => <WhenBox kind="date" label="Left on" grow {...field} />}
        </FormField>
        <FormField form={form} name="time">
          {(field) => <WhenBox kind="time" label="Left at" grow {...field} />}
        </FormField>
      </Row>
    </Sheet>
  );
}
