import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/notice';
import { useOnline } from '@/src/lib/api/connectivity';

export function SyncBanner(): ReactElement | null {
  return useOnline() ? null : <Notice tone="caution" message="Offline – changes will sync" />;
}
