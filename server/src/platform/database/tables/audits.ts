import type { ChecklistVersion } from '@branchline/domain/audits/draft';
import type { Audit, AuditItemResult, ChecklistTemplate } from '@branchline/domain/audits/records';
import type { Instant } from '@branchline/domain/core/time';
import type { Editable, TableOf } from '../table';

/** `checkingSince` is set while a photo waits for its check, so that a sweep finds checks that were lost. */
type ItemRow = AuditItemResult & { checkingSince: Instant | null };

declare module '../table' {
  interface Tables {
    checklistTemplates: TableOf<ChecklistTemplate, 'version' | 'archived', 'items'> & Editable;
    checklistVersions: TableOf<ChecklistVersion & { templateId: string }, never, 'items'>;
    audits: TableOf<Audit, 'state' | 'allNa'> & { receivedAt: Instant };
    auditItems: TableOf<ItemRow, 'note' | 'photoKeys' | 'needsReview' | 'checks' | 'checkingSince', 'checks'> &
      Editable;
  }
}
