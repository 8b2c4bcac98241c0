import { branchApi } from '@branchline/domain/branches/api';
import type { Branch, WeeklyHours } from '@branchline/domain/branches/records';
import { statusApi } from '@branchline/domain/status/api';
import type { BoardRow } from '@branchline/domain/status/records';
import { beforeEach, expect, test } from 'vitest';
import { newFranchise, type Franchise, type Person } from '#testing/franchise';
import { listenLive } from '#testing/live-listener';
import { scoreRecords } from '#testing/score-records';
import { serverForThisFile } from '#testing/vitest-server';

const server = await serverForThisFile();

/** Monday 1 June 2026 on the clock of Istanbul. */
const monday = (time: string): string => new Date(`2026-06-01T${time}:00+03:00`).toISOString();
const daily = (start: string, end: string): WeeklyHours => Array.from({ length: 7 }, () => [{ start, end }]);
beforeEach(() => server.setTime(monday('10:00')));

const rowOf = async (person: Person, { id }: Branch): Promise<BoardRow> =>
  (await person.call(statusApi.board, { query: { branchId: [id] } })).items[0]!;
const signalsAt = async (person: Person, branch: Branch, time: string): Promise<string[]> => {
  server.setTime(monday(time));
  return (await rowOf(person, branch)).signals.map((signal) => signal.text);
};
const alertsOf = async ({ inDatabase }: Franchise, { id }: Person): Promise<string[]> =>
  (await inDatabase(({ db }) => db.selectFrom('notifications').select('title').where('userId', '=', id).execute()))
    .map((alert) => alert.title)
    .sort();
const noticeEvidence = ({ inDatabase }: Franchise, { id }: Branch, alreadyTold: string[] = []): Promise<void> =>
  inDatabase((work) => work.announce('attentionInputChanged', { branchId: id, alreadyTold }));
const resolveAll = async (franchise: Franchise, branch: Branch): Promise<void> => {
  const resolved = { state: 'resolved' as const, resolvedAt: server.services.now() };
  await franchise.inDatabase(({ db }) => db.updateTable('issues').set(resolved).execute());
  await noticeEvidence(franchise, branch);
};

test('a branch follows its hours and closures with no sweep, and the timeline dates each change', async () => {
  const { hq, addBranch } = await newFranchise(server);
  const branch = await addBranch({ hours: daily('07:00', '21:00') });
  expect(await rowOf(hq, branch)).toMatchObject({ status: 'open', openingText: 'Open until 21:00', planPercent: null });
  server.setTime(monday('21:20'));
  expect(await hq.call(branchApi.read, { params: branch })).toMatchObject({
    status: 'closed',
    statusUpdatedAt: monday('21:00'),
  });

  const target = { all: true };
  const { id } = await hq.call(branchApi.addClosure, {
    body: { target, from: '2026-06-02', to: '2026-06-03', note: 'Refit' },
  });
  server.setTime('2026-06-02T09:00:00Z');
  expect((await rowOf(hq, branch)).openingText).toBe('Closed until Thu 4 Jun 07:00: Refit');
  await hq.call(branchApi.removeClosure, { params: { id }, body: { target } });
  const { items } = await hq.call(statusApi.timeline, { params: branch });
  expect(items.map((entry) => entry.title)).toEqual([
    'Opened',
    'Closure removed',
    'Closure added',
    'Closed',
    'Branch added',
  ]);
  expect(items[1]).toMatchObject({ byName: hq.name, why: 'Tue 2 Jun – Wed 3 Jun' });
});

