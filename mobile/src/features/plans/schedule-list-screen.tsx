import { hasRole, MANAGERS } from '@branchline/domain/accounts/roles';
import { compareNames, countOf, foldText, searchFor } from '@branchline/domain/core/text';
import { router, useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import { ListPage } from '@/components/layout/list-page';
import { GlyphButton } from '@/components/ui/glyph-button';
import { Panel } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { Words } from '@/components/ui/words';
import { useBranches } from '@/src/features/branches/use-branches';
import { useActor } from '@/src/lib/session';
import { describeDays, describeReach } from './schedule-words';
import { useSchedules } from './use-schedules';

const addSchedule = (): void => router.push('/schedules/new');

export function ScheduleListScreen(): ReactElement {
  const mayAdd = hasRole(useActor(), MANAGERS);
  const { branchId } = useLocalSearchParams<{ branchId?: string }>();
  const { nameOf } = useBranches();
  const [query, setQuery] = useState('');
  const [archived, setArchived] = useState(false);
  const read = useSchedules(archived, branchId);
  const matches = searchFor(query);
  const items = (read.data?.items ?? [])
    .filter(
      (template) =>
        template.archived === archived && matches(foldText(`${template.name} ${describeReach(template, nameOf)}`)),
    )
    .sort((a, b) => compareNames(a.name, b.name));
  const toggle = (
    <GlyphButton
      icon={Archive}
      label={archived ? 'Show schedules in use' : 'Show archived schedules'}
      variant={archived ? 'active' : 'plain'}
      onPress={() => setArchived(!archived)}
    />
  );
  return (
    <ListPage
      title={archived ? 'Archived schedules' : 'Schedules'}
      actions={mayAdd ? <GlyphButton icon={Plus} label="New schedule" variant="primary" onPress={addSchedule} /> : null}
      search={{ label: 'Search schedules', value: query, onChange: setQuery, beside: toggle }}
      read={read}
      items={items}
      keyOf={(template) => template.id}
      renderItem={(template) => (
        <Panel
          title={template.name}
          aside={<Pill label={countOf(template.tasks.length, 'task')} />}
          onPress={() => router.push(`/schedules/${template.id}`)}
        >
          <Words tone="soft">
            {describeDays(template.weekdays)} · {describeReach(template, nameOf)}
          </Words>
        </Panel>
      )}
      empty={
        archived
          ? { icon: Archive, title: 'Nothing is archived' }
          : {
              icon: Repeat,
              title: 'No schedules yet',
              message: 'Write a routine once, and it fills each branch’s daily plan.',
              action: mayAdd && { label: 'Add a schedule', onPress: addSchedule },
            }
      }
    />
  );
}
