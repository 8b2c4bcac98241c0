import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CurriculumScreen } from '@/src/features/training/curriculum-screen';

export default function CurriculumRoute(): ReactElement {
  const { role } = useLocalSearchParams<{ role: string }>();
  return <CurriculumScreen roleName={role} />;
}
