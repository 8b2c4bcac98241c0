import { formatNumber } from '@branchline/domain/core/format';
import { METRIC_NAMES, type Metric } from '@branchline/domain/performance/measure';
import type { Scorecard } from '@branchline/domain/performance/records';
import { targetOf, valueOf } from '@branchline/domain/performance/score';
import { directionText, formatScore } from '@branchline/domain/performance/wording';
import { useState, type ReactElement } from 'react';
import { Sheet } from '@/components/layout/sheet';
import { ActionButton } from '@/components/ui/action-button';
import { Figure } from '@/components/ui/figure';
import { Column, Row } from '@/components/ui/flex';
import { Panel } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { Words } from '@/components/ui/words';
import { TrendChart } from '../charts/trend-chart';
import { rankMove, toneOfChange } from './change-tag';
import { Workings } from './workings';

export function MetricTrend({ card, metric }: { card: Scorecard; metric: Metric }): ReactElement {
  return (
    <TrendChart
      metric={metric}
      dates={card.trend.map((point) => point.date)}
      series={[{ name: METRIC_NAMES[metric], values: card.trend.map((point) => valueOf(point, metric)) }]}
      target={targetOf(card.settings, metric)}
    />
  );
}

/** The score, where it stands, and how it has moved. */
export function ScorePanel({ card }: { card: Scorecard }): ReactElement {
  const { current, change, rank, medians } = card;
  const [explaining, setExplaining] = useState(false);
  const target = targetOf(card.settings, 'score');
  return (
    <Panel testID="score">
      <Row spread wrap>
        <Column gap="none">
          <Words variant="label" tone="soft" role="heading" aria-level={2}>
            Branch score
          </Words>
          <Words variant="figure">{formatScore(current.score)}</Words>
        </Column>
        {change ? <Pill label={directionText(change.shown)} tone={toneOfChange(change.shown)} /> : null}
      </Row>
      {current.score === null ? (
        <Words tone="soft">
          The score appears once this period has a finished task, an audit, a resolved issue or a clock-in.
        </Words>
      ) : (
        <Row top>
          <Figure label="Target" value={formatScore(target)} detail={current.score < target ? 'Not met' : 'Met'} />
          <Figure
            label="Rank"
            value={rank === null ? 'Unranked' : `${formatNumber(rank)} of ${formatNumber(card.ranked)}`}
            detail={rank === null ? 'Needs 5 records' : rankMove(rank, card.previousRank)}
          />
          <Figure
            label="Network median"
            value={formatScore(medians.score)}
            detail={medians.score === null ? 'Needs 5 branches' : undefined}
          />
        </Row>
      )}
      <MetricTrend card={card} metric="score" />
      <ActionButton label="How is this worked out?" variant="link" compact onPress={() => setExplaining(true)} />
      <Sheet open={explaining} onClose={() => setExplaining(false)} title="How the score is worked out">
        <Workings card={card} />
      </Sheet>
    </Panel>
  );
}
