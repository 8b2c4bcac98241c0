import type { BranchEntry } from '@branchline/domain/branches/records';
import { calendarDate } from '@branchline/domain/core/fields';
import { notAllowed } from '@branchline/domain/core/refusal';
import { localDate, type CalendarDate } from '@branchline/domain/core/time';
import { router, useLocalSearchParams } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { Page } from '@/components/layout/page';
import { NothingYet, NotLoaded } from '@/components/ui/read-states';
import { useNow } from '@/hooks/use-now';
import { useActor } from '@/src/lib/session';
import { BranchSwitch } from './branch-switch';
import { useBranches, useWorkingBranch } from './use-branches';

export interface BranchDay {
  branch: BranchEntry;
  date: CalendarDate;
  today: CalendarDate;
}

export const showDate = (date: CalendarDate): void => router.setParams({ date });

/**
 * For a screen about one branch and one date. Both come from the query, or else are the working branch and its today.
 * @example <ForBranchDay title="Traffic">{(day) => <TrafficPage {...day} />}</ForBranchDay>
 */
export function ForBranchDay({
  title,
  children,
}: {
  title: string;
  children: (day: BranchDay) => ReactElement;
}): ReactElement {
  const params = useLocalSearchParams<{ branchId?: string; date?: string }>();
  const { byId, read } = useBranches();
  const [working] = useWorkingBranch();
  const isHq = useActor().role === 'hq_admin';
  const now = useNow(60_000);
  const branch = params.branchId ? byId.get(params.branchId) : working;
  if (branch) {
    const today = localDate(now, branch.timeZone);
    return children({
      branch,
      today,
      date: params.date && calendarDate().isValidSync(params.date) ? params.date : today,
    });
  }
  return (
    <Page title={title}>
      {read.data === undefined || params.branchId ? (
        <NotLoaded read={read.data === undefined ? read : { ...read, error: notAllowed() }} />
      ) : (
        <NothingYet
          icon={Store}
          title={isHq ? 'Add your first branch' : 'You have no branch yet'}
          message={isHq ? undefined : 'Ask HQ to add you to one.'}
          action={isHq && { label: 'Add branch', onPress: () => router.push('/branches/new') }}
        />
      )}
    </Page>
  );
}

/** The top-bar button that changes the branch of such a screen, and with it the working branch. */
export function ChangeBranch({ branchId }: { branchId: string }): ReactElement {
  const [, setWorking] = useWorkingBranch();
  function pick(picked: string): void {
    setWorking(picked);
    router.setParams({ branchId: picked });
  }
  return <BranchSwitch value={branchId} onChange={pick} />;
}
