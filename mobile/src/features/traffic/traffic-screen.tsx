import { hasRole, HQ, MANAGERS } from '@branchline/domain/accounts/roles';
import { sumOf } from '@branchline/domain/core/collections';
import { formatDate, formatHour, formatNumber } from '@branchline/domain/core/format';
import type { DayTraffic } from '@branchline/domain/traffic/api';
import { PEAK_WINDOW_DAYS } from '@branchline/domain/traffic/peaks';
import { router } from 'expo-router';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { PeriodStepper } from '@/components/form/period-stepper';
import { Page } from '@/components/layout/page';
import { ActionButton } from '@/components/ui/action-button';
import { Figure } from '@/components/ui/figure';
import { Row } from '@/components/ui/flex';
import { LineItem } from '@/components/ui/line-item';
import { Panel } from '@/components/ui/panel';
import { Loaded, NothingYet } from '@/components/ui/read-states';
import { Words } from '@/components/ui/words';
import { ChangeBranch, ForBranchDay, showDate, type BranchDay } from '@/src/features/branches/branch-day';
import { useActor } from '@/src/lib/session';
import { HourBars } from './components/hour-bars';
import { useDayTraffic } from './use-day-traffic';

function DayPanels({ day: { hours, averages, peaks }, date }: { day: DayTraffic; date: string }): ReactElement {
  const counted = hours.some((visitors) => visitors !== null);
  if (!counted && peaks.length === 0) {
    return (
      <NothingYet
        icon={ChartColumn}
        title="No counts yet"
        message="Visitors are counted by hand each hour, or by a door counter."
      />
    );
  }
  const total = counted ? `${formatNumber(sumOf(hours, (visitors) => visitors ?? 0))} in all` : 'No counts';
  return (
    <>
      <Panel title="Visitors per hour" aside={<Words tone="soft">{total}</Words>}>
        <HourBars hours={hours} usual={averages} label={`Visitors on ${formatDate(date)}`} />
      </Panel>
      {peaks.length > 0 ? (
        <Panel title="Peak hours">
          <Row top>
            {peaks.map(({ hour, average }, index) => (
              <Figure
                key={hour}
                label={['Busiest', 'Second', 'Third'][index] ?? ''}
                value={formatHour(hour)}
                detail={`${formatNumber(average)} visitors`}
              />
            ))}
          </Row>
          <Words variant="caption" tone="soft">
            Averages over the {PEAK_WINDOW_DAYS} days to {formatDate(date)}.
          </Words>
        </Panel>
      ) : null}
    </>
  );
}

function TrafficPage({ branch, date, today }: BranchDay): ReactElement {
  const actor = useActor();
  const read = useDayTraffic(branch.id, date);
  const open = (pathname: '/traffic/counts' | '/traffic/compare') => () =>
    router.push({ pathname, params: { branchId: branch.id, date } });
  return (
    <Page
      title="Traffic"
      label={branch.name}
      actions={<ChangeBranch branchId={branch.id} />}
      footer={hasRole(actor, MANAGERS) && <ActionButton label="Enter counts" onPress={open('/traffic/counts')} />}
    >
      <PeriodStepper unit="day" date={date} today={today} untilToday onChange={showDate} />
      <Loaded read={read}>{(day) => <DayPanels day={day} date={date} />}</Loaded>
      {hasRole(actor, HQ) ? (
        <Panel>
          <LineItem
            icon={ChartBar}
            title="Compare branches"
            detail="Visitors a day across the network"
            onPress={open('/traffic/compare')}
          />
          <LineItem
            icon={KeyRound}
            title="Counter keys"
            detail="Let door counters send their counts"
            onPress={() => router.push('/traffic/keys')}
          />
        </Panel>
      ) : null}
    </Page>
  );
}

export const TrafficScreen = (): ReactElement => (
  <ForBranchDay title="Traffic">{(day) => <TrafficPage {...day} />}</ForBranchDay>
);
