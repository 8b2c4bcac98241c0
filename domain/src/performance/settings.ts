import { object, type NumberSchema } from 'yup';
import { sumOf } from '../core/collections';
import { wholeNumber } from '../core/fields';
import { PARTS, type Part } from './measure';

export interface ScoreSettings {
  /** Relative: they need not add up to 100. A part with weight 0 is shown, but is not in the score. */
  weights: Record<Part, number>;
  /** What each part should reach, from 0 to 100. */
  targets: Record<Part, number>;
  /** Hours allowed to resolve an issue, by severity. */
  fixHours: { severity1: number; severity2: number; severity3: number };
}

export const DEFAULT_SETTINGS: ScoreSettings = {
  weights: { tasksOnTime: 35, auditScore: 30, issuesOnTime: 20, punctuality: 15 },
  targets: { tasksOnTime: 90, auditScore: 85, issuesOnTime: 80, punctuality: 90 },
  fixHours: { severity1: 168, severity2: 72, severity3: 24 },
};

export const byPart = <Value>(valueOf: (part: Part) => Value): Record<Part, Value> => ({
  tasksOnTime: valueOf('tasksOnTime'),
  auditScore: valueOf('auditScore'),
  issuesOnTime: valueOf('issuesOnTime'),
  punctuality: valueOf('punctuality'),
});

const needed = (min: number, max: number): NumberSchema<number> => wholeNumber(min, max).required('Enter a number');
const hours = needed(1, 24 * 90);

export const settingsShape = {
  weights: object(byPart(() => needed(0, 100))).test({
    message: 'Give at least one part a weight above 0',
    skipAbsent: true,
    test: (weights) => sumOf(PARTS, (part) => weights[part]) !== 0,
  }),
  targets: object(byPart(() => needed(0, 100))),
  fixHours: object({ severity1: hours, severity2: hours, severity3: hours }),
};
