import { assignmentApi } from '@branchline/domain/assignments/api';
import { addDays, localDate } from '@branchline/domain/core/time';
import { taskApi } from '@branchline/domain/tasks/api';
import type { Page } from '@playwright/test';
import { testPhoto, uploadPhoto } from '#testing/media';
import { button, expect, expectAccessible, field, openTab, pick, shown, snap, test } from './support/journey';

const inDays = (days: number): string => addDays(localDate(new Date().toISOString(), 'Europe/Istanbul'), days);
const tick = (page: Page, name: string | RegExp): Promise<void> => page.getByRole('checkbox', { name }).first().click();
const tab = (page: Page, name: string): Promise<void> => page.getByRole('tab', { name, exact: true }).click();
const count = (page: Page, name: string) => expect(page.getByRole('checkbox', { name, exact: true })).toBeVisible();
const inSheet = (page: Page, name: string | RegExp) => button(page.getByRole('dialog').last(), name);

async function chooseAction(page: Page, name: string | RegExp): Promise<void> {
  await button(page, 'More actions').click();
  await inSheet(page, name).click();
}

async function finishWithProof(page: Page): Promise<void> {
  await tick(page, 'Take down the old ones');
  await tick(page, 'Hang the new ones');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photo').click();
  await (await chooser).setFiles({ name: 'poster.png', mimeType: 'image/png', buffer: testPhoto('blue') });
  await expect(shown(page, /Awaiting approval/i)).toBeVisible();
}

test('Check 11: an assigned task arrives on the device and in Alerts, and opens', async ({ open, franchise }) => {
  const branch = await franchise.addBranch();
  const manager = await open(await franchise.addPerson('manager', [branch]), '/assignments');
  const staff = await open(await franchise.addPerson('staff', [branch], 'Selin Kaya'), '/alerts', { screen: 'small' });
  await button(manager, 'Assign a task').click();
  await button(manager, 'Send task').click();
  await expect(shown(manager, 'Say what needs doing')).toBeVisible();
  await field(manager, 'Description').fill('Count the till');
  await pick(manager, 'Assignee', 'Selin Kaya');
  await expect(shown(manager, 'Nobody rostered')).toBeVisible();
  await snap(manager, 'assign-simple');
  await expectAccessible(manager);
  await button(manager, 'Send task').click();

  await expect(staff.getByRole('status', { name: 'New alert' })).toContainText('New task: Count the till');
  await button(staff, 'Dismiss').click();
  const item = button(staff, /New task: Count the till/);
  await expect(item.getByRole('img', { name: 'Unread' })).toBeVisible();
  await item.click();
  await expect(staff).toHaveURL(/\/tasks\/[\w-]+$/);
  await count(manager, 'Seen: 1');
  await button(staff, 'Done').click();
  await expect(shown(manager, '1 of 1 done')).toBeVisible();
});

test('work goes from compose through proof, send-back and redo to approval, partly offline', async ({
  open,
  franchise,
}) => {
  const { addBranch, addPerson } = franchise;
  const kadikoy = await addBranch({ name: 'Kadıköy', region: 'Istanbul' });
  const moda = await addBranch({ name: 'Moda', region: 'Istanbul' });
  await addBranch({ name: 'Levent', region: 'Istanbul' });
  await addBranch({ name: 'Alsancak', region: 'Aegean' });
  const [mert, selin] = [
    await addPerson('manager', [kadikoy, moda], 'Mert Demir'),
    await addPerson('staff', [kadikoy], 'Selin Kaya'),
  ];
  const [manager, staff] = [await open(mert, '/alerts'), await open(selin, '/tasks')];

  const hq = await open(franchise.hq, '/assignments/new');
  await field(hq, 'Description').fill('Put up the new posters');
  await tab(hq, 'Region or tag');
  await tick(hq, 'Istanbul');
  await field(hq, 'Due date').fill(inDays(2));
  await expect(shown(hq, '3 of 4 branches')).toBeVisible();
  await button(hq, /^Nobody to notify/).scrollIntoViewIfNeeded();
  await snap(hq, 'assign-check');
  await button(hq, /^Nobody to notify/).click();
  await inSheet(hq, 'Leave out 1').click();
  await button(hq, /^More options/).click();
  await field(hq, 'Steps').fill('Take down the old ones\nHang the new ones');
  await tick(hq, 'Photo proof needed');
  await tick(hq, 'Needs approval');
  await snap(hq, 'assign-options');
  await expectAccessible(hq);
  await hq.reload();
  await expect(shown(hq, 'This is your unsaved draft.')).toBeVisible();
  await button(hq, 'Send to 2 branches').click();
  await count(hq, 'Not seen: 2');

  await button(manager, /New task: Put up the new posters/)
    .first()
    .click();
  await expect(shown(manager, '0 of 2 done')).toBeVisible();
  await button(staff, /^Put up the new posters/).click();
  await count(manager, 'Seen: 1');
  await staff.context().setOffline(true);
  await finishWithProof(staff);
  await staff.context().setOffline(false);
  await count(hq, 'Awaiting approval: 1');

  await tab(hq, 'Proof');
  await button(hq, 'Proof from Kadıköy').click();
  await snap(hq, 'assign-review');
  await inSheet(hq, 'Send back').click();
  await field(hq, 'What needs doing again?').fill('It is upside down');
  await snap(hq, 'assign-send-back');
  await inSheet(hq, 'Send back').click();
  await count(hq, 'Awaiting approval: 0');

  await openTab(staff, 'Alerts');
  await button(staff, /Sent back: Put up the new posters/)
    .first()
    .click();
  await finishWithProof(staff);
  await tick(hq, /^Kadıköy/);
  await button(hq, 'Approve 1 selected').click();
  await count(manager, 'Done on time: 1');
  await expectAccessible(hq);
});

