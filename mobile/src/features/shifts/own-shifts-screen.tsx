import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { ListPage } from '@/components/layout/list-page';
import { LineItem } from '@/components/ui/line-item';
import { Panel } from '@/components/ui/panel';
import { useOwnShifts } from './use-own-shifts';

export function OwnShiftsScreen(): ReactElement {
  const { read, shifts } = useOwnShifts();
  return (
    <ListPage
      // No row takes focus, so the list itself must, for a keyboard to scroll it.
      listProps={{ tabIndex: 0 }}
      title="My shifts"
      read={read}
      items={shifts}
      keyOf={(shift) => shift.id}
      renderItem={({ when, where }) => (
        <Panel>
          <LineItem icon={CalendarDays} title={when} detail={where} />
        </Panel>
      )}
      empty={{ icon: CalendarDays, title: 'No shifts planned', message: 'You get an alert when one is added.' }}
    />
  );
}
