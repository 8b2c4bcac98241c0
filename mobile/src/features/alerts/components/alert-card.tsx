import type { AlertTarget, NotificationRecord } from '@branchline/domain/alerts/records';
import { wallClock } from '@branchline/domain/core/time';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Flag from 'lucide-react-native/icons/flag';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Send from 'lucide-react-native/icons/send';
import Store from 'lucide-react-native/icons/store';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/flex';
import { Panel } from '@/components/ui/panel';
import { Words } from '@/components/ui/words';
import { DEVICE_ZONE } from '@/src/lib/device-zone';
import { color, corner, space, tint } from '@/src/lib/theme';
import { openAlert } from '../use-alerts';

const ICONS: Record<AlertTarget, LucideIcon> = {
  assignment: Send,
  audit: ClipboardCheck,
  board: Store,
  branch: Store,
  issue: Flag,
  leave: TreePalm,
  performance: TrendingUp,
  shifts: CalendarDays,
  task: ListChecks,
  tasks: ListChecks,
};

export function AlertCard({ alert }: { alert: NotificationRecord }): ReactElement {
  const Icon = ICONS[alert.targetType] ?? Bell;
  const { ink, wash } = tint[alert.read ? 'neutral' : 'accent'];
  return (
    <Panel onPress={() => openAlert(alert)} style={styles.card}>
      <Row gap="md" top>
        <View style={[styles.tile, { backgroundColor: wash }]}>
          <Icon size={18} color={ink} />
        </View>
        <Column gap="none" grow>
          <Words variant={alert.read ? 'body' : 'strong'} numberOfLines={3}>
            {alert.title}
          </Words>
          {alert.body ? (
            <Words variant="caption" tone="soft" numberOfLines={4}>
              {alert.body}
            </Words>
          ) : null}
        </Column>
        <Column style={styles.side}>
          <Words variant="caption" tone="quiet">
            {wallClock(alert.createdAt, DEVICE_ZONE).time}
          </Words>
          {alert.read ? null : <View role="img" aria-label="Unread" style={styles.dot} />}
        </Column>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  tile: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: corner.small },
  side: { alignItems: 'flex-end', paddingTop: 2 },
  dot: { width: 10, height: 10, borderRadius: corner.round, backgroundColor: color.accent },
});
