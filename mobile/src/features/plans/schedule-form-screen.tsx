import { invalidField } from '@branchline/domain/core/refusal';
import { templateApi, templateSchema, type TemplateInput } from '@branchline/domain/plans/api';
import type { SeenTemplate } from '@branchline/domain/plans/records';
import { hasFilter, reachOf, targetOf } from '@branchline/domain/plans/rules';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MultiChips } from '@/components/form/choice-chips';
import { DraftNotice, FormField, FormFooter } from '@/components/form/form-field';
import { TextBox } from '@/components/form/text-box';
import { useDraftForm } from '@/components/form/use-draft-form';
import { ArchiveMenu } from '@/components/layout/archive-menu';
import { Page } from '@/components/layout/page';
import { Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { NotLoaded } from '@/components/ui/read-states';
import { Words } from '@/components/ui/words';
import { TargetField } from '@/src/features/branches/target-field';
import { useBranches } from '@/src/features/branches/use-branches';
import { leaveScreen } from '@/src/lib/navigation';
import { saveWrite } from '@/src/lib/queue/writes';
import { useActor } from '@/src/lib/session';
import { blankSpec, TaskSpecsField } from './components/task-specs-field';
import { describeDays, WEEKDAY_OPTIONS } from './schedule-words';
import { useSchedule } from './use-schedules';

function ScheduleForm({ template, branchId }: { template?: SeenTemplate; branchId?: string }): ReactElement {
  const isHq = useActor().role === 'hq_admin';
  const defaults: TemplateInput = {
    name: template?.name ?? '',
    target: template ? targetOf(template) : { branchIds: branchId ? [branchId] : [] },
    weekdays: template?.weekdays ?? WEEKDAY_OPTIONS.map(({ value }) => value),
    tasks: template?.tasks ?? [blankSpec()],
  };
  const form = useDraftForm(templateSchema, defaults, `schedule.${template?.id ?? 'new'}`);
  const params = { id: template?.id ?? '' };

  async function save(values: TemplateInput): Promise<void> {
    const body = { ...values, ...reachOf(values) };
    if (body.branchIds.length === 0 && !hasFilter(body.target))
      throw invalidField('target', 'Choose at least one branch');
    const options = { label: `Save schedule: ${body.name}` };
    await (template
      ? saveWrite(templateApi.edit, { params, body }, options)
      : saveWrite(templateApi.create, { body }, options));
    leaveScreen('/schedules');
  }
  const menu = template && (
    <ArchiveMenu
      name={template.name}
      archived={template.archived}
      effect="It stops filling daily plans. Tasks that have begun, and their history, are kept."
      save={(archived, label) => saveWrite(templateApi.edit, { params, body: { archived } }, { label })}
    />
  );
  return (
    <Page
      title={template ? 'Edit schedule' : 'New schedule'}
      intro={template && 'Changes reach only future tasks that nobody has touched.'}
      actions={menu}
      footer={<FormFooter form={form} label="Save schedule" save={save} />}
    >
      <DraftNotice form={form} />
      <FormField form={form} name="name">
        {(field) => <TextBox label="Name" placeholder="Opening routine" {...field} />}
      </FormField>
      <FormField form={form} name="target">
        {(field) => (
          <>
            <TargetField {...field} />
            {isHq && hasFilter(field.value ?? {}) ? (
              <Words variant="caption" tone="soft">
                Branches added later get it too.
              </Words>
            ) : null}
          </>
        )}
      </FormField>
      <FormField form={form} name="weekdays">
        {(field) => <MultiChips label="Runs on" options={WEEKDAY_OPTIONS} {...field} />}
      </FormField>
      <TaskSpecsField form={form} />
    </Page>
  );
}

/** For someone whose branches get a schedule that they cannot change. */
function ScheduleOutline({ template }: { template: SeenTemplate }): ReactElement {
  return (
    <Page title={template.name} intro={describeDays(template.weekdays)}>
      <Notice message="Only HQ, or a manager of all its branches, can change this schedule." />
      {template.tasks.map(({ id, title, start, end, steps }) => (
        <Panel key={id} title={title} aside={<Words tone="soft">{`${start}–${end}`}</Words>}>
          {steps.map((step, index) => (
            <Words key={index} tone="soft">{`${index + 1}. ${step}`}</Words>
          ))}
        </Panel>
      ))}
    </Page>
  );
}

export function NewScheduleScreen(): ReactElement {
  const { branchId } = useLocalSearchParams<{ branchId?: string }>();
  const { branches, read } = useBranches();
  if (read.data) return <ScheduleForm branchId={branchId ?? (branches.length === 1 ? branches[0]?.id : undefined)} />;
  return (
    <Page title="New schedule">
      <NotLoaded read={read} />
    </Page>
  );
}

export function EditScheduleScreen(): ReactElement {
  const read = useSchedule(useLocalSearchParams<{ id: string }>().id);
  if (read.data)
    return read.data.editable ? <ScheduleForm template={read.data} /> : <ScheduleOutline template={read.data} />;
  return (
    <Page title="Schedule">
      <NotLoaded read={read} />
    </Page>
  );
}
