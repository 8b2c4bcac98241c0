import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import type { RecordsParams } from '@/src/features/performance/actions';
import { RecordsScreen } from '@/src/features/performance/records-screen';

export default function RecordsRoute(): ReactElement {
  return <RecordsScreen {...useLocalSearchParams<RecordsParams>()} />;
}
