import { addTime, DAY, HOUR } from '@branchline/domain/core/time';
import { planApi } from '@branchline/domain/plans/api';
import { taskApi, type NewTask } from '@branchline/domain/tasks/api';
import type { Franchise } from '#testing/franchise';
import { testPhoto } from '#testing/media';
import { goOffline } from './support/go-offline';
import { button, expect, expectAccessible, field, shown, snap, test } from './support/journey';

const fromNow = (milliseconds: number): string => addTime(new Date().toISOString(), milliseconds);

async function shop({ addBranch, addPerson, hq }: Franchise) {
  const branch = await addBranch();
  return {
    manager: await addPerson('manager', [branch], 'Mina Aydın'),
    ada: await addPerson('staff', [branch], 'Ada Yılmaz'),
    ben: await addPerson('staff', [branch], 'Ben Demir'),
    give: (fields: Partial<NewTask>) =>
      hq.call(taskApi.create, { body: { branchId: branch.id, dueAt: fromNow(HOUR), ...fields } }),
  };
}

test('Check 3: one tick starts a task, and three finish it and the plan', async ({ open, franchise }) => {
  const { ada, give } = await shop(franchise);
  const task = await give({ title: 'Open the shop', steps: ['Lights', 'Till', 'Door'] });
  const page = await open(ada, `/plan?date=${task.date}`);
  await expect(shown(page, 'Pending')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Lights' }).click();
  await expect(shown(page, 'In progress')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Till' }).click();
  await page.getByRole('checkbox', { name: 'Door' }).click();
  await expect(shown(page, /^Done$/)).toBeVisible();
  await expect(shown(page, '100%')).toBeVisible();
  await expect
    .poll(() => ada.call(planApi.read, { params: { id: task.branchId, date: task.date } }))
    .toMatchObject({ percent: 100 });
});

test('staff take, tick, prove and comment offline, and the sender then approves', async ({ open, franchise }) => {
  const { ada, ben, give } = await shop(franchise);
  const steps = ['Take down the old posters', 'Put up the new ones'];
  const description = 'Both windows, at eye height.';
  const posters = await give({
    title: 'Put up the summer posters',
    description,
    steps,
    proofRequired: true,
    approvalRequired: true,
    priority: 'high',
  });
  await give({ title: 'Return the old menus', dueAt: fromNow(-3 * HOUR), assigneeId: ada.id });
  await give({ title: 'Count the aprons', dueAt: fromNow(3 * DAY), assigneeId: ben.id });
  const page = await open(ada, '/tasks');
  await expect(shown(page, 'Overdue · 1')).toBeVisible();
  await expect(page.getByText('Count the aprons')).toHaveCount(0);
  await page.getByRole('tab', { name: 'Everyone’s' }).click();
  await expect(shown(page, 'Count the aprons')).toBeVisible();
  await snap(page, 'tasks');
  await expectAccessible(page);

  await goOffline(page);
  await shown(page, 'Put up the summer posters').click();
  await expect(button(page, 'Take it')).toBeVisible();
  await snap(page, 'task');
  await expectAccessible(page);
  await button(page, 'Take it').click();
  await expect(shown(page, 'For you')).toBeVisible();
  for (const name of steps) await page.getByRole('checkbox', { name }).click();
  await expect(shown(page, 'Add a photo as proof to finish.')).toBeVisible();
  await field(page, 'Add a comment').fill('The left frame is cracked');
  await button(page, 'Send comment').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose photo').click();
  await (await choosing).setFiles({ name: 'proof.jpg', mimeType: 'image/jpeg', buffer: await testPhoto() });
  await expect(shown(page, 'Awaiting approval')).toBeVisible();
  await shown(page, 'finished it').scrollIntoViewIfNeeded();
  await snap(page, 'task-history');

  await page.context().setOffline(false);
  const desk = await open(franchise.hq, '/tasks', { screen: 'desktop' });
  await expect(desk.getByRole('tab', { name: 'For you · 1' })).toBeVisible();
  await snap(desk, 'tasks-hq');
  await expectAccessible(desk);
  await shown(desk, 'Put up the summer posters').click();
  await expect(shown(desk, 'The left frame is cracked')).toBeVisible();
  await expect(button(desk, 'Photo 1')).toBeVisible();
  await snap(desk, 'task-review');
  await button(desk, 'Approve').click();
  await expect(shown(page, /^Approved$/)).toBeVisible();
  const { history } = await ada.call(taskApi.read, { params: posters });
  expect(history.map(({ kind }) => kind)).toEqual([
    'seen',
    'claimed',
    'ticked',
    'ticked',
    'comment',
    'proof_added',
    'done',
    'approved',
  ]);
});

test('a manager hands a task over, and hears why it cannot be done', async ({ open, franchise }) => {
  const { manager, ben, give } = await shop(franchise);
  const task = await give({ title: 'Fit the new menu boards' });
  const office = await open(manager, '/tasks', { screen: 'small' });
  await expect(shown(office, task.title)).toBeVisible();
  await snap(office, 'tasks-manager');
  await shown(office, task.title).click();
  await button(office, 'Hand over').click();
  await office.getByRole('radio', { name: 'Ben Demir' }).click();
  await expect(shown(office, 'handed it to Ben Demir')).toBeVisible();

  const page = await open(ben, `/tasks/${task.id}`, { screen: 'small' });
  await button(page, 'Can’t do this').click();
  await button(page, 'Send reason').click();
  await expect(shown(page, 'Give a reason')).toBeVisible();
  await page.getByRole('radio', { name: 'Materials not delivered' }).click();
  await snap(page, 'task-blocked');
  await expectAccessible(page);
  await button(page, 'Send reason').click();
  await expect(shown(office, 'Can’t be done: Materials not delivered')).toBeAttached();
  await snap(page, 'task-blocked-after');
  await button(page, 'It can be done now').click();
  await button(page, 'Done').click();
  await expect(shown(office, 'Done by Ben Demir')).toBeAttached();
});
