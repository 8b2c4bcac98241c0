import type { NotificationRecord } from '@branchline/domain/alerts/records';
import { groupBy } from '@branchline/domain/core/collections';
import { formatDay } from '@branchline/domain/core/format';
import { localDate, type CalendarDate } from '@branchline/domain/core/time';
import Bell from 'lucide-react-native/icons/bell';
import { useMemo, type ReactElement } from 'react';
import { ListPage } from '@/components/layout/list-page';
import { ActionButton } from '@/components/ui/action-button';
import { GroupLabel } from '@/components/ui/group-label';
import { useNow } from '@/hooks/use-now';
import { DEVICE_ZONE } from '@/src/lib/device-zone';
import { AlertCard } from './components/alert-card';
import { markAllRead, useAlerts } from './use-alerts';

const underTheirDays = (alerts: NotificationRecord[] = []): (CalendarDate | NotificationRecord)[] =>
  [...groupBy(alerts, (alert) => localDate(alert.createdAt, DEVICE_ZONE))].flat(2);

export function AlertsScreen(): ReactElement {
  const read = useAlerts();
  const today = localDate(useNow(), DEVICE_ZONE);
  const rows = useMemo(() => underTheirDays(read.data?.items), [read.data]);
  const newest = read.data?.unread ? read.data.items[0] : undefined;
  return (
    <ListPage
      title="Alerts"
      actions={
        newest && <ActionButton label="Mark all read" variant="link" compact onPress={() => markAllRead(newest)} />
      }
      read={read}
      items={rows}
      keyOf={(row) => (typeof row === 'string' ? row : row.id)}
      renderItem={(row) =>
        typeof row === 'string' ? <GroupLabel text={formatDay(row, today)} /> : <AlertCard alert={row} />
      }
      listProps={{ getItemType: (row) => typeof row }}
      empty={{
        icon: Bell,
        title: 'No alerts yet',
        message: 'New tasks, shift changes and anything that needs you will show up here.',
      }}
    />
  );
}
