import { router, type Href } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { GlyphButton } from '@/components/ui/glyph-button';
import { TileRow } from '@/components/ui/tile-row';

const within = (path: string, branchId?: string): Href => (branchId ? `${path}?branchId=${branchId}` : path);

export const assignTask = (branchId?: string): void => router.push(within('/assignments/new', branchId));
export const openPlan = (branchId?: string): void => router.push(within('/plan', branchId));

export function AssignButton({ branchId }: { branchId?: string }): ReactElement {
  return <GlyphButton icon={Plus} label="Assign a task" variant="primary" onPress={() => assignTask(branchId)} />;
}

/** The other screens of this tab, for those who give out work. */
export function WorkLinks({ branchId }: { branchId?: string }): ReactElement {
  const links = [
    { label: 'Sent work', icon: Send, onPress: () => router.push('/assignments') },
    { label: 'Daily plan', icon: CalendarDays, onPress: () => openPlan(branchId) },
    { label: 'Schedules', icon: Repeat, onPress: () => router.push('/schedules') },
  ];
  return <TileRow tiles={links} />;
}
