import { randomUUID } from 'node:crypto';
import { ROLE_NAMES } from '@branchline/domain/accounts/roles';
import { distinct, groupBy } from '@branchline/domain/core/collections';
import { notAllowed } from '@branchline/domain/core/refusal';
import { addTime, DAY } from '@branchline/domain/core/time';
import type { HandedLink, Invite } from '@branchline/domain/people/records';
import { INVITE_DAYS, mayInvite } from '@branchline/domain/people/rules';
import { sql } from 'kysely';
import { linkTo, type LinkContext } from '#server/features/accounts/links';
import { insertMany, isAnyOf } from '#server/platform/database/bulk';
import type { MemberWork } from '#server/platform/http/route';
import { postLetters } from '#server/platform/mail';
import { recordStore, type RecordOf } from '#server/platform/records/record-store';
import { requireOwnBranches } from './branch-duties';

type StoredInvite = RecordOf<'invites'>;
type Wanted = Pick<Invite, 'email' | 'role' | 'branchIds'> & { id?: string };

export const inviteStore = recordStore('invites', { noun: 'That invite', mayRead: mayInvite });

/** Invites go by mail when SMTP is set up, and otherwise by hand. The demo's go nowhere. */
export interface Courier {
  /** The fields of an invite that is being sent now. */
  stamp: Pick<Invite, 'emailed' | 'invitedBy' | 'expiresAt'>;
  post: (invites: StoredInvite[]) => Promise<void>;
  receipt: (invite: StoredInvite) => Invite & HandedLink;
}

export async function courierFor(work: MemberWork & LinkContext): Promise<Courier> {
  const { db, actor, services, now } = work;
  const { name, demo } = await db
    .selectFrom('organisations')
    .selectAll()
    .where('id', '=', actor.orgId)
    .executeTakeFirstOrThrow();
  const emailed = !demo && services.config.SMTP_URL !== undefined;
  function linkOf({ id, generation }: StoredInvite): Required<HandedLink> {
    const token = services.tokens.seal('invite', `${id}.${generation}`);
    return { token, url: linkTo(work, 'join', token) };
  }
  const letterFor = (invite: StoredInvite) => ({
    to: invite.email,
    subject: `Join ${name} on Branchline`,
    text: `${actor.name} has invited you to ${name} as ${ROLE_NAMES[invite.role]}.\n\n${linkOf(invite).url}\n\nThe link works once, for ${INVITE_DAYS} days.`,
  });
  return {
    stamp: { emailed, invitedBy: actor.id, expiresAt: addTime(now, INVITE_DAYS * DAY) },
    post: (invites) => postLetters(work, emailed ? invites.map(letterFor) : []),
    // An emailed link proves the address, so the inviter never sees it.
    receipt: (invite) => ({ ...invite, ...(!demo && !invite.emailed && linkOf(invite)) }),
  };
}

const offerOf = ({ email, role, branchIds }: Wanted): string => [email, role, ...[...branchIds].sort()].join();

function mergeByPerson(invites: readonly Wanted[]): Wanted[] {
  const tidied = invites.map((invite) => ({ ...invite, email: invite.email.trim().toLowerCase() }));
  return [...groupBy(tidied, ({ email, role }) => `${email} ${role}`).values()].map((same) => ({
    ...(same[0] as Wanted),
    branchIds: distinct(same.flatMap((invite) => invite.branchIds)),
  }));
}

/**
 * Invites people with a few statements, however many they are. Entries for one address and role become one invite.
 * Members of the organisation are left out, and an equal invite that still stands is returned and not sent again.
 */
export async function inviteMany(
  work: MemberWork & LinkContext,
  invites: readonly Wanted[],
): Promise<(Invite & HandedLink)[]> {
  const { db, actor, now } = work;
  const merged = mergeByPerson(invites);
  await requireOwnBranches(
    work,
    merged.flatMap((invite) => invite.branchIds),
  );
  if (!merged.every((invite) => mayInvite(actor, invite))) throw notAllowed();

  const addressed = sql<boolean>`org_id = ${actor.orgId} and ${isAnyOf(
    'email',
    merged.map((invite) => invite.email),
  )}`;
  const members = new Set(
    (await db.selectFrom('users').select('email').where(addressed).execute()).map((user) => user.email),
  );
  const standing = await db
    .selectFrom('invites')
    .selectAll()
    .where(addressed)
    .where('state', '=', 'pending')
    .where('expiresAt', '>', now)
    .execute();
  const byOffer = new Map(standing.map((invite) => [offerOf(invite), invite]));
  const wanted = merged.filter((invite) => !members.has(invite.email));

  const courier = await courierFor(work);
  const rows = wanted
    .filter((invite) => !byOffer.has(offerOf(invite)))
    .map(({ id = randomUUID(), email, role, branchIds }) => ({
      id,
      email,
      role,
      branchIds,
      createdAt: now,
      ...courier.stamp,
    }));
  const made = await insertMany<'invites', StoredInvite>(db, 'invites', rows, sql`returning *`);
  await courier.post(made);
  for (const invite of made) byOffer.set(offerOf(invite), invite);
  work.changed(['invites'], null);
  return wanted.flatMap((invite) => byOffer.get(offerOf(invite)) ?? []).map(courier.receipt);
}
