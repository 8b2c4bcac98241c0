import { randomUUID } from 'node:crypto';
import { auditApi, checklistApi } from '@branchline/domain/audits/api';
import { expect, test } from 'vitest';
import { auditSetting, startedAudit, THREE_ITEMS } from '#testing/audits';
import { newFranchise } from '#testing/franchise';
import { uploadPhoto } from '#testing/media';
import { serverForThisFile } from '#testing/vitest-server';

const server = await serverForThisFile();
const NO_PHOTOS = THREE_ITEMS.map((item) => ({ ...item, requiresPhoto: false }));

test('submitting is blocked until every item has its mark and its uploaded photo', async () => {
  const { auditor, mark, submit } = await startedAudit(await newFranchise(server));
  await expect(submit()).rejects.toMatchObject({
    status: 409,
    message: expect.stringContaining('3 items need a mark'),
  });
  await mark(0, { result: 'pass' });
  await mark(1, { result: 'fail', note: 'It reads 9 °C', photoKeys: [await uploadPhoto(auditor)] });
  await mark(2, { result: 'na' });
  await expect(mark(0, { photoKeys: [randomUUID()] })).rejects.toMatchObject({ status: 400 });
  await expect(submit()).rejects.toMatchObject({ message: 'Not submitted: 1 item needs a photo' });
  await mark(0, { photoKeys: [await uploadPhoto(auditor)] });

  const report = await submit();
  expect(report).toMatchObject({ state: 'submitted', score: 62.5, allNa: false });
  expect(report.issues).toMatchObject([
    {
      title: 'Fridge is at 5 °C or below',
      severity: 2,
      description: 'It reads 9 °C',
      photoKeys: report.items[1]!.photoKeys,
      sourceAuditId: report.id,
    },
  ]);
});

test('a repeated submit opens no more issues and tells nobody twice, and the report is then fixed', async () => {
  const franchise = await newFranchise(server);
  const { auditor, manager, params, mark, submit } = await startedAudit(franchise, NO_PHOTOS);
  for (const [position, result] of (['pass', 'fail', 'fail'] as const).entries()) await mark(position, { result });
  const alerts = () =>
    franchise.inDatabase(({ db }) =>
      db.selectFrom('notifications').selectAll().where('userId', '=', manager.id).execute(),
    );

  const [first, second] = await Promise.all([submit(), submit()]);
  expect(second).toEqual(first);
  expect((await submit()).issues).toHaveLength(2);
  expect(await alerts()).toMatchObject([{ targetType: 'audit', targetId: params.id }]);
  expect(await mark(0, { result: 'pass' })).toMatchObject({ result: 'pass' });
  await expect(mark(0, { result: 'fail' })).rejects.toMatchObject({ status: 409 });
  await expect(auditor.call(auditApi.discard, { params })).rejects.toMatchObject({ status: 409 });
});

test("an item's edits merge field by field", async () => {
  const { mark } = await startedAudit(await newFranchise(server));
  await mark(0, { result: 'pass', editedAt: '2026-01-02T00:00:00Z' });
  const late = await mark(0, { result: 'fail', note: 'Wet', editedAt: '2026-01-01T00:00:00Z' });
  expect(late).toMatchObject({ result: 'pass', note: 'Wet' });
});

test('an audit keeps the version it began on, even when it reaches the server after an edit and archiving', async () => {
  const franchise = await newFranchise(server);
  const { auditor, branch, checklist, read } = await startedAudit(franchise);
  const edit = (body: object) => franchise.hq.call(checklistApi.edit, { params: checklist, body });
  const start = (templateVersion?: number) =>
    auditor.call(auditApi.start, { body: { branchId: branch.id, templateId: checklist.id, templateVersion } });

  expect(await edit({ name: checklist.name, items: checklist.items })).toMatchObject({ version: 1 });
  expect(await edit({ items: [{ text: 'Only this', weight: 1 }] })).toMatchObject({ version: 2 });
  expect((await read()).items).toHaveLength(3);
  expect((await start()).items).toMatchObject([{ text: 'Only this' }]);
  expect(await edit({ archived: true })).toMatchObject({ version: 2 });
  await expect(start()).rejects.toMatchObject({ status: 409 });
  await expect(start(3)).rejects.toMatchObject({ status: 404 });
  expect((await start(1)).items.map((item) => item.itemId)).toEqual(checklist.items.map((item) => item.id));
});

test("history is filtered by branch and by the branch's date of submitting", async () => {
  const franchise = await newFranchise(server);
  const { auditor, branch, params, mark } = await startedAudit(franchise, NO_PHOTOS.slice(0, 1));
  await startedAudit(franchise);
  await mark(0, { result: 'na' });
  await auditor.call(auditApi.submit, { params, body: { at: '2026-05-31T21:30:00Z' } });
  const listed = async (query: object) => (await franchise.hq.call(auditApi.list, { query })).items;
  expect(await listed({})).toHaveLength(2);
  expect(await listed({ branchId: branch.id })).toMatchObject([{ date: '2026-06-01', score: 100, allNa: true }]);
  expect(await listed({ from: '2026-06-01', to: '2026-06-01' })).toMatchObject([params]);
  expect(await listed({ state: 'submitted', to: '2026-05-31' })).toEqual([]);
});

test('a draft is for its auditor and HQ, managers only read, and others see nothing', async () => {
  const franchise = await newFranchise(server);
  const { auditor, manager, branch, params } = await startedAudit(franchise);
  const elsewhere = await auditSetting(franchise);
  const colleague = await franchise.addPerson('auditor', [branch]);
  const staff = await franchise.addPerson('staff', [branch]);
  const stranger = (await newFranchise(server)).hq;

  expect(await manager.call(auditApi.read, { params })).toMatchObject({ state: 'draft' });
  for (const person of [manager, colleague, staff, elsewhere.auditor]) {
    await expect(person.call(auditApi.submit, { params })).rejects.toMatchObject({ status: 403 });
  }
  await expect(staff.call(auditApi.read, { params })).rejects.toMatchObject({ status: 403 });
  await expect(stranger.call(auditApi.read, { params })).rejects.toMatchObject({ status: 404 });
  expect((await elsewhere.auditor.call(auditApi.list)).items).toEqual([]);
  const body = { branchId: elsewhere.branch.id, templateId: elsewhere.checklist.id };
  await expect(auditor.call(auditApi.start, { body })).rejects.toMatchObject({ status: 403 });
  await franchise.hq.call(auditApi.discard, { params });
  expect((await auditor.call(auditApi.list)).items).toEqual([]);
});

const id = randomUUID();
test.each([
  [[], 'Add at least one item'],
  [[{ text: 'Floor', weight: 6 }], 'from 1 to 5'],
  [[{ text: ' ', weight: 1 }], 'Say what to check'],
  [Array(2).fill({ id, text: 'Floor', weight: 1 }), 'its own id'],
  [Array(501).fill({ text: 'Floor', weight: 1 }), 'at most 500 items'],
])('a bad checklist is refused with its reason (%#)', async (items, reason) => {
  const { hq } = await newFranchise(server);
  await expect(hq.call(checklistApi.create, { body: { name: 'Bad', type: 'general', items } })).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining(reason),
  });
});
