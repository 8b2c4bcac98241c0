import { randomUUID } from 'node:crypto';
import { auditApi, checklistApi } from '@branchline/domain/audits/api';
import { addTime, DAY, HOUR } from '@branchline/domain/core/time';
import { issueApi, type IssueInput } from '@branchline/domain/issues/api';
import { mediaApi } from '@branchline/domain/media/api';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { removeOrphans } from '../../../../server/src/features/media/sweep';
import { CONFLICT_MESSAGE, faultSwitch } from '../../../../server/testing/faults';
import { newFranchise } from '../../../../server/testing/franchise';
import { serverForThisFile } from '../../../../server/testing/vitest-server';
import { memoryStore } from '../../../testing/memory-store';
import { TestDevice } from '../../../testing/test-device';
import { joinTabs } from '../storage/other-tabs.web';
import type { Surroundings } from './write-queue';

const faults = faultSwitch();
const server = await serverForThisFile({ extraFeatures: [faults.feature] });
afterEach(faults.clear);
const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 30_000 });

/** A branch, and its HQ admin's phone with no network yet. */
async function shop(overrides?: Partial<Surroundings>) {
  const franchise = await newFranchise(server);
  const { hq } = franchise;
  const branch = await franchise.addBranch();
  const phone = await new TestDevice(hq, new Map(), overrides).start();
  onTestFinished(() => phone.stop());
  phone.setOnline(false);
  faults.clear();
  const issue = (title: string, more?: Partial<IssueInput>) => ({
    body: { id: randomUUID(), branchId: branch.id, title, category: 'Equipment', severity: 1, ...more },
  });
  const log = async (title: string, more?: Partial<IssueInput>): Promise<string> =>
    (await phone.write(issueApi.create, issue(title, more))).recordId!;
  const issues = async () => (await hq.call(issueApi.list)).items.sort((a, b) => a.title.localeCompare(b.title));
  async function sync(): Promise<void> {
    phone.setOnline(true);
    await phone.settled();
  }
  /** Queues a draft of two items, and returns its id and theirs. */
  async function startAudit(requiresPhoto: boolean) {
    const items = ['Floor', 'Fridge'].map((text) => ({ text, weight: 5, requiresPhoto }));
    const template = await hq.call(checklistApi.create, { body: { name: 'Opening', type: 'opening', items } });
    const id = (await phone.write(auditApi.start, { body: { branchId: branch.id, templateId: template.id } }))
      .recordId!;
    return { id, items: template.items.map((item) => ({ id, itemId: item.id })) };
  }
  return { ...franchise, branch, phone, issue, log, issues, sync, startAudit };
}

