import { seesBranch } from '@branchline/domain/accounts/roles';
import type { Branch } from '@branchline/domain/branches/records';
import { groupBy, indexById } from '@branchline/domain/core/collections';
import type { BodyOf } from '@branchline/domain/core/endpoint';
import { derivedId } from '@branchline/domain/core/ids';
import { winningFields } from '@branchline/domain/core/merge';
import { invalidField, notFound, type Refusal } from '@branchline/domain/core/refusal';
import { countOf } from '@branchline/domain/core/text';
import {
  addDays,
  addTime,
  deviceTime,
  localDate,
  mondayOf,
  spanOn,
  type CalendarDate,
} from '@branchline/domain/core/time';
import { formatDate } from '@branchline/domain/core/format';
import type { shiftApi } from '@branchline/domain/workforce/api';
import type { Shift, WeekCopy } from '@branchline/domain/workforce/records';
import {
  formatShift,
  LONGEST_SHIFT,
  mayReadRota,
  shiftRefusal,
  windowOf,
  type PlannedShift,
} from '@branchline/domain/workforce/shifts';
import { notify } from '#server/features/alerts/notify';
import { branchStore } from '#server/features/branches/store';
import { holdRota } from '#server/features/clock/links';
import { insertMany, isAnyOf } from '#server/platform/database/bulk';
import type { MemberWork } from '#server/platform/http/route';
import { recordStore, type RecordOf } from '#server/platform/records/record-store';
import { requireBranch } from '#server/platform/records/scope';
import { removeShifts, shiftsChanged } from './changes';

export const shiftStore = recordStore('shifts', { noun: 'That shift', mayRead: mayReadRota });

interface Rota {
  existing: PlannedShift[];
  refusalOf: (shift: PlannedShift) => Refusal | null;
}

/** Holds the rota of these shifts' people and loads whatever could stand in their way. */
async function rotaAround(work: MemberWork, branch: Branch, planned: PlannedShift[]): Promise<Rota> {
  const { db } = work;
  const userIds = planned.map((shift) => shift.userId);
  const instants = planned.flatMap(({ start, end }) => [start, end]).sort();
  const [from = work.now, to = work.now] = [instants[0], instants.at(-1)];
  await holdRota(work, userIds);
  const people = indexById(
    await db
      .selectFrom('users')
      .select(['id', 'name', 'role', 'branchIds', 'active'])
      .where(isAnyOf('id', userIds))
      .execute(),
  );
  const existing: PlannedShift[] = await db
    .selectFrom('shifts')
    .select(['id', 'branchId', 'userId', 'start', 'end'])
    .where(isAnyOf('userId', userIds))
    .where('start', '>', addTime(from, -LONGEST_SHIFT))
    .where('start', '<', to)
    .execute();
  const leave = await db
    .selectFrom('leaveRequests')
    .selectAll()
    .where(isAnyOf('userId', userIds))
    .where('to', '>=', localDate(from, branch.timeZone))
    .execute();
  return {
    existing,
    refusalOf(shift) {
      const person = people.get(shift.userId);
      if (!person?.role) return notFound('That person');
      if (!person.active || !seesBranch({ ...person, role: person.role }, branch.id)) {
        return invalidField('userId', `That person does not work at ${branch.name}`);
      }
      return shiftRefusal(shift, { name: person.name, timeZone: branch.timeZone, shifts: existing, leave });
    },
  };
}

async function requirePlannable(work: MemberWork, branch: Branch, shift: PlannedShift): Promise<void> {
  const refusal = (await rotaAround(work, branch, [shift])).refusalOf(shift);
  if (refusal) throw refusal;
}

/** Nobody is told about their own edit, or about a shift that is over. */
function tell(
  work: MemberWork,
  branch: Branch,
  news: { shift: PlannedShift; title: string; body?: string }[],
): Promise<void> {
  return notify(
    work,
    news
      .filter(({ shift }) => shift.userId !== work.actor.id && shift.end > work.now)
      .map(({ shift, title, body = formatShift(shift, branch.timeZone) }) => ({
        userId: shift.userId,
        title,
        body: `${body} at ${branch.name}`,
        targetType: 'shifts',
        targetId: '',
      })),
  );
}

export async function addShift(work: MemberWork, shift: PlannedShift): Promise<RecordOf<'shifts'>> {
  const branch = await branchStore.find(work, shift.branchId);
  await requirePlannable(work, branch, shift);
  await shiftStore.insert(work, { ...shift, date: localDate(shift.start, branch.timeZone) });
  await shiftsChanged(work, [shift]);
  await tell(work, branch, [{ shift, title: 'New shift' }]);
  return shiftStore.find(work, shift.id);
}