test('a status by hand lasts until its end or the next scheduled change, and an older one loses', async () => {
  const { hq, addBranch } = await newFranchise(server);
  const params = await addBranch({ hours: daily('07:00', '21:00') });
  const closing = { params, body: { status: 'closed' as const, note: 'Power cut' } };
  expect((await hq.call(statusApi.set, closing)).handSet).toMatchObject({ until: monday('21:00') });
  await hq.call(statusApi.set, closing);
  await hq.call(statusApi.set, { params, body: { status: 'open', at: monday('09:00') } });
  expect((await rowOf(hq, params)).openingText).toBe('Closed by hand until 21:00: Power cut');
  expect((await hq.call(statusApi.timeline, { params })).items).toMatchObject([
    { title: 'Closed', why: 'Power cut', byName: hq.name },
    { title: 'Branch added' },
  ]);

  await hq.call(statusApi.set, { params, body: { status: 'attention', until: monday('11:00') } });
  server.setTime(monday('11:00'));
  expect((await rowOf(hq, params)).status).toBe('closed');
  expect((await hq.call(statusApi.clear, { params })).status).toBe('open');
  const past = hq.call(statusApi.set, { params, body: { status: 'closed', until: monday('10:00') } });
  await expect(past).rejects.toMatchObject({ status: 400, fields: { until: expect.any(String) } });
});

test('attention lies on top until no cause is left, and setting open ends only the one set by hand', async () => {
  const franchise = await newFranchise(server);
  const { hq } = franchise;
  const params = await franchise.addBranch();
  const records = scoreRecords(franchise, params);
  await records.issue(monday('07:00'), 3, null);
  await records.audit('2026-05-30', [
    ['a', 5, 'pass'],
    ['b', 3, 'fail'],
  ]);
  await hq.call(statusApi.set, { params, body: { status: 'attention', note: 'Complaint' } });
  expect((await rowOf(hq, params)).reasons).toEqual(['Leak, 3 h', 'Audit 62.5', 'Complaint, 1 min']);
  await hq.call(statusApi.set, { params, body: { status: 'closed' } });
  await resolveAll(franchise, params);
  expect(await rowOf(hq, params)).toMatchObject({ status: 'attention', reasons: ['Audit 62.5'], openIssues: 0 });
  await records.audit('2026-05-31', [
    ['a', 4, 'pass'],
    ['b', 3, 'pass'],
    ['c', 3, 'fail'],
  ]);
  await noticeEvidence(franchise, params);
  expect(await rowOf(hq, params)).toMatchObject({ status: 'closed', reasons: [] });
  expect((await hq.call(statusApi.overview, { params })).audits.map((audit) => audit.score)).toEqual([70, 62.5]);
});

test('the manager hears of each change once, and HQ hears of them together', async () => {
  const franchise = await newFranchise(server);
  const [moda, bebek] = [await franchise.addBranch({ name: 'Moda' }), await franchise.addBranch({ name: 'Bebek' })];
  const manager = await franchise.addPerson('manager', [moda, bebek]);
  for (const branch of [moda, moda, bebek]) {
    await scoreRecords(franchise, branch).issue(monday('09:00'), 3, null);
    await noticeEvidence(franchise, branch, branch === bebek ? [manager.id] : []);
  }
  await server.sweep();
  await server.sweep();
  expect(await alertsOf(franchise, manager)).toEqual(['Moda needs attention']);
  expect(await alertsOf(franchise, franchise.hq)).toEqual(['2 branches need attention']);

  await resolveAll(franchise, moda);
  await server.sweep();
  for (const person of [manager, franchise.hq]) {
    expect(await alertsOf(franchise, person)).toContain('Moda no longer needs attention');
  }
});

test('signals tell work that is not done from a branch that has not synced', async () => {
  server.setTime(monday('06:00'));
  const franchise = await newFranchise(server);
  const { hq } = franchise;
  const branch = await franchise.addBranch({ hours: daily('07:00', '21:00') });
  expect(await signalsAt(hq, branch, '06:00')).toEqual(['No manager']);
  const manager = await franchise.addPerson('manager', [branch]);
  const records = scoreRecords(franchise, branch);
  await records.shift(manager.id, monday('07:00'), null);
  await records.tasks('2026-06-01', 0, 2, { dueAt: monday('07:30') });
  expect(await signalsAt(hq, branch, '07:10')).toEqual(['Due open at 07:00, nobody clocked in']);
  expect(await signalsAt(hq, branch, '08:00')).toEqual([
    'Due open at 07:00, no clock-in has synced',
    '2 tasks unconfirmed, no device synced',
    'No device has synced since opening',
  ]);
  await manager.call(statusApi.heartbeat);
  await records.shift(hq.id, monday('08:00'), 0);
  await records.traffic('2026-06-01', { 7: 10, 8: 20 });
  expect(await signalsAt(hq, branch, '10:59')).toEqual(['2 tasks overdue']);
  expect(await signalsAt(hq, branch, '11:00')).toEqual(['2 tasks overdue', 'Counter silent since 09:00']);
  expect((await rowOf(hq, branch)).status).toBe('open');
  expect((await hq.call(statusApi.overview, { params: branch })).people).toMatchObject([
    { name: manager.name, inSince: null },
    { name: hq.name, inSince: monday('08:00') },
  ]);
});

