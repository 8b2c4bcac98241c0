import { DUE_SOON, REMINDER_LEAD } from '@branchline/domain/assignments/chasing';
import { indexById } from '@branchline/domain/core/collections';
import { formatAge } from '@branchline/domain/core/format';
import type { Instant } from '@branchline/domain/core/time';
import type { StoredTask } from '@branchline/domain/tasks/records';
import { updateNote } from './device-note';
import { hrefOf } from './targets';
import type { SystemTray, TrayItem } from './tray-types';

// iOS keeps at most 64 scheduled notifications.
const MOST_SCHEDULED = 50;

export type RemindedTask = Pick<
  StoredTask,
  'id' | 'title' | 'assigneeId' | 'dueAt' | 'doneAt' | 'cancelledAt' | 'excusedAt' | 'blockedReason'
>;

/** The due time that each task's reminder is for, or null when only the server's reminder was shown. */
type Reminded = Record<string, Instant | null>;

const updateReminded = (change: (reminded: Reminded) => Promise<void>): Promise<void> =>
  updateNote('due-reminders', {}, change);
const reminderId = (taskId: string): string => `due:${taskId}`;
const remindAt = ({ dueAt }: RemindedTask): number => Date.parse(dueAt) - REMINDER_LEAD;

function reminderFor({ id, title, dueAt }: RemindedTask, userId: string): TrayItem {
  const tap = { key: `${id}/${dueAt}`, userId, href: hrefOf({ targetType: 'task', targetId: id }), alertId: '' };
  return { id: reminderId(id), title: `${DUE_SOON}: ${title}`, body: `Due within ${formatAge(REMINDER_LEAD)}`, tap };
}

/** Makes the phone's scheduled reminders match the user's open tasks, so that they ring with the app closed. */
export const syncReminders = (tray: SystemTray, userId: string, tasks: RemindedTask[]): Promise<void> =>
  updateReminded(async (reminded) => {
    const open = tasks.filter((task) => !(task.doneAt || task.cancelledAt || task.excusedAt || task.blockedReason));
    const own = indexById(open.filter((task) => task.assigneeId === userId));
    for (const [id, dueAt] of Object.entries(reminded)) {
      if (dueAt ? own.get(id)?.dueAt === dueAt : open.some((task) => task.id === id)) continue;
      await tray.withdraw(reminderId(id));
      delete reminded[id];
    }
    const ahead = [...own.values()]
      .filter((task) => remindAt(task) > Date.now() + 5000)
      .sort((a, b) => remindAt(a) - remindAt(b));
    for (const task of ahead.slice(0, MOST_SCHEDULED).filter(({ id }) => !reminded[id])) {
      await tray.schedule(reminderFor(task, userId), remindAt(task));
      reminded[task.id] = task.dueAt;
    }
  });

/** Shows the server's reminder for a task, unless the phone's own has already rung. */
export const showReminderOnce = (tray: SystemTray, taskId: string, item: TrayItem): Promise<void> =>
  updateReminded(async (reminded) => {
    const id = reminderId(taskId);
    if (reminded[taskId] && !(await tray.scheduledIds()).includes(id)) return;
    await tray.withdraw(id);
    await tray.show({ ...item, id });
    reminded[taskId] ??= null;
  });

/** Leaves nothing of one user's for the next person who picks up the phone. */
export const clearTray = (tray: SystemTray): Promise<void> =>
  updateReminded(async (reminded) => {
    await tray.withdrawAll();
    for (const id of Object.keys(reminded)) delete reminded[id];
  });
