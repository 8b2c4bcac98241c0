import { seesBranch, type Actor } from '@branchline/domain/accounts/roles';
import { distinct } from '@branchline/domain/core/collections';
import type { BodyOf } from '@branchline/domain/core/endpoint';
import { againstRule, notAllowed } from '@branchline/domain/core/refusal';
import type { userApi } from '@branchline/domain/people/api';
import { mayEditPerson, mayInvite, maySeePerson } from '@branchline/domain/people/rules';
import { endSessionsOf } from '#server/features/accounts/sessions';
import { hqAdminIds } from '#server/features/alerts/recipients';
import { isAnyOf } from '#server/platform/database/bulk';
import type { MemberWork } from '#server/platform/http/route';
import { recordStore, type RecordOf } from '#server/platform/records/record-store';
import { takeTurns } from '#server/platform/work';
import { requireOwnBranches, updateManagedBranches } from './branch-duties';

/** Its records hold the password hash: never send one as it is. */
export const userStore = recordStore('users', { noun: 'That person', mayRead: maySeePerson });

type Member = RecordOf<'users'> & Actor;

/** Nobody grants more than they hold, so their invites lapse with their right to send them. */
async function expireInvitesBeyond({ db, now }: MemberWork, person: Member): Promise<void> {
  const sent = await db
    .selectFrom('invites')
    .selectAll()
    .where('invitedBy', '=', person.id)
    .where('state', '=', 'pending')
    .execute();
  const lapsed = sent.filter((invite) => !person.active || !mayInvite(person, invite)).map((invite) => invite.id);
  await db.updateTable('invites').set({ expiresAt: now }).where(isAnyOf('id', lapsed)).execute();
}

async function applyNewAccess(work: MemberWork, before: Member, after: Member): Promise<void> {
  const branches = await work.db
    .selectFrom('branches')
    .select(['id', 'managerId'])
    .where('orgId', '=', work.orgId)
    .execute();
  const lost = branches.filter(({ id }) => seesBranch(before, id) && !seesBranch(after, id)).map(({ id }) => id);
  const managed = branches.filter(({ managerId }) => managerId === after.id).map(({ id }) => id);
  const demoted = after.role !== before.role && (after.role === 'staff' || after.role === 'auditor');
  const managedBefore = before.active && before.role === 'manager' ? before.branchIds : [];
  await updateManagedBranches(work, after, {
    joined: after.active ? after.branchIds.filter((id) => !managedBefore.includes(id)) : [],
    left: demoted || !after.active ? managed : lost,
  });
  await expireInvitesBeyond(work, after);
  if (before.active && !after.active) {
    await endSessionsOf(work, after.id);
    await work.announce('personLeft', { userId: after.id, branchIds: null });
  } else if (lost.length > 0) {
    await work.announce('personLeft', { userId: after.id, branchIds: lost });
  }
  work.deliver({ kind: 'reconnect', userOrSessionId: after.id });
}

const accessOf = ({ role, active, branchIds }: Member): string => [role, active, ...[...branchIds].sort()].join();

export async function editPerson(
  work: MemberWork,
  id: string,
  patch: BodyOf<typeof userApi.edit>,
): Promise<RecordOf<'users'>> {
  await userStore.find(work, id);
  const fields = Object.keys(patch).filter((field) => field !== 'editedAt');
  if (!mayEditPerson(work.actor, id, fields)) throw notAllowed();
  const branchIds = patch.branchIds && distinct(patch.branchIds);
  if (branchIds) await requireOwnBranches(work, branchIds);
  // Two admins removing each other at once must not both succeed.
  await takeTurns(work, `admins:${work.orgId}`);
  const { before, after } = (await userStore.merge(work, id, { ...patch, branchIds })) as Record<
    'before' | 'after',
    Member
  >;
  if (before.role === 'hq_admin' && (await hqAdminIds(work)).length === 0) {
    throw againstRule('last_admin', 'This is the last HQ admin. Make someone else an HQ admin first.');
  }
  if (accessOf(before) !== accessOf(after)) await applyNewAccess(work, before, after);
  work.changed(['people', 'invites'], null);
  work.deliver({ kind: 'personal-change', userIds: [id], topics: ['account'] });
  return after;
}
