import { expectedOf, STAGE_NAMES, type Stage, type StageCounts } from '@branchline/domain/assignments/stages';
import { formatNumber } from '@branchline/domain/core/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/flex';
import { Words } from '@/components/ui/words';
import { color, corner, tint } from '@/src/lib/theme';
import { STAGE_TINTS } from '../stage-looks';

const FINISHED: Stage[] = ['doneOnTime', 'doneLate', 'awaitingApproval'];
const WORTH_NAMING: Stage[] = ['blocked', 'overdue', 'doneLate', 'awaitingApproval'];

export const describeProgress = (counts: StageCounts): string =>
  `${formatNumber(counts.done)} of ${formatNumber(expectedOf(counts))} done`;

/** A progress bar whose filled part is split into on time, late and awaiting approval. */
export function StageBar({ counts, thick }: { counts: StageCounts; thick?: boolean }): ReactElement {
  const expected = Math.max(1, expectedOf(counts));
  return (
    <View
      role="progressbar"
      aria-label={describeProgress(counts)}
      aria-valuemin={0}
      aria-valuemax={expected}
      aria-valuenow={counts.done}
      style={[styles.track, thick && styles.thick]}
    >
      {FINISHED.map((stage) => (
        <View
          key={stage}
          style={{ width: `${(100 * counts[stage]) / expected}%`, backgroundColor: tint[STAGE_TINTS[stage]].ink }}
        />
      ))}
    </View>
  );
}

/** The bar, over how many are done and how many were late or need the sender. */
export function ProgressLine({ counts }: { counts: StageCounts }): ReactElement {
  return (
    <Column gap="xs">
      <StageBar counts={counts} />
      <Row wrap>
        <Words variant="captionStrong">{describeProgress(counts)}</Words>
        {WORTH_NAMING.filter((stage) => counts[stage] > 0).map((stage) => (
          <Words key={stage} variant="caption" tone={STAGE_TINTS[stage]}>
            {formatNumber(counts[stage])} {STAGE_NAMES[stage].toLowerCase()}
          </Words>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 8,
    borderRadius: corner.round,
    backgroundColor: color.line,
    overflow: 'hidden',
  },
  thick: { height: 12 },
});
