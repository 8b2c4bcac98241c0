import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { TileRow } from '@/components/ui/tile-row';

const LINKS = [
  { label: 'Shifts', icon: CalendarDays, onPress: () => router.push('/shifts') },
  { label: 'Clock', icon: Clock, onPress: () => router.push('/clock') },
  { label: 'Leave', icon: TreePalm, onPress: () => router.push('/leave') },
];

export function WorkforceLinks(): ReactElement {
  return <TileRow tiles={LINKS} />;
}