describe('writes', () => {
  test('an issue created, started and resolved offline is three requests, in order, once each', async () => {
    const { phone, log, issues, sync } = await shop();
    const id = await log('Freezer');
    await phone.write(issueApi.move, { params: { id }, body: { to: 'in_progress' } });
    await phone.write(issueApi.move, { params: { id }, body: { to: 'resolved' } });
    expect(faults.writes).toEqual([]);
    await sync();
    expect(faults.writes.map(({ key }) => key)).toEqual(phone.contents.writes.map(({ key }) => key));
    expect(await issues()).toMatchObject([{ state: 'resolved', moves: [{ to: 'in_progress' }, { to: 'resolved' }] }]);
  });

  test('a write that is in flight when the app is killed is sent again with the same id', async () => {
    const { phone, log, issues } = await shop();
    faults.set(issueApi.create, 'timeout', { times: 1 });
    const id = await log('Freezer');
    phone.setOnline(true);
    await eventually(() => expect(faults.writes).toHaveLength(1));
    await (await phone.start()).settled();
    expect(faults.writes).toEqual([faults.writes[0], faults.writes[0]]);
    expect(await issues()).toMatchObject([{ id }]);
  });

  test.each(['timeout', 'dropped'] as const)('a save stays queued while the server is silent: %s', async (fault) => {
    const { phone, issue, issues } = await shop();
    faults.set(issueApi.create, fault);
    phone.setOnline(true);
    expect(await phone.queue.save(phone.describe(issueApi.create, issue('Freezer')), 200)).toEqual({ state: 'queued' });
    expect(phone.writesThatAre('waiting')).toHaveLength(1);
    faults.clear();
    await phone.settled();
    expect(await issues()).toHaveLength(1);
  });

  test('what an earlier release stored days ago is still sent, even beside a damaged entry', async () => {
    const { phone, hq, issue, issues, sync } = await shop();
    const [key, madeAt] = [randomUUID(), addTime(server.services.now(), -30 * DAY)];
    const body = { ...issue('Freezer').body, at: madeAt };
    // The documented format, spelled out so that no refactoring can change it unnoticed.
    const stored = { key, order: Date.parse(madeAt), method: 'POST', path: '/issues', input: { body }, madeAt };
    const rest = { topics: ['issues'], label: 'Log issue', recordId: body.id, photoKeys: [], state: 'waiting' };
    phone.storage.set(`writes/${hq.id}/${key}`, JSON.stringify({ ...stored, ...rest }));
    phone.storage.set(`writes/${hq.id}/${randomUUID()}`, '{"key":');
    await phone.start();
    await sync();
    expect(await issues()).toMatchObject([{ title: 'Freezer', createdAt: madeAt }]);
  });

  test('an audit whose reply is lost is still one audit, two issues and no repeated alert', async () => {
    const { phone, hq, branch, addPerson, inDatabase, issues, sync, startAudit } = await shop();
    await addPerson('manager', [branch]);
    const { id, items } = await startAudit(false);
    for (const params of items) await phone.write(auditApi.mark, { params, body: { result: 'fail' } });
    await phone.write(auditApi.submit, { params: { id } });
    const alerts = () => inDatabase(({ db }) => db.selectFrom('notifications').select('id').orderBy('id').execute());
    const alertsAfterEachTry: unknown[][] = [];
    faults.set(auditApi.submit, 'lost-reply', { times: 2 });
    phone.network = (request) => request().finally(async () => alertsAfterEachTry.push(await alerts()));
    await sync();
    expect((await hq.call(auditApi.list)).items).toMatchObject([{ id, state: 'submitted' }]);
    expect(await issues()).toHaveLength(2);
    expect(alertsAfterEachTry.filter(({ length }) => length > 0)).toEqual(Array(3).fill(await alerts()));
  });

  test.each([
    [403, 'Not allowed'],
    [409, CONFLICT_MESSAGE],
    [500, 'Something went wrong on the server'],
  ] as const)('on a %i the user is told, the input is kept, and other writes go on', async (status, reason) => {
    const { phone, log, issues, sync } = await shop();
    const id = await log('Freezer');
    const { key } = await phone.write(issueApi.edit, { params: { id }, body: { description: 'It hums' } });
    await log('Oven');
    faults.set(issueApi.edit, status);
    await sync();
    expect(phone.problems).toEqual([`“Edit an issue” was not saved. ${reason}`]);
    expect(await issues()).toMatchObject([{ description: '' }, { title: 'Oven' }]);

    faults.clear();
    await phone.start();
    expect(phone.writesThatAre('refused')).toMatchObject([{ reason, input: { body: { description: 'It hums' } } }]);
    await phone.queue.retry(key);
    await phone.settled();
    expect(await issues()).toMatchObject([{ description: 'It hums' }, { title: 'Oven' }]);
  });

  test("a form's refusal goes back to the form, and leaves nothing queued", async () => {
    const { phone, issue } = await shop();
    phone.setOnline(true);
    const saving = phone.queue.save(phone.describe(issueApi.create, issue('')), 60_000);
    await expect(saving).rejects.toMatchObject({ status: 400 });
    expect([phone.storage.size, phone.problems]).toEqual([0, []]);
  });

  test('the later of two offline edits wins, though the clock was put back between them', async () => {
    const { phone, log, issues, sync } = await shop();
    const id = await log('Freezer');
    await phone.write(issueApi.edit, { params: { id }, body: { title: 'First' } });
    phone.clockErrorMs = -HOUR;
    await phone.write(issueApi.edit, { params: { id }, body: { title: 'Second' } });
    await sync();
    expect(await issues()).toMatchObject([{ title: 'Second' }]);
  });

  test('a write that the device cannot store is reported, and not shown as saved', async () => {
    const { phone, log } = await shop({ store: { ...memoryStore(), set: () => Promise.reject(new Error('Full')) } });
    await expect(log('Freezer')).rejects.toThrow('no storage space');
    expect(phone.contents.writes).toEqual([]);
  });

  test('two browser tabs share one queue, and one finishes what the other left', async () => {
    const { phone: firstTab, hq, log, issues } = await shop({ joinTabs });
    const secondTab = await new TestDevice(hq, firstTab.storage, { joinTabs }).start();
    onTestFinished(() => secondTab.stop());
    await log('Freezer');
    await eventually(() => expect(secondTab.contents.writes).toHaveLength(1));
    await eventually(() => expect(firstTab.writesThatAre('sent')).toHaveLength(1));
    expect([faults.writes.length, (await issues()).length]).toEqual([1, 1]);
  });
});

