import { accountApi } from '@branchline/domain/accounts/api';
import { AUDITORS, hasRole } from '@branchline/domain/accounts/roles';
import { checklistApi } from '@branchline/domain/audits/api';
import { branchApi } from '@branchline/domain/branches/api';
import { LIMITS } from '@branchline/domain/core/limits';
import { clockApi, shiftApi } from '@branchline/domain/workforce/api';
import { prefetchRead } from '@/src/lib/api/use-read';
import { useSession } from '@/src/lib/session';

/** Fetches what forms and pickers need, so that they work offline before they have ever been opened. */
export async function readAhead(): Promise<void> {
  const role = useSession.getState().account?.user.role;
  if (!role) return;
  await Promise.all([
    prefetchRead(branchApi.directory),
    prefetchRead(accountApi.colleagues),
    prefetchRead(clockApi.state),
    prefetchRead(shiftApi.mine),
    hasRole({ role }, AUDITORS) && prefetchRead(checklistApi.list, { query: { limit: LIMITS.pageSize } }),
  ]);
}
