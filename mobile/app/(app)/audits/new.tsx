import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AuditStartScreen } from '@/src/features/audits/audit-start-screen';

export default function NewAuditRoute(): ReactElement {
  const { branchId } = useLocalSearchParams<{ branchId?: string }>();
  return <AuditStartScreen branchId={branchId} />;
}
