import { formatDate, formatNumber } from '@branchline/domain/core/format';
import { countOf, foldText, searchFor } from '@branchline/domain/core/text';
import { trafficApi } from '@branchline/domain/traffic/api';
import { COMPARISON_DAYS } from '@branchline/domain/traffic/counts';
import type { BranchTraffic } from '@branchline/domain/traffic/records';
import { router } from 'expo-router';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import { useMemo, useState, type ReactElement } from 'react';
import { ListPage } from '@/components/layout/list-page';
import { Column } from '@/components/ui/flex';
import { LineItem } from '@/components/ui/line-item';
import { Meter } from '@/components/ui/meter';
import { Panel } from '@/components/ui/panel';
import { Words } from '@/components/ui/words';
import { ForBranchDay, type BranchDay } from '@/src/features/branches/branch-day';
import { useBranches } from '@/src/features/branches/use-branches';
import { useRead } from '@/src/lib/api/use-read';

function ComparisonPage({ branch, date }: BranchDay): ReactElement {
  const read = useRead(trafficApi.comparison, { params: { date } });
  const { branches, byId } = useBranches();
  const [query, setQuery] = useState('');
  const counted = read.data?.items;
  const rows = useMemo(() => {
    if (!counted?.length) return [];
    const figures = new Map<string, BranchTraffic>(counted.map((item) => [item.branchId, item]));
    const ranked = counted.flatMap(({ branchId }) => byId.get(branchId) ?? []).filter(({ archived }) => !archived);
    return [...ranked, ...branches.filter(({ id }) => !figures.has(id))].map(({ id, name, code }, index) => ({
      id,
      name,
      place: index + 1,
      traffic: figures.get(id),
      text: foldText(`${name} ${code ?? ''}`),
    }));
  }, [counted, branches, byId]);
  const matches = searchFor(query);
  const busiest = rows[0]?.traffic?.average || 1;
  const own = rows.find((row) => row.id === branch.id && row.traffic);
  return (
    <ListPage
      title="Compare branches"
      label="Traffic"
      search={{ label: 'Search branches', value: query, onChange: setQuery }}
      header={
        <Words tone="soft">
          Visitors a day over the {COMPARISON_DAYS} days to {formatDate(date)}.
          {own ? ` ${own.name} is number ${formatNumber(own.place)} of ${formatNumber(rows.length)}.` : ''}
        </Words>
      }
      read={read}
      items={rows.filter((row) => matches(row.text))}
      keyOf={(row) => row.id}
      renderItem={({ id, name, place, traffic }) => (
        <Panel
          tone={id === branch.id ? 'accent' : undefined}
          onPress={() => router.push({ pathname: '/traffic', params: { branchId: id, date } })}
        >
          <LineItem
            title={traffic ? `${place}. ${name}` : name}
            detail={traffic ? `${countOf(traffic.days, 'day')} counted` : 'No counts'}
            trailing={<Words variant="heading">{formatNumber(traffic?.average)}</Words>}
          />
          {traffic ? (
            <Column aria-hidden>
              <Meter percent={(100 * traffic.average) / busiest} label="Share of the busiest branch" />
            </Column>
          ) : null}
        </Panel>
      )}
      empty={{
        icon: ChartBar,
        title: 'No counts in these days',
        message: 'Enter counts at a branch, or connect a door counter.',
      }}
    />
  );
}

export const ComparisonScreen = (): ReactElement => (
  <ForBranchDay title="Compare branches">{(day) => <ComparisonPage {...day} />}</ForBranchDay>
);
