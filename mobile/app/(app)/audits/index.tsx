import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AuditListScreen } from '@/src/features/audits/audit-list-screen';

export default function AuditsRoute(): ReactElement {
  const { branchId } = useLocalSearchParams<{ branchId?: string }>();
  return <AuditListScreen branchId={branchId} />;
}
