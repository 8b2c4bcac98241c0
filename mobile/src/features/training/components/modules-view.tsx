import { countOf } from '@branchline/domain/core/text';
import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { ListPage } from '@/components/layout/list-page';
import { GlyphButton } from '@/components/ui/glyph-button';
import { Panel } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { Words } from '@/components/ui/words';
import { KIND_NAMES, useModules } from '../use-training';

export const addModule = (): void => router.push('/training/modules/new');

export function ModulesView({ switcher }: { switcher: ReactNode }): ReactElement {
  const { read, modules } = useModules();
  const archived = useModules(true).modules.filter(({ id }) => !modules.some((module) => module.id === id));
  return (
    <ListPage
      title="Training"
      actions={<GlyphButton icon={Plus} label="Add module" variant="primary" onPress={addModule} />}
      header={switcher}
      read={read}
      items={[...modules, ...archived]}
      keyOf={(module) => module.id}
      empty={{
        icon: GraduationCap,
        title: 'No modules yet',
        message: 'A module is a video or a text, followed by a quiz.',
        action: { label: 'Add a module', onPress: addModule },
      }}
      renderItem={(module) => (
        <Panel
          title={module.title}
          aside={module.archived && <Pill label="Archived" />}
          onPress={() => router.push(`/training/modules/${module.id}/edit`)}
        >
          <Words tone="soft">
            {KIND_NAMES[module.kind]} · {countOf(module.quiz.length, 'question')} · Pass mark {module.passMark}%
          </Words>
        </Panel>
      )}
    />
  );
}
