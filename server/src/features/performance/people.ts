import { seesAllBranches, seesBranch } from '@branchline/domain/accounts/roles';
import { distinct, sumOf } from '@branchline/domain/core/collections';
import { notAllowed, notFound } from '@branchline/domain/core/refusal';
import { compareNames } from '@branchline/domain/core/text';
import { addDays } from '@branchline/domain/core/time';
import { daysEnding } from '@branchline/domain/performance/period';
import type { PersonFigures } from '@branchline/domain/performance/records';
import { PERSON_CARD_DAYS } from '@branchline/domain/performance/wording';
import { sql } from 'kysely';
import { isAnyOf } from '#server/platform/database/bulk';
import type { MemberWork } from '#server/platform/http/route';
import type { OrgWork } from '#server/platform/work';
import { auditScored, taskDecided, taskMissed, within } from './lapse-sql';
import { latestToday } from './network';

type Learner = Pick<PersonFigures, 'userId' | 'name' | 'role' | 'trainingPassed' | 'curriculum'> & {
  branchIds: string[];
};

/** One person, or a branch's manager and staff, with their training. */
export async function readTraining(
  { db }: OrgWork,
  who: { branchId: string } | { userId: string },
): Promise<Learner[]> {
  const { rows } = await sql<Learner>`
    select id as user_id, name, role, branch_ids,
           (select count(*) from training_progress where user_id = users.id and state = 'passed') as training_passed,
           (select json_build_object('good', count(*) filter (where progress.state = 'passed'), 'total', count(*))
            from curricula
            join training_modules as module on module.id = any(module_ids) and not module.archived
            left join training_progress as progress on progress.user_id = users.id and progress.module_id = module.id
            where curricula.org_id = users.org_id and curricula.role = users.role) as curriculum
    from users
    where ${
      'userId' in who
        ? sql`id = ${who.userId}`
        : sql`branch_ids @> array[${who.branchId}::uuid] and active and role in ('manager', 'staff')`
    }`.execute(db);
  return rows;
}

/** Work counts at `workedAt`; the audit score is that of `homeIds`. */
async function readCards(
  work: OrgWork,
  people: Learner[],
  workedAt: string[],
  homeIds: string[],
): Promise<PersonFigures[]> {
  const { db, now } = work;
  const zones = await db.selectFrom('branches').select('timeZone').distinct().where(isAnyOf('id', workedAt)).execute();
  const period = daysEnding(latestToday(zones, now), PERSON_CARD_DAYS);
  const userIds = people.map((person) => person.userId);
  const tasks = await sql<{ userId: string; good: number; total: number }>`
    select coalesce(done_by, assignee_id) as user_id, count(*) filter (where not ${taskMissed}) as good, count(*) as total
    from tasks
    where branch_id = any(${workedAt}) and ${within('counted_on', period)} and ${taskDecided(now)}
      and coalesce(done_by, assignee_id) = any(${userIds})
    group by 1`.execute(db);
  const shifts = await sql<{ userId: string; late: number; total: number }>`
    select user_id, count(*) filter (where late) as late, count(*) as total from shifts
    where branch_id = any(${workedAt}) and ${within('date', period)} and first_in_at is not null
    group by user_id`.execute(db);
  const audits = await sql<{ mean: number | null }>`
    select avg(score) as mean from audits
    where branch_id = any(${homeIds}) and ${within('date', period)} and ${auditScored}`.execute(db);

  return people.map(({ branchIds: _branchIds, ...person }) => {
    const own = <Row extends { userId: string }>(rows: Row[], valueOf: (row: Row) => number): number =>
      sumOf(rows, (row) => (row.userId === person.userId ? valueOf(row) : 0));
    return {
      ...person,
      tasks: { good: own(tasks.rows, (row) => row.good), total: own(tasks.rows, (row) => row.total) },
      lateClockIns: own(shifts.rows, (row) => row.late),
      clockIns: own(shifts.rows, (row) => row.total),
      branchAuditScore: audits.rows[0]?.mean ?? null,
    };
  });
}

export async function readTeam(work: OrgWork, branchId: string): Promise<PersonFigures[]> {
  const cards = await readCards(work, await readTraining(work, { branchId }), [branchId], [branchId]);
  return cards.sort((a, b) => compareNames(a.name, b.name));
}

export async function readPersonCard(work: MemberWork, userId: string): Promise<PersonFigures> {
  const { actor, db, now } = work;
  const [person] = await readTraining(work, { userId });
  if (!person) throw notFound('That person');
  const isSelf = userId === actor.id;
  const visible = (ids: string[]): string[] => ids.filter((id) => isSelf || seesBranch(actor, id));
  const homeIds = visible(person.branchIds);
  if (!isSelf && !seesAllBranches(actor) && (actor.role !== 'manager' || homeIds.length === 0)) throw notAllowed();
  // Someone who has just moved branch keeps the work they did at the last one.
  const rostered = await db
    .selectFrom('shifts')
    .select('branchId')
    .distinct()
    .where('userId', '=', userId)
    .where('start', '>=', addDays(now, -PERSON_CARD_DAYS - 1))
    .execute();
  const workedAt = distinct([...homeIds, ...visible(rostered.map((shift) => shift.branchId))]);
  const [card] = await readCards(work, [person], workedAt, homeIds);
  return card as PersonFigures;
}
