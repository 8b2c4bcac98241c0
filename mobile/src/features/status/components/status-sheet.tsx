import type { Branch, BranchStatus } from '@branchline/domain/branches/records';
import { calendarDate, wallTime } from '@branchline/domain/core/fields';
import { invalidField } from '@branchline/domain/core/refusal';
import { addTime, HOUR, instantAt, toInstant, wallClock } from '@branchline/domain/core/time';
import { handStatusSchema, statusApi } from '@branchline/domain/status/api';
import { STATUS_NAMES, type BoardRow } from '@branchline/domain/status/records';
import { formatComing, handSetFields } from '@branchline/domain/status/standing';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { object, type InferType } from 'yup';
import { ChoiceChips } from '@/components/form/choice-chips';
import { FormField, FormFooter } from '@/components/form/form-field';
import { TextBox } from '@/components/form/text-box';
import { useDraftForm } from '@/components/form/use-draft-form';
import { WhenBox } from '@/components/form/when-box';
import { Sheet } from '@/components/layout/sheet';
import { Row } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import { TickRow } from '@/components/ui/tick-row';
import { useNow } from '@/hooks/use-now';
import { saveWrite } from '@/src/lib/queue/writes';
import { STATUS_TINTS } from '../row-words';

const CHOICES = (['open', 'closed', 'attention'] as const).map((value) => ({
  value,
  label: STATUS_NAMES[value],
  tone: STATUS_TINTS[value],
}));

const formSchema = handStatusSchema.pick(['status', 'note']).shape({
  end: object({ date: calendarDate().required('Choose a day'), time: wallTime().required('Choose a time') }).nullable(),
});

function lastsWithoutEnd(branch: Branch, status: BranchStatus, now: string): string {
  const until = handSetFields(branch, { status, note: '', by: '', at: now, until: null }).handSet?.until;
  if (!until) return 'Otherwise it lasts until someone changes it';
  return `Otherwise opening hours take over at ${formatComing(until, branch.timeZone, wallClock(now, branch.timeZone).date)}`;
}

export function StatusSheet({
  branch,
  row,
  onClose,
}: {
  branch: Branch;
  row: BoardRow;
  onClose: () => void;
}): ReactElement {
  const now = useNow();
  const suggested = row.status === 'open' ? 'closed' : 'open';
  const form = useDraftForm(formSchema, { status: suggested, note: '', end: null }, `status.${branch.id}`);
  const status = useWatch({ control: form.control, name: 'status' });
  const inTwoHours = wallClock(addTime(now, 2 * HOUR), branch.timeZone);

  async function save({ end, ...fields }: InferType<typeof formSchema>): Promise<void> {
    const until = end ? instantAt(end.date, end.time, branch.timeZone) : undefined;
    if (until && until <= toInstant(Date.now())) throw invalidField('end', 'Choose an end that is still to come');
    const label = `Set ${branch.name} to ${fields.status}`;
    await saveWrite(statusApi.set, { params: { id: branch.id }, body: { ...fields, until } }, { label });
    onClose();
  }
  return (
    <Sheet
      open
      onClose={onClose}
      title="Set status"
      footer={<FormFooter form={form} label="Save status" save={save} />}
    >
      <FormField form={form} name="status">
        {(field) => <ChoiceChips label="Status" options={CHOICES} {...field} />}
      </FormField>
      {status !== 'attention' && row.causes.some((cause) => cause.kind !== 'hand') ? (
        <Notice message="It goes on showing Attention until its issues and audits are cleared." />
      ) : null}
      <FormField form={form} name="note">
        {(field) => <TextBox label="Note" hint="Shown on the board and the timeline" {...field} />}
      </FormField>
      <FormField form={form} name="end">
        {({ value, onChange, error }) => (
          <>
            <TickRow
              label="End at a set time"
              detail={value ? 'On the branch’s clock' : lastsWithoutEnd(branch, status, now)}
              value={Boolean(value)}
              onChange={(ends) => onChange(ends ? { date: inTwoHours.date, time: inTwoHours.time } : null)}
            />
            {value ? (
              <Row top gap="md">
                <WhenBox
                  grow
                  kind="date"
                  label="End day"
                  value={value.date}
                  onChange={(date) => onChange({ ...value, date })}
                />
                <WhenBox
                  grow
                  kind="time"
                  label="End time"
                  value={value.time}
                  error={error}
                  onChange={(time) => onChange({ ...value, time })}
                />
              </Row>
            ) : null}
          </>
        )}
      </FormField>
    </Sheet>
  );
}
