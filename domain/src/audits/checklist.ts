import type { InferType } from 'yup';
import { derivedId } from '../core/ids';
import type { checklistItemSchema } from './api';
import type { ChecklistItem, ChecklistType } from './records';

export type ItemInput = InferType<typeof checklistItemSchema>;

export const CHECKLIST_TYPE_NAMES: Record<ChecklistType, string> = { opening: 'Opening', general: 'General' };

/** Fills in what a caller may leave out. `seed` must differ between saves, so that a new id never meets an old one. */
export const completeItems = (items: readonly ItemInput[], seed: string): ChecklistItem[] =>
  items.map(({ id, text, requiresPhoto = false, weight }, position) => ({
    id: id ?? derivedId(seed, position),
    text,
    requiresPhoto,
    weight,
  }));
