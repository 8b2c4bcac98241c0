import { sumOf } from '../core/collections';
import { PARTS, type Part } from './measure';
import { sharesOf, type Result } from './score';
import type { ScoreSettings } from './settings';

export interface ChangeLine {
  /** `mix` is the remainder, when the periods measured different parts. */
  cause: Part | 'mix';
  points: number;
  /** `points` to one decimal, rounded so that the lines add up to the change as shown. */
  shown: number;
}

export interface Change {
  points: number;
  shown: number;
  /** Largest first. */
  lines: ChangeLine[];
}

const NOTHING = 1e-9;

export const tenths = (value: number): number => Math.round(value * 10);

export const toOneDecimal = (value: number | null): number | null => (value === null ? null : tenths(value) / 10);

/** The difference between two figures as they are shown, to one decimal. */
export const shownChange = (now: number | null, before: number | null): number | null =>
  now === null || before === null ? null : (tenths(now) - tenths(before)) / 10;

/** Rounds each line, then moves the last tenths onto the lines that rounding wronged most. */
function roundTogether(lines: Omit<ChangeLine, 'shown'>[], total: number): ChangeLine[] {
  const rounded = lines.map((line) => ({ ...line, shown: tenths(line.points) }));
  const moved = rounded.filter((line) => Math.abs(line.points) > NOTHING);
  const gap = tenths(total) - sumOf(rounded, (line) => line.shown);
  const step = Math.sign(gap);
  const owed = (line: ChangeLine): number => step * (line.points * 10 - line.shown);
  for (let left = Math.abs(gap); left > 0; left -= 1) {
    const [line] = (moved.length > 0 ? moved : rounded).sort((a, b) => owed(b) - owed(a));
    if (line) line.shown += step;
  }
  return rounded.map((line) => ({ ...line, shown: line.shown / 10 || 0 }));
}

/** A part measured in both periods contributes its current share of the weights times its change in value. */
export function explainChange(now: Result, before: Result, weights: ScoreSettings['weights']): Change | null {
  if (now.score === null || before.score === null) return null;
  const shares = sharesOf(now.parts, weights);
  const lines: Omit<ChangeLine, 'shown'>[] = PARTS.flatMap((cause) => {
    const [value, previous] = [now.parts[cause], before.parts[cause]];
    const isCompared = value !== null && previous !== null && weights[cause] > 0;
    return isCompared ? { cause, points: shares[cause] * (value - previous) } : [];
  });
  const points = now.score - before.score;
  const remainder = points - sumOf(lines, (line) => line.points);
  if (Math.abs(remainder) > NOTHING) lines.push({ cause: 'mix', points: remainder });
  const shown = shownChange(now.score, before.score) ?? 0;
  return { points, shown, lines: roundTogether(lines, shown).sort((a, b) => Math.abs(b.shown) - Math.abs(a.shown)) };
}
