import type { Assignment } from '@branchline/domain/assignments/records';
import type { Instant } from '@branchline/domain/core/time';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Editable, TableOf } from '../table';

type Defaulted =
  | 'description'
  | 'steps'
  | 'priority'
  | 'referenceKeys'
  | 'proofRequired'
  | 'approvalRequired'
  | 'toManager'
  | 'moves'
  | 'paused'
  | 'timeZone';

declare module '../table' {
  interface Tables {
    assignments: TableOf<Assignment, Defaulted, 'target' | 'due' | 'moves' | 'repeat' | 'measure'> &
      Editable & {
        /** The folded title, for searching and sorting. */
        searchText: Generated<string>;
        dueKey: GeneratedAlways<string>;
      };
    taskChases: TableOf<{ taskId: string; dueAt: Instant; rungsTold: number; nextAt: Instant | null }>;
  }
}
