import { curriculumApi, moduleApi } from '@branchline/domain/training/api';
import type { Page } from '@playwright/test';
import { button, expect, expectAccessible, field, shown, snap, test } from './support/journey';

const QUIZ = ['Wash for 20 seconds?', 'Use soap?', 'Dry with a paper towel?', 'Cover cuts?', 'Take rings off?'].map(
  (q) => ({ q, options: ['Yes', 'No'], answer: 0 }),
);

async function answer(page: Page, labels: string[]): Promise<void> {
  for (const [at, name] of labels.entries()) {
    await page
      .getByRole('radiogroup', { name: `Question ${at + 1}` })
      .getByRole('radio', { name })
      .click();
  }
  await button(page, 'Submit answers').click();
}

/** A second of real video, recorded from a canvas. */
async function recordVideo(page: Page): Promise<Buffer> {
  const bytes = await page.evaluate(async () => {
    const canvas = document.createElement('canvas');
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
    const recorded = new Promise<Blob>((done) => (recorder.ondataavailable = ({ data }) => done(data)));
    const pen = canvas.getContext('2d')!;
    recorder.start();
    for (let frame = 0; frame < 20; frame += 1) {
      pen.fillStyle = `hsl(${200 + frame}, 70%, 50%)`;
      pen.fillRect(0, 0, canvas.width, canvas.height);
      await new Promise((done) => setTimeout(done, 50));
    }
    recorder.stop();
    return [...new Uint8Array(await (await recorded).arrayBuffer())];
  });
  return Buffer.from(bytes);
}

test('Check 10: four of five right passes a module, and the curriculum moves on', async ({ open, franchise }) => {
  const branch = await franchise.addBranch();
  const staff = await franchise.addPerson('staff', [branch], 'Deniz Kaya');
  const body = '# Clean hands\n\nWash **before** you touch food.\n\n1. Wet\n2. Soap\n\n<b>raw</b> [trap](javascript:x)';
  const moduleIds = [];
  for (const title of ['Hand hygiene', 'Allergens']) {
    const module = { title, kind: 'theory' as const, body, quiz: QUIZ, passMark: 70 };
    moduleIds.push((await franchise.hq.call(moduleApi.create, { body: module })).id);
  }
  await franchise.hq.call(curriculumApi.create, { body: { role: 'staff', moduleIds } });
  const manager = await open(await franchise.addPerson('manager', [branch]), '/training', { screen: 'small' });
  await manager.getByRole('tab', { name: 'Learners' }).click();

  const page = await open(staff, '/training');
  await expect(shown(page, '0 of 2 passed')).toBeVisible();
  await button(page, 'Take the next module').click();
  await expect(page.getByRole('heading', { name: 'Clean hands' })).toBeVisible();
  await expect(shown(page, '<b>raw</b> [trap](javascript:x)')).toBeVisible();
  await snap(page, 'lesson');
  await answer(page, ['Yes']);
  await expect(shown(page, 'Answer question 2 first')).toBeVisible();
  await answer(page, ['Yes', 'Yes', 'Yes', 'No', 'No']);
  await expect(shown(page, 'Not passed: 3 of 5 right (60%)')).toBeVisible();
  await answer(page, ['Yes', 'Yes', 'Yes', 'Yes', 'No']);
  await expect(shown(page, 'Passed: 4 of 5 right (80%)')).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'quiz');
  await button(page, 'Back to training').click();
  await expect(shown(page, '1 of 2 passed')).toBeVisible();
  await snap(page, 'course');

  await expect(shown(manager, '1 of 2 passed')).toBeVisible();
  await expectAccessible(manager);
  await snap(manager, 'learners');
  await button(manager, /Deniz Kaya/).click();
  await expect(shown(manager, 'Best score 80%')).toBeVisible();
});

test('HQ uploads a video module and puts it in a curriculum, and a learner plays it', async ({ open, franchise }) => {
  const page = await open(franchise.hq, '/training');
  const video = await recordVideo(page);
  await button(page, 'Add a module').click();
  await field(page, 'Title').fill('Making a flat white');
  await page.getByRole('radio', { name: 'Video' }).click();
  await button(page, 'Save module').click();
  await expect(shown(page, 'Upload a video')).toBeVisible();
  await expect(shown(page, 'Choose the right answer')).toBeVisible();

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a video').click();
  await (await chooser).setFiles({ name: 'coffee.webm', mimeType: 'video/webm', buffer: video });
  await expect(button(page, 'Replace the video')).toBeVisible();
  await field(page, 'Text under the video (optional)').fill('## Milk\n\nSteam it to **60 °C**.');
  await page.getByRole('tab', { name: 'Preview' }).click();
  await expect(page.getByRole('heading', { name: 'Milk' })).toBeVisible();
  await snap(page, 'module-form');
  await field(page, 'Question').fill('How hot is the milk?');
  await field(page, 'Option A').fill('90 °C');
  await field(page, 'Option B').fill('60 °C');
  await page.getByRole('radio', { name: 'B', exact: true }).click();
  await field(page, 'Pass mark (%)').fill('100');
  await expectAccessible(page);
  await snap(page, 'module-quiz');
  await button(page, 'Save module').click();
  await expect(shown(page, 'Video · 1 question · Pass mark 100%')).toBeVisible();
  await snap(page, 'modules');

  await page.getByRole('tab', { name: 'Curricula' }).click();
  await button(page, /^Staff/).click();
  await button(page, /^Modules:/).click();
  await page.getByRole('checkbox', { name: 'Making a flat white' }).click();
  await button(page, 'Done').click();
  await snap(page, 'curriculum');
  await button(page, 'Save curriculum').click();
  await expect(shown(page, '1 module')).toBeVisible();
  await snap(page, 'curricula');

  const staff = await franchise.addPerson('staff', [await franchise.addBranch()]);
  const learner = await open(staff, '/training', { screen: 'desktop' });
  await button(learner, /Making a flat white/).click();
  const player = learner.locator('video[src]');
  await player.evaluate((element: HTMLVideoElement) => element.play());
  await expect.poll(() => player.evaluate((element: HTMLVideoElement) => element.currentTime)).toBeGreaterThan(0.2);
  await snap(learner, 'video');
});
