import { accountApi } from '@branchline/domain/accounts/api';
import type { Colleague } from '@branchline/domain/accounts/records';
import { ROLE_NAMES, type Role } from '@branchline/domain/accounts/roles';
import { userApi } from '@branchline/domain/people/api';
import { useRead, type Read } from '@/src/lib/api/use-read';
import { isWriteTo, type QueuedWrite } from '@/src/lib/queue/queued-write';

type Roster = { items: Colleague[] };

function applyEdit(roster: Roster, write: QueuedWrite): Roster {
  if (!isWriteTo(write, userApi.edit)) return roster;
  const { params, body } = write.input;
  const edited = (person: Colleague): Colleague => ({
    ...person,
    name: body.name ?? person.name,
    role: body.role ?? person.role,
    branchIds: body.branchIds ?? person.branchIds,
    active: body.active ?? person.active,
  });
  return { items: roster.items.map((person) => (person.id === params.id ? edited(person) : person)) };
}

const overlay = (roster: Roster | undefined, writes: QueuedWrite[]): Roster | undefined =>
  roster && writes.reduce(applyEdit, roster);

/** Everyone the user works with, with this device's unsent edits. */
export const useRoster = (): Read<Roster> => useRead(accountApi.colleagues, {}, { overlay });

/** "Staff · Kadıköy", or "Area auditor · 12 branches". */
export function describePost(
  { role, branchIds }: { role: Role; branchIds: string[] },
  nameOf: (branchId: string) => string,
): string {
  if (role === 'hq_admin') return ROLE_NAMES[role];
  const places = branchIds.length > 2 ? `${branchIds.length} branches` : branchIds.map(nameOf).join(', ');
  return `${ROLE_NAMES[role]} · ${places || 'No branch'}`;
}
