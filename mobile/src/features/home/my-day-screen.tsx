import { formatDate } from '@branchline/domain/core/format';
import { localDate } from '@branchline/domain/core/time';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { Page } from '@/components/layout/page';
import { ActionButton } from '@/components/ui/action-button';
import { Row } from '@/components/ui/flex';
import { useNow } from '@/hooks/use-now';
import { useWorkingBranch } from '@/src/features/branches/use-branches';
import { ClockPanel } from '@/src/features/clock/clock-panel';
import { NextShiftsPanel } from '@/src/features/shifts/next-shifts-panel';
import { openAtBranch } from '@/src/features/status/branch-links';
import { MyTasksPanel } from '@/src/features/tasks/my-tasks-panel';

export function MyDayScreen(): ReactElement {
  const [branch] = useWorkingBranch();
  const now = useNow();
  return (
    <Page
      title="My day"
      intro={branch && `${formatDate(localDate(now, branch.timeZone), 'dddd D MMMM')} at ${branch.name}`}
    >
      <ClockPanel />
      <MyTasksPanel />
      <NextShiftsPanel />
      {branch ? (
        <Row>
          <ActionButton
            grow
            variant="secondary"
            icon={Flag}
            label="Log issue"
            onPress={() => openAtBranch('/issues/new', branch.id)}
          />
          <ActionButton grow variant="secondary" label="See issues" onPress={() => router.push('/issues')} />
        </Row>
      ) : null}
    </Page>
  );
}
