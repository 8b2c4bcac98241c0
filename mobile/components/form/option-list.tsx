import { countOf, foldText, searchFor } from '@branchline/domain/core/text';
import { useMemo, useState, type ReactElement } from 'react';
import { Column } from '@/components/ui/flex';
import { TickRow } from '@/components/ui/tick-row';
import { Words } from '@/components/ui/words';
import { SearchBox } from './search-box';

export interface PickOption {
  value: string;
  label: string;
  detail?: string;
}

interface OptionListProps {
  options: readonly PickOption[];
  selected: readonly string[];
  role: 'radio' | 'checkbox';
  onPick: (value: string) => void;
}

const SEARCH_FROM = 8;
const MOST_SHOWN = 50;

/** Options under a search field. Of thousands it shows the first matches, with those already chosen on top. */
export function OptionList({ options, selected, role, onPick }: OptionListProps): ReactElement {
  const [query, setQuery] = useState('');
  const [chosenAtFirst] = useState(() => new Set(options.length > MOST_SHOWN ? selected : []));
  const searchable = useMemo(
    () =>
      options
        .map((option) => ({ option, text: foldText(`${option.label} ${option.detail ?? ''}`) }))
        .sort((a, b) => Number(chosenAtFirst.has(b.option.value)) - Number(chosenAtFirst.has(a.option.value))),
    [options, chosenAtFirst],
  );
  const matches = searchFor(query);
  const found = searchable.filter(({ text }) => matches(text));
  return (
    <>
      {options.length >= SEARCH_FROM ? <SearchBox label="Search" value={query} onChange={setQuery} /> : null}
      <Column gap="none">
        {found.slice(0, MOST_SHOWN).map(({ option: { value, label, detail } }) => (
          <TickRow
            key={value}
            role={role}
            label={label}
            detail={detail}
            value={selected.includes(value)}
            onChange={() => onPick(value)}
          />
        ))}
      </Column>
      {found.length === 0 ? (
        <Words tone="soft">{query ? 'Nothing matches.' : 'Nothing to choose from yet.'}</Words>
      ) : null}
      {found.length > MOST_SHOWN ? (
        <Words tone="soft">{countOf(found.length - MOST_SHOWN, 'more option')}. Search to find them.</Words>
      ) : null}
    </>
  );
}
