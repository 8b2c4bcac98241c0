import { auditApi } from '@branchline/domain/audits/api';
import type { Endpoint } from '@branchline/domain/core/endpoint';
import { expect, test } from 'vitest';
import type { QueuedWrite } from '@/src/lib/queue/queued-write';
import { auditListWithWrites, auditWithWrites, type AuditSurroundings } from './overlays';

const items = [
  { id: 'floor', text: 'Floor', weight: 5, requiresPhoto: true },
  { id: 'fridge', text: 'Fridge', weight: 3, requiresPhoto: false },
];
const around: AuditSurroundings = {
  auditorId: 'me',
  zoneOf: () => 'Europe/Istanbul',
  checklistAt: () => ({ version: 1, name: 'Opening', type: 'opening', items }),
};
const write = ({ method, path }: Endpoint, body?: object, itemId?: string) =>
  ({
    method,
    path,
    recordId: 'a',
    madeAt: '2026-06-05T21:30:00.000Z',
    input: { params: { id: 'a', itemId }, body },
  }) as QueuedWrite;

const start = write(auditApi.start, { id: 'a', branchId: 'b', templateId: 't', templateVersion: 1 });
const marks = [write(auditApi.mark, { result: 'pass' }, 'floor'), write(auditApi.mark, { result: 'fail' }, 'fridge')];
const photo = write(auditApi.mark, { photoKeys: ['p'] }, 'floor');
const submit = write(auditApi.submit);
const local = (...writes: QueuedWrite[]) => auditWithWrites('a', undefined, writes, around)!;

test('an audit is started, marked and scored with no answer from the server', () => {
  expect(local(start, ...marks, photo, submit)).toMatchObject({
    state: 'submitted',
    score: 62.5,
    date: '2026-06-06',
    items: [{ checks: [{ photoKey: 'p', pending: true }] }, { result: 'fail' }],
  });
});

test('a write applied twice changes nothing, and untouched items are not redrawn', () => {
  const known = local(start, photo);
  const again = auditWithWrites('a', known, [start, photo], around)!;
  expect(again).toEqual(known);
  expect(again.items[1]).toBe(known.items[1]);
});

test('without its photo, an audit with a queued submit is a draft again', () => {
  expect(local(start, ...marks, submit).state).toBe('draft');
});

test('a list follows queued starts, submits and discards', () => {
  const listWith = (...writes: QueuedWrite[]) => auditListWithWrites([], writes, () => local(...writes));
  expect(listWith(start)).toMatchObject([{ state: 'draft' }]);
  expect(listWith(start, ...marks, photo, submit)).toMatchObject([{ score: 62.5 }]);
  expect(listWith(start, write(auditApi.discard))).toEqual([]);
});
