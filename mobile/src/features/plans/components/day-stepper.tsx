import { formatDate, formatDay } from '@branchline/domain/core/format';
import { addDays, daysBetween, type CalendarDate } from '@branchline/domain/core/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { WhenBox } from '@/components/form/when-box';
import { Sheet } from '@/components/layout/sheet';
import { ActionButton } from '@/components/ui/action-button';
import { Row } from '@/components/ui/flex';
import { GlyphButton } from '@/components/ui/glyph-button';
import { calendarDate } from '@branchline/domain/core/fields';

interface DayStepperProps {
  date: CalendarDate;
  today: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

export function DayStepper({ date, today, onChange }: DayStepperProps): ReactElement {
  const [typed, setTyped] = useState<string>();
  const isNear = Math.abs(daysBetween(today, date)) <= 1;
  const label = isNear ? `${formatDay(date, today)}, ${formatDate(date)}` : formatDay(date, today);
  function goTo(day: CalendarDate): void {
    setTyped(undefined);
    onChange(day);
  }
  return (
    <Row>
      <GlyphButton icon={ChevronLeft} label="Previous day" onPress={() => onChange(addDays(date, -1))} />
      <ActionButton label={label} variant="secondary" compact grow onPress={() => setTyped(date)} />
      <GlyphButton icon={ChevronRight} label="Next day" onPress={() => onChange(addDays(date, 1))} />
      <Sheet open={typed !== undefined} onClose={() => setTyped(undefined)} title="Go to a day">
        <WhenBox kind="date" label="Date" value={typed} onChange={setTyped} />
        <ActionButton
          label="Show plan"
          disabled={!calendarDate().isValidSync(typed)}
          onPress={() => goTo(typed ?? date)}
        />
        <ActionButton label="Back to today" variant="secondary" onPress={() => goTo(today)} />
      </Sheet>
    </Row>
  );
}
