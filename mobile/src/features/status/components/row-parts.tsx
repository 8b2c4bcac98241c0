import { formatNumber, formatPercent } from '@branchline/domain/core/format';
import { countOf } from '@branchline/domain/core/text';
import type { Instant } from '@branchline/domain/core/time';
import type { BoardRow } from '@branchline/domain/status/records';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Column, Row } from '@/components/ui/flex';
import { Tappable } from '@/components/ui/tappable';
import { Words } from '@/components/ui/words';
import { color, tint } from '@/src/lib/theme';
import { againstUsual, headlineOf, placeOf } from '../row-words';

// A card and a table line are made of these. Each keeps its height whatever it says, so a live change moves nothing.

export interface RowProps {
  row: BoardRow;
  now: Instant;
  /** Undefined unless the user is choosing branches. */
  selected: boolean | undefined;
  onPress: (id: string) => void;
  onLongPress: (id: string) => void;
}

export function RowFrame(props: RowProps & { style: StyleProp<ViewStyle>; children: ReactNode }): ReactElement {
  const { row, selected, onPress, onLongPress, style, children } = props;
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      testID="board-row"
      onPress={() => onPress(row.id)}
      onLongPress={() => onLongPress(row.id)}
      style={[styles.frame, style, row.status === 'attention' && styles.attention, selected && styles.selected]}
    >
      {children}
    </Tappable>
  );
}

export function RowName({ row, selected }: Pick<RowProps, 'row' | 'selected'>): ReactElement {
  const Mark = selected ? CircleCheck : Circle;
  return (
    <Row grow>
      {selected === undefined ? null : <Mark size={22} color={selected ? color.accent : color.inkQuiet} />}
      <Column gap="none" grow>
        <Words variant="heading" numberOfLines={1}>
          {row.name}
        </Words>
        {placeOf(row) ? (
          <Words variant="caption" tone="soft" numberOfLines={1}>
            {placeOf(row)}
          </Words>
        ) : null}
      </Column>
    </Row>
  );
}

export function RowHeadline({ row, now }: Pick<RowProps, 'row' | 'now'>): ReactElement {
  const { text, tone, more } = headlineOf(row, now);
  return (
    <Row>
      <Words variant={tone === 'neutral' ? 'body' : 'strong'} tone={tone} numberOfLines={1}>
        {text}
      </Words>
      {more > 0 ? (
        <Words variant="caption" tone="soft" aria-label={`and ${more} more`} style={styles.more}>
          +{more} more
        </Words>
      ) : null}
    </Row>
  );
}

export interface RowFigure {
  value: string;
  /** What the value counts, where no column heading says so. */
  noun: string;
  detail?: string;
  worrying?: boolean;
}

export const figuresOf = (row: BoardRow): Record<'issues' | 'plan' | 'visitors', RowFigure> => ({
  issues: { value: formatNumber(row.openIssues), noun: row.openIssues === 1 ? 'issue' : 'issues' },
  plan: {
    value: formatPercent(row.planPercent),
    noun: 'plan',
    detail: row.overdueTasks > 0 ? countOf(row.overdueTasks, 'overdue', 'overdue') : undefined,
    worrying: true,
  },
  visitors: { value: formatNumber(row.visitorsToday), noun: 'visitors', detail: againstUsual(row) },
});

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderColor: color.line, backgroundColor: color.surface },
  attention: { borderColor: tint.bad.edge },
  selected: { borderColor: color.accent, backgroundColor: tint.accent.wash },
  more: { flexShrink: 0 },
});
