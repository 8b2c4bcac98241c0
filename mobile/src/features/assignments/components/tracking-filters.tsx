import type { Tracking } from '@branchline/domain/assignments/records';
import { STAGE_NAMES } from '@branchline/domain/assignments/stages';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { SearchBox } from '@/components/form/search-box';
import { Chip } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/flex';
import { Segments } from '@/components/ui/segments';
import type { TrackingFilter } from '../use-assignments';
import { NO_REGION } from './tracked-rows';

const VIEWS = [
  { value: 'branches', label: 'Branches' },
  { value: 'regions', label: 'Regions' },
  { value: 'proof', label: 'Proof' },
] as const;
export type TrackingView = (typeof VIEWS)[number]['value'];
const SEARCH_FROM = 12;

interface TrackingFiltersProps {
  tracking: Tracking;
  view: TrackingView;
  onView: (view: TrackingView) => void;
  filter: TrackingFilter;
  onFilter: (filter: TrackingFilter) => void;
}

/** Chooses what the list shows, and names the filters that narrow it. */
export function TrackingFilters({ tracking, view, onView, filter, onFilter }: TrackingFiltersProps): ReactElement {
  const { stage, region, q = '' } = filter;
  const views = VIEWS.filter(({ value }) => value !== 'regions' || tracking.regions.length > 1);
  const chips = [
    stage && { label: STAGE_NAMES[stage], onPress: () => onFilter({ stage: undefined }) },
    region !== undefined && { label: region || NO_REGION, onPress: () => onFilter({ region: undefined }) },
  ].flatMap((chip) => chip || []);
  return (
    <Column>
      <Segments options={views} value={view} onChange={onView} />
      {view !== 'regions' && (tracking.counts.total >= SEARCH_FROM || q) ? (
        <SearchBox label="Search branches" value={q} onChange={(text) => onFilter({ q: text })} />
      ) : null}
      {view !== 'regions' && chips.length > 0 ? (
        <Row wrap>
          {chips.map((chip) => (
            <Chip key={chip.label} icon={X} selected {...chip} />
          ))}
        </Row>
      ) : null}
    </Column>
  );
}
