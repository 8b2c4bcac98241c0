import { MOST_COMPARED, performanceApi } from '@branchline/domain/performance/api';
import { METRIC_NAMES, METRICS, type Metric } from '@branchline/domain/performance/measure';
import type { BranchFigures } from '@branchline/domain/performance/records';
import { valueOf } from '@branchline/domain/performance/score';
import { formatAmount, formatShare, formatValue } from '@branchline/domain/performance/wording';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { useState, type ReactElement } from 'react';
import { ChoiceChips } from '@/components/form/choice-chips';
import { Page } from '@/components/layout/page';
import { Panel } from '@/components/ui/panel';
import { Loaded, NothingYet } from '@/components/ui/read-states';
import { BranchesPicker } from '@/src/features/branches/branch-picker';
import { useBranches } from '@/src/features/branches/use-branches';
import { useRead } from '@/src/lib/api/use-read';
import { flashMessage } from '@/src/lib/feedback';
import { useRemembered } from '@/src/lib/storage/remembered';
import { COMPARED_KEY } from './actions';
import { TrendChart } from './charts/trend-chart';
import { FigureTable } from './components/figure-table';
import { PeriodBar } from './components/period-bar';
import { METRIC_OPTIONS } from './components/ranking-filters';
import { ExportButton } from './components/export-button';
import { comparisonSheet } from './sheets';
import { RENEWED, usePeriod } from './use-period';

function SideBySide({ branches }: { branches: BranchFigures[] }): ReactElement {
  const [metric, setMetric] = useState<Metric>('score');
  const scored = METRICS.map((each) => {
    const values = branches.map(({ current }) => valueOf(current, each));
    const top = Math.max(...values.map((value) => value ?? -1));
    const isSole = values.length > 1 && values.indexOf(top) === values.lastIndexOf(top);
    return {
      name: METRIC_NAMES[each],
      cells: values.map((value) => formatValue(each, value)),
      best: isSole ? values.indexOf(top) : undefined,
    };
  });
  const rows = [
    ...scored,
    { name: 'Visitors', cells: branches.map(({ footfall }) => formatAmount(footfall.visitors)) },
    {
      name: 'Visitors per rostered hour',
      cells: branches.map(({ footfall }) => formatAmount(footfall.perRosteredHour, 1)),
    },
    { name: 'Training progress', cells: branches.map(({ training }) => formatShare(training)) },
  ];
  return (
    <>
      <Panel>
        <FigureTable label="Branches side by side" columns={branches.map(({ name }) => name)} rows={rows} />
      </Panel>
      <Panel title="Trend">
        <TrendChart
          metric={metric}
          dates={branches[0]?.trend.map(({ date }) => date) ?? []}
          series={branches.map(({ name, trend }) => ({ name, values: trend.map((point) => valueOf(point, metric)) }))}
        />
        <ChoiceChips label="Show" options={METRIC_OPTIONS} value={metric} onChange={setMetric} />
      </Panel>
    </>
  );
}

/** Up to four branches side by side. */
export function ComparisonScreen(): ReactElement {
  const [period] = usePeriod();
  const [remembered, setBranchIds] = useRemembered<string[]>(COMPARED_KEY, []);
  const { byId } = useBranches();
  const branchIds = remembered.filter((id) => byId.has(id));
  const isChosen = branchIds.length > 0;
  const read = useRead(performanceApi.compare, { query: { ...period, branchIds } }, { ...RENEWED, enabled: isChosen });
  const answer = isChosen ? read.data : undefined;
  function choose(ids: string[]): void {
    if (ids.length <= MOST_COMPARED) setBranchIds(ids);
    else flashMessage('Up to four branches fit side by side. Untick one first.', 'caution');
  }
  return (
    <Page
      label="Performance"
      title="Compare branches"
      actions={answer && <ExportButton name={['comparison']} sheet={() => comparisonSheet(answer.items)} />}
    >
      <BranchesPicker value={branchIds} onChange={choose} />
      <PeriodBar shown={answer && { period: answer.period }} />
      {isChosen ? (
        <Loaded read={read}>{({ items }) => <SideBySide branches={items} />}</Loaded>
      ) : (
        <NothingYet icon={Columns3} title="Choose up to four branches" message="They show here side by side." />
      )}
    </Page>
  );
}
