import { statusApi } from '@branchline/domain/status/api';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { ListPage } from '@/components/layout/list-page';
import { Panel } from '@/components/ui/panel';
import { useNow } from '@/hooks/use-now';
import { useBranches } from '@/src/features/branches/use-branches';
import { usePagedRead } from '@/src/lib/api/use-read';
import { TimelineLine } from './components/timeline';

export function TimelineScreen({ id }: { id: string }): ReactElement {
  const read = usePagedRead(statusApi.timeline, { params: { id } }, { branchId: id });
  const { nameOf, zoneOf } = useBranches();
  const now = useNow();
  return (
    <ListPage
      title="Timeline"
      label={nameOf(id)}
      read={read}
      items={read.data?.items ?? []}
      keyOf={(entry) => entry.id}
      empty={{ icon: Clock, title: 'Nothing has happened yet' }}
      renderItem={(entry) => (
        <Panel>
          <TimelineLine entry={entry} timeZone={zoneOf(id)} now={now} />
        </Panel>
      )}
    />
  );
}
