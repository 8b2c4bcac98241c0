import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { Page } from '@/components/layout/page';
import { Loaded, NothingYet } from '@/components/ui/read-states';
import { useBranches } from '@/src/features/branches/use-branches';
import { useActor } from '@/src/lib/session';

/** Stands in for a branch's screen while the branches load, or when there are none. */
export function NoBranchPage({ title }: { title: string }): ReactElement {
  const isHq = useActor().role === 'hq_admin';
  return (
    <Page title={title}>
      <Loaded read={useBranches().read}>
        {() => (
          <NothingYet
            icon={Store}
            title={isHq ? 'Add your first branch' : 'You have no branch yet'}
            message={isHq ? 'Tasks and plans belong to a branch.' : 'Ask HQ to add you to one.'}
            action={isHq && { label: 'Add a branch', onPress: () => router.push('/branches/new') }}
          />
        )}
      </Loaded>
    </Page>
  );
}
