import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ui/action-button';
import { LineItem } from '@/components/ui/line-item';
import { Panel } from '@/components/ui/panel';
import { Loaded } from '@/components/ui/read-states';
import { Words } from '@/components/ui/words';
import { useOwnShifts } from './use-own-shifts';

/** The user's next three shifts. */
export function NextShiftsPanel(): ReactElement {
  const { read, shifts } = useOwnShifts();
  const seeAll = <ActionButton label="All shifts" variant="link" compact onPress={() => router.push('/shifts/mine')} />;
  return (
    <Panel title="Next shifts" aside={shifts.length > 0 && seeAll}>
      <Loaded read={read}>
        {() =>
          shifts.length === 0 ? (
            <Words tone="soft">No shifts planned. You get an alert when one is added.</Words>
          ) : (
            shifts
              .slice(0, 3)
              .map(({ id, when, where }) => <LineItem key={id} icon={CalendarDays} title={when} detail={where} />)
          )
        }
      </Loaded>
    </Panel>
  );
}