test('visitors are held against the same weekday up to this hour, also after a late count', async () => {
  const franchise = await newFranchise(server);
  const branch = await franchise.addBranch();
  const { traffic } = scoreRecords(franchise, branch);
  await traffic('2026-05-25', { 8: 10, 9: 30, 10: 100, 11: 100 });
  await traffic('2026-05-26', { 8: 999 });
  expect(await rowOf(franchise.hq, branch)).toMatchObject({ visitorsToday: null, visitorsUsual: 40 });
  await traffic('2026-05-18', { 8: 20 });
  await traffic('2026-06-01', { 8: 12, 10: 5 });
  expect(await rowOf(franchise.hq, branch)).toMatchObject({ visitorsToday: 17, visitorsUsual: 145 });
});

test('the sweep announces the rows that only time changed', async () => {
  const franchise = await newFranchise(server);
  const closing = await franchise.addBranch({ hours: daily('07:00', '10:05') });
  const late = await franchise.addBranch();
  await franchise.addBranch();
  await scoreRecords(franchise, late).tasks('2026-06-01', 0, 1, { dueAt: monday('10:03') });
  await server.sweep();
  const { socket, changes } = await listenLive(server.url, await franchise.hq.token());
  server.setTime(monday('10:06'));
  await server.sweep();
  const announced = (): Set<string> =>
    new Set(changes.flatMap(({ topics, branchIds }) => (topics.includes('status') && branchIds) || []));
  await expect.poll(announced).toEqual(new Set([closing.id, late.id]));
  socket.close();
});

test('the board holds the caller’s unarchived branches, worst first, and search ignores case and accents', async () => {
  const { hq, addBranch, addPerson } = await newFranchise(server);
  const names = ['Kadıköy', 'İzmir Alsancak', 'Işıklar', '100% Bean', 'Gone'];
  const branches = await Promise.all(names.map((name) => addBranch({ name })));
  await hq.call(branchApi.edit, { params: branches[4]!, body: { archived: true } });
  await hq.call(statusApi.set, { params: branches[0]!, body: { status: 'attention' } });
  await hq.call(statusApi.set, { params: branches[3]!, body: { status: 'closed' } });
  const found = async (q?: string, person = hq): Promise<string[]> =>
    (await person.call(statusApi.board, { query: { q } })).items.map((row) => row.name);
  expect(await found()).toHaveLength(4);
  expect(await found()).toMatchObject({ 0: 'Kadıköy', 3: '100% Bean' });
  const searches = { kadikoy: 0, KADIKÖY: 0, izmir: 1, isiklar: 2, '100%': 3, '%': 3 };
  for (const [q, index] of Object.entries(searches)) expect(await found(q)).toEqual([names[index]]);

  const manager = await addPerson('manager', [branches[1]!]);
  expect(await found(undefined, manager)).toEqual(['İzmir Alsancak']);
  await expect(manager.call(statusApi.overview, { params: branches[0]! })).rejects.toMatchObject({ status: 403 });
  const elsewhere = { target: { branchIds: [branches[0]!.id] }, from: '2026-06-02', to: '2026-06-02' };
  await expect(manager.call(branchApi.addClosure, { body: elsewhere })).rejects.toMatchObject({ status: 403 });
});
