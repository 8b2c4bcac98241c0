import type { Cell } from '@branchline/domain/core/csv';
import { compareNames } from '@branchline/domain/core/text';
import { addDays, mondayOf, wallClock, type CalendarDate, type Instant } from '@branchline/domain/core/time';
import type { Stint } from '@branchline/domain/workforce/records';
import { stintNote, stintsOf, type TimedEvent } from '@branchline/domain/workforce/stints';
import { sql } from 'kysely';
import { isAnyOf } from '#server/platform/database/bulk';
import type { MemberWork } from '#server/platform/http/route';

interface Place {
  id: string;
  timeZone: string;
}

/** The stints that began at a branch in one week. Their other ends may lie in another week or at another branch. */
export async function weekTimes({ db, actor, now }: MemberWork, branch: Place, date: CalendarDate): Promise<Stint[]> {
  const [monday, sunday] = [mondayOf(date), addDays(mondayOf(date), 6)];
  const { rows } = await sql<TimedEvent>`
    with worked as (
      select user_id, min(at) as first_at, max(at) as last_at from clock_events
      where branch_id = ${branch.id} and date between ${monday} and ${sunday}
        and (${actor.role !== 'staff'} or user_id = ${actor.id})
      group by user_id)
    select events.*, (select "end" from shifts where id = events.shift_id) as shift_end, ${branch.timeZone}::text as time_zone
    from worked, lateral (
      select * from clock_events where user_id = worked.user_id and at between
        coalesce((select max(at) from clock_events where user_id = worked.user_id and at < first_at), first_at) and
        coalesce((select min(at) from clock_events where user_id = worked.user_id and at > last_at), last_at)
      offset 0 -- Keeps this one index range for each person, with its bounds worked out once.
    ) as events
    order by at, turn`.execute(db);
  return stintsOf(rows, now).filter(
    (stint) => stint.branchId === branch.id && stint.date >= monday && stint.date <= sunday,
  );
}

export const TIMES_HEADER = ['Name', 'Date', 'In', 'Out', 'Hours', 'Late', 'Note', 'Corrected by', 'Corrected at'];

export async function timesRows({ db }: MemberWork, { timeZone }: Place, stints: Stint[]): Promise<Cell[][]> {
  const ids = stints.flatMap(({ userId, correctedBy }) => [userId, correctedBy ?? userId]);
  const people = await db.selectFrom('users').select(['id', 'name']).where(isAnyOf('id', ids)).execute();
  const names = new Map<string | null, string>(people.map(({ id, name }) => [id, name]));
  function onWall(instant: Instant | null): Cell {
    const wall = instant && wallClock(instant, timeZone);
    return wall && `${wall.date} ${wall.time}`;
  }
  return stints
    .map((stint) => ({ stint, name: names.get(stint.userId) ?? '' }))
    .sort((a, b) => compareNames(a.name, b.name))
    .map(({ stint, name }) => [
      name,
      stint.date,
      onWall(stint.inAt),
      onWall(stint.outAt),
      stint.minutes === null ? null : Number((stint.minutes / 60).toFixed(2)),
      stint.late ? 'Yes' : 'No',
      stintNote(stint),
      names.get(stint.correctedBy) ?? null,
      onWall(stint.correctedAt),
    ]);
}
