import { hasRole, MANAGERS } from '@branchline/domain/accounts/roles';
import type { Scorecard } from '@branchline/domain/performance/records';
import { formatAmount, formatCount, formatShare } from '@branchline/domain/performance/wording';
import { router } from 'expo-router';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Figure } from '@/components/ui/figure';
import { Row } from '@/components/ui/flex';
import { LineItem } from '@/components/ui/line-item';
import { Panel } from '@/components/ui/panel';
import { useActor } from '@/src/lib/session';

const was = (value: number | null, decimals?: number): string | undefined =>
  value === null ? undefined : `was ${formatAmount(value, decimals)}`;

/** Traffic and training, which are not in the score, and the way to the hours and the people. */
export function BesidePanel({ card }: { card: Scorecard }): ReactElement {
  const { branchId, footfall, previousFootfall, training } = card;
  const seesTeam = hasRole(useActor(), MANAGERS);
  return (
    <Panel title="Beside the score">
      <Row top>
        <Figure label="Visitors" value={formatAmount(footfall.visitors)} detail={was(previousFootfall.visitors)} />
        <Figure
          label="Per staff hour"
          value={formatAmount(footfall.perRosteredHour, 1)}
          detail={was(previousFootfall.perRosteredHour, 1)}
        />
        <Figure
          label="Training"
          value={formatShare(training)}
          detail={training.total > 0 ? formatCount(training) : undefined}
        />
      </Row>
      <LineItem
        icon={Grid3x3}
        title="Staffing against traffic"
        detail="Visitors and people, hour by hour"
        onPress={() => router.push(`/performance/${branchId}/staffing`)}
      />
      {seesTeam ? (
        <LineItem
          icon={Users}
          title="The team"
          detail="Each person’s card"
          onPress={() => router.push(`/performance/${branchId}/team`)}
        />
      ) : null}
    </Panel>
  );
}
