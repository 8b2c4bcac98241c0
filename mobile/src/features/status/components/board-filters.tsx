import { distinct } from '@branchline/domain/core/collections';
import { formatNumber } from '@branchline/domain/core/format';
import { compareNames } from '@branchline/domain/core/text';
import type { BoardSort } from '@branchline/domain/status/board';
import { SIGNAL_KINDS, SIGNAL_NAMES, type BoardRow } from '@branchline/domain/status/records';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { ChoiceChips, MultiChips } from '@/components/form/choice-chips';
import { MultiPickerBox } from '@/components/form/picker-box';
import { Sheet } from '@/components/layout/sheet';
import { ActionButton } from '@/components/ui/action-button';
import { Row } from '@/components/ui/flex';
import { GlyphButton } from '@/components/ui/glyph-button';
import { TickRow } from '@/components/ui/tick-row';
import { FIRST_VIEW, SORT_NAMES, type BoardView } from '../board-view';

const MOST_CHIPS = 12;
const SORTS = Object.entries(SORT_NAMES).map(([value, label]) => ({ value: value as BoardSort, label }));

interface BoardFiltersProps {
  rows: BoardRow[];
  view: BoardView;
  onChange: (part: Partial<BoardView>) => void;
}

function FilterFields({ rows, view, onChange }: BoardFiltersProps): ReactElement {
  const signals = SIGNAL_KINDS.map((value) => {
    const count = rows.filter((row) => row.signals.some((signal) => signal.kind === value)).length;
    return { value, label: `${SIGNAL_NAMES[value]} (${formatNumber(count)})` };
  });
  function namesField(label: string, key: 'regions' | 'tags', names: string[]): ReactElement | null {
    const options = distinct([...names, ...view[key]])
      .sort(compareNames)
      .map((value) => ({ value, label: value || 'No region' }));
    if (!options.some((option) => option.value)) return null;
    const Field = options.length > MOST_CHIPS ? MultiPickerBox : MultiChips;
    return (
      <Field
        label={label}
        options={options}
        value={view[key]}
        onChange={(values: string[]) => onChange({ [key]: values })}
      />
    );
  }
  return (
    <>
      <ChoiceChips
        label="Sort"
        options={SORTS}
        value={view.sort}
        onChange={(sort) => onChange({ sort, reversed: false })}
      />
      <TickRow label="Group by region" value={view.grouped} onChange={(grouped) => onChange({ grouped })} />
      <MultiChips
        label="Signals"
        options={signals}
        value={view.signals}
        onChange={(kinds) => onChange({ signals: kinds })}
      />
      {namesField(
        'Regions',
        'regions',
        rows.map((row) => row.region ?? ''),
      )}
      {namesField(
        'Tags',
        'tags',
        rows.flatMap((row) => row.tags),
      )}
    </>
  );
}

/** The button beside the search field, with its sheet. */
export function BoardFilters(props: BoardFiltersProps): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const { regions, tags, signals, sort, reversed } = props.view;
  const active = regions.length + tags.length + signals.length > 0 || sort !== FIRST_VIEW.sort || reversed;
  return (
    <>
      <GlyphButton
        icon={SlidersHorizontal}
        label="Sort and filter"
        variant={active ? 'active' : 'plain'}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={close}
        title="Sort and filter"
        footer={
          <Row>
            <ActionButton variant="secondary" label="Reset" onPress={() => props.onChange(FIRST_VIEW)} />
            <ActionButton grow label="Show branches" onPress={close} />
          </Row>
        }
      >
        <FilterFields {...props} />
      </Sheet>
    </>
  );
}
