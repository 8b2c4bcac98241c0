import { seesAllBranches } from '@branchline/domain/accounts/roles';
import { toggled } from '@branchline/domain/core/collections';
import { countOf } from '@branchline/domain/core/text';
import { performanceApi } from '@branchline/domain/performance/api';
import type { Ranking, RankingRow, RegionTotal } from '@branchline/domain/performance/records';
import { router } from 'expo-router';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Download from 'lucide-react-native/icons/download';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Scale from 'lucide-react-native/icons/scale';
import Store from 'lucide-react-native/icons/store';
import TrendingUpDown from 'lucide-react-native/icons/trending-up-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { ListPage } from '@/components/layout/list-page';
import { MoreMenu } from '@/components/layout/more-menu';
import { GlyphButton } from '@/components/ui/glyph-button';
import { GroupLabel } from '@/components/ui/group-label';
import type { NothingYetProps } from '@/components/ui/read-states';
import { Segments } from '@/components/ui/segments';
import { useSettled } from '@/hooks/use-settled';
import { callApi } from '@/src/lib/api/http';
import { usePagedRead } from '@/src/lib/api/use-read';
import { exportCsv } from '@/src/lib/export-csv';
import { useActor } from '@/src/lib/session';
import { useRemembered } from '@/src/lib/storage/remembered';
import { openScorecard } from './actions';
import { PeriodBar } from './components/period-bar';
import { RankingCard, StandingCard } from './components/ranking-card';
import { RankingFilters, USUAL_RANKING } from './components/ranking-filters';
import { RankingSummary } from './components/ranking-summary';
import { SelectionBar } from './components/selection-bar';
import { shareSheet } from './sharing';
import { moverSheet, regionSheet } from './sheets';
import { RENEWED, usePeriod } from './use-period';

const VIEWS = [
  { value: 'ranking', label: 'Ranking' },
  { value: 'regions', label: 'Regions' },
  { value: 'movers', label: 'Risers and fallers' },
] as const;
type View = (typeof VIEWS)[number]['value'];

/** A branch, a region, or the label of a group. */
type Entry = RankingRow | RegionTotal | string;

function entriesOf({ items, regions, risers, fallers }: Ranking, view: View): Entry[] {
  if (view !== 'movers') return view === 'ranking' ? items : regions;
  const group = (label: string, rows: RankingRow[]): Entry[] => (rows.length > 0 ? [label, ...rows] : []);
  return [...group('Biggest risers', risers), ...group('Biggest fallers', fallers)];
}

const keyOf = (entry: Entry): string =>
  typeof entry === 'string' ? entry : 'branchId' in entry ? entry.branchId : `region ${entry.region}`;

/** The ranking of the user's branches, for HQ, area managers and auditors. */
export function NetworkScreen(): ReactElement {
  const isHq = seesAllBranches(useActor());
  const [period] = usePeriod();
  const [choices, setChoices] = useRemembered('performance.ranking', USUAL_RANKING);
  const [view, setView] = useState<View>('ranking');
  const [search, setSearch] = useState('');
  const [selected, setSelected] = useState<string[]>();
  const [weakOnTop, setWeakOnTop] = useState(false);
  const query = { ...period, ...choices, lowestFirst: choices.lowestFirst || weakOnTop, q: useSettled(search.trim()) };
  const read = usePagedRead(performanceApi.ranking, { query }, RENEWED);
  const ranking = read.data;
  const filters = [...choices.regions, ...choices.tags];

  function download(): Promise<void> {
    if (ranking && view !== 'ranking')
      return shareSheet(view, (view === 'regions' ? regionSheet : moverSheet)(ranking));
    return exportCsv('ranking.csv', performanceApi.scoresCsv, { query });
  }
  async function selectWeak(): Promise<void> {
    setSelected((await callApi(performanceApi.belowTarget, { query })).branchIds);
    setWeakOnTop(true);
    setView('ranking');
  }
  function stopSelecting(): void {
    setSelected(undefined);
    setWeakOnTop(false);
  }
  function emptyState(): NothingYetProps {
    if (ranking?.total)
      return {
        icon: TrendingUpDown,
        title: 'No branch has moved',
        message: 'A branch shows here when it is ranked in both periods.',
      };
    if (filters.length > 0)
      return {
        icon: Store,
        title: 'No branch passes these filters',
        action: { label: 'Reset filters', onPress: () => setChoices(USUAL_RANKING) },
      };
    return {
      icon: Store,
      title: 'No branches to rank yet',
      action: isHq && { label: 'Add a branch', onPress: () => router.push('/branches/new') },
    };
  }
  function renderEntry(entry: Entry): ReactElement {
    if (typeof entry === 'string') return <GroupLabel text={entry} />;
    const by = ranking?.by ?? choices.by;
    if (!('branchId' in entry)) {
      return (
        <StandingCard
          title={entry.region ?? 'No region'}
          detail={countOf(entry.branches, 'branch', 'branches')}
          by={by}
          figures={entry}
        />
      );
    }
    const { branchId } = entry;
    const press = (): void => (selected ? setSelected(toggled(selected, branchId)) : openScorecard(branchId));
    return <RankingCard row={entry} by={by} selected={selected?.includes(branchId)} onPress={press} />;
  }

  const actions = selected ? (
    <GlyphButton icon={X} label="Stop selecting" variant="active" onPress={stopSelecting} />
  ) : (
    <>
      {ranking?.total ? (
        <GlyphButton icon={ListChecks} label="Select branches" onPress={() => setSelected([])} />
      ) : null}
      <MoreMenu
        title="Performance"
        actions={[
          { label: 'Compare branches', icon: Columns3, onPress: () => router.push('/performance/compare') },
          { label: 'Export this table as CSV', icon: Download, onPress: download },
          isHq && { label: 'Weights and targets', icon: Scale, onPress: () => router.push('/performance/settings') },
        ]}
      />
    </>
  );
  return (
    <ListPage
      wide
      title="Performance"
      actions={actions}
      search={{
        label: 'Search branches',
        value: search,
        onChange: setSearch,
        beside: <RankingFilters value={choices} onChange={setChoices} />,
      }}
      header={
        <>
          <PeriodBar shown={ranking} />
          {ranking?.total && !selected ? (
            <RankingSummary ranking={ranking} filters={filters} onSelectWeak={selectWeak} />
          ) : null}
          {ranking?.total ? <Segments options={VIEWS} value={view} onChange={setView} /> : null}
        </>
      }
      read={{ ...read, loadMore: view === 'ranking' ? read.loadMore : undefined }}
      items={ranking ? entriesOf(ranking, view) : []}
      keyOf={keyOf}
      renderItem={renderEntry}
      empty={emptyState()}
      footer={selected && <SelectionBar branchIds={selected} by={choices.by} />}
    />
  );
}
