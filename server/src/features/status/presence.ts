import { addDays, addTime, DAY, HOUR, type CalendarDate, type Instant } from '@branchline/domain/core/time';
import { compareNames } from '@branchline/domain/core/text';
import type { Presence } from '@branchline/domain/status/records';
import { sql, type RawBuilder } from 'kysely';
import type { OrgWork } from '#server/platform/work';

/** A clock-in older than this with no clock-out was forgotten, and says nothing about who is there. */
const LONGEST_STAY = 16 * HOUR;

/** The query for who is clocked in at a branch: `user_id` and `at`. */
export const clockedInAt = (branchId: RawBuilder<unknown>, now: Instant): RawBuilder<unknown> => sql`
  select user_id, at from clock_events as event
  where branch_id = ${branchId} and date >= ${addTime(now, -2 * DAY).slice(0, 10)}
    and type = 'in' and at > ${addTime(now, -LONGEST_STAY)} and at <= ${now}
    and (select type from clock_events where user_id = event.user_id and at >= event.at and at <= ${now}
           and id <> event.id order by at desc limit 1) is null`;

/** Today's roster, with last night's shifts that still run, and anyone who is in without a shift. */
export async function readPresence({ db, now }: OrgWork, branchId: string, today: CalendarDate): Promise<Presence[]> {
  const shifts = await db
    .selectFrom('shifts')
    .innerJoin('users', 'users.id', 'shifts.userId')
    .select(['userId', 'name', 'start', 'end', 'firstInAt', 'late'])
    .where('branchId', '=', branchId)
    .where('date', 'in', [addDays(today, -1), today])
    .where((where) => where('date', '=', today).or('end', '>', now))
    .orderBy('start')
    .execute();
  const { rows: present } = await sql<{ userId: string; name: string; at: Instant }>`
    select user_id, name, at from (${clockedInAt(sql`${branchId}`, now)}) as present
    join users on users.id = user_id`.execute(db);

  const people: Presence[] = shifts.map(({ userId, name, ...shift }) => ({ userId, name, shift, inSince: null }));
  for (const { userId, name, at } of present.sort((a, b) => compareNames(a.name, b.name))) {
    const rostered = people.findLast((person) => person.userId === userId && person.shift?.firstInAt);
    if (rostered) rostered.inSince = at;
    else people.push({ userId, name, shift: null, inSince: at });
  }
  return people;
}
