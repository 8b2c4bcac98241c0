import { addTime, HOUR } from '@branchline/domain/core/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startedAudit, THREE_ITEMS, type TestDraft } from '#testing/audits';
import { newFranchise } from '#testing/franchise';
import { uploadPhoto } from '#testing/media';
import { scriptPhotoCheck } from '#testing/scripted-checker';
import { serverForThisFile } from '#testing/vitest-server';

const server = await serverForThisFile();

async function photographed(): Promise<TestDraft> {
  const draft = await startedAudit(await newFranchise(server), THREE_ITEMS.slice(0, 1));
  await draft.mark(0, { result: 'pass', photoKeys: [await uploadPhoto(draft.auditor)] });
  return draft;
}
const expectItem = (draft: TestDraft, fields: object) =>
  vi.waitFor(async () => expect((await draft.read()).items[0]).toMatchObject(fields), 30_000);

/** Holds every check until the returned function is called. */
function slowCheck(): () => void {
  let finish = () => {};
  const finished = new Promise<void>((resolve) => (finish = resolve));
  onTestFinished(scriptPhotoCheck(server, () => finished.then(() => ({ 'Floor is clean': 0.4, 'a pet': 0.6 }))));
  onTestFinished(finish);
  return finish;
}

test('with no model an item goes to Review, and no confidence is made up', async () => {
  const aiNote = expect.stringContaining('no photo check model');
  await expectItem(await photographed(), { needsReview: true, aiMatch: null, aiConfidence: null, aiNote });
});

test('a failed check goes to Review', async () => {
  onTestFinished(scriptPhotoCheck(server, () => Promise.reject(new Error('Out of memory'))));
  await expectItem(await photographed(), { needsReview: true, aiNote: expect.stringContaining('failed') });
});

test("a slow check does not block submitting, and its finding leaves the auditor's mark alone", async () => {
  const finish = slowCheck();
  const draft = await photographed();
  expect(await draft.submit()).toMatchObject({ score: 100, items: [{ checks: [{ pending: true }] }] });
  finish();
  await expectItem(draft, { result: 'pass', aiMatch: 'unsure', aiConfidence: expect.closeTo(0.4), needsReview: true });
});

test('a check that never ends goes to Review after an hour', async () => {
  slowCheck();
  const draft = await photographed();
  await server.sweep();
  await expectItem(draft, { needsReview: false });
  server.setTime(addTime(server.services.now(), HOUR + 1000));
  await server.sweep();
  await expectItem(draft, { needsReview: true, aiConfidence: null, checks: [{ pending: false }] });
});
