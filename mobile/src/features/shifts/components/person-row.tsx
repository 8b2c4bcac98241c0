import { formatDate, formatNumber } from '@branchline/domain/core/format';
import { formatWindow } from '@branchline/domain/workforce/shifts';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/ui/tappable';
import { Words } from '@/components/ui/words';
import { color, corner, size, space, tint } from '@/src/lib/theme';
import { usePlace } from '../drag/drag-area';
import type { ShiftDrag } from '../drag/shift-drag';
import type { DayCell, DrawnShift, PersonWeek } from '../week-rows';

export const NAME_WIDTH = 180;
// Seven columns on a phone leave no room for much larger text.
export const CELL_TEXT = { centred: true, maxFontSizeMultiplier: 1.15 };

export interface GridActions {
  add: (userId: string, date: string) => void;
  edit: (shift: DrawnShift) => void;
  move: (shift: DrawnShift, userId: string, weekday: number) => void;
}

interface PersonRowProps {
  person: PersonWeek;
  wide: boolean;
  drag: ShiftDrag;
  /** Left out for those who only read. */
  actions?: GridActions;
}

function Day({ person, day, wide, drag, actions }: PersonRowProps & { day: DayCell }): ReactElement {
  const { date, shifts, carriedUntil, leave } = day;
  const when = formatDate(date);
  const away =
    leave &&
    (leave === 'approved' ? { word: 'Leave', look: styles.leave } : { word: 'Leave asked', look: styles.asked });
  const Frame = actions ? Tappable : View;
  return (
    <View style={styles.day}>
      {carriedUntil ? (
        <View style={[styles.shift, styles.tail]}>
          <Words variant="caption" tone="accent" numberOfLines={1} {...CELL_TEXT}>
            {wide ? 'until ' : '–'}
            {carriedUntil}
          </Words>
        </View>
      ) : null}
      {shifts.map((shift, index) => {
        const label = formatWindow(shift.window);
        return (
          <View
            key={index}
            {...(actions &&
              drag.handleProps({ label, drop: (userId, weekday) => actions.move(shift, userId, weekday) }))}
          >
            <Frame
              style={[styles.shift, shift.overnight && styles.head]}
              {...(actions && {
                onPress: () => actions.edit(shift),
                'aria-label': `${person.name}, ${when}, ${label}`,
              })}
            >
              <Words variant="captionStrong" tone="accent" {...CELL_TEXT}>
                {wide ? label : `${shift.window.start}\n${shift.window.end}`}
              </Words>
            </Frame>
          </View>
        );
      })}
      {shifts.length === 0 || away ? (
        <Frame
          style={[styles.free, away?.look]}
          {...(actions && {
            onPress: () => actions.add(person.id, date),
            'aria-label': `Add shift for ${person.name} on ${when}${away ? `, ${away.word}` : ''}`,
          })}
        >
          {away ? (
            <Words variant="caption" tone="caution" {...CELL_TEXT}>
              {away.word}
            </Words>
          ) : null}
        </Frame>
      ) : null}
    </View>
  );
}

export const PersonRow = memo(function PersonRow(props: PersonRowProps): ReactElement {
  const { person, wide, drag } = props;
  const cells = usePlace(drag, person.id);
  return (
    <View style={[styles.row, wide && styles.wideRow]}>
      <View style={[styles.name, wide && styles.wideName]}>
        <Words variant="strong" numberOfLines={1}>
          {person.name}
        </Words>
        <Words variant="caption" tone="soft" style={styles.hours}>
          {formatNumber(person.hours, 1)} h
        </Words>
      </View>
      <View ref={cells} collapsable={false} style={[styles.cells, wide && styles.wideCells]}>
        {person.days.map((day, weekday) => (
          <Day key={weekday} day={day} {...props} />
        ))}
      </View>
    </View>
  );
});

const tile = {
  minHeight: size.tap,
  justifyContent: 'center',
  marginHorizontal: 1,
  borderWidth: 1,
  borderRadius: corner.small,
} as const;

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: space.xs },
  wideRow: { flexDirection: 'row', gap: 0 },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.xs,
  },
  wideName: { width: NAME_WIDTH, height: size.tap, paddingRight: space.md },
  hours: { flexShrink: 0 },
  cells: { flexDirection: 'row' },
  wideCells: { flex: 1 },
  day: { flex: 1, gap: 2 },
  free: { ...tile, flexGrow: 1, borderColor: color.line, backgroundColor: color.surface },
  leave: { borderColor: tint.caution.edge, backgroundColor: tint.caution.wash },
  asked: { borderColor: tint.caution.ink, borderStyle: 'dashed' },
  shift: { ...tile, borderColor: tint.accent.edge, backgroundColor: tint.accent.wash },
  // An overnight shift is open towards midnight, and goes on at the top of the next day.
  head: { marginRight: 0, borderRightWidth: 0, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  tail: { minHeight: 20, marginLeft: 0, borderLeftWidth: 0, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
});
