import { seesBranch, type Actor } from '@branchline/domain/accounts/roles';
import { distinct } from '@branchline/domain/core/collections';
import type { BodyOf } from '@branchline/domain/core/endpoint';
import { againstRule, notAllowed } from '@branchline/domain/core/refusal';
import { countOf } from '@branchline/domain/core/text';
import { addDays } from '@branchline/domain/core/time';
import type { leaveApi } from '@branchline/domain/workforce/api';
import { COVERS_SHIFTS, formatLeave, leaveCovers, mayDecideLeave } from '@branchline/domain/workforce/leave';
import type { LeaveRequest } from '@branchline/domain/workforce/records';
import { formatShift } from '@branchline/domain/workforce/shifts';
import { sql } from 'kysely';
import { notify } from '#server/features/alerts/notify';
import { hqAdminIds, managerIdsOf } from '#server/features/alerts/recipients';
import { holdRota } from '#server/features/clock/links';
import { removeShifts } from '#server/features/shifts/changes';
import type { MemberWork } from '#server/platform/http/route';
import { recordStore } from '#server/platform/records/record-store';

/** Who may read a request depends on its author: go through `readLeave`. */
export const leaveStore = recordStore('leaveRequests', { noun: 'That leave request' });

const MOST_LISTED = 20;

export async function readLeave(work: MemberWork, id: string): Promise<{ request: LeaveRequest; author: Actor }> {
  const request = await leaveStore.find(work, id);
  const author = (await work.db
    .selectFrom('users')
    .select(['id', 'orgId', 'name', 'role', 'branchIds'])
    .where('id', '=', request.userId)
    .executeTakeFirstOrThrow()) as Actor;
  if (author.id !== work.actor.id && !mayDecideLeave(work.actor, author)) throw notAllowed();
  return { request, author };
}

function leaveChanged(work: MemberWork, { branchIds }: Actor): void {
  work.changed(['leave'], branchIds.length > 0 ? branchIds : null);
}

/** Tells the managers who may decide the actor's leave or, with none, HQ. The reason stays out of alerts. */
export async function tellApprovers(work: MemberWork, request: LeaveRequest, title: string): Promise<void> {
  const { actor } = work;
  const managers = await work.db
    .selectFrom('users')
    .select(['id', 'branchIds'])
    .where(sql<boolean>`active and role = 'manager' and branch_ids && ${actor.branchIds}::uuid[]`)
    .execute();
  const nearest = managers
    .filter((manager) => mayDecideLeave({ ...manager, role: 'manager' }, actor))
    .map(({ id }) => id);
  const approvers = nearest.length > 0 ? nearest : (await hqAdminIds(work)).filter((id) => id !== actor.id);
  const alert = { title, body: formatLeave(request), targetType: 'leave', targetId: request.id } as const;
  await notify(
    work,
    approvers.map((userId) => ({ ...alert, userId })),
  );
  leaveChanged(work, actor);
}

/** Removes the shifts under the leave once that is confirmed, and until then refuses with their list. */
async function clearShifts(
  work: MemberWork,
  request: LeaveRequest,
  author: Actor,
  confirmed: boolean,
): Promise<number> {
  const nearby = await work.db
    .selectFrom('shifts')
    .innerJoin('branches', 'branches.id', 'shifts.branchId')
    .selectAll('shifts')
    .select(['branches.timeZone', 'branches.name as branchName'])
    .where('userId', '=', author.id)
    .where('date', '>=', addDays(request.from, -2))
    .where('date', '<=', addDays(request.to, 1))
    .orderBy('start')
    .execute();
  const covered = nearby.filter((shift) => leaveCovers(request, shift, shift.timeZone));
  if (covered.length === 0) return 0;
  if (!confirmed) {
    const lines = covered
      .slice(0, MOST_LISTED)
      .map(
        (shift) =>
          `${formatShift(shift, shift.timeZone)} at ${seesBranch(work.actor, shift.branchId) ? shift.branchName : 'another branch'}`,
      );
    const more = covered.length > MOST_LISTED ? [`and ${covered.length - MOST_LISTED} more`] : [];
    const heading = `Approving this leave removes ${countOf(covered.length, 'shift')}:`;
    throw againstRule(COVERS_SHIFTS, [heading, ...lines, ...more].join('\n'));
  }
  await removeShifts(work, covered);
  const managers = await managerIdsOf(
    work,
    covered.map((shift) => shift.branchId),
  );
  const others = distinct(managers.values()).filter((id) => id !== work.actor.id && id !== author.id);
  const alert = {
    title: 'Shifts need cover',
    body: `${author.name} is on leave: ${formatLeave(request)}`,
    targetId: '',
  };
  await notify(
    work,
    others.map((userId) => ({ ...alert, userId, targetType: 'shifts' })),
  );
  return covered.length;
}

export async function decideLeave(
  work: MemberWork,
  id: string,
  body: BodyOf<typeof leaveApi.decide>,
): Promise<LeaveRequest> {
  const { author } = await readLeave(work, id);
  if (!mayDecideLeave(work.actor, author)) throw notAllowed();
  await holdRota(work, [author.id]);
  const request = await leaveStore.lock(work, id);
  const { state } = body;
  if (request.state === state) return request;
  if (request.state !== 'pending') throw againstRule('already_decided', `This leave was already ${request.state}`);
  const removed = state === 'approved' ? await clearShifts(work, request, author, body.removeShifts ?? false) : 0;
  const text = formatLeave(request) + (removed > 0 ? `. ${countOf(removed, 'shift')} removed` : '');
  await notify(work, [{ userId: author.id, title: `Leave ${state}`, body: text, targetType: 'leave', targetId: id }]);
  leaveChanged(work, author);
  return leaveStore.update(work, id, { state, decidedBy: work.actor.id });
}
