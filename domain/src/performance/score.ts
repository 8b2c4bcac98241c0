import { PARTS, type Metric, type Part } from './measure';
import { byPart, type ScoreSettings } from './settings';

/** `good` of `total` records. For audits, `good` is the sum of their scores over 100. */
export interface Count {
  good: number;
  total: number;
}
export type Tally = Record<Part, Count>;
export type PartValues = Record<Part, number | null>;
type Weights = ScoreSettings['weights'];

export interface Result {
  score: number | null;
  parts: PartValues;
  /** How many records stand behind the score. */
  records: number;
}

const FEWEST_RECORDS_TO_RANK = 5;
export const EMPTY_TALLY: Tally = byPart(() => ({ good: 0, total: 0 }));

export const percentOf = ({ good, total }: Count): number | null => (total === 0 ? null : (100 * good) / total);

export const addTallies = (a: Tally, b: Tally): Tally =>
  byPart((part) => ({ good: a[part].good + b[part].good, total: a[part].total + b[part].total }));

/** The mean of the parts that have a value, by weight. */
export function weightedMean(values: PartValues, weights: Weights): number | null {
  let sum = 0;
  let weight = 0;
  for (const part of PARTS) {
    const value = values[part];
    if (value === null) continue;
    sum += weights[part] * value;
    weight += weights[part];
  }
  return weight === 0 ? null : sum / weight;
}

/** Each part's share of the score, from 0 to 1. A part with no data has none. */
export function sharesOf(values: PartValues, weights: Weights): Record<Part, number> {
  const measured = PARTS.reduce((sum, part) => sum + (values[part] === null ? 0 : weights[part]), 0);
  return byPart((part) => (values[part] === null || measured === 0 ? 0 : weights[part] / measured));
}

export function resultOf(tally: Tally, weights: Weights): Result {
  const parts = byPart((part) => percentOf(tally[part]));
  const records = PARTS.reduce((sum, part) => sum + (weights[part] > 0 ? tally[part].total : 0), 0);
  return { score: weightedMean(parts, weights), parts, records };
}

export const valueOf = (result: Pick<Result, 'score' | 'parts'>, metric: Metric): number | null =>
  metric === 'score' ? result.score : result.parts[metric];

/** The value by which a branch is ranked; null when it has too few records to be. */
export const rankedValue = (result: Result, metric: Metric): number | null =>
  result.records < FEWEST_RECORDS_TO_RANK ? null : valueOf(result, metric);

/** The score's target is what a branch would score with every part exactly on target. */
export const targetOf = ({ targets, weights }: ScoreSettings, metric: Metric): number =>
  metric === 'score' ? (weightedMean(targets, weights) ?? 0) : targets[metric];