describe('photos', () => {
  test('an audit waits for all three photos though one fails twice, and its item keeps both', async () => {
    const { phone, hq, sync, startAudit } = await shop();
    const { id, items } = await startAudit(true);
    const [a, b, c] = [await phone.takePhoto(), await phone.takePhoto(), await phone.takePhoto()];
    await phone.write(auditApi.mark, { params: items[0], body: { result: 'pass', photoKeys: [a] } });
    await phone.write(auditApi.mark, { params: items[0], body: { photoKeys: [a, b] } });
    await phone.write(auditApi.mark, { params: items[1], body: { result: 'pass', photoKeys: [c] } });
    await phone.write(auditApi.submit, { params: { id } });
    faults.set(mediaApi.upload, 'dropped', { skip: 1, times: 2 });
    await sync();
    const routes = faults.writes.map(({ route }) => route);
    expect(routes.filter((route) => route === 'POST /media')).toHaveLength(5);
    expect(routes.indexOf('POST /audits/:id/submit')).toBe(routes.length - 1);
    const report = await hq.call(auditApi.read, { params: { id } });
    expect(report).toMatchObject({ state: 'submitted', items: [{ photoKeys: [a, b] }, { photoKeys: [c] }] });
  });

  test('a slow photo holds back its own record and nothing else', async () => {
    const { phone, log, issues } = await shop();
    const id = await log('Freezer', { photoKeys: [await phone.takePhoto()] });
    await phone.write(issueApi.move, { params: { id }, body: { to: 'resolved' } });
    await log('Oven');
    faults.set(mediaApi.upload, 'timeout');
    phone.setOnline(true);
    await eventually(async () => expect(await issues()).toMatchObject([{ title: 'Oven' }]));
    expect([phone.writesThatAre('waiting').length, phone.problems]).toEqual([2, []]);
    faults.clear();
    await phone.settled();
    expect(await issues()).toMatchObject([{ state: 'resolved' }, { title: 'Oven' }]);
  });

  test('a lost or damaged file asks for a retake, and what was typed still arrives', async () => {
    const { phone, issue, log, issues, sync } = await shop();
    const [lost, good] = [await phone.takePhoto(), await phone.takePhoto()];
    const damaged = await phone.takePhoto(Buffer.from('\xff\xd8\xff and then nothing', 'latin1'));
    phone.files.delete(`${lost}.jpg`);
    await log('Freezer', { photoKeys: [lost, good, damaged] });
    await sync();
    expect(await issues()).toMatchObject([{ title: 'Freezer', photoKeys: [good] }]);
    expect(phone.problems).toEqual([expect.stringContaining('Take the photo again')]);
    expect(phone.contents.photos.filter(({ missedBy }) => missedBy).map(({ reason }) => reason)).toEqual([
      'The photo is no longer on this device',
      'That photo is damaged and cannot be read',
    ]);
    // A form that is still open keeps its draft instead, so that the photo can be replaced first.
    const form = phone.describe(issueApi.create, issue('Oven', { photoKeys: [lost] }));
    await expect(phone.queue.save(form, 60_000)).rejects.toThrow('Take the photo again');
  });

  test('a photo that the server cleared while its write waited for months is uploaded again', async () => {
    const { phone, hq, log, issues, sync } = await shop();
    const key = await phone.takePhoto();
    await sync();
    phone.setOnline(false);
    await log('Freezer', { photoKeys: [key] });
    await phone.queue.dropSent();
    server.setTime(addTime(server.services.now(), 100 * DAY));
    await removeOrphans(server.services);
    expect((await hq.send('GET', `/media/${key}`)).status).toBe(404);
    await sync();
    expect(await issues()).toMatchObject([{ photoKeys: [key] }]);
    await phone.queue.dropSent();
    expect([phone.storage.size, phone.files.size]).toEqual([0, 0]);
  });
});
