import { hasRole, MANAGERS } from '@branchline/domain/accounts/roles';
import { formatAge } from '@branchline/domain/core/format';
import { wallClock, type Instant } from '@branchline/domain/core/time';
import { statusApi } from '@branchline/domain/status/api';
import { reasonFor, whatClears } from '@branchline/domain/status/causes';
import type { BranchOverview, Cause, SignalKind } from '@branchline/domain/status/records';
import { standingOf } from '@branchline/domain/status/standing';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import UserX from 'lucide-react-native/icons/user-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ui/action-button';
import { Row } from '@/components/ui/flex';
import { LineItem } from '@/components/ui/line-item';
import { Panel } from '@/components/ui/panel';
import { Words } from '@/components/ui/words';
import { queueWrite } from '@/src/lib/queue/writes';
import { useActor } from '@/src/lib/session';
import { openAtBranch, type BranchList } from '../branch-links';
import { signalTint } from '../row-words';
import { StatusPill } from './status-pill';

const CAUSE_ICONS: Record<Cause['kind'], LucideIcon> = { issue: Flag, audit: ClipboardCheck, hand: Hand };
const SIGNALS: Record<SignalKind, { icon: LucideIcon; opens?: BranchList }> = {
  nobody_in: { icon: UserX, opens: '/clock/times' },
  overdue: { icon: AlarmClock, opens: '/plan' },
  no_device: { icon: WifiOff },
  counter_silent: { icon: ChartColumn, opens: '/traffic' },
  no_manager: { icon: UserX },
};

export function StatusPanel({ overview, now }: { overview: BranchOverview; now: Instant }): ReactElement {
  const { branch, row, deviceSeenAt } = overview;
  const { handSet, handSetAttention } = standingOf(branch, now);
  const mayEnd = hasRole(useActor(), MANAGERS) && (handSet ?? handSetAttention) !== null;
  const lastSeen = deviceSeenAt
    ? `Last seen ${formatAge(Date.parse(now) - Date.parse(deviceSeenAt))} ago`
    : 'None seen yet';
  const end = (): Promise<void> =>
    queueWrite(statusApi.clear, { params: { id: branch.id } }, { label: `End status by hand: ${branch.name}` });
  return (
    <Panel tone={row.status === 'attention' ? 'bad' : undefined} testID="status-panel">
      <Row spread>
        <StatusPill status={row.status} />
        <Words variant="caption" tone="soft">
          {wallClock(now, branch.timeZone).time} local time
        </Words>
      </Row>
      <Words variant={row.status === 'attention' ? 'body' : 'heading'}>{row.openingText}</Words>
      {row.causes.map((cause) => (
        <LineItem
          key={cause.id ?? cause.kind}
          icon={CAUSE_ICONS[cause.kind]}
          tone="bad"
          title={reasonFor(cause, now)}
          detail={whatClears(cause)}
          onPress={cause.id ? () => router.push(`/${cause.kind}s/${cause.id}`) : undefined}
        />
      ))}
      {row.signals.map(({ kind, text }) => {
        const { icon, opens } = SIGNALS[kind];
        const detail = kind === 'no_device' ? `${lastSeen}. Work done offline shows once it syncs` : undefined;
        return (
          <LineItem
            key={kind}
            icon={icon}
            tone={signalTint(kind)}
            title={text}
            detail={detail}
            onPress={opens && (() => openAtBranch(opens, branch.id))}
          />
        );
      })}
      {mayEnd ? <ActionButton compact variant="secondary" label="End the status set by hand" onPress={end} /> : null}
    </Panel>
  );
}
