import { shownChange } from '@branchline/domain/performance/change';
import { METRIC_NAMES, PARTS, type Part } from '@branchline/domain/performance/measure';
import type { Scorecard } from '@branchline/domain/performance/records';
import { countText, formatValue, lapseCount } from '@branchline/domain/performance/wording';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/flex';
import { Panel } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { Tappable } from '@/components/ui/tappable';
import { Words } from '@/components/ui/words';
import { color, space } from '@/src/lib/theme';
import { openRecords } from '../actions';
import { Sparkline } from '../charts/sparkline';
import { ChangeTag } from './change-tag';

function PartRow({ card, part }: { card: Scorecard; part: Part }): ReactElement {
  const value = card.current.parts[part];
  const [target, median] = [card.settings.targets[part], card.medians[part]];
  const facts = [
    value !== null && countText(part, card.tally[part]),
    `target ${formatValue(part, target)}`,
    median !== null && `median ${formatValue(part, median)}`,
  ];
  const Frame = value === null ? Column : Tappable;
  const press = value !== null && { onPress: () => openRecords(card.branchId, { kind: part }, card.period) };
  return (
    <Frame style={styles.part} testID={part} {...press}>
      <Row>
        <Column gap="none" grow>
          <Words variant="strong">{METRIC_NAMES[part]}</Words>
          <Row>
            <Words variant="title" tone={value === null ? 'soft' : 'plain'}>
              {formatValue(part, value)}
            </Words>
            <ChangeTag points={shownChange(value, card.previous.parts[part])} large />
          </Row>
        </Column>
        <Sparkline values={card.trend.map((point) => point.parts[part])} width={104} />
      </Row>
      <Words variant="caption" tone="soft">
        {facts
          .filter(Boolean)
          .join(' · ')
          .replace(/^./, (first) => first.toUpperCase())}
      </Words>
      {value === null ? null : (
        <Row spread>
          <Pill label={value < target ? 'Below target' : 'On target'} tone={value < target ? 'caution' : 'good'} dot />
          <Row gap="none">
            <Words variant="captionStrong" tone="accent">
              {lapseCount(part, card.lapses[part])}
            </Words>
            <ChevronRight size={16} color={color.accent} />
          </Row>
        </Row>
      )}
    </Frame>
  );
}

export function PartsPanel({ card }: { card: Scorecard }): ReactElement {
  return (
    <Panel title="The four parts">
      {PARTS.map((part) => (
        <PartRow key={part} card={card} part={part} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  part: { gap: 6, paddingTop: space.md, paddingBottom: space.xs, borderTopWidth: 1, borderTopColor: color.line },
});
