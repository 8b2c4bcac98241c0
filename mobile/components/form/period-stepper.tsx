import { calendarDate } from '@branchline/domain/core/fields';
import { formatDate, formatDay } from '@branchline/domain/core/format';
import { addDays, daysBetween, mondayOf, type CalendarDate } from '@branchline/domain/core/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { Sheet } from '@/components/layout/sheet';
import { ActionButton } from '@/components/ui/action-button';
import { Row } from '@/components/ui/flex';
import { GlyphButton } from '@/components/ui/glyph-button';
import { WhenBox } from './when-box';

interface PeriodStepperProps {
  unit: 'day' | 'week';
  date: CalendarDate;
  today: CalendarDate;
  onChange: (date: CalendarDate) => void;
  /** For records that cannot lie in the future. */
  untilToday?: boolean;
}

function weekName(date: CalendarDate, today: CalendarDate): string {
  const monday = mondayOf(date);
  const days = `${formatDate(monday, 'D MMM')} – ${formatDate(addDays(monday, 6), 'D MMM')}`;
  if (monday === mondayOf(today)) return `This week, ${days}`;
  return date.slice(0, 4) === today.slice(0, 4) ? days : `${days} ${addDays(monday, 6).slice(0, 4)}`;
}

function dayName(date: CalendarDate, today: CalendarDate): string {
  const isNear = Math.abs(daysBetween(today, date)) <= 1;
  return isNear ? `${formatDay(date, today)}, ${formatDate(date)}` : formatDay(date, today);
}

/**
 * Steps back and forth by a day or a week. Its middle button jumps to any date.
 * @example <PeriodStepper unit="week" date={date} today={today} onChange={setDate} />
 */
export function PeriodStepper({ unit, date, today, onChange, untilToday }: PeriodStepperProps): ReactElement {
  const [typed, setTyped] = useState<string>();
  const step = unit === 'week' ? 7 : 1;
  const nextStart = addDays(unit === 'week' ? mondayOf(date) : date, step);
  const isAhead = untilToday && (typed ?? date) > today;
  function goTo(day: CalendarDate): void {
    setTyped(undefined);
    onChange(day);
  }
  return (
    <Row>
      <GlyphButton icon={ChevronLeft} label={`Previous ${unit}`} onPress={() => onChange(addDays(date, -step))} />
      <ActionButton
        label={unit === 'week' ? weekName(date, today) : dayName(date, today)}
        variant="secondary"
        compact
        grow
        onPress={() => setTyped(date)}
      />
      <GlyphButton
        icon={ChevronRight}
        label={`Next ${unit}`}
        disabled={untilToday && nextStart > today}
        onPress={() => onChange(addDays(date, step))}
      />
      <Sheet open={typed !== undefined} onClose={() => setTyped(undefined)} title={`Go to a ${unit}`}>
        <WhenBox
          kind="date"
          label="Date"
          value={typed}
          onChange={setTyped}
          error={isAhead ? 'Choose today or an earlier day' : undefined}
        />
        <ActionButton
          label={`Show ${unit}`}
          disabled={isAhead || !calendarDate().isValidSync(typed)}
          onPress={() => goTo(typed ?? date)}
        />
        <ActionButton label="Back to today" variant="secondary" onPress={() => goTo(today)} />
      </Sheet>
    </Row>
  );
}
