import { formatDate, formatDay } from '@branchline/domain/core/format';
import { addDays, mondayOf, type CalendarDate } from '@branchline/domain/core/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Row } from './flex';
import { GlyphButton } from './glyph-button';
import { Words } from './words';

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

/**
 * Steps back and forth by a day or a week.
 * @example <PeriodStepper unit="week" date={date} today={today} onChange={setDate} />
 */
export function PeriodStepper({ unit, date, today, onChange, untilToday }: PeriodStepperProps): ReactElement {
  const step = unit === 'week' ? 7 : 1;
  const nextStart = addDays(unit === 'week' ? mondayOf(date) : date, step);
  return (
    <Row spread>
      <GlyphButton icon={ChevronLeft} label={`Previous ${unit}`} onPress={() => onChange(addDays(date, -step))} />
      <Words variant="strong" centred>
        {unit === 'week' ? weekName(date, today) : formatDay(date, today)}
      </Words>
      <GlyphButton
        icon={ChevronRight}
        label={`Next ${unit}`}
        disabled={untilToday && nextStart > today}
        onPress={() => onChange(addDays(date, step))}
      />
    </Row>
  );
}
