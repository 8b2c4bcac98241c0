import { indexById } from '@branchline/domain/core/collections';
import type { Listing } from '@branchline/domain/core/endpoint';
import { issueApi, type IssueFilter } from '@branchline/domain/issues/api';
import type { Issue } from '@branchline/domain/issues/records';
import { draftIssue, fitsFilter, movedIssue } from '@branchline/domain/issues/rules';
import { useCallback } from 'react';
import type { Writer } from '@/src/features/tasks/task-overlay';
import { useWriter } from '@/src/features/tasks/use-writer';
import { newestCached } from '@/src/lib/api/newest-cached';
import { cachedAnswers, usePagedRead, useRead, type Read } from '@/src/lib/api/use-read';
import { isWriteTo, type QueuedWrite } from '@/src/lib/queue/queued-write';

/** Issues as they will be once this device's writes have synced, newest first. */
function withIssueWrites(known: readonly Issue[], writes: readonly QueuedWrite[], { userId, zoneOf }: Writer): Issue[] {
  const issues = indexById(known);
  for (const write of writes) {
    const id = write.recordId ?? '';
    const issue = issues.get(id);
    if (!issue && isWriteTo(write, issueApi.create)) {
      const { body } = write.input;
      issues.set(id, draftIssue({ ...body, id }, zoneOf(body.branchId), userId, write.madeAt));
    }
    if (issue && isWriteTo(write, issueApi.edit)) issues.set(id, { ...issue, ...(write.input.body as Partial<Issue>) });
    if (issue && !issue.resolvedAt && isWriteTo(write, issueApi.move)) {
      issues.set(id, movedIssue(issue, { to: write.input.body.to, by: userId, at: write.madeAt }));
    }
  }
  return [...issues.values()].sort((a, b) => b.createdAt.localeCompare(a.createdAt));
}

/** Issues that fit a filter, with this device's writes applied. */
export function useIssues(filter: IssueFilter): Read<Listing<Issue>> & { loadMore: () => void } {
  const writer = useWriter();
  const filterText = JSON.stringify(filter);
  const overlay = useCallback(
    (data: Listing<Issue> | undefined, writes: QueuedWrite[]) => {
      const wanted = JSON.parse(filterText) as IssueFilter;
      const listed = indexById(data?.items ?? []);
      const items = withIssueWrites(data?.items ?? [], writes, writer).filter(
        (issue) => fitsFilter(issue, wanted) && (!wanted.q || listed.has(issue.id)),
      );
      return data || items.length > 0 ? { items, nextCursor: data?.nextCursor ?? null } : undefined;
    },
    [filterText, writer],
  );
  return usePagedRead(issueApi.list, { query: filter }, { overlay, keepPrevious: filter.q !== undefined });
}

export function useIssue(id: string): Read<Issue> {
  const writer = useWriter();
  const overlay = useCallback(
    (data: Issue | undefined, allWrites: QueuedWrite[]) => {
      const lists = cachedAnswers(issueApi.list).map((answer) => ({ ...answer, data: answer.data.items }));
      const ones = cachedAnswers(issueApi.read).map((answer) => ({ ...answer, data: [answer.data] }));
      const { items, writes } = newestCached(id, [...lists, ...ones], allWrites);
      return withIssueWrites(items, writes, writer).find((issue) => issue.id === id) ?? data;
    },
    [id, writer],
  );
  return useRead(issueApi.read, { params: { id } }, { overlay });
}
