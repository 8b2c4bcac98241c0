import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changeProof, finishTask, tickStep, type TaskAction } from './actions';
import { agendaGroup, planProgress } from './agenda';
import type { NewTask } from './api';
import { draftTask } from './editing';
import type { StoredTask } from './records';
import { isOnTime, revisedSteps, taskState } from './state';

const at = (time: string, date = '2026-06-01'): string => `${date}T${time}:00.000Z`;
const newTask = (fields: Partial<NewTask> = {}): StoredTask =>
  draftTask('task', { branchId: 'branch', dueAt: at('12:00'), ...fields }, 'UTC', { by: 'hq', at: at('06:00') });
const after = (task: StoredTask, action: TaskAction, time: string, by = 'ada'): StoredTask => ({
  ...task,
  ...action(task, { by, at: at(time) }).changes,
});
const tick = (task: StoredTask, index: number, time: string, done = true): StoredTask =>
  after(task, tickStep(task.steps[index]!.id, done), time);

test('ticks give the same finish in whatever order they arrive, and however often', () => {
  const times = ['09:00', '10:00', '11:00', '11:59'];
  const orders = fc.shuffledSubarray([0, 1, 2, 3, 0, 1, 2, 3], { minLength: 8 });
  fc.assert(
    fc.property(orders, (order) => {
      const task = order.reduce((each, index) => tick(each, index, times[index]!), newTask({ steps: times }));
      expect(task.doneAt).toBe(at('11:59'));
      expect(isOnTime(task)).toBe(true);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('the latest edit of a step wins, and unticking the only tick makes the task pending again', () => {
  const ticked = tick(newTask({ steps: ['A', 'B'] }), 0, '09:00');
  expect(taskState(ticked, at('10:00'))).toBe('in_progress');
  expect(tick(ticked, 0, '08:00', false)).toEqual(ticked);
  expect(taskState(tick(ticked, 0, '09:30', false), at('10:00'))).toBe('pending');
});

test('a task that needs proof finishes with its photo, and then awaits approval', () => {
  const ticked = tick(newTask({ steps: ['A'], proofRequired: true, approvalRequired: true }), 0, '09:00');
  expect(ticked.doneAt).toBeNull();
  expect(() => after(ticked, finishTask, '09:01')).toThrow('Add a photo');
  const done = after(ticked, changeProof({ add: ['photo'] }), '09:05');
  expect(done).toMatchObject({ doneAt: at('09:05'), approval: 'pending' });
  expect(() => after(done, changeProof({ remove: ['photo'] }), '09:06')).toThrow('cannot be removed');
});

test('work finished before an edit stays finished, and part of it does not count as all', () => {
  const sent = newTask({ steps: ['A', 'B'] });
  const edited = {
    ...sent,
    steps: revisedSteps(sent, ['C'], at('10:00')),
    proofRequired: true,
    proofAskedAt: at('10:00'),
  };
  const half = tick(edited, 1, '09:00');
  expect(half.doneAt).toBeNull();
  expect(tick(half, 2, '09:10').doneAt).toBe(at('09:10'));
  expect(tick(half, 2, '10:10').doneAt).toBeNull();
});

test('assigned work stays listed until it is done, and scheduled work until its day ends or it falls due', () => {
  const assigned = newTask();
  const scheduled = { ...assigned, templateId: 'template' };
  const overnight = { ...scheduled, dueAt: at('02:00', '2026-06-02') };
  const groups = (now: string) => [assigned, scheduled, overnight].map((task) => agendaGroup(task, 'UTC', now));
  expect(groups(at('12:00', '2026-05-31'))).toEqual(['upcoming', null, null]);
  expect(groups(at('12:00'))).toEqual(['today', 'today', 'today']);
  expect(groups(at('23:00'))).toEqual(['overdue', 'overdue', 'today']);
  expect(groups(at('01:00', '2026-06-02'))).toEqual(['overdue', null, 'today']);
  expect(groups(at('03:00', '2026-06-02'))).toEqual(['overdue', null, null]);
});

test('plan progress leaves out cancelled and excused tasks, unless they were done', () => {
  const [open, time] = [newTask(), at('07:00')];
  const tasks = [
    open,
    { ...open, cancelledAt: time },
    { ...open, excusedAt: time },
    { ...open, cancelledAt: time, doneAt: time },
  ];
  expect(planProgress(tasks)).toEqual({ done: 1, total: 2, percent: 50 });
  expect(planProgress([]).percent).toBeNull();
});
