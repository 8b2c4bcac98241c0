import { branchApi } from '@branchline/domain/branches/api';
import type { ImportResult } from '@branchline/domain/branches/records';
import { expect, test } from 'vitest';
import { newFranchise, type Person } from '#testing/franchise';
import { serverForThisFile } from '#testing/vitest-server';

const server = await serverForThisFile();

const send = (hq: Person, file: string | Buffer, query = ''): Promise<Response> =>
  hq.send('POST', `/branches/import${query}`, file, { 'content-type': 'text/csv' });
const upload = async (hq: Person, file: string, query?: string): Promise<ImportResult> =>
  (await send(hq, file, query)).json() as Promise<ImportResult>;
const branchesOf = async (hq: Person) =>
  (await hq.call(branchApi.list)).items.sort((a, b) => (a.code ?? '').localeCompare(b.code ?? ''));

test('a preview saves nothing, and importing again updates by code and leaves missing columns alone', async () => {
  const { hq } = await newFranchise(server);
  const file = 'Code,Name,Time zone,Region\nA1,Moda,Europe/Istanbul,Asia\nA2,Moda,Europe/Istanbul,Asia';
  expect(await upload(hq, file, '?dryRun=true')).toMatchObject({ created: 2, updated: 0, problems: [] });
  expect(await branchesOf(hq)).toEqual([]);
  await Promise.all([upload(hq, file), upload(hq, file)]);
  const again = await upload(hq, 'code,name,timezone\na1,Moda Pier,Europe/Istanbul\nA2,Moda,Europe/Istanbul');
  expect(again).toMatchObject({ created: 0, updated: 2, unchanged: 1 });
  expect(await branchesOf(hq)).toMatchObject([{ code: 'A1', name: 'Moda Pier', region: 'Asia' }, { code: 'A2' }]);
});

test('one bad row is named, and nothing is saved', async () => {
  const { hq, addPerson } = await newFranchise(server);
  const staff = await addPerson('staff', [], 'Ece');
  const file = `Code,Name,Time zone,Manager email\n1,Good,UTC,\n2,Bad,Mars/Base,\n3,Worse,UTC,${staff.email}`;
  expect((await upload(hq, file)).problems).toEqual([
    { row: 3, message: expect.stringContaining('"Mars/Base" is not a time zone') },
    { row: 4, message: 'Ece has the role Staff. Make them a branch manager first' },
  ]);
  expect(await branchesOf(hq)).toEqual([]);
});

test('a known manager is linked, and an unknown one is invited once', async () => {
  const { hq, addPerson, inDatabase } = await newFranchise(server);
  const manager = await addPerson('manager');
  const emails = [manager.email.toUpperCase(), 'new@example.com', 'new@example.com'];
  const file = ['Code,Name,Time zone,Manager', ...emails.map((email, code) => `${code},B,UTC,${email}`)].join('\n');
  expect((await upload(hq, file, '?dryRun=true')).invites).toEqual([{ email: 'new@example.com' }]);
  await upload(hq, file);
  expect((await upload(hq, file)).invites).toEqual([{ email: 'new@example.com', url: expect.any(String) }]);
  expect(await branchesOf(manager)).toMatchObject([{ code: '0', managerId: manager.id }]);
  expect(await inDatabase(({ db }) => db.selectFrom('invites').select('id').execute())).toHaveLength(1);
});

test('an export imports again without changing anything', async () => {
  const { hq, addBranch, addPerson } = await newFranchise(server);
  const split = [
    { start: '07:00', end: '12:00' },
    { start: '18:00', end: '02:00' },
  ];
  const hours = [split, [{ start: '00:00', end: '00:00' }], [], [], [], [], []];
  await addBranch({
    name: '=1+1',
    code: '-7',
    addressText: 'Quay 1, "Old" Town',
    tags: ['mall', 'drive-through'],
    hours,
  });
  await addPerson('manager', [await addBranch({ name: 'No code' })]);
  const file = await hq.call(branchApi.exportFile);
  expect(file).toContain(`"'=1+1"`);
  expect(await upload(hq, file)).toMatchObject({ created: 0, updated: 2, unchanged: 2, problems: [] });
});

test('another encoding, and a file past a limit, are refused with what to do', async () => {
  const { hq } = await newFranchise(server);
  const header = 'Code,Name,Time zone\n';
  const refusals: [string | Buffer, number, string][] = [
    [Buffer.from(`${header}1,Bürstadt,UTC`, 'latin1'), 400, 'CSV UTF-8'],
    [header + '1,A,UTC\n'.repeat(10_001), 413, '10,000 rows'],
  ];
  for (const [file, status, advice] of refusals) {
    const response = await send(hq, file);
    expect([response.status, await response.text()]).toEqual([status, expect.stringContaining(advice)]);
  }
});
