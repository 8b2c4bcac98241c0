import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AuditScreen } from '@/src/features/audits/audit-screen';

export default function AuditRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AuditScreen key={id} id={id} />;
}
