import { METRIC_NAMES, METRICS, type Metric } from '@branchline/domain/performance/measure';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { ChoiceChips } from '@/components/form/choice-chips';
import { MultiPickerBox } from '@/components/form/picker-box';
import { Sheet } from '@/components/layout/sheet';
import { ActionButton } from '@/components/ui/action-button';
import { Row } from '@/components/ui/flex';
import { GlyphButton } from '@/components/ui/glyph-button';
import { TickRow } from '@/components/ui/tick-row';
import { useBranches } from '@/src/features/branches/use-branches';

export interface RankingChoices {
  by: Metric;
  lowestFirst: boolean;
  regions: string[];
  tags: string[];
}

export const USUAL_RANKING: RankingChoices = { by: 'score', lowestFirst: false, regions: [], tags: [] };
export const METRIC_OPTIONS = METRICS.map((value) => ({ value, label: METRIC_NAMES[value] }));

const asOptions = (values: string[]) => values.map((value) => ({ value, label: value }));

/** The button that opens the ranking's order and filters. */
export function RankingFilters({
  value,
  onChange,
}: {
  value: RankingChoices;
  onChange: (value: RankingChoices) => void;
}): ReactElement {
  const [open, setOpen] = useState(false);
  const { regions, tags } = useBranches();
  const isUsual = value.by === 'score' && !value.lowestFirst && value.regions.length + value.tags.length === 0;
  const change = (part: Partial<RankingChoices>): void => onChange({ ...value, ...part });
  return (
    <>
      <GlyphButton
        icon={SlidersHorizontal}
        label="Sort and filter"
        variant={isUsual ? 'plain' : 'active'}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title="Sort and filter"
        footer={
          <Row>
            {isUsual ? null : (
              <ActionButton label="Reset" variant="secondary" onPress={() => onChange(USUAL_RANKING)} />
            )}
            <ActionButton label="Done" grow onPress={() => setOpen(false)} />
          </Row>
        }
      >
        <ChoiceChips label="Rank by" options={METRIC_OPTIONS} value={value.by} onChange={(by) => change({ by })} />
        <TickRow label="Weakest first" value={value.lowestFirst} onChange={(lowestFirst) => change({ lowestFirst })} />
        {regions.length > 0 ? (
          <MultiPickerBox
            label="Regions"
            placeholder="All regions"
            options={asOptions(regions)}
            value={value.regions}
            onChange={(picked) => change({ regions: picked })}
          />
        ) : null}
        {tags.length > 0 ? (
          <MultiPickerBox
            label="Tags"
            placeholder="Any tag"
            options={asOptions(tags)}
            value={value.tags}
            onChange={(picked) => change({ tags: picked })}
          />
        ) : null}
      </Sheet>
    </>
  );
}
