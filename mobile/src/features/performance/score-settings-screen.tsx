import { sumOf } from '@branchline/domain/core/collections';
import { formatPercent } from '@branchline/domain/core/format';
import { performanceApi } from '@branchline/domain/performance/api';
import { METRIC_NAMES, PARTS, type Part } from '@branchline/domain/performance/measure';
import { DEFAULT_SETTINGS, settingsShape, type ScoreSettings } from '@branchline/domain/performance/settings';
import type { ReactElement } from 'react';
import { useWatch, type Path } from 'react-hook-form';
import { object } from 'yup';
import { DraftNotice, FormField, FormFooter } from '@/components/form/form-field';
import { TextBox } from '@/components/form/text-box';
import { useDraftForm } from '@/components/form/use-draft-form';
import { Page } from '@/components/layout/page';
import { ActionButton } from '@/components/ui/action-button';
import { Row } from '@/components/ui/flex';
import { Panel } from '@/components/ui/panel';
import { NotLoaded } from '@/components/ui/read-states';
import { Words } from '@/components/ui/words';
import { useRead } from '@/src/lib/api/use-read';
import { leaveScreen } from '@/src/lib/navigation';
import { isWriteTo, type QueuedWrite } from '@/src/lib/queue/queued-write';
import { saveWrite } from '@/src/lib/queue/writes';

const FRAME = { label: 'Performance', title: 'Weights and targets' };
const settingsSchema = object(settingsShape);

const withQueuedEdits = (stored: ScoreSettings | undefined, writes: QueuedWrite[]): ScoreSettings | undefined =>
  writes.reduce((settings, write) => {
    if (!settings || !isWriteTo(write, performanceApi.editSettings)) return settings;
    const { weights = settings.weights, targets = settings.targets, fixHours = settings.fixHours } = write.input.body;
    return { weights, targets, fixHours };
  }, stored);

function SettingsForm({ settings }: { settings: ScoreSettings }): ReactElement {
  const form = useDraftForm(settingsSchema, settings, 'performance.settings');
  const weights = useWatch({ control: form.control, name: 'weights' });
  const total = sumOf(PARTS, (part) => Number(weights[part]));
  const shareOf = (part: Part): string | undefined =>
    total > 0 ? `${formatPercent((100 * Number(weights[part])) / total)} of the score` : undefined;
  const box = (name: Path<ScoreSettings>, label: string, group: string, hint?: string): ReactElement => (
    <FormField key={name} form={form} name={name}>
      {({ value, onChange, error }) => (
        <TextBox
          label={label}
          aria-label={`${group}: ${label}`}
          hint={hint}
          error={error}
          grow
          inputMode="numeric"
          value={String(value)}
          // The schema turns the text into a number, or says why it cannot.
          onChange={onChange as (text: unknown) => void}
        />
      )}
    </FormField>
  );
  async function save(body: ScoreSettings): Promise<void> {
    await saveWrite(performanceApi.editSettings, { body }, { label: 'Change the score’s weights and targets' });
    leaveScreen('/performance');
  }
  return (
    <Page
      {...FRAME}
      intro="These apply to every branch, and to past periods too."
      footer={<FormFooter form={form} label="Save" save={save} />}
    >
      <DraftNotice form={form} />
      {PARTS.map((part) => (
        <Panel key={part} title={METRIC_NAMES[part]}>
          <Row top>
            {box(`weights.${part}`, 'Weight', METRIC_NAMES[part], shareOf(part))}
            {box(`targets.${part}`, 'Target', METRIC_NAMES[part], 'Out of 100')}
          </Row>
        </Panel>
      ))}
      <Panel title="Hours to fix an issue">
        <Words tone="soft">An issue resolved within this time counts as fixed in time.</Words>
        <Row top>
          {([3, 2, 1] as const).map((level) => box(`fixHours.severity${level}`, `Severity ${level}`, 'Hours to fix'))}
        </Row>
      </Panel>
      <ActionButton label="Fill in the defaults" variant="link" onPress={() => form.reset(DEFAULT_SETTINGS)} />
    </Page>
  );
}

export function ScoreSettingsScreen(): ReactElement {
  const read = useRead(performanceApi.settings, undefined, { overlay: withQueuedEdits });
  if (read.data) return <SettingsForm key={JSON.stringify(read.data)} settings={read.data} />;
  return (
    <Page {...FRAME}>
      <NotLoaded read={read} />
    </Page>
  );
}
