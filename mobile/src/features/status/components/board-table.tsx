import type { BoardSort } from '@branchline/domain/status/board';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/flex';
import { Tappable } from '@/components/ui/tappable';
import { Words } from '@/components/ui/words';
import { color, corner, size, space } from '@/src/lib/theme';
import type { BoardView } from '../board-view';
import { figuresOf, RowFrame, RowHeadline, RowName, type RowProps } from './row-parts';
import { StatusPill } from './status-pill';

const COLUMNS: { sort: BoardSort; label: string }[] = [
  { sort: 'name', label: 'Branch' },
  { sort: 'worst', label: 'Status' },
  { sort: 'issues', label: 'Issues' },
  { sort: 'plan', label: 'Plan' },
  { sort: 'visitors', label: 'Visitors' },
];

export function TableHead({
  view,
  onChange,
}: {
  view: BoardView;
  onChange: (part: Partial<BoardView>) => void;
}): ReactElement {
  const Arrow = view.reversed ? ArrowUp : ArrowDown;
  return (
    <Row gap="lg" style={styles.head}>
      {COLUMNS.map(({ sort, label }) => {
        const active = view.sort === sort;
        return (
          <Tappable
            key={sort}
            aria-label={`Sort by ${label.toLowerCase()}`}
            onPress={() => onChange({ sort, reversed: active && !view.reversed })}
            style={[styles.heading, styles[sort]]}
          >
            <Words variant="label" tone={active ? 'accent' : 'soft'}>
              {label}
            </Words>
            {active ? <Arrow size={14} color={color.accent} /> : null}
          </Tappable>
        );
      })}
    </Row>
  );
}

export const TableLine = memo(function TableLine(props: RowProps): ReactElement {
  const figures = figuresOf(props.row);
  return (
    <RowFrame {...props} style={styles.line}>
      <Row style={styles.name}>
        <RowName {...props} />
      </Row>
      <Row style={styles.worst}>
        <Row style={styles.pill}>
          <StatusPill status={props.row.status} />
        </Row>
        <Column grow>
          <RowHeadline {...props} />
        </Column>
      </Row>
      {(['issues', 'plan', 'visitors'] as const).map((column) => {
        const { value, noun, detail, worrying } = figures[column];
        return (
          <View key={column} style={styles[column]}>
            <Words variant="strong" aria-label={`${value} ${noun}`}>
              {value}
            </Words>
            {detail ? (
              <Words variant="caption" tone={worrying ? 'caution' : 'soft'} numberOfLines={1}>
                {detail}
              </Words>
            ) : null}
          </View>
        );
      })}
    </RowFrame>
  );
});

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.lg + 1, marginVertical: -space.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: size.tap },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    minHeight: 56,
    paddingHorizontal: space.lg,
    borderRadius: corner.input,
  },
  pill: { width: 104 },
  name: { flex: 2, minWidth: 0 },
  worst: { flex: 3, minWidth: 0 },
  issues: { width: 64 },
  plan: { width: 84 },
  visitors: { width: 104 },
});
