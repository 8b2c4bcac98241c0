import { hasRole, HQ, ROLE_NAMES } from '@branchline/domain/accounts/roles';
import { learnerApi } from '@branchline/domain/training/api';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ListPage } from '@/components/layout/list-page';
import { BranchPicker } from '@/src/features/branches/branch-picker';
import { useBranches } from '@/src/features/branches/use-branches';
import { usePagedRead } from '@/src/lib/api/use-read';
import { useActor } from '@/src/lib/session';
import { ProgressPanel } from './course-parts';

export function LearnersView({ switcher }: { switcher: ReactNode }): ReactElement {
  const isHq = hasRole(useActor(), HQ);
  const { branches } = useBranches();
  const [branchId, setBranchId] = useState<string>();
  const read = usePagedRead(learnerApi.list, { query: { branchId } });
  const everyBranch = { label: 'All branches', onPick: () => setBranchId(undefined) };
  return (
    <ListPage
      title="Training"
      header={
        <>
          {switcher}
          {branches.length > 1 ? <BranchPicker value={branchId} onChange={setBranchId} none={everyBranch} /> : null}
        </>
      }
      read={read}
      items={read.data?.items ?? []}
      keyOf={(learner) => learner.id}
      empty={{
        icon: Users,
        title: 'No learners yet',
        message: 'People appear here once their role has a curriculum.',
        action: isHq && { label: 'Set the staff curriculum', onPress: () => router.push('/training/curricula/staff') },
      }}
      renderItem={(learner) => (
        <ProgressPanel
          title={learner.name}
          detail={ROLE_NAMES[learner.role]}
          learner={learner}
          onPress={() => router.push(`/training/learners/${learner.id}`)}
        />
      )}
    />
  );
}
