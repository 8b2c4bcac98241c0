import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/flex';
import { Words } from '@/components/ui/words';
import { color, space } from '@/src/lib/theme';

interface FigureTableProps {
  label: string;
  columns: string[];
  /** `best` is the index of the cell to set in bold. */
  rows: { name: string; cells: string[]; best?: number }[];
}

/** Measures down the side and a few columns of figures. With many columns, each measure's name gets its own line. */
export function FigureTable({ label, columns, rows }: FigureTableProps): ReactElement {
  const nameStyle = columns.length > 2 ? styles.nameAbove : styles.nameBeside;
  return (
    <View role="table" aria-label={label}>
      <Row role="row" wrap top gap="none" style={styles.head}>
        <Words role="columnheader" variant="captionStrong" tone="soft" style={nameStyle}>
          {columns.length > 2 ? '' : 'Measure'}
        </Words>
        {columns.map((column, index) => (
          <Words
            key={index}
            role="columnheader"
            variant="captionStrong"
            tone="soft"
            numberOfLines={2}
            style={styles.cell}
          >
            {column}
          </Words>
        ))}
      </Row>
      {rows.map(({ name, cells, best }) => (
        <Row key={name} role="row" wrap gap="none" style={styles.row}>
          <Words role="rowheader" variant="caption" tone="soft" style={nameStyle}>
            {name}
          </Words>
          {cells.map((cell, index) => (
            <Words
              key={index}
              role="cell"
              variant={index === best ? 'strong' : 'body'}
              tone={index === best ? 'accent' : 'plain'}
              style={styles.cell}
            >
              {cell}
            </Words>
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { paddingBottom: space.sm },
  row: { paddingVertical: space.sm, borderTopWidth: 1, borderTopColor: color.line },
  nameBeside: { flex: 1.6 },
  nameAbove: { width: '100%' },
  cell: { flex: 1, paddingRight: space.sm },
});
