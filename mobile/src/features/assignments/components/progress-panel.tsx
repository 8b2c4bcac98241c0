import type { Tracking } from '@branchline/domain/assignments/records';
import { STAGE_NAMES, type Stage } from '@branchline/domain/assignments/stages';
import { formatDay, formatNumber } from '@branchline/domain/core/format';
import type { CalendarDate } from '@branchline/domain/core/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/flex';
import { GlyphButton } from '@/components/ui/glyph-button';
import { Panel } from '@/components/ui/panel';
import { Tappable } from '@/components/ui/tappable';
import { Words } from '@/components/ui/words';
import { corner, space, tint } from '@/src/lib/theme';
import { STAGE_TINTS } from '../stage-looks';
import type { TrackingFilter } from '../use-assignments';
import { describeProgress, StageBar } from './stage-bar';

// The order in which work moves, four to a row.
const ALWAYS: Stage[] = [
  'notSeen',
  'seen',
  'inProgress',
  'blocked',
  'awaitingApproval',
  'doneOnTime',
  'doneLate',
  'overdue',
];
const WHEN_ANY: Stage[] = ['excused', 'cancelled'];

interface ProgressPanelProps {
  tracking: Tracking;
  today: CalendarDate;
  stage: Stage | undefined;
  onFilter: (filter: TrackingFilter) => void;
}

/** The bar and a count for each stage. A count is also the filter for the list below. */
export function ProgressPanel({
  tracking: { counts, round },
  today,
  stage,
  onFilter,
}: ProgressPanelProps): ReactElement {
  const goTo = (date: CalendarDate | null) => ({
    disabled: !date,
    onPress: () => onFilter({ date: date ?? undefined }),
  });
  return (
    <Panel>
      {round.date ? (
        <Row spread>
          <GlyphButton icon={ChevronLeft} label="Earlier day" {...goTo(round.previous)} />
          <Words variant="strong">{formatDay(round.date, today)}</Words>
          <GlyphButton icon={ChevronRight} label="Later day" {...goTo(round.next)} />
        </Row>
      ) : null}
      <Words variant="title">{describeProgress(counts)}</Words>
      <StageBar counts={counts} thick />
      <View style={styles.grid}>
        {[...ALWAYS, ...WHEN_ANY.filter((each) => counts[each] > 0)].map((each) => {
          const { ink, wash } = tint[STAGE_TINTS[each]];
          const chosen = each === stage;
          return (
            <Tappable
              key={each}
              role="checkbox"
              aria-checked={chosen}
              aria-label={`${STAGE_NAMES[each]}: ${counts[each]}`}
              onPress={() => onFilter({ stage: chosen ? undefined : each })}
              style={[styles.tile, chosen && { backgroundColor: wash, borderColor: ink }]}
            >
              <Words variant="heading" tone={counts[each] > 0 ? STAGE_TINTS[each] : chosen ? 'soft' : 'quiet'}>
                {formatNumber(counts[each])}
              </Words>
              <Words variant="caption" tone="soft" centred>
                {STAGE_NAMES[each]}
              </Words>
            </Tappable>
          );
        })}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.sm, marginBottom: -space.sm },
  tile: {
    width: '25%',
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: corner.input,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
