import { countOf } from '@branchline/domain/core/text';
import { MOST_COMPARED, performanceApi } from '@branchline/domain/performance/api';
import { METRIC_NAMES, METRICS } from '@branchline/domain/performance/measure';
import type { Scorecard } from '@branchline/domain/performance/records';
import { valueOf } from '@branchline/domain/performance/score';
import { formatAmount, formatValue } from '@branchline/domain/performance/wording';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ui/action-button';
import { Panel } from '@/components/ui/panel';
import { Words } from '@/components/ui/words';
import { useRead } from '@/src/lib/api/use-read';
import { openComparison } from '../actions';
import { peerSheet } from '../sheets';
import { RENEWED, usePeriod } from '../use-period';
import { ExportButton } from './export-button';
import { FigureTable } from './figure-table';

/** The branch beside those with about as many visitors. It shows nothing until there are counts. */
export function PeersPanel({ card }: { card: Scorecard }): ReactElement | null {
  const [query] = usePeriod();
  const peers = useRead(performanceApi.peers, { params: { id: card.branchId }, query }, RENEWED).data;
  if (!peers || peers.visitorsPerDay === null) return null;
  const { count, rank, medians, items } = peers;
  const traffic = `about ${formatAmount(peers.visitorsPerDay)} visitors a day`;
  const best = items.slice(0, MOST_COMPARED - 1).map((peer) => peer.branchId);
  return (
    <Panel
      title="Similar traffic"
      aside={
        medians.score !== null && <ExportButton name={[card.name, 'similar']} sheet={() => peerSheet(card, peers)} />
      }
    >
      <Words tone="soft">
        {count === 0
          ? `No other ranked branch has ${traffic}.`
          : `${countOf(count, 'other branch has', 'other branches have')} ${traffic}.`}
        {rank === null ? '' : ` This one ranks ${rank} of ${count + 1}.`}
      </Words>
      {medians.score === null ? null : (
        <FigureTable
          label="This branch and similar ones"
          columns={['This branch', 'Their median']}
          rows={METRICS.map((metric) => ({
            name: METRIC_NAMES[metric],
            cells: [valueOf(card.current, metric), medians[metric]].map((value) => formatValue(metric, value)),
          }))}
        />
      )}
      {best.length > 0 ? (
        <ActionButton
          label="Compare with the best of them"
          variant="secondary"
          compact
          onPress={() => openComparison([card.branchId, ...best])}
        />
      ) : null}
    </Panel>
  );
}
