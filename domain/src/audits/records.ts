import type { CalendarDate, Instant } from '../core/time';

export const CHECKLIST_TYPES = ['opening', 'general'] as const;
export type ChecklistType = (typeof CHECKLIST_TYPES)[number];
export const ITEM_MARKS = ['pass', 'fail', 'na'] as const;
export type ItemMark = (typeof ITEM_MARKS)[number];

export interface ChecklistItem {
  id: string;
  text: string;
  requiresPhoto: boolean;
  weight: number;
}

export interface ChecklistTemplate {
  id: string;
  orgId: string;
  name: string;
  type: ChecklistType;
  version: number;
  items: ChecklistItem[];
  archived: boolean;
  createdAt: Instant;
}

export interface Audit {
  id: string;
  branchId: string;
  templateId: string;
  templateVersion: number;
  templateName: string;
  type: ChecklistType;
  auditorId: string;
  startedAt: Instant;
  submittedAt: Instant | null;
  /** The branch's date of `submittedAt`, or of `startedAt` in a draft. */
  date: CalendarDate;
  state: 'draft' | 'submitted';
  score: number | null;
  /** Every item was n/a: the score is 100, but the branch score leaves it out. */
  allNa: boolean;
}

export interface AuditItemResult extends Omit<ChecklistItem, 'id'> {
  auditId: string;
  itemId: string;
  position: number;
  result: ItemMark | null;
  note: string;
  photoKeys: string[];
  aiMatch: 'match' | 'mismatch' | 'unsure' | null;
  aiConfidence: number | null;
  aiNote: string | null;
  needsReview: boolean;
}
