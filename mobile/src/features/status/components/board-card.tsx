import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/flex';
import { Words } from '@/components/ui/words';
import { color, corner, lift, space } from '@/src/lib/theme';
import { figuresOf, RowFrame, RowHeadline, RowName, type RowFigure, type RowProps } from './row-parts';
import { StatusPill } from './status-pill';

function CardFigure({ value, noun, detail, worrying, share }: RowFigure & { share: number }): ReactElement {
  return (
    <View style={{ flex: share }}>
      <Words variant="caption" tone="soft" numberOfLines={1}>
        <Words variant="strong">{value}</Words> {noun}
      </Words>
      <Words variant="caption" tone={worrying ? 'caution' : 'soft'} numberOfLines={1}>
        {detail ?? '\u00A0'}
      </Words>
    </View>
  );
}

export const BoardCard = memo(function BoardCard(props: RowProps): ReactElement {
  const { issues, plan, visitors } = figuresOf(props.row);
  return (
    <RowFrame {...props} style={styles.card}>
      <Row top>
        <RowName {...props} />
        <StatusPill status={props.row.status} />
      </Row>
      <RowHeadline {...props} />
      <Row top style={styles.figures}>
        <CardFigure {...issues} share={3} />
        <CardFigure {...plan} share={4} />
        <CardFigure {...visitors} share={4} />
      </Row>
    </RowFrame>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: 6,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
    borderRadius: corner.card,
    ...lift.card,
  },
  figures: { paddingTop: 6, borderTopWidth: 1, borderTopColor: color.sunken },
});
