import { addDays, localDate } from '@branchline/domain/core/time';
import { planApi } from '@branchline/domain/plans/api';
import { taskApi } from '@branchline/domain/tasks/api';
import { useEffect } from 'react';
import { useNow } from '@/hooks/use-now';
import { useBranches, useWorkingBranch } from '@/src/features/branches/use-branches';
import { onLive } from '@/src/lib/api/live-socket';
import { prefetchRead } from '@/src/lib/api/use-read';
import { useActor } from '@/src/lib/session';

const MOST_BRANCHES = 5;
const REFRESH_MS = 5 * 60_000;
/** A burst of changes, such as a colleague ticking through a list, costs one refresh. */
const SETTLE_MS = 20_000;

/** Keeps today's and tomorrow's plans on the device, for the branches where this person works. */
export function usePlansAhead(): void {
  const actor = useActor();
  const now = useNow(REFRESH_MS);
  const { byId } = useBranches();
  const workingId = useWorkingBranch()[0]?.id;

  useEffect(() => {
    if (!workingId) return;
    const ids = [...new Set([workingId, ...actor.branchIds])].slice(0, MOST_BRANCHES);
    function fetchAhead(): void {
      void prefetchRead(taskApi.mine);
      for (const { id, timeZone } of ids.flatMap((each) => byId.get(each) ?? [])) {
        const today = localDate(now, timeZone);
        void prefetchRead(taskApi.agenda, { query: { branchId: id } });
        for (const date of [today, addDays(today, 1)]) void prefetchRead(planApi.read, { params: { id, date } });
      }
    }
    fetchAhead();
    let timer: ReturnType<typeof setTimeout> | undefined;
    function fetchSoon(): void {
      timer ??= setTimeout(() => {
        timer = undefined;
        fetchAhead();
      }, SETTLE_MS);
    }
    const stops = [
      onLive('connect', fetchSoon),
      onLive('changed', ({ topics, branchIds }) => {
        if (topics.includes('tasks') && (branchIds?.some((id) => ids.includes(id)) ?? true)) fetchSoon();
      }),
    ];
    return () => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  }, [actor.branchIds, byId, workingId, now]);
}
