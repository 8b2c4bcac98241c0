import { sumOf } from '../core/collections';
import type { AuditItemResult } from './records';

type Marked = Pick<AuditItemResult, 'result' | 'weight'>;

/** The passed share of the weight that is not n/a, from 0 to 100 and unrounded. All n/a scores 100. */
export function auditScore(items: readonly Marked[]): number {
  const counted = sumOf(items, (item) => (item.result === 'na' ? 0 : item.weight));
  const passed = sumOf(items, (item) => (item.result === 'pass' ? item.weight : 0));
  return counted === 0 ? 100 : (100 * passed) / counted;
}

export const isAllNa = (items: readonly Marked[]): boolean => items.every((item) => item.result === 'na');

/** The severity of the issue that a failed item of this weight opens. */
export const severityOfWeight = (weight: number): number => Math.ceil(weight / 2);
