import { formatDayHours } from '@branchline/domain/branches/hours-text';
import { MOST_WINDOWS_A_DAY, type WeeklyHours } from '@branchline/domain/branches/records';
import { WEEKDAY_NAMES } from '@branchline/domain/core/format';
import type { TimeWindow } from '@branchline/domain/core/time';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Labelled } from '@/components/form/labelled';
import { WhenBox } from '@/components/form/when-box';
import { ActionButton } from '@/components/ui/action-button';
import { Column, Row } from '@/components/ui/flex';
import { GlyphButton } from '@/components/ui/glyph-button';
import { Panel } from '@/components/ui/panel';
import { Tappable } from '@/components/ui/tappable';
import { TickRow } from '@/components/ui/tick-row';
import { Words } from '@/components/ui/words';
import { color, size, space } from '@/src/lib/theme';

const FIRST_PERIOD: TimeWindow = { start: '09:00', end: '17:00' };
const LATER_PERIOD: TimeWindow = { start: '18:00', end: '22:00' };
export const STARTING_HOURS: WeeklyHours = WEEKDAY_NAMES.map(() => [FIRST_PERIOD]);

interface DayEditorProps {
  periods: TimeWindow[];
  onChange: (periods: TimeWindow[]) => void;
  onCopy: () => void;
}

function DayEditor({ periods, onChange, onCopy }: DayEditorProps): ReactElement {
  const change = (index: number, part: Partial<TimeWindow>): void =>
    onChange(periods.map((period, at) => (at === index ? { ...period, ...part } : period)));
  return (
    <Column style={styles.editor}>
      {periods.map(({ start, end }, index) => (
        <Row key={index} style={styles.period}>
          <WhenBox
            grow
            kind="time"
            label={index ? 'Reopens' : 'Opens'}
            value={start}
            onChange={(time) => change(index, { start: time })}
          />
          <WhenBox
            grow
            kind="time"
            label={end && end <= start ? 'Closes next day' : 'Closes'}
            value={end}
            onChange={(time) => change(index, { end: time })}
          />
          <GlyphButton
            icon={X}
            label="Remove period"
            onPress={() => onChange(periods.filter((_, at) => at !== index))}
          />
        </Row>
      ))}
      <Row wrap>
        {periods.length < MOST_WINDOWS_A_DAY ? (
          <ActionButton
            compact
            grow
            variant="secondary"
            label="Add period"
            onPress={() => onChange([...periods, periods.length > 0 ? LATER_PERIOD : FIRST_PERIOD])}
          />
        ) : null}
        <ActionButton compact grow variant="soft" label="Use every day" onPress={onCopy} />
      </Row>
    </Column>
  );
}

interface HoursFieldProps {
  value: WeeklyHours | null | undefined;
  onChange: (hours: WeeklyHours | null) => void;
  error?: string;
}

/** The week as seven lines, one of which opens for editing. A day with no period is closed. */
export function HoursField({ value, onChange, error }: HoursFieldProps): ReactElement {
  const [openDay, setOpenDay] = useState<number>();
  return (
    <Labelled label="Opening hours" error={error}>
      <Panel style={styles.week}>
        <TickRow
          label="Open and close by the clock"
          detail={value ? 'Tap a day to change it' : 'Without hours a branch is always open'}
          value={Boolean(value)}
          onChange={(keepsHours) => onChange(keepsHours ? STARTING_HOURS : null)}
        />
        {value?.map((periods, day) => {
          const expanded = day === openDay;
          const Chevron = expanded ? ChevronUp : ChevronDown;
          return (
            <View key={WEEKDAY_NAMES[day]} style={styles.day}>
              <Tappable
                aria-expanded={expanded}
                onPress={() => setOpenDay(expanded ? undefined : day)}
                style={styles.line}
              >
                <Words variant="strong" style={styles.name}>
                  {WEEKDAY_NAMES[day]}
                </Words>
                <Words tone="soft" style={styles.times}>
                  {formatDayHours(periods)}
                </Words>
                <Chevron size={18} color={color.inkQuiet} />
              </Tappable>
              {expanded ? (
                <DayEditor
                  periods={periods}
                  onChange={(changed) => onChange(value.map((each, at) => (at === day ? changed : each)))}
                  onCopy={() => onChange(value.map(() => periods))}
                />
              ) : null}
            </View>
          );
        })}
      </Panel>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  week: { gap: 0, paddingVertical: space.xs, paddingHorizontal: space.md },
  day: { borderTopWidth: 1, borderTopColor: color.line },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: size.tap },
  name: { flexShrink: 0 },
  times: { flex: 1, textAlign: 'right' },
  editor: { paddingBottom: space.md },
  period: { alignItems: 'flex-end' },
});
