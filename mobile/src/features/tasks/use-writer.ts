import { useMemo } from 'react';
import { useBranches } from '@/src/features/branches/use-branches';
import { useActor } from '@/src/lib/session';
import type { Writer } from './task-overlay';

/** What an overlay needs to know to do what the server will do. */
export function useWriter(): Writer {
  const userId = useActor().id;
  const { zoneOf } = useBranches();
  return useMemo(() => ({ userId, zoneOf }), [userId, zoneOf]);
}
