import type { Colleague } from '@branchline/domain/accounts/records';
import { ROLE_NAMES } from '@branchline/domain/accounts/roles';
import { notAllowed, notFound } from '@branchline/domain/core/refusal';
import { mayEditPerson, maySeePerson } from '@branchline/domain/people/rules';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactElement } from 'react';
import { Page } from '@/components/layout/page';
import { Sheet } from '@/components/layout/sheet';
import { GlyphButton } from '@/components/ui/glyph-button';
import { Initials } from '@/components/ui/initials';
import { LineItem } from '@/components/ui/line-item';
import { Panel } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { NothingYet, NotLoaded } from '@/components/ui/read-states';
import { useBranches } from '@/src/features/branches/use-branches';
import { PersonCard } from '@/src/features/performance/person-card';
import { useActor } from '@/src/lib/session';
import { AccessPanel } from './components/access-panel';
import { PersonForm } from './components/person-form';
import { useRoster } from './use-roster';

function Details({ person: { name, email, role, branchIds, active } }: { person: Colleague }): ReactElement {
  const { nameOf } = useBranches();
  const places = role === 'hq_admin' ? 'Every branch' : branchIds.map(nameOf).join(', ') || 'No branch yet';
  return (
    <Panel>
      <LineItem leading={<Initials name={name} diameter={48} />} title={name} detail={email} />
      <LineItem
        icon={Store}
        title={ROLE_NAMES[role]}
        detail={places}
        trailing={<Pill label={active ? 'Active' : 'Deactivated'} tone={active ? 'good' : 'neutral'} dot />}
      />
    </Panel>
  );
}

export function PersonScreen({ id }: { id: string }): ReactElement {
  const actor = useActor();
  const roster = useRoster();
  const [editing, setEditing] = useState(false);
  const person = roster.data?.items.find((each) => each.id === id);
  if (!person || !maySeePerson(actor, person)) {
    const { message } = actor.role === 'hq_admin' ? notFound('That person') : notAllowed();
    return (
      <Page title="Person">
        {roster.data ? <NothingYet icon={Lock} title={message} /> : <NotLoaded read={roster} />}
      </Page>
    );
  }
  const edit = <GlyphButton icon={Pencil} label="Edit" onPress={() => setEditing(true)} />;
  return (
    <Page title={person.name} actions={mayEditPerson(actor, id, ['name']) ? edit : null}>
      <Details person={person} />
      <PersonCard userId={id} />
      {actor.role === 'hq_admin' && id !== actor.id ? <AccessPanel person={person} /> : null}
      <Sheet open={editing} onClose={() => setEditing(false)} title="Edit details">
        <PersonForm person={person} onSaved={() => setEditing(false)} />
      </Sheet>
    </Page>
  );
}
