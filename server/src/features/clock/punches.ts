import { hasRole, MANAGERS } from '@branchline/domain/accounts/roles';
import type { BodyOf } from '@branchline/domain/core/endpoint';
import { derivedId } from '@branchline/domain/core/ids';
import { againstRule, invalidField, notAllowed } from '@branchline/domain/core/refusal';
import { addTime, deviceTime, localDate, type Instant } from '@branchline/domain/core/time';
import type { clockApi } from '@branchline/domain/workforce/api';
import {
  ALREADY_IN,
  correctionProblem,
  isAlreadyIn,
  isForgotten,
  SAME_ARRIVAL,
} from '@branchline/domain/workforce/clock';
import type { ClockEvent } from '@branchline/domain/workforce/records';
import { mayReadRota } from '@branchline/domain/workforce/shifts';
import { sql } from 'kysely';
import { branchStore } from '#server/features/branches/store';
import type { MemberWork } from '#server/platform/http/route';
import { recordStore, type RecordOf } from '#server/platform/records/record-store';
import { holdRota, relinkClock } from './links';

export const clockStore = recordStore('clockEvents', { noun: 'That clock event', mayRead: mayReadRota });

type StoredEvent = RecordOf<'clockEvents'>;
type Punch = Pick<ClockEvent, 'id' | 'userId' | 'branchId' | 'type' | 'at' | 'date' | 'correctedBy'>;

/** A person's last event before an instant and all from then until another, in order. */
function eventsAround({ db }: MemberWork, userId: string, from: Instant, until: Instant): Promise<StoredEvent[]> {
  return db
    .selectFrom('clockEvents')
    .selectAll()
    .where('userId', '=', userId)
    .where(
      'at',
      '>=',
      sql<Instant>`coalesce((select max(at) from clock_events where user_id = ${userId} and at < ${from}), ${from})`,
    )
    .where('at', '<=', until)
    .orderBy('at')
    .orderBy('turn')
    .execute();
}

async function savePunch(work: MemberWork, punch: Punch, around: Punch[]): Promise<StoredEvent> {
  const turn = around.filter((event) => event.at === punch.at).length;
  await clockStore.insert(work, { ...punch, turn, receivedAt: work.now });
  const earliest = around[0] && around[0].at < punch.at ? around[0].at : punch.at;
  await relinkClock(work, [punch.userId], earliest);
  work.changed(['clock'], [punch.branchId]);
  return clockStore.find(work, punch.id);
}

/** A clock-out is never refused: its clock-in may still be waiting on another device. */
export async function clockInOrOut(
  work: MemberWork,
  id: string,
  body: BodyOf<typeof clockApi.create>,
): Promise<StoredEvent> {
  const { branchId, type } = body;
  const { timeZone } = await branchStore.find(work, branchId);
  const userId = work.actor.id;
  await holdRota(work, [userId]);
  const at = deviceTime(body.at, work.now);
  const around = await eventsAround(work, userId, at, addTime(at, SAME_ARRIVAL));
  if (type === 'in' && isAlreadyIn(around, at)) throw againstRule('already_clocked_in', ALREADY_IN);
  return savePunch(work, { id, userId, branchId, type, at, date: localDate(at, timeZone), correctedBy: null }, around);
}

/** Adds the clock-out that was forgotten. No event is changed, so the log keeps what was tapped as well. */
export async function correctClockOut(work: MemberWork, clockInId: string, outAt: Instant): Promise<StoredEvent> {
  const clockIn = await clockStore.find(work, clockInId);
  const { userId, branchId } = clockIn;
  if (userId !== work.actor.id && !hasRole(work.actor, MANAGERS)) throw notAllowed();
  if (clockIn.type !== 'in') throw againstRule('not_a_clock_in', 'Only a clock-in can be closed');
  const problem = correctionProblem(clockIn.at, outAt, work.now);
  if (problem) throw invalidField('outAt', problem);
  await holdRota(work, [userId]);
  const events = await eventsAround(work, userId, clockIn.at, work.now);
  const next = events[events.findIndex((event) => event.id === clockInId) + 1];
  if (next?.type === 'out' && next.at === outAt) return next;
  // Someone who has since left the branch may still close their own clock-in there.
  const { timeZone } = await work.db
    .selectFrom('branches')
    .select('timeZone')
    .where('id', '=', branchId)
    .executeTakeFirstOrThrow();
  if (next?.type === 'out' && (next.correctedBy || !isForgotten(clockIn.at, next.at, null, timeZone))) {
    throw againstRule('already_clocked_out', 'That clock-in already has its clock-out');
  }
  if (next && next.at <= outAt)
    throw invalidField('outAt', `The clock-out must come before the next clock-${next.type}`);
  const id = derivedId('correction', clockInId, outAt);
  const date = localDate(outAt, timeZone);
  return savePunch(work, { id, userId, branchId, type: 'out', at: outAt, date, correctedBy: work.actor.id }, events);
}
