import { seesAllBranches } from '@branchline/domain/accounts/roles';
import type { ReactElement } from 'react';
import { useActor } from '@/src/lib/session';
import { NetworkScreen } from './network-screen';
import { ScorecardScreen } from './scorecard-screen';

/** Someone with one branch goes straight to its scorecard; everyone else starts from the ranking. */
export function PerformanceScreen(): ReactElement {
  const actor = useActor();
  const [first, second] = actor.branchIds;
  return first && !second && !seesAllBranches(actor) ? <ScorecardScreen branchId={first} /> : <NetworkScreen />;
}
