import { moduleApi, moduleSchema } from '@branchline/domain/training/api';
import { MODULE_KINDS, type ShownModule } from '@branchline/domain/training/records';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceChips } from '@/components/form/choice-chips';
import { DraftNotice, FormField, FormFooter } from '@/components/form/form-field';
import { TextBox } from '@/components/form/text-box';
import { useDraftForm } from '@/components/form/use-draft-form';
import { ArchiveMenu } from '@/components/layout/archive-menu';
import { Page } from '@/components/layout/page';
import { GroupLabel } from '@/components/ui/group-label';
import { NotLoaded } from '@/components/ui/read-states';
import { leaveScreen } from '@/src/lib/navigation';
import { saveWrite } from '@/src/lib/queue/writes';
import { BodyField } from './components/body-field';
import { blankQuestion, QuizFields, type ModuleValues } from './components/quiz-fields';
import { VideoField } from './components/video-field';
import { KIND_NAMES, useOwnModule } from './use-training';

const KINDS = MODULE_KINDS.map((value) => ({ value, label: KIND_NAMES[value] }));

function ModuleForm({ saved }: { saved?: ShownModule }): ReactElement {
  const {
    title = '',
    kind = 'theory',
    videoKey = null,
    body = '',
    quiz = [blankQuestion()],
    passMark = 70,
  } = saved ?? {};
  const defaults = { title, kind, videoKey, body, quiz, passMark };
  const form = useDraftForm(moduleSchema, defaults, `module.${saved?.id ?? 'new'}`);
  const isVideo = useWatch({ control: form.control, name: 'kind' }) === 'video';
  const [uploadPercent, setUploadPercent] = useState<number | null>(null);

  async function save(values: ModuleValues): Promise<void> {
    if (isVideo && uploadPercent !== null) throw new Error('Wait for the video to finish uploading');
    const label = `Save module: ${values.title}`;
    if (saved) await saveWrite(moduleApi.edit, { params: { id: saved.id }, body: values }, { label });
    else await saveWrite(moduleApi.create, { body: values }, { label });
    leaveScreen('/training');
  }
  return (
    <Page
      title={saved ? 'Edit module' : 'New module'}
      actions={
        saved && (
          <ArchiveMenu
            name={saved.title}
            archived={saved.archived}
            effect="It leaves every curriculum. The results of those who took it are kept."
            save={(archived, label) =>
              saveWrite(moduleApi.edit, { params: { id: saved.id }, body: { archived } }, { label })
            }
          />
        )
      }
      footer={<FormFooter form={form} label="Save module" save={save} />}
    >
      <DraftNotice form={form} />
      <FormField form={form} name="title">
        {(field) => <TextBox label="Title" {...field} />}
      </FormField>
      <FormField form={form} name="kind">
        {(field) => <ChoiceChips label="Kind" options={KINDS} {...field} />}
      </FormField>
      {isVideo ? (
        <FormField form={form} name="videoKey">
          {(field) => <VideoField {...field} percent={uploadPercent} onProgress={setUploadPercent} />}
        </FormField>
      ) : null}
      <FormField form={form} name="body">
        {(field) => <BodyField label={isVideo ? 'Text under the video (optional)' : 'Text'} {...field} />}
      </FormField>
      <GroupLabel text="Quiz" />
      <QuizFields form={form} />
      <FormField form={form} name="passMark">
        {({ value, onChange, error }) => (
          <TextBox
            label="Pass mark (%)"
            inputMode="numeric"
            error={error}
            value={String(value)}
            // The schema turns the text into a number, or says what is wrong with it.
            onChange={(text) => onChange(text as unknown as number)}
          />
        )}
      </FormField>
    </Page>
  );
}

export const NewModuleScreen = (): ReactElement => <ModuleForm />;

export function EditModuleScreen({ id }: { id: string }): ReactElement {
  const read = useOwnModule(id);
  if (read.data) return <ModuleForm saved={read.data} />;
  return (
    <Page title="Edit module">
      <NotLoaded read={read} />
    </Page>
  );
}
