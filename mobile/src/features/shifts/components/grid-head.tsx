import { formatDate } from '@branchline/domain/core/format';
import type { CalendarDate, TimeWindow } from '@branchline/domain/core/time';
import { formatWindow } from '@branchline/domain/workforce/shifts';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/flex';
import { Tappable } from '@/components/ui/tappable';
import { Words } from '@/components/ui/words';
import { color, corner, size, space, tint } from '@/src/lib/theme';
import type { ShiftDrag } from '../drag/shift-drag';
import { CELL_TEXT, NAME_WIDTH } from './person-row';

export function DayNames({
  dates,
  marked,
  wide,
}: {
  dates: CalendarDate[];
  marked: CalendarDate;
  wide: boolean;
}): ReactElement {
  return (
    <Row gap="none" style={[styles.days, wide && styles.pastNames]}>
      {dates.map((date) => (
        <View
          key={date}
          aria-current={date === marked ? 'date' : undefined}
          style={[styles.day, date === marked && styles.marked]}
        >
          <Words variant="captionStrong" tone={date === marked ? 'inverse' : 'soft'} {...CELL_TEXT}>
            {formatDate(date, wide ? 'ddd D MMM' : 'ddd[\n]D')}
          </Words>
        </View>
      ))}
    </Row>
  );
}

interface TimesTrayProps {
  windows: TimeWindow[];
  drag: ShiftDrag;
  onDrop: (window: TimeWindow, userId: string, weekday: number) => void;
  onPress: (window: TimeWindow) => void;
}

/** Ready-made times to drag onto the grid. A tap opens the form with them. */
export function TimesTray({ windows, drag, onDrop, onPress }: TimesTrayProps): ReactElement {
  return (
    <Column gap="xs" style={styles.tray}>
      <Words variant="caption" tone="soft" centred>
        Drag a time onto a day. Hold a shift to move it.
      </Words>
      <Row gap="xs">
        {windows.map((window) => {
          const label = formatWindow(window);
          return (
            <Column
              grow
              key={label}
              {...drag.handleProps({ label, pinned: true, drop: (userId, weekday) => onDrop(window, userId, weekday) })}
            >
              <Tappable aria-label={`Add a ${label} shift`} onPress={() => onPress(window)} style={styles.time}>
                <GripVertical size={14} color={color.accent} />
                <Words variant="captionStrong" tone="accent" {...CELL_TEXT}>
                  {label}
                </Words>
              </Tappable>
            </Column>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  days: { paddingBottom: space.xs, borderBottomWidth: 1, borderColor: color.line },
  pastNames: { paddingLeft: NAME_WIDTH },
  day: { flex: 1, paddingVertical: 2, borderRadius: corner.small },
  marked: { backgroundColor: color.accent },
  tray: { alignSelf: 'center', width: '100%', maxWidth: 480, paddingTop: space.sm, paddingBottom: space.xs },
  time: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: size.tap,
    borderWidth: 1,
    borderRadius: corner.small,
    borderColor: tint.accent.edge,
    backgroundColor: tint.accent.wash,
  },
});
