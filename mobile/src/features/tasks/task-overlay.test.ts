import type { AnyInput, Endpoint } from '@branchline/domain/core/endpoint';
import { taskApi } from '@branchline/domain/tasks/api';
import type { PlanTask } from '@branchline/domain/tasks/records';
import { freshSteps } from '@branchline/domain/tasks/state';
import { expect, test } from 'vitest';
import type { QueuedWrite } from '@/src/lib/queue/queued-write';
import { withTaskWrites } from './task-overlay';

let order = 0;
function queued({ method, path }: Endpoint, input: AnyInput): QueuedWrite {
  order += 1;
  const madeAt = new Date(order * 1000).toISOString();
  return {
    key: `${order}`,
    order,
    method,
    path,
    input,
    madeAt,
    topics: [],
    label: '',
    recordId: 'task',
    photoKeys: [],
    state: 'waiting',
  };
}
const STEPS = ['A', 'B', 'C'];
const create = queued(taskApi.create, {
  body: { id: 'task', branchId: 'branch', dueAt: '2099-01-01T00:00:00.000Z', steps: STEPS },
});
const ticks = freshSteps('task', STEPS).map(({ id }) =>
  queued(taskApi.tick, { params: { id: 'task', stepId: id }, body: { done: true } }),
);
const shown = (known: PlanTask[], writes: QueuedWrite[]) =>
  withTaskWrites(known, writes, { userId: 'ada', zoneOf: () => 'UTC' }, () => true);

test('a task made offline can be ticked to done offline', () => {
  const { tasks, events } = shown([], [create, ...ticks]);
  expect(tasks).toMatchObject([{ state: 'done', doneBy: 'ada' }]);
  expect(events.map(({ kind }) => kind)).toEqual(['ticked', 'ticked', 'ticked', 'done']);
});

test('two of three ticks show throughout, however many of them the server’s answer holds', () => {
  const writes = [create, ...ticks.slice(0, 2)];
  for (let synced = 0; synced <= writes.length; synced += 1) {
    const answer = shown([], writes.slice(0, synced)).tasks;
    expect(shown(answer, writes).tasks).toMatchObject([{ steps: [{ done: true }, { done: true }, { done: false }] }]);
  }
});

test('a claim that the server will refuse does not show', () => {
  const taken = shown([], [create]).tasks.map((task) => ({ ...task, assigneeId: 'ben' }));
  expect(shown(taken, [queued(taskApi.claim, { params: { id: 'task' }, body: {} })]).tasks).toEqual(taken);
});
