import type { Organisation, User } from '@branchline/domain/accounts/records';
import type { Instant } from '@branchline/domain/core/time';
import type { Invite } from '@branchline/domain/people/records';
import type { Generated } from 'kysely';
import type { Editable, TableOf } from '../table';

declare module '../table' {
  interface Tables {
    serverSecrets: { name: string; value: string };
    organisations: Omit<TableOf<Organisation, 'demo'>, 'orgId'>;
    users: Omit<TableOf<User, 'branchIds' | 'pushTokens' | 'active'>, 'orgId'> &
      Editable & {
        orgId: string | null;
        emailProven: Generated<boolean>;
        passwordHash: string | null;
        createdAt: Instant;
      };
    sessions: {
      id: string;
      userId: string;
      generation: Generated<number>;
      pushToken: string | null;
      refreshedAt: Instant;
    };
    signOnLinks: { issuer: string; subject: string; userId: string };
    accountAttempts: { email: string; source: string; at: Instant };
    /** Only the token of the current `generation` works, so sending an invite again ends its earlier link. */
    invites: TableOf<Invite, 'state'> & { generation: Generated<number> };
    writeReceipts: { userId: string; key: string; result: unknown; createdAt: Instant };
  }
}
