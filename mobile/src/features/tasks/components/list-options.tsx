import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { ChoiceChips } from '@/components/form/choice-chips';
import { Sheet } from '@/components/layout/sheet';
import { ActionButton } from '@/components/ui/action-button';
import { GlyphButton } from '@/components/ui/glyph-button';
import { TickRow } from '@/components/ui/tick-row';
import { useRemembered } from '@/src/lib/storage/remembered';
import type { TaskOrder } from '../agenda-rows';

interface ListChoices {
  order: TaskOrder;
  layout: 'cards' | 'compact';
  showDone: boolean;
}

const USUAL: ListChoices = { order: 'due', layout: 'cards', showDone: true };
const ORDERS = [
  { value: 'due', label: 'Due time' },
  { value: 'priority', label: 'Priority' },
] as const;
const LAYOUTS = [
  { value: 'cards', label: 'Cards' },
  { value: 'compact', label: 'Compact' },
] as const;

export const useListChoices = (): [ListChoices, (choices: ListChoices) => void] => useRemembered('tasks.list', USUAL);

export function ListOptions(): ReactElement {
  const [open, setOpen] = useState(false);
  const [choices, setChoices] = useListChoices();
  const change = (part: Partial<ListChoices>): void => setChoices({ ...choices, ...part });
  const close = (): void => setOpen(false);
  const variant = choices.order === USUAL.order && choices.showDone ? 'plain' : 'active';
  return (
    <>
      <GlyphButton icon={SlidersHorizontal} label="Sort and view" variant={variant} onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        onClose={close}
        title="Sort and view"
        footer={<ActionButton label="Show tasks" onPress={close} />}
      >
        <ChoiceChips label="Sort by" options={ORDERS} value={choices.order} onChange={(order) => change({ order })} />
        <ChoiceChips label="View" options={LAYOUTS} value={choices.layout} onChange={(layout) => change({ layout })} />
        <TickRow
          label="Show what was done today"
          value={choices.showDone}
          onChange={(showDone) => change({ showDone })}
        />
      </Sheet>
    </>
  );
}
