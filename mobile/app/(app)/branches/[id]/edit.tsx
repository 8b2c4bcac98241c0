import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditBranchScreen } from '@/src/features/branches/branch-form-screen';

export default function EditBranchRoute(): ReactElement {
  return <EditBranchScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
