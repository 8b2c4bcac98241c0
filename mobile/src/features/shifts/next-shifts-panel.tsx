import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { LineItem } from '@/components/ui/line-item';
import { LinkPanel } from '@/components/ui/link-panel';
import { Loaded } from '@/components/ui/read-states';
import { Words } from '@/components/ui/words';
import { useOwnShifts } from './use-own-shifts';

/** The user's next three shifts. */
export function NextShiftsPanel(): ReactElement {
  const { read, shifts } = useOwnShifts();
  return (
    <LinkPanel title="Next shifts" link={{ label: 'All shifts', onPress: () => router.push('/shifts/mine') }}>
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
    </LinkPanel>
  );
}
