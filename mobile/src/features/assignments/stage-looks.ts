import type { AssignmentEntry } from '@branchline/domain/assignments/records';
import { isWaiting } from '@branchline/domain/assignments/rules';
import { unfinishedOf, type Stage } from '@branchline/domain/assignments/stages';
import type { Tint } from '@/src/lib/theme';

export const STAGE_TINTS: Record<Stage, Tint> = {
  blocked: 'bad',
  overdue: 'bad',
  awaitingApproval: 'accent',
  notSeen: 'neutral',
  seen: 'neutral',
  inProgress: 'accent',
  doneLate: 'caution',
  doneOnTime: 'good',
  excused: 'neutral',
  cancelled: 'neutral',
};

/** Made on this device, and not yet taken by the server. */
export const isUnsynced = ({ sentAt, sendAt }: AssignmentEntry): boolean => sentAt === null && sendAt === null;

/** Where a whole assignment stands, in a word. */
export function standingOf(assignment: AssignmentEntry): { label: string; tone: Tint } {
  const { counts, repeat } = assignment;
  if (assignment.cancelledAt) return { label: 'Cancelled', tone: 'neutral' };
  if (isUnsynced(assignment)) return { label: 'Waiting to sync', tone: 'caution' };
  if (isWaiting(assignment)) return { label: 'Scheduled', tone: 'accent' };
  if (assignment.paused) return { label: 'Paused', tone: 'caution' };
  if (repeat) return { label: 'Repeats', tone: 'accent' };
  if (counts.overdue > 0) return { label: 'Overdue', tone: 'bad' };
  if (unfinishedOf(counts) > 0) return { label: 'Open', tone: 'accent' };
  return counts.awaitingApproval > 0 ? { label: 'To approve', tone: 'accent' } : { label: 'Finished', tone: 'good' };
}
