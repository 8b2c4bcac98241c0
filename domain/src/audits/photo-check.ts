import { distinct, sumOf } from '../core/collections';
import type { AuditItemResult, PhotoCheck } from './records';

const REVIEW_BELOW = 0.6;
const MISMATCH_BELOW = 0.2;

/** Lets the model say "none of these": without them every photo would have to be some item. */
const UNRELATED_DESCRIPTIONS = [
  'a blank, dark or blurred picture',
  'a selfie',
  'a pet',
  'a landscape',
  'a car on a road',
  'a screenshot of a phone',
];

type Described = Pick<AuditItemResult, 'itemId' | 'position' | 'text'>;
export type Finding = Omit<PhotoCheck, 'photoKey' | 'pending'>;

const openingOf = (text: string): string => text.replace(/^(.{80}).+/su, '$1…');

/** Everything that a photo of this checklist is compared with. */
export const descriptionsFor = (items: readonly Described[]): string[] =>
  distinct([...items.map((item) => item.text), ...UNRELATED_DESCRIPTIONS]);

/**
 * Turns the model's logit for each description into a finding about one item. Only the strongest other item
 * competes with it, so that confidence does not sink as a checklist grows.
 */
export function judgePhoto(own: Described, items: readonly Described[], logitOf: (text: string) => number): Finding {
  const [rival] = items.filter(({ text }) => text !== own.text).sort((a, b) => logitOf(b.text) - logitOf(a.text));
  const logits = descriptionsFor(rival ? [own, rival] : [own]).map(logitOf);
  if (!logits.every(Number.isFinite)) throw new Error('The model gave a score that is not a number');
  const top = Math.max(...logits);
  const confidence = Math.exp(logitOf(own.text) - top) / sumOf(logits, (logit) => Math.exp(logit - top));
  const finding = { confidence, betterItemId: null };
  if (confidence >= REVIEW_BELOW) return { ...finding, match: 'match', note: 'The photo appears to show this item.' };

  const isBeaten = logitOf(own.text) < top;
  const match = isBeaten && confidence < MISMATCH_BELOW ? 'mismatch' : 'unsure';
  if (isBeaten && rival && logitOf(rival.text) === top) {
    const note = `The photo fits item ${rival.position + 1} better: ${openingOf(rival.text)}`;
    return { match, confidence, note, betterItemId: rival.itemId };
  }
  const note =
    match === 'mismatch' ? 'The photo does not appear to show this item.' : 'It is unclear what the photo shows.';
  return { ...finding, match, note };
}

/** A check that could not be run has no verdict and no confidence. */
export const failedCheck = (note: string | null): Finding => ({
  match: null,
  confidence: null,
  note,
  betterItemId: null,
});

export const wantsReview = ({ match, confidence }: Pick<PhotoCheck, 'match' | 'confidence'>): boolean =>
  match !== 'match' || (confidence ?? 0) < REVIEW_BELOW;

const WORST_FIRST: PhotoCheck['match'][] = ['mismatch', 'unsure', null, 'match'];

/** The item with these checks, showing the worst of those that have finished. */
function withChecks(item: AuditItemResult, checks: PhotoCheck[]): AuditItemResult {
  const [worst] = checks
    .filter((check) => !check.pending)
    .sort(
      (a, b) =>
        WORST_FIRST.indexOf(a.match) - WORST_FIRST.indexOf(b.match) || (a.confidence ?? 0) - (b.confidence ?? 0),
    );
  return {
    ...item,
    checks,
    aiMatch: worst?.match ?? null,
    aiConfidence: worst?.confidence ?? null,
    aiNote: worst?.note ?? null,
    needsReview: worst !== undefined && wantsReview(worst),
  };
}

/** Photos that stay keep their checks; new ones wait for theirs. */
export function withPhotos(item: AuditItemResult, keys: readonly string[]): AuditItemResult {
  const photoKeys = distinct(keys);
  const checks = photoKeys.map(
    (photoKey) =>
      item.checks.find((check) => check.photoKey === photoKey) ?? { ...failedCheck(null), photoKey, pending: true },
  );
  return withChecks({ ...item, photoKeys }, checks);
}

/** Finishes the pending checks of these photos. */
export const withFinding = (item: AuditItemResult, photoKeys: readonly string[], finding: Finding): AuditItemResult =>
  withChecks(
    item,
    item.checks.map((check) =>
      check.pending && photoKeys.includes(check.photoKey) ? { ...check, ...finding, pending: false } : check,
    ),
  );

export const pendingPhotos = (item: Pick<AuditItemResult, 'checks'>): string[] =>
  item.checks.filter((check) => check.pending).map((check) => check.photoKey);
