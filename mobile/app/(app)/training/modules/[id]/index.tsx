import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LessonScreen } from '@/src/features/training/lesson-screen';

export default function LessonRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LessonScreen key={id} id={id} />;
}
