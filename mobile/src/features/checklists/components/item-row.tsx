import type { ItemInput } from '@branchline/domain/audits/checklist';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { OrderButtons } from '@/components/form/order-buttons';
import { Panel } from '@/components/ui/panel';
import { Tappable } from '@/components/ui/tappable';
import { Words } from '@/components/ui/words';
import { size, space } from '@/src/lib/theme';

/** "Weight 3 · Photo needed". */
export const itemTerms = ({ weight, requiresPhoto }: Pick<ItemInput, 'weight' | 'requiresPhoto'>): string =>
  `Weight ${weight}${requiresPhoto ? ' · Photo needed' : ''}`;

interface ItemRowProps {
  item: ItemInput;
  items: ItemInput[];
  index: number;
  onEdit: (item: ItemInput) => void;
  onReorder: (items: ItemInput[]) => void;
}

export function ItemRow({ item, items, index, onEdit, onReorder }: ItemRowProps): ReactElement {
  return (
    <Panel style={styles.row}>
      <Tappable onPress={() => onEdit(item)} style={styles.text}>
        <Words variant="strong" numberOfLines={3}>
          {index + 1}. {item.text}
        </Words>
        <Words variant="caption" tone="soft">
          {itemTerms(item)}
        </Words>
      </Tappable>
      <OrderButtons name={`item ${index + 1}`} items={items} index={index} onChange={onReorder} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm, paddingRight: space.xs },
  text: { flex: 1, justifyContent: 'center', minHeight: size.tap },
});
