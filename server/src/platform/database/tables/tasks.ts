import type { Instant } from '@branchline/domain/core/time';
import type { StoredTask, TaskEvent } from '@branchline/domain/tasks/records';
import type { GeneratedAlways } from 'kysely';
import type { Editable, TableOf } from '../table';

type Defaulted =
  | 'description'
  | 'priority'
  | 'steps'
  | 'referenceKeys'
  | 'proofRequired'
  | 'proofKeys'
  | 'approvalRequired'
  | 'lateBefore'
  | 'unscored';

declare module '../table' {
  interface Tables {
    tasks: TableOf<StoredTask, Defaulted, 'steps'> & Editable & { counted: GeneratedAlways<boolean> };
    taskEvents: TableOf<TaskEvent & { taskId: string; receivedAt: Instant }> & { position: GeneratedAlways<number> };
  }
}
