import type { Instant } from './time';

/** When each field of a record was last edited, by the editing device's clock. */
export type EditTimes = Record<string, Instant>;

/** Last write wins, field by field: keeps the fields of a patch that no later edit has already set. */
export function winningFields<Patch extends object>(
  edited: EditTimes,
  patch: Patch,
  editedAt: Instant,
): { changes: Partial<Patch>; edited: EditTimes } {
  const winners = Object.entries(patch).filter(
    ([field, value]) => value !== undefined && (edited[field] ?? '') <= editedAt,
  );
  return {
    changes: Object.fromEntries(winners) as Partial<Patch>,
    edited: { ...edited, ...Object.fromEntries(winners.map(([field]) => [field, editedAt])) },
  };
}
