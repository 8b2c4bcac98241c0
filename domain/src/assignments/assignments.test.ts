import { describe, expect, test } from 'vitest';
import { escalationTimes, ladderOf } from './chasing';
import { nextOpenSlot, warningsAt, type BranchOutlook } from './readiness';
import { describeDue, firstRun, widenTarget } from './rules';
import { groupByReason } from './stages';

const june = (day: number, time: string): string => `2026-06-${String(day).padStart(2, '0')}T${time}:00.000Z`;

describe('a due time at a branch', () => {
  const weekday = [{ start: '09:00', end: '18:00' }];
  const branch: BranchOutlook = {
    timeZone: 'UTC',
    hours: [weekday, weekday, weekday, weekday, weekday, [], []],
    closures: [],
    handSet: null,
    shifts: [1, 2, 3, 4, 5, 8].map((day) => ({ start: june(day, '09:00'), end: june(day, '18:00') })),
    leave: [],
    peaks: [12, 13],
  };
  const now = june(1, '10:10');

  test.each([
    ['a quiet open hour', june(2, '10:00'), []],
    ['closing time', june(2, '18:00'), []],
    ['a time that has passed', june(1, '10:00'), ['pastDue']],
    ['a closed day', june(6, '10:00'), ['closed']],
    ['a peak hour', june(2, '12:30'), ['peakHour']],
    ['a day with no shifts', june(9, '10:00'), ['nobodyRostered']],
  ])('%s', (_, dueAt, warnings) => expect(warningsAt(branch, dueAt, now)).toEqual(warnings));

  test('closing by hand counts until it ends', () => {
    const handSet = { status: 'closed', note: '', by: '', at: now, until: june(3, '09:00') } as const;
    expect(warningsAt({ ...branch, handSet }, june(2, '10:00'), now)).toEqual(['closed']);
    expect(warningsAt({ ...branch, handSet }, june(3, '10:00'), now)).toEqual([]);
  });

  test('the next slot leaves an hour to work, and avoids peaks, leave and closures', () => {
    expect(nextOpenSlot(branch, june(6, '10:00'), now)).toEqual({ date: '2026-06-08', time: '10:00' });
    expect(nextOpenSlot(branch, june(1, '08:00'), now)).toEqual({ date: '2026-06-01', time: '11:30' });
    expect(nextOpenSlot(branch, june(2, '12:00'), now)).toEqual({ date: '2026-06-02', time: '14:00' });
    const leave = [{ from: '2026-06-02', to: '2026-06-03' }];
    const closures = [{ id: '', from: '2026-06-04', to: '2026-06-04', note: '' }];
    expect(nextOpenSlot({ ...branch, leave, closures }, june(2, '15:00'), now)).toEqual({
      date: '2026-06-05',
      time: '10:00',
    });
  });

  test('there is no slot when no later time would be better', () => {
    expect(nextOpenSlot(branch, june(9, '10:00'), now)).toBeUndefined();
    expect(nextOpenSlot({ ...branch, hours: [[], [], [], [], [], [], []] }, june(2, '10:00'), now)).toBeUndefined();
  });
});

test('escalation skips empty roles and never tells one person twice', () => {
  const times = (ladder: Parameters<typeof ladderOf>[0]) =>
    escalationTimes([ladderOf(ladder)], june(1, '10:00')).map(({ rung, at }) => `${rung} ${at.slice(11, 16)}`);
  expect(times({ assignee: 'a', manager: 'm', sender: 's' })).toEqual([
    'assignee 10:00',
    'manager 10:30',
    'sender 11:00',
  ]);
  expect(times({ assignee: null, manager: 'm', sender: 'm' })).toEqual(['manager 10:00']);
  expect(times({ assignee: 'a', manager: null, sender: 's' })).toEqual(['assignee 10:00', 'sender 10:30']);
});

test('replies that read the same are one reason', () => {
  const reasons = ['No ladder', 'Posters not delivered', 'posters  NOT delivered!'];
  const groups = groupByReason(reasons.map((blockedReason) => ({ blockedReason })));
  expect(groups.map((group) => group.length)).toEqual([2, 1]);
});

test('adding a branch that was left out lets it back in', () => {
  const target = widenTarget({ regions: ['North'], excludeBranchIds: ['a', 'b'] }, ['a']);
  expect(target).toEqual({ regions: ['North'], branchIds: ['a'], excludeBranchIds: ['b'] });
});

test('repeats read plainly and know their first day', () => {
  const due = { date: '2026-02-02', time: '10:00' };
  expect(describeDue({ due, repeat: null }, '2026-02-01')).toBe('Due tomorrow 10:00');
  expect(describeDue({ due, repeat: { monthDay: 31 } }, '2026-02-02')).toBe('Monthly on the last day by 10:00');
  expect(firstRun({ monthDay: 31 }, due.date)).toBe('2026-02-28');
  expect(firstRun({ weekdays: [7], until: '2026-02-03' }, due.date)).toBeUndefined();
});
