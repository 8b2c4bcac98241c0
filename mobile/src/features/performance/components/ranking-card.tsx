import { formatNumber } from '@branchline/domain/core/format';
import { shownChange } from '@branchline/domain/performance/change';
import { METRIC_NAMES, PARTS, type Metric } from '@branchline/domain/performance/measure';
import type { RankingRow } from '@branchline/domain/performance/records';
import { formatValue } from '@branchline/domain/performance/wording';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Figure } from '@/components/ui/figure';
import { Column, Row } from '@/components/ui/flex';
import { Panel } from '@/components/ui/panel';
import { Tappable } from '@/components/ui/tappable';
import { Words } from '@/components/ui/words';
import { useWideScreen } from '@/hooks/use-wide-screen';
import { color, space, tint } from '@/src/lib/theme';
import { Sparkline } from '../charts/sparkline';
import { ChangeTag, rankMove, toneOfChange } from './change-tag';

interface StandingCardProps {
  title: string;
  detail: string;
  by: Metric;
  figures: Pick<RankingRow, 'value' | 'previousValue' | 'parts'> & { spark?: (number | null)[] };
  leading?: ReactNode;
  /** Set only while branches are being selected. */
  selected?: boolean;
  onPress?: () => void;
}

/** A branch or a region in the network's lists. A desktop has room for all four parts. */
export function StandingCard({
  title,
  detail,
  by,
  figures,
  leading,
  selected,
  onPress,
}: StandingCardProps): ReactElement {
  const { value, previousValue, parts, spark } = figures;
  const wide = useWideScreen();
  const card = (
    <Panel tone={selected ? 'accent' : undefined} style={styles.card}>
      <Row>
        {leading}
        <Column gap="none" grow>
          <Words variant="strong" numberOfLines={2}>
            {title}
          </Words>
          {detail ? (
            <Words variant="caption" tone="soft">
              {detail}
            </Words>
          ) : null}
        </Column>
        {wide ? (
          <Row style={styles.parts}>
            {PARTS.map((part) => (
              <Figure key={part} label={METRIC_NAMES[part]} value={formatValue(part, parts[part])} />
            ))}
          </Row>
        ) : null}
        {spark ? <Sparkline values={spark} width={wide ? 120 : 48} /> : null}
        <Column gap="none" style={styles.value}>
          <Words variant={value === null ? 'caption' : 'heading'} tone={value === null ? 'soft' : 'plain'}>
            {formatValue(by, value)}
          </Words>
          <ChangeTag points={shownChange(value, previousValue)} />
        </Column>
      </Row>
    </Panel>
  );
  if (!onPress) return card;
  return (
    <Tappable role={selected === undefined ? 'button' : 'checkbox'} aria-checked={selected} onPress={onPress}>
      {card}
    </Tappable>
  );
}

type RankingCardProps = Pick<StandingCardProps, 'by' | 'selected' | 'onPress'> & { row: RankingRow };

function RankMove({ row: { rank, previousRank } }: { row: RankingRow }): ReactElement | null {
  const label = rankMove(rank, previousRank);
  if (!label) return null;
  const places = (previousRank ?? 0) - (rank ?? 0);
  const Arrow = places > 0 ? ArrowUp : ArrowDown;
  return (
    <Row gap="none" accessible role="img" aria-label={label}>
      <Arrow size={12} strokeWidth={2.5} color={tint[toneOfChange(places)].ink} />
      <Words variant="caption" tone={toneOfChange(places)}>
        {formatNumber(Math.abs(places))}
      </Words>
    </Row>
  );
}

export function RankingCard({ row, ...card }: RankingCardProps): ReactElement {
  const { selected } = card;
  const Tick = selected ? SquareCheck : Square;
  const details = [row.region, row.rank === null && row.value !== null && 'Too few records to rank'];
  const leading = (
    <>
      {selected === undefined ? null : <Tick size={24} color={selected ? color.accent : color.inkQuiet} />}
      <Column gap="none" style={styles.rank}>
        <Words variant="strong">{formatNumber(row.rank)}</Words>
        <RankMove row={row} />
      </Column>
    </>
  );
  return (
    <StandingCard
      title={row.name}
      detail={details.filter(Boolean).join(' · ')}
      figures={row}
      leading={leading}
      {...card}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  parts: { flex: 2.4 },
  value: { minWidth: 54, alignItems: 'flex-end' },
  rank: { minWidth: 32, alignItems: 'center' },
});