test('HQ follows a rollout, settles what blocks it, changes it and repeats it offline', async ({ open, franchise }) => {
  const { hq, addBranch, addPerson } = franchise;
  const names = {
    Istanbul: ['Kadıköy', 'Moda', 'Levent', 'Beşiktaş', 'Üsküdar', 'Nişantaşı'],
    Aegean: ['Alsancak', 'Bodrum', 'Çeşme'],
    Ankara: ['Çankaya', 'Kızılay', 'Ulus'],
  };
  const branches = [];
  for (const [region, inRegion] of Object.entries(names))
    for (const name of inRegion) branches.push(await addBranch({ name, region }));
  const manager = await addPerson('manager', branches, 'Mert Demir');
  const body = { title: 'Put up the summer posters', target: { all: true }, due: { date: inDays(2), time: '10:00' } };
  const { id } = await hq.call(assignmentApi.create, {
    body: { ...body, proofRequired: true, approvalRequired: true },
  });
  const { items } = await hq.call(taskApi.list, { query: { assignmentId: id } });
  const tasks = branches.map((branch) => items.find((task) => task.branchId === branch.id)!);
  for (const params of tasks.slice(0, 7)) {
    await manager.call(taskApi.prove, { params, body: { add: [await uploadPhoto(manager)] } });
    await manager.call(taskApi.complete, { params });
  }
  await hq.call(assignmentApi.approve, { body: { taskIds: tasks.slice(0, 4).map((task) => task.id) } });
  for (const params of tasks.slice(7, 10))
    await manager.call(taskApi.block, { params, body: { reason: 'Posters not delivered' } });

  const page = await open(hq, '/assignments');
  await button(page, /^Put up the summer posters/).click();
  await expect(shown(page, '3\u00A0branches')).toBeVisible();
  await snap(page, 'assign-tracking');
  await expectAccessible(page);
  const small = await open(manager, `/assignments/${id}`, { screen: 'small' });
  await count(small, 'Blocked: 3');
  await expect(button(small, 'Excuse')).toHaveCount(0);
  await snap(small, 'assign-tracking-small');
  await small.close();
  const desk = await open(hq, `/assignments/${id}`, { screen: 'desktop' });
  await tab(desk, 'Proof');
  await snap(desk, 'assign-tracking-desk');

  await tab(page, 'Proof');
  await tick(page, /^Alsancak/);
  await snap(page, 'assign-proof');
  await button(page, 'Log issues').click();
  await inSheet(page, 'Log 3 issues').click();
  await count(page, 'Excused: 3');
  await tab(page, 'Regions');
  await snap(page, 'assign-regions');
  await button(page, /^Ankara/).click();
  await expect(button(page, /^Ulus/)).toBeVisible();
  await expect(button(page, /^Moda/)).toHaveCount(0);
  await snap(page, 'assign-branches');
  await button(page, 'Remind 2 behind').click();
  await expect(shown(page, 'Reminded 2 branches')).toBeVisible();
  await button(page, 'Approve all 3').click();
  await inSheet(page, 'Approve 3 tasks').click();
  await count(desk, 'Done on time: 7');

  await chooseAction(desk, 'Give more time');
  await inSheet(desk, 'Extend').click();
  await addBranch({ name: 'Bursa' });
  await chooseAction(desk, 'Add branches');
  await tab(desk, 'All');
  await inSheet(desk, 'Add branches').click();
  await count(desk, 'Not seen: 3');
  await chooseAction(desk, 'Edit');
  await field(desk, 'Title').fill('Put up the autumn posters');
  await button(desk, 'Save changes').click();
  await expect(shown(page, 'Put up the autumn posters')).toBeVisible();
  const download = desk.waitForEvent('download');
  await chooseAction(desk, /^Export results/);
  expect((await download).suggestedFilename()).toBe('assignment-results.csv');
  await chooseAction(desk, 'Cancel assignment');
  await inSheet(desk, 'Cancel assignment').click();
  await count(page, 'Cancelled: 3');

  await chooseAction(page, 'Duplicate');
  await field(page, 'Title').fill('Check the posters');
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await snap(page, 'assign-repeat');
  await page.context().setOffline(true);
  await button(page, 'Schedule for 13 branches').click();
  await expect(shown(page, 'Waiting to sync')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(button(page, /^Check the posters.*Waiting to sync/)).toBeVisible();
  await snap(page, 'assign-list');
  await page.context().setOffline(false);
  await button(page, /^Check the posters.*Repeats/).click();
  await chooseAction(page, 'Pause repeat');
  await expect(shown(page, 'Paused')).toBeVisible();
  await snap(page, 'assign-paused');
});
