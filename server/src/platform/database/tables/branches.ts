import type { Branch } from '@branchline/domain/branches/records';
import type { Editable, TableOf } from '../table';

declare module '../table' {
  interface Tables {
    branches: Editable &
      TableOf<
        Branch,
        'addressText' | 'tags' | 'closures' | 'status' | 'archived',
        'hours' | 'closures' | 'handSet' | 'handSetAttention'
      >;
  }
}
