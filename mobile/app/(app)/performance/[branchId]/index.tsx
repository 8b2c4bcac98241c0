import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScorecardScreen } from '@/src/features/performance/scorecard-screen';

export default function ScorecardRoute(): ReactElement {
  return <ScorecardScreen branchId={useLocalSearchParams<{ branchId: string }>().branchId} />;
}
