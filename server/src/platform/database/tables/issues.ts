import type { Instant } from '@branchline/domain/core/time';
import type { Issue } from '@branchline/domain/issues/records';
import type { Editable, TableOf } from '../table';

declare module '../table' {
  interface Tables {
    issues: TableOf<Issue, 'description' | 'photoKeys' | 'state' | 'moves', 'moves'> &
      Editable & { receivedAt: Instant };
  }
}
