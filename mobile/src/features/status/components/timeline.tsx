import { formatMoment } from '@branchline/domain/core/format';
import type { Instant } from '@branchline/domain/core/time';
import { statusApi } from '@branchline/domain/status/api';
import type { TimelineEntry } from '@branchline/domain/status/records';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { LineItem } from '@/components/ui/line-item';
import { LinkPanel } from '@/components/ui/link-panel';
import { Loaded } from '@/components/ui/read-states';
import { useRead } from '@/src/lib/api/use-read';
import type { Tint } from '@/src/lib/theme';

const LATEST_SHOWN = 5;
const LOOKS: Record<TimelineEntry['kind'], { icon: LucideIcon; tone?: Tint }> = {
  attention: { icon: TriangleAlert, tone: 'bad' },
  open: { icon: DoorOpen, tone: 'good' },
  closed: { icon: DoorClosed },
  setting: { icon: Pencil },
  issue: { icon: Flag },
  audit: { icon: ClipboardCheck },
};

type Clock = { timeZone: string; now: Instant };

export function TimelineLine({ entry, timeZone, now }: Clock & { entry: TimelineEntry }): ReactElement {
  const { kind, title, why, at, byName, recordId } = entry;
  const whenAndWho = [formatMoment(at, timeZone, now), byName].filter(Boolean).join(' · ');
  return (
    <LineItem
      {...LOOKS[kind]}
      title={title}
      detail={why ? `${why}\n${whenAndWho}` : whenAndWho}
      onPress={recordId ? () => router.push(`/${kind}s/${recordId}`) : undefined}
    />
  );
}

export function TimelinePanel({ id, ...clock }: Clock & { id: string }): ReactElement {
  const read = useRead(statusApi.timeline, { params: { id }, query: { limit: LATEST_SHOWN } }, { branchId: id });
  return (
    <LinkPanel
      title="Timeline"
      link={{ label: 'Whole timeline', onPress: () => router.push(`/branches/${id}/timeline`) }}
    >
      <Loaded read={read}>
        {({ items }) => items.map((entry) => <TimelineLine key={entry.id} entry={entry} {...clock} />)}
      </Loaded>
    </LinkPanel>
  );
}
