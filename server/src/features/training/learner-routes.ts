import { seesAllBranches, type Actor, type Role } from '@branchline/domain/accounts/roles';
import { notAllowed, notFound } from '@branchline/domain/core/refusal';
import { learnerApi } from '@branchline/domain/training/api';
import type { CourseEntry } from '@branchline/domain/training/records';
import { sql, type RawBuilder } from 'kysely';
import { branchStore } from '#server/features/branches/store';
import { route, type Route } from '#server/platform/http/route';
import { pageOf } from '#server/platform/records/paging';

/** Everyone follows their own progress, a manager that of their branches' people, and HQ everyone's. */
function isFollowedBy(actor: Actor): RawBuilder<boolean> {
  if (seesAllBranches(actor)) return sql`true`;
  const branchIds = actor.role === 'manager' ? actor.branchIds : [];
  return sql`(users.id = ${actor.id} or users.branch_ids && ${branchIds}::uuid[])`;
}

/** A role's modules that are not archived, as `m`, each with one person's progress as `p`. */
const courseRows = (orgId: string, role: unknown, userId: unknown): RawBuilder<unknown> => sql`
  from curricula c
  join training_modules m on m.id = any(c.module_ids) and not m.archived
  left join training_progress p on p.module_id = m.id and p.user_id = ${userId}
  where c.org_id = ${orgId} and c.role = ${role}`;

export const learnerRoutes: Route[] = [
  route(learnerApi.list, async (call) => {
    const { db, actor, orgId, query } = call;
    if (query.branchId) await branchStore.find(call, query.branchId);
    const ownCourse = courseRows(orgId, sql`users.role`, sql`users.id`);
    const learners = db
      .selectFrom('users')
      .select([
        'id',
        'name',
        sql<Role>`role`.as('role'),
        sql<number>`(select count(*) ${ownCourse} and p.state = 'passed')`.as('passed'),
        sql<number>`(select count(*) ${ownCourse})`.as('total'),
      ])
      .where('orgId', '=', orgId)
      .where('active', '=', true)
      .where(isFollowedBy(actor))
      .where(sql<boolean>`role in (select role from curricula where org_id = ${orgId} and module_ids <> '{}')`)
      .$if(query.branchId !== undefined, (select) =>
        select.where(sql<boolean>`branch_ids @> ${[query.branchId]}::uuid[]`),
      );
    return pageOf(learners, query, ['name', 'id']);
  }),

  route(learnerApi.course, async ({ db, actor, orgId, params }) => {
    const person = await db
      .selectFrom('users')
      .select(['id', 'name', 'role', isFollowedBy(actor).as('followed')])
      .where('id', '=', params.id)
      .where('orgId', '=', orgId)
      .executeTakeFirst();
    if (!person?.role) throw notFound('That person');
    if (!person.followed) throw notAllowed();
    const { id, name, role } = person;
    const { rows: modules } = await sql<CourseEntry>`
      select m.id, m.title, m.kind, m.pass_mark,
             coalesce(p.state, 'not_started') as state, coalesce(p.best_score, 0) as best_score
      ${courseRows(orgId, role, id)}
      order by array_position(c.module_ids, m.id)`.execute(db);
    const passed = modules.filter((module) => module.state === 'passed').length;
    return { id, name, role, passed, total: modules.length, modules };
  }),
];
