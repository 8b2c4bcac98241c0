import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PersonScreen } from '@/src/features/people/person-screen';

export default function PersonRoute(): ReactElement {
  return <PersonScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
