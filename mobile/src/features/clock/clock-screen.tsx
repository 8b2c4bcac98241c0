import { hasRole, LEADS } from '@branchline/domain/accounts/roles';
import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { Page } from '@/components/layout/page';
import { LineItem } from '@/components/ui/line-item';
import { Panel } from '@/components/ui/panel';
import { NextShiftsPanel } from '@/src/features/shifts/next-shifts-panel';
import { useActor } from '@/src/lib/session';
import { ClockPanel } from './clock-panel';

export function ClockScreen(): ReactElement {
  const title = hasRole(useActor(), LEADS) ? 'The team’s times' : 'My times';
  return (
    <Page title="Clock">
      <ClockPanel tall />
      <Panel>
        <LineItem
          icon={Timer}
          title={title}
          detail="Hours worked, week by week"
          onPress={() => router.push('/clock/times')}
        />
      </Panel>
      <NextShiftsPanel />
    </Page>
  );
}
