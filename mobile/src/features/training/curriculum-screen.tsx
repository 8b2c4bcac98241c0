import { ROLE_NAMES, ROLES, type Role } from '@branchline/domain/accounts/roles';
import { indexById, toggled } from '@branchline/domain/core/collections';
import { curriculumApi, curriculumSchema } from '@branchline/domain/training/api';
import type { Curriculum, ShownModule } from '@branchline/domain/training/records';
import { Redirect } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { DraftNotice, FormField, FormFooter } from '@/components/form/form-field';
import { OrderButtons } from '@/components/form/order-buttons';
import { MultiPickerBox } from '@/components/form/picker-box';
import { useDraftForm } from '@/components/form/use-draft-form';
import { Page } from '@/components/layout/page';
import { Column, Row } from '@/components/ui/flex';
import { GlyphButton } from '@/components/ui/glyph-button';
import { Panel } from '@/components/ui/panel';
import { NothingYet, NotLoaded } from '@/components/ui/read-states';
import { Words } from '@/components/ui/words';
import { leaveScreen } from '@/src/lib/navigation';
import { saveWrite } from '@/src/lib/queue/writes';
import { addModule } from './components/modules-view';
import { KIND_NAMES, useCurricula, useModules } from './use-training';

const titleFor = (role: Role): string => `${ROLE_NAMES[role]} curriculum`;

function CurriculumForm(props: { role: Role; saved?: Curriculum; modules: ShownModule[] }): ReactElement {
  const { role, saved, modules } = props;
  const byId = indexById(modules);
  const inUse = saved?.moduleIds.filter((id) => byId.has(id)) ?? [];
  const form = useDraftForm(curriculumSchema, { role, moduleIds: inUse }, `curriculum.${role}`);
  const options = modules.map(({ id, title, kind }) => ({ value: id, label: title, detail: KIND_NAMES[kind] }));

  async function save({ moduleIds }: { moduleIds: string[] }): Promise<void> {
    const label = `Save the ${titleFor(role)}`;
    if (saved) await saveWrite(curriculumApi.edit, { params: { id: saved.id }, body: { moduleIds } }, { label });
    else await saveWrite(curriculumApi.create, { body: { role, moduleIds } }, { label });
    leaveScreen('/training');
  }
  return (
    <Page
      title={titleFor(role)}
      intro="Everyone with this role sees these modules, in this order."
      footer={<FormFooter form={form} label="Save curriculum" save={save} />}
    >
      <DraftNotice form={form} />
      <FormField form={form} name="moduleIds">
        {({ value: ids, onChange, error }) => (
          <>
            <MultiPickerBox label="Modules" options={options} value={ids} onChange={onChange} error={error} />
            {ids.length > 0 ? (
              <Panel>
                {ids.map((id, index) => {
                  const title = byId.get(id)?.title ?? 'An archived module';
                  return (
                    <Row key={id} gap="none">
                      <Column grow>
                        <Words variant="strong">
                          {index + 1}. {title}
                        </Words>
                      </Column>
                      <OrderButtons name={title} items={ids} index={index} onChange={onChange} />
                      <GlyphButton icon={X} label={`Remove ${title}`} onPress={() => onChange(toggled(ids, id))} />
                    </Row>
                  );
                })}
              </Panel>
            ) : null}
          </>
        )}
      </FormField>
    </Page>
  );
}

export function CurriculumScreen({ roleName }: { roleName: string }): ReactElement {
  const curricula = useCurricula();
  const { read, modules } = useModules();
  const role = ROLES.find((each) => each === roleName);
  if (!role) return <Redirect href="/training" />;
  const unloaded = [curricula, read].find(({ data }) => data === undefined);
  if (!unloaded && modules.length > 0) {
    const saved = curricula.data?.items.find((curriculum) => curriculum.role === role);
    return <CurriculumForm key={saved?.moduleIds.join()} role={role} saved={saved} modules={modules} />;
  }
  return (
    <Page title={titleFor(role)}>
      {unloaded ? (
        <NotLoaded read={unloaded} />
      ) : (
        <NothingYet
          icon={GraduationCap}
          title="No modules to choose from"
          action={{ label: 'Add a module', onPress: addModule }}
        />
      )}
    </Page>
  );
}
