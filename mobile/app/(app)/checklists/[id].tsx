import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditChecklistScreen } from '@/src/features/checklists/checklist-form-screen';

export default function ChecklistRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditChecklistScreen id={id} />;
}
