import fc from 'fast-check';
import { expect, test } from 'vitest';
import { editItem, gapIn, openDraft, submitBlock } from './draft';
import { failedCheck, judgePhoto, wantsReview, withFinding, withPhotos } from './photo-check';
import { ITEM_MARKS } from './records';
import { auditScore, severityOfWeight } from './score';

const draftOf = (texts: string[]) =>
  openDraft(
    { id: 'audit', branchId: 'branch', templateId: 'list', auditorId: 'me', startedAt: '2026-05-31T21:30:00.000Z' },
    {
      version: 1,
      name: 'Opening',
      type: 'opening',
      items: texts.map((text) => ({ id: text, text, requiresPhoto: text === 'Floor', weight: 1 })),
    },
    'Europe/Istanbul',
  );
const { items, date } = draftOf(['Floor', 'Fridge']);
const [floor, fridge] = [items[0]!, items[1]!];
const judged = (odds: Record<string, number>, among = items) =>
  judgePhoto(floor, among, (text) => Math.log(odds[text] ?? 1e-12));

test('the score is the passed share of the weight that is not n/a', () => {
  const marked = [
    { result: 'pass', weight: 5 },
    { result: 'fail', weight: 3 },
    { result: 'na', weight: 2 },
  ] as const;
  expect(auditScore(marked)).toBe(62.5);
  expect(auditScore(marked.slice(2))).toBe(100);
  expect([1, 2, 3, 4, 5].map(severityOfWeight)).toEqual([1, 1, 2, 2, 3]);
});

test('a score stays within 0 to 100, and is 100 exactly when nothing failed', () => {
  const item = fc.record({ result: fc.constantFrom(...ITEM_MARKS), weight: fc.integer({ min: 1, max: 5 }) });
  fc.assert(
    fc.property(fc.array(item), (marked) => {
      const score = auditScore(marked);
      return score >= 0 && score <= 100 && (score === 100) === marked.every(({ result }) => result !== 'fail');
    }),
    { seed: 1 },
  );
});

test("a draft is dated on the branch's calendar", () => expect(date).toBe('2026-06-01'));

test('an unmarked item or a missing photo blocks submitting, also on an n/a item', () => {
  expect(submitBlock(items)).toBe('Not submitted: 2 items need a mark and 1 item needs a photo');
  expect(gapIn(editItem(floor, { result: 'na' }))).toBe('Add a photo');
  expect(
    submitBlock([editItem(floor, { result: 'na', photoKeys: ['a'] }), editItem(fridge, { result: 'fail' })]),
  ).toBeNull();
});

test('anything but a match of at least 0.6 wants review', () => {
  expect(wantsReview({ match: 'match', confidence: 0.6 })).toBe(false);
  expect(wantsReview({ match: 'match', confidence: 0.5999 })).toBe(true);
  for (const match of ['unsure', 'mismatch', null] as const) expect(wantsReview({ match, confidence: 0.9 })).toBe(true);
});

test('a photo matches, is unclear, is unrelated or fits another item', () => {
  expect(judged({ Floor: 0.9, Fridge: 0.1 })).toMatchObject({ match: 'match', confidence: expect.closeTo(0.9) });
  expect(judged({ Floor: 0.4, 'a pet': 0.6 })).toMatchObject({ match: 'unsure', confidence: expect.closeTo(0.4) });
  expect(judged({ Floor: 0.02, Fridge: 0.08, 'a pet': 0.9 })).toMatchObject({ match: 'mismatch', betterItemId: null });
  expect(judged({ Floor: 0.1, Fridge: 0.9 })).toMatchObject({
    match: 'mismatch',
    betterItemId: 'Fridge',
    note: 'The photo fits item 2 better: Fridge',
  });
  expect(() => judged({ Floor: NaN })).toThrow('not a number');
});

test('a long checklist does not dilute confidence', () => {
  const long = draftOf(['Floor', ...Array.from({ length: 300 }, (_, at) => `Item ${at}`)]).items;
  const odds = Object.fromEntries(long.map(({ text }) => [text, text === 'Floor' ? 9 : 1]));
  expect(judged(odds, long).confidence).toBeCloseTo(0.9);
});

test('the worst check of an item shows, until its photo is removed', () => {
  let item = withPhotos(floor, ['good', 'failed', 'bad']);
  expect(item).toMatchObject({ aiMatch: null, needsReview: false });
  item = withFinding(item, ['good'], judged({ Floor: 1 }));
  item = withFinding(item, ['failed'], failedCheck('Not checked'));
  item = withFinding(item, ['bad'], judged({ 'a pet': 1 }));
  expect(item).toMatchObject({ aiMatch: 'mismatch', needsReview: true });
  expect(withPhotos(item, ['good', 'failed'])).toMatchObject({ aiMatch: null, aiConfidence: null, needsReview: true });
  expect(withPhotos(item, ['good'])).toMatchObject({ aiMatch: 'match', needsReview: false });
});
