import { againstRule, notFound, Refusal } from '@branchline/domain/core/refusal';
import { isDemoOrg } from '#server/features/accounts/demo-guard';
import type { RecordOf } from '#server/platform/records/record-store';
import { asOrgWork, takeTurns, type Work } from '#server/platform/work';
import { updateManagedBranches } from './branch-duties';

export const alreadyInOrganisation = (): Refusal =>
  againstRule('has_organisation', 'You already belong to an organisation');

/** The invite that a token was made for, locked. `isCurrent` is false once it has been sent again. */
export async function inviteByToken(
  { db, services }: Work,
  token: string,
): Promise<RecordOf<'invites'> & { isCurrent: boolean }> {
  const [id, generation] = services.tokens.unseal('invite', token)?.split('.') ?? [];
  const invite = id && (await db.selectFrom('invites').selectAll().where('id', '=', id).forUpdate().executeTakeFirst());
  if (!invite || (await isDemoOrg(db, invite.orgId))) throw notFound('That invite');
  return { ...invite, isCurrent: invite.generation === Number(generation) };
}

export function requireUsable(invite: Awaited<ReturnType<typeof inviteByToken>>, now: string): void {
  const ended = (message: string): Refusal => againstRule('invite_ended', message);
  if (invite.state === 'accepted') throw ended('This invite has already been used');
  if (invite.state === 'withdrawn') throw ended('This invite was withdrawn');
  if (!invite.isCurrent) throw ended('This invite was sent again. Use the newer link.');
  if (invite.expiresAt <= now) throw ended('This invite has expired. Ask for a new one.');
}

/** Brings an account into the organisation of the invite that was made for its address. */
export async function acceptInvite(work: Work, userId: string, token: string): Promise<void> {
  await takeTurns(work, userId);
  const { db } = work;
  const invite = await inviteByToken(work, token);
  const { orgId, email, role, branchIds } = invite;
  const user = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
  if (invite.state === 'accepted' && user.orgId === orgId && user.email === email) return;
  requireUsable(invite, work.now);
  if (user.orgId) throw alreadyInOrganisation();
  const otherAddress = 'This invite is for another email address';
  if (user.email !== email) throw new Refusal(409, 'other_address', otherAddress, { email: otherAddress });

  await db
    .updateTable('users')
    .set({ orgId, role, branchIds, emailProven: user.emailProven || invite.emailed })
    .where('id', '=', userId)
    .execute();
  await db.updateTable('invites').set({ state: 'accepted' }).where('id', '=', invite.id).execute();
  await db
    .updateTable('invites')
    .set({ state: 'withdrawn' })
    .where('orgId', '=', orgId)
    .where('email', '=', email)
    .where('state', '=', 'pending')
    .execute();
  const orgWork = asOrgWork(work, orgId);
  await updateManagedBranches(orgWork, { id: userId, role }, { joined: branchIds });
  orgWork.changed(['people', 'invites'], role === 'hq_admin' || branchIds.length === 0 ? null : branchIds);
  work.deliver({ kind: 'reconnect', userOrSessionId: userId });
}
