import { hasRole, HQ } from '@branchline/domain/accounts/roles';
import { CHECKLIST_TYPE_NAMES } from '@branchline/domain/audits/checklist';
import { countOf } from '@branchline/domain/core/text';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { ListPage } from '@/components/layout/list-page';
import { GlyphButton } from '@/components/ui/glyph-button';
import { Panel } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { Segments } from '@/components/ui/segments';
import { Words } from '@/components/ui/words';
import { useActor } from '@/src/lib/session';
import { useChecklists } from './use-checklists';

const VIEWS = [
  { value: 'active', label: 'In use' },
  { value: 'archived', label: 'Archived' },
] as const;

export const addChecklist = (): void => router.push('/checklists/new');

export function ChecklistListScreen(): ReactElement {
  const isHq = hasRole(useActor(), HQ);
  const [view, setView] = useState<'active' | 'archived'>('active');
  const { read, checklists } = useChecklists(view === 'archived');
  return (
    <ListPage
      title="Checklists"
      actions={isHq && <GlyphButton icon={Plus} label="Add checklist" variant="primary" onPress={addChecklist} />}
      header={<Segments options={VIEWS} value={view} onChange={setView} />}
      read={read}
      items={checklists}
      keyOf={(checklist) => checklist.id}
      empty={
        view === 'archived'
          ? { icon: ClipboardList, title: 'No archived checklists' }
          : {
              icon: ClipboardList,
              title: 'No checklists yet',
              message: 'A checklist is what an auditor works through at a branch.',
              action: isHq && { label: 'Add a checklist', onPress: addChecklist },
            }
      }
      renderItem={({ id, name, type, items }) => (
        <Panel
          title={name}
          aside={<Pill label={CHECKLIST_TYPE_NAMES[type]} />}
          onPress={isHq ? () => router.push(`/checklists/${id}`) : undefined}
        >
          <Words tone="soft">
            {countOf(items.length, 'item')} · {items.filter((item) => item.requiresPhoto).length} with a photo
          </Words>
        </Panel>
      )}
    />
  );
}
