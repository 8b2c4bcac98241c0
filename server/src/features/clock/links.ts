import { distinct, groupBy } from '@branchline/domain/core/collections';
import { addTime, type Instant } from '@branchline/domain/core/time';
import { EARLY_ARRIVAL, linkClock } from '@branchline/domain/workforce/clock';
import { LONGEST_SHIFT } from '@branchline/domain/workforce/shifts';
import { sql } from 'kysely';
import { isAnyOf } from '#server/platform/database/bulk';
import type { OrgWork } from '#server/platform/work';

/** All the clock-ins of one shift lie within this of each other. */
const REACH = EARLY_ARRIVAL + LONGEST_SHIFT;

/** Makes every change to these people's shifts, leave and clock take turns, on every process. */
export async function holdRota({ db }: OrgWork, userIds: readonly string[]): Promise<void> {
  await sql`
    select pg_advisory_xact_lock(hashtextextended('rota:' || id, 0))
    from unnest(${distinct(userIds).sort()}::text[]) as id`.execute(db);
}

async function saveLinks(
  work: OrgWork,
  table: string,
  columns: string[],
  rows: { branch_id: string }[],
): Promise<void> {
  if (rows.length === 0) return;
  await sql`
    update ${sql.table(table)} as stored
    set ${sql.join(columns.map((column) => sql`${sql.id(column)} = fresh.${sql.id(column)}`))}
    from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)}) as fresh
    where stored.id = fresh.id`.execute(work.db);
  work.changed(['clock', 'shifts'], distinct(rows.map((row) => row.branch_id)));
}

/**
 * Works out afresh which shift each event belongs to and who was late, after anything changed from an instant on.
 * The result depends only on what is stored, so the order of arrival never matters. Hold the rota first.
 */
export async function relinkClock(work: OrgWork, userIds: readonly string[], changedFrom: Instant): Promise<void> {
  const affectedFrom = addTime(changedFrom, -EARLY_ARRIVAL - REACH);
  const loadedFrom = addTime(affectedFrom, -REACH);
  const events = await work.db
    .selectFrom('clockEvents')
    .select(['id', 'userId', 'branchId', 'type', 'at', 'shiftId as oldShiftId', 'late as oldLate'])
    .where(isAnyOf('userId', userIds))
    .where('at', '>=', loadedFrom)
    .orderBy('at')
    .orderBy('turn')
    .execute();
  const shifts = await work.db
    .selectFrom('shifts')
    .select(['id', 'userId', 'branchId', 'start', 'end', 'firstInAt as oldFirstInAt', 'late as oldLate'])
    .where(isAnyOf('userId', userIds))
    .where('start', '>=', addTime(loadedFrom, -LONGEST_SHIFT))
    .where(sql<boolean>`(start <= ${addTime(work.now, REACH)} or first_in_at is not null)`)
    .orderBy('start')
    .execute();
  const shiftsOf = groupBy(shifts, (shift) => shift.userId);
  const eventsOf = groupBy(events, (event) => event.userId);
  const linked = distinct(userIds).map((userId) => {
    const own = eventsOf.get(userId) ?? [];
    // A leading clock-out follows a clock-in from before the change, so it keeps its shift.
    return linkClock(own[0]?.type === 'out' ? own.slice(1) : own, shiftsOf.get(userId) ?? []);
  });
  const changedEvents = linked
    .flatMap((person) => person.events)
    .filter((event) => event.at >= affectedFrom && (event.shiftId !== event.oldShiftId || event.late !== event.oldLate))
    .map(({ id, branchId, shiftId, late }) => ({ id, branch_id: branchId, shift_id: shiftId, late }));
  const changedShifts = linked
    .flatMap((person) => person.shifts)
    .filter(
      (shift) => shift.end > affectedFrom && (shift.firstInAt !== shift.oldFirstInAt || shift.late !== shift.oldLate),
    )
    .map(({ id, branchId, firstInAt, late }) => ({ id, branch_id: branchId, first_in_at: firstInAt, late }));
  await saveLinks(work, 'clock_events', ['shift_id', 'late'], changedEvents);
  await saveLinks(work, 'shifts', ['first_in_at', 'late'], changedShifts);
}
