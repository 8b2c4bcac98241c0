import type { Listing } from '@branchline/domain/core/endpoint';
import { LIMITS } from '@branchline/domain/core/limits';
import { curriculumApi, moduleApi } from '@branchline/domain/training/api';
import type { Curriculum, ShownModule } from '@branchline/domain/training/records';
import { useRead, type Read } from '@/src/lib/api/use-read';
import { collectionOverlay } from '@/src/lib/queue/collection-overlay';

const moduleOverlay = collectionOverlay(
  moduleApi,
  ({ videoKey = null, body = null, ...fields }, write): ShownModule => ({
    ...fields,
    videoKey,
    body,
    orgId: '',
    archived: false,
    createdAt: write.madeAt,
  }),
);
const curriculumOverlay = collectionOverlay(curriculumApi, (fields, write): Curriculum => ({
  ...fields,
  orgId: '',
  createdAt: write.madeAt,
}));

export function useModules(archived = false): { read: Read<unknown>; modules: ShownModule[] } {
  const read = useRead(moduleApi.list, { query: { limit: LIMITS.pageSize, archived } }, { overlay: moduleOverlay });
  return { read, modules: read.data?.items.filter((module) => module.archived === archived) ?? [] };
}

/** For HQ, who may have just written the module offline. */
export function useOwnModule(id: string): Read<ShownModule> {
  const listed = useModules().modules.find((module) => module.id === id);
  const read = useRead(moduleApi.read, { params: { id } }, { enabled: !listed });
  return { ...read, data: listed ?? read.data };
}

export const useCurricula = (): Read<Listing<Curriculum>> =>
  useRead(curriculumApi.list, undefined, { overlay: curriculumOverlay });

export const KIND_NAMES: Record<ShownModule['kind'], string> = { theory: 'Theory', video: 'Video' };
