import type { Organisation, User } from '@branchline/domain/accounts/records';
import type { Instant } from '@branchline/domain/core/time';
import type { Generated } from 'kysely';
import type { Editable, TableOf } from '../table';

declare module '../table' {
  interface Tables {
    serverSecrets: { name: string; value: string };
    organisations: Omit<TableOf<Organisation, 'demo'>, 'orgId'>;
    users: Omit<TableOf<User, 'branchIds' | 'pushTokens' | 'active'>, 'orgId'> &
      Editable & { orgId: string | null; passwordHash: string | null; createdAt: Instant };
    sessions: { id: string; userId: string; generation: Generated<number>; refreshedAt: Instant };
    writeReceipts: { userId: string; key: string; result: unknown; createdAt: Instant };
  }
}
