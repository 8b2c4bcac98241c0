import { hasRole, MANAGERS } from '@branchline/domain/accounts/roles';
import { formatDate, formatHour, WEEKDAY_NAMES } from '@branchline/domain/core/format';
import { countOf } from '@branchline/domain/core/text';
import { performanceApi } from '@branchline/domain/performance/api';
import { stretchedPeaks } from '@branchline/domain/performance/findings';
import { periodName } from '@branchline/domain/performance/period';
import type { Staffing } from '@branchline/domain/performance/records';
import { nextWeekday, type StaffingCell } from '@branchline/domain/performance/staffing';
import { formatAmount } from '@branchline/domain/performance/wording';
import { router } from 'expo-router';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { useState, type ReactElement } from 'react';
import { Page } from '@/components/layout/page';
import { ActionButton } from '@/components/ui/action-button';
import { Column, Row } from '@/components/ui/flex';
import { Panel } from '@/components/ui/panel';
import { Loaded, NothingYet } from '@/components/ui/read-states';
import { Segments } from '@/components/ui/segments';
import { Words } from '@/components/ui/words';
import { useBranches } from '@/src/features/branches/use-branches';
import { useRead } from '@/src/lib/api/use-read';
import { useActor } from '@/src/lib/session';
import { openShifts } from './actions';
import { HeatMap } from './charts/heat-map';
import { ExportButton } from './components/export-button';
import { staffingSheet } from './sheets';
import { usePeriod } from './use-period';

const VIEWS = [
  { value: 'visitors', label: 'Visitors' },
  { value: 'perPerson', label: 'Per person rostered' },
] as const;

function staffingText({ people, perPerson }: StaffingCell): string {
  if (people === null) return 'no roster';
  return perPerson === null
    ? 'nobody rostered'
    : `${formatAmount(people, 1)} rostered, ${formatAmount(perPerson)} each`;
}

function CellReadout({
  branchId,
  staffing,
  cell,
}: {
  branchId: string;
  staffing: Staffing;
  cell: StaffingCell;
}): ReactElement {
  const plansShifts = hasRole(useActor(), MANAGERS);
  const next = nextWeekday(staffing.today, cell.weekday);
  return (
    <Panel testID="hour">
      <Row>
        <Column gap="none" grow aria-live="polite">
          <Words variant="strong">
            {WEEKDAY_NAMES[cell.weekday - 1]} {formatHour(cell.hour)}
          </Words>
          <Words variant="caption" tone="soft">
            {formatAmount(cell.visitors)} visitors, {staffingText(cell)}. Mean of {countOf(cell.days, 'day')}.
          </Words>
        </Column>
        {plansShifts ? (
          <ActionButton
            label={`Plan ${formatDate(next, 'D MMM')}`}
            variant="soft"
            compact
            onPress={() => openShifts(branchId, next)}
          />
        ) : null}
      </Row>
    </Panel>
  );
}

/** Visitors and the people rostered for them, by weekday and hour. */
export function StaffingScreen({ branchId }: { branchId: string }): ReactElement {
  const [query] = usePeriod();
  const read = useRead(performanceApi.staffing, { params: { id: branchId }, query }, { branchId });
  const name = useBranches().nameOf(branchId);
  const entersCounts = hasRole(useActor(), MANAGERS);
  const [shows, setShows] = useState<(typeof VIEWS)[number]['value']>('visitors');
  const [touched, setTouched] = useState<StaffingCell>();
  const cells = read.data?.cells ?? [];
  const stretched = stretchedPeaks(cells).cells;
  const selected = cells.find(({ weekday, hour }) => weekday === touched?.weekday && hour === touched.hour);
  const described = selected ?? stretched[0] ?? [...cells].sort((a, b) => b.visitors - a.visitors)[0];
  return (
    <Page
      label={name}
      title="Staffing against traffic"
      actions={described && <ExportButton name={[name, 'staffing']} sheet={() => staffingSheet(cells)} />}
      footer={read.data && described && <CellReadout branchId={branchId} staffing={read.data} cell={described} />}
    >
      <Loaded read={read}>
        {({ period }) =>
          cells.length === 0 ? (
            <NothingYet
              icon={Grid3x3}
              title="No visitor counts yet"
              message={`There are none for ${periodName(period)}.`}
              action={
                entersCounts && { label: 'Enter counts', onPress: () => router.push(`/traffic?branchId=${branchId}`) }
              }
            />
          ) : (
            <>
              <Segments options={VIEWS} value={shows} onChange={setShows} />
              <Panel>
                <Words variant="caption" tone="soft">
                  Hourly means, {periodName(period)}. Each day’s three peak hours are outlined
                  {stretched.length > 0 ? ', and “!” marks those with too few people.' : '.'}
                </Words>
                <HeatMap cells={cells} shows={shows} stretched={stretched} selected={selected} onSelect={setTouched} />
              </Panel>
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
