import { countOf } from '../core/text';
import { addDays, mondayOf, wallClock, type CalendarDate, type Instant } from '../core/time';
import { explainChange, shownChange } from './change';
import { medianOf, type League } from './league';
import { rankedValue, type Result } from './score';
import type { ScoreSettings } from './settings';
import { changeSentence, formatChange, formatScore } from './wording';

interface BranchWeek {
  name: string;
  current: Result;
  previous: Result;
}

interface Digest {
  title: string;
  body: string;
}

const SENT_AT_HOUR = 7;

/** The latest Monday whose morning has come in a time zone. */
export function digestMonday(now: Instant, timeZone: string): CalendarDate {
  const { date, hour } = wallClock(now, timeZone);
  return mondayOf(hour < SENT_AT_HOUR ? addDays(date, -1) : date);
}

/** Null for a week with nothing to score. */
export function branchDigest(
  { name, current, previous }: BranchWeek,
  settings: ScoreSettings,
  league: League,
): Digest | null {
  if (current.score === null) return null;
  const change = explainChange(current, previous, settings.weights);
  const rank = league.rankOf(rankedValue(current, 'score'));
  const sentences = [
    change ? changeSentence(change) : 'There is no earlier week to compare with',
    ...(rank !== null && league.size > 1 ? [`Ranked ${rank} of ${league.size}`] : []),
  ];
  return { title: `${name} scored ${formatScore(current.score)} last week`, body: `${sentences.join('. ')}.` };
}

export function networkDigest(branches: readonly BranchWeek[]): Digest | null {
  const scores = branches.flatMap(({ current }) => current.score ?? []);
  if (scores.length === 0) return null;
  const moves = branches
    .map(({ name, current, previous }) => ({
      name,
      points: shownChange(rankedValue(current, 'score'), rankedValue(previous, 'score')) ?? 0,
    }))
    .sort((a, b) => b.points - a.points);
  const [riser, faller] = [moves[0], moves.at(-1)];
  const sentences = [
    `${countOf(scores.length, 'branch', 'branches')} scored`,
    riser && riser.points > 0 && `Biggest rise: ${riser.name} ${formatChange(riser.points)}`,
    faller && faller.points < 0 && `Biggest fall: ${faller.name} ${formatChange(faller.points)}`,
  ];
  return {
    title: `Your branches’ median score last week was ${formatScore(medianOf(scores))}`,
    body: `${sentences.filter(Boolean).join('. ')}.`,
  };
}
