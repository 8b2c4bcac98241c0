import { assignmentApi } from '@branchline/domain/assignments/api';
import type { AssignmentEntry, CountedAssignment, Tracking } from '@branchline/domain/assignments/records';
import { draftAssignment } from '@branchline/domain/assignments/rules';
import { countStages } from '@branchline/domain/assignments/stages';
import type { Listing, QueryOf } from '@branchline/domain/core/endpoint';
import { foldText, searchFor } from '@branchline/domain/core/text';
import { MINUTE } from '@branchline/domain/core/time';
import { useCallback } from 'react';
import { usePagedRead, useRead, type Read } from '@/src/lib/api/use-read';
import { DEVICE_ZONE } from '@/src/lib/device-zone';
import { isWriteTo, type QueuedWrite } from '@/src/lib/queue/queued-write';
import { useActor } from '@/src/lib/session';
import { verdictsIn } from './reviews';

type Paged<Data> = Read<Data> & { loadMore: () => void };
const PAGE = 30;

function createdIn(writes: readonly QueuedWrite[], createdBy: string): CountedAssignment[] {
  return writes.flatMap((write) => {
    if (!isWriteTo(write, assignmentApi.create)) return [];
    const { body } = write.input;
    const origin = { id: body.id ?? write.key, createdBy, createdAt: write.madeAt, timeZone: DEVICE_ZONE };
    return { ...draftAssignment(body, origin), counts: countStages([]) };
  });
}

function withChanges<Entry extends AssignmentEntry>(entry: Entry, writes: readonly QueuedWrite[]): Entry {
  return writes.reduce((current, write) => {
    if (write.input.params?.id !== entry.id) return current;
    if (isWriteTo(write, assignmentApi.edit)) return { ...current, ...write.input.body };
    if (isWriteTo(write, assignmentApi.cancel)) return { ...current, cancelledAt: write.madeAt };
    if (!isWriteTo(write, assignmentApi.extend) || write.input.body.taskIds) return current;
    return { ...current, due: write.input.body.due };
  }, entry);
}

/** Assignments, with those still queued on this device on top. */
export function useAssignmentList(query: QueryOf<typeof assignmentApi.list>): Paged<Listing<AssignmentEntry>> {
  const { id: userId } = useActor();
  const { q = '', view } = query;
  const overlay = useCallback(
    (list: Listing<AssignmentEntry> | undefined, writes: QueuedWrite[]) => {
      const saved = list?.items ?? [];
      const queued = createdIn(writes, userId).filter(
        ({ id, title, repeat }) =>
          !saved.some((entry) => entry.id === id) && searchFor(q)(foldText(title)) && (view !== 'repeating' || repeat),
      );
      if (!list && queued.length === 0) return undefined;
      const items = [...queued.reverse(), ...saved].map((entry) => withChanges(entry, writes));
      return { items, nextCursor: list?.nextCursor ?? null };
    },
    [userId, q, view],
  );
  const options = { overlay, keepPrevious: true, every: MINUTE };
  return usePagedRead(assignmentApi.list, { query: { ...query, limit: PAGE } }, options);
}

export function useAssignment(id: string): Read<CountedAssignment> {
  const { id: userId } = useActor();
  const overlay = useCallback(
    (saved: CountedAssignment | undefined, writes: QueuedWrite[]) => {
      const assignment = saved ?? createdIn(writes, userId).find((queued) => queued.id === id);
      return assignment && withChanges(assignment, writes);
    },
    [id, userId],
  );
  return useRead(assignmentApi.read, { params: { id } }, { overlay });
}

function settledIn(write: QueuedWrite): string[] {
  if (isWriteTo(write, assignmentApi.extend)) return write.input.body.taskIds ?? [];
  if (isWriteTo(write, assignmentApi.excuse)) return write.input.body.taskIds;
  return isWriteTo(write, assignmentApi.raiseIssues) ? write.input.body.taskIds : [];
}

/** What this device has dealt with no longer asks to be dealt with. The counts follow once the server has it. */
function withDecisions(tracking: Tracking | undefined, writes: QueuedWrite[]): Tracking | undefined {
  if (!tracking || writes.length === 0) return tracking;
  const verdicts = verdictsIn(writes);
  const settled = new Set(writes.flatMap(settledIn));
  return {
    ...tracking,
    awaitingApprovalIds: tracking.awaitingApprovalIds.filter((id) => !verdicts.has(id)),
    blockers: tracking.blockers.filter(({ taskIds }) => !taskIds.every((id) => settled.has(id))),
    items: tracking.items.map((task) => {
      const verdict = verdicts.get(task.id);
      if (verdict === 'sent_back') return { ...task, stage: 'notSeen', doneAt: null, redoOfId: task.id };
      if (!verdict || !task.doneAt) return task;
      return { ...task, stage: task.doneAt <= task.dueAt ? 'doneOnTime' : 'doneLate' };
    }),
  };
}

export type TrackingFilter = QueryOf<typeof assignmentApi.tracking>;

export function useTracking(id: string, filter: TrackingFilter, enabled: boolean): Paged<Tracking> {
  const input = { params: { id }, query: { ...filter, limit: 2 * PAGE } };
  const options = { enabled, overlay: withDecisions, keepPrevious: true, every: MINUTE };
  return usePagedRead(assignmentApi.tracking, input, options);
}
