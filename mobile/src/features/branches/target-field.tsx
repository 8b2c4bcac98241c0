import { branchesInTarget, type BranchTarget } from '@branchline/domain/branches/target';
import { countOf } from '@branchline/domain/core/text';
import { useMemo, useState, type ReactElement } from 'react';
import { MultiChips } from '@/components/form/choice-chips';
import { Labelled } from '@/components/form/labelled';
import { MultiPickerBox } from '@/components/form/picker-box';
import { Column } from '@/components/ui/flex';
import { Segments } from '@/components/ui/segments';
import { Words } from '@/components/ui/words';
import { BranchesPicker } from './branch-picker';
import { useBranches } from './use-branches';

type Mode = 'picked' | 'filter' | 'all';
const MOST_CHIPS = 8;

function modeOf({ all, regions, tags, branchIds }: BranchTarget): Mode | undefined {
  if (regions?.length || tags?.length) return 'filter';
  if (all) return 'all';
  return branchIds?.length ? 'picked' : undefined;
}

interface NamesProps {
  label: string;
  names: string[];
  value: string[] | undefined;
  onChange: (names: string[]) => void;
}

function NamesField({ names, ...field }: NamesProps): ReactElement | null {
  if (names.length === 0) return null;
  const options = names.map((name) => ({ value: name, label: name }));
  if (names.length <= MOST_CHIPS) return <MultiChips options={options} {...field} />;
  return <MultiPickerBox options={options} placeholder="Any" {...field} />;
}

interface TargetFieldProps {
  value: BranchTarget | undefined;
  onChange: (target: BranchTarget) => void;
  error?: string;
}

const NO_TARGET: BranchTarget = {};

/**
 * Chooses branches: a picked list, regions and tags, or all, with exclusions and a live count.
 * @example <FormField form={form} name="target">{(field) => <TargetField {...field} />}</FormField>
 */
export function TargetField({ value = NO_TARGET, onChange, error }: TargetFieldProps): ReactElement {
  const { branches, regions, tags } = useBranches();
  const [chosenMode, setChosenMode] = useState<Mode>('picked');
  const mode = modeOf(value) ?? chosenMode;
  const change = (part: BranchTarget): void => {
    setChosenMode(mode === 'all' ? chosenMode : mode);
    onChange({ ...value, ...part });
  };
  const count = useMemo(() => branchesInTarget(branches, value).length, [branches, value]);
  const excludable = useMemo(
    () =>
      branchesInTarget(branches, { ...value, excludeBranchIds: [] }).map(({ id, name, region }) => ({
        value: id,
        label: name,
        detail: region ?? undefined,
      })),
    [branches, value],
  );

  function switchTo(next: Mode): void {
    if (next === mode) return;
    setChosenMode(next === 'all' ? 'picked' : next);
    onChange(next === 'all' ? { all: true } : {});
  }
  const pickedLabel = branches.length === 1 ? 'Branch' : 'Branches';
  const modes: { value: Mode; label: string }[] = [
    { value: 'picked', label: 'Pick' },
    ...(regions.length + tags.length > 0 ? [{ value: 'filter' as const, label: 'Region or tag' }] : []),
    { value: 'all', label: 'All' },
  ];

  return (
    <Column>
      {branches.length > 1 ? (
        <Labelled label="Where">
          <Segments options={modes} value={mode} onChange={switchTo} />
        </Labelled>
      ) : null}
      {mode === 'filter' ? (
        <>
          <NamesField
            label="Regions"
            names={regions}
            value={value.regions}
            onChange={(names) => change({ regions: names })}
          />
          <NamesField label="Tags" names={tags} value={value.tags} onChange={(names) => change({ tags: names })} />
        </>
      ) : null}
      {mode === 'picked' || value.branchIds?.length ? (
        <BranchesPicker
          label={mode === 'picked' ? pickedLabel : 'Also'}
          value={value.branchIds}
          onChange={(branchIds) => change({ branchIds })}
        />
      ) : null}
      {(mode !== 'picked' && excludable.length > 1) || value.excludeBranchIds?.length ? (
        <MultiPickerBox
          label="Leave out"
          placeholder="None"
          options={excludable}
          value={value.excludeBranchIds}
          onChange={(excludeBranchIds) => change({ excludeBranchIds })}
        />
      ) : null}
      {error ? (
        <Words variant="caption" tone="bad" role="alert">
          {error}
        </Words>
      ) : null}
      {!error && (mode !== 'picked' || count > 1) ? (
        <Words variant="captionStrong" tone={count > 0 ? 'accent' : 'soft'} aria-live="polite">
          {count} of {countOf(branches.length, 'branch', 'branches')}
          {value.regions?.length && value.tags?.length ? ', in those regions and with one of those tags' : ''}
        </Words>
      ) : null}
    </Column>
  );
}
