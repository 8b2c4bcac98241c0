import type { Listing } from '@branchline/domain/core/endpoint';
import { LIMITS } from '@branchline/domain/core/limits';
import { templateApi, type TemplateInput } from '@branchline/domain/plans/api';
import type { SeenTemplate } from '@branchline/domain/plans/records';
import { reachOf } from '@branchline/domain/plans/rules';
import { useCallback } from 'react';
import { newestCached } from '@/src/lib/api/newest-cached';
import { cachedAnswers, usePagedRead, useRead, type Read } from '@/src/lib/api/use-read';
import { collectionOverlay } from '@/src/lib/queue/collection-overlay';
import type { QueuedWrite } from '@/src/lib/queue/queued-write';

const drafted = (body: TemplateInput & { id: string }, { madeAt }: QueuedWrite): SeenTemplate => ({
  ...body,
  ...reachOf(body),
  tasks: body.tasks.map((spec) => ({ ...spec, steps: spec.steps ?? [] })),
  orgId: '',
  archived: false,
  editable: true,
  createdBy: null,
  createdAt: madeAt,
});
const overlay = collectionOverlay(templateApi, drafted);

export const useSchedules = (
  archived: boolean,
  branchId?: string,
): Read<Listing<SeenTemplate>> & { loadMore: () => void } =>
  usePagedRead(templateApi.list, { query: { archived, branchId, limit: LIMITS.pageSize } }, { overlay });

export function useSchedule(id: string): Read<SeenTemplate> {
  const overlayOne = useCallback(
    (data: SeenTemplate | undefined, allWrites: QueuedWrite[]) => {
      const lists = cachedAnswers(templateApi.list).map((answer) => ({ ...answer, data: answer.data.items }));
      const ones = cachedAnswers(templateApi.read).map((answer) => ({ ...answer, data: [answer.data] }));
      const { items, writes } = newestCached(id, [...lists, ...ones], allWrites);
      return overlay({ items, nextCursor: null }, writes)?.items.find((template) => template.id === id) ?? data;
    },
    [id],
  );
  return useRead(templateApi.read, { params: { id } }, { overlay: overlayOne });
}
