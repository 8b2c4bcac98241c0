import type { NotificationRecord } from '@branchline/domain/alerts/records';
import type { TableOf } from '../table';

declare module '../table' {
  interface Tables {
    notifications: TableOf<NotificationRecord, 'read'> & { onceKey: string | null };
  }
}
