import { seesAllBranches } from '@branchline/domain/accounts/roles';
import { againstRule, Refusal } from '@branchline/domain/core/refusal';
import { inviteApi } from '@branchline/domain/people/api';
import { sql } from 'kysely';
import { readAccount } from '#server/features/accounts/sessions';
import { looseRoute, route, type Route } from '#server/platform/http/route';
import { pageOf } from '#server/platform/records/paging';
import { transact } from '#server/platform/work';
import { courierFor, inviteMany, inviteStore } from './invites';
import { acceptInvite, inviteByToken, requireUsable } from './joining';

export const inviteRoutes: Route[] = [
  route(inviteApi.list, ({ db, actor, query }) =>
    pageOf(
      db
        .selectFrom('invites')
        .selectAll()
        .where('orgId', '=', actor.orgId)
        .where('state', '=', 'pending')
        .$if(!seesAllBranches(actor), (select) =>
          select.where(sql<boolean>`role = 'staff' and branch_ids <> '{}' and branch_ids <@ ${actor.branchIds}`),
        ),
      query,
      ['createdAt', 'id'],
      'desc',
    ),
  ),

  route(inviteApi.create, async (call) => {
    const stored = await inviteStore.createOnce(call, call.body.id, async (id) => {
      const [invite] = await inviteMany(call, [{ ...call.body, id, branchIds: call.body.branchIds ?? [] }]);
      const member = 'This person is already in your organisation';
      if (!invite) throw new Refusal(409, 'already_member', member, { email: member });
      return inviteStore.find(call, invite.id);
    });
    return (await courierFor(call)).receipt(stored);
  }),

  route(inviteApi.resend, async (call) => {
    const { id, state, generation } = await inviteStore.lock(call, call.params.id);
    if (state !== 'pending') throw againstRule('invite_ended', `This invite was already ${state}`);
    const courier = await courierFor(call);
    const invite = await inviteStore.update(call, id, { ...courier.stamp, generation: generation + 1 });
    await courier.post([invite]);
    call.changed(['invites'], null);
    return courier.receipt(invite);
  }),

  route(inviteApi.withdraw, async (call) => {
    const { id, state } = await inviteStore.lock(call, call.params.id);
    if (state === 'accepted') throw againstRule('invite_ended', 'This invite was already accepted');
    call.changed(['invites'], null);
    return inviteStore.update(call, id, { state: 'withdrawn' });
  }),

  looseRoute(inviteApi.preview, ({ services, body }) =>
    transact(services, async (work) => {
      const invite = await inviteByToken(work, body.token);
      requireUsable(invite, work.now);
      const { name } = await work.db
        .selectFrom('organisations')
        .select('name')
        .where('id', '=', invite.orgId)
        .executeTakeFirstOrThrow();
      return { email: invite.email, role: invite.role, organisationName: name };
    }),
  ),

  looseRoute(inviteApi.accept, ({ services, caller, body }) =>
    transact(services, async (work) => {
      await acceptInvite(work, caller.id, body.token);
      return (await readAccount(work.db, caller.id)).user;
    }),
  ),
];