/** People are held before the row, which is the order in which a clock-in takes them. */
async function lockShift(work: MemberWork, id: string, alsoHold: string[] = []): Promise<Shift> {
  const seen = await shiftStore.find(work, id);
  requireBranch(work.actor, seen.branchId);
  await holdRota(work, [seen.userId, ...alsoHold]);
  const shift = await shiftStore.lock(work, id);
  if (shift.userId !== seen.userId) await holdRota(work, [shift.userId]);
  return shift;
}

export async function editShift(
  work: MemberWork,
  id: string,
  { editedAt, ...patch }: BodyOf<typeof shiftApi.edit>,
): Promise<Shift> {
  const before = await lockShift(work, id, patch.userId ? [patch.userId] : []);
  const branch = await branchStore.find(work, before.branchId);
  // The merged times are checked before they are stored: two valid edits can add up to an end before the start.
  const stored = await work.db.selectFrom('shifts').select('edited').where('id', '=', id).executeTakeFirstOrThrow();
  const { changes, edited } = winningFields(stored.edited, patch, deviceTime(editedAt, work.now));
  const after = { ...before, ...changes };
  await requirePlannable(work, branch, after);
  await shiftStore.update(work, id, {
    ...changes,
    date: localDate(after.start, branch.timeZone),
    edited: JSON.stringify(edited),
  });
  await shiftsChanged(work, [before, after]);
  if (after.userId !== before.userId) {
    await tell(work, branch, [
      { shift: before, title: 'Shift removed' },
      { shift: after, title: 'New shift' },
    ]);
  } else if (after.start !== before.start || after.end !== before.end) {
    const body = `${formatShift(before, branch.timeZone)} is now ${formatShift(after, branch.timeZone)}`;
    await tell(work, branch, [{ shift: after.end > before.end ? after : before, title: 'Shift changed', body }]);
  }
  return shiftStore.find(work, id);
}

export async function deleteShift(work: MemberWork, id: string): Promise<void> {
  const shift = await lockShift(work, id);
  await removeShifts(work, [shift]);
  await tell(work, await branchStore.find(work, shift.branchId), [{ shift, title: 'Shift removed' }]);
}

/** Keeps wall times across a clock change. A shift that is already there, or was copied before, is passed over. */
export async function copyLastWeek(work: MemberWork, branch: Branch, date: CalendarDate): Promise<WeekCopy> {
  const monday = mondayOf(date);
  const sources = await work.db
    .selectFrom('shifts')
    .selectAll()
    .where('branchId', '=', branch.id)
    .where('date', '>=', addDays(monday, -7))
    .where('date', '<', monday)
    .orderBy('start')
    .execute();
  const planned = sources.map((source) => {
    const day = addDays(source.date, 7);
    const span = spanOn(day, windowOf(source, branch.timeZone), branch.timeZone);
    return { id: derivedId('copy', source.id, monday), branchId: branch.id, userId: source.userId, date: day, ...span };
  });
  const rota = await rotaAround(work, branch, planned);
  const earlier = await work.db
    .selectFrom('shifts')
    .select('id')
    .where(
      isAnyOf(
        'id',
        planned.map(({ id }) => id),
      ),
    )
    .execute();
  const keyOf = ({ userId, branchId, start, end }: PlannedShift): string => [userId, branchId, start, end].join();
  const present = new Set([...earlier.map(({ id }) => id), ...rota.existing.map(keyOf)]);
  const copies: typeof planned = [];
  const skipped: string[] = [];
  for (const shift of planned.filter((each) => !present.has(each.id) && !present.has(keyOf(each)))) {
    const refusal = rota.refusalOf(shift);
    if (refusal) {
      skipped.push(`${formatShift(shift, branch.timeZone)}. ${refusal.message}`);
    } else {
      rota.existing.push(shift);
      copies.push(shift);
    }
  }
  await insertMany(work.db, 'shifts', copies);
  await shiftsChanged(work, copies);
  const news = [...groupBy(copies, (shift) => shift.userId).values()].flatMap((own) =>
    own
      .slice(-1)
      .map((shift) => ({
        shift,
        title: 'New shifts',
        body: `${countOf(own.length, 'shift')} in the week of ${formatDate(monday)}`,
      })),
  );
  await tell(work, branch, news);
  return { copied: copies.length, skipped };
}
