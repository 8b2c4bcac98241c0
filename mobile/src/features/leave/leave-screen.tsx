import { hasRole, MANAGERS } from '@branchline/domain/accounts/roles';
import type { Listing } from '@branchline/domain/core/endpoint';
import { localDate } from '@branchline/domain/core/time';
import { leaveApi } from '@branchline/domain/workforce/api';
import type { LeaveRequest } from '@branchline/domain/workforce/records';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useCallback, useState, type ReactElement } from 'react';
import { ListPage } from '@/components/layout/list-page';
import { GlyphButton } from '@/components/ui/glyph-button';
import { Segments } from '@/components/ui/segments';
import { useNow } from '@/hooks/use-now';
import { useBranches } from '@/src/features/branches/use-branches';
import { usePagedRead } from '@/src/lib/api/use-read';
import type { QueuedWrite } from '@/src/lib/queue/queued-write';
import { useActor } from '@/src/lib/session';
import { LeaveCard } from './components/leave-card';
import { RequestSheet } from './components/request-sheet';
import { withQueuedLeave } from './leave-overlay';

const VIEWS = [
  { value: 'waiting', label: 'To decide' },
  { value: 'all', label: 'Everyone' },
  { value: 'own', label: 'Mine' },
] as const;

export function LeaveScreen(): ReactElement {
  const actor = useActor();
  const decides = hasRole(actor, MANAGERS);
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>(decides ? 'waiting' : 'own');
  const [asking, setAsking] = useState(false);
  const today = localDate(useNow(), useBranches().zoneOf(actor.branchIds[0]));
  const overlay = useCallback(
    (list: Listing<LeaveRequest> | undefined, writes: QueuedWrite[]) => withQueuedLeave(list, writes, actor.id),
    [actor.id],
  );
  const query = { waiting: { state: 'pending' as const }, all: {}, own: { userId: actor.id } }[view];
  const read = usePagedRead(leaveApi.list, { query }, { overlay });
  const items = (read.data?.items ?? []).filter(
    ({ state, userId }) => view !== 'waiting' || (state === 'pending' && userId !== actor.id),
  );
  const ask = { label: 'Request leave', onPress: () => setAsking(true) };
  return (
    <>
      <ListPage
        title="Leave"
        actions={<GlyphButton icon={Plus} variant="primary" {...ask} />}
        header={decides && <Segments options={VIEWS} value={view} onChange={setView} />}
        read={read}
        items={items}
        keyOf={(request) => request.id}
        renderItem={(request) => <LeaveCard key={request.id} request={request} today={today} />}
        empty={
          view === 'waiting'
            ? { icon: TreePalm, title: 'Nothing to decide', message: 'You get an alert when someone asks for leave.' }
            : {
                icon: TreePalm,
                title: 'No leave yet',
                message: 'Ask for days off, and get an alert with the answer.',
                action: ask,
              }
        }
      />
      {asking ? <RequestSheet today={today} onSent={() => setView('own')} onClose={() => setAsking(false)} /> : null}
    </>
  );
}
