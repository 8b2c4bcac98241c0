import type { Colleague } from '@branchline/domain/accounts/records';
import { hasRole, MANAGERS } from '@branchline/domain/accounts/roles';
import type { Invite } from '@branchline/domain/people/records';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { ListPage } from '@/components/layout/list-page';
import { Page } from '@/components/layout/page';
import { GlyphButton } from '@/components/ui/glyph-button';
import { NothingYet } from '@/components/ui/read-states';
import { Segments } from '@/components/ui/segments';
import { useNow } from '@/hooks/use-now';
import { useBranches } from '@/src/features/branches/use-branches';
import { PersonCard } from '@/src/features/performance/person-card';
import { useActor } from '@/src/lib/session';
import { InviteSheet } from './components/invite-sheet';
import { RosterCard } from './components/roster-card';
import { WorkforceLinks } from './components/workforce-links';
import { describePost } from './use-roster';
import { useRosterRows, type RosterView } from './use-roster-rows';

const invite = (): void => router.push('/people/invite');
const openPerson = (id: string): void => router.push(`/people/${id}`);

function Roster(): ReactElement {
  const actor = useActor();
  const mayInvite = hasRole(actor, MANAGERS);
  const now = useNow();
  const { nameOf } = useBranches();
  const [query, setQuery] = useState('');
  const [wanted, setWanted] = useState<RosterView>('team');
  const [opened, setOpened] = useState<Invite>();
  const { read, rows, views, view } = useRosterRows(wanted, query);

  function renderRow(row: Colleague | Invite): ReactElement {
    const detail = describePost(row, nameOf);
    if ('name' in row) {
      const badge = row.id === actor.id ? ({ label: 'You', tone: 'accent' } as const) : undefined;
      return <RosterCard title={row.name} detail={detail} badge={badge} onPress={() => openPerson(row.id)} />;
    }
    const badge = row.expiresAt <= now ? ({ label: 'Expired', tone: 'caution' } as const) : undefined;
    return <RosterCard invited title={row.email} detail={detail} badge={badge} onPress={() => setOpened(row)} />;
  }
  const empty = {
    icon: Users,
    title: 'Nobody else is here yet',
    action: mayInvite && { label: 'Invite your team', onPress: invite },
  };
  const alone = !query && views.length === 1 && rows.length === 1;
  return (
    <>
      <ListPage
        title="People"
        actions={mayInvite ? <GlyphButton icon={UserPlus} label="Invite" variant="primary" onPress={invite} /> : null}
        search={{ label: 'Search people', value: query, onChange: setQuery }}
        header={
          <>
            {query ? null : <WorkforceLinks />}
            {views.length > 1 ? <Segments options={views} value={view} onChange={setWanted} /> : null}
          </>
        }
        read={read}
        items={rows}
        keyOf={(row) => row.id}
        renderItem={renderRow}
        empty={empty}
        listProps={{ ListFooterComponent: alone ? <NothingYet {...empty} /> : null }}
      />
      {opened ? (
        <InviteSheet invite={opened} detail={describePost(opened, nameOf)} onClose={() => setOpened(undefined)} />
      ) : null}
    </>
  );
}

function OwnCorner(): ReactElement {
  const actor = useActor();
  const { nameOf } = useBranches();
  return (
    <Page title="People">
      <WorkforceLinks />
      <RosterCard title={actor.name} detail={describePost(actor, nameOf)} onPress={() => openPerson(actor.id)} />
      <PersonCard userId={actor.id} />
    </Page>
  );
}

export const PeopleScreen = (): ReactElement => (useActor().role === 'staff' ? <OwnCorner /> : <Roster />);
