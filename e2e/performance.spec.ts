import { readFile } from 'node:fs/promises';
import { assignmentApi } from '@branchline/domain/assignments/api';
import type { Page } from '@playwright/test';
import { PLANTED } from '#server/features/demo/planted';
import { enterDemo } from '#testing/demo';
import { scoreRecords } from '#testing/score-records';
import { button, expect, expectAccessible, field, shown, snap, test } from './support/journey';

const panel = (page: Page, id: string) => page.getByTestId(id).filter({ visible: true });

async function download(page: Page, action: string): Promise<string> {
  await button(page, 'More actions').click();
  const [file] = await Promise.all([page.waitForEvent('download'), page.getByRole('button', { name: action }).click()]);
  return readFile(await file.path(), 'utf8');
}

test('a manager learns how the branch is doing, traces it to records, and acts on a finding', async ({
  open,
  server,
}) => {
  const page = await open(await enterDemo(server, 'manager'), '/performance');
  await expect(panel(page, 'score')).toContainText(/Rank\d+ of 40/);
  await expect(panel(page, 'change')).toContainText(/(Up|Down) \d|No change/);
  await snap(page, 'performance-scorecard');
  await expectAccessible(page);

  const caption = panel(page, 'score').getByText(/^7 days to/);
  const latest = await caption.innerText();
  await page.getByRole('img', { name: /^Score trend/ }).click({ position: { x: 60, y: 50 } });
  await expect(caption).not.toHaveText(latest);
  await button(page, 'How is this worked out?').click();
  await expect(shown(page, /\d+ of \d+ tasks were finished by their due time/)).toBeVisible();
  await snap(page, 'performance-workings');
  await button(page, 'Close').click();

  const lateTasks = await panel(page, 'tasksOnTime')
    .getByText(/late tasks/)
    .innerText();
  await panel(page, 'tasksOnTime').click();
  await expect(page.getByRole('heading', { name: lateTasks })).toBeVisible();
  await snap(page, 'performance-records');
  await expectAccessible(page);
  await button(page, 'Back').click();

  await panel(page, 'findings').scrollIntoViewIfNeeded();
  await snap(page, 'performance-findings');
  await button(page, 'See the hours').click();
  await expect(panel(page, 'hour')).toContainText('Saturday');
  await page.getByRole('tab', { name: 'Per person rostered' }).click();
  await snap(page, 'performance-staffing');
  await page.getByRole('img', { name: /by weekday and hour/ }).click({ position: { x: 50, y: 30 } });
  await expect(panel(page, 'hour')).toContainText('Monday 07:00');
  await expectAccessible(page);
  await button(page, 'Back').click();

  await page.getByRole('button', { name: /^The team/ }).click();
  await expect(shown(page, 'Late clock-ins')).toBeVisible();
  await snap(page, 'performance-team');
  await button(page, 'Back').click();
  expect(await download(page, 'Share report')).toContain(PLANTED.missedTask.title);

  const finding = panel(page, 'findings').getByTestId('finding').filter({ hasText: PLANTED.missedTask.title });
  await button(finding, 'Assign a task').click();
  await expect(field(page, 'Title')).toHaveValue(new RegExp(PLANTED.missedTask.title));
});

test('the last figures viewed open offline', async ({ open, server }) => {
  const page = await open(await enterDemo(server, 'manager'), '/performance');
  await expect(panel(page, 'findings')).toContainText(PLANTED.missedTask.title);
  const score = await panel(page, 'score').textContent();
  await page.waitForTimeout(1500);
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(panel(page, 'score')).toHaveText(score ?? '');
  await expect(panel(page, 'findings')).toContainText(PLANTED.missedTask.title);
});

test('HQ ranks the network, compares branches, and picks the weak ones for a task', async ({ open, server }) => {
  const page = await open(await enterDemo(server, 'hq_admin'), '/performance');
  await expect(shown(page, PLANTED.healthy.branch)).toBeVisible();
  await snap(page, 'performance-ranking');
  await expectAccessible(page);
  expect(await download(page, 'Export this table')).toMatch(/^\uFEFFBranch,[^]*Kadıköy/);

  await page.getByRole('tab', { name: 'Regions' }).click();
  await expect(shown(page, '8 branches')).toBeVisible();
  await page.getByRole('tab', { name: 'Risers and fallers' }).click();
  await expect(shown(page, 'Biggest risers')).toBeVisible();

  await button(page, 'Select branches').click();
  for (const index of [0, 1, 2]) await page.getByRole('checkbox').nth(index).click();
  await button(page, 'Compare').click();
  await expect(page.getByRole('table', { name: 'Branches side by side' })).toBeVisible();
  await snap(page, 'performance-comparison');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Stop selecting').click();

  await button(page, 'Sort and filter').click();
  await page.getByRole('radio', { name: 'Punctuality' }).click();
  await button(page, 'Done').click();
  await expect(shown(page, '90%')).toBeVisible();
  await button(page, /^Select \d+ branches below target/).click();
  await snap(page, 'performance-selecting');
  await button(page, /^Assign to \d+ branches/).click();
  await expect(field(page, 'Title')).toHaveValue('Start shifts on time');
});

test('HQ changes a weight, and the score follows for a chosen range', async ({ open, franchise }) => {
  const branch = await franchise.addBranch();
  const add = scoreRecords(franchise, branch);
  await add.tasks('2026-06-03', 5, 5);
  await add.audit('2026-06-03', [['Floor', 1, 'pass']]);
  const page = await open(franchise.hq, '/performance', { screen: 'desktop' });
  await page.getByRole('tab', { name: 'Range' }).click();
  await field(page, 'First day').fill('2026-06-08');
  await field(page, 'Last day').fill('2026-06-07');
  await button(page, 'Show these days').click();
  await expect(shown(page, 'The last day cannot be before the first')).toBeVisible();
  await field(page, 'First day').fill('2026-06-01');
  await button(page, 'Show these days').click();
  await expect(shown(page, '73.1')).toBeVisible();

  await button(page, 'More actions').click();
  await button(page, 'Weights and targets').click();
  await field(page, 'Audits: Weight').fill('35');
  await snap(page, 'performance-settings');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page, '75.0')).toBeVisible();
});

test('an assignment shows its measure before and after, beside a branch that started level', async ({
  open,
  franchise,
  server,
}) => {
  const [helped, other] = [await franchise.addBranch(), await franchise.addBranch({ name: 'Moda' })];
  server.setTime('2026-05-30T09:00:00Z');
  const { id } = await franchise.hq.call(assignmentApi.create, {
    body: {
      title: 'Finish tasks on time',
      target: { branchIds: [helped.id] },
      due: { date: '2026-05-31', time: '12:00' },
      measure: { kind: 'tasksOnTime' },
    },
  });
  server.setTime(null);
  for (const [branch, onTimeAfter] of [
    [helped, 9],
    [other, 6],
  ] as const) {
    await scoreRecords(franchise, branch).tasks('2026-05-20', 5, 5);
    await scoreRecords(franchise, branch).tasks('2026-06-10', onTimeAfter, 10 - onTimeAfter);
  }
  const page = await open(franchise.hq, `/assignments/${id}`, { screen: 'small' });
  await expect(shown(page, '+40.0')).toBeVisible();
  await expect(shown(page, '+10.0')).toBeVisible();
  await shown(page, /not what caused it/).scrollIntoViewIfNeeded();
  await snap(page, 'performance-effect');
  await expectAccessible(page);
});
