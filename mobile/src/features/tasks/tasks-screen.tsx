import { hasRole, LEADS } from '@branchline/domain/accounts/roles';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BranchSwitch } from '@/src/features/branches/branch-switch';
import { useBranches, useWorkingBranch } from '@/src/features/branches/use-branches';
import { useActor } from '@/src/lib/session';
import { BranchAgenda } from './components/branch-agenda';
import { NoBranchPage } from './components/no-branch';
import { OversightList } from './components/oversight-list';
import { AssignButton } from './components/work-links';

/** Those who work at a branch open on its list, and those who oversee several on all of them. */
export function TasksScreen(): ReactElement {
  const actor = useActor();
  const params = useLocalSearchParams<{ branchId?: string }>();
  const { branches } = useBranches();
  const [working, setWorking] = useWorkingBranch();
  if (!working) return <NoBranchPage title="Tasks" />;

  const isLead = hasRole(actor, LEADS);
  const oversees = isLead && (actor.role !== 'manager' || branches.length > 1);
  const branchId = params.branchId || (oversees ? '' : working.id);
  function choose(id: string): void {
    if (id) setWorking(id);
    router.setParams({ branchId: id });
  }
  const actions = (
    <>
      <BranchSwitch value={branchId} onChange={choose} offerAll={oversees} />
      {isLead ? <AssignButton branchId={branchId} /> : null}
    </>
  );
  return branchId ? <BranchAgenda branchId={branchId} actions={actions} /> : <OversightList actions={actions} />;
}
