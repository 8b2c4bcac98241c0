import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BranchScreen } from '@/src/features/status/branch-screen';

export default function BranchRoute(): ReactElement {
  return <BranchScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
