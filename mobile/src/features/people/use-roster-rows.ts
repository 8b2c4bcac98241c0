import type { Colleague } from '@branchline/domain/accounts/records';
import { hasRole, MANAGERS, ROLE_NAMES } from '@branchline/domain/accounts/roles';
import { formatNumber } from '@branchline/domain/core/format';
import { LIMITS } from '@branchline/domain/core/limits';
import { compareNames, foldText, searchFor } from '@branchline/domain/core/text';
import { inviteApi } from '@branchline/domain/people/api';
import type { Invite } from '@branchline/domain/people/records';
import { maySeePerson } from '@branchline/domain/people/rules';
import { useDeferredValue, useMemo } from 'react';
import { useBranches } from '@/src/features/branches/use-branches';
import { usePagedRead, type Read } from '@/src/lib/api/use-read';
import { useActor } from '@/src/lib/session';
import { useRoster } from './use-roster';

export type RosterView = 'team' | 'invited' | 'deactivated';
type Entry = Colleague | Invite;

interface RosterRows {
  read: Read<unknown> & { loadMore?: () => void };
  rows: Entry[];
  /** The views that have anyone in them, with their counts. */
  views: { value: RosterView; label: string }[];
  view: RosterView;
}

const VIEW_NAMES: Record<RosterView, string> = { team: 'Team', invited: 'Invited', deactivated: 'Deactivated' };

/** People or invites that match a search by name, email, role or branch. */
export function useRosterRows(wanted: RosterView, query: string): RosterRows {
  const actor = useActor();
  const { nameOf } = useBranches();
  const roster = useRoster();
  const invites = usePagedRead(
    inviteApi.list,
    { query: { limit: LIMITS.pageSize } },
    { enabled: hasRole(actor, MANAGERS) },
  );

  // Sorted and folded once, so that a keystroke only compares text.
  const groups = useMemo(() => {
    const people = (roster.data?.items ?? [])
      .filter((person) => maySeePerson(actor, person))
      .sort((a, b) => compareNames(a.name, b.name));
    const index = (entries: Entry[]) =>
      entries.map((entry) => {
        const words = [
          'name' in entry ? entry.name : '',
          entry.email,
          ROLE_NAMES[entry.role],
          ...entry.branchIds.map(nameOf),
        ];
        return { entry, text: foldText(words.join(' ')) };
      });
    return {
      team: index(people.filter((person) => person.active)),
      invited: index(invites.data?.items ?? []),
      deactivated: index(people.filter((person) => !person.active)),
    };
  }, [actor, nameOf, roster.data, invites.data]);

  const view = groups[wanted].length > 0 ? wanted : 'team';
  const typed = useDeferredValue(query);
  const rows = useMemo(() => {
    const matches = searchFor(typed);
    return groups[view].filter(({ text }) => matches(text)).map(({ entry }) => entry);
  }, [groups, view, typed]);
  const views = (Object.keys(VIEW_NAMES) as RosterView[])
    .filter((value) => groups[value].length > 0)
    .map((value) => ({ value, label: `${VIEW_NAMES[value]} ${formatNumber(groups[value].length)}` }));
  return { read: view === 'invited' ? invites : roster, rows, views, view };
}
