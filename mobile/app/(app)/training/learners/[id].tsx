import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LearnerScreen } from '@/src/features/training/learner-screen';

export default function LearnerRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LearnerScreen id={id} />;
}
