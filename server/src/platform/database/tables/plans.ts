import type { Instant } from '@branchline/domain/core/time';
import type { ScheduleTemplate } from '@branchline/domain/plans/records';
import type { Editable, TableOf } from '../table';

declare module '../table' {
  interface Tables {
    scheduleTemplates: TableOf<ScheduleTemplate, 'branchIds' | 'target' | 'archived', 'target' | 'tasks'> & Editable;
    planTurns: TableOf<{ branchId: string; nextAt: Instant }>;
  }
}
