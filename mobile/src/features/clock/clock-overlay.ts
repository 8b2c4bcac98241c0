import { clockApi } from '@branchline/domain/workforce/api';
import type { OwnClock } from '@branchline/domain/workforce/records';
import { isWriteTo, type QueuedWrite } from '@/src/lib/queue/queued-write';

export const NEVER_CLOCKED: OwnClock = { state: 'out', since: null, last: null, shiftEnd: null };

function afterWrite(clock: OwnClock | undefined, write: QueuedWrite): OwnClock | undefined {
  if (isWriteTo(write, clockApi.correct) && clock?.last?.id === write.input.params.id) {
    return { ...clock, state: 'out', since: write.input.body.outAt };
  }
  if (!isWriteTo(write, clockApi.create)) return clock;
  const { id = write.key, at = write.madeAt, type, branchId } = write.input.body;
  if (clock?.last?.id === id || (clock?.since ?? '') > at) return clock;
  return { state: type, since: at, last: { id, branchId, late: false }, shiftEnd: null };
}

export const withQueuedClocking = (clock: OwnClock | undefined, writes: QueuedWrite[]): OwnClock | undefined =>
  writes.reduce(afterWrite, clock);
