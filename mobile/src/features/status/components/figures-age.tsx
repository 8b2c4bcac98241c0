import { formatAge } from '@branchline/domain/core/format';
import type { ReactElement } from 'react';
import { Words } from '@/components/ui/words';
import { useNow } from '@/hooks/use-now';
import { useOnline } from '@/src/lib/api/connectivity';

/** Offline, says how old the figures on the screen are. */
export function FiguresAge({ updatedAt }: { updatedAt: number }): ReactElement | null {
  const now = useNow();
  if (useOnline() || updatedAt === 0) return null;
  return (
    <Words variant="captionStrong" tone="caution" centred>
      These figures are {formatAge(Date.parse(now) - updatedAt)} old
    </Words>
  );
}
