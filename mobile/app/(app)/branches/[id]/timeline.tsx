import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TimelineScreen } from '@/src/features/status/timeline-screen';

export default function TimelineRoute(): ReactElement {
  return <TimelineScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
