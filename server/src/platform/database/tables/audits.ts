import type { Audit, AuditItemResult, ChecklistTemplate } from '@branchline/domain/audits/records';
import type { Instant } from '@branchline/domain/core/time';
import type { Editable, TableOf } from '../table';

type ChecklistVersion = Pick<ChecklistTemplate, 'version' | 'name' | 'type' | 'items'> & { templateId: string };

declare module '../table' {
  interface Tables {
    checklistTemplates: TableOf<ChecklistTemplate, 'version' | 'archived', 'items'> & Editable;
    checklistVersions: TableOf<ChecklistVersion, never, 'items'>;
    audits: TableOf<Audit, 'state' | 'allNa'> & { receivedAt: Instant };
    auditItems: TableOf<AuditItemResult, 'note' | 'photoKeys' | 'needsReview'> & Editable;
  }
}
