import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui/flex';
import { GlyphButton } from '@/components/ui/glyph-button';

interface OrderButtonsProps<Item> {
  /** Names the row for a screen reader, such as "item 3". */
  name: string;
  items: readonly Item[];
  index: number;
  onChange: (items: Item[]) => void;
}

/**
 * Moves one row of an ordered list up or down.
 * @example <OrderButtons name={`item ${index + 1}`} items={items} index={index} onChange={setItems} />
 */
export function OrderButtons<Item>({ name, items, index, onChange }: OrderButtonsProps<Item>): ReactElement {
  function moveTo(target: number): void {
    const reordered = [...items];
    reordered.splice(target, 0, ...reordered.splice(index, 1));
    onChange(reordered);
  }
  const isLast = index === items.length - 1;
  return (
    <Row gap="none">
      <GlyphButton icon={ArrowUp} label={`Move ${name} up`} disabled={index === 0} onPress={() => moveTo(index - 1)} />
      <GlyphButton icon={ArrowDown} label={`Move ${name} down`} disabled={isLast} onPress={() => moveTo(index + 1)} />
    </Row>
  );
}
