import type { assignmentApi } from '@branchline/domain/assignments/api';
import { nextOpenSlot, SLOT_SEARCH_DAYS, WARNINGS, warningsAt } from '@branchline/domain/assignments/readiness';
import type { BranchOutlook, Readiness, Warning } from '@branchline/domain/assignments/readiness';
import type { DueMove } from '@branchline/domain/assignments/records';
import { distinct, groupBy } from '@branchline/domain/core/collections';
import type { BodyOf } from '@branchline/domain/core/endpoint';
import { addDays, instantAt, localDate, type CalendarDate, type Span } from '@branchline/domain/core/time';
import { PEAK_WINDOW_DAYS, peakHours } from '@branchline/domain/traffic/peaks';
import { sql } from 'kysely';
import { taskRecipients } from '#server/features/tasks/recipients';
import { isAnyOf } from '#server/platform/database/bulk';
import type { MemberWork } from '#server/platform/http/route';
import type { OrgWork } from '#server/platform/work';
import { assigneesAt, duesOf } from './dispatch';
import { requireAssignee, resolveTarget } from './targets';

interface DateRange {
  id: string;
  from: CalendarDate;
  to: CalendarDate;
}

const asTable = (ranges: DateRange[]) => sql`
  unnest(${ranges.map(({ id }) => id)}::uuid[], ${ranges.map(({ from }) => from)}::date[], ${ranges.map(({ to }) => to)}::date[])
    as wanted (id, first_day, last_day)`;

// Each branch's 28 days are averaged here, so that one row a branch leaves the database.
const HOUR_AVERAGES = sql.raw(Array.from({ length: 24 }, (_, hour) => `avg(hours[${hour + 1}]::float8)`).join(', '));

async function peaksOf({ db }: OrgWork, ranges: DateRange[]): Promise<Map<string, number[]>> {
  const { rows } = await sql<{ id: string; hours: (number | null)[] }>`
    select wanted.id, averages.hours from ${asTable(ranges)}, lateral (
      select to_json(array[${HOUR_AVERAGES}]) as hours from traffic_days
      where branch_id = wanted.id and date between first_day and last_day) as averages`.execute(db);
  return new Map(
    rows.map((row) => [row.id, peakHours([row]).flatMap(({ hour, average }) => (average > 0 ? hour : []))]),
  );
}

async function shiftsOf({ db }: OrgWork, ranges: DateRange[]): Promise<Map<string, Span[]>> {
  const { rows } = await sql<Span & { id: string }>`
    select wanted.id, start, "end" from ${asTable(ranges)}, lateral (
      select distinct start, "end" from shifts
      where branch_id = wanted.id and date between first_day and last_day) as planned`.execute(db);
  return groupBy(rows, (row) => row.id);
}

async function leaveOf({ db, now }: OrgWork, userIds: string[]): Promise<Map<string, BranchOutlook['leave']>> {
  const rows = await db
    .selectFrom('leaveRequests')
    .select(['userId', 'from', 'to'])
    .where(isAnyOf('userId', userIds))
    .where('state', '=', 'approved')
    .where('to', '>=', addDays(now.slice(0, 10), -1))
    .execute();
  return groupBy(rows, (row) => row.userId);
}

/** What stands in the way at each branch, after moving those in `moveBranchIds` to their next open slot. */
export async function checkReadiness(work: MemberWork, body: BodyOf<typeof assignmentApi.check>): Promise<Readiness> {
  const targeted = await resolveTarget(work, body.target);
  await requireAssignee(work, body, targeted);
  const ids = targeted.map(({ id }) => id);
  const sendAt = body.sendAt && body.sendAt > work.now ? body.sendAt : work.now;
  const dueFor = duesOf({ due: body.due, moves: body.moves ?? [] });
  const moving = new Set(body.moveBranchIds);

  const branches = await work.db
    .selectFrom('branches')
    .select(['id', 'timeZone', 'hours', 'closures', 'handSet'])
    .where(isAnyOf('id', ids))
    .execute();
  const assignees = await assigneesAt(work, body, ids);
  const leave = await leaveOf(work, distinct(assignees.values()));
  const peaks = await peaksOf(
    work,
    branches.map(({ id, timeZone }) => {
      const to = localDate(work.now, timeZone);
      return { id, from: addDays(to, 1 - PEAK_WINDOW_DAYS), to };
    }),
  );
  const shifts = await shiftsOf(
    work,
    branches.map(({ id, timeZone }) => {
      const [day = ''] = [dueFor(id).date, localDate(sendAt, timeZone)].sort().reverse();
      return { id, from: addDays(day, -1), to: addDays(day, moving.has(id) ? SLOT_SEARCH_DAYS + 1 : 0) };
    }),
  );

  const moves: DueMove[] = [];
  const tasks = branches.map((branch) => {
    const { id, timeZone } = branch;
    const assigneeId = assignees.get(id) ?? null;
    const known = {
      shifts: shifts.get(id) ?? [],
      leave: leave.get(assigneeId ?? '') ?? [],
      peaks: peaks.get(id) ?? [],
    };
    const outlook = { ...branch, ...known };
    const asked = dueFor(id);
    const slot = moving.has(id)
      ? nextOpenSlot(outlook, instantAt(asked.date, asked.time, timeZone), sendAt)
      : undefined;
    const { date, time } = slot ?? asked;
    if (date !== body.due.date || time !== body.due.time) moves.push({ branchId: id, date, time });
    const dueAt = instantAt(date, time, timeZone);
    return { id, branchId: id, assigneeId, dueAt, warnings: warningsAt(outlook, dueAt, sendAt) };
  });
  const recipients = await taskRecipients({ ...work, now: sendAt }, tasks);
  const warned = (kind: Warning): string[] =>
    tasks
      .filter(({ id, warnings }) => (kind === 'nobodyToNotify' ? !recipients.get(id)?.length : warnings.includes(kind)))
      .map(({ id }) => id);
  const warnings = WARNINGS.map((kind) => ({ kind, branchIds: warned(kind) }));
  return { total: ids.length, warnings: warnings.filter(({ branchIds }) => branchIds.length > 0), moves };
}
