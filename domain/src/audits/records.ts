import type { CalendarDate, Instant } from '../core/time';
import type { Issue } from '../issues/records';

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

export type PhotoMatch = 'match' | 'mismatch' | 'unsure';

/** What the model made of one photo. A finished check with no `match` could not be run. */
export interface PhotoCheck {
  photoKey: string;
  pending: boolean;
  match: PhotoMatch | null;
  /** How sure the model is that the photo shows its item, from 0 to 1. */
  confidence: number | null;
  note: string | null;
  /** Another item of the checklist that the photo fits better. */
  betterItemId: string | null;
}

export interface AuditItemResult extends Omit<ChecklistItem, 'id'> {
  auditId: string;
  itemId: string;
  position: number;
  result: ItemMark | null;
  note: string;
  photoKeys: string[];
  /** One for each photo. The `ai…` fields and `needsReview` show the worst of them. */
  checks: PhotoCheck[];
  aiMatch: PhotoMatch | null;
  aiConfidence: number | null;
  aiNote: string | null;
  needsReview: boolean;
}

export interface AuditReport extends Audit {
  items: AuditItemResult[];
  /** The issues that its failed items opened. */
  issues: Issue[];
}
