import { auditApi, checklistApi } from '@branchline/domain/audits/api';
import type { ItemInput } from '@branchline/domain/audits/checklist';
import type { ItemEdit } from '@branchline/domain/audits/draft';
import type { AuditItemResult, AuditReport, ChecklistTemplate } from '@branchline/domain/audits/records';
import type { Branch } from '@branchline/domain/branches/records';
import type { Franchise, Person } from './franchise';

export const THREE_ITEMS: ItemInput[] = [
  { text: 'Floor is clean', weight: 5, requiresPhoto: true },
  { text: 'Fridge is at 5 °C or below', weight: 3 },
  { text: 'Terrace is set up', weight: 2 },
];

export interface AuditSetting {
  branch: Branch;
  auditor: Person;
  manager: Person;
  checklist: ChecklistTemplate;
}

export async function auditSetting(franchise: Franchise, items = THREE_ITEMS): Promise<AuditSetting> {
  const branch = await franchise.addBranch();
  return {
    branch,
    auditor: await franchise.addPerson('auditor', [branch], 'Ada Yılmaz'),
    manager: await franchise.addPerson('manager', [branch]),
    checklist: await franchise.hq.call(checklistApi.create, {
      body: { name: 'Opening check', type: 'opening', items },
    }),
  };
}

export interface TestDraft extends AuditSetting {
  params: { id: string };
  mark: (position: number, edit: ItemEdit & { editedAt?: string }) => Promise<AuditItemResult>;
  read: () => Promise<AuditReport>;
  submit: () => Promise<AuditReport>;
}

/** A draft, with the calls that its auditor makes. */
export async function startedAudit(franchise: Franchise, items = THREE_ITEMS): Promise<TestDraft> {
  const setting = await auditSetting(franchise, items);
  const { auditor, branch, checklist } = setting;
  const { id } = await auditor.call(auditApi.start, { body: { branchId: branch.id, templateId: checklist.id } });
  return {
    ...setting,
    params: { id },
    mark: (position, body) =>
      auditor.call(auditApi.mark, { params: { id, itemId: checklist.items[position]?.id ?? '' }, body }),
    read: () => auditor.call(auditApi.read, { params: { id } }),
    submit: () => auditor.call(auditApi.submit, { params: { id } }),
  };
}
