import { ROLE_NAMES } from '@branchline/domain/accounts/roles';
import { performanceApi } from '@branchline/domain/performance/api';
import { PERSON_CARD_DAYS } from '@branchline/domain/performance/wording';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { ListPage } from '@/components/layout/list-page';
import { Initials } from '@/components/ui/initials';
import { LineItem } from '@/components/ui/line-item';
import { Panel } from '@/components/ui/panel';
import { Words } from '@/components/ui/words';
import { useBranches } from '@/src/features/branches/use-branches';
import { useRead } from '@/src/lib/api/use-read';
import { PersonFigureGrid } from './components/person-figure-grid';
import { ExportButton } from './components/export-button';
import { teamSheet } from './sheets';

/** The card of everyone who works at a branch. */
export function TeamScreen({ branchId }: { branchId: string }): ReactElement {
  const read = useRead(performanceApi.team, { params: { id: branchId } }, { branchId });
  const name = useBranches().nameOf(branchId);
  const people = read.data?.items ?? [];
  return (
    <ListPage
      label={name}
      title="The team"
      actions={people.length > 0 && <ExportButton name={[name, 'team']} sheet={() => teamSheet(people)} />}
      header={
        people.length > 0 && <Words tone="soft">Their work at this branch in the last {PERSON_CARD_DAYS} days.</Words>
      }
      read={read}
      items={people}
      keyOf={(person) => person.userId}
      empty={{
        icon: Users,
        title: 'Nobody works here yet',
        action: { label: 'Invite people', onPress: () => router.push('/people/invite') },
      }}
      renderItem={(person) => (
        <Panel>
          <LineItem
            leading={<Initials name={person.name} />}
            title={person.name}
            detail={ROLE_NAMES[person.role]}
            onPress={() => router.push(`/people/${person.userId}`)}
          />
          <PersonFigureGrid person={person} />
        </Panel>
      )}
    />
  );
}
