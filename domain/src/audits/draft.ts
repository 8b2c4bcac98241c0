import type { Actor } from '../accounts/roles';
import { countOf } from '../core/text';
import { localDate, type Instant } from '../core/time';
import { withPhotos } from './photo-check';
import type { Audit, AuditItemResult, AuditReport, ChecklistTemplate } from './records';
import { auditScore, isAllNa } from './score';

// The life of an audit. The server saves these results, and the phone shows them while offline.

export type ChecklistVersion = Pick<ChecklistTemplate, 'version' | 'name' | 'type' | 'items'>;
export type ItemEdit = Partial<Pick<AuditItemResult, 'result' | 'note' | 'photoKeys'>>;

export function openDraft(
  start: Pick<Audit, 'id' | 'branchId' | 'templateId' | 'auditorId' | 'startedAt'>,
  checklist: ChecklistVersion,
  timeZone: string,
): AuditReport {
  return {
    ...start,
    templateVersion: checklist.version,
    templateName: checklist.name,
    type: checklist.type,
    submittedAt: null,
    date: localDate(start.startedAt, timeZone),
    state: 'draft',
    score: null,
    allNa: false,
    issues: [],
    items: checklist.items.map(({ id, ...item }, position) => ({
      ...item,
      auditId: start.id,
      itemId: id,
      position,
      result: null,
      note: '',
      photoKeys: [],
      checks: [],
      aiMatch: null,
      aiConfidence: null,
      aiNote: null,
      needsReview: false,
    })),
  };
}

/** A draft is its auditor's. HQ can finish or discard one that was left behind. */
export const mayWorkOn = (actor: Pick<Actor, 'id' | 'role'>, audit: Pick<Audit, 'auditorId'>): boolean =>
  actor.role === 'hq_admin' || (actor.role === 'auditor' && actor.id === audit.auditorId);

export function editItem(item: AuditItemResult, edit: ItemEdit): AuditItemResult {
  const { result = item.result, note = item.note, photoKeys } = edit;
  const marked = { ...item, result, note };
  return photoKeys ? withPhotos(marked, photoKeys) : marked;
}

type Gapped = Pick<AuditItemResult, 'result' | 'requiresPhoto' | 'photoKeys'>;

const isUnmarked = (item: Gapped): boolean => item.result === null;
const lacksPhoto = (item: Gapped): boolean => item.requiresPhoto && item.photoKeys.length === 0;

/** What this item still needs before the audit can be submitted. */
export function gapIn(item: Gapped): string | null {
  if (isUnmarked(item)) return lacksPhoto(item) ? 'Mark this item and add a photo' : 'Mark this item';
  return lacksPhoto(item) ? 'Add a photo' : null;
}

/** Why these items cannot be submitted yet. */
export function submitBlock(items: readonly Gapped[]): string | null {
  const [unmarked, photos] = [items.filter(isUnmarked).length, items.filter(lacksPhoto).length];
  const gaps = [
    unmarked > 0 && `${countOf(unmarked, 'item needs', 'items need')} a mark`,
    photos > 0 && `${countOf(photos, 'item needs', 'items need')} a photo`,
  ].filter(Boolean);
  return gaps.length > 0 ? `Not submitted: ${gaps.join(' and ')}` : null;
}

/** The fields that submitting sets. */
export const submission = (
  items: readonly AuditItemResult[],
  submittedAt: Instant,
  timeZone: string,
): Pick<Audit, 'state' | 'submittedAt' | 'date' | 'score' | 'allNa'> => ({
  state: 'submitted',
  submittedAt,
  date: localDate(submittedAt, timeZone),
  score: auditScore(items),
  allNa: isAllNa(items),
});
