import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StaffingScreen } from '@/src/features/performance/staffing-screen';

export default function StaffingRoute(): ReactElement {
  return <StaffingScreen branchId={useLocalSearchParams<{ branchId: string }>().branchId} />;
}
