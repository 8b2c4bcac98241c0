import type { Listing } from '@branchline/domain/core/endpoint';
import { leaveApi } from '@branchline/domain/workforce/api';
import type { LeaveRequest } from '@branchline/domain/workforce/records';
import { isWriteTo, type QueuedWrite } from '@/src/lib/queue/queued-write';

function afterWrite(requests: LeaveRequest[], write: QueuedWrite, actorId: string): LeaveRequest[] {
  if (isWriteTo(write, leaveApi.create)) {
    const { id = write.key, from, to, reason = '' } = write.input.body;
    if (requests.some((request) => request.id === id)) return requests;
    return [
      { id, userId: actorId, from, to, reason, state: 'pending', decidedBy: null, createdAt: write.madeAt },
      ...requests,
    ];
  }
  if (isWriteTo(write, leaveApi.decide)) {
    const { params, body } = write.input;
    return requests.map((request) =>
      request.id === params.id ? { ...request, state: body.state, decidedBy: actorId } : request,
    );
  }
  return isWriteTo(write, leaveApi.withdraw)
    ? requests.filter((request) => request.id !== write.input.params.id)
    : requests;
}

export function withQueuedLeave(
  list: Listing<LeaveRequest> | undefined,
  writes: QueuedWrite[],
  actorId: string,
): Listing<LeaveRequest> | undefined {
  const items = writes.reduce((requests, write) => afterWrite(requests, write, actorId), list?.items ?? []);
  return list || items.length > 0 ? { nextCursor: null, ...list, items } : undefined;
}
