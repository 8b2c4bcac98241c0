import type { ChangeLine } from '@branchline/domain/performance/change';
import type { Scorecard } from '@branchline/domain/performance/records';
import { causeName, changeSentence, formatScore, formatValue } from '@branchline/domain/performance/wording';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/flex';
import { LineItem } from '@/components/ui/line-item';
import { Panel } from '@/components/ui/panel';
import { Words } from '@/components/ui/words';
import { color, tint } from '@/src/lib/theme';
import { openRecords } from '../actions';
import { changeSheet } from '../sheets';
import { ChangeTag, toneOfChange } from './change-tag';
import { ExportButton } from './export-button';

const HALF = 30;

/** Losses run left of the centre line and gains right. */
function Swing({ points, widest }: { points: number; widest: number }): ReactElement {
  const width = (HALF * Math.abs(points)) / widest;
  const bar = { width, left: points < 0 ? HALF - width : HALF, backgroundColor: tint[toneOfChange(points)].ink };
  return (
    <Row gap="xs">
      <View style={styles.swing}>
        <View style={[styles.bar, bar]} />
        <View style={styles.centre} />
      </View>
      <View style={styles.points}>
        <ChangeTag points={points} large />
      </View>
    </Row>
  );
}

/** The score's change, line by line. Each part opens its records. */
export function ChangePanel({ card }: { card: Scorecard }): ReactElement | null {
  const { change, current, previous } = card;
  if (current.score === null) return null;
  const widest = Math.max(0.1, ...(change?.lines ?? []).map((line) => Math.abs(line.shown)));
  const detailOf = ({ cause }: ChangeLine): string =>
    cause === 'mix'
      ? 'A part has data in only one of the periods'
      : `${formatValue(cause, previous.parts[cause])} to ${formatValue(cause, current.parts[cause])}`;
  return (
    <Panel
      title="Why it changed"
      testID="change"
      aside={
        change && (
          <Row gap="xs">
            <Words variant="caption" tone="soft">
              {formatScore(previous.score)} to {formatScore(current.score)}
            </Words>
            <ExportButton name={[card.name, 'change']} sheet={() => changeSheet(card, change)} />
          </Row>
        )
      }
    >
      <Words tone="soft">
        {change ? `${changeSentence(change)}.` : 'The period before has no score to compare with.'}
      </Words>
      <Column gap="none">
        {change?.lines.map((line) => {
          const { cause } = line;
          return (
            <LineItem
              key={cause}
              title={causeName(cause)}
              detail={detailOf(line)}
              trailing={
                <View style={cause === 'mix' && styles.inLine}>
                  <Swing points={line.shown} widest={widest} />
                </View>
              }
              onPress={cause === 'mix' ? undefined : () => openRecords(card.branchId, { kind: cause }, card.period)}
            />
          );
        })}
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  swing: { width: 2 * HALF, height: 22, justifyContent: 'center' },
  bar: { position: 'absolute', height: 10, borderRadius: 2 },
  centre: { position: 'absolute', left: HALF, width: 1, height: '100%', backgroundColor: color.lineStrong },
  points: { minWidth: 42, alignItems: 'flex-end' },
  // The room that the other lines give to their chevron.
  inLine: { marginRight: 30 },
});
