import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditModuleScreen } from '@/src/features/training/module-form-screen';

export default function EditModuleRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditModuleScreen id={id} />;
}
