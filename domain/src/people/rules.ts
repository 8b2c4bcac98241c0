import type { User } from '../accounts/records';
import { ROLES, seesAllBranches, seesBranch, type Actor, type Role } from '../accounts/roles';
import type { Invite } from './records';

export const INVITE_DAYS = 7;
export const RESET_LINK_HOURS = 2;

type Grantor = Pick<Actor, 'role' | 'branchIds'>;
type Person = Pick<User, 'id' | 'branchIds'>;

export const rolesGrantedBy = ({ role }: Pick<Actor, 'role'>): readonly Role[] =>
  ({ hq_admin: ROLES, manager: ['staff'] as const, auditor: [], staff: [] })[role];

/** HQ invites anyone anywhere. A manager invites staff to their own branches. */
export const mayInvite = (actor: Grantor, { role, branchIds }: Pick<Invite, 'role' | 'branchIds'>): boolean =>
  rolesGrantedBy(actor).includes(role) &&
  (seesAllBranches(actor) || (branchIds.length > 0 && branchIds.every((id) => seesBranch(actor, id))));

/** Staff open only their own record; managers and auditors also those of the people at their branches. */
export const maySeePerson = (actor: Actor, person: Person): boolean =>
  person.id === actor.id ||
  seesAllBranches(actor) ||
  (actor.role !== 'staff' && person.branchIds.some((id) => seesBranch(actor, id)));

/** Anyone changes their own name. Everything else is HQ's. */
export const mayEditPerson = (actor: Actor, personId: string, fields: string[]): boolean =>
  actor.role === 'hq_admin' || (personId === actor.id && fields.every((field) => field === 'name'));

export const withBranchesSeenBy = <Someone extends Person>(actor: Grantor, person: Someone): Someone =>
  seesAllBranches(actor) ? person : { ...person, branchIds: person.branchIds.filter((id) => seesBranch(actor, id)) };
