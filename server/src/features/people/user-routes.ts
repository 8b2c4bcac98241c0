import { accountApi } from '@branchline/domain/accounts/api';
import type { Colleague, User } from '@branchline/domain/accounts/records';
import { seesAllBranches, type Actor } from '@branchline/domain/accounts/roles';
import { againstRule } from '@branchline/domain/core/refusal';
import { userApi } from '@branchline/domain/people/api';
import { maySeePerson, withBranchesSeenBy } from '@branchline/domain/people/rules';
import { sql } from 'kysely';
import { refuseInDemo } from '#server/features/accounts/demo-guard';
import { issueResetLink } from '#server/features/accounts/passwords';
import { USER_COLUMNS } from '#server/features/accounts/sessions';
import { route, type Route } from '#server/platform/http/route';
import { pageOf } from '#server/platform/records/paging';
import { requireOwnBranches } from './branch-duties';
import { editPerson, userStore } from './edit-person';

/** Only the record's public fields, and push tokens only for their owner. */
function shownTo(actor: Actor, { id, orgId, name, email, role, branchIds, pushTokens, active }: User): User {
  const user = { id, orgId, name, email, role, branchIds, active, pushTokens: id === actor.id ? pushTokens : [] };
  return withBranchesSeenBy(actor, user);
}

export const userRoutes: Route[] = [
  route(accountApi.colleagues, async ({ db, actor }) => {
    const people = await db
      .selectFrom('users')
      .select(['id', 'name', 'email', 'role', 'branchIds', 'active'])
      .where('orgId', '=', actor.orgId)
      .$if(!seesAllBranches(actor), (select) =>
        select.where(sql<boolean>`(role = 'hq_admin' or id = ${actor.id} or branch_ids && ${actor.branchIds})`),
      )
      .$castTo<Colleague>()
      .execute();
    return {
      items: people.map((person) =>
        withBranchesSeenBy(actor, maySeePerson(actor, person) ? person : { ...person, email: undefined }),
      ),
    };
  }),

  route(userApi.list, async (call) => {
    const { db, actor, query } = call;
    let people = db.selectFrom('users').select(USER_COLUMNS).where('orgId', '=', actor.orgId);
    if (!seesAllBranches(actor)) {
      const overseen = actor.role === 'staff' ? [] : actor.branchIds;
      people = people.where(sql<boolean>`(id = ${actor.id} or branch_ids && ${overseen})`);
    }
    if (query.branchId) {
      await requireOwnBranches(call, [query.branchId]);
      people = people.where(sql<boolean>`branch_ids && ${[query.branchId]}`);
    }
    if (query.role) people = people.where('role', '=', query.role);
    if (query.active !== undefined) people = people.where('active', '=', query.active);
    const { items, nextCursor } = await pageOf(people, query, ['email']);
    return { items: items.map((user) => shownTo(actor, user)), nextCursor };
  }),

  route(userApi.read, async (call) => shownTo(call.actor, await userStore.find(call, call.params.id))),

  route(userApi.edit, async (call) => shownTo(call.actor, await editPerson(call, call.params.id, call.body))),

  route(userApi.resetLink, async (call) => {
    const user = await userStore.find(call, call.params.id);
    await refuseInDemo(call.db, call.orgId);
    if (!user.active) throw againstRule('deactivated', 'Reactivate this person first');
    return issueResetLink(call, user);
  }),
];
