import { BRANCH_STATUSES, type BranchStatus } from '@branchline/domain/branches/records';
import { formatNumber } from '@branchline/domain/core/format';
import type { StatusTotals } from '@branchline/domain/status/board';
import { SIGNAL_NAMES, STATUS_NAMES, type BoardRow } from '@branchline/domain/status/records';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ui/action-button';
import { Column, Row } from '@/components/ui/flex';
import { GlyphButton } from '@/components/ui/glyph-button';
import { Tappable } from '@/components/ui/tappable';
import { Words } from '@/components/ui/words';
import { composeAssignment } from '@/src/features/assignments/compose';
import { color, corner, space, tint } from '@/src/lib/theme';
import type { BoardHeading, BoardView } from '../board-view';
import { STATUS_TINTS } from '../row-words';

interface TotalsProps {
  totals: StatusTotals;
  value: BranchStatus | null;
  onChange: (status: BranchStatus | null) => void;
}

/** How many branches have each status. A tap keeps the board to that status. */
export function Totals({ totals, value, onChange }: TotalsProps): ReactElement {
  return (
    <Row role="group" aria-label="Filter by status">
      {BRANCH_STATUSES.map((status) => {
        const tone = totals[status] > 0 ? STATUS_TINTS[status] : 'neutral';
        const chosen = status === value;
        const washed = chosen || tone === 'bad';
        const count = formatNumber(totals[status]);
        return (
          <Tappable
            key={status}
            role="checkbox"
            aria-checked={chosen}
            aria-label={`${count} ${STATUS_NAMES[status]}`}
            onPress={() => onChange(chosen ? null : status)}
            style={[
              styles.total,
              washed && { backgroundColor: tint[tone].wash, borderColor: tint[tone][chosen ? 'ink' : 'edge'] },
            ]}
          >
            <Words variant="title" tone={tone}>
              {count}
            </Words>
            <Words variant={chosen ? 'captionStrong' : 'caption'} tone={washed ? tone : 'soft'}>
              {STATUS_NAMES[status]}
            </Words>
          </Tappable>
        );
      })}
    </Row>
  );
}

interface FilterSummaryProps {
  view: BoardView;
  shown: BoardRow[];
  total: number;
  onClear: () => void;
}

/** Says what narrows the board, since filters are remembered, and turns the result into an assignment. */
export function FilterSummary({ view, shown, total, onClear }: FilterSummaryProps): ReactElement {
  const names = [
    ...(view.status ? [STATUS_NAMES[view.status]] : []),
    ...view.regions.map((region) => region || 'No region'),
    ...view.tags,
    ...view.signals.map((kind) => SIGNAL_NAMES[kind]),
  ];
  const assign = (): void => composeAssignment({ branchIds: shown.map((row) => row.id) });
  return (
    <Row gap="xs" style={styles.summary}>
      <Column gap="none" grow>
        <Words variant="strong" aria-live="polite">
          {formatNumber(shown.length)} of {formatNumber(total)} shown
        </Words>
        {names.length > 0 ? (
          <Words variant="caption" tone="soft" numberOfLines={1}>
            {names.join(', ')}
          </Words>
        ) : null}
      </Column>
      {shown.length > 0 ? <ActionButton compact variant="soft" label="Assign task" onPress={assign} /> : null}
      <GlyphButton icon={X} label="Clear filters" onPress={onClear} />
    </Row>
  );
}

export function GroupHeading({ heading: { title, totals } }: { heading: BoardHeading }): ReactElement {
  return (
    <Row spread style={styles.heading}>
      <Words variant="label" tone="soft" role="heading" aria-level={2} numberOfLines={1}>
        {title}
      </Words>
      <Row>
        {BRANCH_STATUSES.map((status) =>
          totals?.[status] ? (
            <Words key={status} variant="captionStrong" tone={STATUS_TINTS[status]}>
              {formatNumber(totals[status])} {status}
            </Words>
          ) : null,
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  total: {
    flex: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: color.line,
    backgroundColor: color.surface,
  },
  summary: { paddingLeft: space.xs },
  heading: { paddingTop: space.sm, paddingHorizontal: space.xs },
});
