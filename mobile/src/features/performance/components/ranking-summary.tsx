import { formatNumber } from '@branchline/domain/core/format';
import { countOf } from '@branchline/domain/core/text';
import { FEWEST_FOR_MEDIAN } from '@branchline/domain/performance/league';
import { METRIC_NAMES } from '@branchline/domain/performance/measure';
import type { Ranking } from '@branchline/domain/performance/records';
import { formatValue } from '@branchline/domain/performance/wording';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ui/action-button';
import { Figure } from '@/components/ui/figure';
import { Row } from '@/components/ui/flex';
import { Panel } from '@/components/ui/panel';
import { Words } from '@/components/ui/words';

interface RankingSummaryProps {
  ranking: Ranking;
  /** The regions and tags that narrow it. */
  filters: string[];
  onSelectWeak: () => Promise<void>;
}

export function RankingSummary({ ranking, filters, onSelectWeak }: RankingSummaryProps): ReactElement {
  const { by, total, median, target, belowTarget } = ranking;
  return (
    <Panel>
      <Words variant="label" tone="soft">
        {[METRIC_NAMES[by], ...filters].join(' · ')}
      </Words>
      <Row top>
        <Figure label="Branches" value={formatNumber(total)} />
        <Figure label="Target" value={formatValue(by, target)} detail={by === 'score' ? 'out of 100' : undefined} />
        <Figure
          label="Network median"
          value={formatValue(by, median)}
          detail={median === null ? `Needs ${FEWEST_FOR_MEDIAN} branches` : undefined}
        />
      </Row>
      {belowTarget > 0 ? (
        <ActionButton
          label={`Select ${countOf(belowTarget, 'branch', 'branches')} below target`}
          variant="soft"
          compact
          onPress={onSelectWeak}
        />
      ) : null}
    </Panel>
  );
}
