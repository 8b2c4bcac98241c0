import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TeamScreen } from '@/src/features/performance/team-screen';

export default function TeamRoute(): ReactElement {
  return <TeamScreen branchId={useLocalSearchParams<{ branchId: string }>().branchId} />;
}
